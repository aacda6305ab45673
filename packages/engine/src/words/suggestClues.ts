// Clues to offer for an English word. This module is large, so it loads only when they are asked for.
import { remembered } from '../core/remembered';
import { givesAway } from './clues';
import DICTIONARY from './dictionary.json';
import { tidyText } from './entries';
import type { Pack } from './packs/pack';
import { withoutAccents } from './spelling';

const MOST_SUGGESTIONS = 6;

const keyOf = (word: string) =>
  withoutAccents(tidyText(word))
    .toLowerCase()
    .replace(/[^a-z]/g, '');

const cluesIn = remembered((packs: readonly Pack[]) => {
  const clues = new Map<string, string[]>();
  for (const { word, clue } of packs.flatMap(({ entries }) => entries))
    clues.set(keyOf(word), [...(clues.get(keyOf(word)) ?? []), clue]);
  return clues;
});

/** The dictionary is one text: a line for each word, with tabs between its senses. */
function sensesOf(key: string): string[] {
  const start = DICTIONARY.indexOf(`\n${key}\t`);
  return start < 0
    ? []
    : DICTIONARY.slice(start + key.length + 2, DICTIONARY.indexOf('\n', start + 1)).split('\t');
}

/** Those of the theme packs first, then WordNet's senses, the most used first. */
export function suggestClues(word: string, packs: readonly Pack[]): string[] {
  const key = keyOf(word);
  return [...new Set([...(cluesIn(packs).get(key) ?? []), ...(key ? sensesOf(key) : [])])]
    .filter((clue) => !givesAway({ word, clue }))
    .slice(0, MOST_SUGGESTIONS);
}
