import type { Queryable } from '../database/pool.ts';
import { buildLegalNameKey } from '../text/names.ts';
import type { CompanyRecord } from './apiResponses.ts';

export interface CompanyMatch {
  carrierId: string;
  nameKey: string;
  /** Null if there is no single candidate. */
  companyNumber: string | null;
}

/**
 * Returns an upsert of the rows that `selectSql` gives, in the order of the columns below.
 * An older status never replaces a newer one.
 */
export function buildCompaniesUpsert(selectSql: string): string {
  return `
    INSERT INTO companies (company_number, name, previous_names, name_keys, status, raw_status,
      accounts_overdue, confirmation_statement_overdue, strike_off_proposed, incorporation_date,
      fetched_at)
    ${selectSql}
    ON CONFLICT (company_number) DO UPDATE SET
      name = excluded.name, previous_names = excluded.previous_names,
      name_keys = excluded.name_keys, status = excluded.status, raw_status = excluded.raw_status,
      accounts_overdue = excluded.accounts_overdue,
      confirmation_statement_overdue = excluded.confirmation_statement_overdue,
      strike_off_proposed = excluded.strike_off_proposed,
      incorporation_date = excluded.incorporation_date, fetched_at = excluded.fetched_at
    WHERE companies.fetched_at <= excluded.fetched_at`;
}

export async function storeCompany(
  database: Queryable,
  company: CompanyRecord,
  fetchedAt: Date,
): Promise<void> {
  const sql = buildCompaniesUpsert('VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)');
  await database.query(sql, [
    company.companyNumber,
    company.name,
    company.previousNames,
    [company.name, ...company.previousNames].map(buildLegalNameKey),
    company.status,
    company.rawStatus,
    company.accountsOverdue,
    company.confirmationStatementOverdue,
    company.strikeOffProposed,
    company.incorporationDate,
    fetchedAt,
  ]);
}

export async function storeMissingCompany(
  database: Queryable,
  companyNumber: string,
  checkedAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO missing_companies (company_number, checked_at) VALUES ($1, $2)
     ON CONFLICT (company_number) DO UPDATE SET checked_at = excluded.checked_at`,
    [companyNumber, checkedAt],
  );
}

/** A stored match is kept while the holder's name is unchanged, so that a dissolution is seen. */
export async function storeMatches(
  database: Queryable,
  matches: CompanyMatch[],
  checkedAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO company_matches (carrier_id, name_key, company_number, checked_at)
     SELECT "carrierId", "nameKey", "companyNumber", $2
     FROM json_to_recordset($1) AS matches ("carrierId" text, "nameKey" text, "companyNumber" text)
     JOIN carriers ON carriers.id = "carrierId"
     ON CONFLICT (carrier_id) DO UPDATE SET name_key = excluded.name_key,
       company_number = excluded.company_number, checked_at = excluded.checked_at
     WHERE company_matches.company_number IS NULL OR company_matches.name_key <> excluded.name_key`,
    [JSON.stringify(matches), checkedAt],
  );
}

/** Returns a successful match of any age, or a failed one made after `cutoff`. */
export async function findValidMatch(
  database: Queryable,
  { carrierId, nameKey }: Omit<CompanyMatch, 'companyNumber'>,
  cutoff: Date,
): Promise<Pick<CompanyMatch, 'companyNumber'> | undefined> {
  const { rows } = await database.query<Pick<CompanyMatch, 'companyNumber'>>(
    `SELECT company_number AS "companyNumber" FROM company_matches
     WHERE carrier_id = $1 AND name_key = $2 AND (company_number IS NOT NULL OR checked_at > $3)`,
    [carrierId, nameKey, cutoff],
  );
  return rows[0];
}

/** Returns the latest outcome for `companyNumber`, if there is one after `cutoff`. */
export async function findRecentOutcome(
  database: Queryable,
  companyNumber: string,
  cutoff: Date,
): Promise<'found' | 'not_found' | undefined> {
  const { rows } = await database.query<{ outcome: 'found' | 'not_found' }>(
    `SELECT 'found' AS outcome, fetched_at AS checked_at FROM companies
     WHERE company_number = $1 AND fetched_at > $2
     UNION ALL
     SELECT 'not_found', checked_at FROM missing_companies
     WHERE company_number = $1 AND checked_at > $2
     ORDER BY checked_at DESC`,
    [companyNumber, cutoff],
  );
  return rows[0]?.outcome;
}

/** Returns those of `carrierIds` whose company number gave a 404 or whose name match failed. */
export async function findUnmatchedCarrierIds(
  database: Queryable,
  carrierIds: string[],
): Promise<Set<string>> {
  if (carrierIds.length === 0) return new Set();
  const { rows } = await database.query<{ id: string }>({
    name: 'find_unmatched_carrier_ids',
    text: `SELECT id FROM carrier_details
           WHERE id = ANY ($1) AND company_miss_checked_at IS NOT NULL`,
    values: [carrierIds],
  });
  return new Set(rows.map(({ id }) => id));
}
