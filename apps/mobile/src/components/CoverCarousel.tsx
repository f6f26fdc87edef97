import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { coverWidths, spacing } from '@/theme/metrics';

import { Cover, type CoverSource } from './Cover';
import { Touchable } from './Touchable';

export interface CoverCarouselItem {
  key: string;
  label: string;
  cover: CoverSource;
  caption?: ReactNode;
  onPress: () => void;
}

/** Mounts every item, so it suits one page of results. */
export function CoverCarousel({ items }: { items: readonly CoverCarouselItem[] }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      {items.map(({ key, label, cover, caption, onPress }) => (
        <Touchable key={key} aria-label={label} onPress={() => onPress()} style={styles.item}>
          <Cover {...cover} width={coverWidths.rail} />
          {caption}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The vertical margin and padding cancel out, and leave room for the covers' shadows.
  rail: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  item: { width: coverWidths.rail, gap: spacing.sm },
});
