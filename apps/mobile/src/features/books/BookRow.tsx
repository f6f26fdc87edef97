import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { coverWidths, spacing } from '@/theme/metrics';

import type { BookChoice } from './bookChoice';
import { BookCover } from './BookCover';
import { formatAuthors } from './bookText';

interface BookRowProps {
  book: BookChoice;
  coverWidth?: number;
  onPress?: () => void;
  trailing?: ReactNode;
  /** Shown under the author. */
  children?: ReactNode;
}

export function BookRow({
  book,
  coverWidth = coverWidths.row,
  onPress,
  trailing,
  children,
}: BookRowProps) {
  const content = (
    <View style={styles.row}>
      <BookCover book={book} width={coverWidth} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {book.title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {formatAuthors(book)}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );

  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
});
