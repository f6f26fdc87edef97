import { screen, waitFor } from '@testing-library/react-native';

import { ListingDetailScreen } from '@/screens/listings/ListingDetailScreen';
import { buildBook, buildItemSummary, buildListing } from '@tests/fixtures/books';
import { buildUserSummary, CURRENT_USER_ID } from '@tests/fixtures/users';
import { pressButton } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { getCurrentRoute, renderScreen } from '@tests/support/render';
import { buildPage, mockApi, respondWithError } from '@tests/support/server';

const listing = buildListing({ condition: 'like_new', mode: 'exchange' });
const ownOffer = buildItemSummary({ book: buildBook({ title: 'Middlemarch' }) });

function buildDetail(overrides = {}) {
  return {
    listing,
    note: 'Tight spine.',
    created_at: '2027-01-02T12:00:00Z',
    photos: [],
    reading_count: 9,
    offers_wanted_by_owner: [],
    other_offers: [],
    ...overrides,
  };
}

function mockWantedItems(items) {
  mockApi('get', '/library-items', ({ query }) =>
    buildPage(query.get('kind') === 'wanted' ? items : []),
  );
}

function renderListing(response: object = buildDetail()) {
  mockApi('get', '/listings/:id', response);
  return renderScreen(ListingDetailScreen, {
    name: 'ListingDetail',
    params: { itemId: listing.id },
  });
}

beforeEach(() => mockWantedItems([]));

test.each([
  'The Great Gatsby',
  'Classics · English',
  'Exchange',
  'Tight spine.',
  'Ana Ruiz',
  '4.9 · 23 swaps · ~2 km',
  '9 reading',
])('the listing shows "%s"', async (text) => {
  await renderListing();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
  ['an available listing', {}, { peerItemId: listing.id, ownItemId: ownOffer.id }],
  ['a gift', { mode: 'give' }, { peerItemId: listing.id }],
  ['a reserved listing', { status: 'reserved' }, undefined],
])('Message owner passes the proposal for %s', async (_, fields, proposal) => {
  const { onNavigate } = await renderListing(
    buildDetail({ listing: { ...listing, ...fields }, offers_wanted_by_owner: [ownOffer] }),
  );

  await pressButton('Message owner');

  expect(onNavigate).toHaveBeenCalledWith('Chat', { userId: listing.owner.id, proposal });
});

test.each([
  [/Open discussion/, 'BookThread', { bookId: listing.book.id }],
  [/Ana Ruiz/, 'UserProfile', { userId: listing.owner.id }],
])('%s opens %s', async (label, name, params) => {
  const { onNavigate } = await renderListing();

  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith(name, params);
});

test('a listing is mutual when each user wants a book of the other', async () => {
  mockWantedItems([{ ...buildItemSummary({ book: listing.book }), kind: 'wanted', photos: [] }]);

  await renderListing(buildDetail({ offers_wanted_by_owner: [ownOffer] }));

  expect(await screen.findByText('Mutual')).toBeOnTheScreen();
  expect(screen.getByText('Ana wants your Middlemarch')).toBeOnTheScreen();
});

test('Add to wanted saves the book', async () => {
  const requests = mockApi('post', '/library-items', ({ body }) => ({
    ...buildItemSummary({ id: body.id, book: listing.book }),
    kind: 'wanted',
    photos: [],
  }));
  await renderListing();

  await pressButton('Add to wanted');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toMatchObject({ kind: 'wanted', book_id: listing.book.id });
});

test('Add to wanted takes effect while offline', async () => {
  await renderListing();
  await screen.findByText('Tight spine.');
  await setOnline(false);

  await pressButton('Add to wanted');

  expect(await screen.findByRole('button', { name: 'In Wanted' })).toBeOnTheScreen();
});

test('another offer of the owner opens as a new screen', async () => {
  const otherOffer = buildItemSummary({ book: buildBook({ title: 'Persuasion' }) });
  await renderListing(buildDetail({ other_offers: [otherOffer] }));
  const firstRouteKey = getCurrentRoute().key;

  await pressButton('Persuasion');

  expect(getCurrentRoute().params).toEqual({ itemId: otherOffer.id });
  expect(getCurrentRoute().key).not.toBe(firstRouteKey);
});

test('a reserved listing says that it is promised', async () => {
  await renderListing(buildDetail({ listing: { ...listing, status: 'reserved' } }));

  expect(await screen.findByText(/already promised/)).toBeOnTheScreen();
});

test('a gone listing offers a search for its title', async () => {
  const { onNavigate } = await renderListing(
    buildDetail({ listing: { ...listing, status: 'gone' } }),
  );

  await pressButton('Find a copy');

  expect(onNavigate).toHaveBeenCalledWith('Tabs', {
    screen: 'Search',
    params: { query: 'The Great Gatsby' },
  });
});

test("the user's own listing offers Edit", async () => {
  const owner = buildUserSummary({ id: CURRENT_USER_ID });
  const { onNavigate } = await renderListing(buildDetail({ listing: { ...listing, owner } }));

  await pressButton('Edit listing');

  expect(onNavigate).toHaveBeenCalledWith('AddBook', { itemId: listing.id });
});

test('Share passes a deep link to the share sheet', async () => {
  const { deviceServices } = await renderListing();

  await pressButton('More options');
  await pressButton('Share');

  await waitFor(() =>
    expect(deviceServices.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`shelfhop://listings/${listing.id}`),
    ),
  );
});

test('a listing that the user may not see says so', async () => {
  await renderListing(respondWithError(404, 'not_found'));

  expect(await screen.findByText("This listing isn't available")).toBeOnTheScreen();
});

test('Retry loads the listing after a failure', async () => {
  await renderListing(respondWithError(500, 'server_error'));
  await screen.findByRole('button', { name: 'Retry' });
  mockApi('get', '/listings/:id', buildDetail());

  await pressButton('Retry');

  expect(await screen.findByText('Tight spine.')).toBeOnTheScreen();
});
