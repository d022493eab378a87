import type { Nation } from '../ingest/schemas.ts';
import { buildNumberKey, extractNumberDigits } from '../text/registrationNumbers.ts';

/** Matches the carriers whose number has exactly these digits and starts with `keyPrefix`. */
export interface NumberQuery {
  digits: string;
  keyPrefix: string;
  /** Null matches every nation. */
  nations: Nation[] | null;
  /** Northern Ireland's two series overlap; this one is listed first. */
  preferredTier: 'upper' | 'lower';
}

/** Each format's prefix and serial. A space in a pattern stands for optional punctuation. */
const NUMBER_FORMATS: { pattern: string; nations: Nation[] }[] = [
  { pattern: 'C B D [UL]? {digits}', nations: ['ENG', 'WAL'] },
  { pattern: 'CB [A-Z]{2}\\d{4}[A-Z]{2}(?: [A-Z]\\d{3})?', nations: ['ENG', 'WAL'] },
  { pattern: '(?:EAS|WCR) R {digits}', nations: ['SCO'] },
  { pattern: 'WCR(?: (?=[A-Z]*\\d)|/)[A-Z\\d]{6}', nations: ['SCO'] },
  { pattern: '(?:SCO|SEA|SNO|SWE) \\d{6}(?:/?C?B)?', nations: ['SCO'] },
  { pattern: 'PCT [A-Z] {digits}', nations: ['SCO'] },
  { pattern: '(?:ROC (?:[UL] T)?|[UL]T) {digits}', nations: ['NI'] },
];

/** A short first group continues after a space ("900 412"); a long one is the whole serial. */
const DIGITS_PATTERN = '(?:\\d{5,8}|\\d{1,4}(?:[\\s-]\\d{1,4})?)';

const COMPILED_FORMATS = NUMBER_FORMATS.map(({ pattern, nations }) => {
  const source = pattern.replaceAll(' ', '[^A-Z\\d]{0,3}').replace('{digits}', DIGITS_PATTERN);
  return {
    wholeRegExp: new RegExp(`^${source}$`),
    embeddedRegExp: new RegExp(`(?<![A-Z\\d])${source}(?![A-Z\\d])`, 'i'),
    nations,
  };
});

const NUMBER_LABEL = /^(?:\W|waste|carriers?|licen[cs]e|reg(?:istration)?|number|no)+/i;

function buildNumberQuery(numberText: string, nations: Nation[] | null): NumberQuery {
  const key = buildNumberKey(numberText);
  const digits = extractNumberDigits(key);
  const matchesDigitsOnly = key === digits || nations?.[0] === 'NI';
  return {
    digits,
    // "CBD900412" omits the tier letter, which comes before the digits.
    keyPrefix: matchesDigitsOnly ? '' : key.replace(/^CBD\d+$/, 'CBD'),
    nations,
    preferredTier: /^(ROC)?LT/.test(key) ? 'lower' : 'upper',
  };
}

interface FoundNumber {
  query: NumberQuery;
  /** The part of the input that is the number. */
  text: string;
}

/** Finds a registration number that has a known prefix, alone or inside pasted text. */
export function findPrefixedNumber(text: string): FoundNumber | null {
  const key = buildNumberKey(text);
  for (const { wholeRegExp, embeddedRegExp, nations } of COMPILED_FORMATS) {
    const numberText = wholeRegExp.test(key) ? text : embeddedRegExp.exec(text)?.[0];
    if (numberText) return { query: buildNumberQuery(numberText, nations), text: numberText };
  }
  return null;
}

/** Returns null unless `text` holds a number with a known prefix or consists of digits. */
export function parseNumberQuery(text: string): NumberQuery | null {
  const prefixedNumber = findPrefixedNumber(text);
  if (prefixedNumber) return prefixedNumber.query;
  const unlabelledText = text.replace(NUMBER_LABEL, '');
  const isDigitsOnly = /\d/.test(unlabelledText) && !/\p{L}/u.test(unlabelledText);
  return isDigitsOnly ? buildNumberQuery(unlabelledText, null) : null;
}

/** Reads `text` as a number in a format that is not listed here, since formats keep widening. */
export function parseUnlistedNumber(text: string): NumberQuery | null {
  return /\d$/.test(buildNumberKey(text)) ? buildNumberQuery(text, null) : null;
}
