import { exceedsPercentage, rejectUnlessForced } from '../rejections.ts';
import type { Nation } from '../schemas.ts';
import type { IngestContext, InvalidRow } from '../sourceDefinition.ts';

const MAX_FOREIGN_PERCENT = 50;

const NUMBER_PREFIXES: Record<Nation, string> = {
  ENG: 'CBD',
  WAL: 'CBD',
  SCO: 'EASR|WCR|SCO|SEA|SNO|SWE|PCT',
  NI: 'ROC',
};

/**
 * Of rows that share a number and agree on the registration, keeps the first. If they disagree,
 * nothing says which is right, so all are invalid.
 */
export async function removeConflictingRows({ database }: IngestContext): Promise<InvalidRow[]> {
  const { rows } = await database.query<{ id: string; rowNumber: number; regNumber: string }>(
    `WITH duplicates AS (
       SELECT id, min(row_number) AS first_row_number,
         count(DISTINCT (name_key, tier, activities, expiry_date, company_number, source_status)) > 1
           AS is_conflict
       FROM staging
       WHERE id IN (SELECT id FROM staging GROUP BY id HAVING count(*) > 1)
       GROUP BY id
     ), deleted AS (
       DELETE FROM staging USING duplicates
       WHERE staging.id = duplicates.id AND (is_conflict OR row_number > first_row_number)
       RETURNING staging.id, row_number, reg_number, is_conflict
     )
     SELECT id, row_number AS "rowNumber", reg_number AS "regNumber"
     FROM deleted WHERE is_conflict ORDER BY row_number`,
  );
  return rows.map(({ id, rowNumber, regNumber }) => ({
    message: `Duplicate regNumber "${regNumber}" at line ${rowNumber}: its rows disagree`,
    keys: [id],
  }));
}

/**
 * Guards a first load, which has no earlier rows to miss. England and Wales share a number format,
 * so their files are told apart by the rows that the other already holds.
 */
export async function rejectForeignFile(context: IngestContext, nation: Nation): Promise<void> {
  const foreignPrefixes = Object.values(NUMBER_PREFIXES).filter(
    (prefix) => prefix !== NUMBER_PREFIXES[nation],
  );
  const twinNation = nation === 'ENG' ? 'WAL' : 'ENG';
  const { rows } = await context.database.query<{ rowCount: number; foreignCount: number }>(
    `SELECT count(*)::integer AS "rowCount",
       count(*) FILTER (WHERE sample.id ~ $1 OR carriers.id IS NOT NULL)::integer AS "foreignCount"
     FROM (SELECT id, name_key FROM staging LIMIT 1000) AS sample
     LEFT JOIN carriers ON carriers.id = $2 || '-' || split_part(sample.id, '-', 2)
       AND carriers.name_key = sample.name_key`,
    [`-(${foreignPrefixes.join('|')})`, twinNation],
  );
  const { rowCount = 0, foreignCount = 0 } = rows[0] ?? {};
  if (!exceedsPercentage(foreignCount, rowCount, MAX_FOREIGN_PERCENT)) return;
  rejectUnlessForced(
    context,
    `${foreignCount} of the first ${rowCount} rows belong to another nation's register, not ${nation}`,
  );
}
