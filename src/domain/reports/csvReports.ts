import Papa from 'papaparse';

import type { Carrier } from '../../api/types';
import { formatTime, getLondonDate } from '../dates';
import { ANSWER_LABELS, EMPTY_SEARCH_HEADLINE, listAnswers } from '../handover';
import { REVIEW_GROUPS, type ReviewRow } from '../importReview';
import { NATION_DETAILS } from '../nations';
import type { HandoverRecord } from '../records';
import { listRegisterSources, listSnapshotSources, type SourceLine } from '../sources';
import { joinParts } from '../text';
import {
  formatSourceLine,
  getNumberFromId,
  listAuditEntries,
  NOT_CHECKED_LABEL,
  type AuditPackInput,
} from './auditPack';
import { createExportedCheck, type ExportedCheck } from './exportedCheck';
import { buildFileName } from './fileNames';

export interface CsvReport {
  fileName: string;
  text: string;
}

/** Papa Parse's own pattern misses a formula that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** POST /imports reads the first three headings, and "Note". It reads none of the others. */
const CHECK_HEADINGS = [
  'Business name',
  'Registration number',
  'Postcode',
  'Trading as',
  'Nation',
  'Result',
  'Expiry date',
  'Registration signal',
  'Tier signal',
  'Activity signal',
  'Enforcement signal',
  'Company signal',
  'Checked (UK time)',
  'Source dates',
] as const;

type CheckCells = Partial<Record<(typeof CHECK_HEADINGS)[number], string | null>>;

/** The byte order mark makes Excel read the file as UTF-8. */
function writeCsv(headings: string[], rows: object[]): string {
  const text = Papa.unparse({ fields: headings, data: rows }, { escapeFormulae: FORMULA_START });
  return Papa.BYTE_ORDER_MARK + text;
}

/** "2027-01-11 09:41", which a spreadsheet reads as a date in any locale. */
function formatTimestamp(instant: string): string {
  return `${getLondonDate(instant)} ${formatTime(instant)}`;
}

function formatSources(sources: SourceLine[]): string {
  return sources.map(formatSourceLine).join('; ');
}

function getIdentityCells(carrier: Carrier): CheckCells {
  return {
    'Business name': carrier.name,
    'Registration number': carrier.regNumber,
    Postcode: carrier.postcode,
    'Trading as': carrier.tradingName,
    Nation: NATION_DETAILS[carrier.nation].name,
    'Expiry date': carrier.expiryDate,
  };
}

function getCheckCells({ carrier, snapshot, assessment }: ExportedCheck): CheckCells {
  return {
    ...getIdentityCells(carrier),
    Result: assessment.headline.title,
    ...Object.fromEntries(
      assessment.signals.map(({ label, title, detail }) => [
        `${label} signal`,
        joinParts([title, detail]),
      ]),
    ),
    'Checked (UK time)': snapshot ? formatTimestamp(snapshot.takenAt) : NOT_CHECKED_LABEL,
    'Source dates': snapshot && formatSources(listSnapshotSources(snapshot)),
  };
}

function getSubjectCells({ subject, recordedAt, leadDays }: HandoverRecord): CheckCells {
  return subject.kind === 'carrier'
    ? getCheckCells(createExportedCheck(subject, getLondonDate(recordedAt), leadDays))
    : {
        Result: EMPTY_SEARCH_HEADLINE.nextStep,
        'Source dates': formatSources(listRegisterSources(subject)),
      };
}

export function buildCarriersCsv(input: AuditPackInput, exportedAt: Date): CsvReport {
  const rows = listAuditEntries(input, exportedAt).map((entry) => ({
    ...getCheckCells(entry),
    Note: entry.note,
  }));
  const unreadableRows = input.unreadableIds.map((id): CheckCells => ({
    'Registration number': getNumberFromId(id),
    Result: NOT_CHECKED_LABEL,
  }));
  return {
    fileName: buildFileName(['carriers'], exportedAt, 'csv'),
    text: writeCsv([...CHECK_HEADINGS, 'Note'], [...rows, ...unreadableRows]),
  };
}

export function buildRecordsCsv(records: readonly HandoverRecord[], exportedAt: Date): CsvReport {
  const rows = records.map((record) => ({
    'Recorded (UK time)': formatTimestamp(record.recordedAt),
    'Searched for': record.query,
    ...getSubjectCells(record),
    ...Object.fromEntries(listAnswers(record).map(({ label, value }) => [label, value])),
  }));
  return {
    fileName: buildFileName(['handovers'], exportedAt, 'csv'),
    text: writeCsv(
      ['Recorded (UK time)', ...CHECK_HEADINGS, 'Searched for', ...Object.values(ANSWER_LABELS)],
      rows,
    ),
  };
}

/** The rows of an import that were not saved. Once corrected, the file can be imported itself. */
export function buildOmittedRowsCsv(rows: readonly ReviewRow[], exportedAt: Date): CsvReport {
  const cells = rows.map(({ rowNumber, group, input }) => {
    const { title, explanation } = REVIEW_GROUPS[group];
    const result =
      group === 'not_found' || group === 'name_mismatch'
        ? `${title}. ${explanation}`
        : 'Not ticked';
    return [input.name, input.regNumber, input.postcode, input.note, rowNumber, result];
  });
  return {
    fileName: buildFileName(['rows-not-saved'], exportedAt, 'csv'),
    text: writeCsv([...CHECK_HEADINGS.slice(0, 3), 'Note', 'Original row', 'Result'], cells),
  };
}
