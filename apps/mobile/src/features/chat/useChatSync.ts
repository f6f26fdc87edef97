import { useEffect } from 'react';

import { useConversations } from '@/api/hooks/conversations';
import { refetchExchanges } from '@/api/hooks/exchanges';
import { hasMessagesUpTo, prefetchMessages } from '@/api/hooks/messages';

/** Keeps the most recent chats on the phone, so that they are readable offline if never opened. */
export function useChatSync(): void {
  const recentConversations = useConversations('all').data?.pages[0]?.results;

  useEffect(() => {
    let isCurrent = true;

    // One at a time, so that a first sign-in does not delay the screen's own requests.
    async function prefetchConversations() {
      for (const { id, last_message: lastMessage } of recentConversations ?? []) {
        if (isCurrent && lastMessage && !hasMessagesUpTo(id, lastMessage.sequence)) {
          await Promise.all([prefetchMessages(id), refetchExchanges(id)]);
        }
      }
    }

    void prefetchConversations();
    return () => {
      isCurrent = false;
    };
  }, [recentConversations]);
}
