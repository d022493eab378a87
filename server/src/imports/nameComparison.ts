import type { Carrier } from '../carriers/schemas.ts';
import { checkIsSingleEdit } from '../search/edits.ts';
import { splitSearchWords } from '../search/searchWords.ts';
import { splitBusinessName } from '../text/names.ts';

/**
 * How a typed name relates to a carrier's legal or trading name, closest first.
 * `shortened`: it omits later words ("Marlow Vale" for "Marlow Vale Skips").
 * `similar`: it adds words or has typing errors, so it may be another firm.
 */
const NAME_RELATIONS = ['same', 'shortened', 'similar', 'different'] as const;
type NameRelation = (typeof NAME_RELATIONS)[number];

function containsAll(words: string[], requiredWords: string[]): boolean {
  return requiredWords.every((word) => words.includes(word));
}

function checkIsSimilarWord(left: string, right: string): boolean {
  return left.startsWith(right) || right.startsWith(left) || checkIsSingleEdit(left, right);
}

function compareWords(typedWords: string[], holderWords: string[]): NameRelation {
  if (typedWords.length === 0 || holderWords.length === 0) return 'different';
  if (typedWords.join('') === holderWords.join('')) return 'same';
  if (containsAll(holderWords, typedWords)) {
    if (containsAll(typedWords, holderWords)) return 'same';
    return typedWords[0] === holderWords[0] ? 'shortened' : 'similar';
  }
  const [shorter, longer] =
    typedWords.length <= holderWords.length ? [typedWords, holderWords] : [holderWords, typedWords];
  const isSimilar = shorter.every((word) =>
    longer.some((other) => checkIsSimilarWord(word, other)),
  );
  return isSimilar ? 'similar' : 'different';
}

export function compareNames(typedName: string, { name, tradingName }: Carrier): NameRelation {
  const typedWords = splitSearchWords(splitBusinessName(typedName).legalName);
  const holderNames = tradingName ? [name, tradingName] : [name];
  const relations = holderNames.map((text) => compareWords(typedWords, splitSearchWords(text)));
  return NAME_RELATIONS.find((relation) => relations.includes(relation)) ?? 'different';
}
