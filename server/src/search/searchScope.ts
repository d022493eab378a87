import type { Nation } from '../ingest/schemas.ts';

export interface SearchScope {
  /** Null searches every nation. */
  nation: Nation | null;
  limit: number;
}

/** Sorts after every other character, so `prefix` to `prefix + this` is the prefix's range. */
export const MAX_CHARACTER = '\u{10FFFF}';
