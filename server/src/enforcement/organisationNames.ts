import { hasCorporateSuffix } from '../text/names.ts';

const PUBLIC_BODY_PATTERNS = [
  /\b(borough|city|county|district|parish|town) council$/i,
  /^(the )?(london|royal) borough of /i,
  /\bnhs (foundation )?trust$/i,
];
/** "Jane Doe, director of Acme Ltd" ends in a legal form but names a person. */
const PERSONAL_ROLE = /.\b(director of|partner of|owner of|employee of|c\/o)\b/i;

/** Tests whether `legalName` can only be the name of a corporate body, never of a person. */
export function isOrganisationName(legalName: string): boolean {
  if (PERSONAL_ROLE.test(legalName)) return false;
  return (
    hasCorporateSuffix(legalName) || PUBLIC_BODY_PATTERNS.some((pattern) => pattern.test(legalName))
  );
}
