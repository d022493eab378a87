import type { Response } from 'express';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startFakeCompaniesHouse } from '../../dev/fakeCompaniesHouse.ts';
import { buildCompaniesFile, listFakeCompanies } from '../../dev/fixtures/companies.ts';
import { NAMED_ACTIONS, NAMED_FIRMS } from '../../dev/fixtures/namedCases.ts';
import { buildEnforcementFile, buildRegisterFile } from '../../dev/fixtures/sourceFiles.ts';
import { createFakePushSender } from '../../dev/pushSender.fake.ts';
import { createCompaniesHouseClient } from '../../src/companies/companiesHouseClient.ts';
import type { Nation } from '../../src/ingest/schemas.ts';
import { migrateJobQueue, startWorker } from '../../src/jobs/runner.ts';
import { startEntry } from '../support/childProcess.ts';
import { createDeviceTestServer } from '../support/devices.ts';
import { loadRegister } from '../support/registers.ts';
import { TODAY } from '../support/testServer.ts';
import { createDownloadServer, respondWith } from './downloadServer.ts';

const FIRMS = Object.values(NAMED_FIRMS);
const POLL_INTERVAL_MS = 50;
const WAIT_OPTIONS = { timeout: 45_000, interval: 100 };
const DAILY_OUTAGE = { start: '2025-06-10T04:00:00Z', end: '2025-06-10T07:00:00Z' };
const MONTHLY_OUTAGE = { start: '2025-06-08T01:00:00Z', end: '2025-06-08T03:00:00Z' };

const { sourcesFile, requestedSources, serveSources } = await createDownloadServer();
const { services, pool, api, setTime, putDevice, listAlerts } = await createDeviceTestServer({
  environment: { SOURCES_FILE: sourcesFile },
});

beforeEach(async () => {
  await pool.query('DROP SCHEMA IF EXISTS graphile_worker CASCADE');
  await migrateJobQueue(services);
});
afterEach(() => vi.useRealTimers());

const serveRegister = (nation: Nation) => respondWith(buildRegisterFile(FIRMS, nation, TODAY, 0));

async function startScheduledWorker() {
  const runner = await startWorker(services, POLL_INTERVAL_MS);
  await new Promise((resolve) => runner.events.once('cron:started', resolve));
  return runner;
}

/** Starts workers after an outage in which a scheduled time passed. Cron reads the system time. */
async function startWorkersAfter(outage: { start: string; end: string }, workerCount = 1) {
  vi.setSystemTime(outage.start);
  await (await startScheduledWorker()).stop();
  vi.setSystemTime(outage.end);
  const runners = await Promise.all(Array.from({ length: workerCount }, startScheduledWorker));
  onTestFinished(async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
  });
}

async function listJobs() {
  const { rows } = await pool.query('SELECT key, last_error FROM graphile_worker.jobs');
  return rows;
}

/** Waits until the only jobs left have failed at least once. */
const waitForJobs = () =>
  vi.waitUntil(async () => (await listJobs()).every((job) => job.last_error), WAIT_OPTIONS);

async function getOutcomes() {
  const { body } = await api.get('/health');
  return Object.fromEntries(body.sources.map(({ source, lastOutcome }) => [source, lastOutcome]));
}

test('a missed daily cycle runs every step although one source fails', async () => {
  const pushSender = createFakePushSender(services.logger);
  services.pushSender = pushSender;
  await serveSources({
    ENG: serveRegister('ENG'),
    SCO: respondWith('', 503),
    WAL: serveRegister('WAL'),
    NI: serveRegister('NI'),
    enforcement: respondWith(buildEnforcementFile(NAMED_ACTIONS, TODAY, 0)),
    companies: respondWith(buildCompaniesFile(FIRMS, TODAY)),
  });
  await putDevice({ watchlist: ['WAL-CBDU090233'] }).expect(200);

  await startWorkersAfter(DAILY_OUTAGE);
  await waitForJobs();

  expect(await getOutcomes()).toEqual({
    ENG: 'applied',
    SCO: 'failed',
    WAL: 'applied',
    NI: 'applied',
    enforcement: 'applied',
    companies: null,
  });
  expect(await listAlerts()).toMatchObject([{ kind: 'expiry_soon', carrierId: 'WAL-CBDU090233' }]);
  expect(pushSender.sentMessages).toHaveLength(1);
  expect(await listJobs()).toEqual([
    { key: 'ingest_SCO', last_error: expect.stringContaining('HTTP 503') },
  ]);
});

test('date-based alerts fire when no ingest succeeds', async () => {
  await loadRegister(services, 'ENG', [{ regNumber: 'CBDU900412', expiryDate: '2027-01-31' }]);
  await putDevice({ watchlist: ['ENG-CBDU900412'] }).expect(200);
  await serveSources({ ENG: respondWith('', 503) });

  await startWorkersAfter(DAILY_OUTAGE);
  await waitForJobs();

  expect(await listAlerts()).toMatchObject([{ kind: 'expiry_soon' }]);
});

test('the daily cycle deletes data that is past its retention', async () => {
  await loadRegister(services, 'ENG', [{ regNumber: 'CBDU900412' }, { regNumber: 'CBDU900413' }]);
  await loadRegister(services, 'ENG', [{ regNumber: 'CBDU900412' }]);
  setTime('2028-02-01T05:00:00Z');

  await startWorkersAfter(DAILY_OUTAGE);
  await waitForJobs();

  await api.get('/carriers/ENG-CBDU900412').expect(200);
  await api.get('/carriers/ENG-CBDU900413').expect(404);
});

test('a failed download is retried, and the re-check follows the retry', async () => {
  await putDevice({ watchlist: ['WAL-CBDU090233'] }).expect(200);
  await serveSources({
    WAL: (...args) =>
      (requestedSources.length === 1 ? respondWith('', 503) : serveRegister('WAL'))(...args),
  });

  await startWorkersAfter(DAILY_OUTAGE);
  await vi.waitUntil(async () => (await listJobs()).length === 0, WAIT_OPTIONS);

  expect(requestedSources).toEqual(['WAL', 'WAL']);
  expect(await listAlerts()).toMatchObject([{ kind: 'expiry_soon' }]);
});

test('a rejected file is not downloaded again in the same cycle', async () => {
  await serveSources({ ENG: respondWith('Name,Town\r\nSkips,Leeds\r\n') });

  await startWorkersAfter(DAILY_OUTAGE);
  await waitForJobs();

  expect(await getOutcomes()).toMatchObject({ ENG: 'rejected' });
  expect(await listJobs()).toEqual([]);
});

test('two workers download each source once', async () => {
  await serveSources({ ENG: serveRegister('ENG'), WAL: serveRegister('WAL') });

  await startWorkersAfter(DAILY_OUTAGE, 2);
  await waitForJobs();

  expect(requestedSources).toEqual(['ENG', 'WAL']);
});

test('the monthly cycle loads only the company file', async () => {
  await loadRegister(services, 'ENG', [{ companyNumber: '99000412' }]);
  await serveSources({
    ENG: serveRegister('ENG'),
    companies: respondWith(buildCompaniesFile(FIRMS, TODAY)),
  });

  await startWorkersAfter(MONTHLY_OUTAGE);
  await waitForJobs();

  expect(requestedSources).toEqual(['companies']);
  expect(await getOutcomes()).toMatchObject({ companies: 'applied' });
});

test('the cross-check finds a company that the company file omits', async () => {
  const companiesHouse = await startFakeCompaniesHouse({
    companies: listFakeCompanies([NAMED_FIRMS.dissolvedCompany], TODAY),
  });
  const defaultClient = services.companiesHouse;
  onTestFinished(() => {
    services.companiesHouse = defaultClient;
    return companiesHouse.close();
  });
  services.companiesHouse = createCompaniesHouseClient({
    ...services,
    config: {
      ...services.config,
      companiesHouseBaseUrl: companiesHouse.url,
      companiesHouseApiKey: 'key',
    },
  });
  await loadRegister(services, 'ENG', [
    { name: 'Tern Point Waste Ltd', companyNumber: '99000630' },
  ]);

  await startWorkersAfter(MONTHLY_OUTAGE);
  await waitForJobs();

  const { body } = await api.get('/search?q=Tern Point');
  expect(body.results[0].companyStatus).toMatchObject({ status: 'dissolved' });
});

test('SIGTERM lets an ingest in progress finish before the worker exits', async () => {
  let heldResponse: Response | undefined;
  await serveSources({ WAL: (_request, response) => void (heldResponse = response) });
  await pool.query(`SELECT graphile_worker.add_job('ingest_source', '{"source": "WAL"}')`);
  const { child, exit, waitForOutput } = startEntry('src/worker.ts', {
    DATABASE_URL: services.config.databaseUrl,
    SOURCES_FILE: sourcesFile,
  });
  const response = await vi.waitUntil(() => heldResponse, WAIT_OPTIONS);

  child.kill('SIGTERM');
  await waitForOutput(/Draining jobs/);
  response.send(buildRegisterFile(FIRMS, 'WAL', TODAY, 0));

  expect((await exit).exitCode).toBe(0);
  expect(await getOutcomes()).toMatchObject({ WAL: 'applied' });
});

test('the worker does not start with an invalid SOURCES_FILE', async () => {
  const { exit } = startEntry('src/worker.ts', {
    DATABASE_URL: services.config.databaseUrl,
    SOURCES_FILE: `${sourcesFile}.missing`,
  });

  expect(await exit).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Invalid SOURCES_FILE'),
  });
});
