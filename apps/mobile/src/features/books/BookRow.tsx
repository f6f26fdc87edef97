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
  /** Ends the author's line, which leaves the title and the children their full width. */
  annotation?: ReactNode;
  /** Shown under the author. */
  children?: ReactNode;
}

export function BookRow({
  book,
  coverWidth = coverWidths.row,
  onPress,
  trailing,
  annotation,
  children,
}: BookRowProps) {
  const content = (
    <View style={styles.row}>
      <BookCover book={book} width={coverWidth} />
      <View style={styles.text}>
        <Text variant="rowTitle" align="left" numberOfLines={2}>
          {book.title}
        </Text>
        <View style={styles.authorLine}>
          <Text variant="caption" align="left" numberOfLines={1} style={styles.authors}>
            {formatAuthors(book)}
          </Text>
          {annotation}
        </View>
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
  authorLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  authors: { flex: 1 },
});
