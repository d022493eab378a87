import { MAX_NUMBER_KEY_LENGTH } from '../../carriers/schemas.ts';
import type { BusinessType, Tier } from '../../carriers/schemas.ts';
import { buildSearchNames } from '../../search/searchWords.ts';
import { parseCompanyNumber } from '../../text/companyNumbers.ts';
import { buildLegalNameKey, hasCorporateSuffix, splitBusinessName } from '../../text/names.ts';
import { parsePostcode } from '../../text/postcodes.ts';
import {
  buildCarrierId,
  buildNumberKey,
  extractNumberDigits,
} from '../../text/registrationNumbers.ts';
import { InvalidValueError } from '../rejections.ts';
import type { Nation } from '../schemas.ts';
import type { IngestContext, SourceRow, StagingValue } from '../sourceDefinition.ts';
import {
  getNumberTier,
  parseActivities,
  parseBusinessType,
  parseStatus,
  parseTier,
} from './registerLabels.ts';

/** Names feed B-tree indexes, whose entries have a size limit. */
const MAX_NAME_LENGTH = 300;
const MAX_ADDRESS_LENGTH = 500;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const NO_EXPIRY_LABEL = /^(n\/?a|none|null|-+|never|indefinite|no expiry( date)?)$/i;
const PROFESSIONAL_COLLECTOR_END_DATE = '2027-04-01';
const NORTHERN_IRISH_PREFIXES = { upper: 'ROC UT', lower: 'ROC LT' };

export const REGISTER_ALIASES = {
  regNumber: ['Registration Number', 'Registration No', 'Reg Number', 'Reg No', 'Licence Number'],
  name: ['Business Name', 'Company Name', 'Organisation Name', 'Holder Name', 'Name'],
  tradingName: ['Trading Name', 'Trading As'],
  address: ['Address', 'Business Address'],
  postcode: ['Postcode'],
  tier: ['Registration Tier', 'Tier'],
  activities: ['Registration Type', 'Activities', 'Activity'],
  businessType: ['Applicant Type', 'Business Type'],
  expiryDate: ['Expiry Date', 'Date of Expiry', 'Expiry', 'Expires'],
  companyNumber: ['Company Number', 'Company Registration Number', 'Company No'],
  status: ['Status', 'Registration Status'],
};
export type RegisterField = keyof typeof REGISTER_ALIASES;
type RegisterRow = SourceRow<RegisterField>;

/** The columns of `carriers` that a file sets. */
export const REGISTER_COLUMNS = {
  id: 'text COLLATE "C"',
  reg_number: 'text',
  number_digits: 'text COLLATE "C"',
  name: 'text',
  name_key: 'text COLLATE "C"',
  trading_name: 'text',
  search_names: 'text[] COLLATE "C"',
  address: 'text',
  postcode: 'text COLLATE "C"',
  business_type: 'text',
  tier: 'text',
  activities: 'text[]',
  expiry_date: 'date',
  company_number: 'text COLLATE "C"',
  source_status: 'text',
};
export type RegisterColumn = keyof typeof REGISTER_COLUMNS;

/** Northern Ireland's two series may overlap, so bare digits need their tier to be unique. */
function completeRegNumber(nation: Nation, regNumber: string, tier: Tier): string {
  const needsPrefix = nation === 'NI' && tier !== 'unknown' && /^\d+$/.test(regNumber);
  return needsPrefix ? `${NORTHERN_IRISH_PREFIXES[tier]} ${regNumber}` : regNumber;
}

function isRegNumber(text: string): boolean {
  return /\d/.test(text) && text.length <= MAX_NUMBER_KEY_LENGTH && !SCIENTIFIC_NOTATION.test(text);
}

function validateIdentity({ regNumber, name, tradingName }: RegisterRow): void {
  if (!isRegNumber(regNumber)) {
    throw new InvalidValueError('regNumber', regNumber, 'a registration number');
  }
  if (!/[\p{L}\p{N}]/u.test(name)) throw new InvalidValueError('name', name, 'a business name');
  const expected = `at most ${MAX_NAME_LENGTH} characters`;
  if (name.length > MAX_NAME_LENGTH) throw new InvalidValueError('name', name, expected);
  if (tradingName.length > MAX_NAME_LENGTH) {
    throw new InvalidValueError('tradingName', tradingName, expected);
  }
}

/** The number's prefix stands in for a blank label only: an unknown label may contradict it. */
function resolveTier({ tier, activities, regNumber }: RegisterRow): Tier {
  if (tier !== '') return parseTier(tier);
  const numberTier = getNumberTier(buildNumberKey(regNumber));
  // Scotland has no tiers, but names its own-waste class as an activity.
  return numberTier === 'unknown' ? parseTier(activities) : numberTier;
}

function resolveBusinessType(label: string, legalName: string): BusinessType {
  const businessType = parseBusinessType(label);
  return businessType === 'unknown' && hasCorporateSuffix(legalName) ? 'company' : businessType;
}

/** Scotland's professional collector class ends on one date, whatever a row's own expiry date. */
function capExpiryDate(carrierId: string, expiryDate: string | null): string | null {
  const outlastsClass =
    carrierId.startsWith('SCO-PCT') &&
    (expiryDate === null || expiryDate > PROFESSIONAL_COLLECTOR_END_DATE);
  return outlastsClass ? PROFESSIONAL_COLLECTOR_END_DATE : expiryDate;
}

export function parseRegisterRow(
  nation: Nation,
  row: RegisterRow,
  { parseDate }: IngestContext,
): Record<RegisterColumn, StagingValue> {
  validateIdentity(row);
  const tier = resolveTier(row);
  const regNumber = completeRegNumber(nation, row.regNumber, tier);
  const { legalName, tradingName: embeddedTradingName } = splitBusinessName(row.name);
  const tradingName = row.tradingName || embeddedTradingName;
  const businessType = resolveBusinessType(row.businessType, legalName);
  const id = buildCarrierId(nation, regNumber);
  const hasNoExpiry = NO_EXPIRY_LABEL.test(row.expiryDate);
  // A person is not a company, so that company's status must not be shown as theirs.
  const hasCompanyNumber =
    row.companyNumber !== '' && (businessType !== 'sole_trader' || hasCorporateSuffix(legalName));
  return {
    id,
    reg_number: regNumber,
    number_digits: extractNumberDigits(regNumber),
    name: legalName,
    name_key: buildLegalNameKey(legalName),
    trading_name: tradingName,
    search_names: buildSearchNames(legalName, tradingName),
    address: row.address.slice(0, MAX_ADDRESS_LENGTH) || null,
    postcode: parsePostcode(row.postcode),
    business_type: businessType,
    tier,
    activities: parseActivities(row.activities),
    expiry_date: capExpiryDate(id, hasNoExpiry ? null : parseDate('expiryDate', row.expiryDate)),
    company_number: hasCompanyNumber ? parseCompanyNumber(row.companyNumber) : null,
    source_status: parseStatus(row.status),
  };
}

/**
 * Returns the carrier ids that an invalid row may stand for, trying each cell because the columns
 * may have shifted. A row without a usable number is identified by its `name_key`.
 */
export function listInvalidRowKeys(nation: Nation, row: RegisterRow, cells: string[]): string[] {
  const carrierIds = cells
    .filter(isRegNumber)
    .flatMap((cell) =>
      (['unknown', 'upper', 'lower'] as const).map((tier) =>
        buildCarrierId(nation, completeRegNumber(nation, cell.trim(), tier)),
      ),
    );
  const keys = [...new Set(carrierIds)];
  if (!isRegNumber(row.regNumber)) {
    keys.push(buildLegalNameKey(splitBusinessName(row.name.slice(0, MAX_NAME_LENGTH)).legalName));
  }
  return keys;
}
