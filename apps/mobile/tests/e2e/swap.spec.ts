import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { markCompleted, sendMessage } from './support/chat';
import { fillField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildUniqueTitle } from './support/library';
import { TEST_PASSWORD } from './support/users';

async function register(page: Page, displayName: string) {
  await pressButton(page, 'Create account');
  await fillField(page, 'Email', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await fillField(page, 'Name', displayName);
  await pressButton(page, 'Choose from a list');
  await page.getByRole('searchbox').fill('montevid');
  await page.getByRole('dialog').getByText('Montevideo', { exact: true }).first().click();
  await pressButton(page, 'Continue');
  await page.getByRole('tab', { name: 'Library' }).click();
}

async function addBook(page: Page, kindLabel: string, book: { title: string; author: string }) {
  await pressButton(page, 'Add book');
  await page.getByRole('radio', { name: kindLabel }).click();
  await fillField(page, 'Title', book.title);
  await fillField(page, 'Author', book.author);
  await pressButton(page, `Add to ${kindLabel}`);
  await expect(page.getByRole('button', { name: new RegExp(`^${book.title}, `) })).toBeVisible();
}

test('two new users register, match, chat, agree, complete and rate', async ({ openApp }) => {
  test.slow();
  const emma = { title: buildUniqueTitle('Emma'), author: 'Jane Austen' };
  const dune = { title: buildUniqueTitle('Dune'), author: 'Frank Herbert' };
  const ninaPage = await openApp(null);
  const omarPage = await openApp(null);

  await test.step('register and add books', async () => {
    await register(ninaPage, 'Nina Vega');
    await addBook(ninaPage, 'Offered', emma);
    await addBook(ninaPage, 'Wanted', dune);
    await ninaPage.getByRole('tab', { name: 'Home' }).click();
    await register(omarPage, 'Omar Sosa');
    await addBook(omarPage, 'Offered', dune);
    await addBook(omarPage, 'Wanted', emma);
  });

  await test.step('propose from the match', async () => {
    const matchCard = ninaPage.getByRole('group', { name: 'Match with Omar Sosa' });
    await expect(matchCard).toContainText('Mutual');
    await matchCard.getByRole('button', { name: 'Propose swap' }).click();
    await expect(ninaPage.getByText(`${dune.title} for ${emma.title}`)).toBeVisible();
    await sendMessage(ninaPage, 'Hi! Shall we swap?');
    await pressButton(ninaPage, 'Propose swap');
  });

  await test.step('accept and set a meeting', async () => {
    await omarPage.getByRole('tab', { name: 'Chats' }).click();
    await pressButton(omarPage, /Nina Vega.*Your turn/i);
    await expect(omarPage.getByText('Hi! Shall we swap?')).toBeVisible();
    await pressButton(omarPage, 'Accept');
    await pressButton(omarPage, 'Set meeting');
    await fillField(omarPage, 'Place', 'National Library');
    await pressButton(omarPage, 'Send meeting');
    await expect(ninaPage.getByText('at 18:00 · set by Omar')).toBeVisible();
  });

  await test.step('complete and rate', async () => {
    await markCompleted(ninaPage);
    await expect(omarPage.getByText('Nina marked the swap completed.')).toBeVisible();
    await markCompleted(omarPage);
    for (const page of [ninaPage, omarPage]) {
      await page.getByRole('radio', { name: '5 stars' }).click();
      await pressButton(page, 'Send rating');
    }
    await expect(ninaPage.getByRole('button', { name: /Omar Sosa 5\.0/ })).toBeVisible();
  });

  await test.step('start reading', async () => {
    await pressButton(ninaPage, 'Start reading');
    await expect(ninaPage.getByText('Added to Reading')).toBeVisible();
  });
});
