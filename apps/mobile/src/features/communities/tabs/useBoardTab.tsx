import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { BoardPostKind, Community } from '@/api/generated';
import { useBoardPosts } from '@/api/hooks/communities';
import { flattenPages } from '@/api/pagination';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { radii } from '@/theme/metrics';

import { BoardPostCard } from '../BoardPostCard';
import { POST_KIND_LABELS, POST_KIND_OPTIONS } from '../labels';
import type { TabContent } from './tabContent';

type BoardFilter = BoardPostKind | 'all';

const FILTER_OPTIONS: { value: BoardFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...POST_KIND_OPTIONS,
];

export function useBoardTab(community: Community, isSelected: boolean): TabContent {
  const navigation = useNavigation();
  const communityId = community.id;
  const [filter, setFilter] = useState<BoardFilter>('all');
  const kind = filter === 'all' ? undefined : filter;
  const query = useBoardPosts({ communityId, isEnabled: isSelected }, kind);

  function openPostForm() {
    navigation.navigate('CreateBoardPost', { communityId, kind });
    // The form can change the kind, and the new post must be in view on return.
    setFilter('all');
  }

  return {
    query,
    separator: 'gap',
    rows: flattenPages(query.data).map((post) => ({
      id: post.id,
      element: (
        <BoardPostCard post={post} communityId={communityId} canModerate={community.is_admin} />
      ),
    })),
    header: <ChipGroup label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />,
    loadingView: (
      <SkeletonGroup>
        <Skeleton height={170} radius={radii.card} />
      </SkeletonGroup>
    ),
    emptyView: (
      <EmptyState
        icon={Pin}
        title={kind ? `No ${POST_KIND_LABELS[kind]} posts yet` : 'The board is empty'}
        message="Post about a book you're looking for, or one you have to spare."
      />
    ),
    footer: <Button label="New post" icon={Plus} onPress={openPostForm} />,
  };
}
