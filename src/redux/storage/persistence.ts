import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '../../services/types';
import type { RootState } from '../types';
import { splitIntoBatches } from './batches';
import { KEY_PREFIXES } from './keys';
import { listStoredEntries, type StoredEntry } from './layout';

/** Each promise resolves to whether the data reached storage. None writes before `start`. */
export interface Persistence {
  /** Takes the values that rehydration read, so that they are not written again. */
  start: (valuesByKey: Map<string, unknown>) => void;
  /** Writes the entries that differ from the current state. */
  flush: () => Promise<boolean>;
  /** Writes a value that `flush` never rewrites or removes. */
  writeOnce: (key: string, value: unknown) => Promise<boolean>;
  /** Removes all of the app's keys, then calls `resetState` before any other write can run. */
  erase: (resetState: () => void) => Promise<boolean>;
}

export function createPersistence(
  storage: KeyValueStorage,
  getState: () => RootState,
): Persistence {
  const mutex = new Mutex();
  let isStarted = false;
  // State is immutable, so a value that is identical to the written one needs no write.
  let writtenValues = new Map<string, unknown>();

  async function writeChanged(entries: StoredEntry[]): Promise<void> {
    const changedEntries = entries.filter(([key, value]) => writtenValues.get(key) !== value);
    for (const batch of splitIntoBatches(changedEntries)) {
      await storage.multiSet(batch.map(([key, value]) => [key, JSON.stringify(value)]));
      batch.forEach(([key, value]) => writtenValues.set(key, value));
    }
  }

  async function removeKeys(keys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys)) {
      await storage.multiRemove(batch);
      batch.forEach((key) => writtenValues.delete(key));
    }
  }

  function removeAllExcept(entries: StoredEntry[]): Promise<void> {
    const keptKeys = new Set(entries.map(([key]) => key));
    return removeKeys([...writtenValues.keys()].filter((key) => !keptKeys.has(key)));
  }

  /** The usual cause of a failed write is full storage, so evict the cache and try once more. */
  async function retryAfterEviction(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch {
      await removeAllExcept(listStoredEntries(getState()).durable);
      await write();
    }
  }

  function runExclusive(task: () => Promise<void>): Promise<boolean> {
    if (!isStarted) return Promise.resolve(false);
    return mutex.runExclusive(task).then(
      () => true,
      () => false,
    );
  }

  return {
    start(valuesByKey) {
      writtenValues = valuesByKey;
      isStarted = true;
    },

    flush: () =>
      runExclusive(async () => {
        const { durable, cache } = listStoredEntries(getState());
        await removeAllExcept([...durable, ...cache]);
        await retryAfterEviction(() => writeChanged(durable));
        // The cache can be fetched again, so the user loses nothing if it does not fit.
        await writeChanged(cache).catch(() => undefined);
      }),

    writeOnce: (key, value) =>
      runExclusive(() =>
        retryAfterEviction(() => storage.multiSet([[key, JSON.stringify(value)]])),
      ),

    erase: (resetState) =>
      runExclusive(async () => {
        const keys = await storage.getAllKeys();
        await removeKeys(keys.filter((key) => key.startsWith(KEY_PREFIXES.anyVersion)));
        resetState();
      }),
  };
}
