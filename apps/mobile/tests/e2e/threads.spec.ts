import { expect, test } from './support/fixtures';
import { buildUniqueTitle, createItem } from './support/library';
import { createUser } from './support/users';

async function createReadingUser(displayName: string, title: string) {
  const user = await createUser(displayName);
  const { book } = await createItem(user, { kind: 'reading', title });
  return { user, threadPath: `/books/${book.id}/thread` };
}

test('acceptance 9: another reader of the book appears live in its thread', async ({ openApp }) => {
  const { user, threadPath } = await createReadingUser('Ana Ruiz', buildUniqueTitle('Emma'));
  const page = await openApp(user, threadPath);
  await expect(page.getByText('Nobody else near you is reading this right now.')).toBeVisible();

  const otherPage = await openApp(await createUser('Mei Lin'), threadPath);
  await otherPage.getByRole('checkbox', { name: "I'm reading this" }).click();

  await expect(page.getByRole('group', { name: 'Mei Lin, live' })).toBeVisible();
  await page.getByRole('button', { name: 'Message Mei Lin' }).click();
  await expect(page.getByRole('textbox', { name: /^Message/ })).toBeVisible();
});

test('a spoiler posted on one edition arrives concealed on another', async ({ openApp }) => {
  const title = buildUniqueTitle('Emma');
  const author = await createReadingUser('Ana Ruiz', title);
  const viewer = await createReadingUser('Mei Lin', title);
  const authorPage = await openApp(author.user, author.threadPath);
  const viewerPage = await openApp(viewer.user, viewer.threadPath);
  await expect(viewerPage.getByText('Start the discussion')).toBeVisible();

  await authorPage.getByRole('button', { name: 'Mark as spoiler' }).click();
  await authorPage.getByRole('textbox', { name: 'Write a spoiler' }).fill('She marries Knightley.');
  await authorPage.getByRole('button', { name: 'Send' }).click();

  await viewerPage.getByRole('button', { name: 'Spoiler. Tap to show' }).click();
  await expect(viewerPage.getByText('She marries Knightley.')).toBeVisible();
});
