import { pino } from 'pino';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createDeviceTestServer, INSTALL_ID } from '../support/devices.ts';

const CLIENT_ADDRESS = '192.0.2.77';
const PRIVATE_VALUES = new RegExp(
  `${INSTALL_ID}|${CLIENT_ADDRESS}|127\\.0\\.0\\.1|quillon|push-token|dev-lifetime`,
  'i',
);

const lines: string[] = [];
const { api, pool, putDevice, listAlerts } = await createDeviceTestServer({
  environment: { TRUSTED_PROXY_COUNT: '1' },
  standIns: { logger: pino({ level: 'debug' }, { write: (line) => lines.push(line) }) },
});

beforeEach(() => {
  lines.length = 0;
});

test('a request is logged by its route, without install ID, query text, token or address', async () => {
  await api.get('/search?q=quillon').set('X-Forwarded-For', CLIENT_ADDRESS).expect(200);
  await putDevice({}).expect(200);
  await listAlerts();

  expect(lines.map((line) => JSON.parse(line).route)).toEqual(['/search', '/device', '/alerts']);
  expect(lines.join('')).not.toMatch(PRIVATE_VALUES);
});

test('a rejected request is logged without its URL', async () => {
  await api.get('/quillon?q=quillon').expect(404);
  await api.get('/carriers/quillon').expect(400);

  expect(lines.map((line) => JSON.parse(line).status)).toEqual([404, 400]);
  expect(lines.join('')).not.toMatch(PRIVATE_VALUES);
});

test('a database error is logged without the values of its row', async () => {
  await pool.query('ALTER TABLE devices ADD CONSTRAINT always_fails CHECK (false)');
  onTestFinished(async () => {
    await pool.query('ALTER TABLE devices DROP CONSTRAINT always_fails');
  });

  await putDevice({}).expect(500);

  expect(lines.join('')).toContain('always_fails');
  expect(lines.join('')).not.toMatch(PRIVATE_VALUES);
});
