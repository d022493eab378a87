import { fileTypeFromBuffer } from 'file-type';
import { TableError } from './table.ts';

/** The number of leading bytes that file-type needs. */
export const SAMPLE_BYTES = 4100;

const ARCHIVE_EXTENSIONS = ['zip', 'xlsx', 'xlsm'];
/** Other detections are ignored, because text can resemble a signature: "BM Skips" is a bitmap. */
const UNSUPPORTED_FORMATS: Partial<Record<string, string>> = {
  cfb: 'a legacy XLS or password-protected workbook',
  docx: 'a Word document',
  gz: 'a gzip archive',
  heic: 'a picture',
  jpg: 'a picture',
  ods: 'an OpenDocument spreadsheet',
  pdf: 'a PDF document',
  png: 'a picture',
  xml: 'an XML or HTML document',
};
/** What a publisher's server sends in place of its file. These have no binary signature. */
const ERROR_PAGES: [RegExp, string][] = [
  [/^\s*<(!doctype|!--|html|head|body|meta|table|h1|div)/i, 'an HTML page'],
  [/^\s*(\[\s*)?\{\s*"/, 'a JSON document'],
];

/** Identifies a file from its first bytes. Throws `TableError` for a format that holds no table. */
export async function detectFormat(leadingBytes: Buffer): Promise<'archive' | 'text'> {
  const sample = leadingBytes.subarray(0, SAMPLE_BYTES);
  const extension = (await fileTypeFromBuffer(sample))?.ext ?? '';
  const format =
    UNSUPPORTED_FORMATS[extension] ??
    ERROR_PAGES.find(([pattern]) => pattern.test(sample.toString()))?.[1];
  if (format) throw new TableError(`The file is ${format}, not a CSV or XLSX table.`);
  return ARCHIVE_EXTENSIONS.includes(extension) ? 'archive' : 'text';
}
