import type {
  Carrier,
  CheckSnapshot,
  EnforcementAction,
  EnforcementSummary,
} from '../../api/types';
import { countDaysBetween, formatDate } from '../dates';
import {
  getActionTone,
  getEnforcementTypeLabel,
  getEnforcementTypeTone,
  isLinkedAction,
  isRecentAction,
  MATCH_BASIS_LABELS,
  POSSIBLE_MATCH_EXPLANATION,
  sortBySeriousness,
  summariseActions,
} from '../enforcement';
import { NATION_DETAILS } from '../nations';
import { describeSourceDate } from '../sources';
import { formatCount, joinParts } from '../text';
import { createNotCheckedResult } from './notChecked';
import type { Finding, SignalContext, SignalResult } from './types';

/** The file changes about once a month, so only a greater age is worth a mention. */
const MAX_UNDATED_SOURCE_AGE_DAYS = 31;

const UNSEARCHED_SOLE_TRADER: SignalResult = {
  tone: 'neutral',
  title: 'Not searched for sole traders',
  detail: 'People share names, so cases are matched to companies only',
  coverageGap: 'Enforcement records are not searched for sole traders.',
};

/** A partnership, a charity or any other holder whose name has no legal form. */
const UNSEARCHED_NAME: SignalResult = {
  tone: 'neutral',
  title: 'Not searched for this name',
  detail:
    'Others can share it, so cases are matched only to company names, such as those ending in Ltd',
  coverageGap: 'Enforcement records were not searched for this name.',
};

function createFinding({ type, date }: EnforcementSummary): Finding {
  const label = type === 'notice' ? 'Enforcement notice' : getEnforcementTypeLabel(type);
  return {
    condition: type === 'court_case' ? 'recent_court_case' : 'recent_enforcement',
    tone: getEnforcementTypeTone(type),
    title: `${label} in the last 12 months`,
    nextStep: `Read the Environment Agency’s entry of ${formatDate(date)} and ask them about it.`,
    chipLabel: label,
  };
}

/** Null if no action is linked to the carrier. */
function assessLinkedActions(actions: EnforcementAction[], today: string): SignalResult | null {
  const linkedActions = actions.filter(isLinkedAction);
  const [worstRecentAction] = sortBySeriousness(
    linkedActions.filter((action) => getActionTone(action, today) !== 'neutral'),
  );
  const describedAction = worstRecentAction ?? linkedActions[0];
  if (describedAction === undefined) return null;
  return {
    tone: getActionTone(describedAction, today),
    title: summariseActions(linkedActions),
    detail: joinParts([
      formatDate(describedAction.date),
      describedAction.offence.split('\n')[0],
      !worstRecentAction && 'Over 12 months ago',
    ]),
    findings: worstRecentAction ? [createFinding(worstRecentAction)] : [],
  };
}

/** Null unless the register row reports a recent action that `actions`, from a snapshot, lack. */
function assessRowAction(
  { latestEnforcement }: Carrier,
  actions: EnforcementAction[],
  today: string,
): SignalResult | null {
  const [rowAction] = sortBySeriousness(
    latestEnforcement.filter((action) => isRecentAction(action, today)),
  );
  if (rowAction === undefined) return null;
  const isInSnapshot = actions
    .filter(isLinkedAction)
    .some(({ type, date }) => type === rowAction.type && date === rowAction.date);
  if (isInSnapshot) return null;
  return {
    tone: getEnforcementTypeTone(rowAction.type),
    title: getEnforcementTypeLabel(rowAction.type),
    detail: formatDate(rowAction.date),
    findings: [createFinding(rowAction)],
  };
}

function assessUnlinked(carrier: Carrier, snapshot: CheckSnapshot): SignalResult {
  switch (snapshot.enforcementLookupStatus) {
    case 'not_loaded':
      return {
        tone: 'neutral',
        title: 'Not checked',
        detail: 'The Environment Agency’s enforcement list has not been loaded',
        coverageGap: 'Enforcement records could not be checked.',
      };
    case 'not_applicable':
      return carrier.businessType === 'sole_trader' ? UNSEARCHED_SOLE_TRADER : UNSEARCHED_NAME;
    case 'searched':
      return snapshot.enforcement.length > 0
        ? {
            tone: 'neutral',
            title: MATCH_BASIS_LABELS.name_only,
            detail: 'Same name, but it may be a different business',
          }
        : { tone: 'neutral', title: 'None found', detail: 'Environment Agency cases only' };
  }
}

/** A search of an old file says nothing about the time since, so `result` gains the file's age. */
function addSourceAge(result: SignalResult, snapshot: CheckSnapshot, today: string): SignalResult {
  const { enforcementLookupStatus, enforcementSourceDate: sourceDate } = snapshot;
  if (enforcementLookupStatus !== 'searched' || sourceDate === null) return result;
  const ageDays = countDaysBetween(sourceDate.date, today);
  if (ageDays <= MAX_UNDATED_SOURCE_AGE_DAYS) return result;
  return {
    ...result,
    detail: joinParts([result.detail, describeSourceDate(sourceDate)]),
    coverageGap: `Enforcement data is ${formatCount(ageDays, 'day')} old, so newer cases would not show.`,
  };
}

export function assessEnforcement(context: SignalContext): SignalResult {
  const { carrier, snapshot, today, isLoading } = context;
  const actions = snapshot?.enforcement ?? [];
  const linkedResult =
    assessRowAction(carrier, actions, today) ?? assessLinkedActions(actions, today);
  if (carrier.nation === 'ENG') {
    if (snapshot === null) return linkedResult ?? createNotCheckedResult(isLoading);
    return addSourceAge(linkedResult ?? assessUnlinked(carrier, snapshot), snapshot, today);
  }
  const possibleMatch = actions.length > 0 ? `In England: ${POSSIBLE_MATCH_EXPLANATION}` : null;
  return {
    tone: linkedResult?.tone ?? 'neutral',
    title: 'Not published for this nation',
    detail: linkedResult
      ? `In England: ${joinParts([linkedResult.title, linkedResult.detail])}`
      : possibleMatch,
    findings: linkedResult?.findings,
    coverageGap: `Enforcement is not published for ${NATION_DETAILS[carrier.nation].name}.`,
  };
}
