import { InvalidValueError } from './rejections.ts';
import type { IgnoredValueReporter, SourceDefinition, SourceRow } from './sourceDefinition.ts';

export const COMPLETE_COMPANY_NUMBER = /^\w{8}$/;
export const COMPLETE_COMPANY_NAME = /\b(ltd|limited|plc|llp|cic|cyf|cyfyngedig)\.?$/i;
/** "30 Jun 20" and "2027-6-3" are the only valid dates that a longer date starts with. */
export const COMPLETE_DATE = /^(?!\d+\W+[a-z]+\W+\d\d$|\d{4}\W\d\W\d$)/i;

/**
 * Takes the fields of a last row that no line break follows, so its last cell may be cut short.
 * Unless that cell is evidently complete, throws for a required field and blanks an optional one.
 */
export function omitIncompleteValue(
  fields: SourceRow<string>,
  lastField: string | undefined,
  { completeForms, requiredFields }: SourceDefinition,
  reportIgnoredValue: IgnoredValueReporter,
): SourceRow<string> {
  if (lastField === undefined) return fields;
  const text = fields[lastField];
  const completeForm = completeForms?.[lastField];
  if (!text || completeForm === undefined || completeForm?.test(text)) return fields;

  const expected = 'a line break after the last row, to show that the file is not cut short';
  const error = new InvalidValueError(lastField, text, expected);
  if (requiredFields.includes(lastField)) throw error;
  reportIgnoredValue(error);
  return { ...fields, [lastField]: '' };
}
