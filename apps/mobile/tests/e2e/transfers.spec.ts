import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { chooseFiles } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildUniqueTitle, createItem } from './support/library';
import { callApi, createUser } from './support/users';

async function chooseCsvFile(page: Page, content: string | Buffer) {
  const file = { name: 'books.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await chooseFiles(page, 'Choose a file', file);
}

test('a Goodreads export is imported into the library', async ({ openApp }) => {
  const wantedTitle = buildUniqueTitle('Niebla');
  const page = await openApp(await createUser('Ida Holm'), '/import');

  await chooseCsvFile(
    page,
    [
      'Title,Author,ISBN13,Exclusive Shelf',
      'Emma,Jane Austen,"=""9781250313195""",read',
      ',Ann Vale,"=""""",read',
      `${wantedTitle},Miguel de Unamuno,"=""""",to-read`,
    ].join('\n'),
  );
  await page.getByRole('button', { name: 'Import 3 books' }).click();

  await expect(page.getByRole('heading', { name: '2 books added' })).toBeVisible();
  await expect(page.getByText('Row 3 · Ann Vale')).toBeVisible();
  await page.getByRole('button', { name: 'Open my library' }).click();
  await expect(page.getByRole('button', { name: wantedTitle }).first()).toBeVisible();
});

test('an exported library imports into another account unchanged', async ({ openApp }) => {
  const [exporter, importer] = [await createUser('Tom Berg'), await createUser('Mei Lin')];
  const title = `=${buildUniqueTitle('1+1')}`;
  await createItem(exporter, { kind: 'offered', title, condition: 'worn' });
  const exportPage = await openApp(exporter, '/import');
  const download = exportPage.waitForEvent('download');
  await exportPage.getByRole('button', { name: 'Export my library' }).click();
  const importPage = await openApp(importer, '/import');

  await chooseCsvFile(importPage, await readFile(await (await download).path()));
  await importPage.getByRole('button', { name: 'Import 1 book' }).click();

  await expect(importPage.getByRole('heading', { name: '1 book added' })).toBeVisible();
  const { results } = await callApi(importer, 'GET', '/library-items?kind=offered');
  expect(results).toMatchObject([{ condition: 'worn', book: { title } }]);
});
