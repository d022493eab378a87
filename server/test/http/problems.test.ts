import { expect, test } from 'vitest';
import { createTestServer } from '../support/testServer.ts';

const { api } = await createTestServer();

test('an unknown route answers 404 with problem details', async () => {
  const response = await api.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.type).toBe('application/problem+json');
});

test('malformed JSON is a 400 that names the body', async () => {
  const response = await api.post('/checks').type('json').send('{"carrierId":');

  expect(response.status).toBe(400);
  expect(response.body.detail).toContain('Invalid body');
});

test('a JSON body over 1 MB is a 413', async () => {
  const response = await api.post('/checks').send({ carrierId: 'A'.repeat(1_100_000) });

  expect(response.status).toBe(413);
});

test('malformed percent-encoding in a path is a 400', async () => {
  const response = await api.get('/carriers/%E0%A4%A');

  expect(response.status).toBe(400);
});

test('no response may be stored in an HTTP cache', async () => {
  const response = await api.get('/search?q=skips');

  expect(response.headers['cache-control']).toBe('no-store');
});
