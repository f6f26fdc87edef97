import { formatMeetingTime } from '@/features/exchanges/meetings/meetingTime';

test("a meeting shows its city's wall clock", () => {
  expect(formatMeetingTime('2027-03-28T18:00')).toBe('28 March at 18:00');
});
