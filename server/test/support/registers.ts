import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Papa from 'papaparse';
import { getToday } from '../../src/clock.ts';
import { ingestSource } from '../../src/ingest/ingestSource.ts';
import type { IngestOptions } from '../../src/ingest/ingestSource.ts';
import type { Nation } from '../../src/ingest/schemas.ts';
import type { Services } from '../../src/services.ts';

/** Values are the file's labels or the API's enum values. Null is a blank cell. */
export interface RegisterRow {
  regNumber?: string;
  name?: string;
  tradingName?: string | null;
  address?: string | null;
  postcode?: string | null;
  /** By default it follows from the number's prefix. */
  tier?: string | null;
  activities?: string | string[] | null;
  /** By default it is `company` for a name with a corporate suffix, otherwise `unknown`. */
  businessType?: string | null;
  expiryDate?: string | null;
  companyNumber?: string | null;
  status?: string | null;
}

const NUMBER_PREFIXES = { ENG: 'CBDU', WAL: 'CBDU', SCO: 'WCR/R/', NI: 'ROC UT ' };

export function buildRegisterCsv(nation: Nation, rows: RegisterRow[]) {
  const records = rows.map((overrides, index) => {
    const row = {
      regNumber: `${NUMBER_PREFIXES[nation]}${90001 + index}`,
      name: `Example Haulage ${index + 1} Ltd`,
      address: '1 Foundry Lane, Leeds',
      postcode: 'LS10 2RU',
      tier: nation === 'SCO' ? 'Upper' : null,
      activities: 'Carrier, Broker, Dealer',
      expiryDate: '2029-06-30',
      ...overrides,
    };
    return {
      'Registration Number': row.regNumber,
      'Business Name': row.name,
      'Trading Name': row.tradingName,
      Address: row.address,
      Postcode: row.postcode,
      'Registration Tier': row.tier,
      'Registration Type': [row.activities].flat().join(', '),
      'Applicant Type': row.businessType,
      'Expiry Date': row.expiryDate,
      'Company Number': row.companyNumber,
      Status: row.status,
    };
  });
  return `${Papa.unparse(records)}\r\n`;
}

/** Runs the real ingest on `content` and returns its report, whatever the outcome. */
export async function ingestContent(
  services: Services,
  content: string | Uint8Array,
  options: IngestOptions,
) {
  const directory = await mkdtemp(join(tmpdir(), 'kerbcheck-test-'));
  try {
    const filePath = join(directory, 'table');
    await writeFile(filePath, content);
    return await ingestSource(services, { ...options, filePath });
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Loads `rows` as the nation's complete file, dated today by default. Throws if any is invalid. */
export async function loadRegister(
  services: Services,
  nation: Nation,
  rows: RegisterRow[],
  { sourceDate = getToday(services.clock) }: { sourceDate?: string } = {},
) {
  const options = { source: nation, sourceDate, isForced: true };
  const report = await ingestContent(services, buildRegisterCsv(nation, rows), options);
  if (report.outcome === 'rejected') throw new Error(report.message);
  if (report.invalidRowMessages.length > 0) throw new Error(report.invalidRowMessages.join('\n'));
  return report;
}
