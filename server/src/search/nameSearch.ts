import type { Queryable } from '../database/pool.ts';
import { listCorrections } from './corrections.ts';
import { findNameMatches } from './nameMatches.ts';
import type { NameMatch, Phrase } from './nameMatches.ts';
import { listRespacings } from './respacings.ts';
import type { SearchScope } from './searchScope.ts';
import { OMITTED_SPELLINGS, splitSearchWords } from './searchWords.ts';

/** Bounds the work of a query. No firm needs more words to be told apart. */
const MAX_WORD_COUNT = 12;

export interface NameSearchResult {
  matches: NameMatch[];
  isNearMatch: boolean;
}

interface NameSearchOptions extends SearchScope {
  /** How many of the names that match nothing as typed are searched for near matches. */
  maxNearMatchCount: number;
}

interface SearchStage {
  /** Returns the phrases to look up for each typed phrase. */
  listPhrases(database: Queryable, typedPhrases: Phrase[]): Phrase[][] | Promise<Phrase[][]>;
  isNearMatch: boolean;
  requiresExactName: boolean;
}

/** Adds the reading in which the last word is the start of "Limited" or the like. */
function listTypedReadings(words: Phrase): Phrase[] {
  const lastWord = words.at(-1) ?? '';
  const completions = OMITTED_SPELLINGS.filter(
    (spelling) => words.length > 1 && lastWord.length > 1 && spelling.startsWith(lastWord),
  );
  return [
    words,
    ...completions.map((completion) => splitSearchWords(words.with(-1, completion).join(' '))),
  ];
}

/** Drops up to two trailing words, such as a town, while at least half of the words remain. */
function listTruncations(words: Phrase): Phrase[] {
  return [1, 2].filter((count) => count <= words.length / 2).map((count) => words.slice(0, -count));
}

/** A name gets the matches of the first stage that has any. */
const SEARCH_STAGES: SearchStage[] = [
  {
    listPhrases: (_database, phrases) => phrases.map(listTypedReadings),
    isNearMatch: false,
    requiresExactName: false,
  },
  { listPhrases: listRespacings, isNearMatch: false, requiresExactName: false },
  { listPhrases: listCorrections, isNearMatch: true, requiresExactName: false },
  {
    listPhrases: (_database, phrases) => phrases.map(listTruncations),
    isNearMatch: true,
    requiresExactName: true,
  },
];

/** Orders exact names first, then listed before unlisted, and keeps each carrier once. */
function rankMatches(matches: NameMatch[], limit: number): NameMatch[] {
  const sortedMatches = matches.toSorted(
    (left, right) =>
      Number(right.isExact) - Number(left.isExact) ||
      Number(right.isListed) - Number(left.isListed),
  );
  const matchesById = new Map<string, NameMatch>();
  for (const match of sortedMatches) {
    if (!matchesById.has(match.carrierId)) matchesById.set(match.carrierId, match);
  }
  return [...matchesById.values()].slice(0, limit);
}

async function runStage(
  database: Queryable,
  stage: SearchStage,
  typedPhrases: Phrase[],
  scope: SearchScope,
): Promise<NameMatch[][]> {
  const phraseLists = await stage.listPhrases(database, typedPhrases);
  const matchLists = await findNameMatches(database, phraseLists.flat(), scope);
  return phraseLists.map((phrases) => {
    const matches = matchLists.splice(0, phrases.length).flat();
    const acceptedMatches = matches.filter((match) => match.isExact || !stage.requiresExactName);
    return rankMatches(acceptedMatches, scope.limit);
  });
}

/** Searches any number of names in a bounded number of statements; one result for each name. */
export async function searchNames(
  database: Queryable,
  names: string[],
  { maxNearMatchCount, ...scope }: NameSearchOptions,
): Promise<NameSearchResult[]> {
  const searches = names.map((name) => {
    const result: NameSearchResult = { matches: [], isNearMatch: false };
    return { words: splitSearchWords(name).slice(0, MAX_WORD_COUNT), result };
  });
  for (const stage of SEARCH_STAGES) {
    const pending = searches
      .filter(({ words, result }) => words.length > 0 && result.matches.length === 0)
      .slice(0, stage.isNearMatch ? maxNearMatchCount : undefined);
    if (pending.length === 0) break;
    const typedPhrases = pending.map((search) => search.words);
    const matchLists = await runStage(database, stage, typedPhrases, scope);
    pending.forEach((search, index) => {
      const matches = matchLists[index] ?? [];
      search.result = { matches, isNearMatch: stage.isNearMatch && matches.length > 0 };
    });
  }
  return searches.map((search) => search.result);
}
