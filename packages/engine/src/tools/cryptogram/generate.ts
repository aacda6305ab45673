import { UserError } from '../../core/errors';
import { createRandom, shuffle } from '../../core/random';
import { isLetter } from '../../words/sentences';
import type { Cryptogram } from './puzzle';

const MOST_TRIES = 500;

export interface CryptogramRules {
  words: string[][];
  /** It holds every letter of the words. */
  alphabet: string;
  blocked: readonly string[];
  starters: number;
}

export function generateCryptogram(
  { words, alphabet, blocked, starters }: CryptogramRules,
  seed: number,
): Cryptogram {
  const random = createRandom(seed);
  const letters = words.flat().filter(isLetter);
  const plain = [...new Set(letters)];
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    // Each letter stands for the next one round a shuffled ring, so none stands for itself.
    const ring = shuffle([...alphabet], random);
    const codes = new Map(ring.map((letter, at) => [letter, ring[(at + 1) % ring.length]]));
    const coded = words.map((word) => word.map((each) => codes.get(each) ?? each).join('')).join(' ');
    if (blocked.some((rude) => coded.includes(rude))) continue;
    // The most frequent letters help most. Half of the letters at least are left to find.
    const uses = (letter: string) => letters.filter((each) => each === letter).length;
    const byUse = plain
      .map((letter, at) => ({ letter, rank: uses(letter) * plain.length - at }))
      .sort((one, other) => other.rank - one.rank);
    const given = byUse.slice(0, Math.min(starters, plain.length >> 1)).map(({ letter }) => letter);
    return {
      plain: plain.join(''),
      cipher: plain.map((letter) => codes.get(letter)).join(''),
      given: given.join(''),
    };
  }
  throw new UserError('Every code for this sentence spells a rude word. Reword it.');
}
