// The list of a puzzle whose words need no clues, though they may have them.
import { array, string } from 'yup';
import type { Entry } from '../words/entries';
import { gridSpelling, type Spelling } from '../words/spelling';
import type { Problem } from './validation';
import { clueProblems, countProblems, MOST_WORDS_HELD, wordFaults, wordProblems } from './wordList';

export interface WordsAndClues {
  /** As typed. */
  words: string[];
  /** The clue that came with the word at the same place, or ''. */
  clues: string[];
}

const texts = array(string().defined()).max(MOST_WORDS_HELD).required();

export const LIST_FIELDS = { words: texts, clues: texts };

export const entriesOf = ({ words, clues }: WordsAndClues): Entry[] =>
  words.map((word, at) => ({ word, clue: clues[at] ?? '' }));

export const withEntries = (entries: readonly Entry[]): WordsAndClues => ({
  words: entries.map(({ word }) => word),
  clues: entries.map(({ clue }) => clue),
});

export const exampleList = (words: string): WordsAndClues =>
  withEntries(words.split(',').map((word) => ({ word, clue: '' })));

export const spelled = (payload: WordsAndClues & Spelling): string[] =>
  payload.words.map((word) => gridSpelling(word, payload));

export interface ListRules {
  longest: number;
  least: number;
  most: number;
  needsClues?: boolean;
}

export const listProblems = (
  payload: WordsAndClues & Spelling,
  { longest, least, most, needsClues }: ListRules,
): Problem[] => [
  ...wordProblems(payload.words, payload, longest, (at) => `words[${at}]`),
  ...(needsClues ? entriesOf(payload).flatMap(({ clue }, at) => clueProblems(`clues[${at}]`, clue)) : []),
  ...countProblems('words', payload.words.length, least, most),
];

/** Only these are printed: nobody should hunt for a word that is not in the puzzle. */
export function entriesInPuzzle(
  payload: WordsAndClues & Spelling & { unplaced: string[] },
  longest: number,
): Entry[] {
  const faults = wordFaults(payload.words, payload, longest);
  return entriesOf(payload).filter(
    ({ word }, at) => !faults[at] && !payload.unplaced.includes(gridSpelling(word, payload)),
  );
}
