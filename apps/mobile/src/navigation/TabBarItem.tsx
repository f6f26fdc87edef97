import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SelectionIndicator } from '@/components/SelectionIndicator';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import { MIN_TARGET_SIZE, radii } from '@/theme/metrics';

interface TabBarItemProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  isLabelHidden: boolean;
  badge?: string | number;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon,
  isSelected,
  isLabelHidden,
  badge,
  onPress,
}: TabBarItemProps) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${label}, ${badge} unread` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <SelectionIndicator isSelected={isSelected} style={styles.indicator} />
      <View>
        <Icon icon={icon} size={22} color={color} />
        {badge ? (
          <View style={styles.badge}>
            <Text variant="badge" color="onAccent" allowFontScaling={false}>
              {badge}
            </Text>
          </View>
        ) : null}
      </View>
      {!isLabelHidden && (
        <Text variant="control" color={color} allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  item: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: { borderRadius: radii.pill, backgroundColor: colors.raised },
  label: { fontSize: 10.5, lineHeight: 14 },
  badge: {
    position: 'absolute',
    top: -5,
    left: 13,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
