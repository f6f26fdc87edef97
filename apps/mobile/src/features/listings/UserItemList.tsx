import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import type { ItemSummary, ProfileItemKind, UserSummary } from '@/api/generated';
import { useUserItems } from '@/api/hooks/users';
import { EmptyState } from '@/components/EmptyState';
import { PaginatedList } from '@/components/PaginatedList';
import { findSameBookItem } from '@/features/library/libraryActions';
import { useLibrary } from '@/features/library/useLibrary';
import { getFirstName } from '@/lib/text';

import { UserOfferRow } from './UserOfferRow';
import { UserWantedRow } from './UserWantedRow';

const EMPTY_TITLES = { offered: 'No books on offer', wanted: 'No wanted books' };

interface UserItemListProps {
  user: UserSummary;
  kind: ProfileItemKind;
  header: ReactElement;
}

export function UserItemList({ user, kind, header }: UserItemListProps) {
  const itemsQuery = useUserItems(user.id, kind);
  const ownItems = useLibrary().filter(({ status }) => status === 'available');

  const renderOffer = (item: ItemSummary) => (
    <UserOfferRow item={item} isWanted={Boolean(findSameBookItem(ownItems, item.book, 'wanted'))} />
  );
  const renderWantedItem = (item: ItemSummary) => (
    <UserWantedRow
      item={item}
      userId={user.id}
      ownOfferId={findSameBookItem(ownItems, item.book, 'offered')?.id}
    />
  );

  return (
    <PaginatedList
      query={itemsQuery}
      header={header}
      renderItem={kind === 'offered' ? renderOffer : renderWantedItem}
      offlineMessage="Connect to see these books."
      emptyView={
        <EmptyState
          icon={BookOpen}
          title={EMPTY_TITLES[kind]}
          message={`You can still message ${getFirstName(user.display_name)} about a book.`}
        />
      }
    />
  );
}
