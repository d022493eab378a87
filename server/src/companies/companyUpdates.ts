import pMemoize from 'p-memoize';
import pg from 'pg';
import { runInTransaction } from '../database/pool.ts';
import type { Queryable } from '../database/pool.ts';
import type { Services } from '../services.ts';
import { buildLegalNameKey } from '../text/names.ts';
import type { LookupResult } from './companiesHouseClient.ts';
import {
  findRecentOutcome,
  findValidMatch,
  storeCompany,
  storeMatches,
  storeMissingCompany,
} from './companyQueries.ts';
import { getMatchablePostcode, searchCompanyNumber } from './nameMatching.ts';
import type { Holder } from './nameMatching.ts';

export type CompanyServices = Pick<Services, 'pool' | 'clock' | 'companiesHouse'>;
export type LookupOutcome = LookupResult<unknown>['outcome'];

const LOCK_NOT_AVAILABLE_SQLSTATE = '55P03';

/** Returns false if an ingest holds the rows, which it can for longer than a user waits. */
async function storeUnlessLocked(
  pool: pg.Pool,
  store: (database: Queryable) => Promise<void>,
): Promise<boolean> {
  try {
    await runInTransaction(pool, async (client) => {
      await client.query("SET LOCAL lock_timeout = '500ms'");
      await store(client);
    });
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE_SQLSTATE) {
      return false;
    }
    throw error;
  }
}

// Concurrent calls for one key share one run, from the read to the write. A call therefore either
// joins that run or reads what it stored, and a burst makes one upstream request.

/** Asks for the company's status and stores the answer, unless one is stored from after `cutoff`. */
export const updateCompanyStatus = pMemoize(
  async (
    { pool, clock, companiesHouse }: CompanyServices,
    companyNumber: string,
    cutoff: Date,
  ): Promise<LookupOutcome> => {
    const recentOutcome = await findRecentOutcome(pool, companyNumber, cutoff);
    if (recentOutcome) return recentOutcome;

    const result = await companiesHouse.getProfile(companyNumber);
    if (result.outcome === 'unavailable') return result.outcome;
    const isStored = await storeUnlessLocked(pool, (database) =>
      result.outcome === 'found'
        ? storeCompany(database, result.value, clock.now())
        : storeMissingCompany(database, companyNumber, clock.now()),
    );
    return isStored ? result.outcome : 'unavailable';
  },
  { cache: false, cacheKey: ([, companyNumber]) => companyNumber },
);

/** Matches by name and postcode and stores the outcome. A failure after `cutoff` is not retried. */
export const matchHolderByName = pMemoize(
  async (
    { pool, clock, companiesHouse }: CompanyServices,
    holder: Holder,
    cutoff: Date,
  ): Promise<LookupResult<string>> => {
    const postcode = getMatchablePostcode(holder);
    if (!postcode) return { outcome: 'not_found' };

    const matchKey = { carrierId: holder.id, nameKey: buildLegalNameKey(holder.name) };
    const storedMatch = await findValidMatch(pool, matchKey, cutoff);
    if (storedMatch?.companyNumber) return { outcome: 'found', value: storedMatch.companyNumber };
    if (storedMatch) return { outcome: 'not_found' };

    const result = await searchCompanyNumber(companiesHouse, holder.name, postcode);
    if (result.outcome === 'unavailable') return result;
    const companyNumber = result.outcome === 'found' ? result.value : null;
    const isStored = await storeUnlessLocked(pool, (database) =>
      storeMatches(database, [{ ...matchKey, companyNumber }], clock.now()),
    );
    return isStored ? result : { outcome: 'unavailable' };
  },
  { cache: false, cacheKey: ([, holder]) => holder.id },
);
