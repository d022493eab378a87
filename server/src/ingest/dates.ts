import { format, isValid, parse, parseISO } from 'date-fns';
import { addCalendarDays, formatLondonDate } from '../clock.ts';
import { memoize } from './memoize.ts';
import { InvalidValueError, RejectionError } from './rejections.ts';

const SPREADSHEET_EPOCH = '1899-12-30';
/** Serial numbers from 1982 to 2091. */
const SPREADSHEET_SERIAL = /^[3-6]\d{4}(\.\d+)?$/;
const INSTANT = /^\d{4}-\d\d-\d\d[T ].*(Z|[+-]\d\d(:?\d\d)?)$/;
const TIME_SUFFIX = /[T ,]+\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)?$/i;
const NUMERIC_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})\b/;
const MONTH_COUNT = 12;
/** A two-digit year is read as the year within 50 of this one. */
const REFERENCE_DATE = new Date(2030, 0, 1);

/**
 * date-fns formats by the shape of the text, once its separators are spaces. A two-digit year needs
 * a month name: 01/02/20 may be year first, or a date that was cut short.
 */
const FORMATS: [RegExp, string][] = [
  [/^\d{4} (\d\d \d\d|\d \d\d?)$/, 'yyyy M d'],
  [/^\d\d? \d\d? \d{4}$/, 'd M yyyy'],
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d\d? [a-z]+ \d{4}$/, 'd MMMM yyyy'],
  [/^\d\d? [a-z]+ \d\d$/, 'd MMMM yy'],
  [/^[a-z]+ \d\d? \d{4}$/, 'MMMM d yyyy'],
];

/** Returns the ISO calendar date, or null if `text` is not a day-first or unambiguous date. */
export function parseCalendarDate(text: string): string | null {
  if (SPREADSHEET_SERIAL.test(text)) return addCalendarDays(SPREADSHEET_EPOCH, parseInt(text, 10));
  if (INSTANT.test(text)) {
    const instant = parseISO(text);
    return isValid(instant) ? formatLondonDate(instant) : null;
  }
  const words = text
    .replace(TIME_SUFFIX, '')
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/[-/., ]+/g, ' ');
  const [, dateFormat] = FORMATS.find(([shape]) => shape.test(words)) ?? [];
  if (!dateFormat) return null;
  const date = parse(words, dateFormat, REFERENCE_DATE);
  return isValid(date) && date.getFullYear() >= 1000 ? format(date, 'yyyy-MM-dd') : null;
}

interface DateParser {
  parseDate: (field: string, text: string) => string | null;
  /** Throws if the file's dates are month first, since those up to the 12th were misread. */
  rejectMonthFirstDates: () => void;
}

/** Creates the parser for one file, which repeats a few thousand dates many times. */
export function createDateParser(): DateParser {
  const counts = { dayFirst: 0, monthFirst: 0, ambiguous: 0 };
  let monthFirstExample = '';

  function recordFieldOrder(text: string): void {
    const [, first, second] = NUMERIC_DATE.exec(text) ?? [];
    if (!first) return;
    if (Number(first) > MONTH_COUNT) counts.dayFirst += 1;
    else if (Number(second) <= MONTH_COUNT) counts.ambiguous += 1;
    else {
      counts.monthFirst += 1;
      monthFirstExample ||= text;
    }
  }

  const parseDistinctDate = memoize((text) => {
    recordFieldOrder(text);
    return parseCalendarDate(text);
  });

  function parseDate(field: string, text: string): string | null {
    if (text === '') return null;
    const date = parseDistinctDate(text);
    if (date !== null) return date;
    throw new InvalidValueError(field, text, 'a day-first date with a four-digit year');
  }

  function rejectMonthFirstDates(): void {
    if (counts.ambiguous === 0 || counts.monthFirst <= counts.dayFirst) return;
    throw new RejectionError(
      `The dates are month first ("${monthFirstExample}"): expected DD/MM/YYYY or YYYY-MM-DD.`,
    );
  }

  return { parseDate, rejectMonthFirstDates };
}
