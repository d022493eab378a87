import Papa from 'papaparse';
import { getToday } from '../../src/clock.ts';
import type { Services } from '../../src/services.ts';
import { ingestContent } from './registers.ts';

/** Values are the file's cells. */
export interface EnforcementRow {
  actionNumber?: string;
  offender?: string;
  address?: string;
  date?: string;
  legislation?: string;
  type?: string;
  agencyFunction?: string;
  offence?: string;
  fine?: string;
  companyNumber?: string;
}

export function buildEnforcementCsv(rows: EnforcementRow[]) {
  const records = rows.map((row, index) => ({
    'Action Number': row.actionNumber ?? index + 1,
    Offender: row.offender ?? `Example Metals ${index + 1} Ltd`,
    Address: row.address ?? '9 Wharf Street, Goole, DN14 5AA',
    'Action Date': row.date ?? '2026-09-14',
    'Relevant Legislation': row.legislation,
    'Action Type': row.type ?? 'Court Case',
    'Agency Function': row.agencyFunction,
    Offence: row.offence,
    Fine: row.fine,
    'Company Number': row.companyNumber,
  }));
  return `${Papa.unparse(records)}\r\n`;
}

/** Loads `rows` as the complete file, dated today by default. Throws if any is invalid. */
export async function loadEnforcement(
  services: Services,
  rows: EnforcementRow[],
  { sourceDate = getToday(services.clock) }: { sourceDate?: string } = {},
) {
  const options = { source: 'enforcement', sourceDate, isForced: true } as const;
  const report = await ingestContent(services, buildEnforcementCsv(rows), options);
  if (report.outcome === 'rejected') throw new Error(report.message);
  if (report.invalidRowMessages.length > 0) throw new Error(report.invalidRowMessages.join('\n'));
  return report;
}
