import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  findSequenceAboveGap,
  loadEarlierMessages,
  mergeMessages,
  type MessageSource,
  syncMessages,
} from '@/features/chat/messageSync';

import { listMessages, type Message } from '../generated';
import { persistedQuery } from '../persistedQuery';
import { queryClient } from '../queryClient';

const MESSAGES_QUERY_KEY = 'messages';
// What a closed chat keeps on the phone. Earlier messages load again on scroll.
const MAX_RETAINED_MESSAGE_COUNT = 300;

// Structural sharing compares by index, so one new message would replace every message object.
queryClient.setQueryDefaults([MESSAGES_QUERY_KEY], { ...persistedQuery, structuralSharing: false });

function createMessageSource(conversationId: string): MessageSource {
  const queryKey = [MESSAGES_QUERY_KEY, conversationId];
  const getQuery = () => queryClient.getQueryCache().find({ queryKey });
  const initialQuery = getQuery();

  return {
    getMessages: () => queryClient.getQueryData<Message[]>(queryKey) ?? [],
    setMessages: (messages) => {
      // A sign-out clears the cache; a late response must not reach the next account.
      if (getQuery() === initialQuery) {
        queryClient.setQueryData(queryKey, messages);
      }
    },
    fetchPage: async (beforeSequence) => {
      const path = { conversation_id: conversationId };
      const response = await listMessages({ path, query: { before_sequence: beforeSequence } });
      return response.data.results;
    },
  };
}

function buildMessagesOptions(conversationId: string) {
  return queryOptions({
    queryKey: [MESSAGES_QUERY_KEY, conversationId],
    queryFn: async () => {
      const source = createMessageSource(conversationId);
      await syncMessages(source);
      return source.getMessages();
    },
    staleTime: 0,
  });
}

/** A conversation's messages, newest first. */
export function useMessages(conversationId: string): UseQueryResult<Message[]> {
  useEffect(
    () => () => {
      const source = createMessageSource(conversationId);
      if (source.getMessages().length > MAX_RETAINED_MESSAGE_COUNT) {
        source.setMessages(source.getMessages().slice(0, MAX_RETAINED_MESSAGE_COUNT));
      }
    },
    [conversationId],
  );
  return useQuery(buildMessagesOptions(conversationId));
}

export function useLoadEarlierMessages(
  conversationId: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => loadEarlierMessages(createMessageSource(conversationId)),
  });
}

export function hasMessagesUpTo(conversationId: string, sequence: number): boolean {
  const messages = createMessageSource(conversationId).getMessages();
  return (messages[0]?.sequence ?? 0) >= sequence && findSequenceAboveGap(messages) === undefined;
}

export function prefetchMessages(conversationId: string): Promise<void> {
  return queryClient.prefetchQuery(buildMessagesOptions(conversationId));
}

/** Adds a message from the socket, and fetches those before it if any are missing. */
export function storeMessage(message: Message): void {
  const source = createMessageSource(message.conversation_id);
  const isContinuous = hasMessagesUpTo(message.conversation_id, message.sequence - 1);
  source.setMessages(mergeMessages(source.getMessages(), [message]));
  if (!isContinuous) {
    void prefetchMessages(message.conversation_id);
  }
}
