import { expect, test } from 'vitest';
import { findHeader, getCell } from '../../src/tables/header.ts';

const ALIASES = { name: ['Business Name', 'Name'], postcode: ['Postcode'] };

function buildRows(...table: string[][]) {
  return table.map((cells, index) => ({ rowNumber: index + 1, cells }));
}

test('finds the header beneath title rows', () => {
  const rows = buildRows(['Name', 'Carrier export'], ['Postcode', 'Name'], ['LS1 1AA', 'Acme']);

  expect(findHeader(rows, ALIASES)?.rowNumber).toBe(2);
});

test('ignores case, spacing and punctuation in header names', () => {
  const header = findHeader(buildRows([' POST CODE', 'business_name*']), ALIASES);

  expect(header?.columnIndexes).toEqual({ postcode: 0, name: 1 });
});

test('prefers the earlier alias of a field', () => {
  const header = findHeader(buildRows(['Name', 'Business Name']), ALIASES);

  expect(header?.columnIndexes).toEqual({ name: 1 });
});

test('returns null for a table without a header', () => {
  expect(findHeader(buildRows(['Acme Ltd'], ['Beta Ltd']), ALIASES)).toBeNull();
});

test('reads a cell without invisible characters or irregular spacing', () => {
  const row = { rowNumber: 1, cells: [' Ac\u200Bme\u00A0 Skips\nLtd '] };

  expect(getCell(row, 0)).toBe('Acme Skips Ltd');
});

test('reads full-width letters and digits as ordinary ones', () => {
  expect(getCell({ rowNumber: 1, cells: ['ＣＢＤＵ９００４１２'] }, 0)).toBe('CBDU900412');
});
