import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { useUserRatings } from '@/api/hooks/ratings';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PaginatedList } from '@/components/PaginatedList';

import { RatingRow } from './RatingRow';

interface RatingListProps {
  userId: string;
  header?: ReactElement;
}

export function RatingList({ userId, header }: RatingListProps) {
  const ratingsQuery = useUserRatings(userId);

  return (
    <PaginatedList
      query={ratingsQuery}
      header={header}
      renderItem={(rating) => <RatingRow rating={rating} />}
      loadingView={<ListSkeleton leading="avatar" rowCount={4} />}
      emptyView={
        <EmptyState
          icon={Star}
          title="No ratings yet"
          message="Readers rate each other after a completed swap or gift."
        />
      }
    />
  );
}
