import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

// A "date" is an ISO calendar date (YYYY-MM-DD). An "instant" is a Date or an ISO UTC timestamp.
type Instant = Date | string;

const LONDON = 'Europe/London';
const ISO_DATE_FORMAT = 'yyyy-MM-dd';

// `formatInTimeZone` is an hour out for a time that the phone's own zone skips at a clock change.
const londonTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: LONDON,
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export function getLondonDate(instant: Instant): string {
  // London is at most an hour ahead of UTC. Skipping Intl matters: each saved row needs this date.
  const utcDate = new Date(instant);
  if (utcDate.getUTCHours() < 23) return utcDate.toISOString().slice(0, ISO_DATE_FORMAT.length);
  return formatInTimeZone(instant, LONDON, ISO_DATE_FORMAT);
}

export function getNextLondonMidnight(instant: Instant): Date {
  return fromZonedTime(`${addCalendarDays(getLondonDate(instant), 1)}T00:00:00`, LONDON);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), ISO_DATE_FORMAT);
}

export function subtractCalendarMonths(date: string, monthCount: number): string {
  return format(subMonths(parseISO(date), monthCount), ISO_DATE_FORMAT);
}

/** "4 Mar 2029" */
export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** "4 Mar" */
export function formatShortDate(date: string): string {
  return format(parseISO(date), 'd MMM');
}

/** "Today", "Yesterday" or "4 Mar 2029" */
export function formatRelativeDate(date: string, today: string): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return 'Today';
  return ageDays === 1 ? 'Yesterday' : formatDate(date);
}

/** "06:10", in UK time. */
export function formatTime(instant: Instant): string {
  return londonTimeFormat.format(new Date(instant));
}

/** "4 Mar 2029 at 06:10", in UK time. */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(getLondonDate(instant))} at ${formatTime(instant)}`;
}

/** "today at 06:10", "yesterday at 06:10" or "4 Mar 2029 at 06:10", in UK time. */
export function formatRelativeDateTime(instant: Instant, today: string): string {
  const ageDays = countDaysBetween(getLondonDate(instant), today);
  if (ageDays === 0) return `today at ${formatTime(instant)}`;
  return ageDays === 1 ? `yesterday at ${formatTime(instant)}` : formatDateTime(instant);
}
