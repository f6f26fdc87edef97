import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';

import { useCommunities } from '@/api/hooks/communities';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PaginatedList } from '@/components/PaginatedList';

import { CommunityRow } from './CommunityRow';

export function CommunitySearchResults({ text }: { text: string }) {
  const navigation = useNavigation();
  const communitiesQuery = useCommunities('all', text);

  return (
    <PaginatedList
      query={communitiesQuery}
      renderItem={(community) => <CommunityRow community={community} />}
      loadingView={<ListSkeleton leading="tile" />}
      emptyView={
        <EmptyState
          icon={SearchX}
          title="No community by that name"
          message="Check the spelling, or start it yourself."
          action={{
            label: 'Start this community',
            icon: Plus,
            onPress: () => navigation.navigate('CreateCommunity', { name: text }),
          }}
        />
      }
    />
  );
}
