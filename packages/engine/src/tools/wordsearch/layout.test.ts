import { expect, test } from 'vitest';
import { finish } from '../../core/job';
import { createRandom } from '../../core/random';
import { DEFAULT_PAGE_SETUP, ORIENTATIONS, PAGE_SIZE_IDS } from '../../page/setup';
import { fonts } from '../../page/testing/fonts';
import { printFaults, runsOf, textOf } from '../../page/testing/inspect';
import { THEME_IDS } from '../../page/themes';
import { makePuzzle, pagesOf } from '../make';
import { GRID_SIZES } from './settings';
import { wordSearchTool as tool } from './tool';
import { createStyle } from '../../page/style';
import { paginate } from '../../page/paginate';

const TITLE = 'Wonderful Words from the Whole Wide World of Woolly Mammoths';
const make = (settings) => finish(makePuzzle(tool, { ...tool.defaults, ...tool.example, ...settings }));
const pages = (payload, setup) => pagesOf(tool, payload, { ...DEFAULT_PAGE_SETUP, ...setup }, fonts).pages;

/** Forty words as long as the grid is wide. No grid holds them all, but the page must list them as if it did. */
function fullest(gridSize) {
  const random = createRandom(gridSize);
  const word = () => Array.from({ length: gridSize }, () => 'WMAOGQHDNE'[random.below(10)]).join('');
  return {
    ...make({ words: Array.from({ length: 40 }, word), gridSize, title: TITLE, nameLine: true }),
    unplaced: [],
  };
}

test.each(GRID_SIZES)(
  'a grid of %i with 40 long words fits every page, or is refused with the setting to change',
  (gridSize) => {
    const puzzle = fullest(gridSize);
    expect(TITLE).toHaveLength(60);
    for (const theme of THEME_IDS) {
      const style = createStyle({ ...puzzle, theme }, fonts);
      const printout = tool.layout(puzzle, style);
      for (const size of PAGE_SIZE_IDS) {
        for (const orientation of ORIENTATIONS) {
          for (const marginMm of [5, 15, 30]) {
            const where = `${theme} ${size} ${orientation} ${marginMm} mm`;
            let printed;
            try {
              printed = paginate(
                printout,
                { ...DEFAULT_PAGE_SETUP, size, orientation, marginMm },
                style,
              ).pages;
            } catch (error) {
              expect(error.message, where).toMatch(/To fit it, .*(margins|orientation|page size)/);
              expect(orientation === 'portrait' && marginMm <= 15, where).toBe(false);
              continue;
            }
            expect(
              printed.flatMap((page) => printFaults(page, marginMm)),
              where,
            ).toEqual([]);
            const text = printed.slice(0, -1).map(textOf).join('').replace(/\s/g, '');
            expect(
              puzzle.words.filter((word) => !text.includes(word)),
              where,
            ).toEqual([]);
          }
        }
      }
    }
  },
);

test('the list is alphabetical, keeps its spaces and leaves out what is not in the grid', () => {
  const puzzle = make({ words: ['Zebra', 'Polar bear', 'Émeu', 'ant'] });
  expect(puzzle.placements[1].word).toBe('POLARBEAR');
  expect(textOf(pages(puzzle)[0])).toContain('ant\nÉmeu\nPolar bear\nZebra');
  const short = { ...puzzle, words: [...puzzle.words, 'Wildebeest'], unplaced: ['WILDEBEEST'] };
  expect(textOf(pages(short)[0])).not.toContain('Wildebeest');
});

test('large print is 16 pt or more, or is refused', () => {
  for (const theme of THEME_IDS) {
    const [page] = pages(make({ largePrint: true, theme, nameLine: true }));
    expect(Math.min(...runsOf(page).map(({ size }) => size))).toBeGreaterThanOrEqual(16);
    expect(printFaults(page, 15)).toEqual([]);
  }
  expect(() => pages(make({ largePrint: true, gridSize: 25 }), { size: '6x9' })).toThrow(
    'turn off large print',
  );
});

test('a letter that the font lacks does not stand out in the grid', () => {
  const [page] = pages(make({ words: ['Győr', 'Pécs', 'Ħamrun'], font: 'fredoka' }));
  const rows = runsOf(page).filter(({ text }) => text.length === 15);
  expect(rows.map(({ face }) => face)).toEqual(Array(15).fill('NotoSans_400Regular'));
});

test('labels are in the puzzle’s language', () => {
  const [puzzle, answer] = pages(make({ language: 'es', nameLine: true })).map(textOf);
  expect(puzzle).toContain('Nombre\nFecha');
  expect(answer).toContain('SOLUCIONES');
});

test('a puzzle that fails its check is not printed', () => {
  const puzzle = make({});
  expect(() => pages({ ...puzzle, grid: [...puzzle.grid].reverse() })).toThrow('cannot be printed');
});
