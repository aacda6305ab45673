import { array, boolean, object, string } from 'yup';
import type { Style } from '../../page/style';
import { blockedWords } from '../../words/blocked';
import { tidyText } from '../../words/entries';
import { gridSpelling } from '../../words/spelling';
import { option, SWITCH } from '../options';
import { rule } from '../validation';
import { makeVersions, singleVersions, verifyVersions } from '../versions';
import { reportOn } from '../wordReport';
import {
  entriesInPuzzle,
  entriesOf,
  exampleList,
  LIST_FIELDS,
  listProblems,
  spelled,
  withEntries,
  type WordsAndClues,
} from '../wordsAndClues';
import { worksheets, type Worksheet } from '../worksheet';
import {
  classOptions,
  WORD_DEFAULTS,
  wordOptions,
  wordSchema,
  type WordPayload,
  type WordTool,
} from '../wordTool';
import { generateScramble, type Scramble } from './generate';
import { answerBlock, scrambleBlock } from './layout';
import { verifyScramble } from './verify';

export interface ScramblePayload extends WordPayload<Scramble>, WordsAndClues, Scramble {
  /** Prints each word's clue under it, as a hint. */
  listClues: boolean;
}

export const SCRAMBLE_LIST = { longest: 21, least: 2, most: 40 };

const BLANK = { scrambles: null, unplaced: [], otherVersions: [] };
const HEADING = { en: 'Word Scrambles', es: 'Letras revueltas', fr: 'Anagrammes', de: 'Buchstabensalat' };
const INSTRUCTIONS = {
  en: 'Put the letters of each word back in order, and write it on the lines.',
  es: 'Ordena las letras de cada palabra y escríbela en las rayas.',
  fr: 'Remets les lettres de chaque mot dans l’ordre et écris-le sur les traits.',
  de: 'Bringe die Buchstaben in die richtige Reihenfolge und schreibe das Wort auf.',
};

const instructionsOf = ({ language }: ScramblePayload) => INSTRUCTIONS[language];

function layOut(payload: ScramblePayload, style: Style): Worksheet {
  const bySpelling = new Map(
    entriesInPuzzle(payload, SCRAMBLE_LIST.longest).map((entry) => [
      gridSpelling(entry.word, payload),
      entry,
    ]),
  );
  const scrambles =
    payload.scrambles ??
    Array.from(bySpelling.keys(), (word) => ({ word, letters: '?'.repeat(word.length) }));
  const sought = scrambles.flatMap(({ word, letters }) => {
    const entry = bySpelling.get(word);
    return entry
      ? [{ word: tidyText(entry.word), clue: payload.listClues ? tidyText(entry.clue) : '', letters }]
      : [];
  });
  const rows = sought.map((row) => ({
    ...row,
    parts: row.word.split(/[ -]+/).map((part) => gridSpelling(part, payload)),
  }));
  return {
    puzzle: scrambleBlock(rows, payload.starterLetters, style),
    answer: answerBlock(
      sought.map(({ word }) => word),
      style,
    ),
    sought,
  };
}

export const scrambleTool: WordTool<ScramblePayload> = {
  id: 'scramble',
  name: 'Word Scramble',
  keyword: 'scramble',
  defaults: { ...WORD_DEFAULTS, words: [], clues: [], listClues: false, ...BLANK },
  example: {
    title: 'Fruit Bowl',
    ...exampleList(
      'Apple,Banana,Cherry,Grape,Lemon,Mango,Orange,Peach,Pineapple,Strawberry,Watermelon,Passion fruit',
    ),
  },
  blank: BLANK,
  schema: wordSchema(
    { ...LIST_FIELDS, listClues: boolean().required() },
    {
      scrambles: array(object({ word: string().required(), letters: string().required() }).required())
        .max(SCRAMBLE_LIST.most)
        .nullable()
        .defined(),
    },
  ).test(
    rule<ScramblePayload>((payload) =>
      listProblems(payload, { ...SCRAMBLE_LIST, needsClues: payload.listClues }),
    ),
  ),
  options: [
    option('listClues', 'Clues as hints', SWITCH),
    ...wordOptions<ScramblePayload>(),
    ...classOptions<ScramblePayload>(),
  ],
  inBooks: {
    heading: ({ language }) => HEADING[language],
    howToPlay: instructionsOf,
    singles: singleVersions,
  },
  recipe: (payload) => [spelled(payload), payload.language, payload.versions],
  isGenerated: ({ scrambles }) => scrambles !== null,
  *generate(payload) {
    return {
      ...payload,
      ...(yield* makeVersions(payload, (seed) =>
        generateScramble(spelled(payload), blockedWords(payload), seed),
      )),
    };
  },
  verify: (payload, age) =>
    verifyVersions(payload, (version) =>
      verifyScramble(spelled(payload), age === 'new' ? blockedWords(payload) : [], version),
    ),
  report: (payload) =>
    reportOn(payload, entriesOf(payload), {
      showsClues: payload.listClues,
      signatureOf: ({ scrambles }) => JSON.stringify(scrambles),
      remedies: [],
      hopeless: {
        words: payload.unplaced,
        reason: 'Every order of the letters is a word of the list, or a rude one',
      },
    }),
  layout: (payload, style) => ({
    sheets: worksheets(payload, style, instructionsOf(payload), (version) => layOut(version, style)),
    puzzlesPerPage: 1,
    answersPerPage: 9,
    remedy: 'use shorter words',
  }),
  entriesOf,
  withEntries,
  roomFor: () => ({}),
  appetite: ({ largePrint }) => ({ words: largePrint ? 12 : 15, longest: 10 }),
  showsClues: ({ listClues }) => listClues,
  hidesWords: () => true,
  standardInstructions: instructionsOf,
};
