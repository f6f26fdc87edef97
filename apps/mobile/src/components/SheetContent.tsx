import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { IsInSheetContext } from './BaseTextInput';
import { Divider } from './Divider';
import { Text } from './Text';
import { HasFooterContext, useBottomBarOffset } from './useBottomPadding';

export interface SheetContentProps {
  title: string;
  /** `content` fits and scrolls its children; `full` is a fixed area for a list or a map. */
  size?: 'content' | 'full';
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetBody({
  title,
  size = 'content',
  footer,
  children,
}: SheetContentProps & { isFrozen: boolean }) {
  const paddingBottom = useBottomBarOffset() + spacing.xs;
  // The sheet has no height before its first layout, and an unbounded list would mount every row.
  const maxHeight = useWindowDimensions().height;
  const heading = (
    <Text variant="subheading" role="heading" numberOfLines={3}>
      {title}
    </Text>
  );

  return (
    <IsInSheetContext value>
      {size === 'full' ? (
        <View style={[styles.fill, { maxHeight }]}>
          <View style={styles.fixedHeading}>{heading}</View>
          <HasFooterContext value={Boolean(footer)}>
            <View style={styles.fill}>{children}</View>
          </HasFooterContext>
          {footer ? (
            <>
              <Divider />
              <View style={[styles.footer, styles.fixedFooter, { paddingBottom }]}>{footer}</View>
            </>
          ) : null}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom }]}>
            {heading}
            {children}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </BottomSheetScrollView>
      )}
    </IsInSheetContext>
  );
}

/** Keeps its last content while `isFrozen`, since owners clear their state as the sheet closes. */
export const SheetContent = memo(SheetBody, (_previousProps, nextProps) => nextProps.isFrozen);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  fixedHeading: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  footer: { gap: 10 },
  fixedFooter: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
