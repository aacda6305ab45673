import { childSeed } from '../../core/random';
import type { Tool } from '../tool';
import { generateSudoku } from './generate';
import { layoutSudoku } from './layout';
import { geometryOf, standardOf } from './puzzle';
import { BLANK, DEFAULTS, levelsOf, schema, type SudokuPayload } from './settings';
import { sudokuFault } from './verify';

const counted = (count: number) => `${count} ${count === 1 ? 'puzzle' : 'puzzles'}`;
const isSame = (one: number[][], other: number[][]) =>
  one.every((row, at) => row.every((digit, col) => digit === other[at][col]));

export const sudokuTool: Tool<SudokuPayload> = {
  id: 'number',
  name: 'Number Puzzle',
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
  report({ puzzles, count }) {
    if (puzzles.length >= count) return { summary: counted(puzzles.length), warnings: [] };
    const summary = `${puzzles.length} of ${counted(count)}`;
    return { summary, warnings: [{ message: `Stopped at ${summary}. These are kept`, remedies: [] }] };
  },
  layout: layoutSudoku,
};
