import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { colorsByScheme } from '@/theme/colors';

import type {
  LocalNotification,
  LocalNotificationService,
  NotificationChannel,
} from '../localNotifications';
import type { Permission } from '../permissions';

type NotificationData = LocalNotification['data'];

const FIRST_ANDROID_VERSION_WITH_PROMPT = 33;

const ANDROID_CHANNELS: Record<
  NotificationChannel,
  { name: string; importance: AndroidImportance }
> = {
  messages: { name: 'Messages', importance: AndroidImportance.HIGH },
  exchanges: { name: 'Exchanges', importance: AndroidImportance.HIGH },
  matches: { name: 'Matches', importance: AndroidImportance.DEFAULT },
  communities: { name: 'Communities', importance: AndroidImportance.DEFAULT },
};

const permission: Permission = {
  async getStatus() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED both before and after its prompt.
    const canPrompt =
      Platform.OS === 'android'
        ? Platform.Version >= FIRST_ANDROID_VERSION_WITH_PROMPT
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return canPrompt ? 'not-determined' : 'denied';
  },
  async request() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
};

/** notifee parses the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function displayNotification({
  id,
  channel,
  title,
  body,
  data,
}: LocalNotification): Promise<void> {
  await notifee.createChannel({ id: channel, sound: 'default', ...ANDROID_CHANNELS[channel] });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: colorsByScheme.light.accent,
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: channel },
  });
}

/** Call once, outside any component: notifee delivers background events before the app mounts. */
export function createLocalNotifications(): LocalNotificationService {
  let pressHandler: ((data: NotificationData) => void) | null = null;
  let pendingData: NotificationData | null = null;

  function dispatchPress(notification: Notification | undefined): void {
    const data = (notification?.data ?? {}) as NotificationData;
    if (pressHandler === null) {
      pendingData = data;
    } else {
      pressHandler(data);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      dispatchPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // iOS reports the press that launched the app as an ordinary event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then((initial) => initial && dispatchPress(initial.notification));
  }

  return {
    permission,
    display: displayNotification,
    cancel: (notificationId) => notifee.cancelNotification(notificationId),
    cancelAll: () => notifee.cancelAllNotifications(),
    setBadgeCount: (count) => notifee.setBadgeCount(count),
    onPress(handler) {
      pressHandler = handler;
      if (pendingData !== null) {
        handler(pendingData);
        pendingData = null;
      }
      return () => {
        pressHandler = null;
      };
    },
  };
}
