import type { Carrier, CheckSnapshot } from '../../api/types';
import { assessCarrier, type Assessment } from '../assessment';
import { removePossibleMatches } from '../enforcement';

export interface StoredCheck {
  carrier: Carrier;
  snapshot: CheckSnapshot | null;
}

/** The only form in which a check reaches a PDF or a CSV. It holds no possible match. */
export interface ExportedCheck extends StoredCheck {
  assessment: Assessment;
}

export function createExportedCheck(
  { carrier, snapshot: fullSnapshot }: StoredCheck,
  today: string,
  leadDays: number,
): ExportedCheck {
  const snapshot = fullSnapshot && removePossibleMatches(fullSnapshot);
  return { carrier, snapshot, assessment: assessCarrier({ carrier, snapshot, today, leadDays }) };
}
