import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Settings from 'lucide-react-native/icons/settings';

import { EmptyState } from '@/components/EmptyState';
import { useDeviceServices } from '@/device/DeviceServicesContext';

import type { CameraStatus } from './useCameraAccess';

interface CameraNoticeProps {
  status: Exclude<CameraStatus, 'granted' | 'loading'>;
  onRequestPermission: () => void;
}

export function CameraNotice({ status, onRequestPermission }: CameraNoticeProps) {
  const { openSettings } = useDeviceServices();

  switch (status) {
    case 'not-determined':
      return (
        <EmptyState
          icon={ScanBarcode}
          title="Scan instead of typing"
          message="Point the camera at a book's barcode and the details fill in. No picture is kept."
          action={{ label: 'Use the camera', onPress: onRequestPermission }}
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon={CameraOff}
          title="Camera access is off"
          message="Allow the camera in your phone's settings to scan, or type the ISBN."
          secondaryAction={{
            label: 'Open settings',
            icon: Settings,
            onPress: () => void openSettings(),
          }}
        />
      );
    case 'unavailable':
      return (
        <EmptyState
          icon={CameraOff}
          title="No camera found"
          message="You can still find a book by typing its ISBN."
        />
      );
  }
}
