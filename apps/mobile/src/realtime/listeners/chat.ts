import { getMeQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import {
  applyReadReceipt,
  invalidateConversation,
  invalidateConversationLists,
} from '@/api/hooks/conversations';
import { refetchExchanges } from '@/api/hooks/exchanges';
import { storeMessage } from '@/api/hooks/messages';
import { queryClient } from '@/api/queryClient';

import type { ServerEventListeners } from '../serverEvents';

export const chatListeners: ServerEventListeners = {
  'message:new': (message) => {
    storeMessage(message);
    invalidateConversationLists();
  },
  'message:read': applyReadReceipt,
  'exchange:update': ({ conversation_id: conversationId, state }) => {
    void refetchExchanges(conversationId);
    // A block or a deletion closes the conversation, and a rating changes its row.
    invalidateConversation(conversationId);
    invalidateConversationLists();
    if (state === 'completed') {
      void queryClient.invalidateQueries({ queryKey: getMeQueryKey() });
    }
  },
};
