import { describe, expect, test } from 'vitest';
import { finish } from '../../core/job';
import { finishPuzzle, makePuzzle, withSettings } from '../make';
import { countSolutions } from './countSolutions';
import { generateSudoku } from './generate';
import { boxedGeometry, createGeometry } from './geometry';
import { fallsTo, solveByTrial } from './testing/byHand';
import { sudokuTool as tool } from './tool';

const make = (settings) => finish(makePuzzle(tool, { ...tool.defaults, ...settings }));
const SINGLES = /Single|lastCell/;
const HARD = /locked|Pair|Triple/;
const EXPERT = /Wing|swordfish|chain/;

test.each([
  ['sudoku9', 'easy', [36, 40], { easy: true }, SINGLES],
  ['sudoku9', 'medium', [30, 35], { easy: false, singles: true }, SINGLES],
  ['sudoku9', 'hard', [26, 29], { singles: false }, HARD],
  ['sudoku9', 'expert', [22, 25], { singles: false }, EXPERT],
  ['sudoku6', 'easy', [18, 20], { singles: true }, SINGLES],
  ['sudoku6', 'medium', [14, 17], { singles: true }, SINGLES],
  ['sudoku6', 'hard', [12, 13], { easy: false, singles: true }, SINGLES],
  ['sudoku6', 'expert', [10, 11], { singles: false }, /./],
  ['sudoku4', 'expert', [6, 8], { easy: true }, SINGLES],
])(
  '50 of %s %s are distinct, unique, in band and of their level',
  { timeout: 120_000 },
  (kind, difficulty, [least, most], methods, techniques) => {
    const { puzzles } = make({ kind, difficulty, count: 50 });
    expect(new Set(puzzles.map(({ givens }) => String(givens))).size).toBe(50);
    for (const { givens, solution, technique } of puzzles) {
      const shape = givens.flat().map(Boolean);
      expect(shape.filter(Boolean).length).toBeGreaterThanOrEqual(least);
      expect(shape.filter(Boolean).length).toBeLessThanOrEqual(most);
      expect(solveByTrial(givens)).toEqual([solution]);
      expect(technique).toMatch(techniques);
      for (const [method, falls] of Object.entries(methods)) expect(fallsTo(method, givens)).toBe(falls);
      if (kind === 'sudoku9' && difficulty !== 'expert') expect(shape).toEqual([...shape].reverse());
    }
  },
);

test.each([
  [1, 'easy'],
  [2, 'easy expert'],
  [3, 'easy medium expert'],
  [8, 'easy easy medium medium hard hard expert expert'],
])('a mixed batch of %i rises', (count, levels) => {
  expect(
    make({ difficulty: 'mixed', count })
      .puzzles.map(({ difficulty }) => difficulty)
      .join(' '),
  ).toBe(levels);
});

test('at 20 s a batch keeps what it has and says so, and continuing ends as an unbroken run does', () => {
  const settings = { ...tool.defaults, difficulty: 'mixed', count: 12, seed: 9 };
  const counts = [];
  let clock = 1000;
  const watcher = {
    now: () => clock,
    onMade: ({ puzzles }) => counts.push(puzzles.length) && (clock += 4500),
  };
  const first = finish(finishPuzzle(tool, settings, { watcher }));
  expect(counts).toEqual([1, 2, 3, 4, 5]);
  expect(tool.report(first)).toMatchObject({
    summary: '5 of 12 puzzles',
    warnings: [{ message: expect.stringContaining('5 of 12') }],
  });
  const second = finish(finishPuzzle(tool, JSON.parse(JSON.stringify(first)), { watcher }));
  expect(second.puzzles).toHaveLength(10);
  expect(finish(finishPuzzle(tool, second, { watcher }))).toEqual(make(settings));
});

test('the layout settings keep the puzzles, and the level and count clear them', () => {
  const made = make({});
  const keeps = (settings) => tool.isGenerated(withSettings(tool, made, settings));
  expect([{ perPage: 1 }, { answersPerPage: 2 }, { language: 'de' }].map(keeps)).toEqual([true, true, true]);
  expect([{ kind: 'sudoku6' }, { difficulty: 'hard' }, { count: 5 }].map(keeps)).toEqual([
    false,
    false,
    false,
  ]);
});

describe('the check', () => {
  const made = make({ difficulty: 'hard', count: 1 });
  const [puzzle] = made.puzzles;
  const faults = (change, age = 'new') =>
    tool.verify({ ...made, puzzles: [{ ...puzzle, ...change }] }, age).join();
  const mapped = (rows, change) =>
    rows.map((cells, row) => cells.map((digit, col) => change(digit, row, col)));

  test.each([
    ['more than one solution', { givens: mapped(puzzle.givens, (digit) => (digit > 2 ? digit : 0)) }],
    ['not in its solution', { givens: mapped(puzzle.givens, (digit) => digit && (digit % 9) + 1) }],
    ['breaks the rules', { solution: mapped(puzzle.solution, (_, row, col) => ((row + col) % 9) + 1) }],
    ['is not 9×9', { givens: puzzle.givens.slice(1) }],
  ])('finds a stored puzzle that has %s', (fault, change) =>
    expect(faults(change, 'stored')).toContain(fault),
  );

  test('holds only a new puzzle to its level', () => {
    const easy = make({ difficulty: 'easy', count: 1 }).puzzles[0];
    expect(faults({})).toBe('');
    expect(faults({ givens: puzzle.solution })).toContain('81 clues');
    expect(faults({ technique: puzzle.technique === 'nakedPair' ? 'hiddenPair' : 'nakedPair' })).toContain(
      'not of its level',
    );
    expect(faults(easy)).toContain('not of the level asked for');
    expect(faults(easy, 'stored')).toBe('');
  });

  test('counts as a plain solver does', () => {
    const geometry = boxedGeometry(3, 3);
    const counts = puzzle.givens.flat().flatMap((digit, gone) => {
      if (!digit) return [];
      const rows = mapped(puzzle.givens, (each, row, col) => (row * 9 + col === gone ? 0 : each));
      expect(countSolutions(geometry, rows.flat())).toBe(solveByTrial(rows).length);
      return countSolutions(geometry, rows.flat());
    });
    expect(counts).toContain(2);
  });
});

const JIGSAW = '001111 000211 302222 333244 353444 555554'.split(' ');
const diagonals = [0, 8].map((corner) =>
  Array.from({ length: 9 }, (_, row) => row * 9 + Math.abs(corner - row)),
);

test.each([
  [
    'diagonal',
    createGeometry(9, (row, col) => 3 * Math.floor(row / 3) + Math.floor(col / 3), diagonals),
    [20, 30],
  ],
  ['jigsaw', createGeometry(6, (row, col) => Number(JIGSAW[row][col])), [8, 14]],
  ['16×16', boxedGeometry(4, 4), [130, 140]],
])('the same code makes a %s grid from its houses', (_, geometry, clues) => {
  const standard = { clues, techniques: ['lastCell', 'chain'] };
  const { givens, solution } = finish(generateSudoku(geometry, standard, 1, () => false));
  for (const house of geometry.houses)
    expect(new Set(house.map((cell) => solution.flat()[cell])).size).toBe(geometry.size);
  expect(countSolutions(geometry, givens.flat())).toBe(1);
});
