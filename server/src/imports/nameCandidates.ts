import type { Queryable } from '../database/pool.ts';
import { searchNames } from '../search/nameSearch.ts';
import type { NameSearchResult } from '../search/nameSearch.ts';
import { splitSearchWords } from '../search/searchWords.ts';
import { splitBusinessName } from '../text/names.ts';
import { parsePostcode } from '../text/postcodes.ts';
import type { ImportInput } from './schemas.ts';

const MAX_CANDIDATE_COUNT = 5;
/** Correcting a name costs about ten lookups, so one list gets this many corrections. */
const MAX_CORRECTED_NAME_COUNT = 500;

/** Finds a firm at its postcode, however many namesakes it has elsewhere. */
const FIND_AT_POSTCODES_SQL = `
  SELECT ARRAY(
    SELECT id FROM carriers
    WHERE (last_seen_date IS NULL) = ANY ('{true,false}') AND postcode = typed.postcode
      AND EXISTS (
        SELECT FROM unnest(search_names) AS search_name
        WHERE starts_with(replace(search_name, ' ', ''), typed.name_key)
      )
    LIMIT ${MAX_CANDIDATE_COUNT}
  ) AS ids
  FROM unnest($1::text[], $2::text[]) AS typed (postcode, name_key)`;

function selectCandidateIds({ matches }: NameSearchResult): string[] {
  const exactMatches = matches.filter((match) => match.isExact);
  return (exactMatches.length > 0 ? exactMatches : matches).map((match) => match.carrierId);
}

/** Returns, for each row, the ids of the carriers that its name may mean, likeliest first. */
export async function findNameCandidates(
  database: Queryable,
  inputs: ImportInput[],
): Promise<string[][]> {
  const names = inputs.map(({ name }) => splitBusinessName(name ?? '').legalName);
  const scope = { nation: null, limit: MAX_CANDIDATE_COUNT };
  const [{ rows: localRows }, results] = await Promise.all([
    database.query<{ ids: string[] }>(FIND_AT_POSTCODES_SQL, [
      inputs.map(({ name, postcode }) => (name && postcode ? parsePostcode(postcode) : null)),
      names.map((name) => splitSearchWords(name).join('')),
    ]),
    searchNames(database, names, { ...scope, maxNearMatchCount: MAX_CORRECTED_NAME_COUNT }),
  ]);
  return results.map((result, index) => [
    ...new Set([...(localRows[index]?.ids ?? []), ...selectCandidateIds(result)]),
  ]);
}
