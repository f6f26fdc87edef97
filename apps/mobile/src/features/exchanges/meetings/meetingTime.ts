import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A local time is the wall clock of the exchange's city, as in "2027-03-28T18:00". The server
// converts it to and from UTC, so the app needs no time zone data.
const DATE_LENGTH = 'yyyy-MM-dd'.length;
const LOCAL_TIME_LENGTH = 'yyyy-MM-ddTHH:mm'.length;

/** The date and time picker edits in this zone, in which a Date's fields equal the local time. */
export const PICKER_TIME_ZONE = 'UTC';

export function formatLocalDate(localTime: string, pattern: string): string {
  return format(parseISO(localTime.slice(0, DATE_LENGTH)), pattern);
}

export function formatLocalClock(localTime: string): string {
  return localTime.slice(DATE_LENGTH + 1, LOCAL_TIME_LENGTH);
}

export function formatMeetingTime(localTime: string): string {
  return `${formatLocalDate(localTime, 'd MMMM')} at ${formatLocalClock(localTime)}`;
}

export function formatTimeZone(timeZone: string): string {
  const cityName = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return `${cityName} time`;
}

export function buildLocalTime(daysFromToday: number, clock: string): string {
  return `${format(addDays(new Date(), daysFromToday), 'yyyy-MM-dd')}T${clock}`;
}

export function convertToPickerDate(localTime: string): Date {
  return new Date(`${localTime}:00Z`);
}

export function convertToLocalTime(pickerDate: Date): string {
  return pickerDate.toISOString().slice(0, LOCAL_TIME_LENGTH);
}
