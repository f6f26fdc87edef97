import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { AddBookScreen } from '@/screens/library/AddBookScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { buildBook } from '@tests/fixtures/books';
import { pressButton, pressByRole, typeText } from '@tests/support/controls';
import { navigateTo, renderScreen } from '@tests/support/render';
import { buildPage, mockApi, respondWithError } from '@tests/support/server';

import { buildItem, mockCreation, mockLibrary } from './support';

const ISBN = '9780141441146';
const JANE_EYRE = buildBook({ title: 'Jane Eyre', authors: ['Charlotte Brontë'], isbn13: ISBN });

function renderAddBook(params = {}) {
  return renderScreen(AddBookScreen, { name: 'AddBook', params });
}

/** Opens the form as a user does, after the library has loaded. */
async function renderOverLibrary(items, params) {
  mockLibrary(items);
  await renderScreen(LibraryScreen, { screens: { AddBook: AddBookScreen } });
  await screen.findByText(/^\d+ books?$/);
  await navigateTo('AddBook', params);
}

async function waitForBody(requests) {
  await waitFor(() => expect(requests).toHaveLength(1));
  return requests[0].body;
}

beforeEach(() => {
  mockLibrary([]);
});

test('a book entered by hand is saved with the default terms', async () => {
  const requests = mockCreation();
  await renderAddBook();

  await typeText('Title', ' Good Omens ');
  await typeText('Author', 'Pratchett, Terry; Neil Gaiman');
  await pressButton('Add to Offered');

  expect(await waitForBody(requests)).toMatchObject({
    kind: 'offered',
    condition: 'good',
    mode: 'either',
    book: { title: 'Good Omens', authors: ['Pratchett, Terry', 'Neil Gaiman'], language: 'en' },
  });
});

test('a missing title is a field error', async () => {
  await renderAddBook();

  await pressButton('Add to Offered');

  expect(await screen.findByText('Enter the title.')).toBeOnTheScreen();
});

test('an EAN that is not a book is invalid, and starts no lookup', async () => {
  const lookups = mockApi('get', '/books/isbn/:isbn', JANE_EYRE);
  await renderAddBook();

  await typeText('ISBN', '6610000352289');

  expect(await screen.findByText('Invalid ISBN')).toBeOnTheScreen();
  expect(lookups).toHaveLength(0);
});

test('the first ten digits of an ISBN-13 are not looked up as an ISBN-10', async () => {
  const lookups = mockApi('get', '/books/isbn/:isbn', JANE_EYRE);
  await renderAddBook();

  await typeText('ISBN', '9780141448');
  await typeText('ISBN', ISBN);

  await screen.findByText('Charlotte Brontë');
  expect(lookups.map(({ params }) => params.isbn)).toEqual([ISBN]);
});

test('a scanned book is saved by its catalog id', async () => {
  mockApi('get', '/books/isbn/:isbn', JANE_EYRE);
  const requests = mockCreation();
  await renderAddBook({ isbn: ISBN });
  await screen.findByText('Charlotte Brontë');

  await pressButton('Add to Offered');

  expect((await waitForBody(requests)).book_id).toBe(JANE_EYRE.id);
});

test('editing a catalog field saves separate details', async () => {
  const requests = mockCreation();
  await renderAddBook({ book: JANE_EYRE });

  await pressButton('Edit book details');
  await typeText('Title', 'Jane Eyre, illustrated');
  await pressButton('Add to Offered');

  expect((await waitForBody(requests)).book).toMatchObject({
    title: 'Jane Eyre, illustrated',
    isbn: ISBN,
  });
});

test.each([
  ['a miss', () => respondWithError(404, 'not_found')],
  ['a catalog outage', () => respondWithError(503, 'catalog_unavailable')],
  ['a rate limit', () => respondWithError(429, 'rate_limited')],
  ['a network error', () => HttpResponse.error()],
])('%s asks for details and keeps the ISBN', async (_description, buildResponse) => {
  mockApi('get', '/books/isbn/:isbn', buildResponse);

  await renderAddBook({ isbn: ISBN });

  expect(await screen.findByText('Not found — enter details')).toBeOnTheScreen();
  expect(screen.getByLabelText('ISBN')).toHaveDisplayValue(ISBN);
});

test('a lookup does not replace a typed title', async () => {
  mockApi('get', '/books/isbn/:isbn', JANE_EYRE);
  await renderAddBook();

  await typeText('Title', 'My own title');
  await typeText('ISBN', ISBN);

  await screen.findByText('This ISBN is “Jane Eyre”.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('My own title');
});

test('a book from the catalog search is saved by its id', async () => {
  mockApi('get', '/books', buildPage([JANE_EYRE]));
  const requests = mockCreation();
  await renderAddBook({ kind: 'wanted' });

  await pressButton('Search by title or author');
  await typeText('Title or author', 'jane');
  await pressButton(/Jane Eyre/);
  await pressButton('Add to Wanted');

  expect(await waitForBody(requests)).toMatchObject({ kind: 'wanted', book_id: JANE_EYRE.id });
});

test('a book that is already wanted is refused in the form', async () => {
  const wantedItem = buildItem('Jane Eyre', { kind: 'wanted', book: JANE_EYRE });
  await renderOverLibrary([wantedItem], { kind: 'wanted', book: JANE_EYRE });

  await pressButton('Add to Wanted');

  expect(await screen.findByText('This book is already in Wanted.')).toBeOnTheScreen();
});

test('choosing another kind clears the duplicate error', async () => {
  const wantedItem = buildItem('Jane Eyre', { kind: 'wanted', book: JANE_EYRE });
  await renderOverLibrary([wantedItem], { kind: 'wanted', book: JANE_EYRE });
  await pressButton('Add to Wanted');
  await screen.findByText('This book is already in Wanted.');

  await pressByRole('radio', 'Offered');

  expect(screen.queryByText('This book is already in Wanted.')).not.toBeOnTheScreen();
});

test('offering an item with a private note says that the note becomes public', async () => {
  const item = buildItem('Emma', { kind: 'read', note: 'A gift from Ana' });

  await renderOverLibrary([item], { itemId: item.id, kind: 'offered' });

  expect(await screen.findByText(/Other readers will see the note/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move to Offered' })).toBeOnTheScreen();
});

test('a reserved item offers no change of its book or terms', async () => {
  const item = buildItem('Emma', { status: 'reserved' });

  await renderOverLibrary([item], { itemId: item.id });

  await screen.findByText(/While this book is promised/);
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Edit book details' })).toBeNull();
});

async function renderWithPickedPhoto() {
  const file = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg', size: 10 };
  const { deviceServices } = await renderAddBook();
  jest
    .mocked(deviceServices.imagePicker.pickImages)
    .mockResolvedValue({ status: 'picked', files: [file] });
  await pressButton('Add photo');
  await pressButton('Choose from gallery');
  await screen.findByRole('button', { name: 'View photo 1' });
  return { deviceServices, file };
}

test('saving retains the photo file for the outbox', async () => {
  const { deviceServices, file } = await renderWithPickedPhoto();
  await typeText('Title', 'Emma');

  await pressButton('Add to Offered');

  await screen.findByText('Added to Offered');
  expect(deviceServices.files.retainFile).toHaveBeenCalledWith(file);
});

test('leaving asks first, and then deletes the unsaved photo file', async () => {
  const { deviceServices, file } = await renderWithPickedPhoto();

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(deviceServices.files.deleteFile).toHaveBeenCalledWith(file));
});
