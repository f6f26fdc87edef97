import { expect, test } from './support/fixtures';
import { buildUniqueTitle, createItem } from './support/library';
import { callApi, createUser, type TestUser } from './support/users';

async function countSearchResults(user: TestUser, text: string) {
  const { results } = await callApi(user, 'GET', `/search?text=${encodeURIComponent(text)}`);
  return results.length;
}

test('a block hides the listings of a user until they are unblocked', async ({ openApp }) => {
  const [viewer, owner] = [await createUser('Sam Reed'), await createUser('Ana Ruiz')];
  const title = buildUniqueTitle('Blindness');
  await createItem(owner, { title });
  const page = await openApp(viewer, `/users/${owner.id}`);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block Ana' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('Ana is blocked')).toBeVisible();
  expect(await countSearchResults(viewer, title)).toBe(0);

  await page.getByRole('button', { name: 'Profile', exact: true }).click();
  await page.getByRole('button', { name: 'Privacy and blocked readers' }).click();
  await page.getByRole('button', { name: /^Blocked readers/ }).click();
  await page.getByRole('button', { name: 'Unblock Ana Ruiz' }).click();
  await page.getByRole('button', { name: 'Unblock', exact: true }).click();
  await expect(page.getByText('No one is blocked')).toBeVisible();
  expect(await countSearchResults(viewer, title)).toBe(1);
});
