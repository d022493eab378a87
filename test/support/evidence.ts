import type { Carrier, ImportRow } from '../../src/api/types';
import { BLANK_ANSWERS } from '../../src/domain/handover';
import type { HandoverRecord } from '../../src/domain/records';
import { buildSnapshot, NOW } from './builders';

/** A handover of `snapshot`'s carrier, recorded now with no answers. */
export function buildRecord(
  overrides: Partial<HandoverRecord> = {},
  snapshot = buildSnapshot(),
): HandoverRecord {
  return {
    ...BLANK_ANSWERS,
    id: 'record-1',
    recordedAt: NOW,
    leadDays: 30,
    query: null,
    subject: { kind: 'carrier', carrier: snapshot.carrier, snapshot },
    ...overrides,
  };
}

/** By default the row holds the first candidate's name. */
export function buildImportRow(
  rowNumber: number,
  matchStatus: ImportRow['matchStatus'],
  candidates: Carrier[],
  input: Partial<ImportRow['input']> = {},
): ImportRow {
  const name = candidates[0]?.name ?? null;
  return {
    rowNumber,
    matchStatus,
    candidates,
    input: { name, regNumber: null, postcode: null, note: null, ...input },
  };
}
