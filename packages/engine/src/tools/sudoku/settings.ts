import { array, mixed, number, object, string } from 'yup';
import { ANSWER_DENSITIES } from '../../page/block';
import { COUNT, GRADED_FIELDS, levelAt, LEVELS, type Graded, type Level } from '../levels';
import { BASE_DEFAULTS, BASE_FIELDS, titleRule } from '../validation';
import { TECHNIQUE_IDS } from './grade';
import { hasLevels, KIND_IDS, type KindId, type Sudoku } from './puzzle';

export const PER_PAGE = [1, 2, 4, 6];

export interface SudokuPayload extends Graded {
  kind: KindId;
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

/** A kind with one level ignores the difficulty. */
export const levelOf = (payload: SudokuPayload, at: number): Level =>
  hasLevels(payload.kind) ? levelAt(payload, at) : 'easy';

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
  ...GRADED_FIELDS,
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
