import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { isValid } from 'date-fns';
import { formatLondonDate } from '../clock.ts';
import { formatMegabytes } from '../tables/table.ts';
import { parseCalendarDate } from './dates.ts';
import { RejectionError } from './rejections.ts';
import type { SourceId } from './schemas.ts';

interface DownloadLimits {
  maxBytes: number;
  timeoutMs: number;
}

const MINUTE_MS = 60_000;
const REGISTER_LIMITS = { maxBytes: 1024 ** 3, timeoutMs: 15 * MINUTE_MS };
const COMPANY_FILE_LIMITS = { maxBytes: 2 * 1024 ** 3, timeoutMs: 60 * MINUTE_MS };
const INDEX_PAGE_LIMITS = { maxBytes: 1024 ** 2, timeoutMs: MINUTE_MS };
const COMPANY_FILE_LINK = /href=["']?([^"'\s>]*BasicCompanyDataAsOneFile-[\d-]+\.zip)/i;

/** Returns the date in the name of a Companies House bulk file. */
export function parseCompanyFileDate(pathOrUrl: string): string | undefined {
  const [, date = ''] = /BasicCompanyData\w*-(\d{4}-\d\d-\d\d)[^/]*$/i.exec(pathOrUrl) ?? [];
  return parseCalendarDate(date) ?? undefined;
}

async function* limitSize(response: Response, maxBytes: number): AsyncGenerator<Uint8Array> {
  const declaredBytes = Number(response.headers.get('Content-Length'));
  const chunks: AsyncIterable<Uint8Array> | Uint8Array[] = response.body ?? [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (Math.max(declaredBytes, byteCount) > maxBytes) {
      throw new RejectionError(`The download is larger than ${formatMegabytes(maxBytes)}.`);
    }
    yield chunk;
  }
}

function describeFailure(error: unknown, timeoutMs: number): string {
  if (!(error instanceof Error)) return String(error);
  if (error.name === 'TimeoutError') return `timeout after ${timeoutMs} ms`;
  if (error.message === 'terminated') return 'the response was cut short';
  return error.cause instanceof Error ? error.cause.message || error.message : error.message;
}

/** Saves `url` to `filePath` and returns the London date of its Last-Modified header, if any. */
export async function downloadFile(
  url: string,
  filePath: string,
  { maxBytes, timeoutMs }: DownloadLimits,
): Promise<string | undefined> {
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': 'Kerbcheck' },
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status !== 200) {
      await response.body?.cancel();
      throw new Error(`HTTP ${response.status}`);
    }
    await pipeline(limitSize(response, maxBytes), createWriteStream(filePath));
    const modifiedAt = new Date(response.headers.get('Last-Modified') ?? '');
    return isValid(modifiedAt) ? formatLondonDate(modifiedAt) : undefined;
  } catch (error) {
    if (error instanceof RejectionError) throw error;
    // The query string is left out because it can hold a key.
    const { origin, pathname } = new URL(url);
    const reason = describeFailure(error, timeoutMs);
    throw new Error(`Download of ${origin}${pathname} failed: ${reason}`, { cause: error });
  }
}

/** The company file's name changes every month, so it is found on an index page. */
async function findCompanyFileUrl(indexUrl: string, filePath: string): Promise<string> {
  await downloadFile(indexUrl, filePath, INDEX_PAGE_LIMITS);
  const [, link] = COMPANY_FILE_LINK.exec(await readFile(filePath, 'utf8')) ?? [];
  if (!link) throw new RejectionError('The index page has no BasicCompanyDataAsOneFile link.');
  return new URL(link, indexUrl).href;
}

/** Saves the source's file to `filePath` and returns the publisher's date for it, if any. */
export async function downloadSource(
  source: SourceId,
  url: string,
  filePath: string,
): Promise<string | undefined> {
  if (source !== 'companies') return downloadFile(url, filePath, REGISTER_LIMITS);
  const isIndexPage = /(\.html?|\/)$/.test(new URL(url).pathname);
  const fileUrl = isIndexPage ? await findCompanyFileUrl(url, filePath) : url;
  const modifiedDate = await downloadFile(fileUrl, filePath, COMPANY_FILE_LIMITS);
  return parseCompanyFileDate(fileUrl) ?? modifiedDate;
}
