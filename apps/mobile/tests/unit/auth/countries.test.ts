import { getDefaultCountryCode, searchCountries } from '@/features/auth/countries';

test.each([
  ['es-UY', 'UY'],
  ['zh-Hant-TW', 'TW'],
  ['es-419', 'US'],
  ['fr', 'US'],
])('the default country of locale %s is %s', (locale, expected) => {
  expect(getDefaultCountryCode(locale)).toBe(expected);
});

test.each(['urug', 'URUGUAY', '598', '+598'])('"%s" finds Uruguay', (query) => {
  expect(searchCountries(query)).toEqual([{ code: 'UY', name: 'Uruguay', callingCode: '+598' }]);
});
