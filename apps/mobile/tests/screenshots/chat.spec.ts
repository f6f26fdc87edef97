import type { Page } from '@playwright/test';

import { markCompleted, openConversation, sendMessage } from '../e2e/support/chat';
import { fillField, getButton, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { waitForContent } from '../e2e/support/layout';
import { createItem } from '../e2e/support/library';
import { configureDevice, openScreen } from '../e2e/support/navigation';
import { callApi } from '../e2e/support/users';
import { captureSheet, captureState, dismissSheet } from './support/capture';
import {
  createUserInEmptyCity,
  findConversation,
  findListing,
  findOwnItem,
  getSeedUser,
} from './support/data';

const PEER_NAMES_BY_STATE = {
  proposed: 'Tom Berg',
  accepted: 'Ida Holm',
  'completed-by-peer': 'Sofía Pereira',
  completed: 'Luis Prado',
  declined: 'Mateo Silva',
  cancelled: 'Camila Techera',
  meeting: 'Ana Ruiz',
};

const LONG_PRESS_MS = 800;

async function openChat(page: Page, peerName: string) {
  await openScreen(page, 'Chat', { conversationId: (await findConversation(peerName)).id });
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
}

test('a chat in each exchange state', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await openScreen(page, 'Chats');
  await captureState(page, 'list');
  await page.getByRole('radio', { name: /^Exchanges/ }).click();
  await captureState(page, 'list-exchanges');
  for (const [state, peerName] of Object.entries(PEER_NAMES_BY_STATE)) {
    await openChat(page, peerName);
    await captureState(page, `exchange-${state}`);
  }
  await captureSheet(page, 'exchange-menu', 'Exchange actions');
  await captureSheet(page, 'exchange-details-sheet', /for Frankenstein/);
  await captureSheet(page, 'menu', 'More options');
  await captureSheet(page, 'completion-confirmation', 'Mark completed');
  await getButton(page, "I'll be the one in the yellow coat.").click({ delay: LONG_PRESS_MS });
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'message-menu');
});

test('proposal, meeting and rating forms', async ({ openApp }) => {
  const listing = await findListing('Dubliners');
  const ownItem = await findOwnItem('offered', 'Middlemarch');
  const page = await openApp(await getSeedUser());
  const proposal = { ownItemId: ownItem.id, peerItemId: listing.id };
  await openScreen(page, 'Chat', { userId: listing.owner.id, proposal });
  await expect(page.getByRole('button', { name: 'Propose swap' })).toBeVisible();
  await captureState(page, 'suggested-proposal');
  await pressButton(page, 'Exchange actions');
  await pressButton(page, 'Propose a swap');
  await captureState(page, 'proposal');
  await page.getByRole('radio', { name: /^Dubliners/ }).click();
  await page.getByRole('radio', { name: /^Frankenstein/ }).click();
  await getButton(page, 'Propose swap').last().click();
  await expect(page.getByText('This book is already promised')).toBeVisible();
  await captureState(page, 'proposal-refused');

  await openScreen(page, 'Meeting', {
    exchangeId: (await findConversation('Ida Holm')).exchange.id,
  });
  await captureState(page, 'meeting');
  await pressButton(page, 'Send meeting');
  await captureState(page, 'meeting-field-errors');

  await openScreen(page, 'Rate', {
    exchangeId: (await findConversation('Luis Prado')).exchange.id,
  });
  await pressButton(page, 'Send rating');
  await captureState(page, 'rate-field-errors');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await captureState(page, 'rate');
});

test('an own proposal, until the first mark of completion', async ({ openApp }) => {
  const [user, peer] = [await createUserInEmptyCity(), await createUserInEmptyCity('Rui Costa')];
  const item = await createItem(user, { title: 'Blindness', author: 'José Saramago' });
  const conversationId = await openConversation(user, peer);
  const page = await openApp(user, `/chats/${conversationId}`);
  await pressButton(page, 'Exchange actions');
  await pressButton(page, 'Ask for a book');
  await captureState(page, 'proposal-no-offers');
  await pressButton(page, 'Close');

  const proposal = { conversation_id: conversationId, give_item_id: item.id };
  const exchange = await callApi(user, 'POST', '/exchanges', proposal);
  await expect(getButton(page, 'Cancel exchange')).toBeVisible();
  await captureState(page, 'exchange-proposed-by-user');

  await callApi(peer, 'POST', `/exchanges/${exchange.id}/accept`);
  await pressButton(page, 'Set meeting');
  await fillField(page, 'Place', 'Rossio station');
  await captureState(page, 'meeting-without-tiles');
  await pressButton(page, 'Send meeting');
  await expect(getButton(page, 'Change meeting')).toBeVisible();
  await markCompleted(page);
  await expect(page.getByText('Waiting for Rui to confirm.')).toBeVisible();
  await captureState(page, 'exchange-completed-by-user');

  // empty.spec.ts requires a city with no listings.
  await callApi(peer, 'POST', `/exchanges/${exchange.id}/complete`);
});

test('a message sent offline', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await openChat(page, 'Ravi Nair');
  await expect(page.getByText('Hello! I saw that you have Moby Dick.')).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage(page, 'Yes, every last whale.');
  await expect(page.getByText('pending')).toBeVisible();
  await captureState(page, 'pending');
});

test('a refused message', async ({ openApp }) => {
  const [user, peer] = [await createUserInEmptyCity(), await createUserInEmptyCity('Rui Costa')];
  const page = await openApp(user);
  await openScreen(page, 'Chat', { conversationId: await openConversation(user, peer) });
  await expect(page.getByText('Say hello to Rui')).toBeVisible();
  await waitForContent(page);
  await page.context().setOffline(true);
  await sendMessage(page, 'Is Blindness still available?');
  await expect(page.getByText('pending')).toBeVisible();

  await callApi(peer, 'PUT', `/blocks/${user.id}`);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Discard')).toBeVisible();
  await expect(page.getByText('Not sent.', { exact: true })).toBeVisible();
  await captureState(page, 'failed');
  await pressButton(page, 'Discard');
  await expect(page.getByText('No messages')).toBeVisible();
  await captureState(page, 'closed');
});

test('a first message, and a block', async ({ openApp }) => {
  const [user, peer] = [await createUserInEmptyCity(), await createUserInEmptyCity('Rui Costa')];
  const page = await openApp(user);
  await configureDevice(page, { notificationPermission: 'ask-then-grant' });
  await openScreen(page, 'Chat', { conversationId: await openConversation(user, peer) });
  await sendMessage(page, 'Is Blindness still available?');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'notification-prompt');
  await dismissSheet(page);

  await pressButton(page, 'More options');
  await pressButton(page, 'Block Rui');
  await pressButton(page, 'Block');
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await captureState(page, 'blocked');
});
