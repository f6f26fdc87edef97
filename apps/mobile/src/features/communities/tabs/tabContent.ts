import type { ReactElement, ReactNode } from 'react';

import type { PaginatedQuery } from '@/components/PaginatedList';

export interface TabRow {
  id: string;
  element: ReactElement;
}

/** A tab describes its content, so that all tabs share one list and the header stays mounted. */
export interface TabContent {
  query: PaginatedQuery<unknown>;
  rows: TabRow[];
  /** Shown between the tab control and the rows. */
  header: ReactNode;
  emptyView: ReactNode;
  loadingView?: ReactNode;
  separator: 'line' | 'gap';
  footer?: ReactNode;
}
