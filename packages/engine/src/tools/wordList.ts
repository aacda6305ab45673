// The rules that every word puzzle has for its list.
import { gridSpelling, wordFault, type Spelling } from '../words/spelling';
import { textProblems, type Problem } from './validation';

const SHORTEST_WORD = 2;
const LONGEST_CLUE = 120;

/** Editors take a list this long, so that the user can choose what to leave out. */
export const MOST_WORDS_HELD = 300;

/** Why each word cannot go in a grid of this size, or `undefined` where it can. */
export function wordFaults(
  words: readonly string[],
  spelling: Spelling,
  gridSize: number,
): (string | undefined)[] {
  const firstWith = new Map<string, string>();
  return words.map((word) => {
    const fault = wordFault(word);
    if (fault) return fault;
    const letters = gridSpelling(word, spelling);
    if (letters.length < SHORTEST_WORD) return `A word needs at least ${SHORTEST_WORD} letters`;
    if (letters.length > gridSize) {
      return `Longer than the grid: ${letters.length} letters in ${gridSize}×${gridSize}. Shorten it or use a larger grid`;
    }
    const twin = firstWith.get(letters);
    if (twin) return `In the grid this is spelled the same as “${twin}”. Remove one of them`;
    firstWith.set(letters, word);
    return undefined;
  });
}

export function countProblems(path: string, count: number, least: number, most: number): Problem[] {
  if (count < least) return [{ path, unfinished: true, message: `Add at least ${least} words` }];
  if (count > most) {
    return [
      { path, unfinished: true, message: `A puzzle takes up to ${most} words. Remove ${count - most}` },
    ];
  }
  return [];
}

export const clueProblems = (path: string, clue: string): Problem[] =>
  clue.trim() === ''
    ? [{ path, unfinished: true, message: 'Add a clue' }]
    : textProblems(path, clue, LONGEST_CLUE);

/** A row that was left without its word is only unfinished. */
export function wordProblems(
  words: readonly string[],
  spelling: Spelling,
  gridSize: number,
  pathOf: (at: number) => string,
): Problem[] {
  return wordFaults(words, spelling, gridSize).flatMap((message, at): Problem[] => {
    if (words[at] === '') return [{ path: pathOf(at), unfinished: true, message: 'Type the word' }];
    return message ? [{ path: pathOf(at), message }] : [];
  });
}
