import type { ChangeKind, Nation, RegisterChange } from '../api/types';
import { formatActivities, getTierLabel } from './carriers';
import { formatDate } from './dates';
import type { Tone } from './tone';

export interface ChangeDescription {
  tone: Tone;
  title: string;
  detail: string | null;
}

const CHANGE_TITLES: Record<ChangeKind, string> = {
  first_seen: 'First seen on the register',
  renewed: 'Renewed',
  expiry_changed: 'Expiry date changed',
  name_changed: 'Name changed',
  tier_changed: 'Tier changed',
  activities_changed: 'Activities changed',
  revoked: 'Revoked',
  removed: 'No longer listed',
  listed_again: 'Listed again',
};

/** Null for a kind of change that has no values to show. */
function formatValue(kind: ChangeKind, value: string | null, nation: Nation): string | null {
  switch (kind) {
    case 'renewed':
    case 'expiry_changed':
      return value ? formatDate(value) : 'no expiry date';
    case 'name_changed':
      return value;
    case 'tier_changed':
      return getTierLabel(value === 'upper' || value === 'lower' ? value : 'unknown', nation);
    case 'activities_changed':
      return formatActivities(value?.split(',') ?? []);
    default:
      return null;
  }
}

export function describeRegisterChange(change: RegisterChange, nation: Nation): ChangeDescription {
  const { kind } = change;
  const previousValue = formatValue(kind, change.previousValue, nation);
  const newValue = formatValue(kind, change.newValue, nation);
  const prefix = kind === 'renewed' ? 'Expiry moved from' : 'From';
  return {
    tone: kind === 'revoked' || kind === 'removed' ? 'danger' : 'neutral',
    title: CHANGE_TITLES[kind],
    detail: previousValue && newValue ? `${prefix} ${previousValue} to ${newValue}` : null,
  };
}

export function describeObservationStart(observedSince: string): string {
  return `Kerbcheck has followed this register since ${formatDate(observedSince)}. Earlier changes are not shown.`;
}
