import { act, screen, waitFor } from '@testing-library/react-native';

import { clearSession } from '@/auth/session';
import type { DeviceServices } from '@/device/deviceServices';
import { navigationRef } from '@/navigation/navigationRef';
import { socketPushService } from '@/push/socketPushService';
import { usePushNotifications } from '@/push/usePushNotifications';
import { useNotificationSuppression } from '@/push/visibleSubject';
import { socketServer } from '@tests/fakes/socketServer';
import { setAppState } from '@tests/support/environment';
import { getCurrentRoute, navigateTo, renderScreen } from '@tests/support/render';
import { mockApi } from '@tests/support/server';

const SUBJECT_ID = '00000000-0000-4000-8000-0000000000aa';
const OTHER_SUBJECT_ID = '00000000-0000-4000-8000-0000000000bb';

function PushHost() {
  usePushNotifications();
  return null;
}

function ChatStub({ route }) {
  useNotificationSuppression(route.params.conversationId);
  return null;
}

async function renderPushHost() {
  const screens = { Chat: ChatStub, CommunityDetail: () => null, Matches: () => null };
  const { deviceServices, restart } = await renderScreen(PushHost, {
    screens,
    deviceServices: { push: socketPushService },
  });
  return { notifications: deviceServices.localNotifications, restart };
}

function emitNotification(overrides = {}) {
  return socketServer.emit('notification:new', {
    id: '00000000-0000-4000-8000-0000000000cc',
    category: 'messages',
    title: 'Ana Ruiz',
    body: 'See you at six',
    subject_type: 'conversation',
    subject_id: SUBJECT_ID,
    ...overrides,
  });
}

async function pressLastNotification({ display, onPress }: DeviceServices['localNotifications']) {
  const [{ data }] = jest.mocked(display).mock.lastCall!;
  const [handlePress] = jest.mocked(onPress).mock.lastCall!;
  await act(async () => handlePress(data));
}

test('registers the same device token after a restart', async () => {
  const registrations = mockApi('put', '/device-tokens');
  const { restart } = await renderPushHost();
  await waitFor(() => expect(registrations).toHaveLength(1));

  await restart();

  await waitFor(() => expect(registrations).toHaveLength(2));
  expect(registrations[1].body).toEqual({ token: registrations[0].body.token, platform: 'ios' });
});

test("shows a socket notification in its category's channel", async () => {
  const { notifications } = await renderPushHost();

  await emitNotification();

  expect(notifications.display).toHaveBeenCalledWith(
    expect.objectContaining({ channel: 'messages', title: 'Ana Ruiz', body: 'See you at six' }),
  );
});

test('shows notifications only for the chats that are not on screen', async () => {
  const { notifications } = await renderPushHost();
  await navigateTo('Chat', { conversationId: SUBJECT_ID });

  await emitNotification();
  await emitNotification({ subject_id: OTHER_SUBJECT_ID });

  expect(jest.mocked(notifications.display).mock.calls).toMatchObject([[{ id: OTHER_SUBJECT_ID }]]);
});

test('shows a notification for the open chat while the app is in the background', async () => {
  const { notifications } = await renderPushHost();
  await navigateTo('Chat', { conversationId: SUBJECT_ID });
  await setAppState('background');

  await emitNotification();

  expect(notifications.display).toHaveBeenCalledTimes(1);
});

test('opening a chat removes its notification', async () => {
  const { notifications } = await renderPushHost();

  await navigateTo('Chat', { conversationId: SUBJECT_ID });

  expect(notifications.cancel).toHaveBeenCalledWith(SUBJECT_ID);
});

test.each([
  ['conversation', SUBJECT_ID, { name: 'Chat', params: { conversationId: SUBJECT_ID } }],
  ['community', SUBJECT_ID, { name: 'CommunityDetail', params: { communityId: SUBJECT_ID } }],
  ['matches', null, { name: 'Matches' }],
])('a press opens the subject of type %s', async (subjectType, subjectId, expectedRoute) => {
  const { notifications } = await renderPushHost();
  await emitNotification({ subject_type: subjectType, subject_id: subjectId });

  await pressLastNotification(notifications);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('a press that is reported twice opens one screen', async () => {
  const { notifications } = await renderPushHost();
  await emitNotification();

  await pressLastNotification(notifications);
  await pressLastNotification(notifications);

  expect(navigationRef.getRootState().routes.filter(({ name }) => name === 'Chat')).toHaveLength(1);
});

test('the app icon badge shows the unread count', async () => {
  mockApi('get', '/conversations/counts', { unread: 3 });

  const { notifications } = await renderPushHost();

  await waitFor(() => expect(notifications.setBadgeCount).toHaveBeenLastCalledWith(3));
});

test('sign-out removes every notification', async () => {
  const { notifications } = await renderPushHost();

  await act(clearSession);

  expect(notifications.cancelAll).toHaveBeenCalled();
});

test('closing the app keeps the notifications', async () => {
  const { notifications } = await renderPushHost();

  await screen.unmountAsync();

  expect(notifications.cancelAll).not.toHaveBeenCalled();
});
