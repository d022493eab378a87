import { isEqual } from 'es-toolkit/predicate';

import { mergeSnapshots } from '../../domain/snapshots';
import type { StoredChecks } from '../storage/readStoredState';
import type { Check } from '../storage/schemas';

function mergeChecks(stored: Check, received: Check): Check {
  const { carrier, snapshot } = received;
  return {
    carrier,
    snapshot: snapshot ? mergeSnapshots(stored, snapshot, 'live') : stored.snapshot,
  };
}

/**
 * Adds the checks that were read from storage to `current`, which can hold newer responses.
 * A saved carrier without a check gets a placeholder: the row as it was saved.
 */
export function restoreChecks(
  current: Record<string, Check>,
  { saved, checks }: StoredChecks,
): Record<string, Check> {
  const restored = { ...current };
  for (const [id, stored] of Object.entries(checks)) {
    const received = current[id];
    const isPlaceholder =
      received?.snapshot === null && isEqual(received.carrier, saved[id]?.carrier);
    restored[id] = received && !isPlaceholder ? mergeChecks(stored, received) : stored;
  }
  for (const [id, { carrier }] of Object.entries(saved)) {
    restored[id] ??= { carrier, snapshot: null };
  }
  return restored;
}
