import type { Carrier } from '../carriers/schemas.ts';
import { parseCompanyNumber } from '../text/companyNumbers.ts';
import { buildLegalNameKey, hasCorporateSuffix } from '../text/names.ts';
import { parsePostcode } from '../text/postcodes.ts';
import type { SearchResponse } from './apiResponses.ts';
import type { CompaniesHouseClient, LookupResult } from './companiesHouseClient.ts';

export type Holder = Pick<Carrier, 'id' | 'name' | 'postcode' | 'businessType' | 'companyNumber'>;

type SearchItem = SearchResponse['items'][number];

const CLOSED_STATUSES = ['dissolved', 'converted-closed', 'closed', 'removed'];
/** Words that two spellings of one legal name need not share. */
const VARIABLE_WORD =
  /^(the|and|company|ltd|limited|cyf|cyfyngedig|plc|public|llp|liability|partnership|cic|community|interest)$/i;

/**
 * Returns the postcode under which `holder` may be matched by name. Returns null if it has no UK
 * postcode or may be a person, who must never inherit the status of a company with their name.
 */
export function getMatchablePostcode({
  name,
  postcode,
  businessType,
}: Omit<Holder, 'id'>): string | null {
  const isCorporate =
    businessType === 'company' || (businessType !== 'sole_trader' && hasCorporateSuffix(name));
  return isCorporate && postcode ? parsePostcode(postcode) : null;
}

/** The search requires every word, so it omits initials, punctuated words and legal forms. */
function buildSearchWords(name: string): string {
  const words = name.split(/\s+/).filter((word) => !VARIABLE_WORD.test(word));
  const plainWords = words.filter((word) => /^[a-z\d]{3,}$/i.test(word));
  return plainWords.join(' ') || words.join(' ') || name;
}

/** Such a company no longer reserves its name, so another may have taken it. */
function isClosed({ company_status: status }: SearchItem): boolean {
  return CLOSED_STATUSES.includes(status ?? '');
}

/** Finds every company with this legal name. A result that may be incomplete is `not_found`. */
async function searchNamesakes(
  companiesHouse: CompaniesHouseClient,
  name: string,
  postcode?: string,
): Promise<LookupResult<SearchItem[]>> {
  const result = await companiesHouse.searchCompanies(buildSearchWords(name), postcode);
  if (result.outcome !== 'found') return result;

  const { hits, items } = result.value;
  if (items.length < hits) return { outcome: 'not_found' };
  const nameKey = buildLegalNameKey(name);
  const namesakes = items.filter((item) => buildLegalNameKey(item.company_name) === nameKey);
  return { outcome: 'found', value: namesakes };
}

/**
 * Finds the number of the only company with this legal name and registered office postcode. A closed
 * company is not matched while a live one has the name, because the holder may be the live one.
 */
export async function searchCompanyNumber(
  companiesHouse: CompaniesHouseClient,
  name: string,
  postcode: string,
): Promise<LookupResult<string>> {
  const localResult = await searchNamesakes(companiesHouse, name, postcode);
  if (localResult.outcome !== 'found') return localResult;

  const [candidate, secondCandidate] = localResult.value.filter(
    (item) => parsePostcode(item.registered_office_address?.postal_code ?? '') === postcode,
  );
  const companyNumber = candidate && parseCompanyNumber(candidate.company_number);
  if (!companyNumber || secondCandidate) return { outcome: 'not_found' };

  if (isClosed(candidate)) {
    const nationalResult = await searchNamesakes(companiesHouse, name);
    if (nationalResult.outcome !== 'found') return nationalResult;
    if (!nationalResult.value.every(isClosed)) return { outcome: 'not_found' };
  }
  return { outcome: 'found', value: companyNumber };
}
