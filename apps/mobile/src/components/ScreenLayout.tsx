import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/metrics';

import { GradientBackdrop } from './GradientBackdrop';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { HasFooterContext, useBottomBarOffset } from './useBottomPadding';

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** Stays under the header while the content scrolls. */
  toolbar?: ReactNode;
  backdropColor?: string;
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function ScreenLayout({
  toolbar,
  backdropColor,
  isScrollable = false,
  onRefresh,
  footer,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  // The open keyboard covers the home bar, so the footer's padding for it can slide underneath.
  const keyboardOverlap = useBottomBarOffset() - spacing.md;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={hasFooter && !isScrollable}
      keyboardVerticalOffset={-keyboardOverlap}
      style={styles.screen}
    >
      {backdropColor ? <GradientBackdrop color={backdropColor} /> : null}
      <View style={{ paddingTop: insets.top }}>
        <ScreenHeader {...headerProps} />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </View>
      <HasFooterContext value={hasFooter}>
        {isScrollable ? (
          <ScreenScrollView footerHeight={hasFooter ? footerHeight : 0} onRefresh={onRefresh}>
            {children}
          </ScreenScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </HasFooterContext>
      {hasFooter && (
        <KeyboardStickyView enabled={isScrollable} offset={{ opened: keyboardOverlap }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  toolbar: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  body: { flex: 1 },
}));
