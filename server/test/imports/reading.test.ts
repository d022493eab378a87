import { expect, test } from 'vitest';
import { OTHER_INSTALL_ID } from '../support/devices.ts';
import { createImportTestServer } from '../support/imports.ts';
import { buildWorkbook } from '../support/tableFiles.ts';

const { importList, postList } = await createImportTestServer();

const TERN = { name: 'Tern Skips Ltd', regNumber: 'CBDU900412', postcode: 'LS10 2RU' };

test.each([
  ['people’s own headings', 'Supplier,Licence No,Post Code\nTern Skips Ltd,CBDU900412,LS10 2RU'],
  [
    'a title and semicolons',
    'Suppliers 2027\n\nWCL;Firm;Postcode\nCBDU900412;Tern Skips Ltd;LS10 2RU',
  ],
  [
    'an unknown number heading',
    'Contractor,Permit,Address\nTern Skips Ltd,CBDU900412,Leeds LS10 2RU',
  ],
  ['a vehicle column', 'Name,Reg No,Permit,Postcode\nTern Skips Ltd,YK19 ABC,CBDU900412,LS10 2RU'],
  [
    'a cover sheet in an XLSX file',
    buildWorkbook({
      Cover: [['Audit 2027']],
      List: [['Supplier', 'WCL', 'Postcode'], Object.values(TERN)],
    }),
  ],
  ['no header in an XLSX file', buildWorkbook({ List: [[1, ...Object.values(TERN)]] })],
  ["Excel's separator line", 'sep=;\nTern Skips Ltd;CBDU900412;LS10 2RU'],
  ['a Markdown fence', '```csv\nTern Skips Ltd,CBDU900412,LS10 2RU\n```'],
  ['no header', '1\tCBDU900412\tTern Skips Ltd\tLS10 2RU'],
  ['a value that looks like a heading', 'Tern Skips Ltd,Carrier,CBDU900412,LS10 2RU'],
  ['pasted prose', '1. Tern Skips Ltd (Licence No. CBDU900412) LS10 2RU'],
])('a list with %s gives the same row', async (_form, content) => {
  const rows = await importList(content);

  expect(rows.map((row) => row.input)).toMatchObject([TERN]);
});

test('row numbers are those of the spreadsheet', async () => {
  const rows = await importList('Supplier\n\nTern Skips\n,\nHeron Hire');

  expect(rows.map((row) => row.rowNumber)).toEqual([3, 5]);
});

test('a row with nothing to match is still reported', async () => {
  const rows = await importList('Supplier,WCL,Phone\n,TBC,0113 496 0000');

  expect(rows).toMatchObject([{ rowNumber: 2, matchStatus: 'not_found' }]);
});

test('a comma inside a pasted company name is kept', async () => {
  const [row] = await importList('Tern, Heron & Co Ltd\nCrane, Egret & Co Ltd');

  expect(row.input.name).toBe('Tern, Heron & Co Ltd');
});

test('a note loses the apostrophe that guarded it in an export', async () => {
  const [row] = await importList("Name,Note\nTern Skips,'=gate code");

  expect(row.input.note).toBe('=gate code');
});

test('a note keeps its line breaks and emoji', async () => {
  const note = 'Gate 2\nAsk for Siân 👩‍🔧';

  const [row] = await importList(`Name,Note\nTern Skips,"${note}"`);

  expect(row.input.note).toBe(note);
});

test('5,000 rows are accepted', async () => {
  expect(await importList(`Supplier\n${'Tern Skips\n'.repeat(5000)}`)).toHaveLength(5000);
});

test.each([
  ['5,001 rows', `Supplier\n${'Tern Skips\n'.repeat(5001)}`, 413, '5,000 rows'],
  ['over 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), 413, '5 MB'],
  ['an empty body', '', 422, 'empty'],
  ['a header alone', 'Supplier,WCL', 422, 'no rows'],
  ['an XLSX bomb', buildWorkbook({ List: [['x'.repeat(21 * 1024 ** 2)]] }), 422, 'expands to'],
  [
    'two sheets without a header',
    buildWorkbook({ North: [['Tern Skips']], South: [['Heron Hire']] }),
    422,
    'Several sheets',
  ],
  [
    'two sheets with different headers',
    buildWorkbook({
      North: [['Supplier', 'WCL', 'Postcode'], Object.values(TERN)],
      South: [['Supplier', 'WCL'], ['Heron Hire']],
    }),
    422,
    'Several sheets',
  ],
  ['a PDF', '%PDF-1.7', 422, 'PDF'],
])('%s is rejected with its cause', async (_form, content, expectedStatus, expectedCause) => {
  const response = await postList(content);

  expect(response.status).toBe(expectedStatus);
  expect(response.body.detail).toContain(expectedCause);
});

test('an install without Pro cannot import', async () => {
  const response = await postList('Tern Skips', OTHER_INSTALL_ID);

  expect(response.status).toBe(403);
});
