import { array, boolean, mixed, number, object, string } from 'yup';
import type { Entry } from '../../words/entries';
import { rule, type Problem } from '../validation';
import { clueProblems, countProblems, MOST_WORDS_HELD, wordProblems } from '../wordList';
import { WORD_DEFAULTS, wordSchema, type WordPayload } from '../wordTool';
import { DIRECTIONS, type Direction, type Placement, type WordSearch } from './puzzle';

export const GRID_SIZES = [10, 12, 15, 20, 25];
const WORD_COUNT = { least: 3, most: 40 };

export interface WordSearchPayload extends WordPayload<WordSearch> {
  /** As typed. */
  words: string[];
  /** The clue that came with the word at the same place, or ''. */
  clues: string[];
  gridSize: number;
  directions: Direction[];
  upperCase: boolean;
  /** Prints the clues in place of the words. */
  listClues: boolean;
  /** In capitals, whatever `upperCase` says. */
  grid: string[][] | null;
  placements: Placement[];
}

export const BLANK = { grid: null, placements: [], unplaced: [], otherVersions: [] };

export const DEFAULTS: WordSearchPayload = {
  ...WORD_DEFAULTS,
  words: [],
  clues: [],
  gridSize: 15,
  directions: ['horizontal', 'vertical', 'diagonal'],
  upperCase: true,
  listClues: false,
  ...BLANK,
};

function problems(payload: WordSearchPayload): Problem[] {
  const { words, clues, listClues, gridSize, directions } = payload;
  const noAxis = directions.every((direction) => direction === 'backwards');
  return [
    ...wordProblems(words, payload, gridSize, (at) => `words[${at}]`),
    ...(listClues ? words.flatMap((_, at) => clueProblems(`clues[${at}]`, clues[at] ?? '')) : []),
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

export const schema = wordSchema(
  {
    words: texts,
    clues: texts,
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

export const entriesOf = ({ words, clues }: WordSearchPayload): Entry[] =>
  words.map((word, at) => ({ word, clue: clues[at] ?? '' }));
