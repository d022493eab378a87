import type { Queryable } from '../database/pool.ts';
import { findCarriers } from './carrierQueries.ts';
import type { Carrier, RegisterChange, RegStatus } from './schemas.ts';

const ENDED_STATUSES: RegStatus[] = ['lapsed', 'removed', 'revoked'];

const FIND_CHANGES_SQL = `
  SELECT carrier_id AS "carrierId",
    json_agg(
      json_build_object(
        'id', id::text, 'kind', kind, 'date', change_date,
        'previousValue', previous_value, 'newValue', new_value
      )
      ORDER BY change_date DESC, id DESC
    ) AS changes
  FROM carrier_changes
  WHERE carrier_id = ANY($1)
  GROUP BY carrier_id`;

/**
 * A registration that expires today is no successor, because England counts that day as expired.
 * Of several, the best is in the same nation, then upper tier, then the latest to expire.
 */
const FIND_SUCCESSOR_IDS_SQL = `
  SELECT ended.id AS "carrierId", successor.id AS "successorId"
  FROM carrier_details AS ended
  CROSS JOIN LATERAL (
    SELECT id
    FROM (
      SELECT id FROM carriers WHERE company_number = ended.resolved_company_number
      UNION ALL
      SELECT carrier_id FROM company_matches WHERE company_number = ended.resolved_company_number
    ) AS candidates
    JOIN carrier_details USING (id)
    WHERE resolved_company_number = ended.resolved_company_number
      AND get_registration_status(source_status, expiry_date, last_seen_date, $2, 0) = 'current'
    ORDER BY nation = ended.nation DESC, tier = 'upper' DESC, expiry_date DESC NULLS LAST, id
    LIMIT 1
  ) AS successor
  WHERE ended.id = ANY($1)`;

/** Returns the changes of each carrier that has any, newest first. */
export async function findRegisterChanges(
  database: Queryable,
  carrierIds: string[],
): Promise<Map<string, RegisterChange[]>> {
  const { rows } = await database.query<{ carrierId: string; changes: RegisterChange[] }>({
    name: 'find_register_changes',
    text: FIND_CHANGES_SQL,
    values: [carrierIds],
  });
  return new Map(rows.map(({ carrierId, changes }) => [carrierId, changes]));
}

/** Maps the id of each ended registration to one in force with the same company number. */
export async function findSuccessors(
  database: Queryable,
  carriers: Carrier[],
  today: string,
): Promise<Map<string, Carrier | undefined>> {
  const endedIds = carriers
    .filter(({ regStatus, companyNumber }) => companyNumber && ENDED_STATUSES.includes(regStatus))
    .map(({ id }) => id);
  if (endedIds.length === 0) return new Map();
  const { rows } = await database.query<{ carrierId: string; successorId: string }>({
    name: 'find_successor_ids',
    text: FIND_SUCCESSOR_IDS_SQL,
    values: [endedIds, today],
  });
  const successorIds = rows.map(({ successorId }) => successorId);
  const successors = await findCarriers(database, successorIds, today);
  const successorsById = new Map(successors.map((successor) => [successor.id, successor]));
  return new Map(rows.map((row) => [row.carrierId, successorsById.get(row.successorId)]));
}
