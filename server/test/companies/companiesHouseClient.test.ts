import { pino } from 'pino';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startFakeCompaniesHouse } from '../../dev/fakeCompaniesHouse.ts';
import type { CompaniesHouseFault } from '../../dev/fakeCompaniesHouse.ts';
import { profileResponseSchema } from '../../src/companies/apiResponses.ts';
import { createCompaniesHouseClient } from '../../src/companies/companiesHouseClient.ts';
import { parseConfig } from '../../src/config.ts';
import { COMPANY } from './fixtures.ts';

let nowMs = 0;
const clock = { now: () => new Date(nowMs) };
const companiesHouse = await startFakeCompaniesHouse({ companies: [COMPANY], clock });

beforeEach(() => {
  nowMs = Date.parse('2027-01-11T09:00:00Z');
  companiesHouse.setFault(null);
});
afterAll(() => companiesHouse.close());

function createClient({ apiKey = 'test-key', timeoutMs = 2000 } = {}) {
  const logLines: string[] = [];
  const config = parseConfig({
    DATABASE_URL: 'postgres://127.0.0.1/unused',
    COMPANIES_HOUSE_BASE_URL: companiesHouse.url,
    COMPANIES_HOUSE_API_KEY: apiKey,
  });
  const logger = pino({}, { write: (line) => void logLines.push(line) });
  return { client: createCompaniesHouseClient({ config, clock, logger }, { timeoutMs }), logLines };
}

describe('the client', () => {
  it('finds a company by number', async () => {
    const result = await createClient().client.getProfile('01234567');

    expect(result).toMatchObject({
      outcome: 'found',
      value: { name: 'HARLOW VALE SKIPS LIMITED', status: 'active' },
    });
  });

  it('reports a 404 as not found', async () => {
    expect(await createClient().client.getProfile('07654321')).toEqual({ outcome: 'not_found' });
  });

  it.each<CompaniesHouseFault>([
    { kind: 'status', status: 500 },
    { kind: 'status', status: 401 },
    { kind: 'status', status: 403 },
    { kind: 'status', status: 429 },
    { kind: 'status', status: 200 },
    { kind: 'html', status: 200 },
    { kind: 'html', status: 404 },
    { kind: 'malformed_json' },
  ])('reports the fault %j as unavailable', async (fault) => {
    companiesHouse.setFault(fault);

    expect(await createClient().client.getProfile('01234567')).toEqual({ outcome: 'unavailable' });
  });

  it('reports a request that hangs as unavailable', async () => {
    companiesHouse.setFault({ kind: 'hang' });

    const result = await createClient({ timeoutMs: 200 }).client.getProfile('01234567');

    expect(result).toEqual({ outcome: 'unavailable' });
  });

  it('sends no request without an API key', async () => {
    const { client } = createClient({ apiKey: '' });
    const initialCount = companiesHouse.requestCount;

    const results = [await client.getProfile('01234567'), await client.listFilings('01234567', 0)];

    expect(results).toEqual([{ outcome: 'unavailable' }, { outcome: 'unavailable' }]);
    expect(companiesHouse.requestCount).toBe(initialCount);
  });

  it('logs neither the API key nor the searched name on a failure', async () => {
    const { client, logLines } = createClient();
    companiesHouse.setFault({ kind: 'status', status: 401 });

    await client.searchCompanies('Harlow', 'LS10 2RU');

    expect(logLines).toEqual([expect.stringContaining('status 401')]);
    expect(logLines[0]).not.toMatch(/test-key|Harlow|LS10/);
  });

  it.each([
    { elapsedMs: 9000, expectedOutcome: 'unavailable' },
    { elapsedMs: 10_000, expectedOutcome: 'found' },
  ])(
    'is $expectedOutcome $elapsedMs ms after a 429 that resets in 10 seconds',
    async ({ elapsedMs, expectedOutcome }) => {
      const { client } = createClient();
      companiesHouse.setFault({ kind: 'status', status: 429 });
      await client.getProfile('01234567');
      companiesHouse.setFault(null);
      nowMs += elapsedMs;

      expect((await client.getProfile('01234567')).outcome).toBe(expectedOutcome);
    },
  );

  it('keeps a low allowance for status lookups instead of filings', async () => {
    const { client } = createClient();
    companiesHouse.setFault({ kind: 'low_allowance', remainingCount: 50 });
    await client.getProfile('01234567');

    expect((await client.listFilings('01234567', 0)).outcome).toBe('unavailable');
    expect((await client.getProfile('01234567')).outcome).toBe('found');
  });
});

describe('a profile', () => {
  it.each([
    [{ company_status: 'liquidation' }, { status: 'liquidation' }],
    [{ company_status: 'receivership' }, { status: 'other', rawStatus: 'receivership' }],
    [{}, { status: 'other', rawStatus: null, incorporationDate: null }],
    [{ company_status: 'dissolved', status: 'active' }, { status: 'dissolved' }],
    [{ company_status: 'active', date_of_cessation: '2020-01-01' }, { status: 'active' }],
    [
      { company_status: 'active', company_status_detail: 'active-proposal-to-strike-off' },
      { status: 'active', strikeOffProposed: true },
    ],
    [{ accounts: { next_accounts: { overdue: true } } }, { accountsOverdue: true }],
    [{ accounts: { overdue: true } }, { accountsOverdue: true }],
    [
      { confirmation_statement: { overdue: true } },
      { accountsOverdue: false, confirmationStatementOverdue: true },
    ],
    [{ company_name: 'HARLOW  VALE LTD' }, { name: 'HARLOW VALE LTD' }],
  ])('with %j reads as %j', (fields, expectedRecord) => {
    const profile = { company_number: '01234567', company_name: 'HARLOW VALE LTD', ...fields };

    expect(profileResponseSchema.parse(profile)).toMatchObject(expectedRecord);
  });
});
