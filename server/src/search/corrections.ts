import type { Queryable } from '../database/pool.ts';
import { checkIsCorrectable, listSingleEdits } from './edits.ts';
import { findKnownPrefixes, findWordFrequencies } from './lexicon.ts';
import type { Phrase } from './nameMatches.ts';
import { OMITTED_SPELLINGS, splitSearchWords } from './searchWords.ts';

const MAX_CORRECTION_COUNT = 24;
/** One misspelt word is promised; a second is corrected when the lexicon allows it. */
const MAX_SUSPECT_COUNT = 2;

interface Diagnosis {
  words: Phrase;
  suspectIndexes: number[];
  /** True if no name contains the suspects, so that every one of them must be replaced. */
  areUnknown: boolean;
}

/** Suspects the unknown words. If there are none, an error has made a real word, likely a rare one. */
async function diagnosePhrases(database: Queryable, phrases: Phrase[]): Promise<Diagnosis[]> {
  const lastWords = phrases.flatMap((words) => words.slice(-1));
  const [frequencies, knownPrefixes] = await Promise.all([
    findWordFrequencies(database, phrases.flat()),
    findKnownPrefixes(database, lastWords),
  ]);
  return phrases.map((words) => {
    const entries = words.map((word, index) => ({
      index,
      frequency: frequencies.get(word) ?? 0,
      isKnown:
        word.length === 1 ||
        (index === words.length - 1 ? knownPrefixes.has(word) : frequencies.has(word)),
    }));
    const unknownIndexes = entries.filter((entry) => !entry.isKnown).map((entry) => entry.index);
    if (unknownIndexes.length > MAX_SUSPECT_COUNT) {
      return { words, suspectIndexes: [], areUnknown: false };
    }
    if (unknownIndexes.length > 0)
      return { words, suspectIndexes: unknownIndexes, areUnknown: true };
    const rarestIndexes = entries
      .filter((entry) => checkIsCorrectable(words[entry.index] ?? ''))
      .sort((left, right) => left.frequency - right.frequency)
      .slice(0, MAX_SUSPECT_COUNT)
      .map((entry) => entry.index);
    return { words, suspectIndexes: rarestIndexes, areUnknown: false };
  });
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

function replaceSuspects(
  { words, suspectIndexes, areUnknown }: Diagnosis,
  replacements: Map<string, string[]>,
): Phrase[] {
  const replaceAt = (phrase: Phrase, index: number, maxCount: number): Phrase[] =>
    (replacements.get(phrase[index] ?? '') ?? [])
      .slice(0, maxCount)
      .map((replacement) => phrase.with(index, replacement));

  if (!areUnknown) {
    const countPerWord = MAX_CORRECTION_COUNT / suspectIndexes.length;
    return suspectIndexes.flatMap((index) => replaceAt(words, index, countPerWord));
  }
  const countPerWord = Math.round(MAX_CORRECTION_COUNT ** (1 / suspectIndexes.length));
  return suspectIndexes.reduce(
    (phrases, index) => phrases.flatMap((phrase) => replaceAt(phrase, index, countPerWord)),
    [words],
  );
}

/** Returns, for each phrase, the phrases that correct a typing error in it, likeliest first. */
export async function listCorrections(database: Queryable, phrases: Phrase[]): Promise<Phrase[][]> {
  const diagnoses = await diagnosePhrases(database, phrases);
  const suspectWords = diagnoses.flatMap(({ words, suspectIndexes }) =>
    words.filter((_word, index) => suspectIndexes.includes(index)),
  );
  const lastWords = new Set(phrases.flatMap((words) => words.slice(-1)));
  const replacements = await findReplacements(database, [...new Set(suspectWords)], lastWords);
  return diagnoses.map((diagnosis) =>
    replaceSuspects(diagnosis, replacements).map((words) => splitSearchWords(words.join(' '))),
  );
}
