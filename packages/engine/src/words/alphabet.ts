import type { Language } from '../core/language';
import { gridSpelling, type Spelling } from './spelling';

const SCRIPTS = [
  { uses: /[A-Z\u00c0-\u024f\u1e00-\u1eff]/, letters: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ' },
  { uses: /[\u0370-\u03ff\u1f00-\u1fff]/, letters: 'ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩ' },
  // Those that every Cyrillic alphabet has, or nearly. The list brings the rest.
  { uses: /[\u0400-\u052f]/, letters: 'АБВГДЕЖЗИКЛМНОПРСТУФХЦЧШ' },
];

/** Every letter of the scripts that these capitals are in. */
export function alphabetOf(own: string, language: Language): string {
  const scripts = SCRIPTS.filter(({ uses }) => uses.test(own)).map(({ letters }) => letters);
  return [...new Set(scripts.join('') + (language === 'es' && /[A-Z]/.test(own) ? 'Ñ' : '') + own)].join('');
}

/**
 * The letters to fill a grid with; one that repeats is drawn more often. The list's own letters weigh about
 * as much as the alphabet, so the words do not stand out as the only vowels among Qs and Xs.
 */
export function fillAlphabet(gridWords: readonly string[], { language }: Spelling): string {
  const own = gridWords.join('');
  const alphabet = alphabetOf(own, language);
  return alphabet.repeat(Math.ceil(own.length / alphabet.length)) + own;
}

/** Dictionary order, the same on every device, which `localeCompare` is not. */
export function alphabetical(words: readonly string[], language: Language): string[] {
  // German dictionaries file Ä under A, and Spanish ones put Ñ after N.
  const spelling = { language: language === 'es' ? 'es' : 'en', keepAccents: false } as const;
  const keyed = words.map((word) => `${gridSpelling(word, spelling).replace(/Ñ/g, 'N~')}\t${word}`);
  return keyed.sort().map((key) => key.slice(key.indexOf('\t') + 1));
}
