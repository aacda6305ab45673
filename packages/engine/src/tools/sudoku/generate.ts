// Fills a grid at random, takes clues out while the level's techniques still solve it, and grades the rest.
import { chunks } from '../../core/chunks';
import type { Job } from '../../core/job';
import { createRandom, shuffle, type Random } from '../../core/random';
import type { Geometry } from './geometry';
import { ALL_SINGLES, climb, grade, rankOf } from './grade';
import type { Standard, Sudoku } from './puzzle';
import { CANDIDATES, digitOf, FILLED, fillSingles, findSolution, load, type Cells } from './solver';

/** The rarest level is met about once in 50 attempts, so only a standard that cannot be met gets here. */
const MOST_ATTEMPTS = 20_000;

/** Whether a puzzle that could be solved still can be. It can if the removed digits can be worked out again. */
function survives(
  geometry: Geometry,
  cells: Cells,
  solution: Int32Array,
  removed: number[],
  ceiling: number,
) {
  const isOpen = (cell: number) => (cells[cell] & CANDIDATES) !== 0;
  const isDone = () => !removed.some(isOpen);
  if (ceiling < ALL_SINGLES) return climb(geometry, cells, 0, ceiling, isDone) !== null;
  fillSingles(geometry, cells);
  if (ceiling === ALL_SINGLES || isDone()) return isDone();
  // Most failures have a second solution, which is far quicker to find than the techniques are to exhaust.
  for (const cell of removed.filter(isOpen)) {
    const otherwise = cells.slice();
    otherwise[cell] &= ~solution[cell];
    if (findSolution(geometry, otherwise)) return false;
  }
  return climb(geometry, cells, ALL_SINGLES, ceiling, isDone) !== null;
}

/** The givens that are left, as bits, or `null` if they are too many. */
function dig(
  geometry: Geometry,
  solution: Int32Array,
  standard: Standard,
  random: Random,
): Int32Array | null {
  const { cellCount } = geometry;
  const [fewest, most] = standard.clues;
  const [floor, ceiling] = standard.techniques.map(rankOf);
  // Few grids need more than singles, and those only once every spare clue has gone.
  const wanted = floor > ALL_SINGLES ? fewest : fewest + random.below(most - fewest + 1);
  const groups = Array.from(
    { length: standard.symmetric ? Math.ceil(cellCount / 2) : cellCount },
    (_, cell) => (standard.symmetric && 2 * cell + 1 < cellCount ? [cell, cellCount - 1 - cell] : [cell]),
  );
  const givens = solution.slice();
  const cells = new Int32Array(cellCount);
  let clues = cellCount;
  for (const removed of shuffle(groups, random)) {
    if (clues - removed.length < wanted) continue;
    for (const cell of removed) givens[cell] = 0;
    if (survives(geometry, load(geometry, givens, cells), solution, removed, ceiling))
      clues -= removed.length;
    else for (const cell of removed) givens[cell] = solution[cell];
  }
  return clues <= most ? givens : null;
}

export function* generateSudoku(
  geometry: Geometry,
  standard: Standard,
  seed: number,
  isTaken: (givens: number[][]) => boolean,
): Job<Omit<Sudoku, 'difficulty'>> {
  const { size, cellCount } = geometry;
  const random = createRandom(seed);
  const [floor, ceiling] = standard.techniques.map(rankOf);
  const rowsOf = (bits: Int32Array) => chunks(Array.from(bits, digitOf), size);
  for (let attempt = 0; attempt < MOST_ATTEMPTS; attempt++) {
    yield 0;
    const empty = new Int32Array(cellCount).fill((1 << size) - 1);
    const solution = findSolution(geometry, empty, random)?.map((cell) => cell >>> FILLED);
    const bits = solution && dig(geometry, solution, standard, random);
    if (!solution || !bits) continue;
    const givens = rowsOf(bits);
    const technique = grade(geometry, givens.flat());
    if (technique && rankOf(technique) >= floor && rankOf(technique) <= ceiling && !isTaken(givens)) {
      return { givens, solution: rowsOf(solution), technique };
    }
  }
  throw new Error('No puzzle of this level was found.');
}
