import { type ReactNode, useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { removeAccountCache } from './auth/session';
import { ErrorFallbackScreen } from './screens/startup/ErrorFallbackScreen';
import { useConnectivity } from './state/connectivity';

/** A reset drops the stored cache, because a malformed response in it would throw again. */
export function AppErrorBoundary({ children }: { children: ReactNode }) {
  const hasKeptCacheRef = useRef(false);

  function handleReset(): void {
    // Without the server, the cache is the only copy to read, so it gets a second attempt.
    const keepsCache = useConnectivity.getState() !== 'online' && !hasKeptCacheRef.current;
    if (!keepsCache) {
      // Storage operations run in order, so this precedes the new session's first read.
      void Promise.allSettled([removeAccountCache()]);
    }
    hasKeptCacheRef.current = keepsCache;
  }

  return (
    <ErrorBoundary FallbackComponent={ErrorFallbackScreen} onReset={handleReset}>
      {children}
    </ErrorBoundary>
  );
}
