import type { Carrier, CheckSnapshot } from '../api/types';
import { getSnapshotCompany, isFetchedLater } from './companies';

/** `live` comes from GET /carriers/:id; `stored` from POST /snapshots, which makes no lookup. */
export type SnapshotOrigin = 'live' | 'stored';

/** A company match holds only while the holder's name and company number are unchanged. */
function isSameHolder(previous: Carrier, incoming: Carrier): boolean {
  const companyNumbers = new Set([previous.companyNumber, incoming.companyNumber].filter(Boolean));
  return previous.name === incoming.name && companyNumbers.size <= 1;
}

/** The snapshot to keep when `incoming` arrives. It never loses what is known about the company. */
export function mergeSnapshots(
  previous: CheckSnapshot | null,
  incoming: CheckSnapshot,
  origin: SnapshotOrigin,
): CheckSnapshot {
  if (previous === null || !isSameHolder(previous.carrier, incoming.carrier)) return incoming;
  const previousCompany = getSnapshotCompany(previous);
  const incomingCompany = getSnapshotCompany(incoming);
  const isUnavailable = incoming.companyLookupStatus === 'unavailable';
  const isPreviousBetter =
    incomingCompany === null
      ? isUnavailable || previousCompany !== null
      : previousCompany !== null && isFetchedLater(previousCompany, incomingCompany);
  if (!isPreviousBetter) return incoming;
  if (origin === 'live') {
    return isUnavailable ? { ...incoming, lastKnownCompany: previousCompany } : incoming;
  }
  const { companyLookupStatus, company, lastKnownCompany } = previous;
  return { ...incoming, companyLookupStatus, company, lastKnownCompany };
}
