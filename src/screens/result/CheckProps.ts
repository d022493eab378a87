import type { Carrier, CheckSnapshot } from '../../api/types';

/** The check that Result shows. */
export interface CheckProps {
  carrier: Carrier;
  /** Null until a snapshot has been fetched or read from the cache. */
  snapshot: CheckSnapshot | null;
  /** The search that led to the carrier, if there was one. */
  query: string | undefined;
}
