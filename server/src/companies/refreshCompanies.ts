import { subMilliseconds } from 'date-fns';
import { updateHolders } from './jobRequests.ts';
import type { JobServices } from './jobRequests.ts';
import type { Holder } from './nameMatching.ts';
import { getMissCutoff, STALE_HOLDERS_SQL } from './staleHolders.ts';

/** Looks up the carriers' companies whose status is older than `maxAgeMs`. */
export async function refreshCompanies(
  services: JobServices,
  carrierIds: string[],
  { maxAgeMs, signal }: { maxAgeMs: number; signal?: AbortSignal },
): Promise<void> {
  const { pool, clock, companiesHouse } = services;
  if (!companiesHouse.hasApiKey) return;

  const statusCutoff = subMilliseconds(clock.now(), maxAgeMs);
  const missCutoff = getMissCutoff(clock.now());
  const { rows } = await pool.query<Holder>(
    `${STALE_HOLDERS_SQL} AND id IN (SELECT unnest($3::text[])) ORDER BY random()`,
    [statusCutoff, missCutoff, [...new Set(carrierIds)]],
  );
  await updateHolders(services, rows, { statusCutoff, missCutoff }, signal);
}
