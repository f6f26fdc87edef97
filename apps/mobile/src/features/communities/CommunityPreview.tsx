import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import UserX from 'lucide-react-native/icons/user-x';

import type { CommunityDetail } from '@/api/generated';
import { invalidateCommunity } from '@/api/hooks/communities';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useCompactWindow } from '@/components/useCompactWindow';

import { CommunityArt } from './CommunityArt';
import { CommunityHeader } from './CommunityHeader';
import { CommunityMenu } from './CommunityMenu';

function getNotice({ membership_state: membershipState }: CommunityDetail) {
  switch (membershipState) {
    case 'pending':
      return {
        icon: Clock,
        title: 'Waiting for the admin',
        message: "We'll let you know when your request is approved.",
      };
    case 'removed':
      return {
        icon: UserX,
        title: 'You were removed',
        message: 'You can join again only if the admin allows you back.',
      };
    default:
      return {
        icon: Lock,
        title: 'For members only',
        message: "Join to browse members' books, post on the board and see the top readers.",
      };
  }
}

/** What a user who is not an active member sees. */
export function CommunityPreview({ community }: { community: CommunityDetail }) {
  const { isShort } = useCompactWindow();

  return (
    <ScreenLayout
      variant="pushed"
      actions={<CommunityMenu community={community} />}
      isScrollable
      onRefresh={() => invalidateCommunity(community.id)}
    >
      <CommunityArt communityId={community.id} width="100%" height={isShort ? 96 : 168} />
      <CommunityHeader community={community} />
      <Card isPadded={false}>
        <EmptyState {...getNotice(community)} />
      </Card>
    </ScreenLayout>
  );
}
