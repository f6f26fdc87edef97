import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LocalNotification } from '@/device/localNotifications';
import type { Permission } from '@/device/permissions';
import type { Coordinates } from '@/lib/geo';

export const PERMISSION_SETTINGS = [
  'granted',
  'denied',
  'ask-then-grant',
  'ask-then-deny',
] as const;

export type PermissionSetting = (typeof PERMISSION_SETTINGS)[number];
export type PermissionName = 'cameraPermission' | 'locationPermission' | 'notificationPermission';

export interface DeviceSettings extends Record<PermissionName, PermissionSetting> {
  hasCamera: boolean;
  /** Null simulates a device that cannot determine its position. */
  position: Coordinates | null;
}

export interface DeviceActivity {
  isCameraActive: boolean;
  notifications: LocalNotification[];
  badgeCount: number;
  /** Calls that have no visible effect in a browser, such as `vibrate success`. */
  events: string[];
}

const DEFAULT_SETTINGS: DeviceSettings = {
  cameraPermission: 'granted',
  locationPermission: 'granted',
  notificationPermission: 'granted',
  hasCamera: true,
  position: { lat: -34.9058, lng: -56.1813 },
};

export const settingsStore = createStore<DeviceSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'dev-device-settings',
    storage: createJSONStorage(() => localStorage),
  }),
);

export const activityStore = createStore<DeviceActivity>()(() => ({
  isCameraActive: false,
  notifications: [],
  badgeCount: 0,
  events: [],
}));

export function recordEvent(event: string): void {
  activityStore.setState(({ events }) => ({ events: [...events, event] }));
}

export function createPermission(name: PermissionName): Permission {
  return {
    async getStatus() {
      const setting = settingsStore.getState()[name];
      return setting === 'granted' || setting === 'denied' ? setting : 'not-determined';
    },
    async request() {
      const setting = settingsStore.getState()[name];
      const isGranted = setting === 'granted' || setting === 'ask-then-grant';
      settingsStore.setState({ [name]: isGranted ? 'granted' : 'denied' });
      return isGranted;
    },
  };
}
