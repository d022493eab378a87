import type { Activity, BusinessType, RegStatus, Tier } from '../../carriers/schemas.ts';
import { memoize } from '../memoize.ts';
import { InvalidValueError } from '../rejections.ts';

/** Null when the source's status leaves the decision to the expiry date. */
type SourceStatus = Extract<RegStatus, 'lapsed' | 'revoked' | 'removed'> | null;

/** The first pattern that matches a label decides its value. */
type LabelRules<Value> = [RegExp, Value][];

const TIER_RULES: LabelRules<Tier> = [
  [/^(lower|lt?$|professional collector|pct$)|\bown waste\b/i, 'lower'],
  [/^(upper|ut?$|transporting waste$)/i, 'upper'],
];

const NUMBER_TIER_RULES: LabelRules<Tier> = [
  [/^(CBDU|ROCUT)\d/, 'upper'],
  [/^(CBDL|ROCLT|PCT[A-Z]?)\d/, 'lower'],
];

const ACTIVITY_RULES: LabelRules<Activity> = [
  [/carrier|transport|collector|^cbd$/i, 'carrier'],
  [/broker|^cbd$/i, 'broker'],
  [/dealer|^cbd$/i, 'dealer'],
];

const BUSINESS_TYPE_RULES: LabelRules<BusinessType> = [
  [/sole|individual|self.?employed/i, 'sole_trader'],
  [/limited.?liability|\bllp\b/i, 'company'],
  [/partnership/i, 'partnership'],
  [/charit|voluntary|\btrust\b/i, 'charity'],
  [/authority|council|public.?body|government/i, 'public_body'],
  [/company|limited|corporate|\b(ltd|plc)\b/i, 'company'],
  [/^(unknown|n\/?a|-)?$/i, 'unknown'],
];

/** Whole labels only: "Not active" must not pass as "Active". */
const STATUS_RULES: LabelRules<SourceStatus> = [
  [/^(active|current|registered|valid|live|effective|granted|issued|renewed|in force|)$/i, null],
  [/^(expired|lapsed)\b/i, 'lapsed'],
  [/^revoked\b/i, 'revoked'],
  [/^(removed|ceased|cancelled|surrendered|de-?registered|inactive|withdrawn)\b/i, 'removed'],
  [/^(suspended|terminated|refused)\b/i, 'removed'],
];

function matchLabel<Value>(rules: LabelRules<Value>, label: string): Value | undefined {
  return rules.find(([pattern]) => pattern.test(label))?.[1];
}

export function getNumberTier(numberKey: string): Tier {
  return matchLabel(NUMBER_TIER_RULES, numberKey) ?? 'unknown';
}

export const parseTier = memoize((label): Tier => matchLabel(TIER_RULES, label) ?? 'unknown');

export const parseActivities = memoize((label): readonly Activity[] => {
  // "Broker (not a carrier)" names an activity in order to deny it.
  if (/\b(no|not|non|except|excluding)\b/i.test(label)) return [];
  return ACTIVITY_RULES.filter(([pattern]) => pattern.test(label)).map(([, activity]) => activity);
});

export const parseBusinessType = memoize(
  (label): BusinessType => matchLabel(BUSINESS_TYPE_RULES, label) ?? 'other',
);

/** An unknown label is invalid, because it must never make a registration read as current. */
export const parseStatus = memoize((label): SourceStatus => {
  const status = matchLabel(STATUS_RULES, label);
  if (status !== undefined) return status;
  const expected = 'current, expired, revoked, removed, or a label mapped in SOURCES_FILE';
  throw new InvalidValueError('status', label, expected);
});
