import { describe, expect, it } from 'vitest';
import { findStoredLookups } from '../../src/companies/companyLookup.ts';
import { runInTransaction } from '../../src/database/pool.ts';
import { createCompaniesTestServer } from '../support/companiesHouse.ts';
import { loadRegister } from '../support/registers.ts';
import {
  CARRIER_ID,
  COMPANY,
  getCarrier,
  lookUpCarrier,
  ROW_WITH_NUMBER,
  ROW_WITHOUT_NUMBER,
} from './fixtures.ts';

const { services, pool, api, setTime, companiesHouse, getRequestCount } =
  await createCompaniesTestServer();
const TWO_HOURS_LATER = '2027-01-11T11:00:00Z';

describe('a lookup by number', () => {
  it('returns the status and flags', async () => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    companiesHouse.setCompanies([{ ...COMPANY, accountsOverdue: true, strikeOffProposed: true }]);

    expect(await lookUpCarrier(services)).toMatchObject({
      companyLookupStatus: 'matched',
      company: { status: 'active', overdueFilings: true, strikeOffProposed: true },
      lastKnownCompany: null,
    });
  });

  it.each([
    { time: '2027-01-11T09:59:00Z', expectedStatus: 'active' },
    { time: '2027-01-11T10:01:00Z', expectedStatus: 'dissolved' },
  ])('accepts a status for an hour: $expectedStatus at $time', async ({ time, expectedStatus }) => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    companiesHouse.setCompanies([COMPANY]);
    await lookUpCarrier(services);
    companiesHouse.setCompanies([{ ...COMPANY, status: 'dissolved' }]);
    setTime(time);

    expect((await lookUpCarrier(services)).company?.status).toBe(expectedStatus);
  });

  it.each([500, 404])('keeps an adverse status as last known after a %i', async (status) => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    companiesHouse.setCompanies([{ ...COMPANY, status: 'dissolved' }]);
    await lookUpCarrier(services);
    companiesHouse.setFault({ kind: 'status', status });
    setTime(TWO_HOURS_LATER);

    expect(await lookUpCarrier(services)).toMatchObject({
      companyLookupStatus: 'unavailable',
      company: null,
      lastKnownCompany: { status: 'dissolved' },
    });
  });

  it('answers with the last known status while an ingest locks the company', async () => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    companiesHouse.setCompanies([COMPANY]);
    await lookUpCarrier(services);
    setTime(TWO_HOURS_LATER);

    const lookup = await runInTransaction(pool, async (client) => {
      await client.query('SELECT FROM companies FOR UPDATE');
      return lookUpCarrier(services);
    });

    expect(lookup).toMatchObject({
      companyLookupStatus: 'unavailable',
      lastKnownCompany: { status: 'active' },
    });
  });

  it('remembers that a number is unknown', async () => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    await lookUpCarrier(services);

    expect((await lookUpCarrier(services)).companyLookupStatus).toBe('not_matched');
    expect(getRequestCount()).toBe(1);
  });

  it.each([
    { previousNames: [], expectedNameDiffers: true },
    { previousNames: [COMPANY.name], expectedNameDiffers: false },
  ])(
    'sets nameDiffers to $expectedNameDiffers for the previous names $previousNames',
    async ({ previousNames, expectedNameDiffers }) => {
      await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
      companiesHouse.setCompanies([{ ...COMPANY, name: 'Orrin Holdings Ltd', previousNames }]);

      expect((await lookUpCarrier(services)).company?.nameDiffers).toBe(expectedNameDiffers);
    },
  );

  it('makes one upstream request for a burst of checks', async () => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    companiesHouse.setCompanies([COMPANY]);

    const responses = await Promise.all(
      Array.from({ length: 30 }, () => api.get(`/carriers/${CARRIER_ID}`)),
    );

    expect(responses.map(({ body }) => body.companyLookupStatus)).toEqual(
      Array(30).fill('matched'),
    );
    expect(getRequestCount()).toBe(1);
  });
});

describe('a stored lookup', () => {
  async function findStoredStatus() {
    const lookups = await findStoredLookups(pool, [await getCarrier(services)]);
    return lookups.get(CARRIER_ID)?.companyLookupStatus;
  }

  describe.each([
    ['with a number', ROW_WITH_NUMBER],
    ['without a number', ROW_WITHOUT_NUMBER],
  ])('%s', (_description, row) => {
    it('is unavailable if Companies House was never asked', async () => {
      await loadRegister(services, 'ENG', [row]);

      expect(await findStoredStatus()).toBe('unavailable');
    });

    it('is not matched after Companies House found nothing', async () => {
      await loadRegister(services, 'ENG', [row]);
      await lookUpCarrier(services);

      expect(await findStoredStatus()).toBe('not_matched');
    });

    it('is matched after Companies House found the company', async () => {
      await loadRegister(services, 'ENG', [row]);
      companiesHouse.setCompanies([COMPANY]);
      await lookUpCarrier(services);

      expect(await findStoredStatus()).toBe('matched');
    });
  });
});
