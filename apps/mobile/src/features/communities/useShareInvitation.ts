import type { Community } from '@/api/generated';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { buildDeepLink } from '@/navigation/deepLink';

export function useShareInvitation(community: Community): () => void {
  const { shareText } = useDeviceServices();
  const link = buildDeepLink(`communities/${community.id}`);

  return () => void shareText(`Join ${community.name} on Shelfhop and swap books with us: ${link}`);
}
