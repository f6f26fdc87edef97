import { countCharacters, formatCount, formatList, getInitials, joinDetails } from '@/lib/text';

test.each([
  [0, '0 swaps'],
  [1, '1 swap'],
  [1234567, '1,234,567 swaps'],
])('formatCount(%i) is "%s"', (count, expected) => {
  expect(formatCount(count, 'swap')).toBe(expected);
});

test.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('formatList(%j) is "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each([
  ['Maya Okafor', 'MO'],
  ['  ana  de la Ruiz ', 'AR'],
  ['Homer', 'H'],
  ['𠮷田 花子', '𠮷花'],
  ['', ''],
])('getInitials("%s") is "%s"', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test('joinDetails omits absent values', () => {
  expect(joinDetails(['4.9', null, false, '', '~2 km'])).toBe('4.9 · ~2 km');
});

test('countCharacters counts a surrogate pair once', () => {
  expect(countCharacters('a📚')).toBe(2);
});
