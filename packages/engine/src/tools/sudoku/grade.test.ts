import { expect, test } from 'vitest';
import { finish } from '../../core/job';
import { makePuzzle } from '../make';
import { grade, TECHNIQUE_IDS, TECHNIQUES } from './grade';
import { geometryOf } from './puzzle';
import { bitOf, FILLED, load } from './solver';
import { sudokuTool as tool } from './tool';

const geometry = geometryOf('sudoku9');
const ALL = 0x1ff;
const bits = (digits) => [...String(digits)].reduce((sum, digit) => sum | bitOf(Number(digit)), 0);
const cellAt = (name) => (name[0] - 1) * 9 + (name[1] - 1);

/** A grid in which every digit may go anywhere, but for the cells named by row and column. */
function open({ only = {}, confined = [] }) {
  const cells = new Int32Array(81).fill(ALL);
  for (const [name, digits] of Object.entries(only)) cells[cellAt(name)] = bits(digits);
  for (const [digits, places] of confined) {
    const kept = places.split(' ').map(cellAt);
    const house = geometry.houses.findLast((each) => kept.every((cell) => each.includes(cell)));
    for (const cell of house) if (!kept.includes(cell)) cells[cell] &= ~bits(digits);
  }
  return cells;
}

test.each([
  ['lockedCandidates', { confined: [[5, '11 12']] }, '21 22 23 31 32 33', 5],
  ['nakedPair', { only: { 11: 12, 15: 12 } }, '12 13 14 16 17 18 19', 12],
  ['hiddenPair', { confined: [[12, '11 15']] }, '11 15', 3456789],
  ['nakedTriple', { only: { 11: 12, 15: 23, 19: 13 } }, '12 13 14 16 17 18', 123],
  ['hiddenTriple', { confined: [[123, '11 15 19']] }, '11 15 19', 456789],
  [
    'xWing',
    {
      confined: [
        [5, '11 15'],
        [5, '51 55'],
      ],
    },
    '21 25 31 35 41 45 61 65 71 75 81 85 91 95',
    5,
  ],
  [
    'swordfish',
    {
      confined: [
        [5, '11 15'],
        [5, '55 59'],
        [5, '91 99'],
      ],
    },
    '21 25 29 31 35 39 41 45 49 61 65 69 71 75 79 81 85 89',
    5,
  ],
  ['xyWing', { only: { 11: 12, 15: 13, 51: 23 } }, '55', 3],
  ['xyzWing', { only: { 11: 123, 15: 13, 22: 23 } }, '12 13', 3],
  [
    'chain',
    {
      confined: [
        [5, '11 51'],
        [5, '25 55'],
      ],
    },
    '14 16 22 23',
    5,
  ],
  ['chain', { only: { 11: 12, 15: 23, 55: 31 } }, '51', 1],
])('%s removes just what it should', (id, setting, places, digits) => {
  const cells = open(setting);
  const expected = cells.slice();
  for (const name of places.split(' ')) expected[cellAt(name)] &= ~bits(digits);
  while (TECHNIQUES[id].apply(geometry, cells));
  expect(cells).toEqual(expected);
});

test('a chain of more than six links is not followed', () => {
  expect(TECHNIQUES.chain.apply(geometry, open({ only: { 11: 12, 15: 23, 55: 34, 59: 41 } }))).toBe(false);
});

test(
  'no technique ever removes a right digit, at any step of 100 Expert puzzles',
  { timeout: 120_000 },
  () => {
    const used = new Set();
    for (const seed of [1, 2]) {
      for (const { givens, solution } of finish(
        makePuzzle(tool, { ...tool.defaults, difficulty: 'expert', count: 50, seed }),
      ).puzzles) {
        const right = solution.flat().map(bitOf);
        for (let cells = load(geometry, Int32Array.from(givens.flat(), bitOf), new Int32Array(81)); cells;) {
          const before = cells;
          const results = TECHNIQUE_IDS.flatMap((id) => {
            const after = before.slice();
            if (!TECHNIQUES[id].apply(geometry, after)) return [];
            used.add(id);
            expect(
              after.every((each, cell) => (each | (each >> FILLED)) & right[cell]),
              id,
            ).toBe(true);
            return [after];
          });
          cells = results[0];
        }
      }
    }
    expect([...used].sort()).toEqual([...TECHNIQUE_IDS].sort());
  },
);

test('a puzzle with two solutions has no grade', () => {
  expect(grade(geometryOf('sudoku4'), [0, 0, 3, 4, 3, 4, 1, 2, 0, 0, 4, 3, 4, 3, 2, 1])).toBeNull();
});
