import type { Page } from '@playwright/test';

import { chooseFiles, fillField, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { createItem } from '../e2e/support/library';
import { configureDevice, openScreen, selectTab } from '../e2e/support/navigation';
import { captureSheet, captureState, dismissSheet } from './support/capture';
import { createUserInEmptyCity, findOwnItem, getSeedUser } from './support/data';

const GATSBY_ISBN = '9780743273565';
const JANE_EYRE_ISBN = '9780141441146';
const UNKNOWN_ISBN = '9791099999993';

async function scanBarcodes(page: Page, ...barcodes: string[]) {
  await page.waitForFunction(() => window.devDevice.getActivity().isCameraActive);
  for (const barcode of barcodes) {
    await page.evaluate((value) => window.devDevice.scanBarcode(value), barcode);
  }
}

test('my library', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await openScreen(page, 'Library');
  await captureState(page, 'offered');
  await page.mouse.move(280, 320);
  await page.mouse.down();
  await page.mouse.move(80, 320, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeVisible();
  await captureState(page, 'swipe-actions');
  await selectTab(page, /^Wanted/);
  await captureState(page, 'wanted');
  await selectTab(page, /^Reading/);
  await captureSheet(page, 'item-menu', /^Options for/);

  await openScreen(page, 'AddBook', { itemId: (await findOwnItem('offered', 'Frankenstein')).id });
  await captureState(page, 'edit-reserved');
  await captureSheet(page, 'delete-confirmation', 'Delete book');
});

test('a large library', async ({ openApp }) => {
  const user = await createUserInEmptyCity();
  for (const [kind, itemCount] of Object.entries({ offered: 24, wanted: 120, read: 12 })) {
    for (let index = 1; index <= itemCount; index += 1) {
      await createItem(user, { kind, title: `Collected Stories ${index}` });
    }
  }
  const page = await openApp(user, '/library');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureState(page, 'searchable');
  await page.getByRole('searchbox').fill('Ulysses');
  await captureState(page, 'search-no-results');
  await selectTab(page, /^Reading/);
  await captureState(page, 'reading-empty');
});

test('add book', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await openScreen(page, 'AddBook');
  await captureState(page, 'add');
  await captureSheet(page, 'add-genre-sheet', /^Genre/);
  await captureSheet(page, 'add-catalog-prompt', 'Search by title or author');
  await pressButton(page, 'Search by title or author');
  await page.getByRole('searchbox').fill('no such title');
  await expect(page.getByText('No books found')).toBeVisible();
  await captureState(page, 'add-catalog-no-results');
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

test('a book that is already wanted', async ({ openApp }) => {
  const page = await openApp(await getSeedUser());
  await openScreen(page, 'AddBook', { kind: 'wanted', isbn: GATSBY_ISBN });
  await expect(page.getByRole('button', { name: 'Edit book details' })).toBeVisible();
  await pressButton(page, 'Add to Wanted');
  await expect(page.getByText('This book is already in Wanted.')).toBeVisible();
  await captureState(page, 'add-duplicate');
});

test('offering a book that has a private note', async ({ openApp }) => {
  const user = await createUserInEmptyCity();
  const item = await createItem(user, { kind: 'read', title: 'Emma', note: 'A gift from Ana' });
  const page = await openApp(user, '/library');
  await selectTab(page, /^Read\s?1/);
  await pressButton(page, `Options for ${item.book.title}`);
  await pressButton(page, 'Offer it');
  await captureState(page, 'edit-private-note');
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
  await expect(page.getByRole('status')).toBeHidden();
  await captureState(page, 'failed');
});

test('scanner', async ({ openApp }) => {
  const page = await openApp(await createUserInEmptyCity());
  await openScreen(page, 'Scanner', { purpose: 'add' });
  await page.waitForFunction(() => window.devDevice.getActivity().isCameraActive);
  await captureState(page, 'scanner');
  await captureSheet(page, 'scanner-isbn-sheet', 'Type the ISBN');

  await selectTab(page, 'Whole shelf');
  await captureState(page, 'scanner-batch-empty');
  await scanBarcodes(page, UNKNOWN_ISBN, GATSBY_ISBN, JANE_EYRE_ISBN);
  await expect(page.getByRole('button', { name: 'Add 2 books' })).toBeVisible();
  await captureState(page, 'scanner-batch');
  await captureSheet(page, 'scanner-scan-sheet', /Jane Eyre/);
  await captureSheet(page, 'scanner-settings-sheet', 'Offered · Good');

  await pressButton(page, '3 books scanned');
  await pressButton(page, /Jane Eyre/);
  await page.getByRole('radio', { name: 'Worn' }).click();
  await pressButton(page, 'Done');
  await captureState(page, 'scanner-batch-expanded');
  await captureSheet(page, 'scanner-details-sheet', /^Not found/, 'Enter details');
});

test('scanner offline', async ({ openApp }) => {
  const page = await openApp(await createUserInEmptyCity(), '/library');
  await pressButton(page, 'Scan your shelf');
  await page.context().setOffline(true);
  await scanBarcodes(page, GATSBY_ISBN, JANE_EYRE_ISBN);
  await captureState(page, 'scanner-offline');

  await pressButton(page, 'Close');
  await expect(page.getByText('2 scans not added yet.')).toBeVisible();
  await captureState(page, 'unsaved-scans');
});

test('scanner without camera permission', async ({ openApp }) => {
  const page = await openApp(await createUserInEmptyCity());
  await configureDevice(page, { cameraPermission: 'denied' });
  await openScreen(page, 'Scanner', { purpose: 'add' });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureState(page, 'scanner-denied');
  await selectTab(page, 'Whole shelf');
  await fillField(page, 'ISBN', JANE_EYRE_ISBN);
  await pressButton(page, 'Find book');
  await expect(page.getByRole('button', { name: 'Add 1 book' })).toBeVisible();
  await captureState(page, 'scanner-denied-batch');

  await configureDevice(page, { cameraPermission: 'ask-then-grant' });
  await openScreen(page, 'Scanner', { purpose: 'search' });
  await expect(page.getByText('Scan instead of typing')).toBeVisible();
  await captureState(page, 'scanner-permission-prompt');
});

test('import', async ({ openApp }) => {
  const page = await openApp(await createUserInEmptyCity());
  await openScreen(page, 'ImportExport');
  await captureState(page, 'import');
  await chooseFiles(page, 'Choose a file', {
    name: 'notes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Day,Weather\nMonday,Rain'),
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'import-refused');

  const buffer = Buffer.from(
    'Title,Author,ISBN13,Exclusive Shelf\nEmma,Jane Austen,,read\n,Ann Vale,,read\nNiebla,Unamuno,,to-read',
  );
  await chooseFiles(page, 'Choose a file', { name: 'books.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText('Where each shelf goes')).toBeVisible();
  await captureState(page, 'import-choices');
  await captureSheet(page, 'import-destination-sheet', 'Read: Read');
  await pressButton(page, 'Read: Read');
  await page.getByRole('radio', { name: /^Offered/ }).click();
  await captureState(page, 'import-offer-terms');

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
