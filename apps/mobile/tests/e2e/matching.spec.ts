import type { Page } from '@playwright/test';

import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildUniqueTitle, createItem } from './support/library';
import { createUser } from './support/users';

const MATCH_DEADLINE_MS = 10_000;

function getMatchCard(page: Page, displayName: string) {
  return page.getByRole('group', { name: `Match with ${displayName}` });
}

test('acceptance 4: both users see a mutual match within 10 seconds of the save', async ({
  openApp,
}) => {
  const [ana, tom] = await Promise.all([createUser('Ana Ruiz'), createUser('Tom Berg')]);
  const [anaTitle, tomTitle] = [buildUniqueTitle('Emma'), buildUniqueTitle('Dune')];
  await createItem(ana, { title: anaTitle });
  await createItem(ana, { kind: 'wanted', title: tomTitle });
  await createItem(tom, { kind: 'wanted', title: anaTitle });
  const anaPage = await openApp(ana);
  const tomPage = await openApp(tom);
  await expect(getMatchCard(anaPage, 'Tom Berg')).toContainText('Wants yours');
  await pressButton(tomPage, 'Add a book');
  await tomPage.getByRole('textbox', { name: 'Title', exact: true }).fill(tomTitle);
  await tomPage.getByRole('textbox', { name: 'Author', exact: true }).fill('Test Author');

  await pressButton(tomPage, 'Add to Offered');

  await tomPage.getByRole('tab', { name: 'Home' }).click();
  await Promise.all(
    [getMatchCard(anaPage, 'Tom Berg'), getMatchCard(tomPage, 'Ana Ruiz')].map((card) =>
      expect(card).toContainText('Mutual', { timeout: MATCH_DEADLINE_MS }),
    ),
  );
});

test('a dismissed match returns when a new book matches', async ({ openApp }) => {
  const [ana, tom] = await Promise.all([createUser('Ana Ruiz'), createUser('Tom Berg')]);
  const [firstTitle, secondTitle] = [buildUniqueTitle('Emma'), buildUniqueTitle('Dune')];
  await createItem(ana, { kind: 'wanted', title: firstTitle });
  await createItem(ana, { kind: 'wanted', title: secondTitle });
  await createItem(tom, { title: firstTitle });
  const page = await openApp(ana);
  await pressButton(page, 'Dismiss match with Tom Berg');
  await expect(page.getByText('Match dismissed')).toBeVisible();
  await expect(page.getByText('Add books you offer or want to see matches')).toBeVisible();

  await createItem(tom, { title: secondTitle });

  await expect(getMatchCard(page, 'Tom Berg')).toContainText(secondTitle);
});
