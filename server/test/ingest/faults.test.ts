import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startEntry } from '../support/childProcess.ts';
import { buildRegisterCsv, loadRegister } from '../support/registers.ts';
import { createTestServer, TODAY } from '../support/testServer.ts';
import { buildRows, dumpRegister, findCarrier, listRunOutcomes } from './storedData.ts';
import { writeTemporaryFile } from './temporaryFiles.ts';

const { services, pool } = await createTestServer();

const NEXT_ROWS = buildRows(31, { expiryDate: '2032-06-30' });

beforeEach(async () => {
  await loadRegister(services, 'ENG', buildRows(30), { sourceDate: '2027-01-03' });
});

/** Stalls an ingest after it has written the carriers, until the returned function is called. */
async function blockChangeHistory() {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN; LOCK TABLE carrier_changes IN SHARE MODE');
  return () => client.query('ROLLBACK');
}

function waitForBlockedBackends(expectedCount: number) {
  const listProcessIds = async () => {
    const { rows } = await pool.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    expect(rows).toHaveLength(expectedCount);
    return rows.map((row) => row.pid);
  };
  return vi.waitFor(listProcessIds, { timeout: 25_000 });
}

test('an ingest killed part-way changes nothing, and the next one succeeds', async () => {
  const expectedData = await dumpRegister(pool);
  const filePath = writeTemporaryFile('register.csv', buildRegisterCsv('ENG', NEXT_ROWS));
  const unblock = await blockChangeHistory();
  const args = ['--source', 'ENG', '--file', filePath, '--source-date', TODAY, '--force'];
  const environment = { DATABASE_URL: services.config.databaseUrl };
  const { child, exit } = startEntry('src/cli/ingest.ts', environment, args);
  await waitForBlockedBackends(1);

  child.kill('SIGKILL');
  await exit;
  await unblock();

  expect(await dumpRegister(pool)).toEqual(expectedData);
  expect((await loadRegister(services, 'ENG', NEXT_ROWS)).counts.added).toBe(1);
});

test('an ingest that loses its connection changes nothing and is recorded as failed', async () => {
  const expectedData = await dumpRegister(pool);
  await blockChangeHistory();
  const ingest = loadRegister(services, 'ENG', NEXT_ROWS).catch((error) => error.message);
  const [processId] = await waitForBlockedBackends(1);

  await pool.query('SELECT pg_terminate_backend($1)', [processId]);

  expect(await ingest).toContain('terminating connection');
  expect(await dumpRegister(pool)).toEqual(expectedData);
  expect(await listRunOutcomes(pool)).toEqual(['applied', 'failed']);
});

test('readers see the previous file until the ingest commits', async () => {
  const unblock = await blockChangeHistory();
  const ingest = loadRegister(services, 'ENG', NEXT_ROWS);
  await waitForBlockedBackends(1);

  const carrierDuringIngest = await findCarrier(pool);
  await unblock();
  await ingest;

  expect(carrierDuringIngest?.expiryDate).toBe('2029-06-30');
  expect((await findCarrier(pool))?.expiryDate).toBe('2032-06-30');
});

test('two ingests of one source at once record each change once', async () => {
  const unblock = await blockChangeHistory();
  const ingests = [1, 2].map(() => loadRegister(services, 'ENG', NEXT_ROWS));
  await waitForBlockedBackends(2);

  await unblock();
  await Promise.all(ingests);

  const { changes } = await dumpRegister(pool);
  expect(changes.map((change) => change.kind).sort()).toEqual(['first_seen', 'renewed']);
});
