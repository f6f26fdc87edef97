import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BarcodeViewProps, CameraService } from '@/device/camera';

import { activityStore, createPermission, settingsStore } from './deviceState';

const barcodeListeners = new Set<(value: string) => void>();

/** Delivers one frame that contains `value`. Like a real camera, an inactive one reads nothing. */
export function scanBarcode(value: string): void {
  barcodeListeners.forEach((listener) => listener(value));
}

function BarcodeView({ isActive, isTorchOn, onBarcode }: BarcodeViewProps) {
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    barcodeListeners.add(onBarcode);
    activityStore.setState({ isCameraActive: true });
    return () => {
      barcodeListeners.delete(onBarcode);
      activityStore.setState({ isCameraActive: false });
    };
  }, [isActive, onBarcode]);

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? '#6b5f4d' : '#352f27' }]}
    />
  );
}

export const camera: CameraService = {
  permission: createPermission('cameraPermission'),
  async getCapabilities() {
    const { hasCamera } = settingsStore.getState();
    return { hasCamera, hasTorch: hasCamera };
  },
  BarcodeView,
};
