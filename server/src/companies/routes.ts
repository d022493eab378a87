import { LRUCache } from 'lru-cache';
import pMemoize from 'p-memoize';
import { ProblemError } from '../http/problems.ts';
import { defineRoute } from '../http/route.ts';
import type { Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { parseCompanyNumber } from '../text/companyNumbers.ts';
import { FILINGS_PAGE_SIZE } from './companiesHouseClient.ts';
import { describeFiling, describeFilingCategory } from './filingWording.ts';
import { listFilingsOperation } from './schemas.ts';
import type { FilingPage } from './schemas.ts';

const CACHE_TTL_MS = 5 * 60_000;
const CACHE_PAGE_COUNT = 1000;

async function fetchFilingPage(
  { companiesHouse }: Services,
  companyNumber: string,
  page: number,
): Promise<FilingPage> {
  const startIndex = (page - 1) * FILINGS_PAGE_SIZE;
  const result = await companiesHouse.listFilings(companyNumber, startIndex);
  // A company without filings gets a 200, so a 404 does not mean that there are none.
  if (result.outcome !== 'found') throw new ProblemError(503, 'Companies House is unavailable');

  const { items, total_count: totalCount } = result.value;
  return {
    filings: items.map((item, index) => ({
      id: item.transaction_id ?? `${companyNumber}-${startIndex + index}`,
      date: item.date,
      description: describeFiling(item),
      category: describeFilingCategory(item),
    })),
    totalCount,
    hasMore: items.length > 0 && startIndex + items.length < totalCount,
  };
}

export function createCompanyRoutes(services: Services): Route[] {
  // The cache keeps repeated requests from using up the API key's allowance. Errors are not cached.
  const getFilingPage = pMemoize(
    (companyNumber: string, page: number) => fetchFilingPage(services, companyNumber, page),
    {
      cache: new LRUCache<string, FilingPage>({ max: CACHE_PAGE_COUNT, ttl: CACHE_TTL_MS }),
      cacheKey: (parameters) => parameters.join('/'),
    },
  );

  return [
    defineRoute(listFilingsOperation, ({ params, query }) => {
      const companyNumber = parseCompanyNumber(params.companyNumber);
      if (companyNumber) return getFilingPage(companyNumber, query.page);
      throw new ProblemError(
        400,
        'Invalid path parameter "companyNumber": expected a number such as 01234567 or SC123456',
      );
    }),
  ];
}
