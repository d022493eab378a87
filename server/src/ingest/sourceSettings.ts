import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Config } from '../config.ts';
import { SOURCE_IDS, sourceIdSchema } from './schemas.ts';
import type { SourceId } from './schemas.ts';

const DOWNLOADS_URL = 'https://environment.data.gov.uk/public-register/downloads';

/** No bulk file is confirmed for Scotland, Wales or Northern Ireland. */
const DEFAULT_URLS: Partial<Record<SourceId, string>> = {
  ENG: `${DOWNLOADS_URL}/waste-carriers-brokers`,
  enforcement: `${DOWNLOADS_URL}/enforcement-action`,
  companies: 'https://download.companieshouse.gov.uk/en_output.html',
};

export const downloadUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an HTTP URL' });

const sourcesFileSchema = z.partialRecord(
  sourceIdSchema,
  z.strictObject({
    url: downloadUrlSchema.nullable().optional(),
    columns: z.record(z.string(), z.array(z.string().min(1))).optional(),
    values: z.record(z.string(), z.record(z.string(), z.string())).optional(),
  }),
);
type SourcesFile = z.infer<typeof sourcesFileSchema>;

export interface SourceSettings {
  /** Null for a source that is loaded only from files. */
  url: string | null;
  /** Header names by field, preferred to the built-in ones. */
  columns: Record<string, string[]>;
  /** By field, the text that replaces a cell's text before it is parsed. */
  values: Record<string, Record<string, string>>;
}

function readSourcesFile(path: string | undefined): SourcesFile {
  if (path === undefined) return {};
  try {
    return sourcesFileSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`Invalid SOURCES_FILE "${path}":\n${reason}`, { cause });
  }
}

/** Reads the operator's file on each call, so that an edit applies to the next ingest. */
export function loadSourceSettings(
  { sourcesFile }: Pick<Config, 'sourcesFile'>,
  source: SourceId,
): SourceSettings {
  const overrides = readSourcesFile(sourcesFile)[source];
  return { url: DEFAULT_URLS[source] ?? null, columns: {}, values: {}, ...overrides };
}

/** Returns the sources that have a download URL. Throws if the operator's file is invalid. */
export function listConfiguredSources(config: Pick<Config, 'sourcesFile'>): SourceId[] {
  return SOURCE_IDS.filter((source) => loadSourceSettings(config, source).url !== null);
}
