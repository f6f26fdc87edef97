import { StyleSheet, View } from 'react-native';

import type { LibraryItemMode, Listing } from '@/api/generated';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useCompactWindow } from '@/components/useCompactWindow';
import { BookCover } from '@/features/books/BookCover';
import { formatAuthors } from '@/features/books/bookText';
import { CONDITION_LABELS, GENRE_LABELS } from '@/features/books/labels';
import { getLanguageName } from '@/features/books/languages';
import { joinDetails } from '@/lib/text';
import { coverWidths, spacing } from '@/theme/metrics';

const LONG_TITLE_LENGTH = 50;

const MODE_BADGES = {
  exchange: { label: 'Exchange', tone: 'info' },
  give: { label: 'Gift', tone: 'success' },
  either: { label: 'Swap or gift', tone: 'info' },
} as const satisfies Record<LibraryItemMode, BadgeProps>;

export function ListingHeader({ listing }: { listing: Listing }) {
  const { book, condition, mode } = listing;
  const { isNarrow } = useCompactWindow();
  const [genre] = book.genres;
  const eyebrow = joinDetails([
    genre && GENRE_LABELS[genre],
    book.language && getLanguageName(book.language),
  ]);

  return (
    <View style={styles.header}>
      <BookCover book={book} width={isNarrow ? coverWidths.rail : coverWidths.header} />
      <View style={styles.details}>
        {eyebrow ? <Text variant="label">{eyebrow}</Text> : null}
        <Text
          variant={book.title.length > LONG_TITLE_LENGTH ? 'subheading' : 'heading'}
          role="heading"
        >
          {book.title}
        </Text>
        <Text color="textSecondary" numberOfLines={3}>
          {formatAuthors(book)}
        </Text>
        <View style={styles.badges}>
          {condition && <Badge label={CONDITION_LABELS[condition]} />}
          {mode && <Badge {...MODE_BADGES[mode]} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  details: { flex: 1, alignSelf: 'flex-end', gap: 6 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
