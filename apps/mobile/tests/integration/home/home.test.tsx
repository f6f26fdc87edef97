import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { queryClient } from '@/api/queryClient';
import { clearSession } from '@/auth/session';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MatchListScreen } from '@/screens/home/MatchListScreen';
import { socketServer } from '@tests/fakes/socketServer';
import { buildBook, buildItemSummary } from '@tests/fixtures/books';
import { buildMatch, buildMatchPage } from '@tests/fixtures/discovery';
import { buildMe } from '@tests/fixtures/users';
import { pressButton } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { renderScreen } from '@tests/support/render';
import { mockApi, respondWithError } from '@tests/support/server';
import { signInAs } from '@tests/support/session';

import { buildItem, mockLibrary } from '../library/support';

const EMPTY_TEXT = 'Add books you offer or want to see matches';

function renderHome(...matches) {
  mockApi('get', '/matches', buildMatchPage(matches));
  return renderScreen(HomeScreen);
}

describe('Home', () => {
  test('offers to scan a shelf when there are no matches', async () => {
    const { onNavigate } = await renderHome();

    await pressButton('Scan your shelf');

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(onNavigate).toHaveBeenCalledWith('Scanner', { purpose: 'add', mode: 'batch' });
  });

  test('counts the offered and wanted books that have no match yet', async () => {
    mockLibrary([
      buildItem('Emma'),
      buildItem('Dune', { kind: 'wanted' }),
      buildItem('Walden', { kind: 'read' }),
    ]);

    await renderHome();

    expect(await screen.findByText(/No match yet for the 2 books you added/)).toBeOnTheScreen();
  });

  test.each([
    [{ count: 214, is_capped: false }, '214 books near you'],
    [{ count: 1000, is_capped: true }, '1,000+ books near you'],
  ])('shows the nearby count %j', async (nearbyCount, expectedText) => {
    mockApi('get', '/search/nearby-count', nearbyCount);

    await renderHome();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [buildMatch(), 'Propose swap', undefined],
    [buildMatch({ kind: 'gift', my_item: null }), 'Ask as a gift', 'requested_gift'],
    [buildMatch({ kind: 'exchange_offer', my_item: null }), 'Propose swap', undefined],
    [buildMatch({ kind: 'wants_my_book', their_item: null }), 'Offer your book', undefined],
  ])('match %# opens a chat with its items as the proposal', async (match, actionLabel, kind) => {
    const { onNavigate } = await renderHome(match);

    await pressButton(actionLabel);

    expect(onNavigate).toHaveBeenCalledWith('Chat', {
      userId: match.user.id,
      proposal: { ownItemId: match.my_item?.id, peerItemId: match.their_item?.id, kind },
    });
  });

  test.each([
    [{ their_book_count: 3 }, 'offered'],
    [{ my_book_count: 3 }, 'wanted'],
  ])('the link for %j opens the %s tab of the profile', async (counts, tab) => {
    const match = buildMatch(counts);
    const { onNavigate } = await renderHome(match);

    await userEvent.press(await screen.findByText('+2 more'));

    expect(onNavigate).toHaveBeenCalledWith('UserProfile', { userId: match.user.id, tab });
  });

  test('names only a language that the viewer does not read', async () => {
    await renderHome(
      buildMatch({ their_item: buildItemSummary({ book: buildBook({ language: 'fi' }) }) }),
    );

    expect(await screen.findByText('In Finnish')).toBeOnTheScreen();
    expect(screen.queryByText('In English')).toBeNull();
  });

  test('shows a new match after match:update', async () => {
    await renderHome();
    await screen.findByText(EMPTY_TEXT);
    mockApi('get', '/matches', buildMatchPage([buildMatch()]));

    await socketServer.emit('match:update', { updated_at: '2027-01-10T12:00:00Z' });

    expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
  });

  test('shows cached matches on a warm start without a network', async () => {
    const { restart } = await renderHome(buildMatch());
    await screen.findByText('Ana Ruiz');

    await setOnline(false);
    await restart();

    expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  test('shows cached matches on a warm start before any request returns', async () => {
    const { restart } = await renderHome(buildMatch());
    await screen.findByText('Ana Ruiz');
    mockApi('get', '/*', () => new Promise(() => {}));

    await restart();

    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  });

  test('loads the nearby count too after Retry', async () => {
    mockApi('get', '/matches', respondWithError(400, 'malformed_request'));
    await renderScreen(HomeScreen);
    await screen.findByRole('button', { name: 'Retry' });

    mockApi('get', '/search/nearby-count', { count: 214, is_capped: false });
    await pressButton('Retry');

    expect(await screen.findByText('214 books near you')).toBeOnTheScreen();
  });

  test('loads matches after Retry', async () => {
    mockApi('get', '/matches', respondWithError(400, 'malformed_request'));
    await renderScreen(HomeScreen);
    await screen.findByRole('button', { name: 'Retry' });
    mockApi('get', '/matches', buildMatchPage([buildMatch()]));

    await pressButton('Retry');

    expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
  });
});

describe('dismissal', () => {
  async function dismissOnlyMatch() {
    const match = buildMatch();
    let matches = [match];
    mockApi('get', '/matches', () => buildMatchPage(matches));
    mockApi('put', `/matches/${match.user.id}/dismissal`, () => void (matches = []));
    mockApi('delete', `/matches/${match.user.id}/dismissal`, () => void (matches = [match]));
    await renderScreen(HomeScreen);
    await pressButton('Dismiss match with Ana Ruiz');
    await screen.findByText('Match dismissed');
  }

  test('removes the card', async () => {
    await dismissOnlyMatch();

    expect(screen.queryByText('Ana Ruiz')).toBeNull();
  });

  test('Undo restores the card', async () => {
    await dismissOnlyMatch();

    await pressButton('Undo');

    expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
  });

  test("a failure after a change of account does not restore the previous account's card", async () => {
    let failRequest;
    const failure = new Promise((resolve) => (failRequest = () => resolve(HttpResponse.error())));
    const requests = mockApi('put', '/matches/:id/dismissal', () => failure);
    await renderHome(buildMatch());
    await pressButton('Dismiss match with Ana Ruiz');
    await waitFor(() => expect(requests).toHaveLength(1));
    const [dismissal] = queryClient.getMutationCache().getAll();
    await act(clearSession);
    mockApi('get', '/matches', buildMatchPage([]));
    await signInAs(buildMe({ id: 'other-user' }));
    await screen.findByText(EMPTY_TEXT);
    mockApi('get', '/matches', () => new Promise(() => {}));

    failRequest();

    await waitFor(() => expect(dismissal.state.status).toBe('error'));
    expect(screen.queryByText('Ana Ruiz')).toBeNull();
  });

  test('keeps the card and explains when offline', async () => {
    await renderHome(buildMatch());
    await screen.findByText('Ana Ruiz');
    await setOnline(false);

    await pressButton('Dismiss match with Ana Ruiz');

    await waitFor(() => expect(screen.getAllByText(/You're offline/)).toHaveLength(2));
    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  });
});

test('the match list shows a user once when two pages hold them', async () => {
  const match = buildMatch();
  const lastMatch = buildMatch({ user: { ...match.user, id: 'other', display_name: 'Tom Berg' } });
  mockApi('get', '/matches', ({ query }) =>
    query.has('cursor')
      ? buildMatchPage([match, lastMatch])
      : buildMatchPage([match], { next_cursor: 'next' }),
  );

  await renderScreen(MatchListScreen);

  expect(await screen.findByText('Tom Berg')).toBeOnTheScreen();
  expect(screen.getAllByText('Ana Ruiz')).toHaveLength(1);
});
