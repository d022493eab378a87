import { formatInTimeZone } from 'date-fns-tz';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCalendarDate } from '../../src/ingest/dates.ts';

const FORMATS = [
  'yyyy-MM-dd',
  'yyyy/MM/dd',
  'yyyyMMdd',
  "yyyy-MM-dd'T'HH:mm:ss",
  'dd/MM/yyyy',
  'd/M/yyyy HH:mm',
  'dd.MM.yyyy',
  'd MMMM yyyy',
  'do MMM yyyy',
  'dd-MMM-yy',
  'MMMM d, yyyy',
];

test('reads any date in any supported format', () => {
  const date = fc.date({ min: new Date('1990'), max: new Date('2070'), noInvalidDate: true });
  const property = fc.property(date, fc.constantFrom(...FORMATS), (instant, format) => {
    const text = formatInTimeZone(instant, 'UTC', format);

    expect(parseCalendarDate(text)).toBe(instant.toISOString().slice(0, 10));
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('returns null or a real date for any digits and separators', () => {
  const text = fc.stringMatching(/^\d{1,4}[-/. ]?\d{1,2}[-/. ]?\d{1,4}$/);
  const property = fc.property(text, (input) => {
    const date = parseCalendarDate(input);

    expect(date === null || new Date(date).toISOString().startsWith(date)).toBe(true);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  ['a spreadsheet serial number', '46568', '2027-06-30'],
  ['a London midnight in summer, written in UTC', '2027-06-30T23:00:00Z', '2027-07-01'],
  ['an instant before the clocks go forward', '2027-03-27T23:30:00Z', '2027-03-27'],
  ['an instant after the clocks go back', '2027-10-31T23:30:00Z', '2027-10-31'],
  ['the British abbreviation of September', '3 Sept 2027', '2027-09-03'],
])('reads %s', (_case, text, expectedDate) => {
  expect(parseCalendarDate(text)).toBe(expectedDate);
});

test.each(['31/02/2027', '02/13/2027', '01/02/27', '2027-03-1', '2027', 'June 2027', '0', '####'])(
  'does not guess what "%s" means',
  (text) => {
    expect(parseCalendarDate(text)).toBeNull();
  },
);
