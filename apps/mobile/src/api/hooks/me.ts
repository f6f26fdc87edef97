import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type Me, type ProfileRequest, updateProfile } from '../generated';
import { getMeOptions, getMeQueryKey } from '../generated/@tanstack/react-query.gen';
import { persistedQuery } from '../persistedQuery';
import { queryClient, refetchServerData } from '../queryClient';

export function useMe(): UseQueryResult<Me> {
  return useQuery({ ...getMeOptions(), ...persistedQuery });
}

/** For profile setup and signed-in screens, which are mounted only once the user is loaded. */
export function useCurrentUser(): Me {
  // Rows call this hook too, and must not start a request each time one is mounted.
  const { data: me } = useQuery({ ...getMeOptions(), ...persistedQuery, refetchOnMount: false });
  if (me === undefined) {
    throw new Error('useCurrentUser requires a loaded user');
  }
  return me;
}

export function setCurrentUser(me: Me): void {
  queryClient.setQueryData(getMeQueryKey(), me);
}

export function useUpdateMe(): UseMutationResult<Me, Error, ProfileRequest> {
  return useMutation({
    mutationFn: async (body) => (await updateProfile({ body })).data,
    onSuccess: (me) => {
      setCurrentUser(me);
      // Matches, distances and reader counts depend on the profile.
      refetchServerData();
    },
  });
}
