import { formatDayHeading, formatElapsedTime, formatListTimestamp } from '@/lib/dates';

// Timestamps without an offset are local, so the cases hold in every time zone.
const NOW = new Date('2027-01-10T15:00:00');

test.each([
  ['2027-01-10T00:05:00', '00:05'],
  ['2027-01-09T23:59:00', 'Sat'],
  ['2027-01-03T12:00:00', '3 Jan'],
  ['2026-12-30T12:00:00', '30 Dec'],
  ['2026-03-30T12:00:00', 'Mar 2026'],
])('formatListTimestamp(%s) is "%s"', (date, expected) => {
  expect(formatListTimestamp(date, NOW)).toBe(expected);
});

test.each([
  ['2027-01-10T15:02:00', 'now'],
  ['2027-01-10T14:59:30', 'now'],
  ['2027-01-10T14:48:00', '12 min'],
  ['2027-01-10T12:30:00', '2 h'],
  ['2027-01-09T14:00:00', '1 d'],
  ['2027-01-02T14:00:00', '2 Jan'],
])('formatElapsedTime(%s) is "%s"', (date, expected) => {
  expect(formatElapsedTime(date, NOW)).toBe(expected);
});

test.each([
  ['2027-01-10T01:00:00', 'Today'],
  ['2027-01-09T23:00:00', 'Yesterday'],
  ['2027-01-02T12:00:00', '2 January'],
  ['2026-12-30T12:00:00', '30 December 2026'],
])('formatDayHeading(%s) is "%s"', (date, expected) => {
  expect(formatDayHeading(date, NOW)).toBe(expected);
});
