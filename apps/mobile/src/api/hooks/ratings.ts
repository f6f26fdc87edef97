import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { createRating, type Exchange, type NewRatingRequest, type Rating } from '../generated';
import { listUserRatingsOptions } from '../generated/@tanstack/react-query.gen';
import { buildInfiniteQueryOptions, type PaginatedData } from '../pagination';
import { refetchServerData } from '../queryClient';
import { storeExchange } from './exchanges';

export function useUserRatings(userId: string): UseInfiniteQueryResult<PaginatedData<Rating>> {
  const options = buildInfiniteQueryOptions(listUserRatingsOptions({ path: { user_id: userId } }));
  return useInfiniteQuery({ ...options, staleTime: 0 });
}

export function useCreateRating(
  exchange: Exchange,
): UseMutationResult<unknown, Error, Omit<NewRatingRequest, 'exchange_id'>> {
  return useMutation({
    mutationFn: (rating) => createRating({ body: { ...rating, exchange_id: exchange.id } }),
    onSuccess: () => {
      storeExchange({ ...exchange, can_rate: false });
      // The peer's average is shown wherever the peer is.
      refetchServerData();
    },
  });
}
