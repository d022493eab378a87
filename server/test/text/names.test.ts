import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { splitSearchWords } from '../../src/search/searchWords.ts';
import { buildLegalNameKey, hasCorporateSuffix, splitBusinessName } from '../../src/text/names.ts';

const SEEDED = { seed: 11, numRuns: 200 };
const nameArbitrary = fc
  .array(fc.stringMatching(/^[a-zA-Zéŵ0-9&'.-]{1,10}$/), { minLength: 1, maxLength: 6 })
  .map((words) => words.join(' '));

describe('buildLegalNameKey', () => {
  test.each([
    ['Hollis & Sons Limited', 'HOLLIS AND SONS LTD.'],
    ['O’Rourke Haulage Ltd', 'orourke  haulage limited'],
    ['Tŷ Gwyn Cyf', 'Ty Gwyn Cyfyngedig'],
    ['The Skip Company Ltd', 'Skip Co. Limited (The)'],
    ['Tern Point Public Limited Company', 'Tern Point P.L.C.'],
  ])('"%s" equals "%s"', (left, right) => {
    expect(buildLegalNameKey(left)).toBe(buildLegalNameKey(right));
  });

  test('a person differs from the company that bears their name', () => {
    expect(buildLegalNameKey('Owen Pryce')).not.toBe(buildLegalNameKey('Owen Pryce Ltd'));
  });

  test('case and surrounding spaces never change the key', () => {
    fc.assert(
      fc.property(nameArbitrary, (name) => {
        expect(buildLegalNameKey(`  ${name.toUpperCase()} `)).toBe(buildLegalNameKey(name));
      }),
      SEEDED,
    );
  });
});

describe('splitSearchWords', () => {
  test('initials form one word however they are punctuated', () => {
    expect(splitSearchWords('J. & B. Skips Ltd')).toEqual(['jb', 'skips']);
  });

  test('any text yields words of letters and digits only', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(splitSearchWords(text).join('')).toMatch(/^[\p{L}\p{N}]*$/u);
      }),
      SEEDED,
    );
  });
});

describe('hasCorporateSuffix', () => {
  test.each(['Tern Point Ltd.', 'Tern Point L.L.P.', 'Ailgylchu Môn Cyf'])(
    '"%s" has one',
    (name) => {
      expect(hasCorporateSuffix(name)).toBe(true);
    },
  );

  test.each(['Owen Pryce', 'Pryce & Co', 'Limited Edition Skips'])('"%s" has none', (name) => {
    expect(hasCorporateSuffix(name)).toBe(false);
  });
});

describe('splitBusinessName', () => {
  test.each([
    'Owen Pryce trading as OP Skips',
    'Owen Pryce T/A OP Skips',
    'Owen Pryce (t/a OP Skips)',
  ])('splits "%s"', (name) => {
    expect(splitBusinessName(name)).toEqual({ legalName: 'Owen Pryce', tradingName: 'OP Skips' });
  });

  test('keeps a name whose words only start with "trading as"', () => {
    expect(splitBusinessName('Tern Trading Associates').tradingName).toBeNull();
  });
});
