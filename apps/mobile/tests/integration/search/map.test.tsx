import { fireEvent, screen } from '@testing-library/react-native';

import { createTileGridSurface } from '@/device/tileGrid/createTileGridSurface';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { buildSearchPage, buildSearchResult } from '@tests/fixtures/discovery';
import { pressByRole } from '@tests/support/controls';
import { setOnline } from '@tests/support/environment';
import { renderScreen } from '@tests/support/render';
import { mockApi } from '@tests/support/server';

import { findResult } from './support';

const CELL = { lat: -34.9, lng: -56.18, count: 2 };

async function renderMap(cells, params?) {
  const results = [buildSearchResult('Emma'), buildSearchResult('Walden')];
  const listRequests = mockApi('get', '/search', buildSearchPage(results));
  const mapRequests = mockApi('get', '/search/map', { cells });
  const deviceServices = { MapSurface: createTileGridSurface('/tiles') };
  await renderScreen(SearchScreen, { params, deviceServices });
  await pressByRole('tab', 'Map');
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  return { listRequests, mapRequests };
}

test('the map searches with the text and radius of the list', async () => {
  const { mapRequests } = await renderMap([CELL], { query: 'austen' });

  await screen.findByRole('button', { name: '2 books here' });

  expect(Object.fromEntries(mapRequests[0]!.query)).toEqual({ text: 'austen', radius_km: '10' });
});

test('selecting a cluster requests the books of its cell', async () => {
  const { listRequests } = await renderMap([CELL]);

  await pressByRole('button', '2 books here');

  expect(await findResult('Emma')).toBeOnTheScreen();
  expect(listRequests.at(-1)!.query.getAll('cell')).toEqual(['-34.9,-56.18']);
});

test('See all lists every book of the cell', async () => {
  await renderMap([CELL]);
  await pressByRole('button', '2 books here');

  await pressByRole('button', /See all/);

  expect(await findResult('Walden')).toBeOnTheScreen();
});

test('an empty map offers a wider radius', async () => {
  await renderMap([]);

  expect(await screen.findByRole('button', { name: 'Search within 25 km' })).toBeOnTheScreen();
});

test('the map hides its clusters while offline', async () => {
  await renderMap([CELL]);
  await screen.findByRole('button', { name: '2 books here' });

  await setOnline(false);

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '2 books here' })).toBeNull();
});

test('the map shows that it is loading', async () => {
  mockApi('get', '/search', buildSearchPage([buildSearchResult('Emma')]));
  mockApi('get', '/search/map', () => new Promise(() => {}));
  await renderScreen(SearchScreen);

  await pressByRole('tab', 'Map');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});
