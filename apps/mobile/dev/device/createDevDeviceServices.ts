import type { DeviceServices } from '@/device/deviceServices';
import type { LocationService } from '@/device/location';
import type { SecureStorage } from '@/device/secureStorage';
import { roundCoordinates } from '@/lib/geo';

import { camera } from './camera';
import { installDeviceControls } from './deviceControls';
import { createPermission, recordEvent, settingsStore } from './deviceState';
import { documentPicker, files, imagePicker } from './files';
import { localNotifications } from './localNotifications';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewImage } from './PreviewImage';
import { fakePushService } from './pushService';

const location: LocationService = {
  async getApproximatePosition() {
    if (!(await createPermission('locationPermission').request())) {
      return { status: 'denied' };
    }
    const { position } = settingsStore.getState();
    return position === null
      ? { status: 'unavailable' }
      : { status: 'located', position: roundCoordinates(position) };
  },
};

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

export function createDevDeviceServices({
  serverUrl,
  MapSurface,
}: Pick<DeviceServices, 'serverUrl' | 'MapSurface'>): DeviceServices {
  installDeviceControls();
  return {
    serverUrl,
    camera,
    location,
    imagePicker,
    documentPicker,
    files,
    secureStorage,
    localNotifications,
    push: fakePushService,
    Image: PreviewImage,
    DateTimePicker: PreviewDateTimePicker,
    MapSurface,
    vibrate: (pattern) => recordEvent(`vibrate ${pattern}`),
    openSettings: async () => recordEvent('openSettings'),
    shareText: async (message) => recordEvent(`shareText ${message}`),
    hideSplashScreen: async () => recordEvent('hideSplashScreen'),
  };
}
