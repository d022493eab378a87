import { expect, test } from 'vitest';
import { ingestContent, loadRegister } from '../support/registers.ts';
import { createTestServer, TODAY } from '../support/testServer.ts';

const { services, api } = await createTestServer();

async function getSourceHealth(source: string) {
  const { body } = await api.get('/health').expect(200);
  return body.sources.find((entry) => entry.source === source);
}

test('a source that was never loaded has no age and no outcome', async () => {
  expect(await getSourceHealth('SCO')).toEqual({
    source: 'SCO',
    sourceDate: null,
    ageDays: null,
    lastOutcome: null,
    lastRunAt: null,
  });
});

test('a loaded source reports the age of its file', async () => {
  await loadRegister(services, 'WAL', [{}], { sourceDate: '2027-01-08' });

  expect(await getSourceHealth('WAL')).toEqual({
    source: 'WAL',
    sourceDate: { date: '2027-01-08', kind: 'published' },
    ageDays: 3,
    lastOutcome: 'applied',
    lastRunAt: `${TODAY}T09:00:00.000Z`,
  });
});

test('a rejected file is the last outcome while the previous file keeps its age', async () => {
  await loadRegister(services, 'ENG', [{}], { sourceDate: '2027-01-09' });

  await ingestContent(services, '<!DOCTYPE html><title>Down</title>', { source: 'ENG' });

  expect(await getSourceHealth('ENG')).toMatchObject({ ageDays: 2, lastOutcome: 'rejected' });
});
