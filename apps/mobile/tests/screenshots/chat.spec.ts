import type { Page } from '@playwright/test';

import { openConversation, sendMessage } from '../e2e/support/chat';
import { getButton, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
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

async function openChat(page: Page, peerName: string) {
  await openScreen(page, 'Chat', { conversationId: (await findConversation(peerName)).id });
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
}

test('a chat in each exchange state', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await openScreen(page, 'Chats');
  await captureState(page, 'list');
  for (const [state, peerName] of Object.entries(PEER_NAMES_BY_STATE)) {
    await openChat(page, peerName);
    await captureState(page, `exchange-${state}`);
  }
  await captureSheet(page, 'exchange-menu', 'Exchange actions');
  await captureSheet(page, 'exchange-details-sheet', /for Frankenstein/);
});

test('proposal, meeting and rating forms', async ({ openApp }) => {
  const listing = await findListing('Dubliners');
  const ownItem = await findOwnItem('offered', 'Middlemarch');
  const page = await openApp(await getSeedUser());
  const proposal = { myItemId: ownItem.id, theirItemId: listing.id };
  await openScreen(page, 'Chat', { userId: listing.owner.id, proposal });
  await expect(page.getByRole('button', { name: 'Propose swap' })).toBeVisible();
  await captureState(page, 'suggested-proposal');
  await pressButton(page, 'Exchange actions');
  await pressButton(page, 'Propose a swap');
  await captureState(page, 'proposal');

  await openScreen(page, 'Meeting', {
    exchangeId: (await findConversation('Ida Holm')).exchange.id,
  });
  await captureState(page, 'meeting');
  await pressButton(page, 'Send meeting');
  await captureState(page, 'meeting-field-errors');

  await openScreen(page, 'Rate', {
    exchangeId: (await findConversation('Luis Prado')).exchange.id,
  });
  await page.getByRole('radio', { name: '4 stars' }).click();
  await captureState(page, 'rate');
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
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage(page, 'Is Blindness still available?');
  await expect(page.getByText('pending')).toBeVisible();

  await callApi(peer, 'PUT', `/blocks/${user.id}`);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Discard')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'failed');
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
