// Fills a grid at random, takes clues out, and grades what is left. A near miss has its clues moved, one at
// a time, which costs a fraction of starting again.
import { chunks } from '../../core/chunks';
import type { Job } from '../../core/job';
import { createRandom } from '../../core/random';
import { dig } from './dig';
import type { Geometry } from './geometry';
import { ALL_SINGLES, grade, rankOf } from './grade';
import type { Standard, Sudoku } from './puzzle';
import { digitOf, FILLED, fillSingles, findSolution, load } from './solver';

/** Far more than any level takes, so only a standard that cannot be met gets here. */
const MOST_GRIDS = 10_000;
const MOVES_A_GRID = 15;

export function* generateSudoku(
  geometry: Geometry,
  { clues: [fewest, most], techniques, symmetric = false }: Standard,
  seed: number,
  isTaken: (givens: number[][]) => boolean,
): Job<Omit<Sudoku, 'difficulty'>> {
  const { size, cellCount } = geometry;
  const random = createRandom(seed);
  const [floor, ceiling] = techniques.map(rankOf);
  const beyondSingles = floor > ALL_SINGLES;
  const rowsOf = (bits: Int32Array) => chunks(Array.from(bits, digitOf), size);
  const scratch = new Int32Array(cellCount);

  function judge(bits: Int32Array) {
    if (bits.filter(Boolean).length > most) return null;
    if (beyondSingles && fillSingles(geometry, load(geometry, bits, scratch)) === 0) return null;
    const givens = rowsOf(bits);
    const technique = grade(geometry, givens.flat());
    const inLevel = technique && rankOf(technique) >= floor && rankOf(technique) <= ceiling;
    return inLevel && !isTaken(givens) ? { givens, technique } : null;
  }

  for (let grids = 0; grids < MOST_GRIDS; grids++) {
    yield 0;
    const empty = new Int32Array(cellCount).fill((1 << size) - 1);
    const solution = findSolution(geometry, empty, random)?.map((cell) => cell >>> FILLED);
    if (!solution) break;
    // Few puzzles need more than singles, and those only once every spare clue has gone.
    const fewestClues = beyondSingles ? fewest : fewest + random.below(most - fewest + 1);
    const { givens, moveClue } = dig(geometry, solution, { fewestClues, ceiling, symmetric }, random);
    let found = judge(givens);
    for (let moves = 0; !found && beyondSingles && moves < MOVES_A_GRID; moves++) {
      yield 0;
      if (moveClue()) found = judge(givens);
    }
    if (found) return { ...found, solution: rowsOf(solution) };
  }
  throw new Error('No puzzle of this level was found.');
}
