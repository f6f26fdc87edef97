import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { isCancel } from 'axios';

import { dismissMatch, type MatchPage, restoreMatch } from '../generated';
import { listMatchesOptions, listMatchesQueryKey } from '../generated/@tanstack/react-query.gen';
import { buildInfiniteQueryOptions, filterItems } from '../pagination';
import { persistedQuery } from '../persistedQuery';
import { queryClient } from '../queryClient';

const matchesOptions = buildInfiniteQueryOptions(listMatchesOptions());

export function useMatches(): UseInfiniteQueryResult<InfiniteData<MatchPage>> {
  return useInfiniteQuery({ ...matchesOptions, ...persistedQuery });
}

export function invalidateMatches(): void {
  void queryClient.invalidateQueries({ queryKey: listMatchesQueryKey() });
}

export function useDismissMatch(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (userId) => dismissMatch({ path: { user_id: userId } }),
    onMutate: async (userId) => {
      await queryClient.cancelQueries({ queryKey: matchesOptions.queryKey });
      const previousData = queryClient.getQueryData(matchesOptions.queryKey);
      queryClient.setQueryData(matchesOptions.queryKey, (data) =>
        filterItems(data, (match) => match.user.id !== userId),
      );
      return previousData;
    },
    onError: (error, _userId, previousData) => {
      // A change of account cancels the request, and the cache then belongs to the next account.
      if (!isCancel(error)) {
        queryClient.setQueryData(matchesOptions.queryKey, previousData);
      }
    },
    onSettled: invalidateMatches,
  });
}

export function useRestoreMatch(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (userId) => restoreMatch({ path: { user_id: userId } }),
    onSuccess: invalidateMatches,
  });
}
