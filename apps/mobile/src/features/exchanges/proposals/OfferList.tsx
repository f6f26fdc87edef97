import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';

import type { ItemSummary } from '@/api/generated';
import { useUserItems } from '@/api/hooks/users';
import { useCurrentUserId } from '@/auth/sessionStore';
import { EmptyState } from '@/components/EmptyState';
import { OptionRow } from '@/components/OptionRow';
import { PaginatedList } from '@/components/PaginatedList';
import { BookCover } from '@/features/books/BookCover';
import { formatAuthors } from '@/features/books/bookText';
import { CONDITION_LABELS, MODE_LABELS } from '@/features/books/labels';
import { joinDetails } from '@/lib/text';
import { coverWidths } from '@/theme/metrics';

interface OfferListProps {
  ownerId: string;
  selectedItemId?: string;
  onSelect: (item: ItemSummary) => void;
}

function formatOfferDetails({ book, condition, mode, status }: ItemSummary): string {
  const terms = status === 'reserved' ? 'Promised' : mode !== 'either' && mode && MODE_LABELS[mode];
  return joinDetails([formatAuthors(book), condition && CONDITION_LABELS[condition], terms]);
}

export function OfferList({ ownerId, selectedItemId, onSelect }: OfferListProps) {
  const navigation = useNavigation();
  const isOwn = ownerId === useCurrentUserId();
  const itemsQuery = useUserItems(ownerId, 'offered');
  const addAction = {
    label: 'Add a book',
    onPress: () => navigation.navigate('AddBook', { kind: 'offered' }),
  };

  return (
    <PaginatedList
      query={itemsQuery}
      offlineMessage="Proposals need a connection."
      renderItem={(item) => (
        <OptionRow
          title={item.book.title}
          subtitle={formatOfferDetails(item)}
          leading={<BookCover book={item.book} width={coverWidths.thumbnail} />}
          isSelected={item.id === selectedItemId}
          onPress={() => onSelect(item)}
        />
      )}
      emptyView={
        <EmptyState
          icon={BookOpen}
          title={isOwn ? 'You offer no books yet' : 'They offer no books right now'}
          message={isOwn ? 'Add one, or ask for a gift.' : 'You can still give them one of yours.'}
          action={isOwn ? addAction : undefined}
        />
      }
    />
  );
}
