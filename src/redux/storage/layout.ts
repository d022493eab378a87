import { orderBy, partition } from 'es-toolkit/array';

import type { RootState } from '../types';
import { KEY_PREFIXES, KEYS } from './keys';

const MAX_CACHED_CHECK_COUNT = 100;

export type StoredEntry = [key: string, value: unknown];

const STORED_SLICES = [
  'device',
  'settings',
  'pro',
  'alerts',
  'history',
  'saved',
  'checks',
] as const;

export function hasStoredStateChanged(state: RootState, previousState: RootState): boolean {
  return STORED_SLICES.some((name) => state[name] !== previousState[name]);
}

/**
 * What phone storage should hold for `state`, most important first. Only `cache` may be evicted.
 * Handover records are written once each and are not listed.
 */
export function listStoredEntries(state: RootState): Record<'durable' | 'cache', StoredEntry[]> {
  const [savedChecks, otherChecks] = partition(
    Object.values(state.checks),
    ({ carrier }) => carrier.id in state.saved.byId,
  );
  const cachedChecks = orderBy(otherChecks, [(check) => check.snapshot?.takenAt ?? ''], ['desc']);
  const listEntries = (prefix: string, values: { carrier: { id: string } }[]): StoredEntry[] =>
    values.map((value) => [prefix + value.carrier.id, value]);
  return {
    durable: [
      [KEYS.device, state.device.stored],
      [KEYS.settings, state.settings],
      [KEYS.pro, state.pro],
      [KEYS.alerts, state.alerts],
      [KEYS.savedRefresh, state.saved.lastRefresh],
      ...listEntries(KEY_PREFIXES.saved, Object.values(state.saved.byId)),
      ...listEntries(KEY_PREFIXES.check, savedChecks),
    ],
    cache: [
      [KEYS.history, state.history],
      ...listEntries(KEY_PREFIXES.check, cachedChecks.slice(0, MAX_CACHED_CHECK_COUNT)),
    ],
  };
}
