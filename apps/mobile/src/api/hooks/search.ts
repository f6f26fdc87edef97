import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { GetSearchMapData, MapCell, NearbyCount, SearchMap, SearchPage } from '../generated';
import {
  getNearbyCountOptions,
  getSearchMapOptions,
  getSearchMapQueryKey,
  searchListingsOptions,
  searchListingsQueryKey,
} from '../generated/@tanstack/react-query.gen';
import { buildInfiniteQueryOptions } from '../pagination';
import { persistedQuery } from '../persistedQuery';
import { queryClient } from '../queryClient';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

export type SearchCriteria = NonNullable<GetSearchMapData['query']>;
export type SearchQuery = UseInfiniteQueryResult<InfiniteData<SearchPage>>;

/** The previous results stay until the new ones arrive; a superseded request is aborted. */
export function useSearchResults(criteria: SearchCriteria): SearchQuery {
  return useInfiniteQuery({
    ...buildInfiniteQueryOptions(searchListingsOptions({ query: criteria })),
    ...useRefetchOnFocus(),
    placeholderData: keepPreviousData,
  });
}

export function useCellResults(criteria: SearchCriteria, cells: readonly MapCell[]): SearchQuery {
  const cell = cells.map(({ lat, lng }) => `${lat},${lng}`);
  return useInfiniteQuery({
    ...buildInfiniteQueryOptions(searchListingsOptions({ query: { ...criteria, cell } })),
    ...useRefetchOnFocus(),
  });
}

export function useSearchMap(criteria: SearchCriteria): UseQueryResult<SearchMap> {
  return useQuery({
    ...getSearchMapOptions({ query: criteria }),
    ...useRefetchOnFocus(),
    placeholderData: keepPreviousData,
  });
}

export function useNearbyCount(): UseQueryResult<NearbyCount> {
  return useQuery({ ...getNearbyCountOptions(), ...persistedQuery });
}

export function invalidateSearch(): void {
  void queryClient.invalidateQueries({ queryKey: searchListingsQueryKey() });
  void queryClient.invalidateQueries({ queryKey: getSearchMapQueryKey() });
}
