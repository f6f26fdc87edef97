import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ItemSummary, ProfileItemKind, UserProfile } from '../generated';
import {
  getUserProfileOptions,
  listUserItemsOptions,
} from '../generated/@tanstack/react-query.gen';
import { buildInfiniteQueryOptions, type PaginatedData } from '../pagination';

export function useUserProfile(userId: string): UseQueryResult<UserProfile> {
  return useQuery({ ...getUserProfileOptions({ path: { user_id: userId } }), staleTime: 0 });
}

export function useUserItems(
  userId: string,
  kind: ProfileItemKind,
): UseInfiniteQueryResult<PaginatedData<ItemSummary>> {
  const options = listUserItemsOptions({ path: { user_id: userId }, query: { kind } });
  return useInfiniteQuery({ ...buildInfiniteQueryOptions(options), staleTime: 0 });
}
