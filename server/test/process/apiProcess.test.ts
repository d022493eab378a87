import { expect, onTestFinished, test, vi } from 'vitest';
import { startEntry } from '../support/childProcess.ts';
import { createTestServer } from '../support/testServer.ts';

const { services, pool } = await createTestServer();
const DATABASE_URL = services.config.databaseUrl;

async function countBlockedQueries() {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

test('invalid configuration fails at start-up and names each variable', async () => {
  const { exit } = startEntry('src/main.ts', { DATABASE_URL: 'mysql://db', PORT: 'eighty' });

  const { exitCode, output } = await exit;

  expect(exitCode).toBe(1);
  expect(output).toMatch(/Invalid configuration[^]*DATABASE_URL[^]*PORT/);
});

test('without a Companies House key the API starts and warns once', async () => {
  const { waitForOutput } = startEntry('src/main.ts', { DATABASE_URL });

  const [output] = await waitForOutput(/[^]*API listening/);

  expect(output.match(/COMPANIES_HOUSE_API_KEY is unset/g)).toHaveLength(1);
});

test('SIGTERM lets a request in progress finish before the process exits', async () => {
  const { child, exit, waitForOutput } = startEntry('src/main.ts', { DATABASE_URL });
  const [, port] = await waitForOutput(/"port":(\d+)/);
  const lockHolder = await pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('BEGIN; LOCK TABLE sources');
  const response = fetch(`http://127.0.0.1:${port}/health`);
  await vi.waitUntil(countBlockedQueries, { timeout: 30_000 });

  child.kill('SIGTERM');
  await waitForOutput(/Draining requests/);
  await lockHolder.query('COMMIT');

  expect((await response).status).toBe(200);
  expect((await exit).exitCode).toBe(0);
});
