import { chunks } from '../../core/chunks';
import { UserError } from '../../core/errors';
import type { Job } from '../../core/job';
import { createRandom, shuffle, type Random } from '../../core/random';
import { arrange, liftOneOf } from './arrange';
import { createBoard, EMPTY, NOWHERE, type Board } from './board';
import { stepsOf, type WordSearch, type WordSearchRules } from './puzzle';
import { strayFinder, type FindStrays } from './strays';

const REDRAW_ROUNDS = 4;
const FILL_WORK_LIMIT = 8_000_000;

const MOST_MESSAGE_WORK = 30_000_000;
const MOST_MESSAGE_TRIES = 60;

/**
 * Fills the empty cells so that no stray word can be read. Where no letter will do, a word gives way. That
 * would shift a message, so with one the result is then `null`.
 */
function* fill(
  board: Board,
  { cells: shape, message = '' }: WordSearchRules,
  findStrays: FindStrays,
  alphabet: string,
  random: Random,
): Job<Uint16Array | null> {
  const draw = () => alphabet.charCodeAt(random.below(alphabet.length));
  const distinct = [...new Set(alphabet)].map((letter) => letter.charCodeAt(0));
  const spelling = new Set<number>();
  const letters = board.letters.map((letter, cell) => {
    if (letter !== EMPTY || shape?.[cell] === false) return letter;
    return spelling.size < message.length ? message.charCodeAt(spelling.add(cell).size - 1) : draw();
  });
  if (spelling.size < message.length) {
    throw new UserError(
      `The words leave ${spelling.size} cells, and the message has ${message.length} letters. Shorten it, or use a larger grid.`,
    );
  }
  const workLimit = board.work + FILL_WORK_LIMIT;

  const redraw = (cell: number) =>
    board.letters[cell] === EMPTY &&
    !spelling.has(cell) &&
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
      if (stillThere && !cells.some(redraw) && round > REDRAW_ROUNDS) {
        if (message) return null;
        liftOneOf(board, cells, random);
      }
      if (at % 8 === 7) yield 1;
    }
  }
  return letters;
}

function puzzleOf(board: Board, words: readonly string[], letters: Uint16Array): WordSearch {
  const { size } = board;
  return {
    grid: chunks(
      Array.from(letters, (letter) => (letter === EMPTY ? '' : String.fromCharCode(letter))),
      size,
    ),
    placements: words.flatMap((word, at) => {
      const slot = board.slots[at];
      if (slot === NOWHERE) return [];
      const [dr, dc] = board.steps[slot & 7];
      return [{ word, row: Math.floor((slot >> 3) / size), col: (slot >> 3) % size, dr, dc }];
    }),
    unplaced: words.filter((_, at) => board.slots[at] === NOWHERE),
  };
}

/** Fill letters are drawn from `alphabet`. Words that find no place are returned in `unplaced`. */
export function* generateWordSearch(rules: WordSearchRules, alphabet: string, seed: number): Job<WordSearch> {
  const { words, size, cells, message = '' } = rules;
  const random = createRandom(seed);
  const room = (cells?.filter(Boolean).length ?? size * size) - message.length;
  for (let [tries, work] = [0, 0]; tries < MOST_MESSAGE_TRIES && work < MOST_MESSAGE_WORK; tries++) {
    const board = createBoard(words, size, stepsOf(rules.directions), cells);
    const findStrays = strayFinder(board, [words, rules.blocked]);
    yield* arrange(board, room, findStrays, random);
    const letters = yield* fill(board, rules, findStrays, alphabet, random);
    if (letters) return puzzleOf(board, words, letters);
    work += board.work;
  }
  throw new UserError('The message keeps spelling a word of the list, or a rude one. Reword it.');
}
