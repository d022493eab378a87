/*
 * Each rule is a query over `watched`, which holds each watched carrier once, with its status today.
 * It returns these columns, where `facts` follows AlertFacts:
 *
 *   carrier_id, kind, deduplication_key, facts, first_seen_at
 *
 * A row with a first_seen_at alerts only the devices that saved the carrier before that time.
 * The rules read the present state, so a fact that has stopped being true raises nothing.
 */

/** `watched` applies the longest lead time, and createAlerts applies each device's own. */
const EXPIRY_SOON_SQL = `
  SELECT id, 'expiry_soon', expiry_key, jsonb_build_object('expiryDate', expiry_date),
    NULL::timestamptz
  FROM watched
  WHERE status = 'expiring'`;

/** A source's status column can report a lapse with no expiry date, or with a future one. */
const LAPSED_SQL = `
  SELECT id, 'lapsed', coalesce(expiry_key, 'no_expiry_date'),
    jsonb_build_object(
      'expiryDate', CASE WHEN expiry_date <= today THEN expiry_date END,
      'sourceDate', sources.source_date),
    NULL
  FROM watched
  JOIN parameters ON true
  LEFT JOIN sources ON sources.source = watched.nation
  WHERE status = 'lapsed'`;

const RENEWED_SQL = `
  SELECT watched.id, 'renewed', expiry_key, jsonb_build_object('expiryDate', expiry_date),
    max(changes.recorded_at)
  FROM watched
  JOIN carrier_changes AS changes
    ON changes.carrier_id = watched.id AND changes.kind = 'renewed' AND new_value = expiry_key
  WHERE status IN ('current', 'expiring')
  GROUP BY watched.id, expiry_key, expiry_date`;

/** A row that was already revoked when it was first seen has no change. */
const REMOVED_SQL = `
  SELECT id, 'removed',
    coalesce(
      (SELECT max(changes.id)::text FROM carrier_changes AS changes
       WHERE changes.carrier_id = watched.id AND changes.kind = watched.status),
      'no_change'),
    jsonb_build_object('lastSeenDate', last_seen_date, 'isRevoked', status = 'revoked'),
    NULL
  FROM watched
  WHERE status IN ('removed', 'revoked')`;

/**
 * A strike-off proposal or an administration is often reversed, so it raises nothing unless it is
 * fresh. A dissolution or a liquidation alerts at any age.
 */
export const COMPANY_RULE_SQL = `
  SELECT id,
    CASE company_status WHEN 'dissolved' THEN 'company_dissolved' ELSE 'company_at_risk' END,
    resolved_company_number || ':' || coalesce(nullif(company_status, 'active'), 'strike_off'),
    jsonb_build_object(
      'companyName', company_name,
      'companyNameDiffers', company_name_differs,
      'companyState', nullif(company_status, 'dissolved')),
    NULL::timestamptz
  FROM watched
  JOIN parameters ON true
  WHERE (company_status <> 'active' OR company_strike_off_proposed)
    AND (company_fetched_at >= min_company_fetched_at
      OR company_status IN ('dissolved', 'liquidation'))`;

/**
 * A corrected address gives an action a new id, so the key is the action's date. The correction
 * also inherits the first_seen_at of the unlisted action that it replaces.
 */
const NEW_ENFORCEMENT_SQL = `
  SELECT linked.carrier_id, 'new_enforcement', to_char(linked.action_date, 'YYYY-MM-DD'),
    jsonb_build_object(
      'enforcementType', max(linked.type::enforcement_type),
      'enforcementDate', linked.action_date),
    min(least(linked.first_seen_at, replaced.first_seen_at))
  FROM linked_enforcement AS linked
  JOIN watched ON watched.id = linked.carrier_id
  JOIN enforcement_actions AS actions ON actions.id = linked.action_id
  LEFT JOIN enforcement_actions AS replaced
    ON replaced.name_key = actions.name_key
    AND replaced.action_date = actions.action_date
    AND NOT replaced.is_listed
  WHERE NOT linked.is_first_load
  GROUP BY linked.carrier_id, linked.action_date
  HAVING bool_or(replaced.is_first_load) IS NOT TRUE`;

/** The rules that need no answer from Companies House. */
export const REGISTER_RULES_SQL = [
  EXPIRY_SOON_SQL,
  LAPSED_SQL,
  RENEWED_SQL,
  REMOVED_SQL,
  NEW_ENFORCEMENT_SQL,
].join(' UNION ALL ');
