import type { Queryable } from '../database/pool.ts';
import type { Nation } from '../ingest/schemas.ts';
import type { NumberQuery } from './numberQuery.ts';

const SEARCH_NUMBERS_SQL = `
  SELECT ARRAY(
    SELECT id FROM carriers
    WHERE number_digits = query.digits
      AND starts_with(id, nation || '-' || query."keyPrefix")
      AND (query.nations IS NULL OR nation = ANY (query.nations))
      AND ($2::text IS NULL OR nation = $2)
    ORDER BY nation <> 'NI', tier <> query."preferredTier", last_seen_date IS NOT NULL, id
  ) AS ids
  FROM jsonb_to_recordset($1)
    AS query (digits text, "keyPrefix" text, nations text[], "preferredTier" text)`;

/** Returns the matching carrier ids of each query. */
export async function searchNumbers(
  database: Queryable,
  queries: NumberQuery[],
  nation: Nation | null,
): Promise<string[][]> {
  const { rows } = await database.query<{ ids: string[] }>({
    name: 'search_numbers',
    text: SEARCH_NUMBERS_SQL,
    values: [JSON.stringify(queries), nation],
  });
  return rows.map((row) => row.ids);
}
