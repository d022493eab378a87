import { toNormalised } from 'postcode';

/** Returns a UK postcode as "LS10 2RU", or null if `text` is not one. */
export function parsePostcode(text: string): string | null {
  return toNormalised(text.replace(/[\s.,-]/g, ''));
}
