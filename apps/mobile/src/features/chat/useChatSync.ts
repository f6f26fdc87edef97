import { useEffect } from 'react';

import type { Conversation } from '@/api/generated';
import { useConversations } from '@/api/hooks/conversations';
import { hasExchangeVersion, refetchExchanges } from '@/api/hooks/exchanges';
import { hasMessagesUpTo, prefetchMessages } from '@/api/hooks/messages';

function isCached({ id, last_message: lastMessage, exchange }: Conversation): boolean {
  return (
    hasMessagesUpTo(id, lastMessage?.sequence ?? 0) &&
    (exchange === null || hasExchangeVersion(exchange))
  );
}

/** Keeps the most recent chats on the phone, so that they are readable offline if never opened. */
export function useChatSync(): void {
  const { data, dataUpdatedAt } = useConversations('all');
  const recentConversations = data?.pages[0]?.results;

  // Runs after every fetch of the list, even an unchanged one, which repeats a failed prefetch.
  useEffect(() => {
    let isCurrent = true;

    // One at a time, so that a first sign-in does not delay the screen's own requests.
    async function prefetchConversations() {
      for (const conversation of recentConversations ?? []) {
        if (isCurrent && !isCached(conversation)) {
          await Promise.all([prefetchMessages(conversation.id), refetchExchanges(conversation.id)]);
        }
      }
    }

    void prefetchConversations();
    return () => {
      isCurrent = false;
    };
  }, [recentConversations, dataUpdatedAt]);
}
