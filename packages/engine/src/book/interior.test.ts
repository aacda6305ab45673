import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../core/language';
import { marksOf } from '../page/marks';
import { printFaults, textOf } from '../page/testing/inspect';
import { THEME_IDS } from '../page/themes';
import { PACKS } from '../words/packs/all';
import { LAYOUT_IDS } from './cover/design';
import { describe as told } from './findings';
import { TRIM_IDS } from './kdp';
import { startBook, STARTERS } from './starters';
import { HEAD, made, proved, sudokuBook } from './testing/books';

const ALL_MATTER = 'belongsTo: true\ncontents: true\ndividers: true\nclosing: true\n';
const MIXED = `sections:
  - { tool: wordsearch, category: nature, count: 5, size: 12 }
  - { tool: sudoku, count: 12, perPage: 2, title: Numbers }
  - { tool: crossword, category: food, count: 3 }`;
const mixed = await made(HEAD + ALL_MATTER + MIXED);

test.each(STARTERS.filter(({ sections }) => sections.some(([, count]) => count > 0)))(
  'the starter “$name” passes preflight',
  (starter) => {
    const { findings, pieces } = proved(startBook(starter, { author: 'A. Writer', seed: 3 }, PACKS));
    expect(findings.filter(({ severity }) => severity === 'error').map(told)).toEqual([]);
    expect(pieces).toHaveLength(starter.sections.reduce((sum, [, count]) => sum + count, 0));
  },
);

test.each([1, 2, 3, 4, 5, 6])('no word of a pack is reported as left out, with seed %i', (seed) => {
  const starter = STARTERS.find(({ id }) => id === 'activity');
  const { findings, pieces } = proved(startBook(starter, { author: 'A. Writer', seed }, PACKS));
  expect(findings.map(told)).toEqual([]);
  expect(pieces.flatMap(({ tool, payload }) => tool.verify(payload, 'stored'))).toEqual([]);
});

test('each puzzle names the page of its answer, and each answer the page of its puzzle', () => {
  for (const { label, page, answerPage } of mixed.pieces) {
    expect(textOf(mixed.pages[page - 1]).toLowerCase()).toContain(`${label.toLowerCase()}`);
    expect(textOf(mixed.pages[answerPage - 1])).toContain(`${label}\npage ${page}\n`);
  }
  const [first] = mixed.pieces;
  expect(textOf(mixed.pages[first.page - 1])).toContain(`Answer on page ${first.answerPage}`);
});

test('the contents give the page where each section starts, and dividers are right-hand pages', () => {
  const contents = textOf(mixed.pages[3]).replace(/\n( \.)+\n/g, ' ');
  const firstOf = (section) => mixed.pieces.find((piece) => piece.section === section).page;
  expect(contents).toContain(
    `Word Searches ${firstOf(0)}\nNumbers ${firstOf(1)}\nCrosswords ${firstOf(2)}\nAnswers ${mixed.pieces[0].answerPage}`,
  );
  expect([0, 1, 2].map((section) => (firstOf(section) - 1) % 2)).toEqual([1, 1, 1]);
});

test('every page is optional, and the user’s wording is printed as text', async () => {
  const bare = await sudokuBook(
    2,
    'titlePage: no\ncopyright: no\nhowToPlay: no\nanswers: no\npageNumbers: no\npuzzleNumbers: no',
  );
  expect(bare.pages.map((page) => textOf(page).replace(/[\d\n]/g, ''))).toEqual(['EASYSudoku', 'EASYSudoku']);
  const own = await sudokuBook(
    2,
    'copyright: "Mine <b>${x}</b>"\nclosing: |\n  About me\n  I write puzzles.',
    ', howToPlay: Just try.',
  );
  expect(own.pages.map(textOf).join('\n')).toMatch(
    /Mine <b>\$\{x\}<\/b>[^]*Just try\.[^]*About me\nI write puzzles\./,
  );
});

test('margins mirror, and the gutter follows the final page count', async () => {
  const leftOf = ({ pages }, number) =>
    Math.min(...marksOf(pages[number - 1].draw()).map(({ left }) => left)) / 72;
  const [thin, thick] = await Promise.all(
    [146, 148].map((count) => sudokuBook(count, 'answers: no\nmargin: 8', ', kind: sudoku6')),
  );
  expect([thin, thick].map(({ pages }) => pages.length)).toEqual([150, 152]);
  expect([leftOf(thin, 5), leftOf(thick, 5), leftOf(thick, 6)].map((inches) => inches.toFixed(2))).toEqual([
    '0.50',
    '0.63',
    '0.33',
  ]);
});

test('pictures stand on right-hand pages, with blank backs', async () => {
  const photo = { width: 3000, height: 3000 };
  const recipe = `${HEAD}\nsections:\n  - { tool: sudoku, count: 1 }\n  - { tool: photo, photos: [a, b] }`;
  const { pages, book } = await made(recipe, { a: photo, b: photo });
  expect(pages.slice(3).map(({ role }) => role)).toEqual([
    'puzzle',
    'puzzle',
    'blank',
    'puzzle',
    'blank',
    'answer',
    'blank',
  ]);
  expect(
    proved({ ...book, blankBacks: false })
      .pages.slice(3, 7)
      .map(({ role }) => role),
  ).toEqual(['puzzle', 'puzzle', 'puzzle', 'answer']);
});

test('a grid and the clues that run on from it face each other', () => {
  const { pages } = proved({ ...mixed.book, trim: '7x10', largePrint: true });
  const runOn = pages.filter(
    (page, at) => page.role === 'puzzle' && page.pieces[0] === pages[at + 1].pieces[0],
  );
  expect(runOn.length).toBeGreaterThan(0);
  expect(runOn.map(({ number }) => number % 2)).toEqual(runOn.map(() => 0));
});

test('a puzzle too large for its page is a finding with its remedy', async () => {
  const { findings } = await made(
    `title: T\nauthor: A\npage: 5x8\nlargePrint: true\nprinter: home\nsections:\n  - { tool: wordsearch, size: 25, packs: herbs }`,
  );
  expect(findings.map(told)).toEqual([
    expect.stringMatching(/^Page \d: It does not fit.*turn off large print.*smaller grid size/),
  ]);
});

test('a packet for home has A4’s exact size, and no blank pages', async () => {
  const { pages, findings } = await made(
    `title: T\nauthor: A\npage: A4\nprinter: home\n${ALL_MATTER}${MIXED}`,
  );
  expect(pages[0].width).toBeCloseTo(595.276);
  expect([findings, pages.filter(({ role }) => role === 'blank')]).toEqual([[], []]);
});

const LONG = {
  title: 'The Extraordinarily Entertaining Weekend Compendium, Vol. 12',
  subtitle: 'Égal jig '.repeat(15),
  author: 'Wolfgang Amadeus Maximilian von Württemberg-Hohenzollern III',
};

describe.each(TRIM_IDS)('on %s', (trim) => {
  const at = TRIM_IDS.indexOf(trim);
  const look = { trim, theme: THEME_IDS[at % 4], language: LANGUAGES[(at >> 2) % 4], bleed: at % 2 === 1 };
  const errorsOf = (book) =>
    proved(book)
      .findings.filter(({ check, severity }) => severity === 'error' && check !== 'pages')
      .map(told);

  test('nothing overlaps or breaks a rule, with the longest texts', () => {
    const book = { ...mixed.book, ...look, ...LONG, closing: 'Long words here. '.repeat(80) };
    expect(errorsOf(book)).toEqual([]);
    expect(
      proved(book)
        .pages.filter(({ role }) => role !== 'answer')
        .flatMap((page) => printFaults(page, 12)),
    ).toEqual([]);
  });

  test.each(LAYOUT_IDS)('the %s cover passes, with short texts and with the longest', (layout) => {
    const picture = { sourceUri: 'a', sourceSize: { width: 4200, height: 4200 } };
    const book = {
      ...mixed.book,
      ...look,
      sections: mixed.book.sections.slice(1, 2),
      largePrint: !['5x8', '8.25x6'].includes(trim),
    };
    expect(errorsOf({ ...book, title: 'Q', cover: { ...book.cover, layout } })).toEqual([]);
    expect(
      errorsOf({
        ...book,
        ...LONG,
        cover: { ...book.cover, layout, picture, backText: 'Fun for all. '.repeat(53) },
      }),
    ).toEqual([]);
  });
});

test('the spine has text only where 7 pt fits between its clearances', async () => {
  const spineOf = async (count) =>
    (await sudokuBook(count, 'answers: no', ', kind: sudoku6')).cover.spineText;
  expect(await spineOf(80)).toBeNull();
  expect((await spineOf(112)).size).toBeGreaterThanOrEqual(7);
});
