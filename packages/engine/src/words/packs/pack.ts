// Theme packs: ready lists of words with their clues.
import { createRandom, shuffle } from '../../core/random';
import type { Entry } from '../entries';
import { gridSpelling, withoutAccents } from '../spelling';

export const AUDIENCES = ['children', 'adults'] as const;

export interface Pack {
  /** Its name in lower case, with hyphens. */
  id: string;
  name: string;
  category: string;
  audience: (typeof AUDIENCES)[number];
  entries: Entry[];
}

export const packId = (name: string): string =>
  withoutAccents(name)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/&/g, 'and')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(/ /g, '-');

/** They are large, so they load on first use. */
export const loadPacks = async (): Promise<readonly Pack[]> => (await import('./all')).PACKS;

export const categoriesOf = (packs: readonly Pack[]): string[] => [
  ...new Set(packs.map(({ category }) => category)),
];

/** In an order of the seed's, with the categories taking turns, so that neighbors differ. */
export function dealt(packs: readonly Pack[], seed: number): Pack[] {
  const random = createRandom(seed);
  const piles = shuffle(categoriesOf(packs), random).map((category) =>
    shuffle(
      packs.filter((pack) => pack.category === category),
      random,
    ),
  );
  const tallest = Math.max(0, ...piles.map(({ length }) => length));
  return Array.from({ length: tallest }, (_, round) => piles.flatMap((pile) => pile[round] ?? [])).flat();
}

/** A seeded choice of the words that are short enough, in the pack's order. */
export function wordsFrom(
  pack: Pack,
  { words, longest }: { words: number; longest: number },
  seed: number,
): Entry[] {
  const fitting = pack.entries.filter(
    ({ word }) => gridSpelling(word, { language: 'en', keepAccents: true }).length <= longest,
  );
  const chosen = new Set(shuffle([...fitting], createRandom(seed)).slice(0, words));
  return fitting.filter((entry) => chosen.has(entry));
}

/** By name or category first, and then by the words in them. */
export function searchPacks(packs: readonly Pack[], query: string): Pack[] {
  const sought = packId(query);
  const named = packs.filter(({ id, category }) => id.includes(sought) || category.includes(sought));
  const holding = packs.filter(
    (pack) => !named.includes(pack) && pack.entries.some(({ word }) => packId(word).startsWith(sought)),
  );
  return [...named, ...holding];
}
