import { describe, expect, it } from 'vitest';
import { createCompaniesTestServer } from '../support/companiesHouse.ts';
import { loadRegister } from '../support/registers.ts';
import { COMPANY, getCarrier, lookUpCarrier, ROW_WITHOUT_NUMBER } from './fixtures.ts';

const { services, setTime, companiesHouse, getRequestCount } = await createCompaniesTestServer();
const TWO_HOURS_LATER = '2027-01-11T11:00:00Z';

describe('a lookup by name and postcode', () => {
  it.each([
    ['Harlow Vale Skips Ltd', 'Harlow Vale Skips Limited'],
    ['J.B. Orrin & Sons Ltd.', 'JB Orrin and Sons Limited'],
    ['The Orrin Skip Company Ltd', 'Orrin Skip Co. Limited'],
    ['JB Ltd', 'JB Limited'],
  ])('matches "%s" to "%s"', async (holderName, companyName) => {
    await loadRegister(services, 'ENG', [{ ...ROW_WITHOUT_NUMBER, name: holderName }]);
    companiesHouse.setCompanies([{ ...COMPANY, name: companyName }]);

    expect((await lookUpCarrier(services)).company?.companyNumber).toBe(COMPANY.companyNumber);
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

    expect((await lookUpCarrier(services)).companyLookupStatus).toBe('not_matched');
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

      expect((await lookUpCarrier(services)).companyLookupStatus).toBe('not_matched');
    });

    it('is matched if every namesake is dissolved too', async () => {
      await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
      companiesHouse.setCompanies([dissolvedCompany, { ...namesake, status: 'dissolved' }]);

      expect((await lookUpCarrier(services)).company?.companyNumber).toBe(COMPANY.companyNumber);
    });

    it('is unavailable if the search for namesakes fails', async () => {
      await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
      companiesHouse.setCompanies([dissolvedCompany]);
      const { searchCompanies } = services.companiesHouse;
      services.companiesHouse.searchCompanies = (nameWords, postcode) => {
        if (!postcode) companiesHouse.setFault({ kind: 'status', status: 500 });
        return searchCompanies(nameWords, postcode);
      };

      expect(await lookUpCarrier(services)).toMatchObject({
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

    expect((await lookUpCarrier(services)).companyLookupStatus).toBe(expectedStatus);
    expect(getRequestCount()).toBe(0);
  });

  it('does not remember an outage as a failed match', async () => {
    await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
    companiesHouse.setCompanies([COMPANY]);
    companiesHouse.setFault({ kind: 'status', status: 500 });
    const duringOutage = await lookUpCarrier(services);
    companiesHouse.setFault(null);

    const afterOutage = await lookUpCarrier(services);

    expect(duringOutage.companyLookupStatus).toBe('unavailable');
    expect(afterOutage.companyLookupStatus).toBe('matched');
  });

  it('sees a dissolution after the registered office has moved', async () => {
    await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
    companiesHouse.setCompanies([COMPANY]);
    await lookUpCarrier(services);
    companiesHouse.setCompanies([{ ...COMPANY, postcode: 'M1 1AE', status: 'dissolved' }]);
    setTime(TWO_HOURS_LATER);

    expect((await lookUpCarrier(services)).company?.status).toBe('dissolved');
  });

  it("drops the match when the holder's name changes", async () => {
    await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
    companiesHouse.setCompanies([COMPANY]);
    await lookUpCarrier(services);
    await loadRegister(services, 'ENG', [{ ...ROW_WITHOUT_NUMBER, name: 'Orrin Haulage Ltd' }]);

    expect((await lookUpCarrier(services)).companyLookupStatus).toBe('not_matched');
  });
});
