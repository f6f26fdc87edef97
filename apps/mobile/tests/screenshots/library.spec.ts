import { chooseFiles, fillField, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { createItem } from '../e2e/support/library';
import { configureDevice, openScreen, selectTab } from '../e2e/support/navigation';
import { captureSheet, captureState, dismissSheet } from './support/capture';
import { createUserInEmptyCity, findOwnItem, getSeedUser } from './support/data';

const GATSBY_ISBN = '9780743273565';
const JANE_EYRE_ISBN = '9780141441146';
const UNKNOWN_ISBN = '9791099999993';

test('my library', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await openScreen(page, 'Library');
  await captureState(page, 'offered');
  await selectTab(page, /^Wanted/);
  await captureState(page, 'wanted');
  await selectTab(page, /^Reading/);
  await captureSheet(page, 'item-menu', /^Options for/);

  await openScreen(page, 'AddBook', { itemId: (await findOwnItem('offered', 'Frankenstein')).id });
  await captureState(page, 'edit-reserved');
  await captureSheet(page, 'delete-confirmation', 'Delete book');
});

test('add book', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await openScreen(page, 'AddBook');
  await captureState(page, 'add');
  await pressButton(page, 'Search by title or author');
  await page.getByRole('searchbox').fill('austen');
  await expect(page.getByRole('button', { name: /^Persuasion/ })).toBeVisible();
  await captureState(page, 'add-catalog-sheet');
  await dismissSheet(page);

  await fillField(page, 'ISBN', '9780141441147');
  await pressButton(page, 'Add to Offered');
  await captureState(page, 'add-field-errors');
  await fillField(page, 'ISBN', UNKNOWN_ISBN);
  await expect(page.getByText('Not found — enter details')).toBeVisible();
  await captureState(page, 'add-not-found');

  await fillField(page, 'ISBN', JANE_EYRE_ISBN);
  await expect(page.getByRole('button', { name: 'Edit book details' })).toBeVisible();
  const buffer = await page.screenshot({ clip: { x: 0, y: 100, width: 200, height: 160 } });
  await captureSheet(page, 'add-photo-sheet', 'Add photo');
  await pressButton(page, 'Add photo');
  await chooseFiles(page, 'Choose from gallery', { name: 'a.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  await captureState(page, 'add-filled');
  await pressButton(page, 'View photo 1');
  await captureState(page, 'photo-viewer');
  await pressButton(page, 'Close');
  await captureSheet(page, 'add-discard-confirmation', 'Back');
});

test('unsent changes', async ({ openApp }) => {
  const user = await createUserInEmptyCity();
  await createItem(user, { kind: 'read', title: 'Emma', author: 'Jane Austen' });
  const page = await openApp(user, '/library');
  await pressButton(page, 'Add book');
  await page.context().setOffline(true);
  await fillField(page, 'Title', 'Dracula');
  await pressButton(page, 'Add to Offered');
  await expect(page.getByText('pending')).toBeVisible();
  await captureState(page, 'pending');

  await page.route('**/api/v1/library-items', (route) =>
    route.fulfill({ status: 400, json: { code: 'validation_error', message: 'Refused' } }),
  );
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /^Discard/ })).toBeVisible();
  await captureState(page, 'failed');
});

test('scanner', async ({ openApp }) => {
  const page = await openApp(await createUserInEmptyCity());
  await openScreen(page, 'Scanner', { purpose: 'add' });
  await page.waitForFunction(() => window.devDevice.getActivity().isCameraActive);
  await captureState(page, 'scanner');
  await captureSheet(page, 'scanner-isbn-sheet', 'Type the ISBN');

  await selectTab(page, 'Whole shelf');
  await page.waitForFunction(() => window.devDevice.getActivity().isCameraActive);
  for (const isbn of [UNKNOWN_ISBN, GATSBY_ISBN, JANE_EYRE_ISBN]) {
    await page.evaluate((barcode) => window.devDevice.scanBarcode(barcode), isbn);
  }
  await expect(page.getByRole('button', { name: 'Add 2 books' })).toBeVisible();
  await captureState(page, 'scanner-batch');
  await captureSheet(page, 'scanner-scan-sheet', /Jane Eyre/);
});

test('scanner without camera permission', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await configureDevice(page, { cameraPermission: 'denied' });
  await openScreen(page, 'Scanner', { purpose: 'add' });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureState(page, 'scanner-denied');
});

test('import', async ({ openApp }) => {
  const page = await openApp(await createUserInEmptyCity());
  await openScreen(page, 'ImportExport');
  await captureState(page, 'import');

  const buffer = Buffer.from(
    'Title,Author,ISBN13,Exclusive Shelf\nEmma,Jane Austen,,read\n,Ann Vale,,read\nNiebla,Unamuno,,to-read',
  );
  await chooseFiles(page, 'Choose a file', { name: 'books.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText('Where each shelf goes')).toBeVisible();
  await captureState(page, 'import-choices');

  let isProgressMocked = true;
  await page.route('**/api/v1/imports/**', async (route) => {
    const response = await route.fetch();
    const overrides = isProgressMocked && { state: 'running', progress: 0.6, result: null };
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await pressButton(page, 'Import 3 books');
  await expect(page.getByRole('progressbar', { name: 'Import progress' })).toBeVisible();
  await captureState(page, 'import-progress');

  isProgressMocked = false;
  await expect(page.getByRole('heading', { name: '2 books added' })).toBeVisible();
  await captureState(page, 'import-result');
});
