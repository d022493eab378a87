import { beforeAll, describe, expect, it } from 'vitest';
import type { Nation } from '../../src/ingest/schemas.ts';
import { createDeviceTestServer } from '../support/devices.ts';
import { loadEnforcement } from '../support/enforcement.ts';
import { loadRegister } from '../support/registers.ts';
import type { RegisterRow } from '../support/registers.ts';
import { TODAY } from '../support/testServer.ts';

const DAY_1 = '2027-01-09';
const DAY_2 = '2027-01-10';

function buildRow(regNumber: string, expiryDate: string, postcode: string, businessType: string) {
  return { regNumber, name: `Firm ${regNumber} Ltd`, expiryDate, postcode, businessType };
}

const droppedOnExpiry = buildRow('CBDU1', DAY_2, 'LS1 1AA', 'Company');
const droppedAfterExpiry = buildRow('CBDU2', DAY_2, 'LS1 1AA', 'Company');
const droppedToday = buildRow('CBDU3', TODAY, 'M1 1AA', 'Company');
const removedEarly = buildRow('CBDU4', TODAY, 'M1 1AA', 'Company');
const beforeRenewal = buildRow('CBDU5', TODAY, 'B1 1AA', 'Sole trader');
const afterRenewal = { ...beforeRenewal, expiryDate: '2030-01-11' };
const listedAgain = buildRow('CBDU6', '2027-02-10', 'SW1A 1AA', 'Company');
const unchangedRows = [
  buildRow('CBDU7', '2027-02-11', 'LS2 1AA', 'Company'),
  buildRow('CBDU8', '2027-01-20', 'S1 1AA', 'Partnership'),
  { ...buildRow('CBDL9', '', '', 'Sole trader'), tier: 'Lower' },
];
const newOnDay2 = buildRow('CBDU10', '2027-12-31', 'EH1 1AA', 'Company');
const newToday = [
  buildRow('CBDU11', '2028-01-01', 'E1 1AA', 'Company'),
  buildRow('CBDU12', '2030-01-11', 'EX1 1AA', 'Sole trader'),
];

const northernIrishRows = [
  buildRow('ROC UT 1', DAY_1, 'BT1 1AA', 'Company'),
  buildRow('ROC UT 2', DAY_2, 'BT1 1AA', 'Company'),
  buildRow('ROC UT 3', TODAY, 'BT74 1AA', 'Company'),
  buildRow('ROC UT 4', '2026-12-01', 'BT1 1AA', 'Company'),
  buildRow('ROC UT 5', '2029-01-01', 'BT7 1AA', 'Sole trader'),
];

const { services, setTime, putDevice, getAsInstall } = await createDeviceTestServer({
  keepsData: true,
});

async function loadFile(nation: Nation, date: string, rows: RegisterRow[]) {
  setTime(`${date}T06:00:00Z`);
  await loadRegister(services, nation, rows, { sourceDate: date });
}

async function getStats(path: string) {
  return (await getAsInstall(`/stats/${path}`).expect(200)).body;
}

// England has three files, Northern Ireland misses day 2, Scotland has one and Wales has none.
beforeAll(async () => {
  await putDevice({});
  await loadFile('ENG', DAY_1, [
    ...[droppedOnExpiry, droppedAfterExpiry, droppedToday, removedEarly],
    ...[beforeRenewal, listedAgain, ...unchangedRows],
  ]);
  await loadFile('NI', DAY_1, northernIrishRows);
  await loadFile('SCO', DAY_2, [{ ...buildRow('WCR/R/1', '', '', ''), name: 'Moray Haulage' }]);
  await loadFile('ENG', DAY_2, [
    ...[droppedAfterExpiry, droppedToday],
    ...[beforeRenewal, ...unchangedRows, newOnDay2],
  ]);
  await loadFile('ENG', TODAY, [
    afterRenewal,
    listedAgain,
    ...unchangedRows,
    newOnDay2,
    ...newToday,
  ]);
  await loadFile('NI', TODAY, northernIrishRows);
  await loadEnforcement(
    services,
    [
      { offender: 'Firm CBDU7 Ltd', address: '1 Mill Lane, Leeds, LS2 1AA', date: '2026-11-02' },
      { offender: 'Tarn Metals Ltd', address: '2 Dock Road, Hull, HU1 1AA', date: '2026-12-01' },
      { offender: 'Ann Brindle', address: '3 Fold Street, York, YO1 1AA', date: '2026-12-15' },
    ],
    { sourceDate: DAY_2 },
  );
});

describe('GET /stats/overview after three days of files', () => {
  it('has no counts for 27 days without a file and for the first load', async () => {
    const { days } = await getStats('overview');

    expect(days).toHaveLength(30);
    expect([days[0].date, days[27].date]).toEqual(['2026-12-13', DAY_1]);
    expect(days.slice(0, 28)).toEqual(
      Array(28).fill({
        date: expect.any(String),
        newCount: null,
        lapsedCount: null,
        newCountNations: [],
        lapsedCountNations: [],
      }),
    );
  });

  it('counts only England on day 2: CBDU10 is new and CBDU1 lapsed', async () => {
    const { days } = await getStats('overview');

    expect(days[28]).toEqual({
      date: DAY_2,
      newCount: 1,
      lapsedCount: 1,
      newCountNations: ['ENG'],
      lapsedCountNations: ['ENG'],
    });
  });

  it('counts today: CBDU11 and 12 are new, and CBDU2, 3, ROC UT 1 and 2 lapsed', async () => {
    const { today, days } = await getStats('overview');

    expect(today).toEqual({
      date: TODAY,
      newCount: 2,
      lapsedCount: 4,
      newCountNations: ['ENG', 'NI'],
      lapsedCountNations: ['ENG', 'NI'],
    });
    expect(days[29]).toEqual(today);
  });

  it('counts the renewals due in 30 days: CBDU6, CBDU8 and ROC UT 3', async () => {
    const { renewalsDueCount } = await getStats('overview');

    expect(renewalsDueCount).toBe(3);
  });

  it('summarises each nation with its dates', async () => {
    const { nations } = await getStats('overview');

    const buildDates = (date: string) => ({ date: TODAY, sourceDate: { date, kind: 'published' } });
    const noDates = { date: null, sourceDate: null };
    expect(nations).toEqual([
      { nation: 'ENG', ...buildDates(TODAY), registrationCount: 8, renewalsDueCount: 2 },
      { nation: 'SCO', ...buildDates(DAY_2), registrationCount: 1, renewalsDueCount: null },
      { nation: 'WAL', ...noDates, registrationCount: null, renewalsDueCount: null },
      { nation: 'NI', ...buildDates(TODAY), registrationCount: 2, renewalsDueCount: 1 },
    ]);
  });

  it("lists organisations' latest enforcement actions with the file's date", async () => {
    const { latestEnforcement, enforcementSourceDate } = await getStats('overview');

    expect(latestEnforcement).toMatchObject([
      { offenderName: 'Tarn Metals Ltd', carrierId: null },
      { offenderName: 'Firm CBDU7 Ltd', carrierId: 'ENG-CBDU7' },
    ]);
    expect(enforcementSourceDate).toEqual({ date: DAY_2, kind: 'published' });
  });
});

describe('GET /stats/nations/:nation after three days of files', () => {
  it('lists the upcoming expiries, soonest first', async () => {
    const { upcomingExpiries } = await getStats('nations/ENG');

    expect(upcomingExpiries).toMatchObject(
      [8, 6, 7, 10, 11, 12, 5].map((serial) => ({ id: `ENG-CBDU${serial}` })),
    );
  });

  it('counts the expiries in each of 12 months', async () => {
    const { expiriesByMonth } = await getStats('nations/ENG');

    expect(Object.entries(expiriesByMonth)).toEqual(
      [1, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1].map((count, index) => [
        `2027-${String(index + 1).padStart(2, '0')}`,
        count,
      ]),
    );
  });

  it('counts the business types', async () => {
    const { byType } = await getStats('nations/ENG');

    expect(byType).toEqual({ company: 4, sole_trader: 3, partnership: 1 });
  });

  it("finds England's regions by postcode area", async () => {
    const { byRegion } = await getStats('nations/ENG');

    expect(byRegion).toEqual({
      London: 2,
      'Yorkshire and the Humber': 2,
      'West Midlands': 1,
      'South West': 1,
      Elsewhere: 1,
      'No postcode': 1,
    });
  });

  it("finds Northern Ireland's regions by postcode district", async () => {
    const { byRegion } = await getStats('nations/NI');

    expect(byRegion).toEqual({ Belfast: 1, Fermanagh: 1 });
  });

  it.each([
    ['a source that publishes only names and numbers', 'SCO', 1],
    ['a nation that is not loaded', 'WAL', null],
  ])('has no breakdowns for %s', async (_description, nation, registrationCount) => {
    const stats = await getStats(`nations/${nation}`);

    expect(stats).toMatchObject({
      nation,
      registrationCount,
      renewalsDueCount: null,
      upcomingExpiries: null,
      expiriesByMonth: null,
      byType: null,
      byRegion: null,
    });
  });
});
