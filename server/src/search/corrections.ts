import type { Queryable } from '../database/pool.ts';
import { listSingleEdits } from './edits.ts';
import { findKnownPrefixes, findWordFrequencies } from './lexicon.ts';
import type { Phrase } from './nameMatches.ts';
import { OMITTED_SPELLINGS, splitSearchWords } from './searchWords.ts';

const MAX_CORRECTION_COUNT = 24;
/** One misspelt word is promised; a second is corrected when the lexicon allows it. */
const MAX_UNKNOWN_WORD_COUNT = 2;

/** Returns the indexes of the words of each phrase that no name contains. */
async function findUnknownIndexes(database: Queryable, phrases: Phrase[]): Promise<number[][]> {
  const [frequencies, knownPrefixes] = await Promise.all([
    findWordFrequencies(database, phrases.flat()),
    findKnownPrefixes(
      database,
      phrases.flatMap((words) => words.slice(-1)),
    ),
  ]);
  return phrases.map((words) =>
    words.flatMap((word, index) => {
      const isKnown = index === words.length - 1 ? knownPrefixes.has(word) : frequencies.has(word);
      return isKnown ? [] : [index];
    }),
  );
}

/** Maps each of `words` to its known spellings one edit away, most frequent first. */
async function findReplacements(
  database: Queryable,
  words: string[],
  lastWords: Set<string>,
): Promise<Map<string, string[]>> {
  const editsByWord = new Map(words.map((word) => [word, listSingleEdits(word)]));
  const frequencies = await findWordFrequencies(database, [...editsByWord.values()].flat());
  for (const spelling of OMITTED_SPELLINGS) frequencies.set(spelling, Number.MAX_SAFE_INTEGER);
  const getFrequency = (word: string): number => frequencies.get(word) ?? 0;

  // A last word with no complete correction may be both misspelt and unfinished.
  const unfinishedEdits = [...editsByWord]
    .filter(([word, edits]) => lastWords.has(word) && !edits.some(getFrequency))
    .flatMap(([, edits]) => edits);
  const knownPrefixes = await findKnownPrefixes(database, unfinishedEdits);

  return new Map(
    [...editsByWord].map(([word, edits]) => [
      word,
      edits
        .filter((edit) => frequencies.has(edit) || knownPrefixes.has(edit))
        .sort((left, right) => getFrequency(right) - getFrequency(left)),
    ]),
  );
}

function replaceWords(
  words: Phrase,
  unknownIndexes: number[],
  replacements: Map<string, string[]>,
): Phrase[] {
  const replaceAt = (phrase: Phrase, index: number, maxCount: number): Phrase[] =>
    (replacements.get(phrase[index] ?? '') ?? [])
      .slice(0, maxCount)
      .map((replacement) => phrase.with(index, replacement));

  // When every word is known, the typing error has produced another real word, in any position.
  if (unknownIndexes.length === 0) {
    const countPerWord = Math.ceil(MAX_CORRECTION_COUNT / words.length);
    return words.flatMap((_word, index) => replaceAt(words, index, countPerWord));
  }
  const countPerWord = Math.round(MAX_CORRECTION_COUNT ** (1 / unknownIndexes.length));
  return unknownIndexes.reduce(
    (phrases, index) => phrases.flatMap((phrase) => replaceAt(phrase, index, countPerWord)),
    [words],
  );
}

/** Returns, for each phrase, the phrases that correct a typing error in it, likeliest first. */
export async function listCorrections(database: Queryable, phrases: Phrase[]): Promise<Phrase[][]> {
  const unknownIndexLists = await findUnknownIndexes(database, phrases);
  const suspectWords = phrases.flatMap((words, phraseIndex) => {
    const unknownWords = words.filter((_word, index) =>
      unknownIndexLists[phraseIndex]?.includes(index),
    );
    if (unknownWords.length > MAX_UNKNOWN_WORD_COUNT) return [];
    return unknownWords.length > 0 ? unknownWords : words;
  });
  const lastWords = new Set(phrases.flatMap((words) => words.slice(-1)));
  const replacements = await findReplacements(database, [...new Set(suspectWords)], lastWords);
  return phrases.map((words, phraseIndex) =>
    replaceWords(words, unknownIndexLists[phraseIndex] ?? [], replacements).map((correction) =>
      splitSearchWords(correction.join(' ')),
    ),
  );
}
