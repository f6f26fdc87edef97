import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { unblockUser, type Block } from '../generated';
import { listBlocksOptions } from '../generated/@tanstack/react-query.gen';
import { buildInfiniteQueryOptions, filterItems, type PaginatedData } from '../pagination';
import { queryClient, refetchServerData } from '../queryClient';

function getBlocksOptions() {
  return buildInfiniteQueryOptions(listBlocksOptions());
}

export function useBlocks(): UseInfiniteQueryResult<PaginatedData<Block>> {
  return useInfiniteQuery(getBlocksOptions());
}

export function useUnblockUser(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (userId) => unblockUser({ path: { user_id: userId } }),
    onSuccess: (_response, userId) => {
      queryClient.setQueryData(getBlocksOptions().queryKey, (data) =>
        filterItems(data, (block) => block.user.id !== userId),
      );
      refetchServerData();
    },
  });
}
