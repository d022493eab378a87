import type { Carrier, Nation, RegStatus } from '../api/types';
import { countDaysBetween, formatDate } from './dates';
import { formatCount } from './text';

/** Ages the server's status to `today`, so that a cached carrier lapses offline. */
export function getRegStatus(carrier: Carrier, today: string, leadDays: number): RegStatus {
  const { regStatus, expiryDate } = carrier;
  if (regStatus !== 'current' && regStatus !== 'expiring') return regStatus;
  if (expiryDate === null) return 'current';
  const remainingDays = countDaysBetween(today, expiryDate);
  if (remainingDays < 0) return 'lapsed';
  return remainingDays <= leadDays ? 'expiring' : 'current';
}

/** The Environment Agency counts the expiry date itself as expired; the other regulators do not. */
export function isExpiredOn(date: string, expiryDate: string, nation: Nation): boolean {
  return nation === 'ENG' ? date >= expiryDate : date > expiryDate;
}

/** Null if the register file is recent enough to show whether the registration was renewed. */
export function describePossibleRenewal(
  nation: Nation,
  expiryDate: string,
  sourceDate: string,
): string | null {
  return isExpiredOn(sourceDate, expiryDate, nation)
    ? null
    : `It may have renewed since ${formatDate(sourceDate)}.`;
}

/** "412 days to expiry". Null if the registration has ended or has no expiry date. */
export function describeDaysToExpiry(carrier: Carrier, today: string): string | null {
  const { expiryDate } = carrier;
  if (expiryDate === null || getRegStatus(carrier, today, 0) !== 'current') return null;
  return `${formatCount(countDaysBetween(today, expiryDate), 'day')} to expiry`;
}
