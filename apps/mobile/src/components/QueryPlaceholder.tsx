import type { ReactNode } from 'react';

import { useIsOnline } from '@/lib/useIsOnline';

import { ErrorState } from './ErrorState';
import { OfflineState } from './OfflineState';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isError: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  loadingView: ReactNode;
  offlineMessage?: string;
}

/** What a query shows while it has no data: offline, failed or loading. */
export function QueryPlaceholder({ query, loadingView, offlineMessage }: QueryPlaceholderProps) {
  if (!useIsOnline()) {
    return <OfflineState message={offlineMessage} />;
  }
  if (query.isError && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return loadingView;
}
