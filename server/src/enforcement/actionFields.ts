import { parsePostcode } from '../text/postcodes.ts';
import type { EnforcementType } from './schemas.ts';

const TRAILING_POSTCODE =
  /\b([A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2})\W*(England|UK|United Kingdom)?\W*$/i;
const POUNDS = /^(?:£|GBP)? ?(\d{1,12}|[1-9]\d{0,2}(?:[, ]\d{3}){1,3})(?:\.(\d\d?))?$/i;
const NO_FINE_LABEL = /^(|n\/?a|none|null|-+|not published)$/i;

/** From the most serious to the least. They match the file's labels and the JSON's URIs. */
const TYPE_PATTERNS: [RegExp, EnforcementType][] = [
  [/court.?case|^prosecution$/i, 'court_case'],
  [/\bcaution/i, 'caution'],
  [/notice/i, 'notice'],
];

/** A blank or unfamiliar label is `unknown`, so that it is never shown as a conviction. */
export function parseActionType(label: string): EnforcementType {
  return TYPE_PATTERNS.find(([pattern]) => pattern.test(label))?.[1] ?? 'unknown';
}

export function extractPostcode(address: string): string | null {
  return parsePostcode(TRAILING_POSTCODE.exec(address)?.[1] ?? '');
}

/** Converts pounds to pence. Returns null, never 0, for a fine that is not published. */
export function parseFinePence(text: string): number | null | 'unreadable' {
  if (NO_FINE_LABEL.test(text)) return null;
  const [, pounds, pence = ''] = POUNDS.exec(text) ?? [];
  if (!pounds) return 'unreadable';
  return Number(pounds.replace(/\D/g, '') + pence.padEnd(2, '0'));
}
