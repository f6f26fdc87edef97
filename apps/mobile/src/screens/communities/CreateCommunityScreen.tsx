import { useCurrentUser } from '@/api/hooks/me';
import { CommunityForm } from '@/features/communities/CommunityForm';
import type { RootScreenProps } from '@/navigation/types';

export function CreateCommunityScreen({ navigation, route }: RootScreenProps<'CreateCommunity'>) {
  const { city } = useCurrentUser();

  return (
    <CommunityForm
      defaultValues={{
        name: route.params?.name ?? '',
        description: '',
        type: 'club',
        city: city ?? undefined,
        join_policy: 'open',
      }}
      onSaved={({ id }) => navigation.replace('CommunityDetail', { communityId: id })}
    />
  );
}
