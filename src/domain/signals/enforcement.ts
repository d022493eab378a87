import type { Carrier, CheckSnapshot, EnforcementAction } from '../../api/types';
import { formatDate } from '../dates';
import {
  getActionTone,
  getEnforcementTypeLabel,
  getEnforcementTypeTone,
  isLinkedAction,
  MATCH_BASIS_LABELS,
  POSSIBLE_MATCH_EXPLANATION,
  sortBySeriousness,
  summariseActions,
} from '../enforcement';
import { NATION_DETAILS } from '../nations';
import { joinParts } from '../text';
import { createNotCheckedResult } from './notChecked';
import type { Finding, SignalContext, SignalResult } from './types';

function createFinding({ type, date }: EnforcementAction): Finding {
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
      return {
        tone: 'neutral',
        title: `Not searched for ${carrier.businessType === 'sole_trader' ? 'sole traders' : 'individuals'}`,
        detail: 'People share names, so cases are matched to companies only',
        coverageGap: 'Enforcement records are not searched for individuals.',
      };
    case 'searched':
      return snapshot.enforcement.length > 0
        ? {
            tone: 'neutral',
            title: MATCH_BASIS_LABELS.name_only,
            detail: POSSIBLE_MATCH_EXPLANATION,
          }
        : { tone: 'neutral', title: 'None found', detail: 'Environment Agency cases only' };
  }
}

export function assessEnforcement(context: SignalContext): SignalResult {
  const { carrier, snapshot, today, isLoading } = context;
  const actions = snapshot?.enforcement ?? [];
  const linkedResult = assessLinkedActions(actions, today);
  if (carrier.nation === 'ENG') {
    if (snapshot === null) return createNotCheckedResult(isLoading);
    return linkedResult ?? assessUnlinked(carrier, snapshot);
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
