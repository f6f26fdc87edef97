import { suggestCities } from '@/features/cities/suggestCities';

test.each([
  ['America/Montevideo', 'Montevideo'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Australia/Perth', 'Sydney'],
])('the first suggestion in %s is %s', (timeZone, expectedName) => {
  expect(suggestCities(timeZone)[0].city.name).toBe(expectedName);
});

test('a time zone that names no city gives no suggestion', () => {
  expect(suggestCities('UTC')).toEqual([]);
});
