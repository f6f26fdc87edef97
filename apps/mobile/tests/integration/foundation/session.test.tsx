import { act, waitFor } from '@testing-library/react-native';

import { getMe } from '@/api/generated';
import { CREDENTIALS_STORAGE_KEY } from '@/auth/credentials';
import { signOut, startSession } from '@/auth/session';
import { getCurrentUserId } from '@/auth/sessionStore';
import { getMessageDraft, setMessageDraft } from '@/features/chat/messageDrafts';
import { Outbox } from '@/outbox/Outbox';
import { countUnsentEntries, OUTBOXES } from '@/outbox/outboxes';
import { useIsSocketConnected } from '@/realtime/socket';
import { createFakeDeviceServices } from '@tests/fakes/createFakeDeviceServices';
import { buildCredentials, buildMe } from '@tests/fixtures/users';
import { setOnline } from '@tests/support/environment';
import { renderComponent } from '@tests/support/render';
import { mockApi, respondWithError } from '@tests/support/server';
import { signInAs } from '@tests/support/session';

const send = jest.fn();
const outbox = new Outbox<string>({ name: 'test', send });
OUTBOXES.push(outbox);

async function renderWithUnsentEntry() {
  await renderComponent(<></>);
  await setOnline(false);
  await outbox.enqueue('unsent');
}

function revokeTokens() {
  mockApi('get', '/me', respondWithError(401, 'not_authenticated'));
  mockApi('post', '/auth/*', respondWithError(401, 'not_authenticated'));
}

test('unsent entries are sent when the network returns', async () => {
  await renderWithUnsentEntry();

  await setOnline(true);

  await waitFor(() => expect(countUnsentEntries()).toBe(0));
  expect(send).toHaveBeenCalledTimes(1);
});

test('sign-out revokes the session on the server', async () => {
  const requests = mockApi('post', '/auth/logout');
  await renderComponent(<></>);

  await act(signOut);

  expect(requests).toHaveLength(1);
});

test('sign-out works offline', async () => {
  await renderWithUnsentEntry();

  await act(signOut);

  expect(getCurrentUserId()).toBeNull();
});

test('sign-out discards unsent entries', async () => {
  await renderWithUnsentEntry();

  await act(signOut);
  await signInAs(buildMe());

  expect(countUnsentEntries()).toBe(0);
});

describe('after a forced sign-out with an unsent entry', () => {
  beforeEach(async () => {
    await renderComponent(<></>);
    revokeTokens();
    send.mockImplementationOnce(() => getMe());
    await act(() => outbox.enqueue('unsent'));
    await waitFor(() => expect(getCurrentUserId()).toBeNull());
    send.mockClear();
  });

  test('the same account sends it', async () => {
    await signInAs(buildMe());

    await waitFor(() => expect(send).toHaveBeenCalledWith('unsent', expect.anything()));
  });

  test('another account does not', async () => {
    await signInAs(buildMe({ id: 'other-user' }));
    await outbox.flush();

    expect(send).not.toHaveBeenCalled();
  });
});

describe('after a forced sign-out with a message draft', () => {
  beforeEach(async () => {
    await renderComponent(<></>);
    setMessageDraft('conversation-1', 'How about Sat');
    revokeTokens();
    await act(() => Promise.allSettled([getMe()]));
    await waitFor(() => expect(getCurrentUserId()).toBeNull());
  });

  test('the same account has it', async () => {
    await signInAs(buildMe());

    expect(getMessageDraft('conversation-1')).toBe('How about Sat');
  });

  test('another account does not', async () => {
    await signInAs(buildMe({ id: 'other-user' }));

    expect(getMessageDraft('conversation-1')).toBe('');
  });
});

test('unreadable credentials start the app as a guest', async () => {
  const secureStorage = {
    getItem: jest.fn().mockRejectedValue(new Error('Keystore failure')),
    setItem: jest.fn(),
    removeItem: jest.fn(),
  };

  await renderComponent(<></>, { me: null, deviceServices: { secureStorage } });

  expect(getCurrentUserId()).toBeNull();
});

test('a session that is stopped during its restore opens no socket', async () => {
  const deviceServices = createFakeDeviceServices();
  const credentials = JSON.stringify(buildCredentials(buildMe()));
  await deviceServices.secureStorage.setItem(CREDENTIALS_STORAGE_KEY, credentials);

  const stopSession = startSession(deviceServices, jest.fn());
  stopSession();
  await renderComponent(<></>, { me: null });

  expect(getCurrentUserId()).toBeNull();
  expect(useIsSocketConnected.getState()).toBe(false);
});
