import Trophy from 'lucide-react-native/icons/trophy';

import type { Community } from '@/api/generated';
import { useCommunityRanking } from '@/api/hooks/communities';
import { flattenPages } from '@/api/pagination';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { SectionHeader } from '@/components/SectionHeader';

import { PODIUM_SIZE, RankingPodium } from '../RankingPodium';
import { RankingRow } from '../RankingRow';
import type { TabContent } from './tabContent';

export function useRankingTab({ id: communityId }: Community, isSelected: boolean): TabContent {
  const query = useCommunityRanking({ communityId, isEnabled: isSelected });
  const entries = flattenPages(query.data);

  return {
    query,
    separator: 'line',
    rows: entries.slice(PODIUM_SIZE).map((entry) => ({
      id: entry.user.id,
      element: <RankingRow entry={entry} />,
    })),
    header: (
      <>
        <SectionHeader title="Swaps + posts · last 90 days" />
        {entries.length > 0 && <RankingPodium entries={entries} />}
      </>
    ),
    loadingView: <ListSkeleton leading="avatar" />,
    emptyView: entries.length === 0 && (
      <EmptyState
        icon={Trophy}
        title="No top readers yet"
        message="Each swap with another member and each post on the board earns a point."
      />
    ),
  };
}
