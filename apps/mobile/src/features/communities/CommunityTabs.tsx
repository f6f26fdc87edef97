import { StyleSheet, View } from 'react-native';

import type { CommunityDetail } from '@/api/generated';
import { invalidateCommunity } from '@/api/hooks/communities';
import { PaginatedList } from '@/components/PaginatedList';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/theme/metrics';

import { CommunityHeader } from './CommunityHeader';
import { CommunityMenu } from './CommunityMenu';
import type { TabRow } from './tabs/tabContent';
import { useBoardTab } from './tabs/useBoardTab';
import { useBooksTab } from './tabs/useBooksTab';
import { useRankingTab } from './tabs/useRankingTab';

export type CommunityTab = 'books' | 'board' | 'ranking';

const TAB_OPTIONS: { value: CommunityTab; label: string }[] = [
  { value: 'books', label: 'Books' },
  { value: 'board', label: 'Board' },
  { value: 'ranking', label: 'Top readers' },
];

interface CommunityTabsProps {
  community: CommunityDetail;
  tab: CommunityTab;
  onTabChange: (tab: CommunityTab) => void;
}

/** What an active member sees. */
export function CommunityTabs({ community, tab, onTabChange }: CommunityTabsProps) {
  const contentByTab = {
    books: useBooksTab(community, tab === 'books'),
    board: useBoardTab(community, tab === 'board'),
    ranking: useRankingTab(community, tab === 'ranking'),
  };
  const { query, rows, header, footer, ...listProps } = contentByTab[tab];

  return (
    <ScreenLayout
      variant="pushed"
      actions={<CommunityMenu community={community} />}
      footer={footer}
    >
      <PaginatedList<TabRow>
        {...listProps}
        query={{ ...query, refetch: () => invalidateCommunity(community.id) }}
        items={rows}
        renderItem={(row) => row.element}
        getItemType={() => tab}
        header={
          <View style={styles.header}>
            <CommunityHeader community={community} />
            <SegmentedControl
              label="Community"
              options={TAB_OPTIONS}
              value={tab}
              onChange={onTabChange}
            />
            {header}
          </View>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
