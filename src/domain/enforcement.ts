import type {
  CheckSnapshot,
  EnforcementAction,
  EnforcementSummary,
  EnforcementType,
  MatchBasis,
} from '../api/types';
import { subtractCalendarMonths } from './dates';
import { capitaliseText, formatCount, formatList, formatNumber, joinParts } from './text';
import type { Tone } from './tone';

const RECENT_MONTH_COUNT = 12;

export const ENFORCEMENT_COVERAGE =
  'Covers Environment Agency court cases, cautions and notices in England. Council fly-tipping cases are not included. A notice can be only a request for information, and some actions are not about waste.';

export const POSSIBLE_MATCH_EXPLANATION =
  'Same name at another address. It may be a different business.';

/** Most serious first. */
const ENFORCEMENT_TYPES: readonly EnforcementType[] = [
  'court_case',
  'caution',
  'notice',
  'unknown',
];

const TYPE_NOUNS: Record<EnforcementType, string> = {
  court_case: 'court case',
  caution: 'caution',
  notice: 'notice',
  unknown: 'enforcement action',
};

export const MATCH_BASIS_LABELS: Record<MatchBasis, string> = {
  company_number: 'Matched by company number',
  name_and_postcode: 'Matched by name and postcode',
  name_only: 'Possible match at another address',
};

/** "Court case" */
export function getEnforcementTypeLabel(type: EnforcementType): string {
  return capitaliseText(TYPE_NOUNS[type]);
}

export function getEnforcementTypeTone(type: EnforcementType): Tone {
  return type === 'court_case' ? 'danger' : 'warning';
}

export function isLinkedAction({ matchBasis }: EnforcementAction): boolean {
  return matchBasis === 'company_number' || matchBasis === 'name_and_postcode';
}

export function isRecentAction({ date }: EnforcementSummary, today: string): boolean {
  return date >= subtractCalendarMonths(today, RECENT_MONTH_COUNT);
}

/** Only a linked action of the last 12 months counts against a carrier. */
export function getActionTone(action: EnforcementAction, today: string): Tone {
  return isLinkedAction(action) && isRecentAction(action, today)
    ? getEnforcementTypeTone(action.type)
    : 'neutral';
}

/** Use for every export: a possible match appears on screen only. */
export function removePossibleMatches(snapshot: CheckSnapshot): CheckSnapshot {
  return { ...snapshot, enforcement: snapshot.enforcement.filter(isLinkedAction) };
}

export function sortBySeriousness<Action extends EnforcementSummary>(
  actions: readonly Action[],
): Action[] {
  return ENFORCEMENT_TYPES.flatMap((type) => actions.filter((action) => action.type === type));
}

/** "£4,200", "£150.50" or "Not published" */
export function formatFine(fineGbpPence: number | null): string {
  if (fineGbpPence === null) return 'Not published';
  const pounds = formatNumber(Math.floor(fineGbpPence / 100));
  const pence = fineGbpPence % 100;
  return pence === 0 ? `£${pounds}` : `£${pounds}.${String(pence).padStart(2, '0')}`;
}

/** "1 court case · £4,200 fine", "2 court cases and 1 notice · £9,000 in published fines" */
export function summariseActions(actions: readonly EnforcementAction[]): string {
  const typeCounts = ENFORCEMENT_TYPES.flatMap((type) => {
    const count = actions.filter((action) => action.type === type).length;
    return count === 0 ? [] : [formatCount(count, TYPE_NOUNS[type])];
  });
  const totalPence = actions.reduce((sum, action) => sum + (action.fineGbpPence ?? 0), 0);
  const fineSuffix = actions.length === 1 ? 'fine' : 'in published fines';
  return joinParts([
    formatList(typeCounts),
    totalPence > 0 && `${formatFine(totalPence)} ${fineSuffix}`,
  ]);
}
