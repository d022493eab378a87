import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNumberQuery } from '../../src/search/numberQuery.ts';

test.each([
  ['cbdu900412', 'CBDU900412'],
  ['Waste Carriers License No. CBDU 900412.', 'CBDU900412'],
  ['CBDU 900 412', 'CBDU900412'],
  ['CBDU900412 1 Canal Way', 'CBDU900412'],
  ['CBDU34485 0113 496 0000', 'CBDU34485'],
  ['(Licence WCR/R/9004417)', 'WCRR9004417'],
  ['SEPA registered EAS/R/9100290.', 'EASR9100290'],
  ['WCR/9AB12C', 'WCR9AB12C'],
  ['SCO/900123/CB', 'SCO900123CB'],
  ['pct-e-083', 'PCTE083'],
  ['CB/AF7003CS/A001', 'CBAF7003CSA001'],
])('"%s" is the number %s', (text, expectedKey) => {
  expect(parseNumberQuery(text)?.keyPrefix).toBe(expectedKey);
});

test.each(['Rochdale Skips', 'Scott Haulage', 'Sea View 2000', 'Rock 24 Ltd', 'A1', '365 Waste'])(
  '"%s" is not a number',
  (text) => {
    expect(parseNumberQuery(text)).toBeNull();
  },
);

test('digits after a label match every nation', () => {
  expect(parseNumberQuery('Licence No: 900412')).toMatchObject({ digits: '900412', nations: null });
});

test('no prefix, case or separator changes a digit', () => {
  fc.assert(
    fc.property(
      fc.mixedCase(fc.constantFrom('CBDU', 'CBDL', 'ROC UT', 'ROCLT', 'WCR/R', 'EAS/R', 'PCT-E')),
      fc.constantFrom('', ' ', '-', '/', ': '),
      fc.stringMatching(/^\d{1,7}$/),
      fc.constantFrom('', 'Licence no. '),
      (prefix, separator, digits, label) => {
        expect(parseNumberQuery(`${label}${prefix}${separator}${digits}.`)?.digits).toBe(digits);
      },
    ),
    { seed: 11, numRuns: 500 },
  );
});
