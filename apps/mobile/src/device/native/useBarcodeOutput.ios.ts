import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { BarcodeViewProps } from '../camera';

// A new array would recreate the native output on every render.
const OBJECT_TYPES: ScannedObjectType[] = ['ean-13'];

/** Uses AVFoundation, because ML Kit has no build for the arm64 simulator. */
export function useBarcodeOutput({ onBarcode }: Pick<BarcodeViewProps, 'onBarcode'>): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value !== undefined) {
          onBarcode(value);
        }
      }
    },
  });
}
