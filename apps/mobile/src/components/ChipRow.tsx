import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';

interface ChipRowProps extends Pick<ViewProps, 'children' | 'role' | 'aria-label'> {
  isScrollable?: boolean;
}

export function ChipRow({ isScrollable = false, ...viewProps }: ChipRowProps) {
  if (!isScrollable) {
    return <View style={styles.wrappingRow} {...viewProps} />;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
      {...viewProps}
    />
  );
}

// The negative vertical margins cancel the part of each chip's touch target outside its pill.
const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
