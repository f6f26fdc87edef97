import { Linking, Platform, Share, Vibration } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { socketPushService } from '@/push/socketPushService';

import type { DeviceServices, VibrationPattern } from '../deviceServices';
import type { LocalNotificationService } from '../localNotifications';
import { createTileGridSurface } from '../tileGrid/createTileGridSurface';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { camera } from './camera';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { location } from './location';
import { NativeImage } from './NativeImage';
import { NativeMapSurface } from './NativeMapSurface';
import { secureStorage } from './secureStorage';
import { resolveServerUrl } from './serverUrl';

/** The root component's initial props, set by MainActivity.kt and AppDelegate.swift. */
export interface BuildConfiguration {
  /** Empty if SHELFHOP_SERVER_URL was not set. */
  serverUrl: string;
  hasGoogleMapsKey?: boolean;
}

const isIos = Platform.OS === 'ios';

// Android alternates delays and durations. iOS has a fixed duration, so it takes only delays.
const VIBRATION_PATTERNS: Record<VibrationPattern, number[]> = {
  success: isIos ? [0] : [0, 40],
  warning: isIos ? [0, 500] : [0, 120, 100, 120],
};

export function createNativeDeviceServices(
  { serverUrl, hasGoogleMapsKey }: BuildConfiguration,
  localNotifications: LocalNotificationService,
): DeviceServices {
  return {
    serverUrl: resolveServerUrl(serverUrl),
    camera,
    location,
    imagePicker,
    documentPicker,
    files,
    secureStorage,
    localNotifications,
    push: socketPushService,
    Image: NativeImage,
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
    // On Android, react-native-maps crashes or stays grey without a Google Maps key.
    MapSurface:
      isIos || hasGoogleMapsKey ? NativeMapSurface : createTileGridSurface('asset:/tiles'),
    vibrate: (pattern) => Vibration.vibrate(VIBRATION_PATTERNS[pattern]),
    openSettings: () => Linking.openSettings(),
    async shareText(message) {
      await Share.share({ message });
    },
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
