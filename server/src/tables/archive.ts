import { basename } from 'node:path';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import type { Entry, ZipFile } from 'yauzl';
import { formatMegabytes, TableError } from './table.ts';

const MAX_ENTRY_COUNT = 1000;
/** In order of preference: a licence file beside the table is often a .txt file. */
const TABLE_FILE_NAMES = [/\.(csv|tsv|xlsx)$/i, /^(?!.*(licen[cs]e|readme)).*\.txt$/i];

export interface Archive {
  zipFile: ZipFile;
  entries: Entry[];
}

function createDamagedArchiveError(cause: unknown): TableError {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new TableError(`The ZIP or XLSX file is damaged or cut short (${reason}).`, { cause });
}

/** The caller closes `zipFile`. */
export async function openArchive(input: string | Buffer): Promise<Archive> {
  let zipFile: ZipFile | undefined;
  try {
    zipFile = await (typeof input === 'string'
      ? yauzl.openPromise(input, { autoClose: false })
      : yauzl.fromBufferPromise(input));
    if (zipFile.entryCount > MAX_ENTRY_COUNT) {
      throw new TableError(`The ZIP or XLSX file has more than ${MAX_ENTRY_COUNT} entries.`);
    }
    const entries: Entry[] = [];
    for await (const entry of zipFile.eachEntry()) entries.push(entry);
    return { zipFile, entries };
  } catch (error) {
    zipFile?.close();
    throw error instanceof TableError ? error : createDamagedArchiveError(error);
  }
}

/** Checks the declared sizes. yauzl fails an entry that expands past its declared size. */
export function rejectOversizedEntries(entries: Entry[], maxBytes: number): void {
  const byteCount = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (byteCount <= maxBytes) return;
  throw new TableError(
    `The file expands to ${formatMegabytes(byteCount)}. The limit is ${formatMegabytes(maxBytes)}.`,
  );
}

export async function* readEntry({ zipFile }: Archive, entry: Entry): AsyncGenerator<Buffer> {
  try {
    // yauzl verifies an entry's size but not its checksum.
    const chunks: AsyncIterable<Buffer> = await zipFile.openReadStreamPromise(entry);
    let checksum = 0;
    for await (const chunk of chunks) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error(`wrong checksum for ${entry.fileName}`);
  } catch (error) {
    throw createDamagedArchiveError(error);
  }
}

export function findTableEntry({ entries }: Archive): Entry {
  // macOS adds a hidden "._" twin of each file.
  const files = entries.filter((entry) => !basename(entry.fileName).startsWith('.'));
  for (const pattern of TABLE_FILE_NAMES) {
    const tables = files.filter((entry) => pattern.test(entry.fileName));
    if (tables.length > 1) {
      const names = tables.map((entry) => entry.fileName).join(', ');
      throw new TableError(`The ZIP file holds several tables (${names}). Use one of them.`);
    }
    if (tables[0]) return tables[0];
  }
  throw new TableError('The file holds no CSV or XLSX table. Save it as CSV or XLSX.');
}
