import { screen, userEvent } from '@testing-library/react-native';

import { UserProfileScreen } from '@/screens/listings/UserProfileScreen';
import { buildBook, buildItemSummary } from '@tests/fixtures/books';
import { buildUserSummary } from '@tests/fixtures/users';
import { pressButton, pressByRole } from '@tests/support/controls';
import { renderScreen } from '@tests/support/render';
import { buildPage, mockApi, respondWithError } from '@tests/support/server';

const user = buildUserSummary();
const offer = buildItemSummary();
const wantedItem = buildItemSummary({ book: buildBook({ title: 'Middlemarch' }) });
const profile = {
  user,
  languages: ['es', 'en'],
  joined_at: '2026-03-15T12:00:00Z',
  offered_count: 1,
  wanted_count: 1,
};

function mockItems(path: string, itemsByKind: object) {
  mockApi('get', path, ({ query }) => buildPage(itemsByKind[query.get('kind')] ?? []));
}

function renderProfile(response: object = profile) {
  mockApi('get', '/users/:id', response);
  return renderScreen(UserProfileScreen, { params: { userId: user.id } });
}

beforeEach(() => {
  mockItems('/users/:id/library-items', { offered: [offer], wanted: [wantedItem] });
  mockItems('/library-items', {});
});

test.each(['Ana Ruiz', '~2 km · Joined March 2026', 'Reads in Spanish and English', '4.9', '23'])(
  'the profile shows "%s"',
  async (text) => {
    await renderProfile();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('an offered book opens its listing', async () => {
  const { onNavigate } = await renderProfile();

  await userEvent.press(await screen.findByText('The Great Gatsby'));

  expect(onNavigate).toHaveBeenCalledWith('ListingDetail', { itemId: offer.id });
});

test('a wanted book that the viewer offers opens a proposal', async () => {
  const ownOffer = { ...buildItemSummary({ book: wantedItem.book }), kind: 'offered', photos: [] };
  mockItems('/library-items', { offered: [ownOffer] });
  const { onNavigate } = await renderProfile();

  await pressByRole('tab', /Wanted/);
  await pressButton('Offer yours: Middlemarch');

  expect(onNavigate).toHaveBeenCalledWith('Chat', {
    userId: user.id,
    proposal: { ownItemId: ownOffer.id },
  });
});

test('the tab param selects the first tab shown', async () => {
  mockApi('get', '/users/:id', profile);

  await renderScreen(UserProfileScreen, { params: { userId: user.id, tab: 'wanted' } });

  expect(await screen.findByRole('tab', { name: /Wanted/, selected: true })).toBeOnTheScreen();
});

test('the Ratings tab lists received ratings', async () => {
  const rater = buildUserSummary({ display_name: 'Tom Berg' });
  const rating = { id: '1', rater, stars: 5, comment: 'On time.', created_at: profile.joined_at };
  mockApi('get', '/users/:id/ratings', buildPage([rating]));
  await renderProfile();

  await pressByRole('tab', /Ratings/);

  expect(await screen.findByText('On time.')).toBeOnTheScreen();
});

test('a user without offers has an empty state', async () => {
  mockItems('/users/:id/library-items', {});

  await renderProfile();

  expect(await screen.findByText('No books on offer')).toBeOnTheScreen();
});

test('Message opens the chat with the user', async () => {
  const { onNavigate } = await renderProfile();

  await pressButton('Message Ana');

  expect(onNavigate).toHaveBeenCalledWith('Chat', { userId: user.id });
});

test('a profile that the user may not see says so', async () => {
  await renderProfile(respondWithError(404, 'not_found'));

  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
});
