import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { invalidateCommunityLists, useCommunities } from '@/api/hooks/communities';
import { useCurrentUser } from '@/api/hooks/me';
import { flattenPages } from '@/api/pagination';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PaginatedList } from '@/components/PaginatedList';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/theme/metrics';

import { CommunityRow } from './CommunityRow';

/** The user's own communities, then the others in their city. */
export function CommunityOverview() {
  const navigation = useNavigation();
  const cityName = useCurrentUser().city?.name ?? 'your city';
  const joinedQuery = useCommunities('joined');
  const discoverQuery = useCommunities('discover');
  const joinedCommunities = flattenPages(joinedQuery.data);
  const hasJoined = joinedCommunities.length > 0;
  // The lower list waits for the upper one, which would otherwise push it down on arrival.
  const listQuery = joinedQuery.data ? discoverQuery : joinedQuery;

  const isCityEmpty = discoverQuery.data?.pages[0]?.results.length === 0;
  const hasCitySection = hasJoined || (joinedQuery.data !== undefined && !isCityEmpty);

  const header = (
    <View style={styles.header}>
      {hasJoined && (
        <View>
          <SectionHeader title="Your communities" />
          {joinedCommunities.map((community, index) => (
            <Fragment key={community.id}>
              {index > 0 && <Divider />}
              <CommunityRow community={community} />
            </Fragment>
          ))}
          {joinedQuery.hasNextPage && (
            <Button
              label="Show more"
              variant="ghost"
              size="small"
              isBusy={joinedQuery.isFetchingNextPage}
              onPress={() => void joinedQuery.fetchNextPage()}
            />
          )}
        </View>
      )}
      {hasCitySection && <SectionHeader title={`${hasJoined ? 'More in' : 'In'} ${cityName}`} />}
    </View>
  );

  return (
    <PaginatedList
      query={{ ...listQuery, refetch: invalidateCommunityLists }}
      header={header}
      renderItem={(community) => <CommunityRow community={community} />}
      loadingView={<ListSkeleton leading="tile" />}
      offlineMessage="Communities load when you're back online."
      emptyView={
        <EmptyState
          icon={Users}
          title={hasJoined ? 'No others here yet' : 'No communities here yet'}
          message="Start one for your neighborhood, university or book club."
          action={{
            label: 'Start a community',
            icon: Plus,
            onPress: () => navigation.navigate('CreateCommunity'),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.md },
});
