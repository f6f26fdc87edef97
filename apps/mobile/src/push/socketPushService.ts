import { Platform } from 'react-native';

import { registerDeviceToken } from '@/api/generated';
import { subscribeToServerEvents } from '@/realtime/serverEvents';

import type { PushService } from './pushService';

/** Needs no vendor, and therefore receives only while the app is running. */
export const socketPushService: PushService = {
  async register(token) {
    await registerDeviceToken({
      body: { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
    });
  },
  onMessage: (handler) => subscribeToServerEvents({ 'notification:new': handler }),
};
