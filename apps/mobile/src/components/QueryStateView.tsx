import type { ReactNode } from 'react';

import { QueryPlaceholder, type QueryState } from './QueryPlaceholder';

interface QueryStateViewProps<Data> {
  query: QueryState<Data>;
  loadingView: ReactNode;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Cached data stays on screen when a refetch fails. */
export function QueryStateView<Data>({ children, ...placeholderProps }: QueryStateViewProps<Data>) {
  const { data } = placeholderProps.query;

  return data === undefined ? <QueryPlaceholder {...placeholderProps} /> : children(data);
}
