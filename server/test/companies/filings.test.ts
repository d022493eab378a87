import { describe, expect, it } from 'vitest';
import { describeFiling } from '../../src/companies/filingWording.ts';
import { createCompaniesTestServer } from '../support/companiesHouse.ts';
import { COMPANY } from './fixtures.ts';

// Pages stay cached between tests, so each test uses its own company number.
const { api, companiesHouse, getRequestCount } = await createCompaniesTestServer();

describe('GET /companies/:companyNumber/filings', () => {
  it('lists the filings of a number typed without zeros', async () => {
    companiesHouse.setCompanies([{ ...COMPANY, companyNumber: 'SC000001' }]);

    const { body } = await api.get('/companies/sc1/filings').expect(200);

    expect(body).toEqual({
      filings: [
        {
          id: 'SC000001T0',
          date: '2012-04-02',
          description: 'Company incorporated',
          category: 'Incorporation',
        },
      ],
      totalCount: 1,
      hasMore: false,
    });
  });

  it('returns 25 filings a page', async () => {
    const filing = { date: '2026-03-01', category: 'resolution', description: 'resolution' };
    companiesHouse.setCompanies([
      { ...COMPANY, companyNumber: '00000002', filings: Array(30).fill(filing) },
    ]);

    const firstPage = (await api.get('/companies/00000002/filings')).body;
    const secondPage = (await api.get('/companies/00000002/filings?page=2')).body;

    expect([firstPage.filings.length, firstPage.hasMore]).toEqual([25, true]);
    expect([secondPage.filings.length, secondPage.hasMore]).toEqual([5, false]);
  });

  it('makes one upstream request for concurrent and repeated requests', async () => {
    const getFilings = () => api.get('/companies/00000003/filings').expect(200);

    await Promise.all([getFilings(), getFilings(), getFilings()]);
    await getFilings();

    expect(getRequestCount()).toBe(1);
  });

  it('answers 503 only while Companies House is failing', async () => {
    companiesHouse.setFault({ kind: 'status', status: 500 });
    const duringOutage = await api.get('/companies/00000004/filings');
    companiesHouse.setFault(null);

    const afterOutage = await api.get('/companies/00000004/filings');

    expect([duringOutage.status, afterOutage.status]).toEqual([503, 200]);
  });

  it.each(['123456789', 'ABCDEFGH', '0', '1%002'])(
    'rejects the number %s without an upstream request',
    async (companyNumber) => {
      const { body } = await api.get(`/companies/${companyNumber}/filings`).expect(400);

      expect(body.detail).toContain('companyNumber');
      expect(getRequestCount()).toBe(0);
    },
  );
});

describe('describeFiling', () => {
  it.each([
    [
      'accounts-with-accounts-type-micro-entity',
      { made_up_date: '2026-03-31' },
      'Micro-entity accounts to 31 Mar 2026',
    ],
    [
      'appoint-person-director-company-with-name-date',
      { officer_name: 'Nadia  Orrin' },
      'Director appointed: Nadia Orrin',
    ],
    [
      'change-account-reference-date-company-current-shortened',
      { made_up_date: '2026-06-30', new_date: '2026-03-31' },
      'Financial year end changed to 31 Mar 2026',
    ],
    ['legacy', { description: 'Return made up to 01/02/03' }, 'Return made up to 01/02/03'],
    ['legacy', {}, 'Annual return filing'],
    ['liquidation-in-administration-automatic-end', {}, 'Administration: automatic end'],
    ['move-registers-to-sail-company-with-change-date', {}, 'Move registers to sail company'],
  ])('words %s with %j as "%s"', (description, values, expectedText) => {
    const filing = { date: '2026-04-01', category: 'annual-return', description };

    expect(describeFiling({ ...filing, description_values: values })).toBe(expectedText);
  });
});
