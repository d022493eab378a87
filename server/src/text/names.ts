/** Letters that Unicode decomposition does not reduce to ASCII. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

const CANONICAL_WORDS = new Map([
  ['limited', 'ltd'],
  ['cyfyngedig', 'ltd'],
  ['cyf', 'ltd'],
  ['company', 'co'],
]);

/** Each is reduced to its initials: "plc", "llp" or "cic". */
const LEGAL_FORM_PHRASE =
  /\b(?:public\s+limited\s+company|limited\s+liability\s+partnership|community\s+interest\s+company)\b/;

function removeAccents(text: string): string {
  // Most names are ASCII, and this function runs several times for each row of an ingest.
  if (!/[^ -~]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[łøđıßæœ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Splits a name into lower-case words, with one spelling for "&", "Limited" and the like. */
export function splitNameWords(name: string): string[] {
  const words = removeAccents(name.replace(/['’‘`´]/g, ''))
    .replaceAll('&', ' and ')
    .replace(LEGAL_FORM_PHRASE, (phrase) => phrase.replace(/(\w)\w*\s*/g, '$1'))
    .match(/[\p{L}\p{N}]+/gu);
  return words?.map((word) => CANONICAL_WORDS.get(word) ?? word) ?? [];
}

/**
 * Returns the key under which two spellings of one legal name are equal. It keeps the legal form,
 * because "John Smith" and "John Smith Ltd" are different legal persons.
 */
export function buildLegalNameKey(name: string): string {
  const words = splitNameWords(name);
  if (words[0] === 'the') words.shift();
  if (words.at(-1) === 'the') words.pop();
  return words.join('');
}

const CORPORATE_SUFFIX = /(^| )(ltd|l t d|plc|p l c|llp|l l p|cic|c i c|ccc|unlimited)( the)?$/;

/** Tests whether the name ends in a legal form that only an incorporated body may use. */
export function hasCorporateSuffix(name: string): boolean {
  return CORPORATE_SUFFIX.test(splitNameWords(name).join(' '));
}

export interface BusinessName {
  legalName: string;
  tradingName: string | null;
}

const TRADING_AS = /[\s,(]+(?:trading\s+as|t\/as?)\b[\s:]*/i;

/** Splits "LEGAL NAME trading as TRADING NAME", also spelt "t/a". */
export function splitBusinessName(businessName: string): BusinessName {
  const separator = TRADING_AS.exec(businessName);
  if (!separator || separator.index === 0) return { legalName: businessName, tradingName: null };
  const remainder = businessName.slice(separator.index + separator[0].length);
  const tradingName = separator[0].includes('(') ? remainder.replace(/\)$/, '') : remainder;
  return { legalName: businessName.slice(0, separator.index), tradingName: tradingName || null };
}
