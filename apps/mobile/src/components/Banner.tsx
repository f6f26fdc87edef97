import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { fonts } from '@/theme/typography';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const STATUS_ICONS = {
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
  info: Info,
};

interface BannerProps {
  tone: keyof typeof STATUS_ICONS;
  message: string;
  title?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, message, title, icon = STATUS_ICONS[tone], action }: BannerProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.banner, { backgroundColor: colors[tone] }]}>
      <Icon icon={icon} size={18} color="onStatus" />
      <Text
        role="alert"
        aria-live="polite"
        variant="caption"
        color="onStatus"
        style={styles.message}
      >
        {title ? (
          <Text variant="caption" color="onStatus" style={styles.title}>{`${title} `}</Text>
        ) : null}
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="caption" color="onStatus" style={[styles.title, styles.actionLabel]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.field,
  },
  message: { flex: 1, paddingVertical: 10 },
  title: { fontFamily: fonts.semiBold },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
