import type { LocalNotification, LocalNotificationService } from '@/device/localNotifications';

import { activityStore, createPermission, settingsStore } from './deviceState';

const pressHandlers = new Set<(data: LocalNotification['data']) => void>();

function getOtherNotifications(notificationId: string): LocalNotification[] {
  return activityStore.getState().notifications.filter(({ id }) => id !== notificationId);
}

export function pressNotification({ id, data }: LocalNotification): void {
  activityStore.setState({ notifications: getOtherNotifications(id) });
  pressHandlers.forEach((handler) => handler(data));
}

export const localNotifications: LocalNotificationService = {
  permission: createPermission('notificationPermission'),
  async display(notification) {
    if (settingsStore.getState().notificationPermission === 'granted') {
      activityStore.setState({
        notifications: [...getOtherNotifications(notification.id), notification],
      });
    }
  },
  async cancel(notificationId) {
    activityStore.setState({ notifications: getOtherNotifications(notificationId) });
  },
  async cancelAll() {
    activityStore.setState({ notifications: [] });
  },
  async setBadgeCount(badgeCount) {
    activityStore.setState({ badgeCount });
  },
  onPress(handler) {
    pressHandlers.add(handler);
    return () => pressHandlers.delete(handler);
  },
};
