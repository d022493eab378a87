import type { KeyValueStorage } from '../../src/services/types';

const MAX_VARIABLE_COUNT = 999;
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  isReadFailing: boolean;
  isWriteFailing: boolean;
  /** A write fails if the values would then total more characters than this. */
  capacity: number;
  getSize: () => number;
}

function assertVariableCount(keys: string[]): void {
  if (keys.length > MAX_VARIABLE_COUNT) throw new Error(`Too many SQL variables: ${keys.length}`);
}

/** AsyncStorage in memory, with Android's limits and with switches for its failures. */
export function createMemoryStorage(): MemoryStorage {
  const storage: MemoryStorage = {
    values: new Map(),
    isReadFailing: false,
    isWriteFailing: false,
    capacity: Infinity,
    getSize: () => [...storage.values.values()].reduce((size, text) => size + text.length, 0),
    getAllKeys: async () => [...storage.values.keys()],
    async multiGet(keys) {
      if (storage.isReadFailing) throw new Error('Simulated read failure');
      assertVariableCount(keys);
      return keys.map((key) => {
        const text = storage.values.get(key) ?? null;
        if (text && text.length > MAX_VALUE_LENGTH) throw new Error(`Row too big: ${key}`);
        return [key, text];
      });
    },
    async multiSet(entries) {
      const growth = entries.reduce(
        (size, [key, text]) => size + text.length - (storage.values.get(key)?.length ?? 0),
        0,
      );
      if (storage.isWriteFailing || storage.getSize() + growth > storage.capacity) {
        throw new Error('Database or disk is full');
      }
      entries.forEach(([key, text]) => storage.values.set(key, text));
    },
    async multiRemove(keys) {
      assertVariableCount(keys);
      keys.forEach((key) => storage.values.delete(key));
    },
  };
  return storage;
}
