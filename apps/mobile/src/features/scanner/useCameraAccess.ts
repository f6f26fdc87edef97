import { useEffect, useState } from 'react';

import type { CameraCapabilities } from '@/device/camera';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { PermissionStatus } from '@/device/permissions';
import { usePermission } from '@/device/usePermission';

export type CameraStatus = PermissionStatus | 'loading' | 'unavailable';

interface CameraAccess {
  status: CameraStatus;
  hasTorch: boolean;
  requestPermission: () => void;
}

const NO_CAMERA: CameraCapabilities = { hasCamera: false, hasTorch: false };

function getCameraStatus(
  capabilities?: CameraCapabilities,
  permissionStatus?: PermissionStatus,
): CameraStatus {
  if (capabilities === undefined || permissionStatus === undefined) {
    return 'loading';
  }
  return capabilities.hasCamera ? permissionStatus : 'unavailable';
}

export function useCameraAccess(): CameraAccess {
  const { camera } = useDeviceServices();
  const permission = usePermission(camera.permission);
  const [capabilities, setCapabilities] = useState<CameraCapabilities>();

  useEffect(() => {
    camera.getCapabilities().then(setCapabilities, () => setCapabilities(NO_CAMERA));
  }, [camera]);

  const status = getCameraStatus(capabilities, permission.status);
  return {
    status,
    hasTorch: status === 'granted' && capabilities?.hasTorch === true,
    requestPermission: () => void permission.request(),
  };
}
