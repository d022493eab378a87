import { describe, expect, it } from 'vitest';
import { findStoredLookups, lookUpCompany } from '../../src/companies/companyLookup.ts';
import { runInTransaction } from '../../src/database/pool.ts';
import { createCompaniesTestServer } from '../support/companiesHouse.ts';
import { loadRegister } from '../support/registers.ts';
import {
  CARRIER_ID,
  COMPANY,
  getCarrier,
  ROW_WITH_NUMBER,
  ROW_WITHOUT_NUMBER,
} from './fixtures.ts';

const { services, pool, api, setTime, companiesHouse, getRequestCount } =
  await createCompaniesTestServer();
const TWO_HOURS_LATER = '2027-01-11T11:00:00Z';

async function lookUpCarrier() {
  return lookUpCompany(services, await getCarrier(services));
}

describe('a lookup by number', () => {
  it('returns the status and flags', async () => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    companiesHouse.setCompanies([{ ...COMPANY, accountsOverdue: true, strikeOffProposed: true }]);

    expect(await lookUpCarrier()).toMatchObject({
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
    await lookUpCarrier();
    companiesHouse.setCompanies([{ ...COMPANY, status: 'dissolved' }]);
    setTime(time);

    expect((await lookUpCarrier()).company?.status).toBe(expectedStatus);
  });

  it.each([500, 404])('keeps an adverse status as last known after a %i', async (status) => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    companiesHouse.setCompanies([{ ...COMPANY, status: 'dissolved' }]);
    await lookUpCarrier();
    companiesHouse.setFault({ kind: 'status', status });
    setTime(TWO_HOURS_LATER);

    expect(await lookUpCarrier()).toMatchObject({
      companyLookupStatus: 'unavailable',
      company: null,
      lastKnownCompany: { status: 'dissolved' },
    });
  });

  it('answers with the last known status while an ingest locks the company', async () => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    companiesHouse.setCompanies([COMPANY]);
    await lookUpCarrier();
    setTime(TWO_HOURS_LATER);

    const lookup = await runInTransaction(pool, async (client) => {
      await client.query('SELECT FROM companies FOR UPDATE');
      return lookUpCarrier();
    });

    expect(lookup).toMatchObject({
      companyLookupStatus: 'unavailable',
      lastKnownCompany: { status: 'active' },
    });
  });

  it('remembers that a number is unknown', async () => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    await lookUpCarrier();

    expect((await lookUpCarrier()).companyLookupStatus).toBe('not_matched');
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

      expect((await lookUpCarrier()).company?.nameDiffers).toBe(expectedNameDiffers);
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

describe('a lookup by name and postcode', () => {
  it.each([
    ['Harlow Vale Skips Ltd', 'Harlow Vale Skips Limited'],
    ['J.B. Orrin & Sons Ltd.', 'JB Orrin and Sons Limited'],
    ['The Orrin Skip Company Ltd', 'Orrin Skip Co. Limited'],
    ['JB Ltd', 'JB Limited'],
  ])('matches "%s" to "%s"', async (holderName, companyName) => {
    await loadRegister(services, 'ENG', [{ ...ROW_WITHOUT_NUMBER, name: holderName }]);
    companiesHouse.setCompanies([{ ...COMPANY, name: companyName }]);

    expect((await lookUpCarrier()).company?.companyNumber).toBe(COMPANY.companyNumber);
  });

  const longerNames = Array.from({ length: 100 }, (_, index) => ({
    ...COMPANY,
    companyNumber: String(20_000_000 + index),
    name: `Harlow Vale Skips ${index} Limited`,
  }));

  it.each([
    ['another postcode', [{ ...COMPANY, postcode: 'M1 1AE' }]],
    ['a longer name', longerNames.slice(0, 1)],
    ['two candidates', [COMPANY, { ...COMPANY, companyNumber: '07654321', status: 'dissolved' }]],
    ['more results than one page', [COMPANY, ...longerNames]],
  ])('does not guess from %s', async (_description, companies) => {
    await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
    companiesHouse.setCompanies(companies);

    expect((await lookUpCarrier()).companyLookupStatus).toBe('not_matched');
  });

  describe('whose only candidate is dissolved', () => {
    const dissolvedCompany = { ...COMPANY, status: 'dissolved' };
    const namesake = { ...COMPANY, companyNumber: '07654321', postcode: 'M1 1AE' };

    it.each([
      ['a live company has the name elsewhere', [namesake]],
      ['a company in liquidation has the name', [{ ...namesake, status: 'liquidation' }]],
      [
        'a later page could hold a live namesake',
        longerNames.map((company) => ({ ...company, postcode: 'M1 1AE' })),
      ],
    ])('is not matched if %s', async (_description, otherCompanies) => {
      await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
      companiesHouse.setCompanies([dissolvedCompany, ...otherCompanies]);

      expect((await lookUpCarrier()).companyLookupStatus).toBe('not_matched');
    });

    it('is matched if every namesake is dissolved too', async () => {
      await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
      companiesHouse.setCompanies([dissolvedCompany, { ...namesake, status: 'dissolved' }]);

      expect((await lookUpCarrier()).company?.companyNumber).toBe(COMPANY.companyNumber);
    });

    it('is unavailable if the search for namesakes fails', async () => {
      await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
      companiesHouse.setCompanies([dissolvedCompany]);
      const { searchCompanies } = services.companiesHouse;
      services.companiesHouse.searchCompanies = (nameWords, postcode) => {
        if (!postcode) companiesHouse.setFault({ kind: 'status', status: 500 });
        return searchCompanies(nameWords, postcode);
      };

      expect(await lookUpCarrier()).toMatchObject({
        companyLookupStatus: 'unavailable',
        lastKnownCompany: null,
      });
      expect((await getCarrier(services)).companyNumber).toBeNull();
    });
  });

  it.each([
    ['sole_trader', 'not_applicable'],
    ['partnership', 'not_applicable'],
    ['unknown', 'not_matched'],
  ] as const)('does not search for a person of type %s', async (businessType, expectedStatus) => {
    const name = 'Nadia Orrin';
    await loadRegister(services, 'ENG', [{ ...ROW_WITHOUT_NUMBER, name, businessType }]);
    companiesHouse.setCompanies([{ ...COMPANY, name }]);

    expect((await lookUpCarrier()).companyLookupStatus).toBe(expectedStatus);
    expect(getRequestCount()).toBe(0);
  });

  it('does not remember an outage as a failed match', async () => {
    await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
    companiesHouse.setCompanies([COMPANY]);
    companiesHouse.setFault({ kind: 'status', status: 500 });
    const duringOutage = await lookUpCarrier();
    companiesHouse.setFault(null);

    const afterOutage = await lookUpCarrier();

    expect(duringOutage.companyLookupStatus).toBe('unavailable');
    expect(afterOutage.companyLookupStatus).toBe('matched');
  });

  it('sees a dissolution after the registered office has moved', async () => {
    await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
    companiesHouse.setCompanies([COMPANY]);
    await lookUpCarrier();
    companiesHouse.setCompanies([{ ...COMPANY, postcode: 'M1 1AE', status: 'dissolved' }]);
    setTime(TWO_HOURS_LATER);

    expect((await lookUpCarrier()).company?.status).toBe('dissolved');
  });

  it("drops the match when the holder's name changes", async () => {
    await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
    companiesHouse.setCompanies([COMPANY]);
    await lookUpCarrier();
    await loadRegister(services, 'ENG', [{ ...ROW_WITHOUT_NUMBER, name: 'Orrin Haulage Ltd' }]);

    expect((await lookUpCarrier()).companyLookupStatus).toBe('not_matched');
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
      await lookUpCarrier();

      expect(await findStoredStatus()).toBe('not_matched');
    });

    it('is matched after Companies House found the company', async () => {
      await loadRegister(services, 'ENG', [row]);
      companiesHouse.setCompanies([COMPANY]);
      await lookUpCarrier();

      expect(await findStoredStatus()).toBe('matched');
    });
  });
});
