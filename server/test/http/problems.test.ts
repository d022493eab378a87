import { expect, test } from 'vitest';
import { createTestServer } from '../support/testServer.ts';

const { api } = await createTestServer();

test('an unknown route answers 404 with problem details', async () => {
  const response = await api.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.type).toBe('application/problem+json');
});
