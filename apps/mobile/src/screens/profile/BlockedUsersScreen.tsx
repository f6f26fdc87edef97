import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useBlocks } from '@/api/hooks/blocks';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PaginatedList } from '@/components/PaginatedList';
import { ScreenLayout } from '@/components/ScreenLayout';
import { BlockedUserRow } from '@/features/profile/BlockedUserRow';

export function BlockedUsersScreen() {
  const blocksQuery = useBlocks();

  return (
    <ScreenLayout variant="pushed" title="Blocked readers">
      <PaginatedList
        query={blocksQuery}
        keyExtractor={(block) => block.user.id}
        renderItem={(block) => <BlockedUserRow key={block.user.id} block={block} />}
        loadingView={<ListSkeleton leading="avatar" rowCount={3} />}
        emptyView={
          <EmptyState
            icon={ShieldCheck}
            title="No one is blocked"
            message="If someone bothers you, block them from the ••• menu on their profile or chat."
          />
        }
      />
    </ScreenLayout>
  );
}
