import { useNavigation } from '@react-navigation/native';

import { useMatches } from '@/api/hooks/matches';
import { useCurrentUser } from '@/api/hooks/me';
import { useNearbyCount } from '@/api/hooks/search';
import { useReadingNow } from '@/api/hooks/threads';
import { Banner } from '@/components/Banner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryStateView } from '@/components/QueryStateView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { formatNearbyCount } from '@/features/home/formatNearbyCount';
import { HomeActions } from '@/features/home/HomeActions';
import { MatchRail } from '@/features/home/MatchRail';
import { MatchRailSkeleton } from '@/features/home/MatchRailSkeleton';
import { EmptyMatches } from '@/features/matches/EmptyMatches';
import { ReadingNowRail } from '@/features/threads/ReadingNowRail';
import { getFirstName } from '@/lib/text';

export function HomeScreen() {
  const navigation = useNavigation();
  const me = useCurrentUser();
  const matchesQuery = useMatches();
  const nearbyCountQuery = useNearbyCount();
  const readingNowQuery = useReadingNow();
  const nearbyCount = nearbyCountQuery.data;

  const refresh = () =>
    Promise.all([matchesQuery.refetch(), nearbyCountQuery.refetch(), readingNowQuery.refetch()]);

  return (
    <ScreenLayout
      eyebrow={nearbyCount?.count ? formatNearbyCount(nearbyCount) : 'Welcome'}
      title={`Hello, ${getFirstName(me.display_name)}`}
      actions={<HomeActions />}
      isScrollable
      onRefresh={refresh}
    >
      <OfflineBanner message="Books you add are sent later." />
      {me.are_listings_paused && (
        <Banner
          tone="info"
          message="Your listings are paused, so nobody sees the books you offer."
          action={{ label: 'Settings', onPress: () => navigation.navigate('PrivacySettings') }}
        />
      )}
      <QueryStateView
        query={{ ...matchesQuery, refetch: refresh }}
        loadingView={<MatchRailSkeleton />}
        offlineMessage="Your matches will show when you're connected again."
      >
        {({ pages: [page] }) =>
          page?.results.length ? <MatchRail page={page} /> : <EmptyMatches />
        }
      </QueryStateView>
      <ReadingNowRail />
    </ScreenLayout>
  );
}
