import { beforeEach, describe, expect, it } from 'vitest';
import { computeStatistics } from '../../src/stats/computeStatistics.ts';
import { createDeviceTestServer } from '../support/devices.ts';
import { loadRegister } from '../support/registers.ts';
import type { RegisterRow } from '../support/registers.ts';
import { TODAY } from '../support/testServer.ts';

const YESTERDAY = '2027-01-10';
const TOMORROW = '2027-01-12';
const FIRST_ROW = { regNumber: 'CBDU1', expiryDate: TOMORROW };
const SECOND_ROW = { regNumber: 'CBDU2', expiryDate: '2029-01-01' };

const { services, setTime, putDevice, getAsInstall } = await createDeviceTestServer();

beforeEach(async () => {
  await putDevice({});
});

/** The ingest ends by computing the statistics. */
async function loadFile(sourceDate: string, rows: RegisterRow[]) {
  await loadRegister(services, 'ENG', rows, { sourceDate });
}

async function getOverview() {
  return (await getAsInstall('/stats/overview').expect(200)).body;
}

describe('computeStatistics', () => {
  it('stores no figure while no register is loaded', async () => {
    await computeStatistics(services);

    expect(await getOverview()).toMatchObject({
      today: { newCount: null, lapsedCount: null },
      renewalsDueCount: null,
      enforcementSourceDate: null,
    });
  });

  it('counts nothing when the first file is loaded twice', async () => {
    await loadFile(TODAY, [FIRST_ROW]);

    await loadFile(TODAY, [FIRST_ROW]);

    expect((await getOverview()).today).toMatchObject({ newCount: null, lapsedCount: null });
  });

  it('counts zero for a later file with the same rows', async () => {
    await loadFile(YESTERDAY, [FIRST_ROW]);

    await loadFile(TODAY, [FIRST_ROW]);

    expect((await getOverview()).today).toMatchObject({ newCount: 0, lapsedCount: 0 });
  });

  it('updates the figures for a second file on the same day', async () => {
    await loadFile(TODAY, [FIRST_ROW]);

    await loadFile(TODAY, [FIRST_ROW, SECOND_ROW]);

    const { today, nations } = await getOverview();
    expect([today.newCount, nations[0].registrationCount]).toEqual([1, 2]);
  });

  it("attributes a late file's counts to the file's date", async () => {
    await loadFile('2027-01-09', [FIRST_ROW]);

    await loadFile(YESTERDAY, [FIRST_ROW, SECOND_ROW]);

    expect((await getOverview()).days.slice(-2)).toMatchObject([
      { newCount: 1 },
      { newCount: null },
    ]);
  });

  it('has no lapsed count for a source without expiry dates', async () => {
    const rows = [{ regNumber: 'CBDL1', tier: 'Lower', expiryDate: '' }];
    await loadFile(YESTERDAY, rows);

    await loadFile(TODAY, rows);

    expect((await getOverview()).today).toMatchObject({
      newCountNations: ['ENG'],
      lapsedCount: null,
      lapsedCountNations: [],
    });
  });

  it('excludes an English registration from its expiry date, without a new file', async () => {
    await loadFile(TODAY, [FIRST_ROW, SECOND_ROW]);
    setTime(`${TOMORROW}T00:00:00Z`);

    await Promise.all([computeStatistics(services), computeStatistics(services)]);

    expect((await getOverview()).nations[0]).toMatchObject({
      date: TOMORROW,
      sourceDate: { date: TODAY },
      registrationCount: 1,
      renewalsDueCount: 0,
    });
  });

  it('stores only the next 10 expiries', async () => {
    const rows = Array.from({ length: 11 }, (_value, index) => ({
      regNumber: `CBDU${index}`,
      expiryDate: `2027-03-${30 - index}`,
    }));

    await loadFile(TODAY, rows);

    const { upcomingExpiries } = (await getAsInstall('/stats/nations/ENG')).body;
    expect(upcomingExpiries).toMatchObject(rows.slice(1).toReversed());
  });
});
