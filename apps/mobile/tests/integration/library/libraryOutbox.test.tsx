import { act, screen, waitFor } from '@testing-library/react-native';

import { invalidateLibrary } from '@/api/hooks/library';
import {
  type ItemInput,
  removeLibraryItem,
  saveLibraryItem,
} from '@/features/library/libraryActions';
import { libraryOutbox } from '@/features/library/libraryOutbox';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { buildBook } from '@tests/fixtures/books';
import { pressButton } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { renderScreen } from '@tests/support/render';
import { buildPage, mockApi, respondWithError } from '@tests/support/server';

import { buildItem, mockCreation, mockLibrary } from './support';

const PHOTO = {
  photoId: 'photo-1',
  file: { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg', size: 10 },
};

function saveItem(title: string, overrides: Partial<ItemInput> = {}) {
  const book = { title, authors: [], isbn13: null, language: 'en', genres: [] };
  return act(() => saveLibraryItem({ id: title, kind: 'offered', book, ...overrides }));
}

function waitForEmptyOutbox() {
  return waitFor(() => expect(libraryOutbox.getEntries()).toEqual([]));
}

async function renderEmptyLibrary() {
  mockLibrary([]);
  const result = await renderScreen(LibraryScreen);
  await screen.findByText('Nothing on offer yet');
  return result;
}

function mockRefusal() {
  return mockApi('post', '/library-items', respondWithError(409, 'duplicate_item'));
}

test('items added offline survive a restart, then arrive once and in order', async () => {
  const requests = mockCreation();
  const { restart } = await renderEmptyLibrary();
  await setOnline(false);
  await saveItem('Emma');
  await saveItem('Walden');
  await restart();
  expect(await screen.findAllByText('pending')).toHaveLength(2);

  await setOnline(true);

  await waitForEmptyOutbox();
  expect(requests.map(({ body }) => body.book.title)).toEqual(['Emma', 'Walden']);
});

test('a fetch that began before a write does not remove the written item', async () => {
  mockCreation();
  await renderEmptyLibrary();
  let releaseStalePage;
  const stalePage = new Promise((resolve) => (releaseStalePage = resolve));
  const staleRequests = mockApi('get', '/library-items', () => stalePage);
  act(() => invalidateLibrary('offered'));
  await waitFor(() => expect(staleRequests).toHaveLength(1));
  mockLibrary([buildItem('Emma', { id: 'Emma', want_count: 2 })]);

  await saveItem('Emma');
  await waitForEmptyOutbox();
  releaseStalePage(buildPage([]));

  expect(await screen.findByRole('button', { name: /^Emma, .*2 want it/ })).toBeOnTheScreen();
});

test('a refused item shows why, and does not delay the next one', async () => {
  await renderEmptyLibrary();
  mockRefusal();
  await saveItem('Emma');
  await screen.findByText('Not added. This book is already on that shelf.');
  mockCreation();

  await saveItem('Walden');

  expect(await screen.findByRole('button', { name: /^Walden, .*Available$/ })).toBeOnTheScreen();
});

test('Retry sends a refused item again', async () => {
  await renderEmptyLibrary();
  mockRefusal();
  await saveItem('Emma');
  await screen.findByText(/Not added/);
  const requests = mockCreation();

  await pressButton('Retry');

  await waitForEmptyOutbox();
  expect(requests).toHaveLength(1);
});

test('Discard restores the stored state of a refused edit', async () => {
  mockLibrary([buildItem('Emma', { id: 'Emma' })]);
  mockApi('put', '/library-items/:id', respondWithError(409, 'item_locked'));
  await renderScreen(LibraryScreen);
  await screen.findByRole('button', { name: /^Emma/ });
  await saveItem('Emma', { book: buildBook({ title: 'Emma' }), condition: 'worn' });

  await pressButton('Discard');
  await pressButton('Discard changes');

  expect(await screen.findByRole('button', { name: /^Emma, .*Good/ })).toBeOnTheScreen();
});

test('saving over a refused item creates it, and then uploads its photo', async () => {
  const { deviceServices } = await renderEmptyLibrary();
  mockRefusal();
  await saveItem('Emma', { addedPhotos: [PHOTO] });
  await waitFor(() => expect(libraryOutbox.getEntries()[1].status).toBe('failed'));
  const creations = mockCreation();
  const uploads = mockApi('put', '/library-items/:id/photos/:photoId', () => {
    const isUploadPossible =
      creations.length === 1 &&
      jest.mocked(deviceServices.files.deleteFile).mock.calls.length === 0;
    return isUploadPossible ? buildItem('Emma', { id: 'Emma' }) : respondWithError(400, 'invalid');
  });

  await saveItem('Emma');

  await waitForEmptyOutbox();
  expect(uploads).toHaveLength(1);
});

test('the local file of a photo is deleted after its upload', async () => {
  mockCreation();
  mockApi('put', '/library-items/:id/photos/:photoId', buildItem('Emma', { id: 'Emma' }));
  const { deviceServices } = await renderEmptyLibrary();

  await saveItem('Emma', { addedPhotos: [PHOTO] });

  await waitFor(() => expect(deviceServices.files.deleteFile).toHaveBeenCalledWith(PHOTO.file));
});

test('an accepted edit replaces an earlier refused edit of the item', async () => {
  mockLibrary([buildItem('Emma', { id: 'Emma' })]);
  mockApi('put', '/library-items/:id', ({ body }) =>
    body.kind === 'wanted'
      ? respondWithError(409, 'duplicate_item')
      : buildItem('Emma', { id: 'Emma', kind: body.kind }),
  );
  await renderScreen(LibraryScreen);
  await screen.findByRole('button', { name: /^Emma/ });
  await setOnline(false);
  await saveItem('Emma', { kind: 'wanted' });
  await saveItem('Emma', { kind: 'read' });

  await setOnline(true);

  await waitForEmptyOutbox();
});

test('an item that is added and deleted offline stays deleted when its creation is refused', async () => {
  await renderEmptyLibrary();
  mockRefusal();
  await setOnline(false);
  await saveItem('Emma');
  await act(() => removeLibraryItem('Emma'));

  await setOnline(true);

  expect(await screen.findByText('Nothing on offer yet')).toBeOnTheScreen();
});
