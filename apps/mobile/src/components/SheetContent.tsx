import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, type ReactNode, useState } from 'react';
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

interface SheetBodyProps extends SheetContentProps {
  /** The height below the handle when the sheet is at its tallest. */
  availableHeight: number;
  isFrozen: boolean;
}

function SheetBody({ title, size = 'content', footer, children, availableHeight }: SheetBodyProps) {
  const [hasOverflowed, setHasOverflowed] = useState(false);
  const isFooterPinned = Boolean(footer) && (size === 'full' || hasOverflowed);
  const paddingBottom = useBottomBarOffset() + spacing.xs;
  // The sheet has no height before its first layout, and an unbounded list would mount every row.
  const maxHeight = useWindowDimensions().height;
  const heading = (
    <Text variant="subheading" role="heading" numberOfLines={3}>
      {title}
    </Text>
  );
  // Not BottomSheetFooter, which overlays the content and so could cover a focused input.
  const pinnedFooter = isFooterPinned && (
    <>
      <Divider />
      <View style={[styles.footer, styles.pinnedFooter, { paddingBottom }]}>{footer}</View>
    </>
  );

  function handleContentSizeChange(_width: number, height: number) {
    if (height > availableHeight) {
      setHasOverflowed(true);
    }
  }

  return (
    <IsInSheetContext value>
      {size === 'full' ? (
        <View style={[styles.fill, { maxHeight }]}>
          <View style={styles.fixedHeading}>{heading}</View>
          <HasFooterContext value={Boolean(footer)}>
            <View style={styles.fill}>{children}</View>
          </HasFooterContext>
          {pinnedFooter}
        </View>
      ) : (
        <>
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={handleContentSizeChange}
          >
            <View
              style={[
                styles.content,
                // The sheet takes its height from this view, and must not shrink without the footer.
                isFooterPinned
                  ? { minHeight: availableHeight, paddingBottom: spacing.lg }
                  : { paddingBottom },
              ]}
            >
              {heading}
              {children}
              {footer && !isFooterPinned ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </BottomSheetScrollView>
          {pinnedFooter}
        </>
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
  pinnedFooter: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
