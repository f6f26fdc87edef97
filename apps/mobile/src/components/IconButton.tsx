import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, radii } from '@/theme/metrics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'outline' | 'accent' | 'plain';
  shape?: 'round' | 'square';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  shape = 'round',
  color = variant === 'accent' ? 'onAccent' : 'textPrimary',
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], styles[shape], isDisabled && styles.disabled, style]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  accent: { backgroundColor: colors.accent },
  plain: {},
  round: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: radii.pill },
  square: { width: 48, height: 48, borderRadius: radii.field },
  disabled: { opacity: DISABLED_OPACITY },
}));
