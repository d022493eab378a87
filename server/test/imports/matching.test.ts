import { beforeAll, expect, test } from 'vitest';
import { createImportTestServer } from '../support/imports.ts';
import { loadRegister } from '../support/registers.ts';

const { importList, services } = await createImportTestServer();

beforeAll(async () => {
  const namesakes = Array.from({ length: 12 }, (_value, index) => ({
    regNumber: `CBDU${810 + index}`,
    name: 'Huw Bevan',
    postcode: `LS${index + 1} 1AA`,
  }));
  await loadRegister(services, 'ENG', [
    { regNumber: 'CBDU1', name: 'Tern Point Skips Ltd trading as TP Hire', postcode: 'LS10 2RU' },
    { regNumber: 'CBDU2', name: 'Tern Point Clearance Ltd' },
    { regNumber: 'CBDU3', name: 'Owen Pryce', postcode: 'YO8 1AA' },
    { regNumber: 'CBDU4', name: 'Heron Metals Ltd' },
    ...namesakes,
  ]);
  await loadRegister(services, 'WAL', [{ regNumber: 'CBDU4', name: 'Afon Las Cyf' }]);
  await loadRegister(services, 'NI', [{ regNumber: 'ROC UT 77', name: 'Loughview Metals Ltd' }]);
});

async function matchRow(line: string) {
  const [{ matchStatus, candidates }] = await importList(`Supplier,WCL,Postcode\n${line}`);
  return [matchStatus, ...candidates.map((carrier) => carrier.id)];
}

test.each([
  ['a number alone', ',cbdu 1,', 'ENG-CBDU1'],
  ['a number and its trading name', 'TP Hire,CBDU1,', 'ENG-CBDU1'],
  ['a number and a shortened name', 'Tern Point,CBDU1,', 'ENG-CBDU1'],
  ['a number in two nations, and a name', 'Afon Las,CBDU4,', 'WAL-CBDU4'],
  ['bare digits and their holder’s name', 'Loughview Metals,77,', 'NI-ROCUT77'],
  ['a company’s name', 'tern point skips limited,N/A,', 'ENG-CBDU1'],
  ['a person’s name and postcode', 'Owen Pryce,,yo81aa', 'ENG-CBDU3'],
  ['a common name and a postcode', 'Huw Bevan,,LS12 1AA', 'ENG-CBDU821'],
])('%s is matched', async (_description, line, expectedId) => {
  expect(await matchRow(line)).toEqual(['matched', expectedId]);
});

test.each([
  ['a number in two nations', ',CBDU4,', ['ENG-CBDU4', 'WAL-CBDU4']],
  ['bare digits', ',77,', ['NI-ROCUT77']],
  ['a number of the other Northern Irish tier', ',ROC LT 77,', ['NI-ROCUT77']],
  ['a number and a misspelt name', 'Tren Point Skips,CBDU1,', ['ENG-CBDU1']],
  ['an unknown number and a known name', 'Heron Metals Ltd,CBDU999,', ['ENG-CBDU4']],
  ['a person’s name alone', 'Owen Pryce,,', ['ENG-CBDU3']],
  ['a company’s name at another postcode', 'Tern Point Skips Ltd,,M1 1AA', ['ENG-CBDU1']],
  ['another legal form', 'Heron Metals LLP,,', ['ENG-CBDU4']],
  ['the start of two names', 'Tern Point,,', ['ENG-CBDU2', 'ENG-CBDU1']],
  ['a misspelt name', 'Herron Metals,,', ['ENG-CBDU4']],
])('%s is left to the user', async (_description, line, expectedIds) => {
  expect(await matchRow(line)).toEqual(['ambiguous', ...expectedIds]);
});

test('a borrowed number lists its holder, then the named firm', async () => {
  expect(await matchRow('Tern Point Clearance Ltd,CBDU1,')).toEqual([
    'name_mismatch',
    'ENG-CBDU1',
    'ENG-CBDU2',
  ]);
});

test('an unknown firm is not found', async () => {
  expect(await matchRow('Zebedee Skips,CBDU999,')).toEqual(['not_found']);
});
