import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createApp } from '../../src/app.ts';
import { createTestServer } from '../support/testServer.ts';

const { services } = await createTestServer();

/** Sends one request for each X-Forwarded-For value to a new app that allows two a minute. */
async function getStatuses(trustedProxyCount: number, forwardedForValues: string[]) {
  const config = { ...services.config, rateLimitPerMinute: 2, trustedProxyCount };
  const api = supertest(createApp({ ...services, config }));
  const statuses = [];
  for (const value of forwardedForValues) {
    statuses.push((await api.get('/health').set('X-Forwarded-For', value)).status);
  }
  return statuses;
}

test('behind a configured proxy each client has its own limit', async () => {
  const statuses = await getStatuses(1, ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2']);

  expect(statuses).toEqual([200, 200, 429, 200]);
});

test('an address that the client supplied before the proxy does not reset its limit', async () => {
  const values = ['198.51.100.1', '198.51.100.2', '198.51.100.3'].map((own) => `${own}, 192.0.2.1`);

  expect(await getStatuses(1, values)).toEqual([200, 200, 429]);
});

test('without a configured proxy X-Forwarded-For is ignored', async () => {
  const statuses = await getStatuses(0, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

  expect(statuses).toEqual([200, 200, 429]);
});

test('a request over the limit gets problem details and Retry-After', async () => {
  const config = { ...services.config, rateLimitPerMinute: 1 };
  const api = supertest(createApp({ ...services, config }));
  await api.get('/health');

  const response = await api.get('/health');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 429, title: 'Too Many Requests' });
  expect(response.headers).toHaveProperty('retry-after');
});
