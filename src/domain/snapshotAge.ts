import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { CheckSnapshot } from '../api/types';
import { formatDateTime } from './dates';

/** A snapshot up to this old counts as made for the export or the handover that uses it. */
const MAX_FRESH_AGE_MS = 15 * 60 * 1000;

/** "3 days". Null if the snapshot was fresh at `instant`. */
export function formatSnapshotAge(snapshot: CheckSnapshot, instant: Date | string): string | null {
  const ageMs = new Date(instant).getTime() - Date.parse(snapshot.takenAt);
  return ageMs > MAX_FRESH_AGE_MS ? formatDistanceStrict(instant, snapshot.takenAt) : null;
}

/** Says that the check behind a document was incomplete or old at `instant`. Null if neither. */
export function describeSnapshotAge(
  snapshot: CheckSnapshot | null,
  instant: Date | string,
): string | null {
  if (snapshot === null) {
    return 'Only the register entry stored on the phone was available, and its date is unknown. Enforcement and company status could not be checked.';
  }
  const age = formatSnapshotAge(snapshot, instant);
  return (
    age &&
    `Based on a stored check that was ${age} old, made on ${formatDateTime(snapshot.takenAt)}. The registers may have changed in between.`
  );
}
