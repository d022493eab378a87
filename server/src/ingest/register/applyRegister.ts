import { rejectIfTooManyMissing } from '../rejections.ts';
import type { Nation } from '../schemas.ts';
import type { IngestContext, IngestCounts } from '../sourceDefinition.ts';
import { rejectForeignFile } from './registerChecks.ts';
import { REGISTER_COLUMNS } from './registerRow.ts';

const MAX_MISSING_PERCENT: Record<Nation, number> = { ENG: 2, SCO: 10, WAL: 10, NI: 10 };

function listColumns(table?: string): string {
  return Object.keys(REGISTER_COLUMNS)
    .map((column) => (table ? `${table}.${column}` : column))
    .join(', ');
}

/** The staged rows that are new or differ from the stored ones, with the stored values. */
const FIND_CHANGED_ROWS_SQL = `
  CREATE TEMPORARY TABLE changed_rows ON COMMIT DROP AS
  SELECT staging.*, carriers.id IS NULL AS is_new, carriers.name AS old_name,
    carriers.name_key AS old_name_key, carriers.tier AS old_tier,
    carriers.activities AS old_activities, carriers.expiry_date AS old_expiry_date,
    carriers.source_status AS old_status, carriers.last_seen_date IS NOT NULL AS was_unlisted
  FROM staging LEFT JOIN carriers USING (id)
  WHERE carriers.last_seen_date IS NOT NULL
    OR (${listColumns('staging')}) IS DISTINCT FROM (${listColumns('carriers')})`;

const FIND_MISSING_ROWS_SQL = `
  CREATE TEMPORARY TABLE missing_rows ON COMMIT DROP AS
  SELECT id, expiry_date, source_status FROM carriers
  WHERE nation = $1 AND last_seen_date IS NULL
    AND NOT EXISTS (SELECT FROM staging WHERE staging.id = carriers.id)
    AND NOT EXISTS (SELECT FROM unnest($2::text[]) AS key WHERE key = carriers.id)
    AND NOT EXISTS (SELECT FROM unnest($2::text[]) AS key WHERE key = carriers.name_key)`;

/** England drops a row on its expiry date, so only later dates are expected in the file. */
const IS_UNEXPIRED_SQL = 'source_status IS NULL AND (expiry_date IS NULL OR expiry_date > $2)';

const COUNT_MISSING_ROWS_SQL = `
  SELECT (SELECT count(*)::integer FROM missing_rows WHERE ${IS_UNEXPIRED_SQL}) AS "missingCount",
    count(*)::integer AS "expectedCount"
  FROM carriers WHERE nation = $1 AND last_seen_date IS NULL AND ${IS_UNEXPIRED_SQL}`;

const RECORD_CHANGES_SQL = `
  INSERT INTO carrier_changes (carrier_id, kind, previous_value, new_value, change_date, recorded_at)
  SELECT *, $1::date, $2::timestamptz FROM (
    SELECT id, 'first_seen', NULL, NULL FROM changed_rows WHERE is_new
    UNION ALL
    SELECT id, kind, previous_value, new_value
    FROM changed_rows, LATERAL (VALUES
      ('listed_again', NULL, NULL,
        source_status IS NULL AND (was_unlisted OR old_status IN ('revoked', 'removed'))),
      (CASE WHEN expiry_date > old_expiry_date AND source_status IS NULL
          THEN 'renewed' ELSE 'expiry_changed' END,
        to_char(old_expiry_date, 'YYYY-MM-DD'), to_char(expiry_date, 'YYYY-MM-DD'),
        expiry_date IS DISTINCT FROM old_expiry_date),
      ('name_changed', old_name, name, name_key <> old_name_key),
      ('tier_changed', old_tier, tier, tier <> old_tier),
      ('activities_changed', array_to_string(old_activities, ','), array_to_string(activities, ','),
        activities <> old_activities),
      (source_status, NULL, NULL,
        source_status IN ('revoked', 'removed') AND source_status IS DISTINCT FROM old_status)
    ) AS change (kind, previous_value, new_value, has_occurred)
    WHERE NOT is_new AND has_occurred
    UNION ALL
    SELECT id, 'removed', NULL, NULL FROM missing_rows
    WHERE source_status IS NULL OR source_status = 'lapsed'
  ) AS changes`;

/** Inserts in key order, which fills the primary key's pages sequentially. */
async function insertCarriers(
  { database }: IngestContext,
  nation: Nation,
  rowSource: string,
): Promise<number> {
  const { rowCount } = await database.query(
    `INSERT INTO carriers (nation, ${listColumns()})
     SELECT $1, ${listColumns()} FROM ${rowSource} ORDER BY id`,
    [nation],
  );
  return rowCount ?? 0;
}

export async function applyFirstLoad(
  context: IngestContext,
  nation: Nation,
): Promise<IngestCounts> {
  await rejectForeignFile(context, nation);
  const added = await insertCarriers(context, nation, 'staging');
  // Search would otherwise be planned for an empty table until autovacuum runs.
  await context.database.query(
    'ANALYZE (SKIP_LOCKED) carriers, search_names, search_postings, search_words',
  );
  return { added, updated: 0, removed: 0 };
}

export async function applyDifference(
  context: IngestContext,
  nation: Nation,
  invalidRowKeys: string[],
): Promise<IngestCounts> {
  const { database, sourceDate, previousSourceDate, now } = context;
  await database.query(FIND_MISSING_ROWS_SQL, [nation, invalidRowKeys]);
  const { rows } = await database.query<{ missingCount: number; expectedCount: number }>(
    COUNT_MISSING_ROWS_SQL,
    [nation, sourceDate.date],
  );
  const { missingCount = 0, expectedCount = 0 } = rows[0] ?? {};
  const maxPercent = MAX_MISSING_PERCENT[nation];
  rejectIfTooManyMissing(context, { missingCount, expectedCount, maxPercent });

  await database.query(FIND_CHANGED_ROWS_SQL);
  await database.query('ANALYZE changed_rows, missing_rows');
  const added = await insertCarriers(context, nation, 'changed_rows WHERE is_new');
  const updated = await database.query(
    `UPDATE carriers SET (${listColumns()}, last_seen_date) = (${listColumns('changed_rows')}, NULL)
     FROM changed_rows WHERE carriers.id = changed_rows.id AND NOT is_new`,
  );
  const removed = await database.query(
    'UPDATE carriers SET last_seen_date = $1 FROM missing_rows WHERE carriers.id = missing_rows.id',
    [previousSourceDate],
  );
  await database.query(RECORD_CHANGES_SQL, [sourceDate.date, now]);
  return { added, updated: updated.rowCount ?? 0, removed: removed.rowCount ?? 0 };
}
