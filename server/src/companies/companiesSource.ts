import type { Queryable } from '../database/pool.ts';
import type { IngestContext, SourceDefinition } from '../ingest/sourceDefinition.ts';
import { BULK_ALIASES, createBulkRowParser, STAGING_COLUMNS } from './bulkRow.ts';
import type { BulkField, MatchKeys, StagingColumn } from './bulkRow.ts';
import { buildCompaniesUpsert, storeMatches } from './companyQueries.ts';
import type { CompanyMatch } from './companyQueries.ts';
import { getMatchablePostcode } from './nameMatching.ts';
import type { Holder } from './nameMatching.ts';

const MATCH_BATCH_SIZE = 10_000;

async function findMatchKeys(database: Queryable): Promise<MatchKeys> {
  const findDistinct = async (column: string, condition: string): Promise<Set<string>> => {
    const { rows } = await database.query<{ keys: string[] | null }>(
      `SELECT json_agg(DISTINCT ${column}) AS keys FROM carrier_details
       WHERE ${column} IS NOT NULL AND ${condition}`,
    );
    return new Set(rows[0]?.keys);
  };
  return {
    companyNumbers: await findDistinct('resolved_company_number', 'true'),
    postcodes: await findDistinct(
      'postcode',
      `resolved_company_number IS NULL AND business_type <> 'sole_trader'`,
    ),
  };
}

/** Only the current name counts: a previous name may since have passed to another company. */
const DECLARE_CANDIDATES_SQL = `
  DECLARE candidates CURSOR FOR
  SELECT id AS "carrierId", name, postcode, business_type AS "businessType", name_key AS "nameKey",
    single_candidates.company_number AS "companyNumber"
  FROM carrier_details
  JOIN (
    SELECT name_keys[1] AS name_key, postcode, min(company_number) AS company_number
    FROM staging
    GROUP BY name_keys[1], postcode
    HAVING min(company_number) = max(company_number)
  ) AS single_candidates USING (name_key, postcode)
  WHERE resolved_company_number IS NULL`;

/** Stores the matches by name and postcode, in batches to bound memory, and returns their count. */
async function storeNameMatches({ database, now }: IngestContext): Promise<number> {
  await database.query(DECLARE_CANDIDATES_SQL);
  let matchCount = 0;
  for (;;) {
    const { rows } = await database.query<CompanyMatch & Omit<Holder, 'id'>>(
      `FETCH ${MATCH_BATCH_SIZE} FROM candidates`,
    );
    if (rows.length === 0) break;
    const matches = rows.filter(getMatchablePostcode);
    await storeMatches(database, matches, now);
    matchCount += matches.length;
  }
  await database.query('CLOSE candidates');
  return matchCount;
}

/** An undated file (`$2` is false) may be older than a stored adverse status, so it keeps those. */
const STORE_STATUSES_SQL = buildCompaniesUpsert(`
  SELECT DISTINCT ON (company_number) company_number, name, previous_names, name_keys, status,
    raw_status, accounts_overdue, confirmation_statement_overdue, strike_off_proposed,
    incorporation_date, $1::timestamptz
  FROM staging
  WHERE company_number IN (
    SELECT resolved_company_number FROM carrier_details
    WHERE $2 OR (company_status = 'active' AND NOT company_strike_off_proposed) IS NOT FALSE
  )
  ORDER BY company_number, row_number DESC`);

async function storeStatuses({ database, sourceDate }: IngestContext): Promise<number> {
  const { rowCount } = await database.query(STORE_STATUSES_SQL, [
    new Date(sourceDate.date),
    sourceDate.kind === 'published',
  ]);
  return rowCount ?? 0;
}

/**
 * The monthly bulk file. It omits dissolved companies, but also new ones, so a company that is
 * absent keeps its stored status until `crossCheckCompanies` asks the API.
 */
export const companiesSource: SourceDefinition<BulkField, StagingColumn> = {
  aliases: BULK_ALIASES,
  requiredFields: [
    'name',
    'companyNumber',
    'postcode',
    'status',
    'accountsDueDate',
    'confirmationStatementDueDate',
  ],
  maxBytes: 6 * 1024 ** 3,
  stagingColumns: STAGING_COLUMNS,
  async createRowParser(context) {
    return createBulkRowParser(context, await findMatchKeys(context.database));
  },
  async applyStaging(context) {
    const matchedByName = await storeNameMatches(context);
    return { matchedByName, stored: await storeStatuses(context) };
  },
};
