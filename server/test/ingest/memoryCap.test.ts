import { expect, test } from 'vitest';
import { startEntry } from '../support/childProcess.ts';
import { buildRegisterCsv } from '../support/registers.ts';
import { buildWorkbook, buildZip, setDeclaredSize } from '../support/tableFiles.ts';
import { createTestServer } from '../support/testServer.ts';
import { startPublisher } from './publisher.ts';
import { dumpRegister } from './storedData.ts';
import { writeTemporaryFile } from './temporaryFiles.ts';

const { services, pool } = await createTestServer();

const MEGABYTE = 1024 ** 2;
const HEAP_LIMIT_MB = 128;
/** Larger than the heap, and than the limit for a workbook. */
const FILLER = 'x'.repeat((HEAP_LIMIT_MB + 2) * MEGABYTE);
const ZIP_BOMB = buildZip({ 'carriers.csv': FILLER });

function runIngestUnderMemoryCap(args: string[]) {
  const environment = {
    DATABASE_URL: services.config.databaseUrl,
    NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MB}`,
  };
  return startEntry('src/cli/ingest.ts', environment, ['--source', 'ENG', ...args]).exit;
}

test.each([
  ['a ZIP past the limit', setDeclaredSize(ZIP_BOMB, 3072 * MEGABYTE), 'expands to 3072 MB'],
  ['a ZIP that understates its size', setDeclaredSize(ZIP_BOMB, 1000), 'damaged'],
  ['a ZIP that holds one enormous row', ZIP_BOMB, 'Row 1 is longer than'],
  ['an XLSX file past the limit', buildZip({ 'xl/workbook.xml': FILLER }), 'The limit is 128 MB'],
  [
    'an XLSX file with one distant cell',
    buildWorkbook({ Data: '<row r="999999"><c r="XFD999999"><v>1</v></c></row>' }),
    'spans more than',
  ],
])('%s is rejected under a memory cap', async (_description, content, expectedCause) => {
  const result = await runIngestUnderMemoryCap(['--file', writeTemporaryFile('bomb', content)]);

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining(expectedCause) });
});

test('a download that is cut short is rejected under a memory cap', async () => {
  const url = await startPublisher((_request, response) => {
    response.write(buildRegisterCsv('ENG', [{}]));
    response.write(FILLER, () => response.destroy());
  });

  const result = await runIngestUnderMemoryCap(['--url', url]);

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('cut short') });
  expect((await dumpRegister(pool)).carriers).toEqual([]);
});
