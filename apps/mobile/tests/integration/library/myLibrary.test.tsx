import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as bookRowModule from '@/features/books/BookRow';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { socketServer } from '@tests/fakes/socketServer';
import { pressButton, typeText } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { renderScreen } from '@tests/support/render';
import { buildPage, mockApi, respondWithError } from '@tests/support/server';

import { buildItem, mockLibrary } from './support';

test('a row shows its condition, status and want count', async () => {
  mockLibrary([buildItem('Moby Dick', { condition: 'like_new', want_count: 3 })]);

  await renderScreen(LibraryScreen);

  expect(
    await screen.findByRole('button', { name: /^Moby Dick, .*Like new, Available, 3 want it/ }),
  ).toBeOnTheScreen();
});

test('a tab shows only its own kind', async () => {
  mockLibrary([buildItem('Emma'), buildItem('Walden', { kind: 'wanted' })]);
  await renderScreen(LibraryScreen);

  fireEvent.press(await screen.findByRole('tab', { name: /Wanted/ }));

  expect(await screen.findByRole('button', { name: /^Walden/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Emma/ })).toBeNull();
});

test('a kind that has not loaded shows no count', async () => {
  mockApi('get', '/library-items', ({ query }) =>
    query.get('kind') === 'wanted' ? respondWithError(500, 'server_error') : buildPage([]),
  );

  await renderScreen(LibraryScreen);

  await screen.findByText('Nothing on offer yet');
  expect(screen.getByRole('tab', { name: 'Wanted' })).toBeOnTheScreen();
});

test('an empty library leads to the batch scanner', async () => {
  mockLibrary([]);
  const { onNavigate } = await renderScreen(LibraryScreen);

  await pressButton('Scan your shelf');

  expect(onNavigate).toHaveBeenCalledWith('Scanner', expect.objectContaining({ mode: 'batch' }));
});

test('a failed load offers Retry', async () => {
  mockApi('get', '/library-items', respondWithError(500, 'server_error'));
  await renderScreen(LibraryScreen);
  await screen.findByRole('button', { name: 'Retry' });
  mockLibrary([buildItem('Emma')]);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /^Emma/ })).toBeOnTheScreen();
});

test('the menu moves an item to another kind in one action', async () => {
  const item = buildItem('Emma', { note: 'Blue cover' });
  mockLibrary([item]);
  const requests = mockApi('put', '/library-items/:id', { ...item, kind: 'reading' });
  await renderScreen(LibraryScreen);

  await pressButton('Options for Emma');
  await pressButton('Start reading');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toMatchObject({ kind: 'reading', note: 'Blue cover' });
});

test('offering an item with a private note opens the form first', async () => {
  const item = buildItem('Emma', { kind: 'read', note: 'A gift from Ana' });
  mockLibrary([item]);
  const { onNavigate } = await renderScreen(LibraryScreen, { params: { kind: 'read' } });

  await pressButton('Options for Emma');
  await pressButton('Offer it');

  expect(onNavigate).toHaveBeenCalledWith('AddBook', { itemId: item.id, kind: 'offered' });
});

test('deleting a reserved item first warns that the exchange is cancelled', async () => {
  mockLibrary([buildItem('Emma', { status: 'reserved' })]);
  const requests = mockApi('delete', '/library-items/:id', () => void mockLibrary([]));
  await renderScreen(LibraryScreen);
  await pressButton('Options for Emma');
  await pressButton('Delete');
  await screen.findByText(/Deleting it cancels that exchange/);
  expect(requests).toHaveLength(0);

  await pressButton('Delete and cancel exchange');

  expect(await screen.findByText('Nothing on offer yet')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

test('an exchange event refreshes the status', async () => {
  const item = buildItem('Emma');
  mockLibrary([item]);
  await renderScreen(LibraryScreen);
  await screen.findByRole('button', { name: /^Emma, .*Available/ });
  mockLibrary([{ ...item, status: 'reserved' }]);

  await socketServer.emit('exchange:update', {
    exchange_id: 'exchange',
    conversation_id: 'conversation',
    state: 'accepted',
  });

  expect(await screen.findByRole('button', { name: /^Emma, .*Reserved/ })).toBeOnTheScreen();
});

describe('with 5,000 items', () => {
  beforeEach(() => {
    mockLibrary(Array.from({ length: 5_000 }, (_, index) => buildItem(`Title ${index}`)));
  });

  test('only the visible rows mount', async () => {
    await renderScreen(LibraryScreen);

    const rowMenus = await screen.findAllByLabelText(/^Options for/);

    expect(rowMenus.length).toBeLessThan(30);
  });

  test('typing a text that every visible row matches renders no row again', async () => {
    const bookRowSpy = jest.spyOn(bookRowModule, 'BookRow');
    await renderScreen(LibraryScreen);
    await screen.findByLabelText('Options for Title 0');
    // The list mounts further rows over several frames, so only the mounted ones are compared.
    const listRenderedTitles = () => bookRowSpy.mock.calls.map(([{ book }]) => book.title);
    const mountedTitles = listRenderedTitles();
    bookRowSpy.mockClear();

    await typeText('Search Offered', 'Title');

    expect(mountedTitles).toContain('Title 0');
    expect(listRenderedTitles().filter((title) => mountedTitles.includes(title))).toEqual([]);
    bookRowSpy.mockRestore();
  });

  test('the last item can be found after an offline restart', async () => {
    const { restart } = await renderScreen(LibraryScreen);
    await screen.findByLabelText('Options for Title 0');
    await setOnline(false);
    await restart();

    await typeText('Search Offered', '4999');

    expect(await screen.findByLabelText('Options for Title 4999')).toBeOnTheScreen();
  });
});
