import { Logger, runOnce } from 'graphile-worker';
import { afterEach, expect, test, vi } from 'vitest';
import { createFakePushSender } from '../../dev/pushSender.fake.ts';
import { createCompaniesHouseClient } from '../../src/companies/companiesHouseClient.ts';
import { migrateJobQueue } from '../../src/jobs/runner.ts';
import { createTaskList } from '../../src/jobs/tasks.ts';
import { createCompaniesTestServer } from '../support/companiesHouse.ts';
import { loadRegister } from '../support/registers.ts';

const { services, pool, companiesHouse, putDevice } = await createCompaniesTestServer();
const TWO_MINUTES_MS = 120_000;
const SILENT_LOGGER = new Logger(() => () => undefined);

afterEach(() => vi.useRealTimers());

test('slow company lookups continue in another run, after the pushes that are due', async () => {
  await loadRegister(services, 'ENG', [
    { regNumber: 'CBDU1', name: 'Tarn Ltd', companyNumber: '09000001' },
    { regNumber: 'CBDU2', name: 'Fell Ltd', companyNumber: '09000002' },
  ]);
  companiesHouse.setCompanies([
    { companyNumber: '09000001', name: 'Tarn Ltd', status: 'dissolved' },
    { companyNumber: '09000002', name: 'Fell Ltd', status: 'dissolved' },
  ]);
  await putDevice({ watchlist: ['ENG-CBDU1', 'ENG-CBDU2'] });
  await migrateJobQueue(services);
  await pool.query(`SELECT graphile_worker.add_job('run_recheck')`);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  const sleep = async () => void vi.advanceTimersByTime(TWO_MINUTES_MS);
  const pushSender = createFakePushSender(services.logger);
  const client = createCompaniesHouseClient(services, { sleep });
  const taskList = createTaskList({ ...services, pushSender, companiesHouse: client });

  await runOnce({ pgPool: pool, taskList, logger: SILENT_LOGGER, noHandleSignals: true });

  expect(pushSender.sentMessages.map(({ title }) => title).sort()).toEqual([
    'An update on Fell Ltd',
    'An update on Tarn Ltd',
  ]);
});
