import { expect, test } from 'vitest';
import { finish } from '../../core/job';
import { DEFAULT_PAGE_SETUP } from '../../page/setup';
import { fonts } from '../../page/testing/fonts';
import { printFaults, textOf } from '../../page/testing/inspect';
import { PACKS } from '../../words/packs/all';
import { makePuzzle, pagesOf } from '../make';
import { exampleList } from '../wordsAndClues';
import { scrambleTool as tool } from './tool';
import { verifyScramble } from './verify';

const make = (settings) => finish(makePuzzle(tool, { ...tool.defaults, ...settings }));

test('500 seeds scramble every word of a pack', () => {
  for (let seed = 0; seed < 500; seed++) {
    const { entries } = PACKS[seed % PACKS.length];
    const { scrambles, unplaced } = make({ ...tool.withEntries(entries), seed });
    expect(scrambles.filter(({ word, letters }) => word === letters)).toEqual([]);
    expect(unplaced).toEqual([]);
  }
});

test('a scramble is never another word of the list, and never holds a blocked word', () => {
  for (let seed = 0; seed < 200; seed++) {
    const made = make({ ...exampleList('Stop,Pots,Tops,Spot,This,Grass'), seed }).scrambles.map(
      ({ letters }) => letters,
    );
    expect(made.join(' ')).not.toMatch(/STOP|POTS|TOPS|SPOT|SHIT|ASS/);
  }
});

test('a word with no other order is named, and left off the page', () => {
  const made = make(exampleList('On,No,Garden'));
  expect(tool.report(made).warnings[0].message).toMatch(/^2 words did not fit: On, No\. Every order/);
  expect(textOf(pagesOf(tool, made, DEFAULT_PAGE_SETUP, fonts).pages[0])).not.toContain('2.');
});

test('the check refuses wrong letters, a listed word and a blocked one', () => {
  const faultOf = (letters) =>
    verifyScramble(['TEAM', 'MATE'], ['EAT'], { scrambles: [{ word: 'TEAM', letters }], unplaced: ['MATE'] });
  expect(['ATME', 'ATMM', 'TEAM', 'MATE', 'MEAT'].map((letters) => faultOf(letters).length)).toEqual([
    0, 1, 1, 1, 1,
  ]);
});

test('40 long words with their clues run on over small pages, in large print', () => {
  const entries = PACKS.flatMap((pack) => pack.entries)
    .filter(({ word }) => word.length > 10)
    .slice(0, 40);
  const made = make({
    ...tool.withEntries(entries),
    listClues: true,
    largePrint: true,
    wordBank: true,
    starterLetters: true,
  });
  const { pages } = pagesOf(tool, made, { ...DEFAULT_PAGE_SETUP, size: '6x9' }, fonts);
  expect(pages.flatMap((page) => printFaults(page, 15))).toEqual([]);
  expect(pages.map(textOf).join('\n')).toContain('\n40.\n');
});
