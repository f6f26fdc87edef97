import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { callApi, createUser, type TestUser } from './support/users';

const GATSBY_ISBN = '9780743273565';
// The outbox sends its writes one at a time.
const OUTBOX_TIMEOUT_MS = 90_000;
const CATALOG_PATH = path.join(__dirname, '../../../server/dev/catalog_books.csv');

function listCatalogIsbns(count: number) {
  return readFileSync(CATALOG_PATH, 'utf8')
    .match(/^\d{13}/gm)!
    .slice(0, count);
}

async function listOfferedIsbns(user: TestUser) {
  const { results } = await callApi(user, 'GET', '/library-items?kind=offered&page_size=50');
  return results.map(({ book }) => book.isbn13).sort();
}

async function scanBarcode(page: Page, value: string) {
  await page.waitForFunction(() => window.devDevice.getActivity().isCameraActive);
  await page.evaluate((barcode) => window.devDevice.scanBarcode(barcode), value);
}

async function openScannerFromAddBook(page: Page) {
  await page.getByRole('button', { name: 'Add book' }).click();
  await page.getByRole('button', { name: 'Scan barcode' }).click();
}

test('acceptance 1: a scanned ISBN fills in Add Book, and the saved book is under Offered', async ({
  openApp,
}) => {
  const page = await openApp(await createUser('Sam Reed'), '/library');
  await openScannerFromAddBook(page);

  await scanBarcode(page, GATSBY_ISBN);

  await expect(page.getByText('The Great Gatsby').last()).toBeVisible();
  await expect(page.getByText('F. Scott Fitzgerald').last()).toBeVisible();
  await page.getByRole('button', { name: 'Add to Offered' }).click();
  await expect(page.getByRole('tab', { name: /Offered/, selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^The Great Gatsby/ })).toBeVisible();
});

test('acceptance 2: with the camera denied, the scanner has an ISBN field and a settings link', async ({
  openApp,
}) => {
  const page = await openApp(await createUser('Sam Reed'), '/library');
  await page.waitForFunction(() => window.devDevice);
  await page.evaluate(() => window.devDevice.configure({ cameraPermission: 'denied' }));

  await openScannerFromAddBook(page);

  await expect(page.getByRole('textbox', { name: 'ISBN' })).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  expect(await page.evaluate(() => window.devDevice.getActivity().events)).toContain(
    'openSettings',
  );
});

test('a shelf of 25 books takes two taps', async ({ openApp }) => {
  const user = await createUser('Sam Reed');
  const isbns = listCatalogIsbns(25);
  const page = await openApp(user);

  await page.getByRole('button', { name: 'Scan your shelf' }).click();
  for (const isbn of isbns) {
    await scanBarcode(page, isbn);
  }
  await page.getByRole('button', { name: 'Add 25 books' }).click();

  await expect(page.getByRole('tab', { name: /Offered\s*25/ })).toBeVisible();
  await expect
    .poll(() => listOfferedIsbns(user), { timeout: OUTBOX_TIMEOUT_MS })
    .toEqual(isbns.sort());
});
