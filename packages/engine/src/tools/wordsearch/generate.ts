import { UserError } from '../../core/errors';
import type { Job } from '../../core/job';
import { createRandom, shuffle, type Random } from '../../core/random';
import { arrange, liftOneOf } from './arrange';
import { createBoard, EMPTY, NOWHERE, type Board } from './board';
import { stepsOf, type WordSearch, type WordSearchRules } from './puzzle';
import { strayFinder, type FindStrays } from './strays';

const REDRAW_ROUNDS = 4;
const FILL_WORK_LIMIT = 8_000_000;

/** Fills the empty cells so that no stray word can be read. Where no letter will do, a word gives way. */
function* fill(board: Board, findStrays: FindStrays, alphabet: string, random: Random): Job<Uint16Array> {
  const draw = () => alphabet.charCodeAt(random.below(alphabet.length));
  const distinct = [...new Set(alphabet)].map((letter) => letter.charCodeAt(0));
  const letters = board.letters.map((letter) => (letter === EMPTY ? draw() : letter));
  const workLimit = board.work + FILL_WORK_LIMIT;

  const redraw = (cell: number) =>
    board.letters[cell] === EMPTY &&
    [draw(), ...shuffle(distinct, random)].some((letter) => {
      letters[cell] = letter;
      return findStrays(letters, cell).length === 0;
    });

  for (
    let round = 1, strays = findStrays(letters);
    strays.length > 0;
    round++, strays = findStrays(letters)
  ) {
    const spelled = strays.map((cells) => cells.map((cell) => letters[cell]));
    for (const [at, cells] of strays.entries()) {
      if (board.work > workLimit) {
        throw new UserError(
          'These words are so short and alike that they turn up all over the grid. Use fewer, or longer ones.',
        );
      }
      const stillThere = cells.every((cell, place) => letters[cell] === spelled[at][place]);
      if (stillThere && !cells.some(redraw) && round > REDRAW_ROUNDS) liftOneOf(board, cells, random);
      if (at % 8 === 7) yield 1;
    }
  }
  return letters;
}

/** Fill letters are drawn from `alphabet`. Words that find no place are returned in `unplaced`. */
export function* generateWordSearch(rules: WordSearchRules, alphabet: string, seed: number): Job<WordSearch> {
  const { words, size } = rules;
  const random = createRandom(seed);
  const board = createBoard(words, size, stepsOf(rules.directions));
  const findStrays = strayFinder(board, [words, rules.blocked]);
  yield* arrange(board, findStrays, random);
  const letters = yield* fill(board, findStrays, alphabet, random);
  return {
    grid: Array.from({ length: size }, (_, row) => [
      ...String.fromCharCode(...letters.subarray(row * size, (row + 1) * size)),
    ]),
    placements: words.flatMap((word, at) => {
      const slot = board.slots[at];
      if (slot === NOWHERE) return [];
      const [dr, dc] = board.steps[slot & 7];
      return [{ word, row: Math.floor((slot >> 3) / size), col: (slot >> 3) % size, dr, dc }];
    }),
    unplaced: words.filter((_, at) => board.slots[at] === NOWHERE),
  };
}
