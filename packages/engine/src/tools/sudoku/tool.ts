import { childSeed } from '../../core/random';
import { ANSWER_DENSITIES } from '../../page/block';
import { gradedOptions, reportOnBatch } from '../levels';
import { among, option } from '../options';
import type { Tool } from '../tool';
import { IN_BOOKS } from './inBooks';
import { generateSudoku } from './generate';
import { layoutSudoku } from './layout';
import { geometryOf, KIND_IDS, KINDS, standardOf } from './puzzle';
import { BLANK, DEFAULTS, levelsOf, PER_PAGE, schema, type SudokuPayload } from './settings';
import { sudokuFault } from './verify';

const isSame = (one: number[][], other: number[][]) =>
  one.every((row, at) => row.every((digit, col) => digit === other[at][col]));

export const sudokuTool: Tool<SudokuPayload> = {
  id: 'number',
  name: 'Number Puzzle',
  keyword: 'sudoku',
  options: [
    option(
      'kind',
      'Grid',
      among(KIND_IDS, (id) => KINDS[id].name),
    ),
    ...gradedOptions<SudokuPayload>(),
    option('perPage', 'Puzzles per page', among(PER_PAGE)),
    option('answersPerPage', 'Answers per page', among([...ANSWER_DENSITIES].reverse()), { hint: 'At most' }),
  ],
  inBooks: IN_BOOKS,
  defaults: DEFAULTS,
  example: { difficulty: 'mixed' },
  blank: BLANK,
  schema,
  recipe: (payload) => [payload.kind, levelsOf(payload)],
  isGenerated: ({ puzzles }) => puzzles.length > 0,
  batch: ({ puzzles, count }) => ({ made: puzzles.length, wanted: count }),
  *generate(payload) {
    const { kind, seed, puzzles } = payload;
    const difficulty = levelsOf(payload)[puzzles.length];
    const puzzle = yield* generateSudoku(
      geometryOf(kind),
      standardOf(kind, difficulty),
      childSeed(seed, puzzles.length),
      (givens) => puzzles.some((earlier) => isSame(earlier.givens, givens)),
    );
    return { ...payload, puzzles: [...puzzles, { ...puzzle, difficulty }] };
  },
  verify(payload, age) {
    const { kind, puzzles } = payload;
    const levels = levelsOf(payload);
    return puzzles.flatMap((puzzle, at) => {
      const misplaced = age === 'new' && puzzle.difficulty !== levels[at];
      const fault =
        sudokuFault(kind, puzzle, age) ?? (misplaced ? 'is not of the level asked for' : undefined);
      return fault ? [`Puzzle ${at + 1} ${fault}.`] : [];
    });
  },
  report: reportOnBatch,
  layout: layoutSudoku,
};
