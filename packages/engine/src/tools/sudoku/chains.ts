// Techniques that follow "if not this, then that" from cell to cell.
import type { Geometry } from './geometry';
import { CANDIDATES, countBits, digitOf, type Cells } from './solver';

/** Each is an "either this or that". With the step that leads to each, they make six links. */
const MOST_STRONG_LINKS = 3;

/**
 * A pivot with 2 (XY) or 3 (XYZ) candidates sees two cells of two, which share the digit Z. Whatever the
 * pivot is, one of the three is Z, so a cell that sees all which may be cannot.
 */
export function wing({ cellCount, peers, sees }: Geometry, cells: Cells, pivotCount: 2 | 3): boolean {
  for (let pivot = 0; pivot < cellCount; pivot++) {
    const own = cells[pivot] & CANDIDATES;
    if (countBits(own) !== pivotCount) continue;
    const pincers = peers[pivot].filter((peer) => cells[peer] & own && countBits(cells[peer]) === 2);
    for (const one of pincers) {
      for (const other of pincers) {
        const z = cells[one] & cells[other];
        const isWing = one < other && countBits(z) === 1 && (own & ~z) === (cells[one] ^ cells[other]);
        if (!isWing) continue;
        const seen = peers[one].filter(
          (cell) =>
            cells[cell] & z &&
            sees[other * cellCount + cell] &&
            (!(own & z) || sees[pivot * cellCount + cell]),
        );
        for (const cell of seen) cells[cell] &= ~z;
        if (seen.length > 0) return true;
      }
    }
  }
  return false;
}

/** A candidate is `cell * 16 + digit - 1`. For each, those that are true if it is false. */
function strongLinks({ size, cellCount, houses }: Geometry, cells: Cells): (number[] | undefined)[] {
  const links = Array<number[] | undefined>(cellCount * 16);
  function link(cell: number, bit: number, otherCell: number, otherBit: number) {
    const [one, other] = [cell * 16 + digitOf(bit) - 1, otherCell * 16 + digitOf(otherBit) - 1];
    (links[one] ??= []).push(other);
    (links[other] ??= []).push(one);
  }
  cells.forEach((bits, cell) => {
    if (countBits(bits & CANDIDATES) === 2) link(cell, bits & -bits, cell, bits & (bits - 1));
  });
  for (const house of houses) {
    let twice = 0;
    let thrice = 0;
    for (let at = 0, once = 0; at < size; at++) {
      const bits = cells[house[at]];
      thrice |= twice & bits;
      twice |= once & bits;
      once |= bits;
    }
    for (let paired = twice & ~thrice; paired !== 0; paired &= paired - 1) {
      const bit = paired & -paired;
      const [one, other] = house.filter((cell) => cells[cell] & bit);
      link(one, bit, other, bit);
    }
  }
  return links;
}

/** An alternating chain: what is false both when a candidate is true and when it is false, is false. */
export function chain(geometry: Geometry, cells: Cells): boolean {
  const { cellCount, peers } = geometry;
  const links = strongLinks(geometry, cells);
  const ruledOut = new Int32Array(cellCount);

  /** Marks what a true candidate makes false, and adds the candidates that those make true. */
  function follow(candidate: number, thenTrue: number[] | null): void {
    const cell = candidate >> 4;
    const digit = candidate & 15;
    const bit = 1 << digit;
    const others = peers[cell];
    for (let rest = cells[cell] & ~bit & ~ruledOut[cell]; thenTrue && rest !== 0; rest &= rest - 1) {
      links[cell * 16 + digitOf(rest & -rest) - 1]?.forEach((next) => thenTrue.push(next));
    }
    ruledOut[cell] |= cells[cell] & ~bit;
    for (let at = 0; at < others.length; at++) {
      const peer = others[at];
      if ((cells[peer] & bit & ~ruledOut[peer]) === 0) continue;
      ruledOut[peer] |= bit;
      if (thenTrue) links[peer * 16 + digit]?.forEach((next) => thenTrue.push(next));
    }
  }

  return links.some((first = [], start) => {
    ruledOut.fill(0);
    for (let length = 1, ends = first; length <= MOST_STRONG_LINKS; length++) {
      const next: number[] = [];
      for (let at = 0; at < ends.length; at++) follow(ends[at], length < MOST_STRONG_LINKS ? next : null);
      ends = next;
    }
    const cell = start >> 4;
    const bit = 1 << (start & 15);
    const inCell = ruledOut[cell] & ~bit;
    const seen = peers[cell].filter((peer) => ruledOut[peer] & bit);
    cells[cell] &= ~inCell;
    for (const peer of seen) cells[peer] &= ~bit;
    return inCell !== 0 || seen.length > 0;
  });
}
