import { rejectIfTooManyMissing } from '../ingest/rejections.ts';
import type { IngestContext, IngestCounts } from '../ingest/sourceDefinition.ts';
import { refreshEnforcementLinks } from './links.ts';

const MAX_MISSING_PERCENT = 20;

/** The columns of `enforcement_actions` that a file sets, in the order of `merged_actions`. */
const FILE_COLUMNS = [
  'id',
  'offender_name',
  'name_key',
  'company_number',
  'address',
  'postcode',
  'action_date',
  'type',
  'offences',
  'legislation',
  'fine_gbp_pence',
  'agency_function',
  'action_numbers',
];
const STORED_COLUMNS = FILE_COLUMNS.map((column) => `actions.${column}`).join(', ');
const MERGED_COLUMNS = FILE_COLUMNS.map((column) => `merged.${column}`).join(', ');

/**
 * Rows that share an id are one action. A fine repeated for the same offence counts once, and an
 * unreadable one makes the total unknown.
 */
const MERGE_ROWS_SQL = `
  CREATE TEMPORARY TABLE merged_actions ON COMMIT DROP AS
  SELECT id, min(offender_name) AS offender_name, min(name_key) AS name_key,
    CASE WHEN count(DISTINCT company_number) = 1 THEN min(company_number) END AS company_number,
    min(address) AS address, min(postcode) AS postcode, min(action_date) AS action_date,
    max(type) AS type,
    array_remove(array_agg(DISTINCT offence), NULL) AS offences,
    array_remove(array_agg(DISTINCT legislation), NULL) AS legislation,
    CASE WHEN NOT bool_or(is_fine_unreadable)
      THEN sum(fine_gbp_pence) FILTER (WHERE repeat_number = 1)::bigint END AS fine_gbp_pence,
    string_agg(DISTINCT agency_function, ', ') AS agency_function,
    array_remove(array_agg(DISTINCT action_number), NULL) AS action_numbers
  FROM (
    SELECT *,
      row_number() OVER (PARTITION BY id, lower(offence), lower(legislation), fine_gbp_pence)
        AS repeat_number
    FROM staging
  ) AS numbered_rows
  GROUP BY id`;

/** $1 holds the name keys of invalid rows, whose listed actions keep their previous state. */
const HAS_NO_INVALID_ROW_SQL = '(actions.name_key = ANY($1)) IS NOT TRUE';

const UNLIST_MISSING_SQL = `
  UPDATE enforcement_actions AS actions SET is_listed = false
  WHERE is_listed AND ${HAS_NO_INVALID_ROW_SQL}
    AND NOT EXISTS (SELECT FROM merged_actions AS merged WHERE merged.id = actions.id)`;

const UPDATE_CHANGED_SQL = `
  UPDATE enforcement_actions AS actions
  SET (${FILE_COLUMNS.join(', ')}, is_listed) = (${MERGED_COLUMNS}, true)
  FROM merged_actions AS merged
  WHERE merged.id = actions.id
    AND (
      NOT is_listed
      OR (${HAS_NO_INVALID_ROW_SQL} AND (${STORED_COLUMNS}) IS DISTINCT FROM (${MERGED_COLUMNS}))
    )`;

const INSERT_NEW_SQL = `
  INSERT INTO enforcement_actions (${FILE_COLUMNS.join(', ')}, first_seen_at, is_first_load)
  SELECT ${MERGED_COLUMNS}, $1, $2 FROM merged_actions AS merged
  ON CONFLICT (id) DO NOTHING`;

export async function applyActions(
  context: IngestContext,
  invalidRowKeys: string[],
): Promise<IngestCounts> {
  const { database, now, previousSourceDate } = context;
  const countRows = async (sql: string, values: unknown[] = []): Promise<number> =>
    (await database.query(sql, values)).rowCount ?? 0;

  await database.query(MERGE_ROWS_SQL);
  const expectedCount = await countRows('SELECT FROM enforcement_actions WHERE is_listed');
  const removed = await countRows(UNLIST_MISSING_SQL, [invalidRowKeys]);
  const maxPercent = MAX_MISSING_PERCENT;
  rejectIfTooManyMissing(context, { missingCount: removed, expectedCount, maxPercent });

  const updated = await countRows(UPDATE_CHANGED_SQL, [invalidRowKeys]);
  const added = await countRows(INSERT_NEW_SQL, [now, previousSourceDate === null]);
  await database.query('ANALYZE (SKIP_LOCKED) enforcement_actions');
  await refreshEnforcementLinks(database);
  return { added, updated, removed };
}
