// Techniques that rule out candidates because a few digits are confined to a few places.
import type { Geometry } from './geometry';
import { CANDIDATES, countBits, type Cells } from './solver';

function unionOf(cells: Cells, some: number[]): number {
  let bits = 0;
  for (let at = 0; at < some.length; at++) bits |= cells[some[at]];
  return bits & CANDIDATES;
}

/** A digit that one house can hold only where it overlaps another has no other place in that one. */
export function lockedCandidates({ overlaps }: Geometry, cells: Cells): boolean {
  let found = false;
  for (let index = 0; index < overlaps.length; index++) {
    const { shared, rests } = overlaps[index];
    const inBoth = unionOf(cells, shared);
    const locked = inBoth && inBoth & (unionOf(cells, rests[0]) ^ unionOf(cells, rests[1]));
    if (locked === 0) continue;
    for (const rest of rests) for (const cell of rest) cells[cell] &= ~locked;
    found = true;
  }
  return found;
}

/** Hears of a line of a table that cannot have these bits. */
type RuleOut = (line: number, bits: number) => void;

function ruleOutElsewhere(table: Int32Array, chosen: number, union: number, ruleOut: RuleOut): boolean {
  let found = false;
  for (let line = 0; line < table.length; line++) {
    if ((chosen >> line) & 1 || (table[line] & union) === 0) continue;
    ruleOut(line, table[line] & union);
    found = true;
  }
  return found;
}

/**
 * Pairs, triples and fish are one idea, on a table of bits: where `count` lines have only `count` bits
 * between them, no other line can have those.
 */
function findSet(
  table: Int32Array,
  count: number,
  ruleOut: RuleOut,
  from = 0,
  chosen = 0,
  union = 0,
): boolean {
  if (countBits(chosen) === count) return ruleOutElsewhere(table, chosen, union, ruleOut);
  for (let line = from; line < table.length; line++) {
    const wider = union | table[line];
    if (table[line] === 0 || countBits(wider) > count) continue;
    if (findSet(table, count, ruleOut, line + 1, chosen | (1 << line), wider)) return true;
  }
  return false;
}

/** The places in a house where a digit may go. */
function placesOf(cells: Cells, house: number[], bit: number): number {
  let places = 0;
  for (let at = 0; at < house.length; at++) if (cells[house[at]] & bit) places |= 1 << at;
  return places;
}

function removeAt(cells: Cells, house: number[], places: number, bit: number): void {
  for (let at = 0; at < house.length; at++) if ((places >> at) & 1) cells[house[at]] &= ~bit;
}

/** The lines are a house's cells, and the bits their digits. */
export function nakedSet({ size, houses }: Geometry, cells: Cells, count: number): boolean {
  const table = new Int32Array(size);
  return houses.some((house) => {
    for (let at = 0; at < size; at++) table[at] = cells[house[at]] & CANDIDATES;
    return findSet(table, count, (at, bits) => (cells[house[at]] &= ~bits));
  });
}

/** The lines are digits, and the bits their places in a house. */
export function hiddenSet({ size, houses }: Geometry, cells: Cells, count: number): boolean {
  const table = new Int32Array(size);
  return houses.some((house) => {
    const open = unionOf(cells, house);
    for (let digit = 0; digit < size; digit++)
      table[digit] = (open >> digit) & 1 && placesOf(cells, house, 1 << digit);
    return findSet(table, count, (digit, places) => removeAt(cells, house, places, 1 << digit));
  });
}

/** The lines are the rows or the columns, and the bits one digit's places in them. */
export function fish({ size, rows, columns }: Geometry, cells: Cells, count: number): boolean {
  const table = new Int32Array(size);
  for (let bit = 1; bit < 1 << size; bit <<= 1) {
    for (const lines of [rows, columns]) {
      for (let line = 0; line < size; line++) table[line] = placesOf(cells, lines[line], bit);
      if (findSet(table, count, (line, places) => removeAt(cells, lines[line], places, bit))) return true;
    }
  }
  return false;
}
