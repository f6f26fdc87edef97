import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { BarcodeViewProps } from '../camera';

// A new array would recreate the native output on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13'];

/** The Android implementation, on ML Kit. */
export function useBarcodeOutput({
  onBarcode,
  onError,
}: Pick<BarcodeViewProps, 'onBarcode' | 'onError'>): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue !== undefined) {
          onBarcode(rawValue);
        }
      }
    },
    onError,
  });
}
