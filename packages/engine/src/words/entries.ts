import { gridSpelling, wordFault, type Spelling } from './spelling';

export interface Entry {
  word: string;
  /** '' when there is none. */
  clue: string;
}

const INVISIBLE =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe0f\ufeff]/g;

/** Without the differences that nobody can see. */
export const tidyText = (text: string): string =>
  text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');

/** Adds entries to a list. A repeat, by grid spelling, is left out, but may bring the clue that was missing. */
export function mergeEntries<E extends Entry>(
  existing: readonly E[],
  added: readonly E[],
  spelling: Spelling,
) {
  const keyOf = ({ word }: Entry) => (wordFault(word) ? `!${word}` : gridSpelling(word, spelling));
  const entries = [...existing];
  const places = new Map(entries.map((entry, at) => [keyOf(entry), at]));
  const repeats: E[] = [];
  for (const entry of added) {
    const at = places.get(keyOf(entry));
    if (at === undefined) {
      places.set(keyOf(entry), entries.push(entry) - 1);
    } else {
      entries[at] = { ...entries[at], clue: entries[at].clue || entry.clue };
      repeats.push(entry);
    }
  }
  return { entries, repeats };
}

/** “lists/farm_animals.txt” gives “Farm animals”. */
export const titleFrom = (path: string): string =>
  tidyText(path.replace(/^.*[/\\]|\.\w+$/g, '').replace(/[-_]+/g, ' ')).replace(/^./, (first) =>
    first.toUpperCase(),
  );

export const paragraphsOf = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map(tidyText)
    .filter(Boolean);
