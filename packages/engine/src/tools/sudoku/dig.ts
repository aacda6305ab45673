// Takes clues out of a solved grid for as long as a level's techniques can work them out again.
import { shuffle, type Random } from '../../core/random';
import type { Geometry } from './geometry';
import { ALL_SINGLES, climb } from './grade';
import { CANDIDATES, FILLED, fillSingles, findSolution, load, type Cells } from './solver';

/** Cells that come and go together: one, or two that a half turn swaps. */
interface Group {
  cells: number[];
  /** A second solution that the puzzle had without these clues. While it fits the others, they must stay. */
  witness: Cells | null;
}

export interface Limits {
  fewestClues: number;
  /** The rank of the hardest technique allowed. */
  ceiling: number;
  symmetric: boolean;
}

export interface Dig {
  /** A digit's bit, or 0, for each cell. */
  givens: Int32Array;
  /** Puts one clue back and takes out what that frees. Returns whether the puzzle changed. */
  moveClue: () => boolean;
}

export function dig(geometry: Geometry, solution: Int32Array, limits: Limits, random: Random): Dig {
  const { cellCount } = geometry;
  const { fewestClues, ceiling, symmetric } = limits;
  const groups = shuffle(
    Array.from({ length: symmetric ? Math.ceil(cellCount / 2) : cellCount }, (_, cell): Group => ({
      cells: symmetric && 2 * cell + 1 < cellCount ? [cell, cellCount - 1 - cell] : [cell],
      witness: null,
    })),
    random,
  );
  const givens = solution.slice();
  const state = new Int32Array(cellCount);
  const isOpen = (cell: number) => (state[cell] & CANDIDATES) !== 0;
  const isGiven = ({ cells }: Group) => givens[cells[0]] !== 0;
  let clues = cellCount;

  function setGiven({ cells }: Group, given: boolean) {
    for (let at = 0; at < cells.length; at++) givens[cells[at]] = given ? solution[cells[at]] : 0;
    clues += given ? cells.length : -cells.length;
  }

  /** The puzzle could be solved with the group, so it still can if the group can be worked out. */
  function survivesWithout(group: Group): boolean {
    const isDone = () => !group.cells.some(isOpen);
    load(geometry, givens, state);
    if (ceiling < ALL_SINGLES) return climb(geometry, state, 0, ceiling, isDone) !== null;
    fillSingles(geometry, state);
    if (ceiling === ALL_SINGLES || isDone()) return isDone();
    // Most failures have a second solution, which is far quicker to find than the techniques are to exhaust.
    for (const cell of group.cells.filter(isOpen)) {
      const otherwise = state.slice();
      otherwise[cell] &= ~solution[cell];
      if ((group.witness = findSolution(geometry, otherwise))) return false;
    }
    return climb(geometry, state, ALL_SINGLES, ceiling, isDone) !== null;
  }

  function tryRemoving(group: Group): void {
    if (group.witness || clues - group.cells.length < fewestClues) return;
    setGiven(group, false);
    if (!survivesWithout(group)) setGiven(group, true);
  }

  function moveClue(): boolean {
    const kept = shuffle(groups.filter(isGiven), random);
    const removed = groups.filter((group) => !isGiven(group));
    const added = removed[random.below(removed.length)];
    setGiven(added, true);
    const withAdded = clues;
    for (const group of kept) {
      const { witness } = group;
      if (witness && added.cells.some((cell) => witness[cell] >>> FILLED !== solution[cell]))
        group.witness = null;
      tryRemoving(group);
    }
    if (clues < withAdded) return true;
    setGiven(added, false);
    return false;
  }

  groups.forEach(tryRemoving);
  return { givens, moveClue };
}
