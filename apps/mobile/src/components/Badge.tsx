import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { Text } from './Text';

export type BadgeTone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

const TONE_COLORS: Record<BadgeTone, { fill: ColorName; text: ColorName }> = {
  neutral: { fill: 'raised', text: 'textSecondary' },
  accent: { fill: 'accent', text: 'onAccent' },
  success: { fill: 'success', text: 'onStatus' },
  warning: { fill: 'warning', text: 'onStatus' },
  danger: { fill: 'danger', text: 'onStatus' },
  info: { fill: 'info', text: 'onStatus' },
};

export interface BadgeProps {
  label: string;
  tone?: BadgeTone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];

  return (
    <View style={styles.row}>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        <Text variant="badge" color={text} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The outer row keeps the pill at its content's size in both row and column parents.
  row: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
