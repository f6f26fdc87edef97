import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getCurrentUserId } from '@/auth/sessionStore';

import {
  type Conversation,
  type ConversationCounts,
  type ConversationFilter,
  markConversationRead,
  openConversation,
  type ReadReceipt,
} from '../generated';
import {
  getConversationCountsOptions,
  getConversationCountsQueryKey,
  getConversationOptions,
  getConversationQueryKey,
  listConversationsOptions,
  listConversationsQueryKey,
} from '../generated/@tanstack/react-query.gen';
import { buildInfiniteQueryOptions, flattenPages, type PaginatedData } from '../pagination';
import { persistedQuery } from '../persistedQuery';
import { queryClient } from '../queryClient';

function findListedConversation(
  isMatch: (conversation: Conversation) => boolean,
): Conversation | undefined {
  return queryClient
    .getQueriesData<PaginatedData<Conversation>>({ queryKey: listConversationsQueryKey() })
    .flatMap(([, data]) => flattenPages(data))
    .find(isMatch);
}

function buildConversationKey(conversationId: string) {
  return getConversationQueryKey({ path: { conversation_id: conversationId } });
}

export function useConversations(
  filter: ConversationFilter,
): UseInfiniteQueryResult<PaginatedData<Conversation>> {
  const options = buildInfiniteQueryOptions(listConversationsOptions({ query: { filter } }));
  return useInfiniteQuery({ ...options, ...persistedQuery });
}

export function useConversationCounts(): UseQueryResult<ConversationCounts> {
  return useQuery({ ...getConversationCountsOptions(), ...persistedQuery });
}

/** The number of conversations with unread messages. */
export function useUnreadCount(): number {
  return useConversationCounts().data?.unread ?? 0;
}

export function useConversation(conversationId: string): UseQueryResult<Conversation> {
  return useQuery({
    ...getConversationOptions({ path: { conversation_id: conversationId } }),
    ...persistedQuery,
    initialData: () => findListedConversation(({ id }) => id === conversationId),
    staleTime: 0,
  });
}

/** The id of the conversation with `userId`. The server creates it on the first request. */
export function useConversationId(userId: string): UseQueryResult<string> {
  return useQuery({
    queryKey: ['conversationId', userId],
    queryFn: async () => {
      const { data: conversation } = await openConversation({ body: { user_id: userId } });
      queryClient.setQueryData(buildConversationKey(conversation.id), conversation);
      return conversation.id;
    },
    initialData: () => findListedConversation(({ peer }) => peer.id === userId)?.id,
    staleTime: 'static',
  });
}

export function invalidateConversationLists(): void {
  void queryClient.invalidateQueries({ queryKey: listConversationsQueryKey() });
  void queryClient.invalidateQueries({ queryKey: getConversationCountsQueryKey() });
}

export function invalidateConversation(conversationId: string): void {
  void queryClient.invalidateQueries({ queryKey: buildConversationKey(conversationId) });
}

export function applyReadReceipt({ conversation_id, user_id, sequence }: ReadReceipt): void {
  const isOwnReceipt = user_id === getCurrentUserId();
  const field = isOwnReceipt ? 'last_read_sequence' : 'peer_last_read_sequence';
  queryClient.setQueryData<Conversation>(
    buildConversationKey(conversation_id),
    (conversation) =>
      conversation && { ...conversation, [field]: Math.max(conversation[field], sequence) },
  );
  if (isOwnReceipt) {
    invalidateConversationLists();
  }
}

export function useMarkConversationRead(): UseMutationResult<unknown, Error, ReadReceipt> {
  return useMutation({
    mutationFn: ({ conversation_id, sequence }) =>
      markConversationRead({ path: { conversation_id }, body: { sequence } }),
    onSuccess: (_response, receipt) => applyReadReceipt(receipt),
  });
}
