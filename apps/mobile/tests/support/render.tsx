import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { getErrorText } from '@/api/errorText';
import type { Me } from '@/api/generated';
import { useMe } from '@/api/hooks/me';
import { AppProviders } from '@/AppProviders';
import { CREDENTIALS_STORAGE_KEY } from '@/auth/credentials';
import { SessionProvider } from '@/auth/SessionProvider';
import { useSessionStore } from '@/auth/sessionStore';
import { DesignSystemProvider } from '@/components/DesignSystemProvider';
import type { DeviceServices } from '@/device/deviceServices';
import { navigationRef } from '@/navigation/navigationRef';

import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { buildCredentials, buildMe } from '../fixtures/users';
import { setAppState } from './environment';
import { mockApi } from './server';

export interface RenderOptions {
  /** The signed-in user; null for a guest. */
  me?: Me | null;
  deviceServices?: Partial<DeviceServices>;
}

interface ScreenOptions extends RenderOptions {
  name?: string;
  params?: object;
  /** Other routes that the test navigates to. */
  screens?: Record<string, ComponentType<any>>;
}

const Stack = createNativeStackNavigator();

function throwError({ error }): never {
  throw error;
}

function RequireUser({ children }) {
  return useMe().data ? children : null;
}

function RequireSession({ isGuest, children }) {
  const isSignedIn = useSessionStore((session) => session.userId !== null);
  if (isGuest) {
    return children;
  }
  return isSignedIn ? <RequireUser>{children}</RequireUser> : null;
}

function waitForNavigation() {
  return waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Starts a session and renders the tree that `createElement` returns for the fake device. */
export async function renderWithSession(
  createElement: (deviceServices: DeviceServices) => ReactElement,
  { me = buildMe(), deviceServices: overrides }: RenderOptions,
) {
  const deviceServices = createFakeDeviceServices(overrides);
  if (me) {
    const credentials = JSON.stringify(buildCredentials(me));
    await deviceServices.secureStorage.setItem(CREDENTIALS_STORAGE_KEY, credentials);
    mockApi('get', '/me', me);
  }

  async function start() {
    await renderAsync(createElement(deviceServices));
    await waitForNavigation();
  }

  /** Closes the app and opens it again. Only AsyncStorage and the secure storage are kept. */
  async function restart() {
    await setAppState('background');
    await screen.unmountAsync();
    await setAppState('active');
    await start();
  }

  await start();
  return { me, deviceServices, restart };
}

/**
 * Renders one screen with the real providers, session, query cache and outboxes, above an empty
 * route named Previous. `onNavigate` receives `(name, params)` for routes that are not rendered.
 */
export async function renderScreen(Screen: ComponentType<any>, options: ScreenOptions = {}) {
  const { name = 'Screen', params, screens = {} } = options;
  const onNavigate = jest.fn();
  const components = { Previous: () => null, [name]: Screen, ...screens };

  const result = await renderWithSession(
    (deviceServices) => (
      <AppProviders deviceServices={deviceServices}>
        <ErrorBoundary FallbackComponent={throwError}>
          <SessionProvider>
            <RequireSession isGuest={options.me === null}>
              <NavigationContainer
                ref={navigationRef}
                initialState={{ index: 1, routes: [{ name: 'Previous' }, { name, params }] }}
                onUnhandledAction={({ payload }: any) => onNavigate(payload?.name, payload?.params)}
              >
                <DesignSystemProvider getErrorMessage={getErrorText}>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    {Object.entries(components).map(([routeName, component]) => (
                      <Stack.Screen key={routeName} name={routeName} component={component} />
                    ))}
                  </Stack.Navigator>
                </DesignSystemProvider>
              </NavigationContainer>
            </RequireSession>
          </SessionProvider>
        </ErrorBoundary>
      </AppProviders>
    ),
    options,
  );
  return { ...result, onNavigate };
}

export function renderComponent(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => element, options);
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export async function navigateTo(name: string, params?: object) {
  await act(async () => navigationRef.navigate(...([name, params] as never)));
}
