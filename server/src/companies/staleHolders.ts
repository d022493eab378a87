import { subDays } from 'date-fns';

const MISS_MAX_AGE_DAYS = 30;

/**
 * Selects the holders whose company is due for a lookup. `$1` is the status cutoff and `$2` the
 * miss cutoff. The result includes holders that may be people, which `updateHolders` skips.
 */
export const STALE_HOLDERS_SQL = `
  SELECT id, name, postcode, business_type AS "businessType",
    resolved_company_number AS "companyNumber"
  FROM carrier_details
  WHERE (resolved_company_number IS NOT NULL
      OR (postcode IS NOT NULL AND business_type <> 'sole_trader'))
    AND coalesce(company_fetched_at, '-infinity') <= $1
    AND coalesce(company_miss_checked_at, '-infinity')
      <= CASE WHEN company_fetched_at IS NULL THEN $2::timestamptz ELSE $1 END`;

export function getMissCutoff(now: Date): Date {
  return subDays(now, MISS_MAX_AGE_DAYS);
}
