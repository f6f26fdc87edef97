import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import NetInfo from '@react-native-community/netinfo';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { queryClient } from '@/api/queryClient';

import { socketServer } from '../fakes/socketServer';
import { server, setNetworkUp } from './server';

let isOnline = true;
const netInfoListeners = new Set<(state) => void>();
const appStateListeners = new Set<(state) => void>();

/** Makes the server unreachable, or reachable again, while the phone keeps its connection. */
export async function setServerReachable(isReachable: boolean) {
  await act(async () => {
    setNetworkUp(isReachable);
    socketServer.setReachable(isReachable);
  });
}

/** Switches the phone's connection. It can be called before rendering, for an offline start. */
export async function setOnline(isConnected: boolean) {
  isOnline = isConnected;
  await setServerReachable(isConnected);
  await act(async () => netInfoListeners.forEach((listener) => listener({ isConnected })));
}

export async function setAppState(appState: 'active' | 'background') {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

// The bottom sheet logs many development-only warnings each time it opens.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Generous, because a loaded machine is slow; a passing test never waits this long.
configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) {
    act(() => void notify());
  } else {
    notify();
  }
});

// A garbage collection timer would keep Jest's process alive.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaultOptions.queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...defaultOptions.mutations, gcTime: Infinity },
});

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') {
      appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    netInfoListeners.add(listener);
    listener({ isConnected: isOnline } as never);
    return () => netInfoListeners.delete(listener);
  });
});

afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
  queryClient.clear();
  isOnline = true;
  setNetworkUp(true);
  socketServer.reset();
  server.resetHandlers();
  clearAllMockStorages();
});

afterAll(() => server.close());
