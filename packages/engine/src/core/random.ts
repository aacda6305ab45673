/** Seeded random numbers. Integer arithmetic only, so a seed gives the same stream on every device. */
export interface Random {
  /** A whole number from 0 up to, but not including, `limit`. */
  below: (limit: number) => number;
  /** A number from 0 up to, but not including, 1. */
  fraction: () => number;
}

export const MAX_SEED = 0xffffffff;

const GOLDEN_GAMMA = 0x9e3779b9;

/** MurmurHash3's finalizer: neighboring inputs give unrelated outputs. */
function scramble(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits ^ (bits >>> 16)) >>> 0;
}

export function createRandom(seed: number): Random {
  // Xorshift needs no multiplication, which is a function call on Hermes. It must not start at zero.
  let state = scramble(seed + GOLDEN_GAMMA) || GOLDEN_GAMMA;
  const fraction = (): number => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 0x100000000;
  };
  return { fraction, below: (limit) => (fraction() * limit) | 0 };
}

/** The seed of item `index` in a batch, so that each item can be made without the ones before it. */
export function childSeed(seed: number, index: number): number {
  return scramble(scramble(seed) + Math.imul(index + 1, GOLDEN_GAMMA));
}

/** For one of several puzzles, of which the first is the one that the seed gives by itself. */
export const seedAt = (seed: number, index: number): number => (index === 0 ? seed : childSeed(seed, index));

export function shuffle<List extends { length: number; [index: number]: unknown }>(
  list: List,
  random: Random,
): List {
  for (let last = list.length - 1; last > 0; last--) {
    const other = random.below(last + 1);
    const moved = list[last];
    list[last] = list[other];
    list[other] = moved;
  }
  return list;
}
