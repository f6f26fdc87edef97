import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isNotFoundError } from '../errors';
import { type Book, lookupIsbn, type SearchCatalogResponse } from '../generated';
import { searchCatalogOptions } from '../generated/@tanstack/react-query.gen';

export function useCatalogSearch(text: string): UseQueryResult<SearchCatalogResponse> {
  return useQuery({
    ...searchCatalogOptions({ query: { text } }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
    // A failure has already cost the provider's timeout.
    retry: false,
  });
}

/** Resolves to null when the catalog has no record. Rejects offline and during an outage. */
export async function fetchBookByIsbn(isbn13: string): Promise<Book | null> {
  try {
    return (await lookupIsbn({ path: { isbn: isbn13 } })).data;
  } catch (error) {
    if (isNotFoundError(error)) {
      return null;
    }
    throw error;
  }
}
