import { persistedQuery } from '@/api/persistedQuery';
import { queryClient } from '@/api/queryClient';

const DRAFT_QUERY_KEY = 'messageDraft';

// The query cache already stores per account, batches its writes and restores before any screen.
queryClient.setQueryDefaults([DRAFT_QUERY_KEY], persistedQuery);

export function getMessageDraft(conversationId: string): string | undefined {
  return queryClient.getQueryData<string>([DRAFT_QUERY_KEY, conversationId]);
}

export function setMessageDraft(conversationId: string, text: string): void {
  const queryKey = [DRAFT_QUERY_KEY, conversationId];
  if (text === '') {
    queryClient.removeQueries({ queryKey });
  } else {
    queryClient.setQueryData(queryKey, text);
  }
}
