import { expect, test } from 'vitest';
import { finish } from '../../core/job';
import { DEFAULT_PAGE_SETUP } from '../../page/setup';
import { fonts } from '../../page/testing/fonts';
import { printFaults, textOf } from '../../page/testing/inspect';
import { makePuzzle, pagesOf } from '../make';
import { problemsOf } from '../validation';
import { partsOf } from './puzzle';
import { cryptogramTool as tool } from './tool';
import { cryptogramFault } from './verify';

const PANGRAM = 'The quick brown fox jumps over the lazy dog.';
const make = (settings) => finish(makePuzzle(tool, { ...tool.defaults, ...settings }));

test('in 500 seeds, no letter stands for itself or for two', () => {
  for (let seed = 0; seed < 500; seed++) {
    const [{ plain, cipher, given }] = make({ sentences: [PANGRAM], seed }).puzzles;
    expect([new Set(cipher).size, [...plain].filter((letter, at) => cipher[at] === letter), given]).toEqual([
      26,
      [],
      'OE',
    ]);
  }
});

test('the page shows the code, the starters and the signs, and the answer the sentence', () => {
  const made = make({ sentences: ['It’s 4 o’clock, tea time! — A. Hatter'], starters: 1, title: '' });
  const [puzzle, answer] = pagesOf(tool, made, DEFAULT_PAGE_SETUP, fonts).pages.map(textOf);
  const [{ plain, cipher }] = made.puzzles;
  const coded = (word) => [...word].map((letter) => cipher[plain.indexOf(letter)]).join('');
  const lines = [
    'T',
    `${coded('IT')}’${coded('S')}`,
    '4',
    `${coded('O')}’${coded('CLOCK')},`,
    'T',
    coded('TEA'),
    'T',
    `${coded('TIME')}!`,
  ];
  expect(puzzle).toBe([...lines, '— A. Hatter'].join('\n'));
  expect(answer).toContain('It’s 4 o’clock, tea time!');
});

test('a dash inside a sentence is no source, and each language spells its own way', () => {
  expect(partsOf('Wait — what now', 'en').source).toBe('');
  expect([partsOf('Größe', 'de'), partsOf('Añó', 'es')].map(({ words }) => words[0].join(''))).toEqual([
    'GROESSE',
    'AÑO',
  ]);
  expect(make({ sentences: ['Тише едешь, дальше будешь'] }).puzzles[0].cipher).toMatch(/^[А-Я]+$/);
});

test('the check refuses each kind of wrong code', () => {
  const faultOf = (cipher, plain = 'CAT') =>
    cryptogramFault([[...'CAT']], ['BAD'], { plain, cipher, given: '' });
  expect(
    [faultOf('XYZ'), faultOf('XAZ'), faultOf('XXZ'), faultOf('XY', 'CA'), faultOf('DOG', 'CAT')].map(Boolean),
  ).toEqual([false, true, true, true, false]);
  expect(cryptogramFault([[...'COT']], ['BAD'], { plain: 'COT', cipher: 'BAD', given: '' })).toMatch(
    /blocked/,
  );
});

test('a sentence that is too short, too long or unprintable is a problem at its row', () => {
  const paths = problemsOf(tool, {
    ...tool.defaults,
    sentences: [PANGRAM, 'Hi!', PANGRAM.repeat(6), `${PANGRAM} 猫`],
  }).map(({ path }) => path);
  expect(paths).toEqual(['sentences[1]', 'sentences[2]', 'sentences[3]']);
});

test('the longest sentences print cleanly', () => {
  const made = make({ sentences: Array(3).fill(`${PANGRAM} `.repeat(5)), perPage: 2 });
  expect(
    pagesOf(tool, made, DEFAULT_PAGE_SETUP, fonts).pages.flatMap((page) => printFaults(page, 15)),
  ).toEqual([]);
});
