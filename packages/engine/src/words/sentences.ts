// A sentence as a puzzle spells it.
import { tidyText } from './entries';
import { gridSpelling, type Spelling } from './spelling';

export const isLetter = (character: string): boolean => character.toUpperCase() !== character.toLowerCase();

/** Its words, in capitals, one character a place, with their digits and punctuation. */
export const spelledWords = (sentence: string, spelling: Spelling): string[][] =>
  tidyText(sentence)
    .split(' ')
    .filter(Boolean)
    .map((word) =>
      [...word].flatMap((character) =>
        isLetter(character) ? [...gridSpelling(character, spelling)] : character,
      ),
    );

export const lettersIn = (sentence: string, spelling: Spelling): string =>
  spelledWords(sentence, spelling).flat().filter(isLetter).join('');
