import type { Queryable } from '../database/pool.ts';
import { findWordFrequencies } from './lexicon.ts';
import type { Phrase } from './nameMatches.ts';
import { OMITTED_SPELLINGS, splitSearchWords } from './searchWords.ts';

/** Splits are tried within this many letters of a word's start. */
const MAX_SPLIT_OFFSET = 20;

interface Respacing {
  words: Phrase;
  /** The words that the respacing creates, which the lexicon must contain. */
  createdWords: string[];
}

function listJoins(words: Phrase): Respacing[] {
  return words.slice(1).map((word, index) => {
    const joinedWord = `${words[index]}${word}`;
    return { words: words.toSpliced(index, 2, joinedWord), createdWords: [joinedWord] };
  });
}

function listSplits(words: Phrase): Respacing[] {
  return words.flatMap((word, index) =>
    Array.from({ length: Math.min(word.length - 1, MAX_SPLIT_OFFSET) }, (_value, offset) => {
      const createdWords = [word.slice(0, offset + 1), word.slice(offset + 1)];
      return { words: words.toSpliced(index, 1, ...createdWords), createdWords };
    }),
  );
}

/** Handles "smithandsonsltd": without spaces, the words that the index omits are still there. */
function listUnspacedReadings(words: Phrase): Respacing[] {
  const key = words.join('');
  const trimmedKey = key.replace(/^the|(?:ltd|limited|plc|llp)$/g, '');
  return [...new Set([trimmedKey, trimmedKey.replace('and', '')])]
    .filter((reading) => reading !== key && reading.length > key.length / 2)
    .map((reading) => ({ words: [reading], createdWords: [] }));
}

/** Returns, for each phrase, its readings with a space added or removed ("skiphire"). */
export async function listRespacings(database: Queryable, phrases: Phrase[]): Promise<Phrase[][]> {
  const respacingLists = phrases.map((words) => [
    ...listJoins(words),
    ...listSplits(words),
    ...listUnspacedReadings(words),
  ]);
  const frequencies = await findWordFrequencies(
    database,
    respacingLists.flat().flatMap((respacing) => respacing.createdWords),
  );
  const checkIsKnown = (word: string): boolean =>
    frequencies.has(word) || OMITTED_SPELLINGS.includes(word);
  return respacingLists.map((respacings) =>
    respacings
      .filter(({ createdWords }) => createdWords.every(checkIsKnown))
      .map(({ words }) => splitSearchWords(words.join(' '))),
  );
}
