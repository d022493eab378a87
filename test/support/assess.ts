import type { CheckSnapshot } from '../../src/api/types';
import { assessCarrier, type AssessmentInput } from '../../src/domain/assessment';
import { buildSnapshot, TODAY } from './builders';

/** Assesses `buildSnapshot(overrides)` today, and adds each signal under its kind. */
export function assessSnapshot(
  overrides: Partial<CheckSnapshot> = {},
  input: Partial<AssessmentInput> = {},
) {
  const snapshot = buildSnapshot(overrides);
  const assessment = assessCarrier({
    carrier: snapshot.carrier,
    snapshot,
    today: TODAY,
    leadDays: 30,
    ...input,
  });
  const [registration, tier, activity, enforcement, company] = assessment.signals;
  return { ...assessment, registration, tier, activity, enforcement, company };
}
