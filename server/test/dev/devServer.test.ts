import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { dropDatabase, getDevDatabaseUrl, replaceDatabaseName } from '../../dev/databases.ts';
import { startDevServer } from '../../dev/devServer.ts';
import { NAMED_FIRMS } from '../../dev/fixtures/namedCases.ts';
import type { FixtureFirm } from '../../dev/fixtures/types.ts';
import { buildCarrierId } from '../../src/text/registrationNumbers.ts';
import { INSTALL_ID } from '../support/devices.ts';
import { TODAY } from '../support/testServer.ts';

const databaseName = `kerbcheck_test_${randomUUID().replaceAll('-', '')}`;
const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
afterAll(() => dropDatabase(databaseUrl));

const environment = {
  DATABASE_URL: databaseUrl,
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'silent',
};
let now = Date.parse(`${TODAY}T09:00:00Z`);
const server = await startDevServer({ environment, clock: { now: () => new Date(now++) } });
afterAll(() => server.close());

const api = supertest(server.url);
const getId = ({ nation, regNumber }: FixtureFirm) => buildCarrierId(nation, regNumber);
const getSnapshot = async (firm: FixtureFirm) =>
  (await api.get(`/carriers/${getId(firm)}`).expect(200)).body;
const setFaults = (faults = {}) =>
  api.put('/dev/faults').send({ api: 'none', companiesHouse: 'none', ...faults });
const putProDevice = (watchlist: string[]) =>
  api
    .put('/device')
    .set('X-Install-Id', INSTALL_ID)
    .send({
      pushToken: 'token',
      leadDays: 30,
      isPro: true,
      purchaseToken: 'dev-lifetime',
      watchlist,
    })
    .expect(200);

afterEach(() => setFaults().expect(200));

describe('the seed', () => {
  test.each<[keyof typeof NAMED_FIRMS, object]>([
    ['allClear', { carrier: { regStatus: 'current', tradingName: 'MV Skips' }, enforcement: [] }],
    ['expiresToday', { carrier: { regStatus: 'expiring', expiryDate: TODAY } }],
    ['removedBeforeExpiry', { carrier: { regStatus: 'removed' } }],
    ['revoked', { carrier: { regStatus: 'revoked' } }],
    ['northernIrishExpired', { carrier: { regStatus: 'lapsed' } }],
    ['scottishOwnWaste', { carrier: { tier: 'lower' }, companyLookupStatus: 'matched' }],
    ['lowerTier', { carrier: { tier: 'lower' }, companyLookupStatus: 'not_applicable' }],
    ['brokerOnly', { carrier: { activities: ['broker', 'dealer'] } }],
    ['companyInLiquidation', { company: { status: 'liquidation' } }],
    ['companyNotMatched', { companyLookupStatus: 'not_matched' }],
    ['namesakeOfConvictedFirm', { enforcement: [{ matchBasis: 'name_only' }] }],
    ['recentNotice', { enforcement: [{ type: 'notice', matchBasis: 'name_and_postcode' }] }],
    [
      'expiredYesterday',
      {
        carrier: { regStatus: 'lapsed', expiryDate: '2027-01-10' },
        company: { strikeOffProposed: true, overdueFilings: true },
        enforcement: [{ type: 'court_case', fineGbpPence: 420_000 }],
      },
    ],
  ])('gives the named case %s its signals', async (caseName, expectedSnapshot) => {
    expect(await getSnapshot(NAMED_FIRMS[caseName])).toMatchObject(expectedSnapshot);
  });

  test('shows a dissolved company in the search list before anyone opens it', async () => {
    const { body } = await api.get('/search?q=Tern Point Waste');

    expect(body.results[0].companyStatus).toMatchObject({ status: 'dissolved' });
  });

  test('leaves CBDU900999 unused', async () => {
    expect((await api.get('/search?q=CBDU900999')).body.results).toEqual([]);
  });

  test('gives statistics for each of the last 30 days', async () => {
    await putProDevice([]);

    const { body } = await api.get('/stats/overview').set('X-Install-Id', INSTALL_ID);

    expect(body.days.filter((day) => day.newCount > 0)).toHaveLength(30);
  });
});

describe('the control routes', () => {
  test('an API fault fails the API but not the control routes', async () => {
    await setFaults({ api: 'error' }).expect(200);

    await api.get('/health').expect(500).expect('Access-Control-Allow-Origin', '*');
    await api.get('/dev/faults').expect(200, { api: 'error', companiesHouse: 'none' });
  });

  test('a Companies House fault is not hidden by a status that was just fetched', async () => {
    await getSnapshot(NAMED_FIRMS.allClear);

    await setFaults({ companiesHouse: 'error' }).expect(200);

    expect((await getSnapshot(NAMED_FIRMS.allClear)).companyLookupStatus).toBe('unavailable');
  });

  test('an unknown fault is rejected', async () => {
    await setFaults({ api: 'broken' }).expect(400);
  });

  test('a re-check lists its push', async () => {
    await putProDevice([getId(NAMED_FIRMS.welshExpiring)]);

    await api.post('/dev/recheck').expect(200);

    const { body } = await api.get('/dev/pushes');
    expect(body.pushes).toMatchObject([{ data: { carrierId: 'WAL-CBDU090233' } }]);
  });
});

test('a refused login gives the address and the remedy, without the password', async () => {
  const url = new URL(databaseUrl);
  url.username = 'kerbcheck_missing_role';
  url.password = 'secret-password';

  const error = await startDevServer({
    environment: { ...environment, DATABASE_URL: url.href },
  }).catch((reason) => reason);

  expect(error.message).toContain(`Cannot use PostgreSQL at ${url.host}`);
  expect(error.message).toContain('set DATABASE_URL');
  expect(error.message).not.toContain('secret-password');
});
