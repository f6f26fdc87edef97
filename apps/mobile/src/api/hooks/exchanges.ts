import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  acceptExchange,
  cancelExchange,
  completeExchange,
  declineExchange,
  type Exchange,
  listExchanges,
  type NewMeetingRequest,
  type ProposalRequest,
  proposeExchange,
  setMeeting,
} from '../generated';
import { getExchangeOptions } from '../generated/@tanstack/react-query.gen';
import { fetchAllPages } from '../pagination';
import { persistedQuery } from '../persistedQuery';
import { queryClient } from '../queryClient';
import { invalidateConversationLists } from './conversations';
import { invalidateLibrary } from './library';
import { prefetchMessages } from './messages';

const EXCHANGES_QUERY_KEY = 'exchanges';

const TRANSITION_REQUESTS = {
  accept: acceptExchange,
  decline: declineExchange,
  cancel: cancelExchange,
  complete: completeExchange,
};

export interface ExchangeTransition {
  action: keyof typeof TRANSITION_REQUESTS;
  exchange: Exchange;
}

/** Reads every page, since a card anywhere in the history needs its exchange. */
function fetchExchanges(conversationId: string, signal: AbortSignal): Promise<Exchange[]> {
  return fetchAllPages((cursor) =>
    listExchanges({ query: { conversation_id: conversationId, cursor }, signal }),
  );
}

function buildExchangesOptions(conversationId: string) {
  return queryOptions({
    queryKey: [EXCHANGES_QUERY_KEY, conversationId],
    queryFn: ({ signal }) => fetchExchanges(conversationId, signal),
    staleTime: 0,
    ...persistedQuery,
  });
}

/** A conversation's exchanges, newest first. */
export function useExchanges(conversationId: string): UseQueryResult<Exchange[]> {
  return useQuery(buildExchangesOptions(conversationId));
}

export function useExchange(exchangeId: string): UseQueryResult<Exchange> {
  return useQuery({
    ...getExchangeOptions({ path: { exchange_id: exchangeId } }),
    initialData: () =>
      queryClient
        .getQueriesData<Exchange[]>({ queryKey: [EXCHANGES_QUERY_KEY] })
        .flatMap(([, exchanges]) => exchanges ?? [])
        .find(({ id }) => id === exchangeId),
    staleTime: 0,
    // Forms take their first values from this, so an earlier visit's copy must not be reused.
    gcTime: 0,
  });
}

export function hasExchangeVersion({ id, conversation_id, updated_at }: Exchange): boolean {
  const exchanges = queryClient.getQueryData(buildExchangesOptions(conversation_id).queryKey);
  return (exchanges ?? []).some((stored) => stored.id === id && stored.updated_at === updated_at);
}

/** Fetches for a closed chat too, so that its meeting is readable offline. */
export async function refetchExchanges(conversationId: string): Promise<void> {
  const options = buildExchangesOptions(conversationId);
  // A request that began before the change would bring the old state.
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await queryClient.prefetchQuery(options);
}

/** Shows the result of the user's own action without relying on the socket. */
export function storeExchange(exchange: Exchange): void {
  const conversationId = exchange.conversation_id;
  queryClient.setQueryData(buildExchangesOptions(conversationId).queryKey, (exchanges = []) =>
    exchanges.some(({ id }) => id === exchange.id)
      ? exchanges.map((stored) => (stored.id === exchange.id ? exchange : stored))
      : [exchange, ...exchanges],
  );
  void refetchExchanges(conversationId);
  void prefetchMessages(conversationId);
  invalidateConversationLists();
  invalidateLibrary('offered');
}

export function useProposeExchange(): UseMutationResult<Exchange, Error, ProposalRequest> {
  return useMutation({
    mutationFn: async (body) => (await proposeExchange({ body })).data,
    onSuccess: storeExchange,
  });
}

export function useExchangeTransition(): UseMutationResult<Exchange, Error, ExchangeTransition> {
  return useMutation({
    mutationFn: async ({ action, exchange }) =>
      (await TRANSITION_REQUESTS[action]({ path: { exchange_id: exchange.id } })).data,
    onSuccess: storeExchange,
    // A refusal usually means that the screen shows an earlier state.
    onError: (_error, { exchange }) => void refetchExchanges(exchange.conversation_id),
  });
}

export function useSetMeeting(
  exchangeId: string,
): UseMutationResult<Exchange, Error, NewMeetingRequest> {
  return useMutation({
    mutationFn: async (body) =>
      (await setMeeting({ path: { exchange_id: exchangeId }, body })).data,
    onSuccess: storeExchange,
  });
}
