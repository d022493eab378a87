import type { z } from 'zod';

import type { KeyValueStorage } from '../../services/types';
import { parseStoredText, readTexts, splitIntoBatches } from './batches';
import { getBackupKey } from './keys';

/** Reads and validates values for one rehydration. Each promise rejects if storage fails. */
export interface StorageReader {
  /** Every value that has been read, by key. */
  valuesByKey: Map<string, unknown>;
  /** Undefined if the value is absent or unreadable. */
  readValue: <Value>(key: string, schema: z.ZodType<Value>) => Promise<Value | undefined>;
  /** Reads `prefix + id` for each of `ids`. The result omits absent and unreadable values. */
  readValuesById: <Value>(
    prefix: string,
    ids: string[],
    schema: z.ZodType<Value>,
  ) => Promise<Record<string, Value>>;
  /** Copies each unreadable value to its backup key. Resolves to whether any copy is new. */
  backUpUnreadableValues: () => Promise<boolean>;
}

export function createStorageReader(storage: KeyValueStorage): StorageReader {
  const valuesByKey = new Map<string, unknown>();
  const backups = new Map<string, string>();

  const readValuesById: StorageReader['readValuesById'] = async (prefix, ids, schema) => {
    const entries = [];
    // Parsing a batch at a time leaves the JavaScript thread free for the screens in between.
    for (const batch of splitIntoBatches(ids.map((id) => prefix + id))) {
      for (const [key, text] of await readTexts(storage, batch)) {
        const value = parseStoredText(text, schema);
        if (value === undefined) {
          backups.set(getBackupKey(key), text);
          continue;
        }
        valuesByKey.set(key, value);
        entries.push([key.slice(prefix.length), value] as const);
      }
    }
    return Object.fromEntries(entries);
  };

  return {
    valuesByKey,
    readValuesById,
    readValue: async (key, schema) => (await readValuesById('', [key], schema))[key],
    async backUpUnreadableValues() {
      const existingBackups = await readTexts(storage, [...backups.keys()]);
      const newBackups = [...backups].filter(([key, text]) => existingBackups.get(key) !== text);
      for (const batch of splitIntoBatches(newBackups)) await storage.multiSet(batch);
      return newBackups.length > 0;
    },
  };
}
