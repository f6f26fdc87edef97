import { screen, waitFor } from '@testing-library/react-native';

import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { ScannerScreen } from '@/screens/scanner/ScannerScreen';
import { pressButton, pressByRole, typeText } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { renderScreen } from '@tests/support/render';
import { mockApi, respondWithError } from '@tests/support/server';

import { buildItem, mockCreation, mockLibrary } from '../library/support';
import { EMMA, mockCatalog, ODYSSEY, renderScanner, scanBarcodes, UNKNOWN_ISBN } from './support';

function renderBatchScanner() {
  return renderScanner({ mode: 'batch' });
}

beforeEach(() => void mockCatalog());

test('repeated barcodes make one row and one lookup each', async () => {
  const lookups = mockCatalog();
  await renderBatchScanner();

  await scanBarcodes(EMMA.isbn13, ODYSSEY.isbn13, EMMA.isbn13, `${EMMA.isbn13}51999`);

  expect(await screen.findByRole('button', { name: 'Add 2 books' })).toBeEnabled();
  expect(lookups).toHaveLength(2);
});

test('saves every book with the condition chosen once', async () => {
  const creations = mockCreation();
  await renderBatchScanner();
  await scanBarcodes(EMMA.isbn13, ODYSSEY.isbn13);
  await pressButton('Offered · Good');
  await pressByRole('radio', 'Fair');
  await pressButton('Done');

  await pressButton('Add 2 books');

  await waitFor(() => expect(creations).toHaveLength(2));
  expect(creations.map(({ body }) => body)).toMatchObject([
    { book_id: EMMA.id, kind: 'offered', condition: 'fair' },
    { book_id: ODYSSEY.id, kind: 'offered', condition: 'fair' },
  ]);
});

test("a row's own condition overrides the batch's", async () => {
  const creations = mockCreation();
  await renderBatchScanner();
  await scanBarcodes(EMMA.isbn13);
  await pressButton(/Emma/);
  await pressByRole('radio', 'Worn');
  await pressButton('Done');

  await pressButton('Add 1 book');

  await waitFor(() => expect(creations[0]?.body).toMatchObject({ condition: 'worn' }));
});

test('a row shows its own condition', async () => {
  await renderBatchScanner();
  await scanBarcodes(EMMA.isbn13);

  await pressButton(/Emma/);
  await pressByRole('radio', 'Worn');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /Emma/ })).toHaveTextContent(/Worn/);
});

test('a removed row leaves the batch', async () => {
  await renderBatchScanner();
  await scanBarcodes(EMMA.isbn13, ODYSSEY.isbn13);

  await pressButton(/Emma/);
  await pressButton('Remove from the list');

  expect(await screen.findByText('1 book scanned')).toBeOnTheScreen();
});

test.each([404, 429, 503])(
  'a lookup that answers %d flags the book and keeps its ISBN',
  async (status) => {
    mockApi('get', '/books/isbn/:isbn', respondWithError(status, 'server_error'));
    const { deviceServices } = await renderBatchScanner();

    await scanBarcodes(UNKNOWN_ISBN);

    expect(await screen.findByText('Not found — enter details')).toBeOnTheScreen();
    expect(screen.getByText(UNKNOWN_ISBN)).toBeOnTheScreen();
    expect(deviceServices.vibrate).toHaveBeenLastCalledWith('warning');
  },
);

test('typed details make an unknown book ready to save', async () => {
  const creations = mockCreation();
  await renderBatchScanner();
  await scanBarcodes(UNKNOWN_ISBN);
  await pressButton(/Not found/);
  await pressButton('Enter details');
  await typeText('Title', 'Poemas');
  await pressButton('Save details');

  await pressButton('Add 1 book');

  await waitFor(() =>
    expect(creations[0]?.body.book).toMatchObject({ title: 'Poemas', isbn: UNKNOWN_ISBN }),
  );
});

test('saving keeps the unidentified rows', async () => {
  mockCreation();
  const { onNavigate } = await renderBatchScanner();
  await scanBarcodes(UNKNOWN_ISBN, EMMA.isbn13);

  await pressButton('Add 1 book');

  expect(await screen.findByText('Added 1 book to Offered')).toBeOnTheScreen();
  expect(screen.getByText(UNKNOWN_ISBN)).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});

test('a book that is already in the library is skipped', async () => {
  mockLibrary([buildItem('Emma', { book: EMMA })]);
  const creations = mockCreation();
  await renderBatchScanner();
  await scanBarcodes(EMMA.isbn13, ODYSSEY.isbn13);
  await screen.findByText('Already added');

  await pressButton('Add 1 book');

  await waitFor(() => expect(creations.map(({ body }) => body.book_id)).toEqual([ODYSSEY.id]));
});

test('an offered book can be added as another copy', async () => {
  mockLibrary([buildItem('Emma', { book: EMMA })]);
  await renderBatchScanner();
  await scanBarcodes(EMMA.isbn13);

  await pressButton(/Already added/);
  await pressButton('Add as another copy');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Add 1 book' })).toBeEnabled();
});

test('offline scans survive a restart and resolve on reconnection', async () => {
  const { restart } = await renderBatchScanner();
  await setOnline(false);
  await scanBarcodes(EMMA.isbn13, ODYSSEY.isbn13);

  await restart();
  expect(await screen.findAllByText('Waiting for a connection')).toHaveLength(2);
  await setOnline(true);

  expect(await screen.findByRole('button', { name: 'Add 2 books' })).toBeEnabled();
});

test('My Library leads back to scans that were not added', async () => {
  mockLibrary([]);
  await renderScreen(LibraryScreen, { screens: { Scanner: ScannerScreen } });
  await pressButton('Scan your shelf');
  await scanBarcodes(EMMA.isbn13, ODYSSEY.isbn13);
  await pressButton('Close');
  await screen.findByText('2 scans not added yet.');

  await pressButton('Review');

  expect(await screen.findByRole('button', { name: 'Add 2 books' })).toBeEnabled();
});
