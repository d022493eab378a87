import type { z } from 'zod';

import type { Services } from '../../services/types';
import { parseStoredText, readTexts, splitIntoBatches } from './batches';
import {
  getBackupKey,
  KEY_PREFIXES,
  KEYS,
  listKeySuffixes,
  listRecordReferences,
  type RecordReference,
} from './keys';
import * as schemas from './schemas';

/** A value is undefined if its key is absent or unreadable. */
export interface StoredState {
  device: z.infer<typeof schemas.deviceSchema>;
  settings: schemas.Settings | undefined;
  pro: schemas.ProState | undefined;
  alerts: schemas.AlertsState | undefined;
  history: schemas.HistoryEntry[] | undefined;
  savedRefresh: schemas.SavedRefresh | undefined;
  saved: Record<string, schemas.SavedCarrier>;
  /** Saved carriers of which only the key survives. */
  unreadableSavedIds: string[];
  checks: Record<string, schemas.Check>;
  recordReferences: RecordReference[];
}

interface ReadResult {
  state: StoredState;
  valuesByKey: Map<string, unknown>;
  hasNewUnreadableKey: boolean;
}

export function createDevice(installId: string): StoredState['device'] {
  return { installId, pushToken: null, isRegistered: false };
}

/**
 * Reads everything but the contents of handover records, and rejects if storage fails.
 * An unreadable value is copied to a backup key before anything can overwrite it.
 */
export async function readStoredState({
  storage,
  clock,
  createUuid,
}: Services): Promise<ReadResult> {
  const keys = await storage.getAllKeys();
  const savedIds = listKeySuffixes(keys, KEY_PREFIXES.saved);
  const checkIds = listKeySuffixes(keys, KEY_PREFIXES.check);
  const texts = await readTexts(storage, [
    ...Object.values(KEYS),
    ...savedIds.map((id) => KEY_PREFIXES.saved + id),
    ...checkIds.map((id) => KEY_PREFIXES.check + id),
  ]);
  const valuesByKey = new Map<string, unknown>();
  const backups: [string, string][] = [];

  function parseKey<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const text = texts.get(key);
    if (text === undefined) return undefined;
    const value = parseStoredText(text, schema);
    if (value === undefined) backups.push([getBackupKey(key), text]);
    else valuesByKey.set(key, value);
    return value;
  }

  const state: StoredState = {
    device: parseKey(KEYS.device, schemas.deviceSchema) ?? createDevice(createUuid()),
    settings: parseKey(KEYS.settings, schemas.settingsSchema),
    pro: parseKey(KEYS.pro, schemas.proSchema),
    alerts: parseKey(KEYS.alerts, schemas.alertsSchema),
    history: parseKey(KEYS.history, schemas.historySchema),
    savedRefresh: parseKey(KEYS.savedRefresh, schemas.savedRefreshSchema),
    saved: {},
    unreadableSavedIds: [],
    checks: {},
    recordReferences: listRecordReferences(keys),
  };
  for (const id of checkIds) {
    const check = parseKey(KEY_PREFIXES.check + id, schemas.checkSchema);
    if (check) state.checks[id] = check;
  }
  for (const id of savedIds) {
    const saved = parseKey(KEY_PREFIXES.saved + id, schemas.savedCarrierSchema);
    const carrier = state.checks[id]?.carrier;
    if (saved) state.saved[id] = saved;
    else if (carrier) state.saved[id] = { carrier, savedAt: clock.now().toISOString(), note: '' };
    else state.unreadableSavedIds.push(id);
  }

  const existingBackups = await readTexts(
    storage,
    backups.map(([key]) => key),
  );
  const newBackups = backups.filter(([key, text]) => existingBackups.get(key) !== text);
  for (const batch of splitIntoBatches(newBackups)) await storage.multiSet(batch);
  return { state, valuesByKey, hasNewUnreadableKey: newBackups.length > 0 };
}
