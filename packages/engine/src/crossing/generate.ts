import { UserError } from '../core/errors';
import { step, type Job } from '../core/job';
import { createRandom } from '../core/random';
import { createBoard, FIELD, lowestBit, NOWHERE, restore, sideOf, squeeze, type Board } from './board';
import { DIRS, SIZE, type Crossword, type Placement } from './puzzle';
import { createSearch, type Improve } from './search';

/** Words are in grid spelling. Without a size, the grid is the smallest that holds the most words. */
export interface CrosswordRules {
  words: readonly string[];
  size: number | 'auto';
  /** 1 for the usual amount of search. */
  effort: number;
}

/** The work for each word. Short lists have few layouts, and take less: so much for each other word. */
const WORK_A_WORD = 200_000;
const WORK_A_PAIR = 7_000;
/** The last row and column are the hardest to save, so Auto reaches the full work at 15 words. */
const SHRINKING_WORK_A_TRIPLE = 900;
/** Once every word is in, this share of the work goes on making them cross more often. */
const POLISH = 0.7;
/** No list of real words has been seen to fill a larger share of its grid. */
const DENSEST = 0.95;

/** The largest group of words that are joined by shared letters. No other word can be in the grid. */
export function linkable(words: readonly string[]): string[] {
  let groups: { letters: Set<string>; count: number }[] = [];
  for (const word of words) {
    const joined = groups.filter(({ letters }) => [...word].some((letter) => letters.has(letter)));
    groups = groups.filter((group) => !joined.includes(group));
    groups.push({
      letters: new Set([...word, ...joined.flatMap(({ letters }) => [...letters])]),
      count: joined.reduce((sum, { count }) => sum + count, 1),
    });
  }
  const largest = groups.reduce((best, group) => (group.count > best.count ? group : best));
  return words.filter((word) => largest.letters.has(word[0]));
}

/** The words left out that no search could place, and why. */
export function hopelessIn(
  words: readonly string[],
  { unplaced }: Crossword,
): { words: string[]; reason: string } {
  const joined = unplaced.length > 0 ? linkable(words) : words;
  return {
    words: unplaced.filter((word) => !joined.includes(word)),
    reason: 'No word in the grid has a letter to share',
  };
}

function layoutOf({ slots, usedLines }: Board, words: readonly string[]): Placement[] {
  const [top, left] = Array.from(usedLines, lowestBit);
  const placements = words.flatMap((word, at) => {
    if (slots[at] === NOWHERE) return [];
    const axis = slots[at] >> 10;
    const [line, start] = [(slots[at] >> 5) & 31, slots[at] & 31];
    const [row, col] = axis === 0 ? [line - top, start - left] : [start - top, line - left];
    return [{ word, row, col, axis, cell: row * FIELD + col }];
  });
  placements.sort((one, other) => one.cell - other.cell || one.axis - other.axis);
  const starts = [...new Set(placements.map(({ cell }) => cell))];
  return placements.map(({ word, row, col, axis, cell }) => ({
    word,
    row,
    col,
    dir: DIRS[axis],
    number: starts.indexOf(cell) + 1,
  }));
}

export const signatureOf = ({ layout }: Pick<Crossword, 'layout'>): string => JSON.stringify(layout);

/** Takes a row and a column off the grid for as long as the words on the board can be fitted in again. */
function* shrink(board: Board, improve: Improve, work: number, isTaken: () => boolean): Job<number> {
  const enough = board.placedCount;
  const longest = Math.max(...board.words.map(({ length }) => length));
  const least = Math.max(SIZE.least, longest, Math.ceil(Math.sqrt(board.placedLetters / DENSEST)));
  for (let size = sideOf(board); size > least; size = sideOf(board)) {
    const whole = board.slots.slice();
    squeeze(board, size - 1);
    yield* step(improve({ size: size - 1, work, enough }), SIZE.most - size, SIZE.most - least);
    if (board.placedCount < enough || isTaken()) {
      restore(board, whole);
      break;
    }
  }
  return Math.max(SIZE.least, longest, sideOf(board));
}

/** The layout differs from the `earlier` ones, unless that would cost a word. */
export function* generateCrossword(
  rules: CrosswordRules,
  seed: number,
  earlier: readonly Crossword[],
): Job<Crossword> {
  const words = linkable(rules.words);
  if (words.length < 2) throw new UserError('Words could not be linked; add words sharing letters.');
  const board = createBoard(words);
  const taken = new Set(earlier.map(signatureOf));
  const isTaken = () => taken.size > 0 && taken.has(signatureOf({ layout: layoutOf(board, words) }));
  const improve = createSearch(board, createRandom(seed), isTaken);
  const count = words.length;
  const workOf = (aWord: number) => count * Math.min(WORK_A_WORD, aWord) * rules.effort;
  const work = workOf(WORK_A_PAIR * count);

  let size = rules.size === 'auto' ? SIZE.most : rules.size;
  yield* step(improve({ size, work, enough: count }), 0, 2);
  const complete = board.placedCount === count;
  if (rules.size === 'auto' && (complete || sideOf(board) < size)) {
    size = yield* step(
      shrink(board, improve, workOf(SHRINKING_WORK_A_TRIPLE * count * count), isTaken),
      2,
      4,
    );
  }
  if (complete) yield* step(improve({ size, work: work * POLISH }), 3, 4);

  const layout = layoutOf(board, words);
  return { layout, unplaced: rules.words.filter((word) => !layout.some((placed) => placed.word === word)) };
}
