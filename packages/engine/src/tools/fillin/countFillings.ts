// Counts the ways to fill a grid by striking candidates from each slot. It shares no code with the generator.
import { lettersOf, type Placement } from '../../crossing/puzzle';
import type { Starter } from './starters';

interface Crossing {
  at: number;
  other: number;
  otherAt: number;
}

const placeIn = ({ word, row, col, dir }: Placement, y: number, x: number) => {
  const [along, across] = dir === 'across' ? [x - col, y - row] : [y - row, x - col];
  return across === 0 && along >= 0 && along < word.length ? along : -1;
};

/** Up to two. */
export function countFillings(layout: readonly Placement[], starters: readonly Starter[]): number {
  const grid = lettersOf(layout);
  const crossings = layout.map((one) =>
    layout.flatMap((two, other): Crossing[] => {
      const [y, x] = one.dir === 'across' ? [one.row, two.col] : [two.row, one.col];
      const [at, otherAt] = [placeIn(one, y, x), placeIn(two, y, x)];
      return one.dir !== two.dir && at >= 0 && otherAt >= 0 ? [{ at, other, otherAt }] : [];
    }),
  );

  function count(candidates: string[][], open: number[]): number {
    if (open.length === 0) return 1;
    const slot = open.reduce((best, each) =>
      candidates[each].length < candidates[best].length ? each : best,
    );
    const rest = open.filter((each) => each !== slot);
    let found = 0;
    for (const word of candidates[slot]) {
      const left = candidates.map((words) =>
        words.includes(word) ? words.filter((each) => each !== word) : words,
      );
      for (const { at, other, otherAt } of crossings[slot])
        left[other] = left[other].filter((each) => each[otherAt] === word[at]);
      found += count(left, rest);
      if (found > 1) return 2;
    }
    return found;
  }

  const suits = (word: string, slot: Placement) =>
    word.length === slot.word.length &&
    starters.every(({ row, col }) => (word[placeIn(slot, row, col)] ?? grid[row][col]) === grid[row][col]);
  return count(
    layout.map((slot) => layout.map(({ word }) => word).filter((word) => suits(word, slot))),
    [...layout.keys()],
  );
}
