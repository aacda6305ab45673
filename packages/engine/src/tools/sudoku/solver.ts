// A grid being solved is one number a cell. An open cell has a bit for each digit that it may still take.
// A filled cell has its digit's bit moved up by `FILLED`, so it matches no candidate.
import type { Random } from '../../core/random';
import type { Geometry } from './geometry';

export type Cells = Int32Array;

export const FILLED = 16;
export const CANDIDATES = 0xffff;
const IMPOSSIBLE = -1;

export function countBits(bits: number): number {
  let count = 0;
  for (; bits !== 0; bits &= bits - 1) count++;
  return count;
}

export const bitOf = (digit: number): number => (digit === 0 ? 0 : 1 << (digit - 1));
export const digitOf = (bit: number): number => 32 - Math.clz32(bit);

/** Sets `cells` to the start of a puzzle. `givens` has a digit's bit, or 0, for each cell. */
export function load({ size, cellCount, houses }: Geometry, givens: Int32Array, cells: Cells): Cells {
  const all = (1 << size) - 1;
  for (let cell = 0; cell < cellCount; cell++) cells[cell] = givens[cell] << FILLED || all;
  for (let index = 0; index < houses.length; index++) {
    const house = houses[index];
    let used = 0;
    for (let at = 0; at < size; at++) used |= givens[house[at]];
    for (let at = 0; at < size; at++) cells[house[at]] &= ~used;
  }
  return cells;
}

const singles = new Int16Array(256);

/** Fills in naked and hidden singles until there are none. Returns the open cells left, or `IMPOSSIBLE`. */
export function fillSingles({ size, cellCount, houses, peers }: Geometry, cells: Cells): number {
  const all = (1 << size) - 1;
  const queue = singles;
  let queued = 0;
  let open = 0;
  for (let cell = 0; cell < cellCount; cell++) {
    const bits = cells[cell];
    if (bits === 0) return IMPOSSIBLE;
    if ((bits & all) === 0) continue;
    open++;
    if ((bits & (bits - 1)) === 0) queue[queued++] = cell;
  }
  do {
    while (queued > 0) {
      const cell = queue[--queued];
      const bit = cells[cell];
      const others = peers[cell];
      cells[cell] = bit << FILLED;
      open--;
      for (let at = others.length - 1; at >= 0; at--) {
        const peer = others[at];
        let bits = cells[peer];
        if ((bits & bit) === 0) continue;
        if ((bits ^= bit) === 0) return IMPOSSIBLE;
        cells[peer] = bits;
        if ((bits & (bits - 1)) === 0) queue[queued++] = peer;
      }
    }
    for (let index = houses.length - 1; index >= 0 && open > 0; index--) {
      const house = houses[index];
      let once = 0;
      let twice = 0;
      for (let at = 0; at < size; at++) {
        const bits = cells[house[at]];
        twice |= once & bits;
        once |= bits;
      }
      if (((once | (once >>> FILLED)) & all) !== all) return IMPOSSIBLE;
      for (let at = 0, hidden = once & ~twice & all; hidden !== 0; at++) {
        const cell = house[at];
        const bit = cells[cell] & hidden;
        if (bit === 0) continue;
        if ((bit & (bit - 1)) !== 0) return IMPOSSIBLE;
        hidden ^= bit;
        if (bit === cells[cell]) continue;
        cells[cell] = bit;
        queue[queued++] = cell;
      }
    }
  } while (queued > 0);
  return open;
}

function fewestCandidates(cells: Cells): number {
  let best = 0;
  let fewest = Infinity;
  for (let cell = 0; cell < cells.length && fewest > 2; cell++) {
    const bits = cells[cell] & CANDIDATES;
    const count = bits === 0 ? Infinity : countBits(bits);
    if (count < fewest) {
      best = cell;
      fewest = count;
    }
  }
  return best;
}

/** Any one solution, found by trial. `cells` is used up. With `random`, digits are tried in random order. */
export function findSolution(geometry: Geometry, cells: Cells, random?: Random): Cells | null {
  for (;;) {
    const open = fillSingles(geometry, cells);
    if (open <= 0) return open === 0 ? cells : null;
    const cell = fewestCandidates(cells);
    let bits = cells[cell];
    for (let skipped = random ? random.below(countBits(bits)) : 0; skipped > 0; skipped--) bits &= bits - 1;
    const trial = cells.slice();
    cells[cell] ^= trial[cell] = bits & -bits;
    const solution = findSolution(geometry, trial, random);
    if (solution) return solution;
  }
}
