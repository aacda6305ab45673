import type { Language } from '../../core/language';
import { tidyText } from '../../words/entries';
import { spelledWords } from '../../words/sentences';

export interface Cryptogram {
  /** The sentence's different letters, and at the same place the letter that stands for each. */
  plain: string;
  cipher: string;
  /** Those of `plain` that are written in. */
  given: string;
}

/** A name after a finished sentence and a dash, as under a quotation. */
const SOURCE = /^(.*[.!?…"”’»])\s*(?:[-–—~]|--)\s*([^.!?"”]{2,40}|(?:\S{1,3}\. ?)+[^.!?"”]{2,30})$/;

/** The source is printed as it is. Accents would give letters away, so each language's custom for grids holds. */
export function partsOf(sentence: string, language: Language): { words: string[][]; source: string } {
  const [, text = sentence, source = ''] = SOURCE.exec(tidyText(sentence)) ?? [];
  return { words: spelledWords(text, { language, keepAccents: false }), source };
}
