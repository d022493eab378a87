import type { Queryable } from '../database/pool.ts';
import { MAX_CHARACTER } from './searchScope.ts';

/** Returns how often each of `words` occurs in names. A word that never occurs is absent. */
export async function findWordFrequencies(
  database: Queryable,
  words: string[],
): Promise<Map<string, number>> {
  const { rows } = await database.query<{ word: string; frequency: number }>({
    name: 'find_word_frequencies',
    text: `SELECT word, sum(frequency)::integer AS frequency FROM search_words
           WHERE word = ANY (ARRAY(SELECT string_to_table($1, ' ')))
           GROUP BY word`,
    values: [words.join(' ')],
  });
  return new Map(rows.map(({ word, frequency }) => [word, frequency]));
}

/** Returns those of `prefixes` with which a word of some name starts. */
export async function findKnownPrefixes(
  database: Queryable,
  prefixes: string[],
): Promise<Set<string>> {
  if (prefixes.length === 0) return new Set();
  const { rows } = await database.query<{ prefix: string }>({
    name: 'find_known_prefixes',
    text: `SELECT prefix FROM string_to_table($1, ' ') AS prefix,
           LATERAL (
             SELECT FROM search_words WHERE word BETWEEN prefix AND prefix || $2
             ORDER BY word LIMIT 1
           ) AS first_word`,
    values: [prefixes.join(' '), MAX_CHARACTER],
  });
  return new Set(rows.map((row) => row.prefix));
}
