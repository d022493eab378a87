import { describe, expect, test } from 'vitest';
import { findLoadedSources } from '../../src/ingest/loadedSources.ts';
import { buildRegisterCsv, ingestContent, loadRegister } from '../support/registers.ts';
import { createTestServer, TODAY } from '../support/testServer.ts';
import { buildRows, dumpRegister, listRunOutcomes } from './storedData.ts';

const { services, pool, setTime } = await createTestServer();

const PREVIOUS_FILE = { sourceDate: '2027-01-03' };
const INVALID_ROW = { expiryDate: 'soon' };
const FULL_FILE = buildRegisterCsv('ENG', buildRows(100));

const FORCEABLE_CASES = [
  ['3 of 100 expected rows are missing', buildRegisterCsv('ENG', buildRows(97)), TODAY],
  [
    '2 of 100 rows are invalid',
    buildRegisterCsv('ENG', buildRows(100, INVALID_ROW, INVALID_ROW)),
    TODAY,
  ],
  ['older than the current one, 2027-01-03', FULL_FILE, '2027-01-02'],
  ['later than today', FULL_FILE, '2027-01-12'],
];

const UNFORCEABLE_CASES = [
  [
    '"Expiry Date" (expiryDate). Header received: ["Registration Number","Name","Ends"]',
    'Registration Number,Name,Ends\nCBDU1,Moss Ltd,2030-01-01\n',
  ],
  ['two "Expiry Date" columns', 'Reg No,Name,Expiry Date,Expiry Date\nCBDU1,Moss Ltd,,\n'],
  ['a header but no rows', 'Reg No,Name,Expiry Date\n'],
  ['no valid rows', buildRegisterCsv('ENG', [INVALID_ROW])],
  ['an HTML page', '<html><body>Service unavailable</body></html>'],
  ['truncated: it ends at line 101', FULL_FILE.slice(0, -10)],
  [
    'month first ("06/30/2029")',
    buildRegisterCsv('ENG', [{ expiryDate: '06/30/2029' }, { expiryDate: '01/12/2027' }]),
  ],
];

test.each(FORCEABLE_CASES)(
  'rejects and changes nothing: %s',
  async (cause, content, sourceDate) => {
    await loadRegister(services, 'ENG', buildRows(100), PREVIOUS_FILE);
    const expectedData = await dumpRegister(pool);

    const report = await ingestContent(services, content, { source: 'ENG', sourceDate });

    expect(report).toMatchObject({ outcome: 'rejected', message: expect.stringContaining(cause) });
    expect(await dumpRegister(pool)).toEqual(expectedData);
  },
);

test.each(FORCEABLE_CASES)('loads when forced: %s', async (_cause, content, sourceDate) => {
  await loadRegister(services, 'ENG', buildRows(100), PREVIOUS_FILE);
  const options = { source: 'ENG', sourceDate, isForced: true } as const;

  expect((await ingestContent(services, content, options)).outcome).toBe('applied');
});

test.each(UNFORCEABLE_CASES)('rejects even when forced: %s', async (cause, content) => {
  await loadRegister(services, 'ENG', buildRows(100), PREVIOUS_FILE);
  const expectedData = await dumpRegister(pool);

  const report = await ingestContent(services, content, { source: 'ENG', isForced: true });

  expect(report).toMatchObject({ outcome: 'rejected', message: expect.stringContaining(cause) });
  expect(await dumpRegister(pool)).toEqual(expectedData);
});

describe('the limit on missing rows', () => {
  test.each([
    ['ENG', 100, 98, 'applied'],
    ['WAL', 100, 90, 'applied'],
    ['WAL', 100, 89, 'rejected'],
    ['ENG', 20, 1, 'applied'],
    ['ENG', 21, 20, 'rejected'],
  ] as const)('in %s, %i rows then %i is %s', async (source, firstCount, secondCount, outcome) => {
    await loadRegister(services, source, buildRows(firstCount), PREVIOUS_FILE);
    const content = buildRegisterCsv(source, buildRows(secondCount));

    expect((await ingestContent(services, content, { source })).outcome).toBe(outcome);
  });

  test('does not count rows that have expired', async () => {
    const expiredRows = buildRows(50).map(() => ({ expiryDate: TODAY }));
    await loadRegister(services, 'ENG', [...buildRows(100), ...expiredRows], PREVIOUS_FILE);

    const report = await ingestContent(services, FULL_FILE, { source: 'ENG' });

    expect(report).toMatchObject({ outcome: 'applied', counts: { removed: 50 } });
  });
});

describe("another nation's file", () => {
  const expectedReport = {
    outcome: 'rejected',
    message: expect.stringContaining('another nation'),
  };

  test('is recognised by its number prefixes', async () => {
    expect(await ingestContent(services, FULL_FILE, { source: 'NI' })).toMatchObject(
      expectedReport,
    );
  });

  test('is recognised as English, when loaded as Welsh, by its rows', async () => {
    await loadRegister(services, 'ENG', buildRows(100));

    const report = await ingestContent(services, FULL_FILE, { source: 'WAL' });

    expect(report).toMatchObject(expectedReport);
  });
});

describe('the run record', () => {
  test("holds an applied file's checksum and counts", async () => {
    await ingestContent(services, FULL_FILE, { source: 'ENG' });

    expect((await pool.query('SELECT * FROM ingest_runs')).rows).toMatchObject([
      {
        checksum: expect.stringMatching(/^[0-9a-f]{64}$/),
        is_first_load: true,
        counts: { rows: 100, added: 100 },
      },
    ]);
  });

  test('is written for a rejected file', async () => {
    await ingestContent(services, '', { source: 'ENG' });

    expect(await listRunOutcomes(pool)).toEqual(['rejected']);
  });
});

describe('a file without a date', () => {
  test('keeps the London date of its first load when it is loaded again', async () => {
    setTime('2027-06-30T23:30:00Z');
    await ingestContent(services, FULL_FILE, { source: 'ENG' });
    setTime('2027-07-20T09:00:00Z');

    await ingestContent(services, FULL_FILE, { source: 'ENG' });

    const { ENG } = await findLoadedSources(pool);
    expect(ENG?.sourceDate).toEqual({ date: '2027-07-01', kind: 'loaded' });
  });

  test('is rejected if it was loaded before the current file', async () => {
    await ingestContent(services, FULL_FILE, { source: 'ENG' });
    setTime('2027-01-12T09:00:00Z');
    await loadRegister(services, 'ENG', buildRows(101));

    const report = await ingestContent(services, FULL_FILE, { source: 'ENG' });

    expect(report).toMatchObject({ message: expect.stringContaining('older than the current') });
  });
});
