import type { Carrier } from '../carriers/schemas.ts';
import { findPrefixedNumber } from '../search/numberQuery.ts';
import { splitSearchWords } from '../search/searchWords.ts';
import { buildLegalNameKey, hasCorporateSuffix, splitBusinessName } from '../text/names.ts';
import { parsePostcode } from '../text/postcodes.ts';
import { buildNumberKey } from '../text/registrationNumbers.ts';
import { compareNames } from './nameComparison.ts';
import type { ImportInput, ImportRow } from './schemas.ts';

type MatchDecision = Pick<ImportRow, 'matchStatus' | 'candidates'>;

function decideAmong(confirmed: Carrier[], candidates: Carrier[]): MatchDecision {
  if (confirmed.length === 1) return { matchStatus: 'matched', candidates: confirmed };
  if (candidates.length === 0) return { matchStatus: 'not_found', candidates };
  return { matchStatus: 'ambiguous', candidates };
}

function checkNameAgrees(typedName: string, carrier: Carrier): boolean {
  return ['same', 'shortened'].includes(compareNames(typedName, carrier));
}

function filterByPostcode(carriers: Carrier[], typedPostcode: string | null): Carrier[] {
  const postcode = parsePostcode(typedPostcode ?? '');
  return carriers.filter((carrier) => postcode !== null && carrier.postcode === postcode);
}

/** Bare digits confirm nothing: several series use them, and spreadsheets drop leading zeros. */
function checkNumberIsComplete(typedNumber: string, carrier: Carrier): boolean {
  const numberText = findPrefixedNumber(typedNumber)?.text ?? typedNumber;
  return buildNumberKey(numberText) === buildNumberKey(carrier.regNumber);
}

/** Decides a row from the holders of its number. Returns null if none of them can be the firm. */
export function decideByNumber(input: ImportInput, holders: Carrier[]): MatchDecision | null {
  const { name, regNumber, postcode } = input;
  const candidates = holders.filter(
    (holder) => !name || compareNames(name, holder) !== 'different',
  );
  if (candidates.length === 0) return null;
  const confirmed = candidates.filter((holder) =>
    name ? checkNameAgrees(name, holder) : checkNumberIsComplete(regNumber ?? '', holder),
  );
  return decideAmong(
    confirmed.length > 1 ? filterByPostcode(confirmed, postcode) : confirmed,
    candidates,
  );
}

/** Only a company's legal name is unique. An unregistered namesake can share any other name. */
function checkIsCompanyName(typedName: string, carrier: Carrier): boolean {
  if (!hasCorporateSuffix(carrier.name)) return false;
  const { legalName } = splitBusinessName(typedName);
  return hasCorporateSuffix(legalName)
    ? buildLegalNameKey(legalName) === buildLegalNameKey(carrier.name)
    : splitSearchWords(legalName).join('') === splitSearchWords(carrier.name).join('');
}

/** Decides a row that its number did not decide, from the carriers that its name finds. */
export function decideByName(
  { name, regNumber, postcode }: ImportInput,
  [holder]: Carrier[],
  namedCarriers: Carrier[],
): MatchDecision {
  if (holder) return { matchStatus: 'name_mismatch', candidates: [holder, ...namedCarriers] };
  // A number that no register lists casts doubt on the whole row.
  if (regNumber || !name) return decideAmong([], namedCarriers);
  if (postcode) {
    const localCarriers = filterByPostcode(namedCarriers, postcode);
    const confirmed = localCarriers.filter((carrier) => checkNameAgrees(name, carrier));
    return decideAmong(confirmed, namedCarriers);
  }
  const namesakes = namedCarriers.filter((carrier) => compareNames(name, carrier) === 'same');
  const isUnique = namesakes.length === 1;
  const confirmed = namesakes.filter((carrier) => isUnique && checkIsCompanyName(name, carrier));
  return decideAmong(confirmed, namedCarriers);
}
