import { Mutex } from 'async-mutex';

import { revokeSession, type TokenPair } from '@/api/generated';
import { setCurrentUser } from '@/api/hooks/me';
import { configureHttpClient } from '@/api/httpClient';
import { removeStoredQueries } from '@/api/queryPersistence';
import type { DeviceServices } from '@/device/deviceServices';
import { clearAccountValues } from '@/lib/accountStorage';
import { OUTBOXES } from '@/outbox/outboxes';
import { checkServerHealth, subscribeToNetworkState } from '@/state/connectivity';

import { startAccountSync } from './accountSync';
import { clearCredentials, loadCredentials, saveCredentials } from './credentials';
import { useSessionStore } from './sessionStore';

// Sign-out must also work with no connection, and without a long wait.
const LOGOUT_TIMEOUT_MS = 3_000;

// Android can recreate the activity during a restore, which must end before the next one begins.
const restoreMutex = new Mutex();

let deviceServices: DeviceServices;
let stopAccountSync: (() => void) | undefined;
// Outlives the session, because a sign-out's own request can find that the session has expired.
let lastUserId: string | null = null;

async function startAccount(userId: string): Promise<void> {
  lastUserId = userId;
  stopAccountSync = await startAccountSync(userId, deviceServices);
}

function stopAccount(): void {
  stopAccountSync?.();
  stopAccountSync = undefined;
}

/** After an expiry only the cache goes: outboxes, drafts and scans wait for the same account. */
async function endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
  const userId = lastUserId;
  useSessionStore.setState({ userId: null, hasExpired });
  stopAccount();
  await clearCredentials();
  if (userId !== null) {
    await (hasExpired ? removeStoredQueries(userId) : clearAccountValues(userId));
  }
}

/** Removes the stored responses of the last signed-in account, and none of its unsent data. */
export async function removeAccountCache(): Promise<void> {
  if (lastUserId !== null) {
    await removeStoredQueries(lastUserId);
  }
}

async function restoreSession(signal: AbortSignal): Promise<void> {
  const credentials = await loadCredentials(deviceServices.secureStorage);
  if (credentials) {
    await startAccount(credentials.userId);
  }
  if (signal.aborted) {
    stopAccount();
  } else {
    useSessionStore.setState({ isRestored: true, userId: credentials?.userId ?? null });
  }
}

/** Connects the app to its server and resumes the stored session. Returns a function that stops. */
export function startSession(
  services: DeviceServices,
  onError: (error: unknown) => void,
): () => void {
  deviceServices = services;
  configureHttpClient({
    serverUrl: services.serverUrl,
    onSessionExpired: () => void endSession({ hasExpired: true }),
    onConnectionError: checkServerHealth,
  });
  const unsubscribeFromNetworkState = subscribeToNetworkState();
  const restoreController = new AbortController();
  restoreMutex.runExclusive(() => restoreSession(restoreController.signal)).catch(onError);

  return () => {
    restoreController.abort();
    unsubscribeFromNetworkState();
    stopAccount();
    useSessionStore.setState(useSessionStore.getInitialState());
  };
}

export async function signIn(tokenPair: TokenPair): Promise<void> {
  const { user } = tokenPair;
  stopAccount();
  await saveCredentials(tokenPair);
  await startAccount(user.id);
  setCurrentUser(user);
  useSessionStore.setState({ userId: user.id, hasExpired: false });
}

/** Removes everything of the account from the phone, unsent writes included. */
export async function clearSession(): Promise<void> {
  await Promise.allSettled(OUTBOXES.map((outbox) => outbox.discardAll()));
  await endSession({ hasExpired: false });
}

export async function signOut(): Promise<void> {
  await Promise.allSettled([revokeSession({ timeout: LOGOUT_TIMEOUT_MS })]);
  await clearSession();
}
