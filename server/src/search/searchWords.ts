import { splitNameWords } from '../text/names.ts';

/** Words that people add or omit freely when they type a firm's name. */
const STOP_WORDS = new Set(['ltd', 'plc', 'llp', 'cic', 'and', 'the']);

/** Correct spellings that the lexicon lacks, because indexing drops or abbreviates them. */
export const OMITTED_SPELLINGS = [...STOP_WORDS, 'limited', 'company'];

/** Joins each run of single characters, so that "J.B.", "J & B" and "JB" are one word. */
function joinInitials(words: string[]): string[] {
  const joinedWords: string[] = [];
  words.forEach((word, index) => {
    const continuesInitials = word.length === 1 && words[index - 1]?.length === 1;
    joinedWords.push(continuesInitials ? `${joinedWords.pop()}${word}` : word);
  });
  return joinedWords;
}

/** Returns the words by which a name is indexed and a query is matched. */
export function splitSearchWords(name: string): string[] {
  const words = splitNameWords(name);
  const significantWords = joinInitials(words.filter((word) => !STOP_WORDS.has(word))).filter(
    (word) => !STOP_WORDS.has(word),
  );
  return significantWords.length > 0 ? significantWords : words;
}

/** Returns the value of `carriers.search_names`: each distinct name's words, joined by spaces. */
export function buildSearchNames(name: string, tradingName: string | null): string[] {
  const names = tradingName === null ? [name] : [name, tradingName];
  return [...new Set(names.map((text) => splitSearchWords(text).join(' ')))].filter(Boolean);
}
