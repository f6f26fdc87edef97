import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import type { CameraService } from '../camera';
import { NativeBarcodeView } from './NativeBarcodeView';

const PERMISSION_STATUSES = {
  'not-determined': 'not-determined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

export const camera: CameraService = {
  permission: {
    getStatus: () => Promise.resolve(PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus]),
    request: () => VisionCamera.requestCameraPermission(),
  },
  async getCapabilities() {
    const device = await getDefaultCameraDevice('back');
    return { hasCamera: device !== undefined, hasTorch: device?.hasTorch ?? false };
  },
  BarcodeView: NativeBarcodeView,
};
