const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const MAX_WORD_LENGTH = 24;

/** Initials and digits are never corrected, because another one is usually another firm. */
export function checkIsCorrectable(word: string): boolean {
  return word.length <= MAX_WORD_LENGTH && /[a-z]{3}/.test(word);
}

function listLetterEdits(letters: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= letters.length; index += 1) {
    const head = letters.slice(0, index);
    const tail = letters.slice(index);
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) edits.push(head + letter + tail.slice(1), head + letter + tail);
  }
  return edits;
}

/** Returns every spelling in which one letter of `word` is deleted, moved, replaced or inserted. */
export function listSingleEdits(word: string): string[] {
  if (!checkIsCorrectable(word)) return [];
  const edits = [...word.matchAll(/[a-z]{3,}/g)].flatMap(({ 0: letters, index }) =>
    listLetterEdits(letters).map(
      (edit) => word.slice(0, index) + edit + word.slice(index + letters.length),
    ),
  );
  return [...new Set(edits)].filter((edit) => edit !== word);
}

export function checkIsSingleEdit(word: string, otherWord: string): boolean {
  // One edit changes the length by one at most and leaves one end, which rules out most pairs.
  const isPlausible =
    Math.abs(word.length - otherWord.length) <= 1 &&
    (word[0] === otherWord[0] || word.at(-1) === otherWord.at(-1));
  return isPlausible && listSingleEdits(word).includes(otherWord);
}
