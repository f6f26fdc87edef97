import { refreshSession } from '@/api/generated';

import { getCredentials, saveCredentials } from './credentials';

const pendingRefreshes = new Map<string, Promise<void>>();

async function requestNewTokens(refresh: string): Promise<void> {
  const { data: tokenPair } = await refreshSession({ body: { refresh } });
  // The user may have signed out while the request was in flight.
  if (getCredentials()?.refresh === refresh) {
    await saveCredentials(tokenPair);
  }
}

/**
 * Replaces `rejectedAccessToken`, with one request however many callers wait. Rejects with a 401
 * when the session has ended, and with any other error when that is unknown.
 */
export function refreshAccessToken(rejectedAccessToken: string): Promise<void> {
  const credentials = getCredentials();
  if (credentials?.access !== rejectedAccessToken) {
    return Promise.resolve();
  }
  const pendingRefresh =
    pendingRefreshes.get(rejectedAccessToken) ??
    requestNewTokens(credentials.refresh).finally(() =>
      pendingRefreshes.delete(rejectedAccessToken),
    );
  pendingRefreshes.set(rejectedAccessToken, pendingRefresh);
  return pendingRefresh;
}
