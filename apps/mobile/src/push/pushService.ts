import type { Notification } from '@/api/generated';

export interface PushService {
  /** Associates this installation's token with the signed-in session. */
  register(token: string): Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage(handler: (notification: Notification) => void): () => void;
}
