import { subMilliseconds } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { refreshCompanies } from '../companies/refreshCompanies.ts';
import type { Queryable } from '../database/pool.ts';
import { refreshDueEntitlements } from '../devices/entitlements.ts';
import type { Services } from '../services.ts';
import { COMPANY_RULE_SQL, REGISTER_RULES_SQL } from './alertRules.ts';
import { createAlerts } from './createAlerts.ts';
import { deliverPushes } from './deliverPushes.ts';
import type { PushCounts } from './deliverPushes.ts';

const COMPANY_STATUS_MAX_AGE_MS = millisecondsInDay;

interface RecheckSummary extends PushCounts {
  /** The distinct carriers on Pro watchlists. */
  carrierCount: number;
  alertCount: number;
}

async function findWatchedCarrierIds(database: Queryable): Promise<string[]> {
  const { rows } = await database.query<{ carrierId: string }>(
    `SELECT DISTINCT carrier_id AS "carrierId"
     FROM watchlist_entries JOIN devices USING (install_id)
     WHERE is_pro`,
  );
  return rows.map((row) => row.carrierId);
}

/**
 * Re-checks every Pro watchlist, creates alerts and sends pushes. It is safe to repeat or to run
 * twice at once. The company lookups are the only slow step: register and enforcement alerts
 * reach the inbox before them, and `signal` ends them.
 */
export async function runRecheck(
  services: Services,
  { signal }: { signal?: AbortSignal } = {},
): Promise<RecheckSummary> {
  // Taken before the lookups, so that a status they accept as fresh is still accepted after them.
  const minCompanyFetchedAt = subMilliseconds(services.clock.now(), COMPANY_STATUS_MAX_AGE_MS);

  await refreshDueEntitlements(services);
  const registerAlertCount = await createAlerts(services, REGISTER_RULES_SQL, minCompanyFetchedAt);
  const carrierIds = await findWatchedCarrierIds(services.pool);
  await refreshCompanies(services, carrierIds, { maxAgeMs: COMPANY_STATUS_MAX_AGE_MS, signal });
  const companyAlertCount = await createAlerts(services, COMPANY_RULE_SQL, minCompanyFetchedAt);
  const pushCounts = await deliverPushes(services);
  const alertCount = registerAlertCount + companyAlertCount;
  return { carrierCount: carrierIds.length, alertCount, ...pushCounts };
}
