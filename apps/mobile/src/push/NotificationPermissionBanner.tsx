import BellOff from 'lucide-react-native/icons/bell-off';

import { Banner } from '@/components/Banner';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { usePermission } from '@/device/usePermission';

export function NotificationPermissionBanner() {
  const { localNotifications, openSettings } = useDeviceServices();
  const { status, request } = usePermission(localNotifications.permission);

  if (status === undefined || status === 'granted') {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message="Notifications are off for Shelfhop on this phone."
      action={
        status === 'denied'
          ? { label: 'Open settings', onPress: () => void openSettings() }
          : { label: 'Turn on', onPress: () => void request() }
      }
    />
  );
}
