import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '@/lib/useIsOnline';

import { Banner } from './Banner';

export function OfflineBanner({ message }: { message: string }) {
  if (useIsOnline()) {
    return null;
  }
  return <Banner tone="warning" icon={WifiOff} title="You're offline." message={message} />;
}
