import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Conversation, Message } from '@/api/generated';
import { useMarkConversationRead } from '@/api/hooks/conversations';
import { useCurrentUserId } from '@/auth/sessionStore';
import { useIsForeground } from '@/lib/useIsForeground';
import { useConnectivity } from '@/state/connectivity';

import { findSequenceAboveGap } from './messageSync';

/** Marks the incoming messages as read while the chat is on screen and none of them is missing. */
export function useReadMarker(conversation: Conversation, messages: Message[]): void {
  const userId = useCurrentUserId();
  const { mutate: markRead } = useMarkConversationRead();
  const isScreenFocused = useIsFocused();
  const isAppInForeground = useIsForeground();
  const isOnline = useConnectivity() === 'online';

  const sequence = messages.find((message) => message.sender_id !== userId)?.sequence ?? 0;
  const shouldMarkRead =
    isScreenFocused &&
    isAppInForeground &&
    isOnline &&
    sequence > conversation.last_read_sequence &&
    findSequenceAboveGap(messages) === undefined;

  useEffect(() => {
    if (shouldMarkRead) {
      markRead({ conversation_id: conversation.id, user_id: userId, sequence });
    }
  }, [conversation.id, markRead, sequence, shouldMarkRead, userId]);
}
