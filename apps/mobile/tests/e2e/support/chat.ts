import type { Page } from '@playwright/test';

import { pressButton } from './controls';
import { buildUniqueTitle, createItem } from './library';
import { callApi, createUser, type TestUser } from './users';

export async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

export async function markCompleted(page: Page) {
  await pressButton(page, 'Mark completed');
  await pressButton(page, 'Yes, it happened');
}

export async function openConversation(user: TestUser, peer: TestUser): Promise<string> {
  return (await callApi(user, 'POST', '/conversations', { user_id: peer.id })).id;
}

/** Two users with one offered book each, and their empty chat. */
export async function createChat() {
  const [ana, tom] = await Promise.all([createUser('Ana Ruiz'), createUser('Tom Berg')]);
  const anaItem = await createItem(ana, { title: buildUniqueTitle('Emma') });
  const tomItem = await createItem(tom, { title: buildUniqueTitle('Dune') });
  const conversationId = await openConversation(ana, tom);
  return { ana, tom, anaItem, tomItem, conversationId, path: `/chats/${conversationId}` };
}

/** Ana proposes the swap of the two books and Tom accepts. Returns the exchange's id. */
export async function acceptSwap(chat: Awaited<ReturnType<typeof createChat>>): Promise<string> {
  const { id } = await callApi(chat.ana, 'POST', '/exchanges', {
    conversation_id: chat.conversationId,
    give_item_id: chat.anaItem.id,
    return_item_id: chat.tomItem.id,
  });
  await callApi(chat.tom, 'POST', `/exchanges/${id}/accept`);
  return id;
}
