import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';

export interface ListRowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** The layout that ListRow, SwitchRow and OptionRow share. */
export function ListRowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive = false,
}: ListRowContentProps) {
  const styles = useStyles();
  const color = isDestructive ? 'dangerText' : 'textPrimary';

  return (
    <View style={styles.row}>
      {leading}
      {icon && (
        <View style={styles.iconTile}>
          <Icon icon={icon} size={17} color={color} />
        </View>
      )}
      <View style={styles.labels}>
        <Text color={color}>{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  iconTile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    backgroundColor: colors.raised,
  },
  labels: { flex: 1 },
  value: { maxWidth: '40%' },
}));
