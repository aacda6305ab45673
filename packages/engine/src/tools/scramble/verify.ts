import type { Scramble } from './generate';

const sorted = (letters: string) => [...letters].sort().join('');

export function verifyScramble(
  words: readonly string[],
  blocked: readonly string[],
  puzzle: Scramble,
): string[] {
  const scrambles = puzzle.scrambles ?? [];
  if ([...scrambles.map(({ word }) => word), ...puzzle.unplaced].sort().join() !== [...words].sort().join()) {
    return ['The scrambled and left-out words are not the words of the list.'];
  }
  return scrambles.flatMap(({ word, letters }) => {
    if (sorted(letters) !== sorted(word)) return `${letters} does not have the letters of ${word}.`;
    if (words.includes(letters)) return `${letters} is a word of the list.`;
    return blocked.some((rude) => letters.includes(rude))
      ? `A blocked word can be read in the scramble of ${word}.`
      : [];
  });
}
