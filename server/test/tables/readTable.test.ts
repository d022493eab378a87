import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { readTable } from '../../src/tables/readTable.ts';
import { buildWorkbook, buildZip, setDeclaredSize } from '../support/tableFiles.ts';

const MEGABYTE = 1024 ** 2;
const OPTIONS = {
  maxBytes: 4 * MEGABYTE,
  maxWorkbookBytes: MEGABYTE,
  aliases: { name: ['Name'], address: ['Address'] },
};
const CELLS = [
  ['Name', 'Address'],
  ['Siân’s Café', '1 High St, Leeds'],
];
const CSV = `${Papa.unparse(CELLS)}\r\n`;

async function readRows(content: string | Buffer) {
  const batches = [];
  for await (const batch of readTable(Buffer.from(content), OPTIONS)) batches.push(batch);
  return batches.flat();
}

async function readCells(content: string | Buffer) {
  return (await readRows(content)).map((row) => row.cells);
}

describe('formats', () => {
  test.each([
    ['UTF-8', CSV],
    ['UTF-8 with a byte order mark', `\uFEFF${CSV}`],
    ['UTF-16LE', iconv.encode(CSV, 'utf-16le', { addBOM: true })],
    ['UTF-16BE', iconv.encode(CSV, 'utf-16be', { addBOM: true })],
    ['Windows-1252', iconv.encode(CSV, 'windows-1252')],
    ['tabs', Papa.unparse(CELLS, { delimiter: '\t' })],
    ['semicolons', Papa.unparse(CELLS, { delimiter: ';' })],
    ['carriage returns', Papa.unparse(CELLS, { newline: '\r' })],
    ['mixed line breaks', CSV.replace('\r\n', '\n')],
    ['NUL bytes', CSV.replace('High', 'Hi\0gh')],
    ['XLSX', buildWorkbook({ Data: CELLS })],
    ['XLSX after a cover sheet', buildWorkbook({ Notes: [['Read me']], Data: CELLS })],
    ['CSV in a ZIP', buildZip({ 'licence.txt': 'Terms', 'a.csv': CSV, '__MACOSX/._a.csv': 'x' })],
    ['XLSX in a ZIP', buildZip({ 'licence.txt': 'Terms', 'a.xlsx': buildWorkbook({ A: CELLS }) })],
  ])('reads the same cells from %s', async (_format, content) => {
    expect(await readCells(content)).toEqual(CELLS);
  });

  test.each(['windows-1252', 'utf-8', 'utf-16'] as const)(
    'decodes %s whose first accent is far into the file',
    async (encoding) => {
      const content = iconv.encode(`${'Plain Ltd\n'.repeat(20_000)}Café Ltd\n`, encoding);

      expect((await readCells(content)).at(-1)).toEqual(['Café Ltd']);
    },
  );

  test('reads text that starts like a bitmap', async () => {
    expect(await readCells('BM Skips Ltd\n')).toEqual([['BM Skips Ltd']]);
  });

  test('finds semicolons despite a title row and commas in every address', async () => {
    const content = `Export\nName;Address;A;B;C\n${'Acme;1, High St, Leeds;;;\n'.repeat(12)}`;

    expect((await readCells(content))[2]).toEqual(['Acme', '1, High St, Leeds', '', '', '']);
  });

  test('reads a workbook date as an ISO date and a number as digits', async () => {
    const workbook = buildWorkbook({ Data: [[{ serial: 46568 }, 11325]] });

    expect(await readCells(workbook)).toEqual([['2027-06-30', '11325']]);
  });

  test('returns any cells unchanged, wherever the chunks of a large file end', async () => {
    const cell = fc.string({ unit: fc.constantFrom(...'aé€ ,;"\n') });
    const property = fc.asyncProperty(fc.tuple(cell, cell), async ([name, address]) => {
      const rows = Array.from({ length: 8000 }, (_row, index) => [`${index}${name}`, address]);
      const table = [['Name', 'Address'], ...rows];

      expect(JSON.stringify(await readCells(Papa.unparse(table)))).toBe(JSON.stringify(table));
    });

    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('row numbers', () => {
  test.each([
    ['text', 'Name,Address\n\n,\n"Two\nlines",x\nLast,y\n'],
    ['a workbook', buildWorkbook({ Data: [['Name'], [], [null], ['Two'], ['Last']] })],
  ])('count the empty rows of %s as a spreadsheet does', async (_format, content) => {
    expect((await readRows(content)).map((row) => row.rowNumber)).toEqual([1, 4, 5]);
  });
});

describe('stray quotes', () => {
  test('keeps a quote that stays within its row', async () => {
    const cells = await readCells('Name,Address\n"The "Best" Ltd",a\n12" Pipes,b\n');

    expect(cells.map(([name]) => name)).toEqual(['Name', 'The "Best" Ltd', '12" Pipes']);
  });

  test.each([
    ['is never closed', 'Name\n"Acme\nBeta\n'],
    ['ends at a later quoted cell', 'Name,Address\n"Acme,a\nBeta,"b, c"\n'],
    ['pairs with another', 'Name,B,C,D,E,F\n"Acme,,,,,\nBeta,,,,,\nPipes 12",,,,,\n'],
  ])('names the row of a quote that %s', async (_case, content) => {
    await expect(readRows(content)).rejects.toThrow('Row 2 opens a quotation mark');
  });

  test('stops buffering after a quote that is still open a megabyte later', async () => {
    const content = `Name\n"Acme\n${'Beta Ltd\n'.repeat(300_000)}`;

    await expect(readRows(content)).rejects.toThrow('Row 2 is longer than');
  });
});

describe('files that are not tables', () => {
  const alteredZip = buildZip({ 'a.csv': CSV }, 0);
  alteredZip.write('9', alteredZip.indexOf('1 High'));

  test.each([
    ['an HTML page', '\n<!DOCTYPE html><html><body>Forbidden</body></html>'],
    ['a PDF document', '%PDF-1.7\n'],
    ['a legacy XLS', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['empty', ''],
    ['no rows', ' \r\n,,\r\n'],
    ['cut short', buildZip({ 'a.csv': CSV }).subarray(0, 60)],
    ['wrong checksum', alteredZip],
    ['no CSV or XLSX table', buildZip({ 'licence.txt': 'Terms' })],
    ['several tables (a.csv, b.csv)', buildZip({ 'a.csv': CSV, 'b.csv': CSV })],
    ['sheets hold a table (Upper, Lower)', buildWorkbook({ Upper: CELLS, Lower: CELLS })],
    ['XLSX file is damaged', buildZip({ 'xl/workbook.xml': '<workbook' })],
  ])('the error says "%s"', async (expectedCause, content) => {
    await expect(readRows(content)).rejects.toThrow(expectedCause);
  });
});

describe('limits', () => {
  const zipBomb = buildZip({ 'a.csv': 'Acme Ltd\n'.repeat(MEGABYTE) });

  test('rejects a file past the size limit', async () => {
    await expect(readRows(Buffer.alloc(5 * MEGABYTE))).rejects.toThrow('larger than 4 MB');
  });

  test('rejects a ZIP that expands past the limit', async () => {
    await expect(readRows(zipBomb)).rejects.toThrow('expands to 9 MB. The limit is 4 MB');
  });

  test('rejects a ZIP that understates its expanded size', async () => {
    await expect(readRows(setDeclaredSize(zipBomb, 100))).rejects.toThrow('damaged');
  });

  test('rejects a workbook that expands past the limit', async () => {
    const workbook = buildWorkbook({ Data: [['x'.repeat(2 * MEGABYTE)]] });

    await expect(readRows(workbook)).rejects.toThrow('The limit is 1 MB');
  });

  test.each([
    ['one distant cell', '<row r="999999"><c r="XFD999999"><v>1</v></c></row>'],
    ['one wide row above many', `<row><c r="XFD1"><v>1</v></c></row>${'<row/>'.repeat(9999)}`],
  ])('rejects a small workbook that spans too many cells with %s', async (_case, rowsXml) => {
    await expect(readRows(buildWorkbook({ Data: rowsXml }))).rejects.toThrow('spans more than');
  });
});
