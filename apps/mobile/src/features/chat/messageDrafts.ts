import { readAccountValue, writeAccountValue } from '@/lib/accountStorage';

const STORAGE_KEY = 'messageDrafts';

type TextsByConversationId = Record<string, string>;

// In memory, because a composer needs its text at its first render.
let account: { userId: string; texts: TextsByConversationId } | null = null;

export async function openMessageDrafts(userId: string): Promise<void> {
  const texts = await readAccountValue<TextsByConversationId>(userId, STORAGE_KEY);
  account = { userId, texts: texts ?? {} };
}

/** Stored drafts remain for the account's next `openMessageDrafts`. */
export function closeMessageDrafts(): void {
  account = null;
}

export function getMessageDraft(conversationId: string): string {
  return account?.texts[conversationId] ?? '';
}

export function setMessageDraft(conversationId: string, text: string): void {
  if (account === null || text === getMessageDraft(conversationId)) {
    return;
  }
  if (text === '') {
    delete account.texts[conversationId];
  } else {
    account.texts[conversationId] = text;
  }
  // After a failed write the text is still in the composer, and sending it reports the failure.
  void Promise.allSettled([writeAccountValue(account.userId, STORAGE_KEY, account.texts)]);
}
