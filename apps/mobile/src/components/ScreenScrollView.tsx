import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/metrics';

import { useBottomPadding } from './useBottomPadding';
import { useRefreshControl } from './useRefreshControl';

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

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
