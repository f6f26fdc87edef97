import type { Page } from '@playwright/test';

import {
  acceptSwap,
  createChat,
  markCompleted,
  openConversation,
  sendMessage,
} from './support/chat';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { callApi, createUser } from './support/users';

function selectBook(page: Page, item) {
  return page.getByRole('radio', { name: item.book.title }).click();
}

async function openLibraryFromChat(page: Page) {
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Library' }).click();
}

test('acceptance 6: an accepted proposal reserves both items', async ({ openApp }) => {
  const { ana, tom, anaItem, tomItem, path } = await createChat();
  const anaPage = await openApp(ana, path);
  const tomPage = await openApp(tom, path);

  await pressButton(anaPage, 'Exchange actions');
  await pressButton(anaPage, 'Propose a swap');
  await selectBook(anaPage, tomItem);
  await selectBook(anaPage, anaItem);
  await pressButton(anaPage, 'Propose swap');
  await expect(tomPage.getByText('Ana proposes a swap')).toBeVisible();
  await pressButton(tomPage, 'Accept');

  await expect(anaPage.getByText('Tom accepted. Both books are reserved.')).toBeVisible();
  for (const [page, item] of [
    [anaPage, anaItem],
    [tomPage, tomItem],
  ]) {
    await openLibraryFromChat(page);
    await expect(
      page.getByRole('button', { name: new RegExp(`^${item.book.title}, `) }),
    ).toContainText('Reserved');
  }
});

test('acceptance 7: a reserved book cannot be proposed again', async ({ openApp }) => {
  const chat = await createChat();
  await acceptSwap(chat);
  const conversationId = await openConversation(chat.ana, await createUser('Mei Lin'));
  const page = await openApp(chat.ana, `/chats/${conversationId}`);

  await pressButton(page, 'Exchange actions');
  await pressButton(page, 'Give a book');
  await selectBook(page, chat.anaItem);
  await pressButton(page, 'Offer as a gift');

  await expect(page.getByText('This book is already promised')).toBeVisible();
});

test('acceptance 8: completion by both and a rating of 4 stars', async ({ openApp }) => {
  const chat = await createChat();
  const exchangeId = await acceptSwap(chat);
  const nextWeek = new Date(Date.now() + 7 * 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
  await callApi(chat.tom, 'PUT', `/exchanges/${exchangeId}/meeting`, {
    label: 'National Library',
    local_time: `${nextWeek}T11:00`,
    pin: { lat: -34.9022, lng: -56.1778 },
  });
  const anaPage = await openApp(chat.ana, chat.path);
  const tomPage = await openApp(chat.tom, chat.path);

  await markCompleted(tomPage);
  await expect(anaPage.getByText('Tom marked the swap completed.')).toBeVisible();
  await markCompleted(anaPage);
  await anaPage.getByRole('radio', { name: '4 stars' }).click();
  await pressButton(anaPage, 'Send rating');

  await expect(anaPage.getByRole('button', { name: /Tom Berg 4\.0/ })).toBeVisible();
  expect((await callApi(chat.ana, 'GET', `/exchanges/${exchangeId}`)).state).toBe('completed');
  for (const item of [chat.anaItem, chat.tomItem]) {
    expect((await callApi(chat.ana, 'GET', `/listings/${item.id}`)).listing.status).toBe('gone');
  }
  expect((await callApi(chat.tom, 'GET', '/me')).rating_count).toBe(1);
});

test('acceptance 11: a message sent offline is pending, then delivered', async ({ openApp }) => {
  const { ana, tom, path } = await createChat();
  const anaPage = await openApp(ana, path);
  const tomPage = await openApp(tom, path);
  await expect(anaPage.getByText('Say hello to Tom')).toBeVisible();
  await anaPage.context().setOffline(true);
  await expect(anaPage.getByText('Messages are sent later.')).toBeVisible();

  await sendMessage(anaPage, 'Saturday morning, then?');
  await expect(anaPage.getByText('pending')).toBeVisible();
  await anaPage.context().setOffline(false);

  await expect(
    tomPage.getByRole('button', { name: 'Saturday morning, then?', exact: true }),
  ).toHaveCount(1);
  await expect(anaPage.getByText('pending')).toBeHidden();
  await expect(anaPage.getByText(/· read$/)).toBeVisible();
});

test('a long history scrolls back to its first message', async ({ openApp }) => {
  const { ana, tom, path } = await createChat();
  const anaPage = await openApp(ana, path);
  for (let index = 1; index <= 35; index += 1) {
    await sendMessage(anaPage, `Note ${index}`);
  }
  await expect(anaPage.getByText('pending')).toHaveCount(0);
  const tomPage = await openApp(tom, path);
  await tomPage.getByRole('button', { name: 'Note 35', exact: true }).hover();

  await expect(async () => {
    await tomPage.mouse.wheel(0, -400);
    await expect(tomPage.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
});
