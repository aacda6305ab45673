import { UserError } from '../../core/errors';
import type { Job } from '../../core/job';
import { createRandom, shuffle } from '../../core/random';

/** Words are in grid spelling. */
export interface Scramble {
  /** In the order in which they are printed. */
  scrambles: { word: string; letters: string }[] | null;
  unplaced: string[];
}

/** Enough to meet every order of a short word. */
const MOST_TRIES = 300;
/** Of this many orders, the one least like the word is kept. */
const CHOICES = 6;

/** Letters in their own place, and neighbors that are still side by side, give the word away. */
function likeness(word: string, letters: string): number {
  let score = 0;
  for (let at = 0; at < word.length; at++) {
    if (letters[at] === word[at]) score += at === 0 ? 2 : 1;
    if (at > 0 && word.includes(letters.slice(at - 1, at + 1))) score++;
  }
  return score;
}

export function* generateScramble(
  words: readonly string[],
  blocked: readonly string[],
  seed: number,
): Job<Scramble> {
  const random = createRandom(seed);
  const taken = new Set(words);
  const scrambles = [];
  for (const word of shuffle([...words], random)) {
    const threats = blocked.filter(
      (rude) => word.includes(rude[0]) && [...rude].every((letter) => word.includes(letter)),
    );
    const choices: string[] = [];
    for (let tries = 0; tries < MOST_TRIES && choices.length < CHOICES; tries++) {
      const letters = shuffle([...word], random).join('');
      if (!taken.has(letters) && !threats.some((rude) => letters.includes(rude))) choices.push(letters);
    }
    if (choices.length === 0) continue;
    const letters = choices.reduce((best, each) =>
      likeness(word, each) < likeness(word, best) ? each : best,
    );
    taken.add(letters);
    scrambles.push({ word, letters });
    yield scrambles.length / words.length;
  }
  if (scrambles.length === 0) throw new UserError('None of these words can be scrambled. Add longer ones.');
  const scrambled = new Set(scrambles.map(({ word }) => word));
  return { scrambles, unplaced: words.filter((word) => !scrambled.has(word)) };
}
