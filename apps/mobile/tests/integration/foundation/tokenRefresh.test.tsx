import { act, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { listBlocks } from '@/api/generated';
import { CREDENTIALS_STORAGE_KEY } from '@/auth/credentials';
import { clearSession, signIn } from '@/auth/session';
import { useSessionStore } from '@/auth/sessionStore';
import { useIsSocketConnected } from '@/realtime/socket';
import { socketServer } from '@tests/fakes/socketServer';
import { buildMe, buildTokenPair, CURRENT_USER_ID } from '@tests/fixtures/users';
import { renderComponent } from '@tests/support/render';
import { buildPage, mockApi, respondWithError } from '@tests/support/server';

const newTokenPair = buildTokenPair(buildMe(), 2);

function requireNewToken(body) {
  return ({ headers }) =>
    headers.get('Authorization') === `Bearer ${newTokenPair.access}`
      ? body
      : respondWithError(401, 'not_authenticated');
}

async function sendRequests(count = 1) {
  let results;
  await act(async () => {
    results = await Promise.allSettled(Array.from({ length: count }, () => listBlocks()));
  });
  return results.map(({ status }) => status);
}

let deviceServices;

beforeEach(async () => {
  ({ deviceServices } = await renderComponent(<></>));
  mockApi('get', '/blocks', requireNewToken(buildPage([])));
});

test('concurrent requests with an expired token share one refresh', async () => {
  const refreshRequests = mockApi('post', '/auth/refresh', newTokenPair);

  expect(await sendRequests(3)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
  expect(refreshRequests).toHaveLength(1);
});

test('refreshed tokens are saved in secure storage', async () => {
  mockApi('post', '/auth/refresh', newTokenPair);

  await sendRequests();

  const storedCredentials = await deviceServices.secureStorage.getItem(CREDENTIALS_STORAGE_KEY);
  expect(JSON.parse(storedCredentials).refresh).toBe(newTokenPair.refresh);
});

test('a refused refresh signs the user out', async () => {
  mockApi('post', '/auth/refresh', respondWithError(401, 'not_authenticated'));

  await sendRequests();

  expect(useSessionStore.getState()).toMatchObject({ userId: null, hasExpired: true });
  expect(await deviceServices.secureStorage.getItem(CREDENTIALS_STORAGE_KEY)).toBeNull();
});

test('a 401 after the refresh signs the user out', async () => {
  mockApi('post', '/auth/refresh', newTokenPair);
  const requests = mockApi('get', '/blocks', respondWithError(401, 'not_authenticated'));

  await sendRequests();

  expect(requests).toHaveLength(2);
  expect(useSessionStore.getState().userId).toBeNull();
});

test.each([
  ['a network error', () => HttpResponse.error()],
  ['a server error', () => respondWithError(500, 'server_error')],
])('%s during the refresh keeps the session', async (_, respond) => {
  mockApi('post', '/auth/refresh', respond);

  expect(await sendRequests()).toEqual(['rejected']);
  expect(useSessionStore.getState().userId).toBe(CURRENT_USER_ID);
});

test('a socket that is refused for its token reconnects with a refreshed one', async () => {
  mockApi('get', '/me', requireNewToken(buildMe()));
  mockApi('post', '/auth/refresh', newTokenPair);
  socketServer.isTokenValid = (token) => token === newTokenPair.access;

  socketServer.setReachable(false);
  socketServer.setReachable(true);

  await waitFor(() => expect(useIsSocketConnected.getState()).toBe(true));
});

describe('when the account changes during a request', () => {
  function switchAccountBefore(response) {
    return mockApi('get', '/blocks', async () => {
      await clearSession();
      await signIn(buildTokenPair(buildMe({ id: 'other-user' })));
      return response;
    });
  }

  test('its response is dropped', async () => {
    switchAccountBefore(buildPage([]));

    expect(await sendRequests()).toEqual(['rejected']);
  });

  test('it is not repeated for the next account, which stays signed in', async () => {
    const requests = switchAccountBefore(respondWithError(401, 'not_authenticated'));

    await sendRequests();

    expect(requests).toHaveLength(1);
    expect(useSessionStore.getState().userId).toBe('other-user');
  });
});
