import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createLocalNotifications } from '@/device/native/createLocalNotifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTIFICATION = {
  id: '1',
  channel: 'messages',
  title: 'Ana',
  body: 'Hi',
  data: { path: 'chats/1' },
} as const;

function emitEvent(subscribe: unknown, type: EventType) {
  return (subscribe as jest.Mock).mock.lastCall[0]({
    type,
    detail: { notification: NOTIFICATION },
  });
}

function setPlatform(os: typeof Platform.OS, version = 35) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('displays a notification in its Android channel', async () => {
  await createLocalNotifications().display(NOTIFICATION);

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'messages', name: 'Messages' }),
  );
  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].android).toMatchObject({
    channelId: 'messages',
  });
});

test.each([
  ['android', '&lt;b>Q&amp;A'],
  ['ios', '<b>Q&A'],
] as const)('keeps markup in the body as text on %s', async (os, expectedBody) => {
  setPlatform(os);

  await createLocalNotifications().display({ ...NOTIFICATION, body: '<b>Q&A' });

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ body: expectedBody }),
  );
});

test('reports presses and ignores other events', () => {
  const handler = jest.fn();
  createLocalNotifications().onPress(handler);

  emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);
  emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('delivers a press that precedes the subscription once', async () => {
  const notifications = createLocalNotifications();
  const handler = jest.fn();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  notifications.onPress(handler)();
  notifications.onPress(handler);

  expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('delivers the press that launched the Android app', async () => {
  setPlatform('android');
  (notifee.getInitialNotification as jest.Mock).mockResolvedValueOnce({
    notification: NOTIFICATION,
  });
  const handler = jest.fn();

  createLocalNotifications().onPress(handler);

  await waitFor(() => expect(handler).toHaveBeenCalledWith(NOTIFICATION.data));
});

test.each([
  ['ios', 18, AuthorizationStatus.NOT_DETERMINED, 'not-determined'],
  ['ios', 18, AuthorizationStatus.DENIED, 'denied'],
  ['ios', 18, AuthorizationStatus.PROVISIONAL, 'granted'],
  ['android', 33, AuthorizationStatus.DENIED, 'not-determined'],
  ['android', 32, AuthorizationStatus.DENIED, 'denied'],
] as const)(
  'on %s %d maps authorization status %d to %s',
  async (os, version, authorizationStatus, expectedStatus) => {
    setPlatform(os, version);
    (notifee.getNotificationSettings as jest.Mock).mockResolvedValueOnce({ authorizationStatus });

    expect(await createLocalNotifications().permission.getStatus()).toBe(expectedStatus);
  },
);
