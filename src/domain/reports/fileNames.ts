import { getLondonDate } from '../dates';

/** "check_WCR-R-9004417_2027-01-11.pdf". Only letters, digits and hyphens of `parts` are kept. */
export function buildFileName(
  parts: readonly string[],
  instant: Date | string,
  extension: 'pdf' | 'csv',
): string {
  const safeParts = parts.map((part) => part.replace(/[^A-Za-z0-9]+/g, '-'));
  return `${[...safeParts, getLondonDate(instant)].join('_')}.${extension}`;
}
