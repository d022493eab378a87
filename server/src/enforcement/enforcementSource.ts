import { createHash } from 'node:crypto';
import {
  COMPLETE_COMPANY_NAME,
  COMPLETE_COMPANY_NUMBER,
  COMPLETE_DATE,
} from '../ingest/incompleteValues.ts';
import { InvalidValueError } from '../ingest/rejections.ts';
import type {
  IgnoredValueReporter,
  IngestContext,
  SourceDefinition,
  SourceRow,
  StagingValue,
} from '../ingest/sourceDefinition.ts';
import { parseCompanyNumber } from '../text/companyNumbers.ts';
import { buildLegalNameKey, splitBusinessName, splitNameWords } from '../text/names.ts';
import { extractPostcode, parseActionType, parseFinePence } from './actionFields.ts';
import { applyActions } from './applyActions.ts';
import { isOrganisationName } from './organisationNames.ts';

const ACTION_ID_LENGTH = 24;
/** The name's key feeds B-tree indexes, whose entries have a size limit. */
const MAX_OFFENDER_LENGTH = 300;
/** Follows a company's name, but is not part of it. */
const STATUS_NOTE = /\((in (liquidation|administration|receivership)|dissolved)\)/i;

const ALIASES = {
  actionNumber: ['Action Number'],
  offender: ['Offender', 'Offender Name'],
  address: ['Address'],
  date: ['Action Date'],
  legislation: ['Relevant Legislation', 'Legislation'],
  type: ['Action Type'],
  agencyFunction: ['Agency Function'],
  offence: ['Offence'],
  fine: ['Fine', 'Fine Amount', 'Fine (GBP)', 'Fine (pounds)'],
  companyNumber: ['Company Number', 'Company No'],
};
type Field = keyof typeof ALIASES;

const STAGING_COLUMNS = {
  id: 'text COLLATE "C"',
  action_number: 'text',
  offender_name: 'text',
  name_key: 'text COLLATE "C"',
  company_number: 'text COLLATE "C"',
  address: 'text',
  postcode: 'text COLLATE "C"',
  action_date: 'date',
  type: 'enforcement_type',
  offence: 'text',
  legislation: 'text',
  fine_gbp_pence: 'bigint',
  is_fine_unreadable: 'boolean',
  agency_function: 'text',
};
type Column = keyof typeof STAGING_COLUMNS;

/** Ignores case, spacing and punctuation, and the action number, which the publisher reassigns. */
function buildActionId(offender: string, date: string, address: string): string {
  const parts = [buildLegalNameKey(offender), date, splitNameWords(address).join('')];
  return createHash('sha256').update(parts.join('|')).digest('hex').slice(0, ACTION_ID_LENGTH);
}

/** Returns the key of the legal name, or null if the offender may be a person. */
function buildOffenderKey(offender: string): string | null {
  const { legalName } = splitBusinessName(offender.replace(STATUS_NOTE, ''));
  return isOrganisationName(legalName) ? buildLegalNameKey(legalName) : null;
}

function parseActionRow(
  row: SourceRow<Field>,
  { parseDate, today }: IngestContext,
  reportIgnoredValue: IgnoredValueReporter,
): Record<Column, StagingValue> {
  const { offender, address } = row;
  if (offender === '' || offender.length > MAX_OFFENDER_LENGTH) {
    throw new InvalidValueError('offender', offender, `1 to ${MAX_OFFENDER_LENGTH} characters`);
  }
  const date = parseDate('date', row.date);
  if (date === null || date > today) {
    throw new InvalidValueError('date', row.date, `a date no later than today, ${today}`);
  }
  const fine = parseFinePence(row.fine);
  // The row stays, because without it a convicted firm would read "None found".
  if (fine === 'unreadable') {
    reportIgnoredValue(
      new InvalidValueError('fine', row.fine, 'pounds, such as 1250.50 or £1,250.50'),
    );
  }
  return {
    id: buildActionId(offender, date, address),
    action_number: row.actionNumber || null,
    offender_name: offender,
    name_key: buildOffenderKey(offender),
    company_number: parseCompanyNumber(row.companyNumber),
    address: address || null,
    postcode: extractPostcode(address),
    action_date: date,
    type: parseActionType(row.type),
    offence: row.offence || null,
    legislation: row.legislation || null,
    fine_gbp_pence: fine === 'unreadable' ? null : fine,
    is_fine_unreadable: fine === 'unreadable',
    agency_function: row.agencyFunction || null,
  };
}

/** Returns the `name_key` of each cell that could be the offender, since columns may have shifted. */
function listInvalidRowKeys(_row: SourceRow<Field>, cells: string[]): string[] {
  return cells.flatMap((cell) => buildOffenderKey(cell.slice(0, MAX_OFFENDER_LENGTH)) ?? []);
}

export const enforcementSource: SourceDefinition<Field, Column> = {
  aliases: ALIASES,
  // Without the address or type column, links and court cases would be downgraded unnoticed.
  requiredFields: ['offender', 'address', 'date', 'type'],
  maxBytes: 256 * 1024 ** 2,
  completeForms: {
    offender: COMPLETE_COMPANY_NAME,
    date: COMPLETE_DATE,
    fine: /\.\d\d$/,
    companyNumber: COMPLETE_COMPANY_NUMBER,
  },
  stagingColumns: STAGING_COLUMNS,
  createRowParser: (context) => (row, reportIgnoredValue) =>
    parseActionRow(row, context, reportIgnoredValue),
  listInvalidRowKeys,
  applyStaging: applyActions,
};
