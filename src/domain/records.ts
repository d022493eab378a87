import type { Carrier, CheckSnapshot, LeadDays, Nation } from '../api/types';
import type { Assessment } from './assessment';
import { getLondonDate } from './dates';
import { createExportedCheck } from './reports/exportedCheck';
import type { RegisterDates } from './sources';

export interface CarrierSubject {
  kind: 'carrier';
  /** The row that Result showed, which can be newer than the snapshot's. */
  carrier: Carrier;
  /** Null if the carrier was opened offline from a search row. */
  snapshot: CheckSnapshot | null;
}

export interface EmptySearchSubject extends RegisterDates {
  kind: 'empty_search';
  /** Null if no nation filter was set. */
  nation: Nation | null;
}

/** What the user supplies. Null means that a field was left blank. */
export interface HandoverDetails {
  query: string | null;
  subject: CarrierSubject | EmptySearchSubject;
  nameMatches: boolean | null;
  certificateSeen: boolean | null;
  vehicleRegistration: string | null;
  destination: string | null;
  jobReference: string | null;
}

export interface HandoverRecord extends HandoverDetails {
  id: string;
  recordedAt: string;
  leadDays: LeadDays;
}

/** What the registers said on the day of the handover. Null for a search that found nothing. */
export function assessRecord({ subject, recordedAt, leadDays }: HandoverRecord): Assessment | null {
  if (subject.kind !== 'carrier') return null;
  return createExportedCheck(subject, getLondonDate(recordedAt), leadDays).assessment;
}
