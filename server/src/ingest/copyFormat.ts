import type { StagingValue } from './sourceDefinition.ts';

const SPECIAL_CHARACTER = /["\\\t\n\r]/;

/** In COPY's text format, a backslash makes the next character literal. */
function escapeText(text: string): string {
  return SPECIAL_CHARACTER.test(text) ? text.replace(/[\\\t\n\r]/g, '\\$&') : text;
}

/** An element is escaped twice: for the array literal, then for COPY. */
function formatArrayElement(text: string): string {
  return `"${SPECIAL_CHARACTER.test(text) ? escapeText(text.replace(/["\\]/g, '\\$&')) : text}"`;
}

export function formatCopyValue(value: StagingValue | undefined): string {
  if (typeof value === 'string') return escapeText(value);
  if (value === null || value === undefined) return '\\N';
  return typeof value === 'object' ? `{${value.map(formatArrayElement).join(',')}}` : String(value);
}
