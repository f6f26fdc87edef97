import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Settings from 'lucide-react-native/icons/settings';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { useDeviceServices } from '@/device/DeviceServicesContext';

import type { CameraStatus } from './useCameraAccess';

const NOTICES = {
  'not-determined': {
    icon: ScanBarcode,
    title: 'Scan instead of typing',
    message: "Point the camera at a book's barcode and the details fill in. No picture is kept.",
  },
  denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: "Allow the camera in your phone's settings to scan, or type the ISBN.",
  },
  unavailable: {
    icon: CameraOff,
    title: 'No camera found',
    message: 'You can still find a book by typing its ISBN.',
  },
};

interface CameraNoticeProps {
  status: Exclude<CameraStatus, 'granted' | 'loading'>;
  /** For the small area above the batch's list. */
  isCompact: boolean;
  onRequestPermission: () => void;
}

export function CameraNotice({ status, isCompact, onRequestPermission }: CameraNoticeProps) {
  const { openSettings } = useDeviceServices();
  const notice = NOTICES[status];
  const requestAction =
    status === 'not-determined'
      ? { label: 'Use the camera', onPress: onRequestPermission }
      : undefined;
  const settingsAction =
    status === 'denied'
      ? { label: 'Open settings', icon: Settings, onPress: () => void openSettings() }
      : undefined;

  if (isCompact) {
    return (
      <Banner
        tone="info"
        icon={notice.icon}
        message={notice.title}
        action={requestAction ?? settingsAction}
      />
    );
  }
  return <EmptyState {...notice} action={requestAction} secondaryAction={settingsAction} />;
}
