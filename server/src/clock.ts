import { formatInTimeZone } from 'date-fns-tz';

export const LONDON_TIME_ZONE = 'Europe/London';
const MILLISECONDS_PER_DAY = 86_400_000;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function formatLondonDate(instant: Date): string {
  return formatInTimeZone(instant, LONDON_TIME_ZONE, 'yyyy-MM-dd');
}

/** Returns the ISO calendar date in London. */
export function getToday(clock: Clock): string {
  return formatLondonDate(clock.now());
}

/** Adds `dayCount` to an ISO calendar date. The arithmetic is in UTC, which has no clock changes. */
export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}
