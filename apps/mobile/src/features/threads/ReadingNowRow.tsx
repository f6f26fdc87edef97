import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';

import type { Thread } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { BookRow } from '@/features/books/BookRow';

import { ReadingCount } from './ReadingCount';

export const ReadingNowRow = memo(function ReadingNowRow({ thread }: { thread: Thread }) {
  const navigation = useNavigation();

  return (
    <BookRow
      book={thread.book}
      onPress={() => navigation.navigate('BookThread', { bookId: thread.book.id })}
      trailing={<Icon icon={ChevronRight} size={16} color="textSecondary" />}
    >
      <ReadingCount count={thread.reading_count} />
    </BookRow>
  );
});
