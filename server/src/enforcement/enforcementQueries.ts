import type { Queryable } from '../database/pool.ts';
import type { EnforcementAction, MatchBasis } from './schemas.ts';

interface ActionRow extends Omit<EnforcementAction, 'offence' | 'legislation'> {
  offences: string[];
  provisions: string[];
}

const ACTION_COLUMNS = `
  actions.id, offender_name AS "offenderName", address, action_date AS date,
  greatest(actions.type, details.type) AS type,
  actions.offences || details.offences AS offences,
  actions.legislation || details.legislation AS provisions,
  fine_gbp_pence::float8 AS "fineGbpPence", agency_function AS "agencyFunction"`;

/** The values of `match_basis` sort from the strongest to the weakest. */
const FIND_MATCHED_ACTIONS_SQL = `
  SELECT ${ACTION_COLUMNS}, carrier_id AS "carrierId", match_basis AS "matchBasis"
  FROM (
    SELECT carrier_id, action_id, min(match_basis COLLATE "C") AS match_basis
    FROM enforcement_matches
    WHERE carrier_id = ANY($1)
    GROUP BY carrier_id, action_id
  ) AS matches
  JOIN enforcement_actions AS actions ON actions.id = matches.action_id
  LEFT JOIN enforcement_details AS details ON details.action_id = actions.id
  ORDER BY action_date DESC, actions.id DESC`;

/** Of several linked registrations, the feed opens a listed one, and the latest to expire. */
const FIND_LATEST_ACTIONS_SQL = `
  SELECT ${ACTION_COLUMNS}, carrier_id AS "carrierId", match_basis AS "matchBasis"
  FROM (
    SELECT * FROM enforcement_actions
    WHERE is_listed AND name_key IS NOT NULL
    ORDER BY action_date DESC, id DESC
    LIMIT $1
  ) AS actions
  LEFT JOIN enforcement_details AS details ON details.action_id = actions.id
  LEFT JOIN LATERAL (
    SELECT carrier_id, match_basis
    FROM enforcement_matches
    JOIN carriers ON carriers.id = carrier_id
    WHERE action_id = actions.id AND match_basis <> 'name_only'
    ORDER BY last_seen_date DESC NULLS FIRST, expiry_date DESC NULLS LAST, carrier_id,
      match_basis COLLATE "C"
    LIMIT 1
  ) AS link ON true
  ORDER BY action_date DESC, actions.id DESC`;

/** The details repeat the file's legislation title with a section added: keep the longer line. */
function joinProvisions(provisions: string[]): string {
  return [...new Set(provisions)]
    .filter((title) => !provisions.some((provision) => provision.startsWith(`${title}, `)))
    .join('\n');
}

function mapAction({ offences, provisions, ...row }: ActionRow): EnforcementAction {
  return {
    ...row,
    carrierId: row.matchBasis === 'name_only' ? null : row.carrierId,
    offence: [...new Set(offences)].join('\n'),
    legislation: joinProvisions(provisions),
  };
}

/** Returns the linked actions and possible matches of each carrier that has any, newest first. */
export async function findMatchedActions(
  database: Queryable,
  carrierIds: string[],
): Promise<Map<string, EnforcementAction[]>> {
  const { rows } = await database.query<ActionRow & { carrierId: string; matchBasis: MatchBasis }>({
    name: 'find_matched_actions',
    text: FIND_MATCHED_ACTIONS_SQL,
    values: [carrierIds],
  });
  const actionsByCarrierId = new Map<string, EnforcementAction[]>();
  for (const row of rows) {
    const actions = actionsByCarrierId.get(row.carrierId) ?? [];
    actions.push(mapAction(row));
    actionsByCarrierId.set(row.carrierId, actions);
  }
  return actionsByCarrierId;
}

/** Returns the newest actions against organisations. People are never named. */
export async function findLatestEnforcement(
  database: Queryable,
  limit: number,
): Promise<EnforcementAction[]> {
  const { rows } = await database.query<ActionRow>({
    name: 'find_latest_enforcement',
    text: FIND_LATEST_ACTIONS_SQL,
    values: [limit],
  });
  return rows.map(mapAction);
}
