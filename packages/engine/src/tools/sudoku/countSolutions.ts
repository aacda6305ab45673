// The check that a puzzle has one solution. It shares only the list of houses with the generator.
import type { Geometry } from './geometry';

const knownHouses = new WeakMap<Geometry, number[][]>();

function housesByCell(geometry: Geometry): number[][] {
  const { houses, peers } = geometry;
  const byCell =
    knownHouses.get(geometry) ??
    peers.map((_, cell) => houses.flatMap((house, index) => (house.includes(cell) ? [index] : [])));
  knownHouses.set(geometry, byCell);
  return byCell;
}

/** 0, 1, or 2 for any more. An empty cell is 0, and no house may hold a digit twice. */
export function countSolutions(geometry: Geometry, givens: readonly number[]): number {
  const housesOf = housesByCell(geometry);
  const everyDigit = (1 << (geometry.size + 1)) - 2;
  const used = new Int32Array(geometry.houses.length);
  const once = used.slice();
  const twice = used.slice();
  const empty = givens.flatMap((digit, cell) => (digit === 0 ? [housesOf[cell]] : []));
  const choices = new Int32Array(empty.length);
  const mark = (houses: number[], digits: number) => {
    for (let at = 0; at < houses.length; at++) used[houses[at]] ^= digits;
  };
  givens.forEach((digit, cell) => mark(housesOf[cell], (1 << digit) & everyDigit));

  /** Which of the first `left` empty cells to try next. Its digits are left in `choices`. */
  function choose(left: number): number {
    let best = 0;
    let fewest = Infinity;
    for (let index = 0; index < left; index++) {
      const houses = empty[index];
      let digits = everyDigit;
      for (let at = 0; at < houses.length; at++) digits &= ~used[houses[at]];
      choices[index] = digits;
      let count = 0;
      for (; digits !== 0; digits &= digits - 1) count++;
      if (count <= 1) return index;
      if (count < fewest) {
        best = index;
        fewest = count;
      }
    }
    // Before branching, look for a digit with one place left in a house.
    once.fill(0);
    twice.fill(0);
    for (let index = 0; index < left; index++) {
      const houses = empty[index];
      for (let at = 0; at < houses.length; at++) {
        twice[houses[at]] |= once[houses[at]] & choices[index];
        once[houses[at]] |= choices[index];
      }
    }
    for (let index = 0; index < left; index++) {
      const houses = empty[index];
      for (let at = 0; at < houses.length; at++) {
        const forced = choices[index] & ~twice[houses[at]];
        if (forced === 0) continue;
        choices[index] = forced & -forced;
        return index;
      }
    }
    return best;
  }

  function count(left: number): number {
    if (left === 0) return 1;
    const index = choose(left);
    const houses = empty[index];
    empty[index] = empty[left - 1];
    empty[left - 1] = houses;
    let found = 0;
    for (let digits = choices[index]; digits !== 0 && found < 2; digits &= digits - 1) {
      mark(houses, digits & -digits);
      found += count(left - 1);
      mark(houses, digits & -digits);
    }
    return Math.min(2, found);
  }

  return count(empty.length);
}
