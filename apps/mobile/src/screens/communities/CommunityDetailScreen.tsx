import Users from 'lucide-react-native/icons/users';

import { isNotFoundError } from '@/api/errors';
import { useCommunity } from '@/api/hooks/communities';
import { EmptyState } from '@/components/EmptyState';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenLayout } from '@/components/ScreenLayout';
import { CommunityPreview } from '@/features/communities/CommunityPreview';
import { CommunitySkeleton } from '@/features/communities/CommunitySkeleton';
import { CommunityTabs } from '@/features/communities/CommunityTabs';
import type { RootScreenProps } from '@/navigation/types';

export function CommunityDetailScreen({ navigation, route }: RootScreenProps<'CommunityDetail'>) {
  const { communityId, tab = 'board' } = route.params;
  const communityQuery = useCommunity(communityId);
  const community = communityQuery.data;

  if (isNotFoundError(communityQuery.error)) {
    return (
      <ScreenLayout variant="pushed" isScrollable>
        <EmptyState
          icon={Users}
          title="This community isn't available"
          message="It may have been deleted, or the link may be incomplete."
          action={{
            label: 'Browse communities',
            onPress: () => navigation.popTo('Tabs', { screen: 'Communities' }),
          }}
        />
      </ScreenLayout>
    );
  }
  if (!community) {
    return (
      <ScreenLayout variant="pushed" isScrollable>
        <QueryPlaceholder query={communityQuery} loadingView={<CommunitySkeleton />} />
      </ScreenLayout>
    );
  }
  if (community.membership_state !== 'active') {
    return <CommunityPreview community={community} />;
  }

  return (
    <CommunityTabs
      key={communityId}
      community={community}
      tab={tab}
      onTabChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
    />
  );
}
