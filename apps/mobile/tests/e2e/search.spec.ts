import type { Page } from '@playwright/test';

import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildUniqueTitle, createItem } from './support/library';
import { callApi, createUser } from './support/users';

function createUserAt(displayName: string, lat: number) {
  return createUser(displayName, { position: { lat, lng: -56.18 } });
}

async function searchFor(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox', { name: 'Title or author' }).fill(text);
}

async function selectFilterValue(page: Page, filterLabel: string, valueLabel: string) {
  await pressButton(page, `${filterLabel}: any`);
  await page.getByRole('checkbox', { name: valueLabel, exact: true }).click();
  await pressButton(page, 'Show books');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function dragMapEast(page: Page) {
  const map = page.getByTestId('map').filter({ visible: true });
  await map.hover({ position: { x: 40, y: 60 } });
  const { x, y } = (await map.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 160, y + 60, { steps: 8 });
  await page.mouse.up();
}

/** FlashList reuses its elements, so only their positions give the order on screen. */
function listRowTexts(page: Page, author: string) {
  return page
    .getByRole('button', { name: author })
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.textContent),
    );
}

test('acceptance 5: an author search filtered by language and condition is sorted by distance', async ({
  openApp,
}) => {
  const author = buildUniqueTitle('Isabel Allende');
  const [viewer, nearOwner, farOwner] = await Promise.all([
    createUserAt('Maya Okafor', -34.91),
    createUserAt('Ana Ruiz', -34.89),
    createUserAt('Tom Berg', -34.86),
  ]);
  await createItem(farOwner, { title: 'Eva Luna', author, language: 'es' });
  await createItem(nearOwner, { title: 'Paula', author, language: 'es' });
  await createItem(nearOwner, { title: 'Violeta', author, language: 'es', condition: 'worn' });
  await createItem(nearOwner, { title: 'Island Beneath the Sea', author, language: 'en' });
  await createItem(nearOwner, { title: 'Ficciones', author: 'Jorge Luis Borges', language: 'es' });
  const page = await openApp(viewer);

  await searchFor(page, author);
  await selectFilterValue(page, 'Language', 'Spanish');
  await selectFilterValue(page, 'Condition', 'Good');

  await expect
    .poll(() => listRowTexts(page, author))
    .toEqual([expect.stringMatching(/Paula.*~2 km/), expect.stringMatching(/Eva Luna.*~6 km/)]);
  await expect(page.getByRole('button', { name: 'Ficciones' })).toBeHidden();
});

test('a map cluster leads to a listing, a proposal and a pinned meeting', async ({ openApp }) => {
  test.slow();
  const author = buildUniqueTitle('Ursula Le Guin');
  const [viewer, owner] = await Promise.all([
    createUserAt('Maya Okafor', -34.91),
    createUserAt('Ana Ruiz', -34.89),
  ]);
  await createItem(owner, { title: 'The Dispossessed', author, mode: 'give' });
  await createItem(owner, { title: 'Lavinia', author, mode: 'give' });
  const page = await openApp(viewer);

  await test.step('open a listing from the map', async () => {
    await searchFor(page, author);
    await page.getByRole('tab', { name: 'Map' }).click();
    await pressButton(page, '2 books here');
    await pressButton(page, 'See all: 2 books around here');
    await page.getByRole('dialog').getByRole('button', { name: 'Lavinia' }).click();
  });

  const exchange = await test.step('ask for the book, and the owner accepts', async () => {
    await pressButton(page, 'Message owner');
    const proposalResponse = page.waitForResponse(
      (response) => response.url().endsWith('/exchanges') && response.request().method() === 'POST',
    );
    await pressButton(page, 'Ask as a gift');
    const { id } = await (await proposalResponse).json();
    return callApi(owner, 'POST', `/exchanges/${id}/accept`);
  });

  await test.step('pin the meeting', async () => {
    await pressButton(page, 'Set meeting');
    await page.getByRole('textbox', { name: 'Place' }).fill('National Library');
    await dragMapEast(page);
    await pressButton(page, 'Send meeting');
  });

  await expect(page.getByLabel('Map of National Library')).toBeVisible();
  const path = `/exchanges?conversation_id=${exchange.conversation_id}`;
  const { pin } = (await callApi(owner, 'GET', path)).results[0].meeting;
  // The pin stays centred, so it moved west.
  expect(pin.lng).toBeLessThan(-56.18);
  expect(pin.lat).toBeCloseTo(-34.9, 1);
});
