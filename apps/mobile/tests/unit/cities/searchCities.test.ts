import { formatCityArea } from '@/features/cities/city';
import { findNearestCity } from '@/features/cities/findNearestCity';
import { searchCities } from '@/features/cities/searchCities';

test.each([
  ['montev', 'Montevideo'],
  ['Brooklyn', 'New York City'],
  ['new york', 'New York City'],
  ['munchen', 'Munich'],
  ['МОСКВА', 'Moscow'],
  ['東京', 'Tokyo'],
  ['서울', 'Seoul'],
  ['القاهرة', 'Cairo'],
  ['lodz', 'Łódź'],
  ['  sao   paulo ', 'São Paulo'],
  ['aires', 'Buenos Aires'],
  ['st louis', 'St. Louis'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(searchCities(query)[0]?.city.name).toBe(expectedName);
});

test('trailing words narrow by region or country', () => {
  const areas = searchCities('Paris, Texas').map(({ city }) => formatCityArea(city));

  expect(areas).toEqual(['Texas, United States']);
});

test('a district match names the district', () => {
  expect(searchCities('brooklyn')[0]?.matchedName).toBe('Brooklyn');
});

test('a city is listed once, however many of its districts match', () => {
  const cityIds = searchCities('new').map(({ city }) => city.id);

  expect(cityIds).toEqual([...new Set(cityIds)]);
});

test.each(['', '   ', '|', '.*', 'zzzzqq', 'a '.repeat(2500)])(
  'query %# finds nothing',
  (query) => {
    expect(searchCities(query)).toEqual([]);
  },
);

test.each([
  [{ lat: -34.91, lng: -56.18 }, 'Montevideo'],
  [{ lat: -34.89, lng: -56.09 }, 'Montevideo'],
  [{ lat: 40.65, lng: -73.95 }, 'New York City'],
  [{ lat: 40.73, lng: -74.08 }, 'Jersey City'],
  [{ lat: 40.31, lng: -3.73 }, 'Getafe'],
  [{ lat: -18.1, lng: -179.9 }, 'Nasinu'],
])('the nearest city to %j is %s', (position, expectedName) => {
  expect(findNearestCity(position).name).toBe(expectedName);
});
