import { zipSync } from 'fflate';

/** A number is a numeric cell, and `{ serial }` a cell formatted as a date. */
type Cell = string | number | { serial: number } | null;

export function buildZip(files: Record<string, string | Uint8Array>, level: 0 | 1 = 1) {
  const entries = Object.entries(files).map(([name, content]) => [name, Buffer.from(content)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level }));
}

function formatCell(cell: Cell, reference: string) {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  if (typeof cell === 'object') return `<c r="${reference}" s="1"><v>${cell.serial}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

function formatRows(rows: Cell[][]) {
  const formatRow = (cells: Cell[], rowNumber: number) =>
    cells.map((cell, index) => formatCell(cell, String.fromCharCode(65 + index) + rowNumber));
  return rows
    .map((cells, index) => `<row r="${index + 1}">${formatRow(cells, index + 1).join('')}</row>`)
    .join('');
}

/** Builds an XLSX file from each sheet's rows, or from the XML of its rows. */
export function buildWorkbook(sheets: Record<string, Cell[][] | string>) {
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const joinSheets = (format: (name: string, index: number) => string) =>
    Object.keys(sheets).map(format).join('');
  const sheetFiles = Object.values(sheets).map((rows, index) => [
    `xl/worksheets/sheet${index}.xml`,
    `<worksheet><sheetData>${typeof rows === 'string' ? rows : formatRows(rows)}</sheetData></worksheet>`,
  ]);
  return buildZip({
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets>${joinSheets(
      (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${joinSheets(
      (_name, index) =>
        `<Relationship Id="sheet${index}" Type="${relationships}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
    )}<Relationship Id="styles" Type="${relationships}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(sheetFiles),
  });
}

/** Returns a copy of `zip` whose last entry declares that it expands to `byteCount`. */
export function setDeclaredSize(zip: Buffer, byteCount: number) {
  const content = Buffer.from(zip);
  const centralDirectorySizeOffset = content.lastIndexOf('PK\x01\x02') + 24;
  content.writeUInt32LE(byteCount, centralDirectorySizeOffset);
  return content;
}
