import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { decodeText } from './decodeText.ts';
import { hasContent, TableError } from './table.ts';
import type { TableRow } from './table.ts';

const DELIMITERS = [',', '\t', ';', '|'];
/** Bounds the text that an unclosed quote or a file without line breaks makes the parser buffer. */
const MAX_ROW_LENGTH = 1024 ** 2;

type ParsedChunk = Papa.ParseResult<string[]>;

function detectDelimiter(text: string): string {
  const options = { delimitersToGuess: DELIMITERS, preview: 1, skipEmptyLines: true };
  return Papa.parse(text, options).meta.delimiter;
}

/** Adapts Papa Parse's callbacks to a stream with backpressure. */
function parseChunks(text: Readable): AsyncIterable<ParsedChunk> {
  const chunks = new Readable({
    objectMode: true,
    highWaterMark: 1,
    read: () => text.resume(),
  });
  chunks.once('close', () => text.destroy());
  Papa.parse<string[]>(text, {
    delimiter: detectDelimiter,
    newline: '\n',
    chunk: (chunk) => {
      if (!chunks.push(chunk)) text.pause();
    },
    complete: () => chunks.push(null),
    error: (error) => chunks.destroy(error),
  });
  return chunks;
}

/** A stray quote inside one row loses nothing. One that joins rows would hide the later ones. */
function rejectUnclosedQuotes({ data, errors }: ParsedChunk, firstRowNumber: number): void {
  for (const { code, row = data.length } of errors) {
    const joinsRows = data[row]?.some((cell) => cell.includes('\n'));
    if (code === 'MissingQuotes' || joinsRows) {
      throw new TableError(
        `Row ${firstRowNumber + row} opens a quotation mark (") and does not close it. ` +
          'The quotation mark is stray, or the file is cut short.',
      );
    }
  }
}

export async function* readDelimitedText(bytes: AsyncIterable<Buffer>): AsyncGenerator<TableRow[]> {
  let rowCount = 0;
  let textLength = 0;
  let terminatedLength = 0;

  async function* measureText(): AsyncGenerator<string> {
    for await (const text of decodeText(bytes)) {
      const lineBreakIndex = text.lastIndexOf('\n');
      if (lineBreakIndex >= 0) terminatedLength = textLength + lineBreakIndex + 1;
      textLength += text.length;
      yield text;
    }
  }

  for await (const chunk of parseChunks(Readable.from(measureText(), { highWaterMark: 1 }))) {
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
