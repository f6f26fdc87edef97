import type { MembershipState } from '@/api/generated';
import { useCommunity } from '@/api/hooks/communities';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MemberList } from '@/features/communities/MemberList';
import type { RootScreenProps } from '@/navigation/types';

export function CommunityMembersScreen({ navigation, route }: RootScreenProps<'CommunityMembers'>) {
  const communityQuery = useCommunity(route.params.communityId);
  const community = communityQuery.data;

  if (!community) {
    return (
      <ScreenLayout variant="pushed" title="Members" isScrollable>
        <QueryPlaceholder query={communityQuery} loadingView={<ListSkeleton leading="avatar" />} />
      </ScreenLayout>
    );
  }

  const state = community.is_admin ? (route.params.state ?? 'active') : 'active';
  const stateOptions: { value: MembershipState; label: string; count?: number }[] = [
    { value: 'active', label: 'Members' },
    { value: 'pending', label: 'Requests', count: community.request_count || undefined },
    { value: 'removed', label: 'Removed' },
  ];

  return (
    <ScreenLayout
      variant="pushed"
      title={community.is_admin ? community.name : 'Members'}
      toolbar={
        community.is_admin && (
          <SegmentedControl
            label="Members"
            options={stateOptions}
            value={state}
            onChange={(selectedState) => navigation.setParams({ state: selectedState })}
          />
        )
      }
    >
      <MemberList key={state} community={community} state={state} />
    </ScreenLayout>
  );
}
