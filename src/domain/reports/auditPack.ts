import { sortBy } from 'es-toolkit/array';

import { getLondonDate } from '../dates';
import type { SourceLine } from '../sources';
import type { Chip } from '../tone';
import { createExportedCheck, type StoredCheck, type ExportedCheck } from './exportedCheck';

export interface AuditPackInput {
  savedChecks: readonly (StoredCheck & { note: string })[];
  /** Saved carriers of which the phone can read nothing but the id. */
  unreadableIds: readonly string[];
  /** The carriers that the latest re-check could not fetch. */
  failedCount: number;
  leadDays: number;
}

export interface AuditEntry extends ExportedCheck {
  note: string;
}

export const NOT_CHECKED_LABEL = 'Could not be checked';

const TONE_GROUPS: Chip[] = [
  { tone: 'danger', label: 'With a problem' },
  { tone: 'warning', label: 'To watch' },
  { tone: 'neutral', label: 'Not fully checked' },
  { tone: 'success', label: 'Current' },
];

/** Worst first, and otherwise in the given order. */
export function listAuditEntries(
  { savedChecks, leadDays }: AuditPackInput,
  exportedAt: Date,
): AuditEntry[] {
  const today = getLondonDate(exportedAt);
  return sortBy(
    savedChecks.map((check) => ({
      ...createExportedCheck(check, today, leadDays),
      note: check.note,
    })),
    [(entry) => entry.assessment.severityRank],
  );
}

/** The registration number's letters and digits, which follow the nation in a carrier's id. */
export function getNumberFromId(carrierId: string): string {
  return carrierId.slice(carrierId.indexOf('-') + 1);
}

export function formatSourceLine({ label, value }: SourceLine): string {
  return `${label}: ${value}`;
}

/** The number of carriers with each headline tone, worst first. A tone with none is omitted. */
export function countByTone(
  entries: readonly Pick<ExportedCheck, 'assessment'>[],
): (Chip & { count: number })[] {
  return TONE_GROUPS.map((group) => ({
    ...group,
    count: entries.filter(({ assessment }) => assessment.headline.tone === group.tone).length,
  })).filter(({ count }) => count > 0);
}
