import type { Carrier, CheckSnapshot } from '../api/types';
import { getKnownCompany, getSnapshotCompany, isFetchedLater } from './companies';

/** `live` comes from GET /carriers/:id; `stored` from POST /snapshots, which makes no lookup. */
export type SnapshotOrigin = 'live' | 'stored';

/** A company match holds only while the holder's name and company number are unchanged. */
function isSameHolder(previous: Carrier, incoming: Carrier): boolean {
  const companyNumbers = new Set([previous.companyNumber, incoming.companyNumber].filter(Boolean));
  return previous.name === incoming.name && companyNumbers.size <= 1;
}

/**
 * The snapshot to keep when `incoming` arrives. Only a newer status, a live answer or a change of
 * holder replaces what is known about the company; an outage never does.
 */
export function mergeSnapshots(
  previous: { carrier: Carrier; snapshot: CheckSnapshot | null },
  incoming: CheckSnapshot,
  origin: SnapshotOrigin,
): CheckSnapshot {
  const { carrier, snapshot } = previous;
  if (!isSameHolder(snapshot?.carrier ?? carrier, incoming.carrier)) return incoming;
  const previousCompany = getKnownCompany(carrier, snapshot);
  const incomingCompany = getSnapshotCompany(incoming);
  const isUnavailable = incoming.companyLookupStatus === 'unavailable';
  const isPreviousBetter =
    incomingCompany === null
      ? isUnavailable || previousCompany !== null
      : previousCompany !== null && isFetchedLater(previousCompany, incomingCompany);
  if (!isPreviousBetter) return incoming;
  if (origin === 'stored' && snapshot && getSnapshotCompany(snapshot) === previousCompany) {
    const { companyLookupStatus, company, lastKnownCompany } = snapshot;
    return { ...incoming, companyLookupStatus, company, lastKnownCompany };
  }
  return isUnavailable ? { ...incoming, lastKnownCompany: previousCompany } : incoming;
}
