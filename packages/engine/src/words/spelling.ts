import type { Language } from '../core/language';
import { firstUnprintable } from '../core/printable';

export interface Spelling {
  language: Language;
  keepAccents: boolean;
}

const JOINERS = /[ \-\u2010\u2011'\u2018\u2019\u02bc]/g;
const WORD = /^\p{L}[\p{L}\p{M}]*(?:[ \-\u2010\u2011'\u2018\u2019]{1,2}\p{L}[\p{L}\p{M}]*)*$/u;
const MARKS = /[\u0300-\u036f]/g;
const PLAIN = /^[A-Za-z]*$/;

/** Where a language does something other than drop the accent. */
const CUSTOM: Record<Language, Record<string, string>> = {
  en: {},
  es: { Ñ: 'Ñ' },
  fr: {},
  de: { Ä: 'AE', Ö: 'OE', Ü: 'UE' },
};

/** Letters that Unicode does not take apart, and Cyrillic ones that it should not. */
const EVERYWHERE: Record<string, string> = {
  Œ: 'OE',
  Æ: 'AE',
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  ẞ: 'SS',
  Й: 'Й',
  Ї: 'Ї',
  Ў: 'Ў',
};

export const withoutAccents = (text: string): string => text.normalize('NFD').replace(MARKS, '');

function cellsOf(letter: string, { language, keepAccents }: Spelling): string {
  if (!keepAccents) {
    const capital = letter.toUpperCase();
    return CUSTOM[language][capital] ?? EVERYWHERE[capital] ?? withoutAccents(capital);
  }
  // Greek capitals take no stress mark.
  const unstressed = /[\u0386-\u03ce]/.test(letter) ? letter.normalize('NFD').replace('\u0301', '') : letter;
  return unstressed.toUpperCase().normalize('NFC').replace(MARKS, '');
}

/** The word as it lies in a grid: in capitals, one character a cell. */
export function gridSpelling(word: string, spelling: Spelling): string {
  const letters = word.replace(JOINERS, '');
  if (PLAIN.test(letters)) return letters.toUpperCase();
  return Array.from(letters.normalize('NFC'), (letter) => cellsOf(letter, spelling)).join('');
}

/** İ becomes two characters, and a cell holds one. */
export const lowerCaseLetter = (letter: string): string => letter.toLowerCase().charAt(0);

export function wordFault(word: string): string | undefined {
  if (word !== '' && PLAIN.test(word)) return undefined;
  if (!WORD.test(word)) return 'Letters only';
  const lacking = firstUnprintable(word + word.toUpperCase() + word.toLowerCase());
  return lacking && `The fonts lack the script of “${lacking}”. Use Latin, Greek or Cyrillic letters`;
}
