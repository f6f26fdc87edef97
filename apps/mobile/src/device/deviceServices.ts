import type { ComponentType } from 'react';

import type { PushService } from '@/push/pushService';

import type { CameraService } from './camera';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentPickerService, FileService, ImagePickerService } from './files';
import type { DeviceImageProps } from './image';
import type { LocalNotificationService } from './localNotifications';
import type { LocationService } from './location';
import type { MapSurfaceProps } from './mapSurface';
import type { SecureStorage } from './secureStorage';

export type VibrationPattern = 'success' | 'warning';

/** Everything that depends on a native library. An entry point passes it to `<App>`. */
export interface DeviceServices {
  /** Origin of the server, without a path or a trailing slash. */
  serverUrl: string;
  camera: CameraService;
  location: LocationService;
  imagePicker: ImagePickerService;
  documentPicker: DocumentPickerService;
  files: FileService;
  secureStorage: SecureStorage;
  localNotifications: LocalNotificationService;
  push: PushService;
  Image: ComponentType<DeviceImageProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapSurface: ComponentType<MapSurfaceProps>;
  vibrate: (pattern: VibrationPattern) => void;
  openSettings: () => Promise<void>;
  shareText: (message: string) => Promise<void>;
  hideSplashScreen: () => Promise<void>;
}
