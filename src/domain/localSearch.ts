import Fuse from 'fuse.js';

import type { Carrier } from '../api/types';

const FUSE_OPTIONS = {
  keys: ['carrier.name', 'carrier.tradingName'],
  threshold: 0.25,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

/** Lower case, without spaces or ASCII punctuation. */
export function normaliseQuery(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9\u00c0-\u1fff]/g, '');
}

/** Searches carriers that are stored on the phone. */
export function searchLocally<Row extends { carrier: Carrier }>(rows: Row[], query: string): Row[] {
  const normalisedQuery = normaliseQuery(query);
  if (normalisedQuery === '') return [];
  // A mistyped digit is usually another real firm, so a query with a digit is never corrected.
  if (/\d/.test(query)) {
    return rows.filter(({ carrier: { regNumber, postcode, name, tradingName } }) =>
      [regNumber, postcode, name, tradingName].some(
        (text) => text !== null && normaliseQuery(text).includes(normalisedQuery),
      ),
    );
  }
  return new Fuse(rows, FUSE_OPTIONS).search(query.trim()).map((result) => result.item);
}
