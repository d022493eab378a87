import { InvalidValueError } from '../ingest/rejections.ts';
import type { IngestContext, RowParser } from '../ingest/sourceDefinition.ts';
import { parseCompanyNumber } from '../text/companyNumbers.ts';
import { buildLegalNameKey } from '../text/names.ts';
import { parsePostcode } from '../text/postcodes.ts';
import type { CompanyState } from './schemas.ts';

const PREVIOUS_NAME_COLUMNS = Array.from({ length: 10 }, (_, index) => ({
  field: `previousName${index + 1}` as const,
  alias: `PreviousName_${index + 1}.CompanyName`,
}));

export const BULK_ALIASES = {
  name: ['CompanyName'],
  companyNumber: ['CompanyNumber'],
  postcode: ['RegAddress.PostCode'],
  status: ['CompanyStatus'],
  incorporationDate: ['IncorporationDate'],
  accountsDueDate: ['Accounts.NextDueDate'],
  // `Returns.NextDueDate` is obsolete, and is in the past for most active companies.
  confirmationStatementDueDate: ['ConfStmtNextDueDate'],
  ...Object.fromEntries(PREVIOUS_NAME_COLUMNS.map(({ field, alias }) => [field, [alias]])),
};
export type BulkField = keyof typeof BULK_ALIASES | `previousName${number}`;

export const STAGING_COLUMNS = {
  company_number: 'text COLLATE "C"',
  name: 'text',
  previous_names: 'text[]',
  name_keys: 'text[] COLLATE "C"',
  postcode: 'text COLLATE "C"',
  status: 'text',
  raw_status: 'text',
  accounts_overdue: 'boolean',
  confirmation_statement_overdue: 'boolean',
  strike_off_proposed: 'boolean',
  incorporation_date: 'date',
};
export type StagingColumn = keyof typeof STAGING_COLUMNS;

const STRIKE_OFF_STATUS = /^active - proposal to strike off$/i;
const STATE_PATTERNS: [RegExp, CompanyState][] = [
  [/^active$/i, 'active'],
  [STRIKE_OFF_STATUS, 'active'],
  [/^dissolved$/i, 'dissolved'],
  [/^liquidation$/i, 'liquidation'],
  [/^(in administration|administration order)/i, 'administration'],
];

/** A row with none of these cannot match a registration. */
export interface MatchKeys {
  companyNumbers: Set<string>;
  postcodes: Set<string>;
}

export function createBulkRowParser(
  { parseDate, sourceDate }: IngestContext,
  matchKeys: MatchKeys,
): RowParser<BulkField, StagingColumn> {
  return (row) => {
    const companyNumber = parseCompanyNumber(row.companyNumber);
    if (!companyNumber) {
      throw new InvalidValueError('companyNumber', row.companyNumber, 'a company number');
    }
    const postcode = parsePostcode(row.postcode);
    const isRelevant =
      matchKeys.companyNumbers.has(companyNumber) ||
      (postcode !== null && matchKeys.postcodes.has(postcode));
    if (!isRelevant) return null;
    if (!row.name) throw new InvalidValueError('name', row.name, 'a company name');

    const isOverdue = (field: 'accountsDueDate' | 'confirmationStatementDueDate'): boolean => {
      const dueDate = parseDate(field, row[field]);
      return dueDate !== null && dueDate < sourceDate.date;
    };
    const previousNames = PREVIOUS_NAME_COLUMNS.flatMap(({ field }) => row[field] || []);
    return {
      company_number: companyNumber,
      name: row.name,
      previous_names: previousNames,
      name_keys: [row.name, ...previousNames].map(buildLegalNameKey),
      postcode,
      status: STATE_PATTERNS.find(([pattern]) => pattern.test(row.status))?.[1] ?? 'other',
      raw_status: row.status || null,
      accounts_overdue: isOverdue('accountsDueDate'),
      confirmation_statement_overdue: isOverdue('confirmationStatementDueDate'),
      strike_off_proposed: STRIKE_OFF_STATUS.test(row.status),
      incorporation_date: parseDate('incorporationDate', row.incorporationDate),
    };
  };
}
