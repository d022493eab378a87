import type { Plan, PlanId } from '../../services/types';

interface PlanDetails {
  name: string;
  /** Follows the price. */
  period: string;
  terms: string;
}

const SUBSCRIPTION_TERMS = 'Renews until you cancel. Searching stays free.';

export const PLAN_DETAILS: Record<PlanId, PlanDetails> = {
  yearly: { name: 'Yearly', period: 'a year', terms: SUBSCRIPTION_TERMS },
  monthly: { name: 'Monthly', period: 'a month', terms: SUBSCRIPTION_TERMS },
  lifetime: { name: 'Lifetime', period: 'once', terms: 'Nothing renews. Searching stays free.' },
};

export function describePlan({ id, pricePerMonth }: Plan): string {
  if (pricePerMonth !== null) return `${pricePerMonth} a month, billed yearly`;
  return id === 'lifetime' ? 'Pay once' : 'Cancel any time';
}
