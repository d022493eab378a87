import { dirname } from 'node:path';
import { expect, test } from 'vitest';
import { runIngestCommand } from '../../src/ingest/ingestCommand.ts';
import { buildRegisterCsv } from '../support/registers.ts';
import { createTestServer } from '../support/testServer.ts';
import { dumpRegister, listRunOutcomes } from './storedData.ts';
import { writeTemporaryFile } from './temporaryFiles.ts';

const { services, pool } = await createTestServer();

const CSV = buildRegisterCsv('ENG', [{ name: 'Moss Ltd' }, { expiryDate: 'soon' }]);

/** Runs the command in a directory that holds `content` as register.csv. */
async function runIngest(commandLine: string, content = CSV) {
  const directory = dirname(writeTemporaryFile('register.csv', content));
  const lines: string[] = [];
  const addLine = (line: string) => lines.push(line);
  const output = { log: addLine, error: addLine };
  const exitCode = await runIngestCommand(services, commandLine.split(' '), directory, output);
  return { exitCode, output: lines.join('\n') };
}

test('loads a relative path and prints the invalid rows and the counts', async () => {
  const result = await runIngest('--source ENG --file register.csv --source-date 2027-01-09');

  expect(result.exitCode).toBe(0);
  expect(result.output).toContain('Invalid expiryDate "soon" at line 3');
  expect(result.output).toContain(
    'Loaded ENG (published on 2027-01-09): rows 2, invalid 1, added 1, updated 0, removed 0.',
  );
});

test('exits with 1 and prints the cause of a rejection', async () => {
  const result = await runIngest('--source ENG --file register.csv', '<html></html>');

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('an HTML page') });
});

test('a dry run prints the column mapping, sample rows and counts', async () => {
  const { output } = await runIngest('--source ENG --file register.csv --dry-run');

  expect(output).toContain('name: "Business Name"');
  expect(output).toContain('"name":"Moss Ltd"');
  expect(output).toContain('added 1');
});

test('a dry run stores nothing', async () => {
  await runIngest('--source ENG --file register.csv --dry-run');

  expect(await dumpRegister(pool)).toEqual({ carriers: [], changes: [], sources: [] });
  expect(await listRunOutcomes(pool)).toEqual([]);
});

test.each([
  ['--source England --file register.csv', 'at source'],
  ['--source ENG --file absent.csv', 'Invalid --file "absent.csv"'],
  ['--source ENG --file register.csv --source-date 09/01/2027', 'Expected a date as YYYY-MM-DD'],
  ['--source SCO', 'Source SCO has no URL'],
])('names the mistake in "%s"', async (commandLine, expectedMessage) => {
  await expect(runIngest(commandLine)).rejects.toThrow(expectedMessage);
});
