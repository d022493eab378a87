import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { downloadFile, downloadSource } from '../../src/ingest/download.ts';
import { ingestSource } from '../../src/ingest/ingestSource.ts';
import { buildRegisterCsv } from '../support/registers.ts';
import { buildZip } from '../support/tableFiles.ts';
import { createTestServer, TODAY } from '../support/testServer.ts';
import { startPublisher } from './publisher.ts';
import { buildRows, dumpRegister, listRunOutcomes } from './storedData.ts';
import { writeTemporaryFile } from './temporaryFiles.ts';

const { services, pool } = await createTestServer();

const CSV = buildRegisterCsv('ENG', buildRows(30));
const LIMITS = { maxBytes: 1024 ** 2, timeoutMs: 10_000 };

test('loads a ZIP from a URL without a suffix, dated by Last-Modified', async () => {
  const url = await startPublisher((_request, response) => {
    response.setHeader('Last-Modified', 'Sat, 09 Jan 2027 02:00:00 GMT');
    response.end(buildZip({ 'licence.txt': 'Terms', 'carriers.csv': CSV }));
  });

  expect(await ingestSource(services, { source: 'ENG', url })).toMatchObject({
    sourceDate: { date: '2027-01-09', kind: 'published' },
    counts: { added: 30 },
  });
});

test('dates a download without Last-Modified as loaded today', async () => {
  const url = await startPublisher((_request, response) => response.end(CSV));

  const report = await ingestSource(services, { source: 'ENG', url });

  expect(report.sourceDate).toEqual({ date: TODAY, kind: 'loaded' });
});

test.each([
  ['with a Content-Length', { 'Content-Length': CSV.length }],
  ['in chunks', {}],
])('loads nothing from a download %s that is cut short', async (_case, headers) => {
  const url = await startPublisher((_request, response) => {
    const completeRows = CSV.slice(0, CSV.indexOf('CBDU90020'));
    response.writeHead(200, headers).write(completeRows, () => response.destroy());
  });

  await expect(ingestSource(services, { source: 'ENG', url })).rejects.toThrow('cut short');
  expect((await dumpRegister(pool)).carriers).toEqual([]);
  expect(await listRunOutcomes(pool)).toEqual(['failed']);
});

test('names the status of a refused download, but not its query string', async () => {
  const url = await startPublisher((_request, response) => response.writeHead(403).end());

  const ingest = ingestSource(services, { source: 'ENG', url: `${url}/file?key=secret` });

  await expect(ingest).rejects.toThrow(`Download of ${url}/file failed: HTTP 403`);
});

test('abandons a download that stalls', async () => {
  const url = await startPublisher((_request, response) => response.write('Name'));

  const download = downloadFile(url, writeTemporaryFile('file', ''), { ...LIMITS, timeoutMs: 100 });

  await expect(download).rejects.toThrow('timeout after 100 ms');
});

test('abandons a download that passes the size limit', async () => {
  const url = await startPublisher((_request, response) => {
    response.write(Buffer.alloc(2 * LIMITS.maxBytes));
  });

  const download = downloadFile(url, writeTemporaryFile('file', ''), LIMITS);

  await expect(download).rejects.toThrow('larger than 1 MB');
});

test('follows the index page to the company file and takes the date from its name', async () => {
  const pages: Record<string, string> = {
    '/en_output.html': `<a href="BasicCompanyData-2027-01-02-part1_7.zip">Part 1</a>
      <a href="BasicCompanyDataAsOneFile-2027-01-02.zip">One file</a>`,
    '/BasicCompanyDataAsOneFile-2027-01-02.zip': 'Company rows',
  };
  const url = await startPublisher((request, response) => response.end(pages[request.url ?? '']));
  const filePath = writeTemporaryFile('file', '');

  const date = await downloadSource('companies', `${url}/en_output.html`, filePath);

  expect(date).toBe('2027-01-02');
  expect(await readFile(filePath, 'utf8')).toBe('Company rows');
});
