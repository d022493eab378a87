import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { decodeText } from './decodeText.ts';
import { countMappedColumns, findHeader, HEADER_SEARCH_ROW_COUNT } from './header.ts';
import type { ColumnAliases } from './header.ts';
import { hasContent, TableError } from './table.ts';
import type { TableRow } from './table.ts';

const DELIMITERS = [',', '\t', ';', '|'];
/** Bounds the text that an unclosed quote or a file without line breaks makes the parser buffer. */
const MAX_ROW_LENGTH = 1024 ** 2;
/** In a narrower table, a multi-line address can hold as many commas as a row. */
const MIN_WIDE_ROW_CELL_COUNT = 6;

type ParsedChunk = Papa.ParseResult<string[]>;

/** Papa Parse takes one kind of line break for a file, and PostgreSQL cannot store NUL. */
async function* normaliseText(texts: AsyncIterable<string>): AsyncGenerator<string> {
  let followsCarriageReturn = false;
  for await (const rawText of texts) {
    const text = rawText.replaceAll('\0', '');
    const startIndex = followsCarriageReturn && text.startsWith('\n') ? 1 : 0;
    followsCarriageReturn = text.endsWith('\r');
    yield text.slice(startIndex).replace(/\r\n?/g, '\n');
  }
}

/** Title rows and commas in addresses mislead the library's guess, so a known header outranks it. */
function selectDelimiter(text: string, aliases: ColumnAliases<string>): string {
  const options = { preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true };
  const guess = Papa.parse(text, { ...options, delimitersToGuess: DELIMITERS }).meta.delimiter;
  const candidates = [guess, ...DELIMITERS];
  const columnCounts = candidates.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { ...options, delimiter });
    const rows = data.map((cells, index) => ({ rowNumber: index + 1, cells }));
    return countMappedColumns(findHeader(rows, aliases));
  });
  return candidates[columnCounts.indexOf(Math.max(...columnCounts))] ?? guess;
}

/** Adapts Papa Parse's callbacks to a stream with backpressure. */
function parseChunks(text: Readable, aliases: ColumnAliases<string>): AsyncIterable<ParsedChunk> {
  const chunks = new Readable({
    objectMode: true,
    highWaterMark: 1,
    read: () => text.resume(),
  });
  chunks.once('close', () => text.destroy());
  Papa.parse<string[]>(text, {
    delimiter: (firstChunk) => selectDelimiter(firstChunk, aliases),
    newline: '\n',
    chunk: (chunk) => {
      if (!chunks.push(chunk)) text.pause();
    },
    complete: () => chunks.push(null),
    error: (error) => chunks.destroy(error),
  });
  return chunks;
}

/** Two stray quotes can pair up into a well-formed cell, which then holds whole rows. */
function holdsOtherRows(cells: string[], delimiter: string): boolean {
  const holdsRows = (cell: string): boolean =>
    cell.includes('\n') &&
    cell.split(delimiter).length > (cells.length - 1) * (cell.split('\n').length - 1);
  return cells.length >= MIN_WIDE_ROW_CELL_COUNT && cells.some(holdsRows);
}

/** A stray quote inside one row loses nothing. One that joins rows would hide the later ones. */
function rejectUnclosedQuotes({ data, errors, meta }: ParsedChunk, firstRowNumber: number): void {
  const unclosedQuote = errors.find(
    ({ code, row = data.length }) =>
      code === 'MissingQuotes' || data[row]?.some((cell) => cell.includes('\n')),
  );
  const rowIndex =
    unclosedQuote?.row ?? data.findIndex((cells) => holdsOtherRows(cells, meta.delimiter));
  if (rowIndex < 0) return;
  throw new TableError(
    `Row ${firstRowNumber + rowIndex} opens a quotation mark (") and does not close it. ` +
      'The quotation mark is stray, or the file is cut short.',
  );
}

export async function* readDelimitedText(
  bytes: AsyncIterable<Buffer>,
  aliases: ColumnAliases<string>,
): AsyncGenerator<TableRow[]> {
  let rowCount = 0;
  let textLength = 0;
  let terminatedLength = 0;

  async function* measureText(): AsyncGenerator<string> {
    for await (const text of normaliseText(decodeText(bytes))) {
      const lineBreakIndex = text.lastIndexOf('\n');
      if (lineBreakIndex >= 0) terminatedLength = textLength + lineBreakIndex + 1;
      textLength += text.length;
      yield text;
    }
  }

  const textStream = Readable.from(measureText(), { highWaterMark: 1 });
  for await (const chunk of parseChunks(textStream, aliases)) {
    rejectUnclosedQuotes(chunk, rowCount + 1);
    if (chunk.data.length === 0 && textLength - chunk.meta.cursor > MAX_ROW_LENGTH) {
      throw new TableError(
        `Row ${rowCount + 1} is longer than ${MAX_ROW_LENGTH} characters. ` +
          'It may have a stray quotation mark (").',
      );
    }
    const rows: TableRow[] = chunk.data.map((cells) => ({ rowNumber: ++rowCount, cells }));
    const lastRow = rows.at(-1);
    if (lastRow && chunk.meta.cursor > terminatedLength) lastRow.isUnterminated = true;
    yield rows.filter(hasContent);
  }
}
