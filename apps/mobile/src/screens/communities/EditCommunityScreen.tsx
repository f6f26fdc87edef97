import { useCommunity } from '@/api/hooks/communities';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenLayout } from '@/components/ScreenLayout';
import { CommunityForm } from '@/features/communities/CommunityForm';
import { CommunitySkeleton } from '@/features/communities/CommunitySkeleton';
import type { RootScreenProps } from '@/navigation/types';

export function EditCommunityScreen({ navigation, route }: RootScreenProps<'EditCommunity'>) {
  const communityQuery = useCommunity(route.params.communityId);

  if (!communityQuery.data) {
    return (
      <ScreenLayout variant="modal" title="Edit community" isScrollable>
        <QueryPlaceholder query={communityQuery} loadingView={<CommunitySkeleton />} />
      </ScreenLayout>
    );
  }

  const { id, name, description, type, city, join_policy } = communityQuery.data;
  return (
    <CommunityForm
      communityId={id}
      defaultValues={{ name, description, type, city, join_policy }}
      onSaved={() => navigation.goBack()}
    />
  );
}
