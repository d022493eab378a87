import { expect, test, vi } from 'vitest';
import { startEntry } from '../support/childProcess.ts';
import { loadRegister } from '../support/registers.ts';
import { createTestServer } from '../support/testServer.ts';

const { services } = await createTestServer();
const CLIENT_COUNT = 8;
const APPLICATION_NAME = 'api_under_test';

/** Terminates the connections of the API under test, and no others. Returns their count. */
async function terminateApiConnections() {
  const { rowCount } = await services.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [APPLICATION_NAME],
  );
  return rowCount;
}

test('the API recovers by itself after its connections are terminated under load', async () => {
  await loadRegister(services, 'ENG', [{ name: 'Marlow Vale Skips Ltd' }]);
  const { waitForOutput } = startEntry('src/main.ts', {
    DATABASE_URL: services.config.databaseUrl,
    PGAPPNAME: APPLICATION_NAME,
    RATE_LIMIT_PER_MINUTE: '1000000',
  });
  const [, port] = await waitForOutput(/"port":(\d+)/);
  const search = async () => {
    const response = await fetch(`http://127.0.0.1:${port}/search?q=marlow`);
    const body = await response.json();
    return response.ok ? `${body.results.length} result` : `status ${response.status}`;
  };
  const outcomes: string[] = [];
  const waitForResponses = (count: number) => {
    const expectedCount = outcomes.length + count;
    return vi.waitUntil(() => outcomes.length >= expectedCount, { timeout: 30_000 });
  };
  let isRunning = true;
  const clients = Array.from({ length: CLIENT_COUNT }, async () => {
    while (isRunning) outcomes.push(await search());
  });

  for (let round = 0; round < 5; round += 1) {
    await waitForResponses(40);
    expect(await terminateApiConnections()).toBeGreaterThan(0);
  }
  await waitForResponses(80);
  isRunning = false;
  await Promise.all(clients);

  expect(outcomes.filter((outcome) => !['1 result', 'status 503'].includes(outcome))).toEqual([]);
  expect(await search()).toBe('1 result');
});
