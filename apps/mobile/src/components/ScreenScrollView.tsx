import { type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme/metrics';

import { useBottomPadding } from './useBottomPadding';
import { useRefreshControl } from './useRefreshControl';
import { ScrollToOffsetContext } from './useScrollTarget';

// Leaves room under the focused input for its error or counter.
const KEYBOARD_GAP = 48;

interface ScreenScrollViewProps {
  footerHeight?: number;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScreenScrollView({ footerHeight = 0, onRefresh, children }: ScreenScrollViewProps) {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToOffset = useCallback((y: number) => scrollViewRef.current?.scrollTo({ y }), []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <ScrollToOffsetContext value={scrollToOffset}>{children}</ScrollToOffsetContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
