import { useEffect } from 'react';

import { useUnreadCount } from '@/api/hooks/conversations';
import { useSessionStore } from '@/auth/sessionStore';
import { useDeviceServices } from '@/device/DeviceServicesContext';

import { buildLocalNotification, openNotificationSubject } from './notificationRouting';
import { useDeviceTokenRegistration } from './useDeviceTokenRegistration';
import { isSubjectVisible } from './visibleSubject';

/** Call once, in the signed-in tree. */
export function usePushNotifications(): void {
  const { push, localNotifications } = useDeviceServices();
  const unreadCount = useUnreadCount();

  useDeviceTokenRegistration();

  useEffect(
    () =>
      push.onMessage((message) => {
        const notification = buildLocalNotification(message);
        if (!isSubjectVisible(notification.id)) {
          void localNotifications.display(notification);
        }
      }),
    [push, localNotifications],
  );

  useEffect(() => localNotifications.onPress(openNotificationSubject), [localNotifications]);

  useEffect(() => {
    void localNotifications.setBadgeCount(unreadCount);
  }, [localNotifications, unreadCount]);

  useEffect(
    () => () => {
      // The tree also unmounts when Android destroys the activity of a user who stays signed in.
      const { isRestored, userId } = useSessionStore.getState();
      if (isRestored && userId === null) {
        void localNotifications.cancelAll();
        void localNotifications.setBadgeCount(0);
      }
    },
    [localNotifications],
  );
}
