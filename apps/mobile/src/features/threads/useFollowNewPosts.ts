import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';

import type { ThreadPost } from '@/api/generated';
import { getCurrentUserId } from '@/auth/sessionStore';
import { useServerEvent } from '@/realtime/useServerEvent';

export interface PostFollower {
  listRef: RefObject<FlashListRef<ThreadPost> | null>;
  hasUnseenPosts: boolean;
  scrollToEnd: () => void;
  /** Scrolls to the end once the list has grown by the post that is on its way. */
  followNextPost: () => void;
  handleContentSizeChange: () => void;
  handleViewableItemsChange: (change: { viewableItems: ViewToken<ThreadPost>[] }) => void;
}

/** A new post scrolls into view for a user who is at the end, and is announced to one who is not. */
export function useFollowNewPosts(workId: string, newestPostId?: string): PostFollower {
  const listRef = useRef<FlashListRef<ThreadPost>>(null);
  const isAtEndRef = useRef(true);
  const shouldScrollRef = useRef(false);
  const [hasUnseenPosts, setHasUnseenPosts] = useState(false);

  const scrollToEnd = () => listRef.current?.scrollToEnd();
  const followNextPost = () => {
    shouldScrollRef.current = true;
  };

  useServerEvent('thread:post', ({ work_id: eventWorkId, post }) => {
    if (eventWorkId !== workId || !post || post.author.id === getCurrentUserId()) {
      return;
    }
    if (isAtEndRef.current) {
      followNextPost();
    } else {
      setHasUnseenPosts(true);
    }
  });

  return {
    listRef,
    hasUnseenPosts,
    scrollToEnd,
    followNextPost,
    handleContentSizeChange() {
      if (shouldScrollRef.current) {
        shouldScrollRef.current = false;
        scrollToEnd();
      }
    },
    handleViewableItemsChange({ viewableItems }) {
      isAtEndRef.current = viewableItems.some(({ item }) => item.id === newestPostId);
      if (isAtEndRef.current) {
        setHasUnseenPosts(false);
      }
    },
  };
}
