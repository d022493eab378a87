const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Initials and digits are never corrected, because another one is usually another firm. */
export function checkIsCorrectable(word: string): boolean {
  return /^[a-z]{3,24}$/.test(word);
}

/** Returns every spelling one deletion, transposition, substitution or insertion from `word`. */
export function listSingleEdits(word: string): string[] {
  if (!checkIsCorrectable(word)) return [];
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
