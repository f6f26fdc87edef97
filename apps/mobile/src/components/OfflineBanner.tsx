import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useConnectivity } from '@/state/connectivity';

import { Banner } from './Banner';

const NOTICES = {
  offline: { icon: WifiOff, title: "You're offline." },
  serverUnreachable: { icon: CloudOff, title: "Can't reach Shelfhop." },
};

export function OfflineBanner({ message }: { message: string }) {
  const connectivity = useConnectivity();

  if (connectivity === 'online') {
    return null;
  }
  return <Banner tone="warning" {...NOTICES[connectivity]} message={message} />;
}
