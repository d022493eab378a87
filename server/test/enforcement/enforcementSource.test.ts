import { describe, expect, it } from 'vitest';
import { findLatestEnforcement } from '../../src/enforcement/enforcementQueries.ts';
import { buildEnforcementCsv, loadEnforcement } from '../support/enforcement.ts';
import type { EnforcementRow } from '../support/enforcement.ts';
import { ingestContent, loadRegister } from '../support/registers.ts';
import { getSnapshot } from '../support/snapshots.ts';
import { createTestServer } from '../support/testServer.ts';

const { api, pool, services, setTime } = await createTestServer();

const CARRIER = { regNumber: 'CBDU1', name: 'Tarn Skips Ltd', postcode: 'LS10 2RU' };
const ACTION = { offender: 'Tarn Skips Ltd', address: '1 Mill Lane, Leeds, LS10 2RU' };
const OTHER_ACTION = { offender: 'Fell Haulage Ltd', date: '2025-03-03' };

function findActions() {
  return findLatestEnforcement(pool, 100);
}

function ingestRows(rows: EnforcementRow[]) {
  return ingestContent(services, buildEnforcementCsv(rows), { source: 'enforcement' });
}

async function findLinks() {
  const { rows } = await pool.query(
    'SELECT first_seen_at, is_first_load FROM linked_enforcement ORDER BY action_date',
  );
  return rows;
}

describe('reading the file', () => {
  it("reads the Agency's seven columns, with no fine or offence", async () => {
    const csv =
      'Action Number,Offender,Address,Action Date,Relevant Legislation,Action Type,Agency Function\n' +
      '41,Tarn Skips Ltd,"1 Mill Lane, Leeds, LS10 2RU",2026-09-14,ENVIRONMENT ACT 1995,Caution,Waste\n';

    await ingestContent(services, csv, { source: 'enforcement' });

    expect(await findActions()).toEqual([
      {
        id: expect.any(String),
        carrierId: null,
        matchBasis: null,
        offenderName: 'Tarn Skips Ltd',
        address: '1 Mill Lane, Leeds, LS10 2RU',
        date: '2026-09-14',
        type: 'caution',
        offence: '',
        legislation: 'ENVIRONMENT ACT 1995',
        fineGbpPence: null,
        agencyFunction: 'Waste',
      },
    ]);
  });

  it('merges rows into one action with every offence and fine and the most serious type', async () => {
    await loadEnforcement(services, [
      { ...ACTION, type: 'Caution', offence: 'Burning', legislation: 'Act A', fine: '500' },
      { ...ACTION, type: 'Court Case', offence: 'Deposit', legislation: 'Act B', fine: '500' },
      { ...ACTION, type: '', offence: 'Storage', legislation: 'Act B' },
    ]);

    expect(await findActions()).toMatchObject([
      {
        type: 'court_case',
        offence: 'Burning\nDeposit\nStorage',
        legislation: 'Act A\nAct B',
        fineGbpPence: 100_000,
      },
    ]);
  });

  it('counts a repeated fine once', async () => {
    const row = { ...ACTION, offence: 'Deposit', fine: '£90,000,000' };

    await loadEnforcement(services, [row, row]);

    expect(await findActions()).toMatchObject([{ offence: 'Deposit', fineGbpPence: 9e9 }]);
  });

  it.each([
    [{ offender: '' }, 'Invalid offender "" at line 3'],
    [{ date: '' }, 'Invalid date "" at line 3'],
    [{ date: '2027-01-12' }, 'Invalid date "2027-01-12" at line 3'],
  ])('reports the line and value of the invalid row %j', async (row, expectedMessage) => {
    const report = await ingestRows([ACTION, row]);

    expect(report.invalidRowMessages).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('keeps an action whose fine is unreadable, with no total', async () => {
    await ingestRows([
      { ...ACTION, offence: 'Burning', fine: '500' },
      { ...ACTION, offence: 'Deposit', fine: 'five hundred' },
    ]);

    expect(await findActions()).toMatchObject([
      { type: 'court_case', offence: 'Burning\nDeposit', fineGbpPence: null },
    ]);
  });

  it('reports the line and value of an unreadable fine', async () => {
    const report = await ingestRows([OTHER_ACTION, { ...ACTION, fine: 'five hundred' }]);

    expect(report.ignoredValueMessages).toEqual([
      expect.stringContaining('Invalid fine "five hundred" at line 3'),
    ]);
  });

  it('rejects a file without the Address column', async () => {
    const csv = 'Offender,Action Date,Action Type\nTarn Skips Ltd,2026-09-14,Caution\n';

    const report = await ingestContent(services, csv, { source: 'enforcement' });

    expect(report).toMatchObject({ message: expect.stringContaining('column "Address"') });
  });
});

describe('loading a later file', () => {
  it('renumbered enforcement actions keep their ids', async () => {
    await loadEnforcement(services, [ACTION, OTHER_ACTION]);
    const expected = await findActions();

    await loadEnforcement(services, [OTHER_ACTION, ACTION]);

    expect(await findActions()).toEqual(expected);
  });

  it('keeps the id when only case and punctuation change', async () => {
    await loadEnforcement(services, [ACTION]);
    const [expected] = await findActions();

    await loadEnforcement(services, [
      { offender: 'TARN SKIPS LIMITED', address: '1 MILL LANE LEEDS LS102RU' },
    ]);

    expect(await findActions()).toMatchObject([{ id: expected?.id }]);
  });

  it('writes nothing for an unchanged file', async () => {
    await loadEnforcement(services, [ACTION, ACTION, OTHER_ACTION]);

    const { counts } = await loadEnforcement(services, [ACTION, ACTION, OTHER_ACTION]);

    expect(counts).toMatchObject({ added: 0, updated: 0, removed: 0 });
  });

  it('marks as new only the actions that the first file lacked', async () => {
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadEnforcement(services, [ACTION]);
    setTime('2027-01-12T09:00:00Z');

    await loadEnforcement(services, [ACTION, { ...ACTION, date: '2027-01-05' }]);

    expect(await findLinks()).toEqual([
      { first_seen_at: new Date('2027-01-11T09:00:00Z'), is_first_load: true },
      { first_seen_at: new Date('2027-01-12T09:00:00Z'), is_first_load: false },
    ]);
  });

  it('hides an action that leaves the file', async () => {
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadEnforcement(services, [ACTION, OTHER_ACTION]);

    await loadEnforcement(services, [OTHER_ACTION]);

    expect((await getSnapshot(api, 'ENG-CBDU1')).enforcement).toEqual([]);
    expect(await findActions()).toMatchObject([{ offenderName: OTHER_ACTION.offender }]);
  });

  it('does not treat an action that returns as new', async () => {
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadEnforcement(services, [ACTION, OTHER_ACTION]);
    await loadEnforcement(services, [OTHER_ACTION]);
    setTime('2027-02-11T09:00:00Z');

    await loadEnforcement(services, [ACTION, OTHER_ACTION]);

    expect(await findLinks()).toEqual([
      { first_seen_at: new Date('2027-01-11T09:00:00Z'), is_first_load: true },
    ]);
  });

  it.each([
    ['street', '11 Mill Lane, Leeds, LS10 2RU', 'name_and_postcode'],
    ['postcode', '1 Mill Lane, Leeds, LS11 5AA', 'name_only'],
  ])('shows an action once after its %s is corrected', async (_part, address, matchBasis) => {
    await loadRegister(services, 'ENG', [CARRIER]);
    await loadEnforcement(services, [ACTION]);
    await loadRegister(services, 'ENG', [{ ...CARRIER, postcode: 'YO1 7HH' }]);

    await loadEnforcement(services, [{ ...ACTION, address }]);

    const { enforcement } = await getSnapshot(api, 'ENG-CBDU1');
    expect(enforcement).toMatchObject([{ address, matchBasis }]);
  });

  it.each([
    ['its only row', [{ ...ACTION, date: '31/02/2026' }]],
    [
      'one of its rows',
      [
        { ...ACTION, date: 'autumn' },
        { ...ACTION, type: 'Caution' },
      ],
    ],
  ])('keeps an action unchanged when %s is invalid', async (_description, rows) => {
    await loadEnforcement(services, [ACTION, OTHER_ACTION]);
    const expected = await findActions();

    const report = await ingestRows([...rows, OTHER_ACTION]);

    expect(report.outcome).toBe('applied');
    expect(await findActions()).toEqual(expected);
  });

  it.each([
    [24, 'applied', 24],
    [23, 'rejected', 30],
  ])('with %i of 30 actions is %s', async (rowCount, expectedOutcome, expectedCount) => {
    await loadEnforcement(services, Array(30).fill({}));

    const report = await ingestRows(Array(rowCount).fill({}));

    expect(report.outcome).toBe(expectedOutcome);
    expect(await findActions()).toHaveLength(expectedCount);
  });
});
