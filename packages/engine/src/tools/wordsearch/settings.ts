import { array, boolean, mixed, number, object, string } from 'yup';
import { SHAPE_IDS, type ShapeId } from '../../core/silhouettes';
import { rule, textProblems, type Problem } from '../validation';
import { LIST_FIELDS, listProblems, type WordsAndClues } from '../wordsAndClues';
import { WORD_DEFAULTS, wordSchema, type WordPayload } from '../wordTool';
import { DIRECTIONS, type Direction, type Placement, type WordSearch } from './puzzle';

export const GRID_SIZES = [10, 12, 15, 20, 25];
export const WORD_COUNT = { least: 3, most: 40 };
export const SHAPES = ['square' as const, ...SHAPE_IDS];
const LONGEST_MESSAGE = 100;

export interface WordSearchPayload extends WordPayload<WordSearch>, WordsAndClues {
  shape: 'square' | ShapeId;
  /** As typed. May be empty. */
  message: string;
  gridSize: number;
  directions: Direction[];
  upperCase: boolean;
  /** Prints the clues in place of the words. */
  listClues: boolean;
  /** In capitals, whatever `upperCase` says. A cell outside the shape is ''. */
  grid: string[][] | null;
  placements: Placement[];
}

export const BLANK = { grid: null, placements: [], unplaced: [], otherVersions: [] };

export const DEFAULTS: WordSearchPayload = {
  ...WORD_DEFAULTS,
  words: [],
  clues: [],
  shape: 'square',
  message: '',
  gridSize: 15,
  directions: ['horizontal', 'vertical', 'diagonal'],
  upperCase: true,
  listClues: false,
  ...BLANK,
};

function problems(payload: WordSearchPayload): Problem[] {
  const { listClues, gridSize, directions, message } = payload;
  const noAxis = directions.every((direction) => direction === 'backwards');
  return [
    ...listProblems(payload, { ...WORD_COUNT, longest: gridSize, needsClues: listClues }),
    ...textProblems('message', message, LONGEST_MESSAGE),
    ...(noAxis ? [{ path: 'directions', message: 'Choose horizontal, vertical or diagonal' }] : []),
  ];
}

// One test for the whole grid: a schema for each cell would take longer than making the puzzle.
const isGrid = (value: unknown): value is string[][] =>
  Array.isArray(value) &&
  value.every((row) => Array.isArray(row) && row.every((cell) => typeof cell === 'string'));

const whole = number().integer().required();

export const schema = wordSchema(
  {
    ...LIST_FIELDS,
    shape: string().oneOf(SHAPES).required(),
    message: string().defined(),
    gridSize: number().oneOf(GRID_SIZES).required(),
    directions: array(string().oneOf(DIRECTIONS).required()).required(),
    upperCase: boolean().required(),
    listClues: boolean().required(),
  },
  {
    grid: mixed(isGrid).nullable().defined(),
    placements: array(
      object({ word: string().required(), row: whole, col: whole, dr: whole, dc: whole }).required(),
    )
      .max(WORD_COUNT.most)
      .required(),
  },
).test(rule(problems));
