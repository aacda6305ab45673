import { array, mixed, number, object, string } from 'yup';
import { ANSWER_DENSITIES } from '../../page/block';
import type { BasePayload } from '../tool';
import { BASE_DEFAULTS, BASE_FIELDS, titleRule } from '../validation';
import { TECHNIQUE_IDS } from './grade';
import { hasLevels, KIND_IDS, LEVELS, type KindId, type Level, type Sudoku } from './puzzle';

export const DIFFICULTIES = [...LEVELS, 'mixed'] as const;
export const COUNT = { least: 1, most: 50 } as const;
export const PER_PAGE = [1, 2, 4, 6];

export interface SudokuPayload extends BasePayload {
  kind: KindId;
  /** `mixed` rises from Easy to Expert. A kind with one level ignores this. */
  difficulty: (typeof DIFFICULTIES)[number];
  count: number;
  perPage: number;
  /** At most. */
  answersPerPage: number;
  /** Fewer than `count` while the batch is unfinished. */
  puzzles: Sudoku[];
}

export const BLANK = { puzzles: [] };

export const DEFAULTS: SudokuPayload = {
  ...BASE_DEFAULTS,
  title: 'Sudoku',
  kind: 'sudoku9',
  difficulty: 'medium',
  count: 4,
  perPage: 4,
  answersPerPage: 12,
  ...BLANK,
};

export function levelOf({ kind, difficulty, count }: SudokuPayload, at: number): Level {
  if (!hasLevels(kind)) return 'easy';
  if (difficulty !== 'mixed') return difficulty;
  // Equal shares, except that even two puzzles reach Expert.
  return LEVELS[at > 0 && at === count - 1 ? LEVELS.length - 1 : Math.floor((at * LEVELS.length) / count)];
}

export const levelsOf = (payload: SudokuPayload): Level[] =>
  Array.from({ length: payload.count }, (_, at) => levelOf(payload, at));

// One test for a whole grid: a schema for each cell would take longer than making the puzzle.
const digitRows = mixed(
  (rows): rows is number[][] =>
    Array.isArray(rows) && rows.every((row) => Array.isArray(row) && row.every(Number.isInteger)),
).required();

export const schema = object({
  ...BASE_FIELDS,
  kind: string().oneOf(KIND_IDS).required(),
  difficulty: string().oneOf(DIFFICULTIES).required(),
  count: number().integer().min(COUNT.least).max(COUNT.most).required(),
  perPage: number().oneOf(PER_PAGE).required(),
  answersPerPage: number().oneOf(ANSWER_DENSITIES).required(),
  puzzles: array(
    object({
      givens: digitRows,
      solution: digitRows,
      difficulty: string().oneOf(LEVELS).required(),
      technique: string().oneOf(TECHNIQUE_IDS).required(),
    }).required(),
  )
    .max(COUNT.most)
    .required(),
}).test(titleRule);
