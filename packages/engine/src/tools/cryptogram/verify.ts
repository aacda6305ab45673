import { isLetter } from '../../words/sentences';
import type { Cryptogram } from './puzzle';

export function cryptogramFault(
  words: string[][],
  blocked: readonly string[],
  { plain, cipher, given }: Cryptogram,
): string | undefined {
  if (cipher.length !== plain.length || new Set(plain).size !== plain.length) return 'has a damaged code';
  if (new Set(cipher).size !== cipher.length) return 'has a letter that stands for two';
  if ([...plain].some((letter, at) => cipher[at] === letter)) return 'has a letter that stands for itself';
  if (![...words.flat().filter(isLetter), ...given].every((letter) => plain.includes(letter)))
    return 'has a letter with no code';
  const coded = words.map((word) => word.map((each) => cipher[plain.indexOf(each)] ?? each).join(''));
  return coded.some((word) => blocked.some((rude) => word.includes(rude)))
    ? 'spells a blocked word'
    : undefined;
}
