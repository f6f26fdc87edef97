import WifiOff from 'lucide-react-native/icons/wifi-off';

import { EmptyState } from './EmptyState';

export function OfflineState({
  message = "This will load as soon as you're connected again.",
}: {
  message?: string;
}) {
  return <EmptyState icon={WifiOff} title="You're offline" message={message} />;
}
