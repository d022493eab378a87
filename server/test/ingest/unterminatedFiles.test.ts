import { expect, test } from 'vitest';
import { findLatestEnforcement } from '../../src/enforcement/enforcementQueries.ts';
import { ingestContent } from '../support/registers.ts';
import { createTestServer } from '../support/testServer.ts';
import { findCarrier } from './storedData.ts';

const { services, pool } = await createTestServer();

const CELLS = { 'Reg No': 'CBDU90001', Name: 'Moss Ltd', 'Expiry Date': '2029-06-30' };

/** Loads a file whose last row ends in `lastCell`, with no line break after it. */
function ingestUnterminated(lastColumn: string, lastCell: string) {
  const cells = Object.entries(CELLS).filter(([column]) => column !== lastColumn);
  const header = [...cells.map(([column]) => column), lastColumn].join();
  const row = [...cells.map(([, cell]) => cell), lastCell].join();
  return ingestContent(services, `${header}\n${row}`, { source: 'ENG' });
}

test.each([
  ['Reg No', 'CBDU9000'],
  ['Name', 'Moss Sk'],
  ['Expiry Date', '30 Jun 20'],
  ['Expiry Date', '2029-6-3'],
  ['Expiry Date', '2029-06-3'],
])('a last row whose %s may be cut short to "%s" is invalid', async (column, cell) => {
  const report = await ingestUnterminated(column, cell);

  expect(report.invalidRowMessages).toEqual([expect.stringContaining(`"${cell}" at line 2`)]);
});

test.each([
  ['Company Number', '0123456', { companyNumber: null }],
  ['Trading Name', 'Moss Sk', { tradingName: null }],
])('a last row whose %s may be cut short loads without it', async (column, cell, expected) => {
  const report = await ingestUnterminated(column, cell);

  expect(await findCarrier(pool)).toMatchObject(expected);
  expect(report.ignoredValueMessages).toEqual([expect.stringContaining(`"${cell}" at line 2`)]);
});

test.each([
  ['Name', 'Moss Skips Ltd', { name: 'Moss Skips Ltd' }],
  ['Expiry Date', '30/06/2029', { expiryDate: '2029-06-30' }],
  ['Expiry Date', '', { expiryDate: null }],
  ['Company Number', '01234567', { companyNumber: '01234567' }],
  ['Postcode', 'LS10 2RU', { postcode: 'LS10 2RU' }],
])('a last row whose %s is the complete "%s" loads', async (column, cell, expected) => {
  await ingestUnterminated(column, cell);

  expect(await findCarrier(pool)).toMatchObject(expected);
});

test('an action whose fine may be cut short loads without it', async () => {
  const content = 'Offender,Address,Action Date,Action Type,Fine\nMoss Ltd,,2026-09-14,Caution,40';

  await ingestContent(services, content, { source: 'enforcement' });

  expect(await findLatestEnforcement(pool, 1)).toMatchObject([{ fineGbpPence: null }]);
});
