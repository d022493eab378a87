import { expect, test } from 'vitest';
import { buildRegisterCsv, ingestContent, loadRegister } from '../support/registers.ts';
import type { RegisterRow } from '../support/registers.ts';
import { buildWorkbook } from '../support/tableFiles.ts';
import { createTestServer } from '../support/testServer.ts';
import { findCarrier } from './storedData.ts';

const { services, pool } = await createTestServer();

test.each<[string, RegisterRow, object]>([
  [
    'splits a trading name from the legal name',
    { name: 'Jo Moss trading as Moss Clearance' },
    { name: 'Jo Moss', tradingName: 'Moss Clearance' },
  ],
  ['keeps quotes and backslashes', { name: '"A\\N" \\. Ltd' }, { name: '"A\\N" \\. Ltd' }],
  ['normalises a postcode', { postcode: 'ls102ru' }, { postcode: 'LS10 2RU' }],
  ['drops a foreign postcode', { postcode: 'D02 X285' }, { postcode: null }],
  ['takes a blank tier from the number', { tier: '' }, { tier: 'upper' }],
  ['prefers the tier column to the number', { tier: 'Lower Tier' }, { tier: 'lower' }],
  ['does not guess an unknown tier', { tier: 'Provisional' }, { tier: 'unknown' }],
  [
    'finds activities by word',
    { activities: 'Broker Dealer' },
    { activities: ['broker', 'dealer'] },
  ],
  ['does not read a denial as an activity', { activities: 'Non-carrier' }, { activities: [] }],
  ['infers a company from its suffix', { name: 'Moss LLP' }, { businessType: 'company' }],
  ['infers no type from a plain name', { name: 'Jo Moss' }, { businessType: 'unknown' }],
  ["restores a company number's zeros", { companyNumber: '345678' }, { companyNumber: '00345678' }],
  [
    'ignores a company number on a sole trader',
    { name: 'Jo Moss', businessType: 'Sole trader', companyNumber: '01234567' },
    { businessType: 'sole_trader', companyNumber: null },
  ],
  ['reads "N/A" as no expiry date', { expiryDate: 'N/A' }, { expiryDate: null }],
  ['lets "Expired" override a future date', { status: 'Expired' }, { regStatus: 'lapsed' }],
  ['reads "Revoked" as revoked', { status: 'REVOKED' }, { regStatus: 'revoked' }],
  ['does not read "Suspended" as current', { status: 'Suspended' }, { regStatus: 'removed' }],
  ['does not read "Surrendered" as revoked', { status: 'Surrendered' }, { regStatus: 'removed' }],
  [
    'does not let "Active" override a past date',
    { status: 'Active', expiryDate: '10/01/2027' },
    { regStatus: 'lapsed' },
  ],
])('%s', async (_behaviour, row, expectedFields) => {
  await loadRegister(services, 'ENG', [row]);

  expect(await findCarrier(pool)).toMatchObject(expectedFields);
});

test.each<[string, RegisterRow]>([
  ['Invalid expiryDate "31/02/2027" at line 3', { expiryDate: '31/02/2027' }],
  ['Invalid status "Not active" at line 3', { status: 'Not active' }],
  ['Invalid regNumber "" at line 3', { regNumber: '' }],
  ['Invalid regNumber "9.00E+05" at line 3', { regNumber: '9.00E+05' }],
  ['Invalid name "" at line 3', { name: '' }],
  ['at line 3: expected at most 300 characters', { name: 'x'.repeat(301) }],
])('skips a row and reports: %s', async (expectedMessage, row) => {
  const content = buildRegisterCsv('ENG', [{}, row]);

  const report = await ingestContent(services, content, { source: 'ENG' });

  expect(report).toMatchObject({
    counts: { rows: 2, invalid: 1, added: 1 },
    invalidRowMessages: [expect.stringContaining(expectedMessage)],
  });
});

test('keeps two Northern Irish registrations with the same bare digits apart by tier', async () => {
  await loadRegister(services, 'NI', [
    { regNumber: '11325', tier: 'Upper' },
    { regNumber: '11325', tier: 'Lower' },
  ]);

  expect((await findCarrier(pool, 'NI-ROCUT11325'))?.regNumber).toBe('ROC UT 11325');
  expect((await findCarrier(pool, 'NI-ROCLT11325'))?.regNumber).toBe('ROC LT 11325');
});

test('keeps Welsh numbers that differ by a leading zero apart', async () => {
  const rows = [{ regNumber: 'CBDU034485' }, { regNumber: 'CBDU34485' }];

  expect((await loadRegister(services, 'WAL', rows)).counts.added).toBe(2);
});

test.each([
  ['EAS/R/9100290', 'Transporting waste', 'upper'],
  ['EAS/R/9100290', 'Transporting your own waste', 'lower'],
  ['EAS/R/9100290', '', 'unknown'],
  ['PCT-E-083', '', 'lower'],
])('gives Scottish %s with activity "%s" the tier %s', async (regNumber, activities, tier) => {
  await loadRegister(services, 'SCO', [{ regNumber, activities, tier: null }]);

  expect((await pool.query('SELECT tier FROM carriers')).rows).toEqual([{ tier }]);
});

test.each([
  ['PCT-E-083', '', '2027-04-01'],
  ['PCT-E-083', '2029-03-04', '2027-04-01'],
  ['PCT-E-083', '2027-02-01', '2027-02-01'],
  ['WCR/R/9004417', '2029-03-04', '2029-03-04'],
])('gives Scottish %s with expiry "%s" the date %s', async (regNumber, expiryDate, expected) => {
  await loadRegister(services, 'SCO', [{ regNumber, expiryDate }]);

  expect((await pool.query('SELECT expiry_date FROM carriers')).rows).toEqual([
    { expiry_date: expected },
  ]);
});

test('loads a registration that is listed twice once', async () => {
  const row = { regNumber: 'CBDU90001', name: 'Moss Ltd' };

  const report = await loadRegister(services, 'ENG', [row, { ...row, address: 'Second depot' }]);

  expect(report.counts).toEqual({ rows: 2, invalid: 0, added: 1, updated: 0, removed: 0 });
});

test('loads a workbook with a title row, numeric cells and date cells', async () => {
  const workbook = buildWorkbook({
    Register: [
      ['Registered carriers'],
      ['Registration Number', 'Business Name', 'Tier', 'Expiry Date'],
      [11325, 'Lough Skips Ltd', 'Upper', { serial: 46568 }],
    ],
  });

  await ingestContent(services, workbook, { source: 'NI' });

  expect((await findCarrier(pool, 'NI-ROCUT11325'))?.expiryDate).toBe('2027-06-30');
});
