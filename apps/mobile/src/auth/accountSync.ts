import { focusManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { queryClient, refetchServerData } from '@/api/queryClient';
import { restoreQueries, startQueryPersister } from '@/api/queryPersistence';
import type { DeviceServices } from '@/device/deviceServices';
import { closeMessageDrafts, openMessageDrafts } from '@/features/chat/messageDrafts';
import { flushOutboxes, OUTBOXES } from '@/outbox/outboxes';
import { CACHE_LISTENERS } from '@/realtime/cacheListeners';
import { subscribeToServerEvents } from '@/realtime/serverEvents';
import { closeSocket, openSocket, resumeSocket, suspendSocket } from '@/realtime/socket';
import { checkServerHealth, type Connectivity, useConnectivity } from '@/state/connectivity';

/** Events can be lost in any gap, so the app refetches after each one. */
function syncWithServer(): void {
  refetchServerData();
  flushOutboxes();
}

function handleConnectivityChange(connectivity: Connectivity): void {
  if (connectivity === 'offline') {
    suspendSocket();
  } else if (connectivity === 'online') {
    resumeSocket();
    syncWithServer();
  }
}

function handleSocketConnect(): void {
  if (useConnectivity.getState() === 'serverUnreachable') {
    checkServerHealth();
  }
  syncWithServer();
}

/** Loads an account's stored data and keeps it in step with the server. Returns a function that stops. */
export async function startAccountSync(
  userId: string,
  deviceServices: DeviceServices,
): Promise<() => void> {
  queryClient.clear();
  await Promise.all([
    restoreQueries(userId),
    openMessageDrafts(userId),
    ...OUTBOXES.map((outbox) => outbox.open(userId, deviceServices)),
  ]);
  const persister = startQueryPersister(userId);

  function handleAppStateChange(appState: AppStateStatus): void {
    focusManager.setFocused(appState !== 'background');
    if (appState === 'active') {
      handleConnectivityChange(useConnectivity.getState());
    } else {
      void persister.flush();
    }
  }

  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const unsubscribeFunctions = [
    useConnectivity.subscribe(handleConnectivityChange),
    ...CACHE_LISTENERS.map(subscribeToServerEvents),
  ];
  openSocket({
    serverUrl: deviceServices.serverUrl,
    onConnect: handleSocketConnect,
    onConnectionError: checkServerHealth,
  });
  flushOutboxes();

  return () => {
    appStateSubscription.remove();
    // Android can stop the app in the background, and queries do not retry while it is unfocused.
    focusManager.setFocused(true);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    closeSocket();
    OUTBOXES.forEach((outbox) => outbox.close());
    closeMessageDrafts();
    persister.stop();
    queryClient.clear();
  };
}
