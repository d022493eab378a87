import { describe, expect, it } from 'vitest';
import { lookUpCompany } from '../../src/companies/companyLookup.ts';
import { createCompaniesTestServer } from '../support/companiesHouse.ts';
import { loadRegister } from '../support/registers.ts';
import { loadBulkFile } from './bulkFiles.ts';
import { COMPANY, getCarrier, ROW_WITH_NUMBER, ROW_WITHOUT_NUMBER } from './fixtures.ts';

const { services, pool, setTime, companiesHouse } = await createCompaniesTestServer();
const FILE_DATE = '2027-01-01';

async function getCompanyStatus(carrierId?: string) {
  return (await getCarrier(services, carrierId)).companyStatus;
}

async function storeDissolvedStatus() {
  companiesHouse.setCompanies([{ ...COMPANY, status: 'dissolved' }]);
  await lookUpCompany(services, await getCarrier(services));
}

describe('the bulk file', () => {
  it("stores a status with the file's date and the previous names", async () => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    const row = { CompanyName: 'ORRIN "ONE" LTD', 'PreviousName_1.CompanyName': COMPANY.name };

    await loadBulkFile(services, [row], FILE_DATE);

    expect(await getCompanyStatus()).toEqual({
      companyNumber: '01234567',
      name: 'ORRIN "ONE" LTD',
      previousNames: [COMPANY.name],
      nameDiffers: false,
      status: 'active',
      rawStatus: 'Active',
      overdueFilings: false,
      accountsOverdue: false,
      confirmationStatementOverdue: false,
      strikeOffProposed: false,
      incorporationDate: '2012-04-02',
      fetchedAt: '2027-01-01T00:00:00.000Z',
    });
  });

  it.each([
    [
      { CompanyStatus: 'Active - Proposal to Strike off' },
      { status: 'active', strikeOffProposed: true },
    ],
    [{ CompanyStatus: 'Liquidation' }, { status: 'liquidation' }],
    [{ CompanyStatus: 'In Administration/Receiver Manager' }, { status: 'administration' }],
    [{ CompanyStatus: 'ADMINISTRATION ORDER' }, { status: 'administration' }],
    [{ CompanyStatus: 'ADMINISTRATIVE RECEIVER' }, { status: 'other' }],
    [{ CompanyStatus: '' }, { status: 'other', rawStatus: null }],
    [{ 'Accounts.NextDueDate': '31/12/2026' }, { accountsOverdue: true }],
    [{ 'Accounts.NextDueDate': '01/01/2027' }, { accountsOverdue: false }],
    [{ 'Accounts.NextDueDate': '' }, { accountsOverdue: false }],
    [{ ConfStmtNextDueDate: '31/12/2026' }, { confirmationStatementOverdue: true }],
  ])('reads %j as %j', async (row, expectedStatus) => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);

    await loadBulkFile(services, [row], FILE_DATE);

    expect(await getCompanyStatus()).toMatchObject(expectedStatus);
  });

  it('keeps only the companies that match a registration in some nation', async () => {
    await loadRegister(services, 'WAL', [ROW_WITHOUT_NUMBER]);
    const neighbour = { CompanyName: 'ORRIN BAKERY LTD', CompanyNumber: '07654321' };

    await loadBulkFile(services, [{}, neighbour], FILE_DATE);

    expect((await getCompanyStatus('WAL-CBDU1'))?.companyNumber).toBe('01234567');
    expect((await pool.query('SELECT FROM companies')).rowCount).toBe(1);
  });

  it.each([
    ['two candidates', [{}, { CompanyNumber: '07654321' }]],
    ['another postcode', [{ 'RegAddress.PostCode': 'M1 1AE' }]],
    ['a previous name', [{ CompanyName: 'ORRIN LTD', 'PreviousName_1.CompanyName': COMPANY.name }]],
  ])('does not guess from %s', async (_description, rows) => {
    await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);

    const report = await loadBulkFile(services, rows, FILE_DATE);

    expect(report).toMatchObject({ outcome: 'applied', counts: { matchedByName: 0, stored: 0 } });
  });

  it('does not match a holder that may be a person', async () => {
    const name = 'Nadia Orrin';
    await loadRegister(services, 'ENG', [{ ...ROW_WITHOUT_NUMBER, name, businessType: null }]);

    const report = await loadBulkFile(services, [{ CompanyName: name }], FILE_DATE);

    expect(report).toMatchObject({ outcome: 'applied', counts: { matchedByName: 0, stored: 0 } });
  });

  it('keeps a stored match when a new company takes the name and postcode', async () => {
    await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);
    await storeDissolvedStatus();

    await loadBulkFile(services, [{ CompanyNumber: '07654321' }], FILE_DATE);

    expect((await getCompanyStatus())?.status).toBe('dissolved');
  });

  it.each([
    { sourceDate: FILE_DATE, expectedStatus: 'dissolved' },
    { sourceDate: undefined, expectedStatus: 'dissolved' },
    { sourceDate: '2027-02-01', expectedStatus: 'active' },
  ])(
    'dated $sourceDate leaves a company dissolved on 11 January as $expectedStatus',
    async ({ sourceDate, expectedStatus }) => {
      await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
      await storeDissolvedStatus();
      setTime('2027-02-05T09:00:00Z');

      await loadBulkFile(services, [{}], sourceDate);

      expect((await getCompanyStatus())?.status).toBe(expectedStatus);
    },
  );

  it('does not infer dissolution from absence', async () => {
    await loadRegister(services, 'ENG', [ROW_WITH_NUMBER]);
    await loadBulkFile(services, [{}], '2026-12-01');

    await loadBulkFile(services, [{ CompanyNumber: '07654321' }], FILE_DATE);

    expect(await getCompanyStatus()).toMatchObject({
      status: 'active',
      fetchedAt: '2026-12-01T00:00:00.000Z',
    });
  });

  it('stores a company that the file lists twice', async () => {
    await loadRegister(services, 'ENG', [ROW_WITHOUT_NUMBER]);

    await loadBulkFile(services, [{}, {}], FILE_DATE);

    expect((await getCompanyStatus())?.status).toBe('active');
  });
});
