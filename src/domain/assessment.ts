import type { Carrier, CheckSnapshot } from '../api/types';
import { assessActivity } from './signals/activity';
import { assessCompany } from './signals/company';
import { assessEnforcement } from './signals/enforcement';
import { listFreshnessFindings } from './signals/freshness';
import { listNotices } from './signals/notices';
import { assessRegistration } from './signals/registration';
import { assessTier } from './signals/tier';
import { CONDITIONS } from './signals/types';
import type {
  Finding,
  Headline,
  Signal,
  SignalContext,
  SignalKind,
  SignalResult,
} from './signals/types';
import { capitaliseText, joinSentences } from './text';
import type { Chip } from './tone';

export type { Headline, Signal };

export interface AssessmentInput {
  /** The newest register row. It decides the registration, even if `snapshot` holds an older one. */
  carrier: Carrier;
  snapshot: CheckSnapshot | null;
  today: string;
  leadDays: number;
  /** The date of the register file behind a search row. Used while there is no snapshot. */
  sourceDate?: string;
  /** A snapshot is being fetched. Without one, its cards are pending instead of "Not checked". */
  isLoading?: boolean;
}

export interface Assessment {
  headline: Headline;
  /** 0 is the worst. */
  severityRank: number;
  chips: Chip[];
  signals: Signal[];
  notices: string[];
}

function getRank(finding: Finding): number {
  return CONDITIONS.indexOf(finding.condition);
}

function createSignal(kind: SignalKind, result: SignalResult): Signal {
  const { tone, title, detail = null, isPending = false } = result;
  return { kind, tone, label: capitaliseText(kind), title, detail, isPending };
}

/** The tier and activities of a registration that has ended permit nothing. */
function neutraliseResult({ title }: SignalResult): SignalResult {
  return { tone: 'neutral', title };
}

function createDefaultFinding(context: SignalContext, results: SignalResult[]): Finding {
  if (context.snapshot === null) {
    return {
      condition: 'not_checked',
      tone: 'neutral',
      title: context.isLoading ? 'Checking enforcement and company…' : 'Only partly checked',
      nextStep: context.isLoading
        ? 'The registration is listed. Wait for the other checks.'
        : 'Enforcement and company status are unknown. Re-check when you have a connection.',
      chipLabel: null,
    };
  }
  return {
    condition: 'registered',
    tone: 'success',
    title: 'Registered to carry waste',
    nextStep: joinSentences([
      'Check this name matches the van and the paperwork.',
      ...results.map((result) => result.coverageGap),
    ]),
    chipLabel: null,
  };
}

function listChips(registrationChip: Chip, findings: Finding[]): Chip[] {
  const findingChips = findings.flatMap(({ tone, chipLabel }) =>
    chipLabel === null ? [] : [{ tone, label: chipLabel }],
  );
  // A green chip in front of a red one would be read first.
  const isRegistrationChipHidden =
    registrationChip.tone === 'success' && findingChips.some((chip) => chip.tone === 'danger');
  return isRegistrationChipHidden ? findingChips : [registrationChip, ...findingChips];
}

export function assessCarrier(input: AssessmentInput): Assessment {
  const { carrier, snapshot, isLoading = false } = input;
  const sourceDate = snapshot?.sourceDates[carrier.nation] ?? input.sourceDate ?? null;
  const context: SignalContext = { ...input, sourceDate, isLoading };

  const registration = assessRegistration(context);
  const { hasEnded } = registration;
  const tier = hasEnded ? neutraliseResult(assessTier(carrier)) : assessTier(carrier);
  const activity = hasEnded ? neutraliseResult(assessActivity(carrier)) : assessActivity(carrier);
  const enforcement = assessEnforcement(context);
  const company = assessCompany(context);

  const results = [registration, tier, activity, enforcement, company];
  const findings = results
    .flatMap((result) => result.findings ?? [])
    .concat(listFreshnessFindings(context))
    .sort((first, second) => getRank(first) - getRank(second));
  const worstFinding = findings[0] ?? createDefaultFinding(context, results);
  const { tone, title, nextStep } = worstFinding;

  return {
    headline: { tone, title, nextStep },
    severityRank: getRank(worstFinding),
    chips: listChips(registration.chip, findings),
    signals: [
      createSignal('registration', registration),
      createSignal('tier', tier),
      createSignal('activity', activity),
      createSignal('enforcement', enforcement),
      createSignal('company', company),
    ],
    notices: listNotices(carrier),
  };
}
