import { max, subDays, subMilliseconds } from 'date-fns';
import type { Queryable } from '../database/pool.ts';
import { findLoadedSources } from '../ingest/loadedSources.ts';
import { updateHolders } from './jobRequests.ts';
import type { JobCutoffs, JobServices } from './jobRequests.ts';
import type { Holder } from './nameMatching.ts';
import { getMissCutoff, STALE_HOLDERS_SQL } from './staleHolders.ts';

/** More than an hourly run can ask about at one request a second. */
const MAX_HOLDER_COUNT = 20_000;
/** Applies only while the monthly bulk file is missing or late. */
const STATUS_MAX_AGE_DAYS = 60;

/** The bulk file dates every company in it, so an earlier status has dropped out of the file. */
async function findStatusCutoff(database: Queryable, now: Date): Promise<Date> {
  const ageCutoff = subDays(now, STATUS_MAX_AGE_DAYS);
  const fileDate = (await findLoadedSources(database)).companies?.sourceDate.date;
  return fileDate ? max([ageCutoff, subMilliseconds(new Date(fileDate), 1)]) : ageCutoff;
}

/** Returns watched carriers first. A dissolved company that is restored returns in the bulk file. */
async function findStaleHolders(
  database: Queryable,
  { statusCutoff, missCutoff }: JobCutoffs,
): Promise<Holder[]> {
  const { rows } = await database.query<Holder>(
    `${STALE_HOLDERS_SQL} AND company_status IS DISTINCT FROM 'dissolved'
     ORDER BY EXISTS (SELECT FROM watchlist_entries WHERE carrier_id = carrier_details.id) DESC,
       random()
     LIMIT ${MAX_HOLDER_COUNT}`,
    [statusCutoff, missCutoff],
  );
  return rows;
}

/**
 * Asks the API about every registration that the bulk file does not settle. Each answer is stored
 * as it arrives, so a later run resumes where this one stopped.
 */
export async function crossCheckCompanies(
  services: JobServices,
  { signal }: { signal?: AbortSignal },
): Promise<void> {
  const { pool, clock, companiesHouse } = services;
  if (!companiesHouse.hasApiKey) return;

  const cutoffs = {
    statusCutoff: await findStatusCutoff(pool, clock.now()),
    missCutoff: getMissCutoff(clock.now()),
  };
  await updateHolders(services, await findStaleHolders(pool, cutoffs), cutoffs, signal);
}
