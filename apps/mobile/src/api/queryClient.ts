import { QueryClient } from '@tanstack/react-query';

import { isRetryableError, isTimeoutError } from './errors';

const STALE_TIME_MS = 30_000;

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  // After a timeout the user has waited long enough; the screen offers Retry instead.
  return failureCount === 0 && isRetryableError(error) && !isTimeoutError(error);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
    // Writes that may wait for a connection go through an outbox; the others fail at once.
    mutations: { networkMode: 'always' },
  },
});

/** Refetches what is on screen, and everything else when it is next shown. */
export function refetchServerData(): void {
  void queryClient.invalidateQueries();
}
