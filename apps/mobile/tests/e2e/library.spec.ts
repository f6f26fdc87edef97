import type { Page } from '@playwright/test';

import { chooseFiles, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildUniqueTitle, createItem } from './support/library';
import { callApi, createUser, type TestUser } from './support/users';

async function openLibrary(openApp, user: TestUser): Promise<Page> {
  const page: Page = await openApp(user);
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByText(/^\d+ books?$/)).toBeVisible();
  return page;
}

function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}

async function listOfferedItems(user: TestUser) {
  return (await callApi(user, 'GET', '/library-items?kind=offered')).results;
}

async function pickPhotos(page: Page, count: number) {
  const buffer = await page.screenshot();
  await getButton(page, 'Add photo').click();
  const files = Array(count).fill({ name: 'photo.png', mimeType: 'image/png', buffer });
  await chooseFiles(page, 'Choose from gallery', files);
  await expect(getButton(page, `View photo ${count}`)).toBeVisible();
}

test('acceptance 3: a wrong check digit shows "Invalid ISBN" and blocks saving', async ({
  openApp,
}) => {
  const user = await createUser('Ana Ruiz');
  const page = await openLibrary(openApp, user);
  await getButton(page, 'Add book').click();
  await page.getByLabel('Title', { exact: true }).fill('Jane Eyre');
  await page.getByLabel('ISBN', { exact: true }).fill('9780141441147');
  await expect(page.getByText('Invalid ISBN')).toBeVisible();

  await getButton(page, 'Add to Offered').click();

  await expect(page.getByLabel('ISBN', { exact: true })).toBeFocused();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Jane Eyre');
  expect(await listOfferedItems(user)).toEqual([]);
});

test('a typed ISBN fills in the book', async ({ openApp }) => {
  const page = await openLibrary(openApp, await createUser('Ana Ruiz'));
  await getButton(page, 'Add book').click();

  await page.getByLabel('ISBN', { exact: true }).pressSequentially('3-540-49698-x');
  await expect(getButton(page, 'Edit book details')).toBeVisible();
  await getButton(page, 'Add to Offered').click();

  await expect(getRow(page, 'Structural Analysis with Finite Elements')).toContainText('Available');
});

test('a catalog failure keeps the ISBN, which is saved with the typed title', async ({
  openApp,
}) => {
  const user = await createUser('Ana Ruiz');
  const title = buildUniqueTitle('Zine');
  const page = await openLibrary(openApp, user);
  await page.route('**/books/isbn/*', (route) => route.abort('timedout'));
  await getButton(page, 'Add book').click();

  await page.getByLabel('ISBN', { exact: true }).fill('979-8-88890-450-3');
  await expect(page.getByText('Not found — enter details')).toBeVisible();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await getButton(page, 'Add to Offered').click();

  await expect
    .poll(() => listOfferedItems(user))
    .toMatchObject([{ book: { title, isbn13: '9798888904503' } }]);
});

test('offline writes show as pending, survive a restart and arrive once', async ({ openApp }) => {
  const user = await createUser('Ana Ruiz');
  const [addedTitle, editedTitle, deletedTitle] = ['Added', 'Edited', 'Deleted'].map(
    buildUniqueTitle,
  );
  await createItem(user, { title: deletedTitle });
  await createItem(user, { title: editedTitle });
  const page = await openLibrary(openApp, user);
  await page.context().setOffline(true);

  await getButton(page, 'Add book').click();
  await page.getByLabel('Title', { exact: true }).fill(addedTitle);
  await pickPhotos(page, 1);
  await getButton(page, 'Add to Offered').click();
  await getRow(page, editedTitle).click();
  await page.getByRole('radio', { name: 'Worn' }).click();
  await getButton(page, 'Save changes').click();
  await getButton(page, `Options for ${deletedTitle}`).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('pending')).toHaveCount(3);

  // A reload needs the network for the preview's bundle, so only the API stays unreachable.
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.context().setOffline(false);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByText('pending')).toHaveCount(3);
  await page.unroute('**/api/v1/**');

  await expect(page.getByText('pending')).toHaveCount(0);
  expect(await listOfferedItems(user)).toMatchObject([
    { book: { title: addedTitle }, photos: [{}] },
    { book: { title: editedTitle }, condition: 'worn' },
  ]);
});

test('a swipe reveals Edit, which opens the form', async ({ openApp }) => {
  const user = await createUser('Ana Ruiz');
  const title = buildUniqueTitle('Emma');
  await createItem(user, { title });
  const page = await openLibrary(openApp, user);
  const { x, y, width, height } = await getRow(page, title).boundingBox();

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await getButton(page, 'Edit').click();

  await expect(page.getByRole('heading', { name: 'Edit Book' })).toBeVisible();
});

test('photos are uploaded, viewed and removed', async ({ openApp }) => {
  const user = await createUser('Ana Ruiz');
  const title = buildUniqueTitle('Emma');
  await createItem(user, { title });
  const page = await openLibrary(openApp, user);
  const countPhotos = async () => (await listOfferedItems(user))[0].photos.length;

  await getRow(page, title).click();
  await pickPhotos(page, 3);
  await expect(getButton(page, 'Add photo')).toBeHidden();
  await getButton(page, 'Save changes').click();
  await expect.poll(countPhotos).toBe(3);

  await getRow(page, title).click();
  await getButton(page, 'View photo 2').click();
  await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Remove photo 1').click();
  await getButton(page, 'Save changes').click();

  await expect.poll(countPhotos).toBe(2);
});
