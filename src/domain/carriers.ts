import type { Activity, BusinessType, Carrier, Nation, Tier } from '../api/types';
import { capitaliseText, formatList } from './text';

export const BUSINESS_TYPE_LABELS: Record<BusinessType, string> = {
  company: 'Company',
  sole_trader: 'Sole trader',
  partnership: 'Partnership',
  public_body: 'Public body',
  charity: 'Charity',
  other: 'Other',
  unknown: 'Not stated',
};

const TIER_LABELS: Record<Tier, string> = {
  upper: 'Upper tier',
  lower: 'Lower tier',
  unknown: 'Tier not stated',
};

/** Scotland has no tiers. These are its nearest classes of registration. */
const SCOTTISH_TIER_LABELS: Record<Tier, string> = {
  upper: 'Transporting waste',
  lower: 'Own waste or professional collector',
  unknown: 'Type not stated',
};

const ACTIVITIES: readonly Activity[] = ['carrier', 'broker', 'dealer'];

export function getTierLabel(tier: Tier, nation: Nation): string {
  return (nation === 'SCO' ? SCOTTISH_TIER_LABELS : TIER_LABELS)[tier];
}

/** "Carrier, broker and dealer" */
export function formatActivities(activities: readonly string[]): string {
  const names = ACTIVITIES.filter((activity) => activities.includes(activity));
  return names.length === 0 ? 'Not stated' : capitaliseText(formatList(names));
}

export function formatAddress({ address, postcode }: Carrier): string | null {
  if (address === null || postcode === null) return address ?? postcode;
  return address.includes(postcode) ? address : `${address}, ${postcode}`;
}
