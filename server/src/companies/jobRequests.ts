import { max } from 'date-fns';
import { runExclusively } from '../database/runExclusively.ts';
import type { Services } from '../services.ts';
import type { CompaniesHouseClient } from './companiesHouseClient.ts';
import { matchHolderByName, updateCompanyStatus } from './companyUpdates.ts';
import type { CompanyServices, LookupOutcome } from './companyUpdates.ts';
import { getMatchablePostcode } from './nameMatching.ts';
import type { Holder } from './nameMatching.ts';

/** A job treats this many consecutive failures as an outage, and leaves the rest to its next run. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 10;

export type JobServices = CompanyServices & Pick<Services, 'logger'>;

export interface JobCutoffs {
  /** A status from this time or earlier is stale. */
  statusCutoff: Date;
  /** A 404 or a failed name match from this time or earlier is retried. */
  missCutoff: Date;
}

/** Returns a client whose profile and search requests each end with the jobs' interval. */
function createThrottledClient(client: CompaniesHouseClient): CompaniesHouseClient {
  const waitForInterval = (): Promise<void> => client.waitForJobInterval();
  return {
    ...client,
    getProfile: (...args) => client.getProfile(...args).finally(waitForInterval),
    searchCompanies: (...args) => client.searchCompanies(...args).finally(waitForInterval),
  };
}

/**
 * Runs `lookUp` with a throttled client under one database lock, so that the jobs of all processes
 * together make at most one request a second. Returns null if `signal` has aborted.
 */
async function runRateLimited<Result>(
  { pool, clock, companiesHouse }: CompanyServices,
  lookUp: (throttledServices: CompanyServices) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result | null> {
  await companiesHouse.waitForAllowance(signal);
  if (signal?.aborted) return null;
  return runExclusively(pool, 'companies_house_job_request', () =>
    lookUp({ pool, clock, companiesHouse: createThrottledClient(companiesHouse) }),
  );
}

/**
 * Updates each holder's company, asking once for each number, until an abort or an outage. Pass
 * `holders` in random order: in a fixed one, those that always fail would stop every run at its start.
 */
export async function updateHolders(
  services: JobServices,
  holders: Holder[],
  { statusCutoff, missCutoff }: JobCutoffs,
  signal?: AbortSignal,
): Promise<void> {
  const requestedNumbers = new Set<string>();

  async function updateNumber(companyNumber: string): Promise<LookupOutcome | null> {
    if (requestedNumbers.has(companyNumber)) return null;
    requestedNumbers.add(companyNumber);
    const cutoff = max([statusCutoff, missCutoff]);
    return runRateLimited(
      services,
      (throttledServices) => updateCompanyStatus(throttledServices, companyNumber, cutoff),
      signal,
    );
  }

  /** Returns null if it made no request. */
  async function updateHolder(holder: Holder): Promise<LookupOutcome | null> {
    if (holder.companyNumber) return updateNumber(holder.companyNumber);
    if (!getMatchablePostcode(holder)) return null;
    const match = await runRateLimited(
      services,
      (throttledServices) => matchHolderByName(throttledServices, holder, missCutoff),
      signal,
    );
    return match?.outcome === 'found' ? updateNumber(match.value) : (match?.outcome ?? null);
  }

  let failureCount = 0;
  for (const holder of holders) {
    const outcome = await updateHolder(holder);
    if (signal?.aborted) return;
    if (outcome) failureCount = outcome === 'unavailable' ? failureCount + 1 : 0;
    if (failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
      services.logger.warn({ failureCount }, 'Companies House is unavailable: lookups postponed');
      return;
    }
  }
}
