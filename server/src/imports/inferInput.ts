import { findPrefixedNumber } from '../search/numberQuery.ts';
import { hasCorporateSuffix } from '../text/names.ts';
import { parsePostcode } from '../text/postcodes.ts';
import type { ImportInput } from './schemas.ts';

const TRAILING_POSTCODE = /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}(?=\W*$)/i;
const LIST_MARKER = /^(?:\d+[.)]|[-•*])\s+/;
const TRAILING_LABEL =
  /(?:[\s(),:–-]|\b(?:(?:waste carriers? )?licen[cs]e|reg|wcl|no|number)\b\.?)+$/i;

function findPostcode(cell: string): string | null {
  const text = TRAILING_POSTCODE.exec(cell)?.[0];
  return text && parsePostcode(text) ? text : null;
}

/** A comma inside a company's name splits it over the cells up to its legal form. */
function selectName(texts: string[]): string | null {
  const endIndex = Math.max(texts.findIndex(hasCorporateSuffix), 0);
  return texts.slice(0, endIndex + 1).join(', ') || null;
}

/** Recognises a number, a postcode and a name in cells that no header labels. */
export function inferInput(cells: string[]): Omit<ImportInput, 'note'> {
  const regNumber = cells.map((cell) => findPrefixedNumber(cell)?.text).find(Boolean) ?? null;
  const remainders = cells.map((cell) => cell.replace(regNumber ?? '', ''));
  const postcode = remainders.map(findPostcode).find(Boolean) ?? null;
  const texts = remainders
    .map((cell) => cell.replace(postcode ?? '', ''))
    .map((cell) => cell.replace(LIST_MARKER, '').replace(TRAILING_LABEL, '').trim());
  const name = selectName(texts.filter((text) => /\p{L}/u.test(text)));
  // Beside a name, bare digits may be an account code or a row counter.
  const digits = name ? undefined : texts.findLast((text) => /^\d+$/.test(text));
  return { regNumber: regNumber ?? digits ?? null, name, postcode };
}
