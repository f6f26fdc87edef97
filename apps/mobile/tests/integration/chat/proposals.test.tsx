import { act, screen, waitFor } from '@testing-library/react-native';
import { buildBook, buildItemSummary, buildListing } from '@tests/fixtures/books';
import { buildExchange, CONVERSATION_ID, PEER_ID } from '@tests/fixtures/chat';
import { pressButton, pressByRole } from '@tests/support/controls';
import { buildPage, mockApi } from '@tests/support/server';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

import { mockChat, renderChat } from './support';

const ownItem = buildItemSummary({ book: buildBook({ title: 'Middlemarch' }) });
const peerItem = buildListing();

function mockProposals() {
  const chat = mockChat();
  mockApi('get', '/library-items', buildPage([ownItem]));
  mockApi('get', '/listings/:id', { listing: peerItem });
  mockApi('get', '/users/:id/library-items', ({ params }) =>
    buildPage([params.id === PEER_ID ? peerItem : ownItem]),
  );
  return mockApi('post', '/exchanges', ({ body }) => {
    chat.exchanges = [buildExchange(body)];
    return chat.exchanges[0];
  });
}

test('a chat opened from a match proposes its swap in one press', async () => {
  const requests = mockProposals();
  await renderChat({
    userId: PEER_ID,
    proposal: { ownItemId: ownItem.id, peerItemId: peerItem.id },
  });
  await screen.findByText('The Great Gatsby for Middlemarch');

  await pressButton('Propose swap');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Propose swap' })).toBeNull());
  expect(requests.map(({ body }) => body)).toEqual([
    { conversation_id: CONVERSATION_ID, give_item_id: ownItem.id, return_item_id: peerItem.id },
  ]);
});

test('a chat opened from a gift match asks for a book in mode either in one press', async () => {
  const requests = mockProposals();
  mockApi('get', '/listings/:id', { listing: { ...peerItem, mode: 'either' } });
  await renderChat({
    userId: PEER_ID,
    proposal: { peerItemId: peerItem.id, kind: 'requested_gift' },
  });

  await pressButton('Ask as a gift');

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ give_item_id: peerItem.id, return_item_id: null }),
  );
});

describe('the suggested proposal', () => {
  const useKeyboardStore = create(() => ({ isVisible: false }));
  const defaultWindow = Dimensions.get('window');

  function setKeyboardVisible(isVisible: boolean) {
    act(() => useKeyboardStore.setState({ isVisible }));
  }

  async function renderSuggestion(windowHeight: number) {
    Dimensions.set({ window: { ...defaultWindow, height: windowHeight } });
    jest.mocked(useKeyboardState).mockImplementation(useKeyboardStore);
    mockProposals();
    await renderChat({
      userId: PEER_ID,
      proposal: { ownItemId: ownItem.id, peerItemId: peerItem.id },
    });
    await screen.findByRole('button', { name: 'Propose swap' });
  }

  afterEach(() => {
    setKeyboardVisible(false);
    act(() => Dimensions.set({ window: defaultWindow }));
  });

  test.each([
    [568, 0],
    [844, 1],
  ])('with the keyboard in a window %d high has %d button', async (windowHeight, expectedCount) => {
    await renderSuggestion(windowHeight);

    setKeyboardVisible(true);

    expect(screen.queryAllByRole('button', { name: 'Propose swap' })).toHaveLength(expectedCount);
  });

  test('returns when the keyboard closes', async () => {
    await renderSuggestion(568);
    setKeyboardVisible(true);

    setKeyboardVisible(false);

    expect(screen.getByRole('button', { name: 'Propose swap' })).toBeOnTheScreen();
  });
});

test("a chat opened from a listing asks only for the user's own book", async () => {
  const requests = mockProposals();
  await renderChat({ userId: PEER_ID, proposal: { peerItemId: peerItem.id } });

  await pressButton('Make a proposal');
  await pressByRole('radio', /Middlemarch/);
  await pressButton('Propose swap');

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ return_item_id: peerItem.id }));
});

test.each([
  ['Give a book', ownItem, 'Offer as a gift'],
  ['Ask for a book', peerItem, 'Ask as a gift'],
])('"%s" proposes one item', async (menuLabel, item, submitLabel) => {
  const requests = mockProposals();
  await renderChat();

  await pressButton('Exchange actions');
  await pressButton(menuLabel);
  await pressByRole('radio', new RegExp(item.book.title));
  await pressButton(submitLabel);

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ give_item_id: item.id, return_item_id: null }),
  );
});
