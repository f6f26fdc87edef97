import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setCurrentUser } from '@/api/hooks/me';
import { clearSession } from '@/auth/session';
import { navigationRef } from '@/navigation/navigationRef';
import { buildMe } from '@tests/fixtures/users';
import { getCurrentRoute } from '@tests/support/render';
import { renderApp } from '@tests/support/renderApp';
import { mockApi } from '@tests/support/server';
import { signInAs } from '@tests/support/session';

const LISTING_URL = 'shelfhop://listings/item-1';
const LISTING_ROUTE = { name: 'ListingDetail', params: { itemId: 'item-1' } };

function waitForRoute(route) {
  return waitFor(() => expect(navigationRef.isReady() && getCurrentRoute()).toMatchObject(route));
}

async function receiveLink(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({ url })));
}

test.each([
  ['a guest', null, 'Welcome'],
  ['a user without a profile', buildMe({ is_profile_complete: false }), 'ProfileSetup'],
  ['a user with a profile', buildMe(), 'Home'],
])('%s starts on the expected screen', async (_, me, name) => {
  await renderApp({ me });

  await waitForRoute({ name });
});

test('the splash screen is hidden once the first screen is ready', async () => {
  const { deviceServices } = await renderApp({ me: null });

  expect(deviceServices.hideSplashScreen).toHaveBeenCalled();
});

test('a link that starts the app opens above the tabs', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(LISTING_URL);
  await renderApp();
  await waitForRoute(LISTING_ROUTE);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  await waitForRoute({ name: 'Home' });
});

test('a link opens while the app is running', async () => {
  await renderApp();
  await waitForRoute({ name: 'Home' });

  await receiveLink(LISTING_URL);

  await waitForRoute(LISTING_ROUTE);
});

test("a guest's link opens after sign-in and profile setup", async () => {
  await renderApp({ me: null });
  await receiveLink(LISTING_URL);

  await signInAs(buildMe({ is_profile_complete: false }));
  await waitForRoute({ name: 'ProfileSetup' });
  mockApi('get', '/me', buildMe());
  await act(async () => setCurrentUser(buildMe()));

  await waitForRoute(LISTING_ROUTE);
});

test('a link does not open again for the next account', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(LISTING_URL);
  await renderApp();
  await waitForRoute(LISTING_ROUTE);

  await act(clearSession);
  await signInAs(buildMe({ id: 'other-user' }));

  await waitForRoute({ name: 'Home' });
});
