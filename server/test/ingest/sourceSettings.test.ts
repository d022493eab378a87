import { join } from 'node:path';
import { expect, test } from 'vitest';
import { listConfiguredSources } from '../../src/ingest/sourceSettings.ts';
import { ingestContent } from '../support/registers.ts';
import { createTestServer } from '../support/testServer.ts';
import { findCarrier } from './storedData.ts';
import { writeTemporaryFile } from './temporaryFiles.ts';

const { services, pool } = await createTestServer();

const EXAMPLE_FILE = join(import.meta.dirname, '../../sources.example.json');

function useSourcesFile(sourcesFile: string) {
  return { ...services, config: { ...services.config, sourcesFile } };
}

function writeSourcesFile(settings: object) {
  return writeTemporaryFile('sources.json', JSON.stringify(settings));
}

test('only the sources with a confirmed URL are downloaded by default', () => {
  expect(listConfiguredSources(services.config)).toEqual(['ENG', 'enforcement', 'companies']);
});

test("the operator's file adds and removes URLs", () => {
  const sourcesFile = writeSourcesFile({
    WAL: { url: 'https://example.org/carriers.xlsx' },
    companies: { url: null },
  });

  expect(listConfiguredSources({ sourcesFile })).toEqual(['ENG', 'WAL', 'enforcement']);
});

test("the example file's column aliases and value mappings apply", async () => {
  const content =
    'Certificate,Holder,Valid Until,Status\nROC UT 7,Moss Ltd,01/02/2030,Struck off\n';

  await ingestContent(useSourcesFile(EXAMPLE_FILE), content, { source: 'NI' });

  expect(await findCarrier(pool, 'NI-ROCUT7')).toMatchObject({
    name: 'Moss Ltd',
    expiryDate: '2030-02-01',
    regStatus: 'revoked',
  });
});

test.each([
  ['Expected an HTTP URL', { WAL: { url: 'carriers.csv' } }],
  ['"colums"', { WAL: { colums: {} } }],
  ['Wales', { Wales: {} }],
  ['unknown field "expiry"', { WAL: { columns: { expiry: ['Ends'] } } }],
])('the error for an invalid file names the mistake: %s', async (expectedMessage, settings) => {
  const ingest = ingestContent(useSourcesFile(writeSourcesFile(settings)), '', { source: 'WAL' });

  await expect(ingest).rejects.toThrow(expectedMessage);
});
