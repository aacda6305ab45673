import { expect, test } from 'vitest';
import { blockedWords } from './blocked';
import { givesAway } from './clues';
import DICTIONARY from './dictionary.json';
import { PACKS } from './packs/all';
import { suggestClues as suggestFrom } from './suggestClues';

const suggestClues = (word) => suggestFrom(word, PACKS);

const WORDS = DICTIONARY.trim()
  .split('\n')
  .map((line) => line.split('\t')[0]);

test('a pack’s clues come first, then the dictionary’s', () => {
  const clues = suggestClues(' WALRUS ');
  expect(clues[0]).toBe('A sea animal with two long tusks');
  expect(clues[1]).toMatch(/marine mammals/);
  expect(suggestClues('Ice-cream')).toEqual(suggestClues('ice cream'));
});

test('a word that is unknown, empty or rude has none', () => {
  expect(['zzyzx', '', '猫', 'shit'].map((word) => suggestClues(word).length > 0)).toEqual([
    false,
    false,
    false,
    false,
  ]);
});

test('none holds its answer, a blocked word, or more than 120 characters', () => {
  const blocked = new Set(blockedWords({ language: 'en', keepAccents: true }));
  const isFaulty = (word, clue) =>
    clue.length > 120 ||
    givesAway({ word, clue }) ||
    clue
      .toUpperCase()
      .split(/\W+/)
      .some((part) => blocked.has(part));
  expect(WORDS.length).toBeGreaterThan(15_000);
  expect(WORDS.filter((word) => blocked.has(word.toUpperCase()))).toEqual([]);
  expect(WORDS.flatMap((word) => suggestClues(word).filter((clue) => isFaulty(word, clue)))).toEqual([]);
});
