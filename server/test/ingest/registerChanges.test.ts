import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { deleteUnlistedCarriers } from '../../src/ingest/deleteUnlistedCarriers.ts';
import { buildRegisterCsv, ingestContent, loadRegister } from '../support/registers.ts';
import type { RegisterRow } from '../support/registers.ts';
import { createTestServer, TODAY } from '../support/testServer.ts';
import { dumpRegister, findCarrier } from './storedData.ts';

const { services, pool, setTime } = await createTestServer();

const PREVIOUS_FILE = { sourceDate: '2027-01-03' };
const OTHER_ROW = { regNumber: 'CBDU90002', name: 'Other Ltd' };

async function listChanges() {
  const { changes } = await dumpRegister(pool);
  return changes.map((change) => [change.kind, change.previous_value, change.new_value]);
}

async function loadThenRemove(row: RegisterRow) {
  await loadRegister(services, 'ENG', [row, OTHER_ROW], PREVIOUS_FILE);
  await loadRegister(services, 'ENG', [OTHER_ROW]);
}

describe('a row that vanishes', () => {
  test('is removed if its expiry date is ahead, and was last seen in the previous file', async () => {
    await loadThenRemove({ expiryDate: '2028-01-01' });

    expect(await findCarrier(pool)).toMatchObject({
      regStatus: 'removed',
      lastSeenDate: PREVIOUS_FILE.sourceDate,
    });
  });

  test('is lapsed if its expiry date has arrived', async () => {
    await loadThenRemove({ expiryDate: TODAY });

    expect((await findCarrier(pool))?.regStatus).toBe('lapsed');
  });

  test('is listed again when it returns, and is not new', async () => {
    await loadThenRemove({});

    await loadRegister(services, 'ENG', [{}, OTHER_ROW]);

    expect(await findCarrier(pool)).toMatchObject({ regStatus: 'current', lastSeenDate: null });
    expect((await listChanges()).map(([kind]) => kind)).toEqual(['removed', 'listed_again']);
  });

  test.each([
    ['kept for 365 days', '2028-01-03', 0],
    ['deleted after that', '2028-01-04', 1],
  ])('is %s', async (_behaviour, date, expectedCount) => {
    await loadThenRemove({});
    setTime(`${date}T09:00:00Z`);

    expect(await deleteUnlistedCarriers(services)).toBe(expectedCount);
  });
});

describe('the change history', () => {
  test('is empty after a first load', async () => {
    await loadRegister(services, 'ENG', [{}, { status: 'Revoked' }]);

    expect(await listChanges()).toEqual([]);
  });

  test("dates a new number with its file's date", async () => {
    await loadRegister(services, 'ENG', [{}], PREVIOUS_FILE);

    await loadRegister(services, 'ENG', [{}, {}], { sourceDate: '2027-01-05' });

    expect((await dumpRegister(pool)).changes).toMatchObject([
      { carrier_id: 'ENG-CBDU90002', kind: 'first_seen', change_date: '2027-01-05' },
    ]);
  });

  test.each<[string, string | null, string | null, RegisterRow]>([
    ['renewed', '2029-06-30', '2032-06-30', { expiryDate: '2032-06-30' }],
    ['expiry_changed', '2029-06-30', '2028-01-01', { expiryDate: '2028-01-01' }],
    ['expiry_changed', '2029-06-30', null, { expiryDate: null }],
    ['name_changed', 'Example Haulage 1 Ltd', 'Moss Ltd', { name: 'Moss Ltd' }],
    ['tier_changed', 'upper', 'lower', { tier: 'Lower' }],
    ['activities_changed', 'carrier,broker,dealer', 'broker', { activities: 'Broker' }],
    ['revoked', null, null, { status: 'Revoked' }],
    ['removed', null, null, { status: 'Ceased' }],
  ])('records %s from %s to %s', async (kind, previousValue, newValue, row) => {
    await loadRegister(services, 'ENG', [{}], PREVIOUS_FILE);

    await loadRegister(services, 'ENG', [row]);

    expect(await listChanges()).toEqual([[kind, previousValue, newValue]]);
  });

  test('records nothing for a new address or another spelling of the name', async () => {
    await loadRegister(services, 'ENG', [{ name: 'Moss Ltd' }], PREVIOUS_FILE);

    await loadRegister(services, 'ENG', [{ name: 'MOSS LIMITED', address: '2 New Road' }]);

    expect((await findCarrier(pool))?.address).toBe('2 New Road');
    expect(await listChanges()).toEqual([]);
  });
});

describe('a carrier keeps its previous state', () => {
  const header = 'Business Name,Registration Number,Expiry Date\nOther Ltd,CBDU90002,2029-06-30\n';

  test.each([
    ['its expiry date is invalid', 'Moss Ltd,CBDU90001,soon'],
    ['its number is blank', 'Moss Ltd,,2030-01-01'],
    ['an unquoted comma shifts its cells', 'Moss, Ltd,CBDU90001,2030-01-01'],
    ['its row is too short', 'Moss Ltd,CBDU90001'],
    ['its two rows disagree', 'Moss Ltd,CBDU90001,2030-01-01\nMoss Ltd,CBDU90001,2026-01-01'],
  ])('when %s', async (_case, lines) => {
    await loadRegister(services, 'ENG', [{ name: 'Moss Ltd' }, OTHER_ROW], PREVIOUS_FILE);
    const expectedCarrier = await findCarrier(pool);

    const report = await ingestContent(services, `${header}${lines}\n`, { source: 'ENG' });

    expect(report.outcome).toBe('applied');
    expect(report.invalidRowMessages[0]).toContain('at line 3');
    expect(await findCarrier(pool)).toEqual(expectedCarrier);
  });

  test("when another nation's file is loaded", async () => {
    await loadRegister(services, 'ENG', [{}]);
    await loadRegister(services, 'WAL', [{}, OTHER_ROW]);

    await loadRegister(services, 'WAL', [OTHER_ROW]);

    expect((await findCarrier(pool))?.regStatus).toBe('current');
  });
});

test('ingesting a file twice changes nothing', async () => {
  const row = fc.record({
    regNumber: fc.integer({ min: 1, max: 12 }).map((digits) => `CBDU${digits}`),
    name: fc.string({ unit: 'grapheme' }),
    address: fc.string(),
    tier: fc.constantFrom('Upper', 'Lower', ''),
    expiryDate: fc.constantFrom('', '2026-01-01', '30/06/2029', 'invalid'),
    status: fc.constantFrom('', 'Active', 'Revoked', 'Ceased'),
  });
  const property = fc.asyncProperty(fc.array(row), async (rows) => {
    const content = buildRegisterCsv('ENG', [{}, ...rows]);
    await ingestContent(services, content, { source: 'ENG' });
    const expectedData = await dumpRegister(pool);

    const report = await ingestContent(services, content, { source: 'ENG' });

    expect(report.outcome).toBe('applied');
    expect(await dumpRegister(pool)).toEqual(expectedData);
  });

  await fc.assert(property, { seed: 1, numRuns: 20 });
});
