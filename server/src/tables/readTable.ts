import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { findTableEntry, openArchive, readEntry, rejectOversizedEntries } from './archive.ts';
import { detectFormat, SAMPLE_BYTES } from './fileFormat.ts';
import type { ColumnAliases } from './header.ts';
import { readDelimitedText } from './readDelimitedText.ts';
import { isWorkbook, readWorkbook } from './readWorkbook.ts';
import { formatMegabytes, TableError } from './table.ts';
import type { TableRow } from './table.ts';

interface TableOptions {
  /** The limit for the file, and for a CSV file inside a ZIP once expanded. */
  maxBytes: number;
  /** The limit for an XLSX file's expanded XML, which is held in memory. */
  maxWorkbookBytes: number;
  /** The expected header names, which select a text file's delimiter and a workbook's sheet. */
  aliases: ColumnAliases<string>;
}

const CHUNK_BYTES = 64 * 1024;

function* splitBuffer(content: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield content.subarray(offset, offset + CHUNK_BYTES);
  }
}

async function readLeadingBytes(input: string | Buffer): Promise<Buffer> {
  return Buffer.isBuffer(input) ? input : buffer(createReadStream(input, { end: SAMPLE_BYTES }));
}

async function* rejectUnsupportedFormats(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let isFirstChunk = true;
  for await (const chunk of chunks) {
    if (isFirstChunk) await detectFormat(chunk);
    isFirstChunk = false;
    yield chunk;
  }
}

async function* readArchive(
  input: string | Buffer,
  options: TableOptions,
  isNested = false,
): AsyncGenerator<TableRow[]> {
  const archive = await openArchive(input);
  try {
    if (isWorkbook(archive)) {
      yield await readWorkbook(archive, options.maxWorkbookBytes, options.aliases);
      return;
    }
    if (isNested) throw new TableError('The XLSX file inside the ZIP file is not a workbook.');
    const entry = findTableEntry(archive);
    if (/\.xlsx$/i.test(entry.fileName)) {
      rejectOversizedEntries([entry], options.maxWorkbookBytes);
      yield* readArchive(await buffer(readEntry(archive, entry)), options, true);
    } else {
      rejectOversizedEntries([entry], options.maxBytes);
      yield* readDelimitedText(
        rejectUnsupportedFormats(readEntry(archive, entry)),
        options.aliases,
      );
    }
  } finally {
    archive.zipFile.close();
  }
}

function readPlainText(
  input: string | Buffer,
  { aliases }: TableOptions,
): AsyncGenerator<TableRow[]> {
  const bytes = Buffer.isBuffer(input)
    ? Readable.from(splitBuffer(input))
    : createReadStream(input, { highWaterMark: CHUNK_BYTES });
  return readDelimitedText(bytes, aliases);
}

/**
 * Yields the non-empty rows of a delimited text file or an XLSX file, or of either inside a ZIP, in
 * batches. `input` is a path or the file's content. Throws `TableError` if there is no such table.
 */
export async function* readTable(
  input: string | Buffer,
  options: TableOptions,
): AsyncGenerator<TableRow[]> {
  const byteCount = Buffer.isBuffer(input) ? input.length : (await stat(input)).size;
  if (byteCount > options.maxBytes) {
    throw new TableError(`The file is larger than ${formatMegabytes(options.maxBytes)}.`);
  }
  const isArchive = (await detectFormat(await readLeadingBytes(input))) === 'archive';
  let isEmpty = true;
  for await (const rows of isArchive
    ? readArchive(input, options)
    : readPlainText(input, options)) {
    if (rows.length === 0) continue;
    isEmpty = false;
    yield rows;
  }
  if (isEmpty) throw new TableError('The file is empty: it has no rows.');
}
