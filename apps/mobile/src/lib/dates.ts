import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

type DateInput = string | Date;

const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;
const MAX_DAYS_WITHOUT_YEAR = 180;

export function formatTime(date: DateInput): string {
  return format(date, 'HH:mm');
}

export function formatDate(date: DateInput): string {
  return format(date, 'd MMMM yyyy');
}

export function formatMonth(date: DateInput): string {
  return format(date, 'MMMM yyyy');
}

/** Short enough to share a line with a name. */
function formatShortDate(date: DateInput, now: Date): string {
  const isRecent = differenceInCalendarDays(now, date) <= MAX_DAYS_WITHOUT_YEAR;
  return format(date, isRecent || isSameYear(date, now) ? 'd MMM' : 'MMM yyyy');
}

/** "14:20" today, "Thu" within a week, otherwise "2 Jan". */
export function formatListTimestamp(date: DateInput, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) {
    return formatTime(date);
  }
  return dayCount < DAYS_PER_WEEK ? format(date, 'EEE') : formatShortDate(date, now);
}

/** "now", "12 min", "2 h", "1 d", and "2 Jan" from a week on. */
export function formatElapsedTime(date: DateInput, now = new Date()): string {
  const minutes = Math.floor((now.getTime() - new Date(date).getTime()) / MILLISECONDS_PER_MINUTE);
  if (minutes < 1) {
    return 'now';
  }
  if (minutes < MINUTES_PER_HOUR) {
    return `${minutes} min`;
  }
  if (minutes < MINUTES_PER_DAY) {
    return `${Math.floor(minutes / MINUTES_PER_HOUR)} h`;
  }
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  return days < DAYS_PER_WEEK ? `${days} d` : formatShortDate(date, now);
}

export function formatDayHeading(date: DateInput, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return isSameYear(date, now) ? format(date, 'd MMMM') : formatDate(date);
}
