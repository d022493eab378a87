import { findCarriers } from '../carriers/carrierQueries.ts';
import { getToday } from '../clock.ts';
import type { Queryable } from '../database/pool.ts';
import { findLoadedSources, getRegisterDates } from '../ingest/loadedSources.ts';
import { NATIONS } from '../ingest/schemas.ts';
import type { Nation } from '../ingest/schemas.ts';
import type { Services } from '../services.ts';
import { searchNames } from './nameSearch.ts';
import { parseNumberQuery, parseUnlistedNumber } from './numberQuery.ts';
import { searchNumbers } from './numberSearch.ts';
import { parsePostcodePrefix, searchPostcode } from './postcodeSearch.ts';
import { PAGE_SIZE } from './schemas.ts';
import type { QueryType, SearchPage } from './schemas.ts';
import type { SearchScope } from './searchScope.ts';

interface SearchRequest {
  text: string;
  nation: Nation | null;
  page: number;
}

interface SearchHits {
  queryType: QueryType;
  carrierIds: string[];
  isNearMatch: boolean;
}

/** Searches `text` as a postcode or a number. The type is `name` if it is neither. */
async function searchIdentifiers(
  database: Queryable,
  text: string,
  scope: SearchScope,
): Promise<Omit<SearchHits, 'isNearMatch'>> {
  const postcodePrefix = parsePostcodePrefix(text);
  if (postcodePrefix) {
    const carrierIds = await searchPostcode(database, postcodePrefix, scope);
    if (carrierIds.length > 0) return { queryType: 'postcode', carrierIds };
  }
  const knownNumber = parseNumberQuery(text);
  const numberQuery = knownNumber ?? parseUnlistedNumber(text);
  const [carrierIds = []] = numberQuery
    ? await searchNumbers(database, [numberQuery], scope.nation)
    : [];
  if (knownNumber || carrierIds.length > 0) return { queryType: 'number', carrierIds };
  return { queryType: postcodePrefix ? 'postcode' : 'name', carrierIds };
}

async function findHits(
  database: Queryable,
  text: string,
  scope: SearchScope,
): Promise<SearchHits> {
  const identifierHits = {
    ...(await searchIdentifiers(database, text, scope)),
    isNearMatch: false,
  };
  if (identifierHits.carrierIds.length > 0) return identifierHits;

  const maxNearMatchCount = identifierHits.queryType === 'name' ? 1 : 0;
  const [result] = await searchNames(database, [text], { ...scope, maxNearMatchCount });
  if (!result?.matches.length) return identifierHits;
  const carrierIds = result.matches.map((match) => match.carrierId);
  return { queryType: 'name', carrierIds, isNearMatch: result.isNearMatch };
}

export async function searchCarriers(
  { pool, clock }: Pick<Services, 'pool' | 'clock'>,
  { text, nation, page }: SearchRequest,
): Promise<SearchPage> {
  const endIndex = page * PAGE_SIZE;
  const [sources, { queryType, carrierIds, isNearMatch }] = await Promise.all([
    findLoadedSources(pool),
    findHits(pool, text, { nation, limit: endIndex + 1 }),
  ]);
  const pageIds = carrierIds.slice(endIndex - PAGE_SIZE, endIndex);
  return {
    queryType,
    results: await findCarriers(pool, pageIds, getToday(clock)),
    hasMore: carrierIds.length > endIndex,
    isNearMatch,
    ...getRegisterDates(sources, nation ? [nation] : NATIONS),
  };
}
