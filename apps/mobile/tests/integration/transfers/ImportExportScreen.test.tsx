import { screen, userEvent } from '@testing-library/react-native';

import { ImportExportScreen } from '@/screens/transfers/ImportExportScreen';
import { pressButton } from '@tests/support/controls';
import { renderScreen } from '@tests/support/render';
import { mockApi, respondWithError } from '@tests/support/server';

const FILE = { uri: 'file:///books.csv', name: 'books.csv', type: 'text/csv', size: 100 };
const UPLOADED_IMPORT = {
  id: 'import-1',
  state: 'uploaded',
  format: 'goodreads',
  row_count: 10,
  invalid_isbn_row_count: 0,
  progress: 0,
  result: null,
  shelves: [
    { name: 'to-read', row_count: 7, owned_row_count: 0, suggested_kind: 'wanted' },
    { name: 'dropped', row_count: 3, owned_row_count: 2, suggested_kind: null },
  ],
};
const COMPLETED_IMPORT = {
  ...UPLOADED_IMPORT,
  state: 'completed',
  result: {
    added_counts: { offered: 0, wanted: 5, reading: 0, read: 0 },
    duplicate_count: 1,
    skipped_count: 3,
    failed_count: 1,
    failures: [{ row_number: 4, text: 'Ann Vale', error: 'missing_title' }],
  },
};

async function chooseFile({ file = FILE, response = UPLOADED_IMPORT as object } = {}) {
  const uploadRequests = mockApi('post', '/imports', response);
  const documentPicker = { pickTextDocument: async () => file };
  await renderScreen(ImportExportScreen, { deviceServices: { documentPicker } });
  await pressButton('Choose a file');
  return uploadRequests;
}

test('nothing is offered by default', async () => {
  const requests = mockApi('post', '/imports/:id/start', COMPLETED_IMPORT);
  await chooseFile();

  await pressButton('Import 7 books');

  await screen.findByText('5 books added');
  expect(requests[0].body).toMatchObject({
    destinations: [{ shelf: 'to-read', kind: 'wanted' }],
    offers_owned_books: false,
  });
});

test('a chosen destination and condition are sent', async () => {
  const requests = mockApi('post', '/imports/:id/start', COMPLETED_IMPORT);
  await chooseFile();

  await pressButton("Dropped: Don't import");
  await userEvent.press(await screen.findByRole('radio', { name: /^Offered/ }));
  await userEvent.press(screen.getByRole('radio', { name: 'Worn' }));
  await pressButton('Import 10 books');

  await screen.findByText('5 books added');
  expect(requests[0].body.destinations).toContainEqual({ shelf: 'dropped', kind: 'offered' });
  expect(requests[0].body.condition).toBe('worn');
});

test('a running import shows its progress', async () => {
  const runningImport = { ...UPLOADED_IMPORT, state: 'running', progress: 0.5 };
  let currentImport: object = runningImport;
  mockApi('post', '/imports/:id/start', runningImport);
  mockApi('get', '/imports/:id', () => currentImport);
  await chooseFile();

  await pressButton('Import 7 books');

  expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
  currentImport = COMPLETED_IMPORT;
  await screen.findByText('5 books added');
});

test('the result names each failed row', async () => {
  mockApi('post', '/imports/:id/start', COMPLETED_IMPORT);
  await chooseFile();

  await pressButton('Import 7 books');

  expect(await screen.findByText('Row 4 · Ann Vale')).toBeOnTheScreen();
});

test('a failed import can be retried', async () => {
  mockApi('post', '/imports/:id/start', { ...UPLOADED_IMPORT, state: 'failed' });
  await chooseFile();
  await pressButton('Import 7 books');
  await screen.findByRole('button', { name: 'Retry' });
  mockApi('post', '/imports/:id/start', COMPLETED_IMPORT);

  await pressButton('Retry');

  expect(await screen.findByText('5 books added')).toBeOnTheScreen();
});

test('an unreadable file shows the cause', async () => {
  await chooseFile({
    response: respondWithError(400, 'invalid_input', { file: ['This file is empty.'] }),
  });

  expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
});

test('a file above the size limit is refused before the upload', async () => {
  const requests = await chooseFile({ file: { ...FILE, size: 11 * 1024 * 1024 } });

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('export hands the CSV to the save dialog', async () => {
  mockApi('get', '/library-export', { csv: 'Title\r\nEmma\r\n' });
  const { deviceServices } = await renderScreen(ImportExportScreen);

  await pressButton(/Export my library/);

  await screen.findByText('Library exported');
  expect(deviceServices.files.saveTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ type: 'text/csv', content: 'Title\r\nEmma\r\n' }),
  );
});
