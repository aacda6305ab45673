import { array, boolean, mixed, number, object, string } from 'yup';
import type { BasePayload } from '../tool';
import { BASE_DEFAULTS, BASE_FIELDS, rule, titleRule, type Problem } from '../validation';
import { countProblems, MOST_WORDS_HELD, wordFaults } from '../wordList';
import { DIRECTIONS, type Direction, type Placement } from './puzzle';

export const GRID_SIZES = [10, 12, 15, 20, 25];
const WORD_COUNT = { least: 3, most: 40 };

export interface WordSearchPayload extends BasePayload {
  /** As typed. */
  words: string[];
  /** The clue that came with the word at the same place, or ''. */
  clues: string[];
  gridSize: number;
  directions: Direction[];
  upperCase: boolean;
  keepAccents: boolean;
  /** In capitals, whatever `upperCase` says. */
  grid: string[][] | null;
  placements: Placement[];
  unplaced: string[];
}

export const BLANK = { grid: null, placements: [], unplaced: [] };

export const DEFAULTS: WordSearchPayload = {
  ...BASE_DEFAULTS,
  words: [],
  clues: [],
  gridSize: 15,
  directions: ['horizontal', 'vertical', 'diagonal'],
  upperCase: true,
  keepAccents: true,
  ...BLANK,
};

function problems(payload: WordSearchPayload): Problem[] {
  const { words, gridSize, directions } = payload;
  const noAxis = directions.every((direction) => direction === 'backwards');
  return [
    ...wordFaults(words, payload, gridSize).flatMap((message, at) =>
      message ? [{ path: `words[${at}]`, message }] : [],
    ),
    ...countProblems('words', words.length, WORD_COUNT.least, WORD_COUNT.most),
    ...(noAxis ? [{ path: 'directions', message: 'Choose horizontal, vertical or diagonal' }] : []),
  ];
}

// One test for the whole grid: a schema for each cell would take longer than making the puzzle.
const isGrid = (value: unknown): value is string[][] =>
  Array.isArray(value) &&
  value.every((row) => Array.isArray(row) && row.every((cell) => typeof cell === 'string'));

const texts = array(string().defined()).max(MOST_WORDS_HELD).required();
const whole = number().integer().required();

export const schema = object({
  ...BASE_FIELDS,
  words: texts,
  clues: texts,
  gridSize: number().oneOf(GRID_SIZES).required(),
  directions: array(string().oneOf(DIRECTIONS).required()).required(),
  upperCase: boolean().required(),
  keepAccents: boolean().required(),
  grid: mixed(isGrid).nullable().defined(),
  placements: array(
    object({ word: string().required(), row: whole, col: whole, dr: whole, dc: whole }).required(),
  )
    .max(WORD_COUNT.most)
    .required(),
  unplaced: texts,
})
  .test(titleRule)
  .test(rule(problems));
