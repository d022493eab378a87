import type { HandoverDetails, HandoverRecord } from '../../domain/records';
import { parseStoredText, readTexts, splitIntoBatches } from '../storage/batches';
import { getRecordKey, type RecordReference } from '../storage/keys';
import { recordSchema } from '../storage/schemas';
import { storageProblemOccurred } from '../storage/slice';
import { rehydrateState } from '../storage/thunks';
import type { AppThunk } from '../types';
import { trackEvent } from '../usage/thunks';
import { getRecordReference, recordAdded, recordsLoaded } from './slice';

/** Resolves to the record once it is in storage, or to null after reporting a storage problem. */
export function addRecord(details: HandoverDetails): AppThunk<Promise<HandoverRecord | null>> {
  return async (dispatch, getState, { services, persistence }) => {
    if (!(await dispatch(rehydrateState()))) return null;
    // Parsing copies the subject, and guarantees that what is written can be read back.
    const record = recordSchema.parse({
      ...details,
      id: services.createUuid(),
      recordedAt: services.clock.now().toISOString(),
      leadDays: getState().settings.leadDays,
    });
    if (!(await persistence.writeOnce(getRecordKey(getRecordReference(record)), record))) {
      dispatch(storageProblemOccurred('write_failed'));
      return null;
    }
    dispatch(recordAdded(record));
    dispatch(trackEvent('handover_recorded'));
    return record;
  };
}

/** Reads those of `references` that are not in memory. Resolves to whether storage answered. */
export function loadRecords(references: RecordReference[]): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services: { storage }, mutexes }) =>
    mutexes.records.runExclusive(async () => {
      if (!(await dispatch(rehydrateState()))) return false;
      const { byId } = getState().records;
      const loaded: Record<string, HandoverRecord | null> = {};
      for (const batch of splitIntoBatches(references.filter(({ id }) => !(id in byId)))) {
        const texts = await readTexts(storage, batch.map(getRecordKey)).catch(() => null);
        if (texts === null) return false;
        for (const reference of batch) {
          const text = texts.get(getRecordKey(reference)) ?? '';
          loaded[reference.id] = parseStoredText(text, recordSchema) ?? null;
        }
      }
      dispatch(recordsLoaded(loaded));
      return true;
    });
}
