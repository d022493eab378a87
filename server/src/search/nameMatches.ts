import type { Queryable } from '../database/pool.ts';
import { MAX_CHARACTER } from './searchScope.ts';
import type { SearchScope } from './searchScope.ts';

/** One reading of a typed name: complete words, then a last word that matches as a prefix. */
export type Phrase = string[];

export interface NameMatch {
  carrierId: string;
  isListed: boolean;
  /** The name has the phrase's words and no others, whatever their order and spacing. */
  isExact: boolean;
}

/** A prefix of at least this many lexicon rows is taken to be common without counting further. */
const MAX_PREFIX_EXPANSION = 64;

/**
 * Finds the names that start with the phrase, then those that contain all its words. The second
 * part reads only the postings of the rarest word. Every value is inside the one JSON parameter,
 * so PostgreSQL plans the statement once per connection.
 */
const FIND_NAME_MATCHES_SQL = `
  SELECT phrase.index, listing.is_listed AS "isListed", matches.*
  FROM jsonb_to_recordset($1) AS phrase (
    index integer, "key" text, "keyEnd" text, patterns text[], ranges jsonb,
    "idPrefix" text, "idEnd" text, "limit" integer
  ),
  LATERAL (
    SELECT low, high FROM jsonb_to_recordset(phrase.ranges) AS word_range (low text, high text)
    ORDER BY (
      SELECT CASE WHEN count(*) < ${MAX_PREFIX_EXPANSION} THEN coalesce(sum(frequency), 0) END
      FROM (
        SELECT frequency FROM search_words WHERE word BETWEEN low AND high
        ORDER BY word LIMIT ${MAX_PREFIX_EXPANSION}
      ) AS expansions
    )
    LIMIT 1
  ) AS rarest,
  (VALUES (true), (false)) AS listing (is_listed),
  LATERAL (
    (
      SELECT carrier_id AS "carrierId", name_key AS name, true AS "isPrefixMatch"
      FROM search_names
      WHERE is_listed = listing.is_listed AND name_key BETWEEN phrase."key" AND phrase."keyEnd"
        AND carrier_id BETWEEN phrase."idPrefix" AND phrase."idEnd"
      ORDER BY name_key, carrier_id
      LIMIT phrase."limit"
    ) UNION ALL (
      SELECT carrier_id, padded_name, false
      FROM search_postings
      WHERE is_listed = listing.is_listed AND word BETWEEN rarest.low AND rarest.high
        AND carrier_id BETWEEN phrase."idPrefix" AND phrase."idEnd"
        AND padded_name LIKE ALL (phrase.patterns)
      ORDER BY word, word_count, carrier_id
      LIMIT phrase."limit"
    )
  ) AS matches`;

interface MatchRow {
  index: number;
  carrierId: string;
  isListed: boolean;
  name: string;
  isPrefixMatch: boolean;
}

function buildPhraseParameter(words: Phrase, index: number, scope: SearchScope): object {
  // The last word may be unfinished, and a single letter is an initial.
  const terms = words.map((word, wordIndex) => ({
    word,
    isPrefix: wordIndex === words.length - 1 || /^[a-z]$/.test(word),
  }));
  const key = words.join('');
  const idPrefix = scope.nation ?? '';
  return {
    index,
    key,
    keyEnd: key + MAX_CHARACTER,
    // Words hold letters and digits only, so they contain no LIKE wildcard.
    patterns: terms.map(({ word, isPrefix }) => (isPrefix ? `% ${word}%` : `% ${word} %`)),
    ranges: terms.map(({ word, isPrefix }) => ({
      low: word,
      high: isPrefix ? word + MAX_CHARACTER : word,
    })),
    idPrefix,
    idEnd: idPrefix + MAX_CHARACTER,
    // A carrier can match twice, by its legal name and by its trading name.
    limit: scope.limit * 2,
  };
}

function checkIsExact({ name, isPrefixMatch }: MatchRow, words: Phrase): boolean {
  if (isPrefixMatch) return name === words.join('');
  const nameWords = name.trim().split(' ');
  return nameWords.length === words.length && words.every((word) => nameWords.includes(word));
}

/** Returns the matches of each phrase in index order. A carrier can occur more than once. */
export async function findNameMatches(
  database: Queryable,
  phrases: Phrase[],
  scope: SearchScope,
): Promise<NameMatch[][]> {
  if (phrases.length === 0) return [];
  const parameters = phrases.map((words, index) => buildPhraseParameter(words, index, scope));
  const { rows } = await database.query<MatchRow>({
    name: 'find_name_matches',
    text: FIND_NAME_MATCHES_SQL,
    values: [JSON.stringify(parameters)],
  });
  const matches = phrases.map((): NameMatch[] => []);
  for (const row of rows) {
    const { index, carrierId, isListed } = row;
    matches[index]?.push({ carrierId, isListed, isExact: checkIsExact(row, phrases[index] ?? []) });
  }
  return matches;
}
