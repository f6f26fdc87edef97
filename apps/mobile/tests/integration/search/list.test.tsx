import {
  screen,
  userEvent,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { delay, http } from 'msw';

import { SearchScreen } from '@/screens/search/SearchScreen';
import { buildSearchPage, buildSearchResult } from '@tests/fixtures/discovery';
import { pressByRole } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { navigateTo, renderScreen } from '@tests/support/render';
import { mockApi, server } from '@tests/support/server';

import { enterSearchText, findResult } from './support';

const ISBN = '9781250313195';
const RESULTS = [buildSearchResult('Emma'), buildSearchResult('Walden', { is_wanted: true })];

async function renderSearch(options = {}) {
  const requests = mockApi('get', '/search', ({ query }) =>
    buildSearchPage(
      RESULTS.filter(({ book }) => book.title.toLowerCase().startsWith(query.get('text') ?? '')),
    ),
  );
  const rendered = await renderScreen(SearchScreen, { name: 'Search', ...options });
  return { ...rendered, requests, getLastQuery: () => requests.at(-1)!.query };
}

function waitForResultRemoval(title: string) {
  return waitForElementToBeRemoved(() => screen.queryByRole('button', { name: new RegExp(title) }));
}

test('browses within 10 km before any text is entered', async () => {
  const { getLastQuery } = await renderSearch();

  await findResult('Emma');

  expect(getLastQuery().toString()).toBe('radius_km=10');
});

test('marks a book that the user wants', async () => {
  await renderSearch();

  expect(await findResult('Walden')).toHaveTextContent(/You want it/);
  expect(await findResult('Emma')).not.toHaveTextContent(/You want it/);
});

test('sends one request for a burst of keystrokes', async () => {
  const { requests } = await renderSearch();
  await findResult('Walden');

  ['e', 'em', 'emm'].forEach(enterSearchText);

  await waitForResultRemoval('Walden');
  expect(requests.map(({ query }) => query.get('text'))).toEqual([null, 'emm']);
});

test('aborts a request that newer text supersedes', async () => {
  await renderSearch();
  await findResult('Emma');
  const requests: Request[] = [];
  server.use(
    http.get('*/search', ({ request }) => {
      requests.push(request);
      return delay('infinite');
    }),
  );

  enterSearchText('em');
  await waitFor(() => expect(requests).toHaveLength(1));
  enterSearchText('emma');
  await waitFor(() => expect(requests).toHaveLength(2));

  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('opens Listing Detail from a result', async () => {
  const { onNavigate } = await renderSearch();

  await userEvent.press(await findResult('Emma'));

  expect(onNavigate).toHaveBeenCalledWith('ListingDetail', { itemId: RESULTS[0]!.id });
});

test('searches for a scanned ISBN', async () => {
  const { getLastQuery } = await renderSearch();

  await navigateTo('Search', { query: ISBN });

  await waitFor(() => expect(getLastQuery().get('text')).toBe(ISBN));
});

test('sends every selected value of a filter', async () => {
  const { getLastQuery } = await renderSearch();

  await pressByRole('button', 'Condition: any');
  await pressByRole('checkbox', 'Good');
  await pressByRole('checkbox', 'Like new');

  await waitFor(() => expect(getLastQuery().getAll('condition')).toEqual(['good', 'like_new']));
});

test('applies the radius when its sheet closes', async () => {
  const { getLastQuery } = await renderSearch();

  await pressByRole('button', 'Distance: 10 km');
  await pressByRole('radio', '50 km');
  await pressByRole('button', 'Show books');

  await waitFor(() => expect(getLastQuery().get('radius_km')).toBe('50'));
});

test('says when results allow for a typo', async () => {
  mockApi('get', '/search', buildSearchPage(RESULTS, { is_corrected: true }));

  await renderScreen(SearchScreen, { params: { query: 'emmma' } });

  expect(await screen.findByText('Similar spellings')).toBeOnTheScreen();
});

test('an empty result for a text does not say that the area has no books', async () => {
  await renderSearch({ params: { query: 'dune' } });

  expect(await screen.findByText('Not found within 10 km')).toBeOnTheScreen();
});

test('an empty result offers a wider radius', async () => {
  const { getLastQuery } = await renderSearch({ params: { query: 'dune' } });

  await pressByRole('button', 'Search within 25 km');

  await waitFor(() => expect(getLastQuery().get('radius_km')).toBe('25'));
});

test.each([
  ['dune', { title: 'dune' }],
  [ISBN, { isbn: ISBN }],
])('an empty result for %s prefills a wanted book', async (query, expectedParams) => {
  const { onNavigate } = await renderSearch({ params: { query } });

  await pressByRole('button', 'Add to wanted');

  expect(onNavigate).toHaveBeenCalledWith('AddBook', { kind: 'wanted', ...expectedParams });
});

test('a search that led to a listing is offered again after a restart', async () => {
  const { restart } = await renderSearch();
  await findResult('Emma');
  enterSearchText('wal');
  await waitForResultRemoval('Emma');
  await userEvent.press(await findResult('Walden'));

  await restart();
  await pressByRole('button', 'wal');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('wal');
});

test('replaces the results while offline', async () => {
  await renderSearch();
  await findResult('Emma');

  await setOnline(false);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Emma/ })).toBeNull();
});
