import { useThread } from '@/api/hooks/threads';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ThreadContent } from '@/features/threads/ThreadContent';
import { ThreadSkeleton } from '@/features/threads/ThreadSkeleton';
import type { RootScreenProps } from '@/navigation/types';

export function BookThreadScreen({ route }: RootScreenProps<'BookThread'>) {
  const threadQuery = useThread(route.params.bookId);

  if (threadQuery.data) {
    return <ThreadContent thread={threadQuery.data} />;
  }

  return (
    <ScreenLayout variant="pushed" title="Discussion" isScrollable>
      <QueryPlaceholder
        query={threadQuery}
        loadingView={<ThreadSkeleton />}
        offlineMessage="The discussion opens when you're back online."
      />
    </ScreenLayout>
  );
}
