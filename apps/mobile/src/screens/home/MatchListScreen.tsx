import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMatches } from '@/api/hooks/matches';
import { flattenPages } from '@/api/pagination';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PaginatedList } from '@/components/PaginatedList';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionHeader } from '@/components/SectionHeader';
import { EmptyMatches } from '@/features/matches/EmptyMatches';
import { MatchCard } from '@/features/matches/MatchCard';
import { MatchCardSkeleton } from '@/features/matches/MatchCardSkeleton';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme/metrics';

export function MatchListScreen() {
  const matchesQuery = useMatches();
  const { data } = matchesQuery;
  const totalCount = data?.pages[0]?.total_count ?? 0;
  // A match that arrives between two page requests shifts one user onto both pages.
  const matches = useMemo(
    () => [...new Map(flattenPages(data).map((match) => [match.user.id, match])).values()],
    [data],
  );

  return (
    <ScreenLayout variant="pushed" title="Matches">
      <PaginatedList
        query={matchesQuery}
        items={matches}
        keyExtractor={(match) => match.user.id}
        getItemType={(match) => match.kind}
        renderItem={(match) => <MatchCard match={match} />}
        separator="gap"
        header={
          <View style={styles.header}>
            <OfflineBanner message="These matches may have changed." />
            {matchesQuery.isLoading && <SectionHeader title="Best first" />}
            {totalCount > 0 && (
              <SectionHeader title={`${formatCount(totalCount, 'reader')} · best first`} />
            )}
          </View>
        }
        loadingView={<MatchCardSkeleton />}
        emptyView={<EmptyMatches />}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.md },
});
