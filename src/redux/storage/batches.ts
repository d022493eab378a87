import { chunk } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';

import type { KeyValueStorage } from '../../services/types';

/** SQLite on Android binds at most 999 variables in one statement. */
const BATCH_SIZE = 250;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return chunk(items, BATCH_SIZE);
}

/** A key that has no value is absent from the result. */
export async function readTexts(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Map<string, string>> {
  const texts = new Map<string, string>();
  for (const batch of splitIntoBatches(keys)) {
    for (const [key, text] of await storage.multiGet(batch)) {
      if (text !== null) texts.set(key, text);
    }
  }
  return texts;
}

/** Undefined if `text` is not JSON that matches `schema`. */
export function parseStoredText<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  const [error, json] = attempt((): unknown => JSON.parse(text));
  return error ? undefined : schema.safeParse(json).data;
}
