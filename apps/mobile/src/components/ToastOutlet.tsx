import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { durations, radii, spacing, TAB_BAR_HEIGHT } from '@/theme/metrics';

import { STATUS_ICONS } from './Banner';
import { Icon } from './Icon';
import { useHasOpenSheet } from './openSheetStore';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { hideToast, useToastStore } from './toast';
import { useBottomBarOffset } from './useBottomPadding';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

export function ToastOutlet() {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  // A footer is about as tall as the tab bar, so one offset clears both.
  const bottom = useBottomBarOffset() + TAB_BAR_HEIGHT + spacing.md;
  const top = useSafeAreaInsets().top + spacing.md;
  // At the bottom, a toast would hide a sheet's buttons and pass taps through to them.
  const isAtTop = useHasOpenSheet();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const isLong = toast.tone === 'danger' || toast.action !== undefined;
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => hideToast, []);

  if (!toast) {
    return null;
  }
  const { message, tone, action } = toast;

  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      style={[styles.host, isAtTop ? { top } : { bottom }, !action && styles.passThrough]}
    >
      <Animated.View key={message} entering={FadeInDown.duration(durations.normal)}>
        <View role="status" style={styles.toast}>
          <Icon icon={STATUS_ICONS[tone]} size={18} color={`${tone}Text`} />
          <Text variant="control" style={styles.message}>
            {message}
          </Text>
          {action && (
            <TextLink
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  passThrough: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: 15 },
}));
