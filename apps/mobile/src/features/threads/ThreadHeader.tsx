import { StyleSheet, View } from 'react-native';

import type { Thread } from '@/api/generated';
import { Text } from '@/components/Text';
import { BookCover } from '@/features/books/BookCover';
import { formatAuthors } from '@/features/books/bookText';
import { spacing } from '@/theme/metrics';

import { PresenceSection } from './PresenceSection';
import { ReadingButton } from './ReadingButton';

export const THREAD_COVER_WIDTH = 84;

export function ThreadHeader({ thread }: { thread: Thread }) {
  const { book } = thread;

  return (
    <View style={styles.header}>
      <View style={styles.book}>
        <BookCover book={book} width={THREAD_COVER_WIDTH} />
        <View style={styles.details}>
          <Text variant="heading" numberOfLines={3}>
            {book.title}
          </Text>
          <Text color="textSecondary" numberOfLines={2}>
            {formatAuthors(book)}
          </Text>
          <ReadingButton book={book} />
        </View>
      </View>
      <PresenceSection thread={thread} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gutter, paddingBottom: spacing.md },
  book: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
