import { expect, test } from 'vitest';
import { finish } from '../core/job';
import { blockedWords } from '../words/blocked';
import { givesAway } from '../words/clues';
import { PACKS } from '../words/packs/all';
import { categoriesOf, dealt, searchPacks, wordsFrom } from '../words/packs/pack';
import { gridSpelling, wordFault } from '../words/spelling';
import { crosswordTool } from './crossword/tool';
import { makePuzzle } from './make';
import { clueProblems } from './wordList';
import { wordSearchTool } from './wordsearch/tool';

const ENGLISH = { language: 'en', keepAccents: true };
const spell = (word) => gridSpelling(word, ENGLISH);
const failing = (isFaulty) =>
  PACKS.flatMap((pack) =>
    pack.entries
      .filter((entry) => isFaulty(entry, pack))
      .map(({ word, clue }) => `${pack.id}: ${word}: ${clue}`),
  );

test('there are 180 packs or more, each with its own name, an audience and 24 words of mixed lengths', () => {
  expect(new Set(PACKS.map(({ id }) => id)).size).toBe(PACKS.length);
  expect(PACKS.length).toBeGreaterThanOrEqual(180);
  expect(categoriesOf(PACKS).length).toBeGreaterThanOrEqual(12);
  for (const { id, audience, entries } of PACKS) {
    expect(['children', 'adults'], id).toContain(audience);
    expect(new Set(entries.map(({ word }) => spell(word))).size, id).toBe(entries.length);
    expect(new Set(entries.map(({ clue }) => clue)).size, id).toBe(entries.length);
    expect(entries.length, id).toBeGreaterThanOrEqual(24);
    expect(new Set(entries.map(({ word }) => spell(word).length)).size, id).toBeGreaterThanOrEqual(5);
  }
});

test('every word and clue is valid, and neither holds a blocked word', () => {
  const blocked = new Set(blockedWords(ENGLISH));
  expect(failing(({ word, clue }) => wordFault(word) || clueProblems('', clue).length > 0)).toEqual([]);
  expect(
    failing(({ word, clue }) =>
      [word, ...`${word} ${clue}`.split(/\W+/)].some((part) => blocked.has(spell(part))),
    ),
  ).toEqual([]);
});

test('no clue holds its answer', () => expect(failing(givesAway)).toEqual([]));

test('each pack makes a complete word search, and a crossword with 90% of 20 words', () => {
  const leftOut = (tool, pack, appetite) =>
    finish(makePuzzle(tool, { ...tool.defaults, ...tool.withEntries(wordsFrom(pack, appetite, 1)) })).unplaced
      .length;
  expect(PACKS.filter((pack) => leftOut(wordSearchTool, pack, { words: 24, longest: 15 }) > 0)).toEqual([]);
  expect(PACKS.filter((pack) => leftOut(crosswordTool, pack, { words: 20, longest: 21 }) > 2)).toEqual([]);
});

test('only the words that fit are drawn, and the seed chooses them', () => {
  const draw = (seed) => wordsFrom(PACKS[0], { words: 8, longest: 5 }, seed).map(({ word }) => word);
  expect(draw(1).map((word) => word.length <= 5)).toEqual(Array(8).fill(true));
  expect(draw(1)).toEqual(draw(1));
  expect(draw(1)).not.toEqual(draw(2));
});

test('dealing keeps every pack, and gives neighbors different categories', () => {
  const order = dealt(PACKS, 3);
  expect(new Set(order).size).toBe(PACKS.length);
  expect(order.filter((pack, at) => pack.category === order[at + 1]?.category)).toEqual([]);
});

test('a search finds packs by name first, then by a word in them', () => {
  expect(searchPacks(PACKS, ' Coffee').map(({ id }) => id)[0]).toBe('coffee-and-tea');
  expect(searchPacks(PACKS, 'narwhal').map(({ id }) => id)).toEqual(['polar-lands']);
});
