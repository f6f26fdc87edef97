import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { MIN_TARGET_SIZE, radii } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipOption<Value extends string | number> {
  value: Value;
  label: string;
  count?: number;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  count?: number;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  count,
  icon,
  trailingIcon,
  role = 'button',
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textPrimary';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="mono" color={isSelected ? 'onAccent' : 'textSecondary'}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
