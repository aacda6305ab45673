import { array, boolean, number, object, string } from 'yup';
import type { Entry } from '../../words/entries';
import { rule, type Problem } from '../validation';
import { clueProblems, countProblems, MOST_WORDS_HELD, wordProblems } from '../wordList';
import { WORD_DEFAULTS, wordSchema, type WordPayload } from '../wordTool';
import { layoutField } from '../../crossing/schema';
import { ENTRY_COUNT, SIZE, type Crossword } from '../../crossing/puzzle';

export interface CrosswordPayload extends WordPayload<Crossword>, Crossword {
  /** As typed. */
  entries: Entry[];
  /** With `autoSize`, generating sets this to the size that it needed. */
  gridSize: number;
  autoSize: boolean;
  longSearch: boolean;
}

export const GRID_SIZES = Array.from({ length: SIZE.most - SIZE.least + 1 }, (_, at) => SIZE.least + at);

export const BLANK = { layout: null, unplaced: [], otherVersions: [] };

export const DEFAULTS: CrosswordPayload = {
  ...WORD_DEFAULTS,
  entries: [],
  gridSize: 15,
  autoSize: true,
  longSearch: false,
  ...BLANK,
};

/** The longest word that the settings take. */
export const largestSize = ({ autoSize, gridSize }: CrosswordPayload): number =>
  autoSize ? SIZE.most : gridSize;

function problems(payload: CrosswordPayload): Problem[] {
  const { entries } = payload;
  const words = entries.map(({ word }) => word);
  return [
    ...wordProblems(words, payload, largestSize(payload), (at) => `entries[${at}].word`),
    ...entries.flatMap(({ clue }, at) => clueProblems(`entries[${at}].clue`, clue)),
    ...countProblems('entries', entries.length, ENTRY_COUNT.least, ENTRY_COUNT.most),
  ];
}

export const schema = wordSchema(
  {
    entries: array(object({ word: string().defined(), clue: string().defined() }).required())
      .max(MOST_WORDS_HELD)
      .required(),
    gridSize: number().oneOf(GRID_SIZES).required(),
    autoSize: boolean().required(),
    longSearch: boolean().required(),
  },
  { layout: layoutField },
).test(rule(problems));
