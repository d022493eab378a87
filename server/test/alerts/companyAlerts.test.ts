import { beforeEach, describe, expect, it } from 'vitest';
import type { FakeCompany } from '../../dev/fakeCompaniesHouse.ts';
import { createFakePushSender } from '../../dev/pushSender.fake.ts';
import { runRecheck } from '../../src/alerts/recheck.ts';
import type { Alert } from '../../src/alerts/schemas.ts';
import { createCompaniesHouseClient } from '../../src/companies/companiesHouseClient.ts';
import { createCompaniesTestServer } from '../support/companiesHouse.ts';
import { OTHER_INSTALL_ID } from '../support/devices.ts';
import { loadRegister } from '../support/registers.ts';

const COMPANY = { companyNumber: '09000001', name: 'BRINDLE SKIPS LTD' };
const COMPANY_FACTS = { companyName: COMPANY.name, companyNameDiffers: false };
const TWO_DAYS_LATER = '2027-01-13T09:00:00Z';

const { api, services, setTime, putDevice, listAlerts, companiesHouse, getRequestCount } =
  await createCompaniesTestServer();

beforeEach(async () => {
  await loadRegister(services, 'ENG', [
    { ...COMPANY, regNumber: 'CBDU1' },
    { ...COMPANY, regNumber: 'CBDU2', expiryDate: '2027-01-31' },
  ]);
  await putDevice({ watchlist: ['ENG-CBDU1'] });
});

function setCompany(overrides: Partial<FakeCompany>) {
  companiesHouse.setCompanies([{ ...COMPANY, ...overrides }]);
}

async function recheckAndListAlerts() {
  await runRecheck(services);
  return (await listAlerts()).map(({ kind, facts }) => ({ kind, facts }));
}

describe('company alerts', () => {
  it('do not fire for an active company with overdue filings', async () => {
    setCompany({ accountsOverdue: true });

    expect(await recheckAndListAlerts()).toEqual([]);
  });

  it('fire once for a dissolved company', async () => {
    setCompany({ status: 'dissolved' });
    await runRecheck(services);

    setTime(TWO_DAYS_LATER);

    expect(await recheckAndListAlerts()).toEqual([
      { kind: 'company_dissolved', facts: COMPANY_FACTS },
    ]);
  });

  it.each([
    ['liquidation', { status: 'liquidation' }],
    ['administration', { status: 'administration' }],
    ['other', { status: 'receivership' }],
    ['active', { strikeOffProposed: true }],
  ])('report a company at risk with the state %s', async (companyState, overrides) => {
    setCompany(overrides);

    expect(await recheckAndListAlerts()).toEqual([
      { kind: 'company_at_risk', facts: { ...COMPANY_FACTS, companyState } },
    ]);
  });

  it('fire again for another adverse status', async () => {
    setCompany({ status: 'administration' });
    await runRecheck(services);

    setCompany({ status: 'liquidation' });
    setTime(TWO_DAYS_LATER);

    expect(await recheckAndListAlerts()).toMatchObject([
      { facts: { companyState: 'liquidation' } },
      { facts: { companyState: 'administration' } },
    ]);
  });

  it("say when the company's name differs from the holder's", async () => {
    setCompany({ name: 'TARN METALS LTD', status: 'dissolved' });

    expect(await recheckAndListAlerts()).toMatchObject([
      { facts: { companyName: 'TARN METALS LTD', companyNameDiffers: true } },
    ]);
  });

  it('cost one request for a company that several carriers and devices share', async () => {
    setCompany({});
    await putDevice({ watchlist: ['ENG-CBDU1', 'ENG-CBDU2'] }, OTHER_INSTALL_ID);

    await runRecheck(services);

    expect(getRequestCount()).toBe(1);
  });
});

it('a date alert is in the inbox before the company lookups end', async () => {
  setCompany({});
  await putDevice({ watchlist: ['ENG-CBDU2'] });
  let alertsDuringLookups: Alert[] = [];
  const sleep = async () => {
    alertsDuringLookups = await listAlerts();
  };

  await runRecheck({
    ...services,
    companiesHouse: createCompaniesHouseClient(services, { sleep }),
  });

  expect(alertsDuringLookups).toMatchObject([{ kind: 'expiry_soon' }]);
});

it('a date alert and a company alert of one run share one push', async () => {
  setCompany({ status: 'dissolved' });
  await putDevice({ watchlist: ['ENG-CBDU2'] });
  const pushSender = createFakePushSender(services.logger);

  await runRecheck({ ...services, pushSender });

  expect(pushSender.sentMessages).toMatchObject([{ title: '2 updates on your saved carriers' }]);
});

describe('a Companies House outage', () => {
  it.each([
    ['dissolved', 'company_dissolved'],
    ['liquidation', 'company_at_risk'],
  ])('does not hold back a stored status of %s', async (status, expectedKind) => {
    setCompany({ status });
    await api.get('/carriers/ENG-CBDU1').expect(200);
    setTime(TWO_DAYS_LATER);

    companiesHouse.setFault({ kind: 'status', status: 500 });

    expect(await recheckAndListAlerts()).toMatchObject([{ kind: expectedKind }]);
  });

  it('raises no company alert and does not stop a date alert', async () => {
    await putDevice({ watchlist: ['ENG-CBDU2'] });

    companiesHouse.setFault({ kind: 'status', status: 500 });

    expect(await recheckAndListAlerts()).toMatchObject([{ kind: 'expiry_soon' }]);
  });

  it('raises no alert from a strike-off proposal older than 24 hours', async () => {
    setCompany({ strikeOffProposed: true });
    await api.get('/carriers/ENG-CBDU1').expect(200);
    setTime(TWO_DAYS_LATER);

    companiesHouse.setFault({ kind: 'status', status: 500 });

    expect(await recheckAndListAlerts()).toEqual([]);
  });
});
