import type { Carrier, CheckSnapshot } from '../../api/types';
import type { Tone } from '../tone';

export type SignalKind = 'registration' | 'tier' | 'activity' | 'enforcement' | 'company';

export interface Signal {
  kind: SignalKind;
  tone: Tone;
  label: string;
  title: string;
  detail: string | null;
  isPending: boolean;
}

export interface Headline {
  tone: Tone;
  title: string;
  nextStep: string;
}

/** Worst first. The first condition that applies gives the headline and the order of Saved. */
export const CONDITIONS = [
  'registration_ended',
  'company_dissolved',
  'recent_court_case',
  'recent_enforcement',
  'company_at_risk',
  'expiring',
  'lower_tier',
  'not_a_carrier',
  'tier_unknown',
  'activity_unknown',
  'expiry_unknown',
  'company_name_differs',
  'filings_overdue',
  'stale_data',
  'not_checked',
  'registered',
] as const;

export interface Finding extends Headline {
  condition: (typeof CONDITIONS)[number];
  /** Null if the finding adds no chip to the registration's own. */
  chipLabel: string | null;
}

export interface SignalContext {
  carrier: Carrier;
  snapshot: CheckSnapshot | null;
  today: string;
  leadDays: number;
  /** The date of the register file that `carrier` came from, if known. */
  sourceDate: string | null;
  isLoading: boolean;
}

export interface SignalResult {
  tone: Tone;
  title: string;
  detail?: string | null;
  isPending?: boolean;
  findings?: Finding[];
  /** A sentence that names a source which could not be checked. */
  coverageGap?: string;
}
