import { childSeed } from '@puzzle-book/engine/core/random';

/** Two calls in one millisecond differ if each is given the seed of the last. */
export const freshSeed = (last = 0): number => childSeed(last, Date.now() % 2 ** 31);
