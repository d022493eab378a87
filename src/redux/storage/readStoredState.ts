import type { z } from 'zod';

import type { Services } from '../../services/types';
import {
  KEY_PREFIXES,
  KEYS,
  listKeySuffixes,
  listRecordReferences,
  type RecordReference,
} from './keys';
import type { StorageReader } from './reader';
import * as schemas from './schemas';

export interface StoredChecks {
  saved: Record<string, schemas.SavedCarrier>;
  checks: Record<string, schemas.Check>;
}

/** A value is undefined if its key is absent or unreadable. */
export interface StoredState extends StoredChecks {
  device: z.infer<typeof schemas.deviceSchema>;
  settings: schemas.Settings | undefined;
  pro: schemas.ProState | undefined;
  alerts: schemas.AlertsState | undefined;
  history: schemas.HistoryEntry[] | undefined;
  savedRefresh: schemas.SavedRefresh | undefined;
  /** Saved carriers of which only the key survives. */
  unreadableSavedIds: string[];
  recordReferences: RecordReference[];
}

export function createDevice(installId: string): StoredState['device'] {
  return { installId, pushToken: null, isRegistered: false };
}

export function readChecks(
  reader: StorageReader,
  carrierIds: string[],
): Promise<StoredChecks['checks']> {
  return reader.readValuesById(KEY_PREFIXES.check, carrierIds, schemas.checkSchema);
}

/** Reads what the first screen needs: all but the saved carriers' checks and handover records. */
export async function readStoredState(
  reader: StorageReader,
  { storage, clock, createUuid }: Services,
): Promise<StoredState> {
  const keys = await storage.getAllKeys();
  const savedIds = listKeySuffixes(keys, KEY_PREFIXES.saved);
  const [device, settings, pro, alerts, history, savedRefresh, saved] = await Promise.all([
    reader.readValue(KEYS.device, schemas.deviceSchema),
    reader.readValue(KEYS.settings, schemas.settingsSchema),
    reader.readValue(KEYS.pro, schemas.proSchema),
    reader.readValue(KEYS.alerts, schemas.alertsSchema),
    reader.readValue(KEYS.history, schemas.historySchema),
    reader.readValue(KEYS.savedRefresh, schemas.savedRefreshSchema),
    reader.readValuesById(KEY_PREFIXES.saved, savedIds, schemas.savedCarrierSchema),
  ]);
  const checks = await readChecks(
    reader,
    listKeySuffixes(keys, KEY_PREFIXES.check).filter((id) => !(id in saved)),
  );
  // A damaged save is rebuilt from its check, without its note.
  for (const id of savedIds) {
    const carrier = checks[id]?.carrier;
    if (carrier) saved[id] = { carrier, savedAt: clock.now().toISOString(), note: '' };
  }

  return {
    device: device ?? createDevice(createUuid()),
    settings,
    pro,
    alerts,
    history,
    savedRefresh,
    saved,
    checks,
    unreadableSavedIds: savedIds.filter((id) => !(id in saved)),
    recordReferences: listRecordReferences(keys),
  };
}
