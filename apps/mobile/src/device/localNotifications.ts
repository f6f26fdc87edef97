import type { Permission } from './permissions';

export type NotificationChannel = 'matches' | 'messages' | 'exchanges' | 'communities';

export interface LocalNotification {
  /** A notification replaces a visible one that has the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface LocalNotificationService {
  permission: Permission;
  display(notification: LocalNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /**
   * Subscribes to presses, including one that occurred before the subscription, such as the press
   * that launched the app. Returns the unsubscribe function.
   */
  onPress(handler: (data: LocalNotification['data']) => void): () => void;
}
