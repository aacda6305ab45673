// Solves as a person would, always by the easiest technique that gets anywhere, and never by guessing.
import { chain, wing } from './chains';
import type { Geometry } from './geometry';
import { fish, hiddenSet, lockedCandidates, nakedSet } from './sets';
import { anySingle, countOpen, hiddenSingle, lastCell } from './singles';
import { bitOf, load, type Cells } from './solver';

interface Technique {
  name: string;
  apply: (geometry: Geometry, cells: Cells) => boolean;
}

/** From the easiest. The ids are stored with puzzles. */
export const TECHNIQUES = {
  lastCell: { name: 'Last empty cell', apply: lastCell },
  boxSingle: { name: 'Only place in a box', apply: (grid, cells) => hiddenSingle(grid, cells, grid.boxes) },
  lineSingle: {
    name: 'Only place in a line',
    apply: (grid, cells) => hiddenSingle(grid, cells, grid.houses),
  },
  nakedSingle: { name: 'Naked single', apply: anySingle },
  lockedCandidates: { name: 'Locked candidates', apply: lockedCandidates },
  nakedPair: { name: 'Naked pair', apply: (grid, cells) => nakedSet(grid, cells, 2) },
  hiddenPair: { name: 'Hidden pair', apply: (grid, cells) => hiddenSet(grid, cells, 2) },
  nakedTriple: { name: 'Naked triple', apply: (grid, cells) => nakedSet(grid, cells, 3) },
  hiddenTriple: { name: 'Hidden triple', apply: (grid, cells) => hiddenSet(grid, cells, 3) },
  xWing: { name: 'X-wing', apply: (grid, cells) => fish(grid, cells, 2) },
  swordfish: { name: 'Swordfish', apply: (grid, cells) => fish(grid, cells, 3) },
  xyWing: { name: 'XY-wing', apply: (grid, cells) => wing(grid, cells, 2) },
  xyzWing: { name: 'XYZ-wing', apply: (grid, cells) => wing(grid, cells, 3) },
  chain: { name: 'Chain', apply: chain },
} satisfies Record<string, Technique>;

export type TechniqueId = keyof typeof TECHNIQUES;

export const TECHNIQUE_IDS = Object.keys(TECHNIQUES) as TechniqueId[];

export const rankOf = (id: TechniqueId): number => TECHNIQUE_IDS.indexOf(id);

/** This technique does the work of all before it, and faster. */
export const ALL_SINGLES = rankOf('nakedSingle');

const LADDER = Object.values<Technique>(TECHNIQUES).map(({ apply }) => apply);

/** Climbs from the rank `from` until `isDone`. Returns the highest rank used, or `null` if `ceiling` is too low. */
export function climb(
  geometry: Geometry,
  cells: Cells,
  from: number,
  ceiling: number,
  isDone: () => boolean,
) {
  let highest = from;
  for (let rank = from; rank <= ceiling;) {
    if (isDone()) return highest;
    if (!LADDER[rank](geometry, cells)) rank++;
    else {
      highest = Math.max(highest, rank);
      rank = highest >= ALL_SINGLES ? ALL_SINGLES : 0;
    }
  }
  return null;
}

/** The hardest technique that a puzzle needs, or `null` if they are not enough. An empty cell is 0. */
export function grade(geometry: Geometry, givens: readonly number[]): TechniqueId | null {
  const cells = load(geometry, Int32Array.from(givens, bitOf), new Int32Array(givens.length));
  const rank = climb(geometry, cells, 0, LADDER.length - 1, () => countOpen(cells) === 0);
  return rank === null ? null : TECHNIQUE_IDS[rank];
}
