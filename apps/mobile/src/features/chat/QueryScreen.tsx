import type { ReactNode } from 'react';

import { FormSkeleton } from '@/components/FormSkeleton';
import { QueryPlaceholder, type QueryState } from '@/components/QueryPlaceholder';
import { ScreenLayout } from '@/components/ScreenLayout';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  variant: 'pushed' | 'modal';
  loadingView?: ReactNode;
  /** Renders the whole screen, header included. */
  children: (data: Data) => ReactNode;
}

/** For a screen whose header depends on its data: until that loads, there is still a way back. */
export function QueryScreen<Data>({
  query,
  variant,
  loadingView = <FormSkeleton />,
  children,
}: QueryScreenProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScreenLayout variant={variant}>
      <QueryPlaceholder query={query} loadingView={loadingView} />
    </ScreenLayout>
  );
}
