import type { Notification } from '@/api/generated';
import type { PushService } from '@/push/pushService';
import { socketPushService } from '@/push/socketPushService';

import { recordEvent } from './deviceState';

const messageHandlers = new Set<(notification: Notification) => void>();

export function deliverPushMessage(notification: Notification): void {
  messageHandlers.forEach((handler) => handler(notification));
}

/** Delivers the messages given to `deliverPushMessage` in addition to the development server's. */
export const fakePushService: PushService = {
  async register(token) {
    await socketPushService.register(token);
    recordEvent('registerDeviceToken');
  },
  onMessage(handler) {
    messageHandlers.add(handler);
    const unsubscribeFromSocket = socketPushService.onMessage(handler);
    return () => {
      messageHandlers.delete(handler);
      unsubscribeFromSocket();
    };
  },
};
