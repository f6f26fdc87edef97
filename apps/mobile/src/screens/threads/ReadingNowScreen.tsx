import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';

import { useReadingNow } from '@/api/hooks/threads';
import { EmptyState } from '@/components/EmptyState';
import { PaginatedList } from '@/components/PaginatedList';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ReadingNowRow } from '@/features/threads/ReadingNowRow';
import type { RootScreenProps } from '@/navigation/types';

export function ReadingNowScreen({ navigation }: RootScreenProps<'ReadingNow'>) {
  const readingNowQuery = useReadingNow();

  return (
    <ScreenLayout variant="pushed" title="Reading now">
      <PaginatedList
        query={readingNowQuery}
        keyExtractor={(thread) => thread.book.work_id}
        renderItem={(thread) => <ReadingNowRow thread={thread} />}
        emptyView={
          <EmptyState
            icon={BookOpen}
            title="Nobody nearby is reading yet"
            message="Add the book you're reading, so that others in your city can find you."
            action={{
              label: "Add what I'm reading",
              icon: Plus,
              onPress: () => navigation.navigate('AddBook', { kind: 'reading' }),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
