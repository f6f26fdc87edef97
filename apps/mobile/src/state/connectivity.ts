import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { isConnectionError } from '@/api/errors';
import { getHealth } from '@/api/generated';
import { getBackoffDelay } from '@/lib/backoff';

export type Connectivity = 'online' | 'offline' | 'serverUnreachable';

export const useConnectivity = create<Connectivity>(() => 'online');

let activeCheck: AbortController | undefined;
let checkTimer: ReturnType<typeof setTimeout> | undefined;

async function isServerReachable(signal: AbortSignal): Promise<boolean> {
  try {
    await getHealth({ signal });
    return true;
  } catch (error) {
    return !isConnectionError(error);
  }
}

async function runHealthCheck(failureCount: number): Promise<void> {
  if (activeCheck || !onlineManager.isOnline()) {
    return;
  }
  clearTimeout(checkTimer);
  activeCheck = new AbortController();
  const { signal } = activeCheck;
  const isReachable = await isServerReachable(signal);
  if (signal.aborted) {
    return;
  }
  activeCheck = undefined;
  useConnectivity.setState(isReachable ? 'online' : 'serverUnreachable');
  if (!isReachable) {
    const delayMs = getBackoffDelay(failureCount);
    checkTimer = setTimeout(() => void runHealthCheck(failureCount + 1), delayMs);
  }
}

function cancelHealthCheck(): void {
  activeCheck?.abort();
  activeCheck = undefined;
  clearTimeout(checkTimer);
}

/** One failed request proves little, so this asks the health endpoint, and repeats until it answers. */
export function checkServerHealth(): void {
  void runHealthCheck(0);
}

/** Returns a function that stops. */
export function subscribeToNetworkState(): () => void {
  // NetInfo's own reachability test would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== onlineManager.isOnline()) {
      cancelHealthCheck();
      onlineManager.setOnline(isOnline);
      useConnectivity.setState(isOnline ? 'online' : 'offline');
    }
  });
  return () => {
    unsubscribe();
    cancelHealthCheck();
  };
}
