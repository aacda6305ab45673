import { expect, test } from 'vitest';
import { BASE_DEFAULTS } from '../tools/validation';
import { figureAlone, figureWithList } from './figure';
import { paginate } from './paginate';
import { DEFAULT_PAGE_SETUP } from './setup';
import { createStyle } from './style';
import { fonts } from './testing/fonts';
import { printFaults, textOf } from './testing/inspect';

const style = createStyle({ ...BASE_DEFAULTS, language: 'de' }, fonts);
const square = (minWidth) =>
  figureAlone({ aspect: 1, minWidth, maxWidth: 999, draw: (side) => style.theme.frame(side, side) });

function printout(count, { puzzlesPerPage = 1, least = 50 } = {}) {
  const sheet = {
    title: 'Title',
    note: 'Easy',
    instructions: 'Solve it.',
    puzzle: square(least),
    answer: square(least),
  };
  const sheets = Array.from({ length: count }, (_, at) => ({ ...sheet, label: `No. ${at + 1}` }));
  return { sheets, puzzlesPerPage, answersPerPage: 12, remedy: 'print fewer a page' };
}

const pagesOf = (what, setup) => paginate(what, { ...DEFAULT_PAGE_SETUP, ...setup }, style);
const kinds = (pages) => pages.map((page) => (textOf(page).includes('LÖSUNGEN') ? 'A' : 'P')).join('');

test.each([
  [{ solutionPlacement: 'end' }, 'PPPA', ''],
  [{ solutionPlacement: 'afterEach' }, 'PAPAPA', ''],
  [{ solutionPlacement: 'separate' }, 'PPP', 'A'],
  [{ includeSolutions: false }, 'PPP', ''],
])('solutions go where %o says', (setup, main, apart) => {
  const { pages, answerPages } = pagesOf(printout(5, { puzzlesPerPage: 2 }), setup);
  expect([kinds(pages), kinds(answerPages)]).toEqual([main, apart]);
  expect([...pages, ...answerPages].flatMap((page) => printFaults(page, 15))).toEqual([]);
});

test('answers drop to fewer a page rather than shrink too far', () => {
  const answerPages = (least) =>
    pagesOf(printout(12, { least }), { solutionPlacement: 'separate' }).answerPages.length;
  expect([answerPages(50), answerPages(230), answerPages(400)]).toEqual([1, 3, 12]);
});

test('numbered sentences wrap in columns and run on to more pages, whole and in order', () => {
  const sentence = 'A sentence that is long enough to need several lines in a narrow column of a small page.';
  const entries = (from) =>
    Array.from({ length: 30 }, (_, at) => ({ number: String(from + at), text: sentence }));
  const sections = [
    { heading: 'Across', entries: entries(1) },
    { heading: 'Down', entries: entries(31) },
  ];
  const figure = {
    aspect: 1.2,
    minWidth: 200,
    maxWidth: 999,
    draw: (width) => style.theme.frame(width, width / 1.2),
  };
  const what = printout(1);
  what.sheets[0].puzzle = figureWithList(figure, { kind: 'sentences', sections }, style);
  const { pages } = pagesOf(what, { size: '6x9', includeSolutions: false });
  expect(pages.flatMap((page) => printFaults(page, 15))).toEqual([]);
  expect(textOf(pages[1])).toContain('FORTSETZUNG');
  expect(pages.map(textOf).join('\n').match(/^\d+$/gm).map(Number)).toEqual(
    Array.from({ length: 60 }, (_, at) => at + 1),
  );
});

test('a refusal names changes that work', () => {
  const large = printout(1, { least: 340 });
  expect(() => pagesOf(large, { size: '6x9', marginMm: 30 })).toThrow(
    'reduce the margins to 15 mm, change the page size to A4, or print fewer a page',
  );
  expect(pagesOf(large, { size: '6x9', marginMm: 15 }).pages).toHaveLength(2);
});
