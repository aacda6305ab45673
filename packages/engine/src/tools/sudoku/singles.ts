// The steps of a beginner, one kind at a time. Each technique returns whether it changed the grid.
import type { Geometry } from './geometry';
import { CANDIDATES, FILLED, fillSingles, type Cells } from './solver';

function fill({ peers }: Geometry, cells: Cells, cell: number, bit: number): void {
  const others = peers[cell];
  cells[cell] = bit << FILLED;
  for (let at = 0; at < others.length; at++) cells[others[at]] &= ~bit;
}

export function lastCell(geometry: Geometry, cells: Cells): boolean {
  const { houses, size } = geometry;
  let found = false;
  for (let index = 0; index < houses.length; index++) {
    const house = houses[index];
    let open = 0;
    let last = 0;
    for (let at = 0; at < size && open < 2; at++) {
      if ((cells[house[at]] & CANDIDATES) === 0) continue;
      open++;
      last = house[at];
    }
    if (open !== 1) continue;
    fill(geometry, cells, last, cells[last]);
    found = true;
  }
  return found;
}

/** A digit's only place in one of these houses. */
export function hiddenSingle(geometry: Geometry, cells: Cells, houses: number[][]): boolean {
  const { size } = geometry;
  let found = false;
  for (let index = 0; index < houses.length; index++) {
    const house = houses[index];
    let once = 0;
    let twice = 0;
    for (let at = 0; at < size; at++) {
      const bits = cells[house[at]];
      twice |= once & bits;
      once |= bits;
    }
    const hidden = once & ~twice & CANDIDATES;
    for (let at = 0; hidden !== 0 && at < size; at++) {
      const bit = cells[house[at]] & hidden;
      if (bit === 0) continue;
      fill(geometry, cells, house[at], bit);
      found = true;
    }
  }
  return found;
}

export function countOpen(cells: Cells): number {
  let open = 0;
  for (let cell = 0; cell < cells.length; cell++) if (cells[cell] & CANDIDATES) open++;
  return open;
}

export const anySingle = (geometry: Geometry, cells: Cells): boolean =>
  countOpen(cells) > fillSingles(geometry, cells);
