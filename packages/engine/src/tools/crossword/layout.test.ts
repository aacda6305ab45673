import { expect, test } from 'vitest';
import lists from '../../../../../bench/data/crossword-lists.json';
import { finish } from '../../core/job';
import { walk } from '../../page/model';
import { DEFAULT_PAGE_SETUP, ORIENTATIONS, PAGE_SIZE_IDS } from '../../page/setup';
import { fonts } from '../../page/testing/fonts';
import { printFaults, runsOf, textOf } from '../../page/testing/inspect';
import { THEME_IDS, THEMES } from '../../page/themes';
import { makePuzzle, pagesOf } from '../make';
import { drawSquares } from '../../crossing/squares';
import { crosswordTool as tool } from './tool';

const make = (settings) => finish(makePuzzle(tool, { ...tool.defaults, ...tool.example, ...settings }));
const pages = (payload, setup) => pagesOf(tool, payload, { ...DEFAULT_PAGE_SETUP, ...setup }, fonts).pages;
const squashed = (text) => text.replace(/\s/g, '');

// Short words, so that all sixty go in.
const SIXTY = [...new Set(lists.flatMap(({ words }) => words))]
  .filter(({ length }) => length <= 5)
  .slice(0, 60);
const clueOf = (at) =>
  `Clue ${at} wanders on with many wide words, as a teacher’s definition will when it is copied whole from a wordy book`.padEnd(
    120,
    'w',
  );
const fullest = make({
  entries: SIXTY.map((word, at) => ({ word, clue: clueOf(at) })),
  autoSize: false,
  gridSize: 21,
});

test.each(THEME_IDS)('60 entries with 120-character clues print whole on 6×9 in %s', (theme) => {
  expect(fullest.layout).toHaveLength(60);
  expect(fullest.entries.map(({ clue }) => clue.length)).toEqual(Array(60).fill(120));
  const printed = pages({ ...fullest, theme }, { size: '6x9' });
  expect(printed.flatMap((page) => printFaults(page, 15))).toEqual([]);
  for (const page of printed.slice(0, -1)) expect(textOf(page)).toMatch(/^(Across|Down)$/m);
  const text = squashed(printed.map(textOf).join(''));
  for (const { word, number } of fullest.layout) {
    expect(text).toContain(squashed(`${number}${clueOf(SIXTY.indexOf(word))}(${word.length})`));
  }
});

test.each(THEME_IDS)(
  'a full worksheet in %s fits every page, or is refused with the setting to change',
  (theme) => {
    const forClass = { theme, nameLine: true, instructions: '', wordBank: true, starterLetters: true };
    for (const puzzle of [{ ...fullest, ...forClass }, make({ ...forClass, largePrint: true })]) {
      for (const size of PAGE_SIZE_IDS) {
        for (const orientation of ORIENTATIONS) {
          for (const marginMm of [5, 15, 30]) {
            const where = `${size} ${orientation} ${marginMm} mm`;
            let printed;
            try {
              printed = pages(puzzle, { size, orientation, marginMm });
            } catch (error) {
              expect(error.message, where).toMatch(
                /To fit it, .*(margins|orientation|page size|large print)/,
              );
              expect(orientation === 'portrait' && marginMm <= 15 && !puzzle.largePrint, where).toBe(false);
              continue;
            }
            expect(
              printed.flatMap((page) => printFaults(page, marginMm)),
              where,
            ).toEqual([]);
          }
        }
      }
    }
  },
  60_000,
);

test('clues end with their lengths, and those of unplaced words are not printed', () => {
  const entries = [
    { word: 'Ice cream', clue: 'Cold treat' },
    { word: 'X-ray', clue: 'Bone picture' },
    { word: 'Hush', clue: 'Be quiet' },
  ];
  const text = textOf(pages(make({ entries }))[0]);
  expect(text).toMatch(/Cold treat\s\(3,5\)/);
  expect(text).toMatch(/Bone picture\s\(1-3\)/);
  expect(text).not.toMatch(/Be quiet|ICECREAM/);
});

test('large print has clues and letters of 16 pt, and cell numbers of 9 pt', () => {
  const runs = pages(make({ largePrint: true, starterLetters: true }), { includeSolutions: false }).flatMap(
    runsOf,
  );
  const least = (wanted) => Math.min(...runs.filter(({ text }) => wanted.test(text)).map(({ size }) => size));
  expect(least(/^\d+$/)).toBeGreaterThanOrEqual(9);
  expect(least(/[a-z]|^[A-Z]+$/)).toBeGreaterThanOrEqual(12);
  expect(least(/\(\d|^[A-Z]+$/)).toBeGreaterThanOrEqual(16);
});

test.each(THEME_IDS)('in %s, a gap with squares all round it is marked, and an open one is not', (theme) => {
  const marks = (rows) => {
    const fills = [];
    const grid = rows.map((row) => [...row].map((letter) => letter.trim()));
    walk(drawSquares(grid, 30, THEMES[theme]), (item) => item.fill && fills.push(item));
    return fills.length;
  };
  expect([marks(['CAT', 'O E', 'WON']), marks(['CAT', 'O E', 'W N'])]).toEqual([1, 0]);
});
