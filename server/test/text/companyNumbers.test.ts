import { expect, test } from 'vitest';
import { parseCompanyNumber } from '../../src/text/companyNumbers.ts';

test.each([
  ['90412', '00090412'],
  ['sc 9041', 'SC009041'],
  ['IP90412R', 'IP90412R'],
])('"%s" is padded to %s', (text, expectedNumber) => {
  expect(parseCompanyNumber(text)).toBe(expectedNumber);
});

test.each(['', 'N/A', '00000000', '123456789'])('"%s" is not a company number', (text) => {
  expect(parseCompanyNumber(text)).toBeNull();
});
