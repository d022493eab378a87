import type { Queryable } from '../database/pool.ts';

/** Two ingests cannot see each other's rows, so the second waits for the first to commit. */
const LOCK_SQL = 'LOCK TABLE enforcement_links IN SHARE ROW EXCLUSIVE MODE';

/** The company numbers decide where both are known: a renamed company is the same holder. */
const DELETE_FORMER_HOLDERS_SQL = `
  DELETE FROM enforcement_links AS links
  USING carriers
  WHERE carriers.id = links.carrier_id
    AND coalesce(
      carriers.company_number <> links.company_number, carriers.name_key <> links.name_key
    )`;

const INSERT_LINKS_SQL = `
  INSERT INTO enforcement_links (carrier_id, name_key, postcode, company_number)
  SELECT id, name_key, postcode, company_number
  FROM carriers
  WHERE (name_key, postcode) IN (SELECT name_key, postcode FROM enforcement_actions)
  ON CONFLICT (carrier_id, name_key, postcode) DO UPDATE
    SET company_number = excluded.company_number
    WHERE enforcement_links.company_number IS NULL AND excluded.company_number IS NOT NULL`;

/** Call it at the end of each transaction that changes `carriers` or `enforcement_actions`. */
export async function refreshEnforcementLinks(transaction: Queryable): Promise<void> {
  await transaction.query(LOCK_SQL);
  await transaction.query(DELETE_FORMER_HOLDERS_SQL);
  await transaction.query(INSERT_LINKS_SQL);
}
