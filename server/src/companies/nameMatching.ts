import type { Carrier } from '../carriers/schemas.ts';
import { parseCompanyNumber } from '../text/companyNumbers.ts';
import { buildLegalNameKey, hasCorporateSuffix } from '../text/names.ts';
import { parsePostcode } from '../text/postcodes.ts';
import type { CompaniesHouseClient, LookupResult } from './companiesHouseClient.ts';

export type Holder = Pick<Carrier, 'id' | 'name' | 'postcode' | 'businessType' | 'companyNumber'>;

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

/** Finds the number of the only company with this legal name and registered office postcode. */
export async function searchCompanyNumber(
  companiesHouse: CompaniesHouseClient,
  name: string,
  postcode: string,
): Promise<LookupResult<string>> {
  const result = await companiesHouse.searchCompanies(buildSearchWords(name), postcode);
  if (result.outcome !== 'found') return result;

  const { hits, items } = result.value;
  const nameKey = buildLegalNameKey(name);
  const [candidate, secondCandidate] = items.filter(
    (item) =>
      buildLegalNameKey(item.company_name) === nameKey &&
      parsePostcode(item.registered_office_address?.postal_code ?? '') === postcode,
  );
  // A later page could hold a second candidate.
  const isExhaustive = items.length >= hits;
  const companyNumber = candidate && parseCompanyNumber(candidate.company_number);
  if (!companyNumber || secondCandidate || !isExhaustive) return { outcome: 'not_found' };
  return { outcome: 'found', value: companyNumber };
}
