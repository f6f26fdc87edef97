import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Thread } from '@/api/generated';
import { refetchThread, useThreadPosts } from '@/api/hooks/threads';
import { flattenPages } from '@/api/pagination';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryStateView } from '@/components/QueryStateView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useIsOnline } from '@/lib/useIsOnline';
import { getCoverArt } from '@/theme/coverArt';
import { spacing } from '@/theme/metrics';

import { ThreadComposer } from './ThreadComposer';
import { ThreadHeader } from './ThreadHeader';
import { ThreadPostRow } from './ThreadPostRow';
import { useFollowNewPosts } from './useFollowNewPosts';
import { useThreadSubscription } from './useThreadSubscription';

// Anchoring would scroll the header away whenever the list of readers changes its height.
const UNANCHORED_SCROLL_POSITION = { disabled: true };

export function ThreadContent({ thread }: { thread: Thread }) {
  const { book } = thread;
  const postsQuery = useThreadPosts(book.id);
  const posts = useMemo(() => flattenPages(postsQuery.data).reverse(), [postsQuery.data]);
  const { listRef, ...follower } = useFollowNewPosts(book.work_id, posts.at(-1)?.id);
  const refreshControl = useRefreshControl(() => refetchThread(book.id));
  const isOnline = useIsOnline();
  useThreadSubscription(book);

  const header = (
    <>
      <ThreadHeader thread={thread} />
      {postsQuery.hasNextPage && (
        <Button
          label={postsQuery.isFetchNextPageError ? "Couldn't load. Retry" : 'Show earlier posts'}
          variant="ghost"
          size="small"
          isBusy={postsQuery.isFetchingNextPage}
          onPress={() => void postsQuery.fetchNextPage()}
        />
      )}
    </>
  );
  const emptyView = (
    <QueryStateView query={postsQuery} loadingView={<ListSkeleton leading="avatar" rowCount={3} />}>
      {() => (
        <EmptyState
          icon={MessagesSquare}
          title="Start the discussion"
          message="Ask a question or share a thought. Readers in your city will see it."
        />
      )}
    </QueryStateView>
  );

  return (
    <ScreenLayout
      variant="pushed"
      title="Discussion"
      backdropColor={getCoverArt(book.work_id).palette.backdrop}
      toolbar={!isOnline && <OfflineBanner message="You can post when you're back online." />}
      footer={<ThreadComposer bookId={book.id} onSending={follower.followNextPost} />}
    >
      <FlashList
        ref={listRef}
        data={posts}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => <ThreadPostRow post={item} bookId={book.id} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        refreshControl={refreshControl}
        onContentSizeChange={follower.handleContentSizeChange}
        onViewableItemsChanged={follower.handleViewableItemsChange}
        maintainVisibleContentPosition={UNANCHORED_SCROLL_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
      {follower.hasUnseenPosts && (
        <View style={styles.newPosts}>
          <Chip label="New posts" icon={ArrowDown} isSelected onPress={follower.scrollToEnd} />
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  newPosts: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
