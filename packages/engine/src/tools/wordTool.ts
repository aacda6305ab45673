// What every puzzle made from a list of words has, the settings for a class included.
import { array, boolean, number, object, string, type ObjectShape } from 'yup';
import type { Entry } from '../words/entries';
import { gridSpelling, type Spelling } from '../words/spelling';
import { option, ranging, SWITCH, WORDING, type Option } from './options';
import type { BasePayload, Kind, Tool } from './tool';
import { BASE_DEFAULTS, BASE_FIELDS, rule, textProblems, titleRule } from './validation';
import { MOST_WORDS_HELD } from './wordList';

export const MOST_VERSIONS = 30;
const LONGEST_INSTRUCTIONS = 200;

export interface ClassSettings {
  /** `null` prints none, and '' the tool's own wording in the puzzle's language. */
  instructions: string | null;
  wordBank: boolean;
  starterLetters: boolean;
  versions: number;
}

export interface WordPuzzle {
  /** In grid spelling. */
  unplaced: string[];
}

/** The puzzle's fields at the top level are those of version A. */
export interface WordPayload<Puzzle extends WordPuzzle = WordPuzzle>
  extends BasePayload, Spelling, ClassSettings, WordPuzzle {
  otherVersions: Puzzle[];
}

export interface WordTool<Payload extends WordPayload = WordPayload> extends Tool<Payload> {
  entriesOf(payload: Payload): Entry[];
  withEntries(entries: readonly Entry[]): Partial<Payload>;
  /** The grid for words of these lengths, when the user has not chosen one. */
  roomFor(lengths: number[]): Partial<Payload>;
  /** How many words of a theme suit these settings, and the most letters that one may have. */
  appetite(payload: Payload): { words: number; longest: number };
  showsClues(payload: Payload): boolean;
  /** Whether the page keeps the words back, so that a word bank would help. */
  hidesWords(payload: Payload): boolean;
  standardInstructions(payload: Payload): string;
}

export const isWordTool = (tool: Kind): tool is WordTool => 'entriesOf' in tool;

export const WORD_DEFAULTS = {
  ...BASE_DEFAULTS,
  keepAccents: true,
  instructions: null,
  wordBank: false,
  starterLetters: false,
  versions: 1,
};

export const wordOptions = <Payload extends WordPayload>(): Option<Payload>[] => [
  option('keepAccents', 'Keep accents', SWITCH, { scope: 'rare', hint: 'The default for English' }),
  option('instructions', 'Instructions', WORDING, { hint: 'A line under the title' }),
];

export const classOptions = <Payload extends WordPayload>(): Option<Payload>[] => [
  option('wordBank', 'Word bank', SWITCH, { hint: 'A box of the answers to the clues' }),
  option('starterLetters', 'Starter letters', SWITCH, { hint: 'Gives the first letter of each word' }),
  option('versions', 'Versions', ranging({ least: 1, most: MOST_VERSIONS }), {
    scope: 'rare',
    hint: 'Different grids of one list',
  }),
];

export function wordSchema(settings: ObjectShape, puzzleFields: ObjectShape) {
  const puzzle = { ...puzzleFields, unplaced: array(string().defined()).max(MOST_WORDS_HELD).required() };
  return object({
    ...BASE_FIELDS,
    keepAccents: boolean().required(),
    instructions: string().nullable().defined(),
    wordBank: boolean().required(),
    starterLetters: boolean().required(),
    versions: number().integer().min(1).max(MOST_VERSIONS).required(),
    ...settings,
    ...puzzle,
    otherVersions: array(object(puzzle).required()).max(MOST_VERSIONS).required(),
  })
    .test(titleRule)
    .test(
      rule<WordPayload>(({ instructions }) =>
        textProblems('instructions', instructions ?? '', LONGEST_INSTRUCTIONS),
      ),
    );
}

/** A new puzzle of another kind, with the same list, look and class. The instructions are the new kind's own. */
export function carriedOver<Payload extends WordPayload>(
  from: WordTool,
  payload: WordPayload,
  to: WordTool<Payload>,
): Payload {
  const entries = from.entriesOf(payload);
  const shared = Object.entries(payload).filter(([field]) => field in WORD_DEFAULTS);
  return {
    ...to.defaults,
    ...Object.fromEntries(shared),
    instructions: payload.instructions === null ? null : '',
    ...to.withEntries(entries),
    ...to.roomFor(entries.map(({ word }) => gridSpelling(word, payload).length)),
  };
}
