import { describe, expect, it } from 'vitest';
import { createCompaniesHouseClient } from '../../src/companies/companiesHouseClient.ts';
import { crossCheckCompanies } from '../../src/companies/crossCheckCompanies.ts';
import { refreshCompanies } from '../../src/companies/refreshCompanies.ts';
import { createCompaniesTestServer } from '../support/companiesHouse.ts';
import { loadRegister } from '../support/registers.ts';
import { loadBulkFile } from './bulkFiles.ts';
import {
  CARRIER_ID,
  COMPANY,
  getCarrier,
  ROW_WITH_NUMBER,
  ROW_WITHOUT_NUMBER,
} from './fixtures.ts';

const { services, pool, putDevice, setTime, companiesHouse, sleepDurations, getRequestCount } =
  await createCompaniesTestServer();
const DAY_MS = 86_400_000;

/** Loads `count` carriers, each with an active company of its own, and returns their ids. */
async function loadNumberedCarriers(count: number) {
  const rows = Array.from({ length: count }, (_, index) => ({
    ...ROW_WITH_NUMBER,
    regNumber: `CBDU${index + 1}`,
    companyNumber: String(10_000_001 + index),
  }));
  await loadRegister(services, 'ENG', rows);
  companiesHouse.setCompanies(rows.map(({ companyNumber }) => ({ ...COMPANY, companyNumber })));
  return rows.map(({ regNumber }) => `ENG-${regNumber}`);
}

/** Returns the services of another process, whose client waits by calling `sleep`. */
function createWorkerServices(sleep: () => Promise<void>) {
  return { ...services, companiesHouse: createCompaniesHouseClient(services, { sleep }) };
}

function crossCheckUntilFirstRequest() {
  const controller = new AbortController();
  const worker = createWorkerServices(async () => controller.abort());
  return crossCheckCompanies(worker, { signal: controller.signal });
}

async function getCompanyState(carrierId = CARRIER_ID) {
  return (await getCarrier(services, carrierId)).companyStatus?.status;
}

describe('refreshCompanies', () => {
  it('asks once for a company that holds two registrations', async () => {
    await loadRegister(services, 'ENG', [
      ROW_WITH_NUMBER,
      { ...ROW_WITH_NUMBER, regNumber: 'CBDU2' },
    ]);
    companiesHouse.setCompanies([{ ...COMPANY, status: 'liquidation' }]);

    await refreshCompanies(services, [CARRIER_ID, 'ENG-CBDU2'], { maxAgeMs: DAY_MS });

    expect(await getCompanyState('ENG-CBDU2')).toBe('liquidation');
    expect(getRequestCount()).toBe(1);
  });

  it.each([
    { time: '2027-01-12T08:59:00Z', expectedCount: 1 },
    { time: '2027-01-12T09:01:00Z', expectedCount: 2 },
  ])('asks again only after maxAgeMs: $expectedCount by $time', async ({ time, expectedCount }) => {
    const carrierIds = await loadNumberedCarriers(1);
    await refreshCompanies(services, carrierIds, { maxAgeMs: DAY_MS });
    setTime(time);

    await refreshCompanies(services, carrierIds, { maxAgeMs: DAY_MS });

    expect(getRequestCount()).toBe(expectedCount);
  });

  it('asks only about the given carriers', async () => {
    await loadNumberedCarriers(3);

    await refreshCompanies(services, [CARRIER_ID], { maxAgeMs: DAY_MS });

    expect(getRequestCount()).toBe(1);
  });
});

describe('crossCheckCompanies', () => {
  it('finds a dissolved company by name and postcode in any nation', async () => {
    await loadRegister(services, 'NI', [{ ...ROW_WITHOUT_NUMBER, regNumber: 'ROC UT 1' }]);
    companiesHouse.setCompanies([{ ...COMPANY, status: 'dissolved' }]);

    await crossCheckCompanies(services, {});

    expect(await getCompanyState('NI-ROCUT1')).toBe('dissolved');
  });

  it('takes watched carriers first', async () => {
    await loadNumberedCarriers(3);
    await putDevice({ isPro: false, watchlist: ['ENG-CBDU3'] }).expect(200);

    await crossCheckUntilFirstRequest();

    expect([await getCompanyState(), await getCompanyState('ENG-CBDU3')]).toEqual([
      undefined,
      'active',
    ]);
  });

  it('resumes after its signal stopped it', async () => {
    await loadNumberedCarriers(3);
    await crossCheckUntilFirstRequest();
    const countBeforeRestart = getRequestCount();

    await crossCheckCompanies(services, {});

    expect([countBeforeRestart, getRequestCount()]).toEqual([1, 3]);
  });

  it.each([
    { time: '2027-02-09T09:00:00Z', expectedCount: 2 },
    { time: '2027-02-11T09:00:00Z', expectedCount: 4 },
  ])('retries misses after 30 days: $expectedCount by $time', async ({ time, expectedCount }) => {
    await loadRegister(services, 'ENG', [
      ROW_WITH_NUMBER,
      { ...ROW_WITHOUT_NUMBER, regNumber: 'CBDU2' },
    ]);
    await crossCheckCompanies(services, {});
    setTime(time);

    await crossCheckCompanies(services, {});

    expect(getRequestCount()).toBe(expectedCount);
  });

  it('asks only about a company that dropped out of a newer bulk file', async () => {
    await loadNumberedCarriers(2);
    const [remaining, dropped] = [{ CompanyNumber: '10000001' }, { CompanyNumber: '10000002' }];
    await loadBulkFile(services, [remaining, dropped], '2026-12-01');
    await loadBulkFile(services, [remaining], '2027-01-01');
    companiesHouse.setCompanies([{ ...COMPANY, companyNumber: '10000002', status: 'dissolved' }]);

    await crossCheckCompanies(services, {});

    expect(await getCompanyState('ENG-CBDU2')).toBe('dissolved');
    expect(getRequestCount()).toBe(1);
  });

  it('postpones the rest after 10 consecutive failures', async () => {
    await loadNumberedCarriers(15);
    companiesHouse.setFault({ kind: 'status', status: 500 });

    await crossCheckCompanies(services, {});

    expect(getRequestCount()).toBe(10);
  });
});

it.each([
  ['refreshCompanies', (ids: string[]) => refreshCompanies(services, ids, { maxAgeMs: DAY_MS })],
  ['crossCheckCompanies', () => crossCheckCompanies(services, {})],
])('%s is not blocked by 10 companies that always fail', async (_job, runJob) => {
  const carrierIds = await loadNumberedCarriers(60);
  // These belong to the first ten carriers in id order: CBDU1 and CBDU10 to CBDU18.
  const failingNumber = /^100000(01|1[0-8])$/;
  const { getProfile } = services.companiesHouse;
  services.companiesHouse.getProfile = async (companyNumber) =>
    failingNumber.test(companyNumber) ? { outcome: 'unavailable' } : getProfile(companyNumber);

  await runJob(carrierIds);

  expect(getRequestCount()).toBe(50);
});

describe('the rate limit of jobs', () => {
  it('waits a second after each of the two searches and the profile', async () => {
    await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
    companiesHouse.setCompanies([{ ...COMPANY, status: 'dissolved' }]);

    await crossCheckCompanies(services, {});

    expect(sleepDurations).toEqual([1000, 1000, 1000]);
  });

  it('pauses until the reset when the allowance is low', async () => {
    await loadNumberedCarriers(2);
    companiesHouse.setFault({ kind: 'low_allowance', remainingCount: 50 });

    await crossCheckCompanies(services, {});

    expect(sleepDurations).toEqual([1000, 10_000, 1000]);
  });

  it("makes no request during another process's interval", async () => {
    const [firstId, secondId] = await loadNumberedCarriers(2);
    const requestCountsAfterIntervals: number[] = [];
    const sleep = async () => {
      await pool.query('SELECT pg_sleep(0.1)');
      requestCountsAfterIntervals.push(getRequestCount());
    };

    await Promise.all(
      [firstId, secondId].map((id) =>
        refreshCompanies(createWorkerServices(sleep), [id], { maxAgeMs: DAY_MS }),
      ),
    );

    expect(requestCountsAfterIntervals).toEqual([1, 2]);
  });
});
