import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import type { BarcodeViewProps } from '../camera';
import { useBarcodeOutput } from './useBarcodeOutput';

export function NativeBarcodeView({ isActive, isTorchOn, onBarcode, onError }: BarcodeViewProps) {
  const device = useCameraDevice('back');
  const barcodeOutput = useBarcodeOutput({ onBarcode, onError });
  const [isRunning, setIsRunning] = useState(false);

  if (device === undefined) {
    return null;
  }

  // Setting any torch mode fails on a stopped camera and on a device without a torch.
  const canSetTorchMode = isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[barcodeOutput]}
      isActive={isActive}
      torchMode={canSetTorchMode ? torchMode : undefined}
      orientationSource="interface"
      allowHapticsAndSystemSoundsPlayback
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
