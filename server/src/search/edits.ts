const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 24;

/**
 * Returns every spelling one deletion, transposition, substitution or insertion from `word`.
 * A word that holds a digit has none, because another digit is usually another firm.
 */
export function listSingleEdits(word: string): string[] {
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) return [];
  if (!/^[a-z]+$/.test(word)) return [];
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  edits.delete(word);
  return [...edits];
}
