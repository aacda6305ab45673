import { expect, test } from 'vitest';
import { finish } from '../../core/job';
import { DEFAULT_PAGE_SETUP, ORIENTATIONS, PAGE_SIZE_IDS } from '../../page/setup';
import { fonts } from '../../page/testing/fonts';
import { printFaults, runsOf, textOf } from '../../page/testing/inspect';
import { THEME_IDS } from '../../page/themes';
import { makePuzzle, pagesOf } from '../make';
import { KIND_IDS } from './puzzle';
import { PER_PAGE } from './settings';
import { sudokuTool as tool } from './tool';

const make = (settings) =>
  finish(makePuzzle(tool, { ...tool.defaults, difficulty: 'mixed', count: 12, ...settings }));
const pages = (payload, setup) => pagesOf(tool, payload, { ...DEFAULT_PAGE_SETUP, ...setup }, fonts).pages;

test.each(KIND_IDS)(
  '%s fits every page, or is refused with the setting to change',
  { timeout: 120_000 },
  (kind) => {
    const batch = make({ kind, nameLine: true });
    let turn = 0;
    for (const perPage of PER_PAGE) {
      for (const size of PAGE_SIZE_IDS) {
        for (const orientation of ORIENTATIONS) {
          for (const marginMm of [5, 15, 30]) {
            const theme = THEME_IDS[turn++ % THEME_IDS.length];
            const where = `${perPage} ${theme} ${size} ${orientation} ${marginMm} mm`;
            let printed;
            try {
              printed = pages({ ...batch, perPage, theme }, { size, orientation, marginMm });
            } catch (error) {
              expect(error.message, where).toContain('put fewer puzzles on a page');
              expect(marginMm, where).toBe(30);
              continue;
            }
            expect(
              [printed[0], printed.at(-1)].flatMap((page) => printFaults(page, marginMm)),
              where,
            ).toEqual([]);
          }
        }
      }
    }
  },
);

test('a puzzle shows its number, level and givens, and its answer sets the solved digits apart', () => {
  const batch = make({ count: 1, perPage: 1, difficulty: 'hard', language: 'de' });
  const [puzzle, answer] = pages(batch);
  const { givens, solution } = batch.puzzles[0];
  const digitsIn = (page, face) =>
    runsOf(page)
      .filter((run) => /^\d+$/.test(run.text) && face.test(run.face))
      .map(({ text }) => text)
      .join('');
  const given = givens.flat().filter(Boolean).join('');
  expect(textOf(puzzle)).toContain('NR. 1 · SCHWER');
  expect(digitsIn(puzzle, /./)).toBe(given);
  expect(digitsIn(answer, /Bold/)).toBe(given);
  expect(digitsIn(answer, /Regular/)).toBe(
    solution
      .flat()
      .filter((_, cell) => !givens.flat()[cell])
      .join(''),
  );
});

test('answers have their own density', () => {
  const batch = make({ perPage: 6 });
  expect([12, 6, 1].map((answersPerPage) => pages({ ...batch, answersPerPage }).length)).toEqual([3, 4, 14]);
});

test('large print has digits of 16 pt, or is refused', () => {
  const batch = make({ largePrint: true });
  const digits = runsOf(pages(batch)[0]).filter(({ text }) => /^\d+$/.test(text));
  expect(Math.min(...digits.map(({ size }) => size))).toBeGreaterThanOrEqual(16);
  expect(() => pages({ ...batch, perPage: 6 }, { size: '6x9' })).toThrow('turn off large print');
});
