import { validOutcode } from 'postcode';
import type { Queryable } from '../database/pool.ts';
import { parsePostcode } from '../text/postcodes.ts';
import { MAX_CHARACTER } from './searchScope.ts';
import type { SearchScope } from './searchScope.ts';

/** Returns the prefix of the stored postcodes that a full, outward or half-typed code matches. */
export function parsePostcodePrefix(text: string): string | null {
  const postcode = parsePostcode(text);
  if (postcode) return postcode;
  const [, outwardCode = '', inwardStart = ''] =
    /^(\w+)(?:\s+(\d[A-Z]?))?\W*$/.exec(text.toUpperCase()) ?? [];
  return validOutcode(outwardCode) ? `${outwardCode} ${inwardStart}` : null;
}

const SEARCH_POSTCODE_SQL = `
  SELECT id
  FROM jsonb_to_record($1) AS query (low text, high text, nation text, "limit" integer),
    (VALUES (true), (false)) AS listing (is_listed),
    LATERAL (
      SELECT id, postcode FROM carriers
      WHERE (last_seen_date IS NULL) = listing.is_listed
        AND postcode BETWEEN query.low AND query.high
        AND (query.nation IS NULL OR nation = query.nation)
      ORDER BY postcode, id
      LIMIT query."limit"
    ) AS matches
  ORDER BY is_listed DESC, postcode, id`;

export async function searchPostcode(
  database: Queryable,
  prefix: string,
  scope: SearchScope,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>({
    name: 'search_postcode',
    text: SEARCH_POSTCODE_SQL,
    values: [{ low: prefix, high: prefix + MAX_CHARACTER, ...scope }],
  });
  return rows.map((row) => row.id);
}
