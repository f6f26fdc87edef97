import type { ComponentType } from 'react';

import type { Permission } from './permissions';

export interface BarcodeViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called with an EAN-13 value, once for every frame in which the barcode is visible. */
  onBarcode: (value: string) => void;
  onError: (error: Error) => void;
}

export interface CameraCapabilities {
  hasCamera: boolean;
  hasTorch: boolean;
}

export interface CameraService {
  permission: Permission;
  getCapabilities(): Promise<CameraCapabilities>;
  /** Fills its parent. Requires the permission and a camera. */
  BarcodeView: ComponentType<BarcodeViewProps>;
}
