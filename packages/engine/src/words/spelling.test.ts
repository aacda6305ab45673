import { expect, test } from 'vitest';
import { alphabetical } from './alphabet';
import { blockedWords } from './blocked';
import { mergeEntries } from './entries';
import { gridSpelling, wordFault } from './spelling';

test.each([
  ['GRÖßE', 'de', false, 'GROESSE'],
  ['Pingüino niño', 'es', false, 'PINGUINONIÑO'],
  ['cœur d’été', 'fr', false, 'COEURDETE'],
  ['Cafe\u0301', 'en', true, 'CAFÉ'],
  ['T-rex', 'en', true, 'TREX'],
  ['чайка', 'en', false, 'ЧАЙКА'],
  ['θάλασσα', 'en', true, 'ΘΑΛΑΣΣΑ'],
])('%s in %s, keeping accents %s, is %s', (word, language, keepAccents, expected) => {
  expect(wordFault(word)).toBeUndefined();
  expect(gridSpelling(word, { language, keepAccents })).toBe(expected);
});

test('digits and symbols get “Letters only”, and other scripts a message of their own', () => {
  for (const word of ['HELLO1', 'a&b', '-cat', 'cat!', '😀']) expect(wordFault(word)).toBe('Letters only');
  for (const word of ['猫猫', 'שלום', 'किताब'])
    expect(wordFault(word)).toContain('The fonts lack the script');
});

test('repeats go by grid spelling, and may bring a clue', () => {
  const added = [
    ['owl', ''],
    ['OWL', 'A bird'],
    ['O-wl', 'Other'],
    ['OWL1', ''],
  ].map(([word, clue]) => ({ word, clue }));
  const { entries, repeats } = mergeEntries([], added, { language: 'en', keepAccents: true });
  expect(entries).toEqual([
    { word: 'owl', clue: 'A bird' },
    { word: 'OWL1', clue: '' },
  ]);
  expect(repeats).toHaveLength(2);
});

test('lists are in their language’s order', () => {
  expect(alphabetical(['oso', 'ñu', 'nube', 'Águila', 'azul'], 'es')).toEqual([
    'Águila',
    'azul',
    'nube',
    'ñu',
    'oso',
  ]);
});

test('blocked words are English, the puzzle’s language’s and our own', () => {
  expect(blockedWords({ language: 'fr', keepAccents: false })).toEqual(
    expect.arrayContaining(['SHIT', 'MERDE', 'KKK', 'NAZI', 'PISS']),
  );
});
