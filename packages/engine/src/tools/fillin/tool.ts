import { array, number, object } from 'yup';
import { createRandom } from '../../core/random';
import { remembered } from '../../core/remembered';
import { generateCrossword, hopelessIn, signatureOf } from '../../crossing/generate';
import { emptyGrid, gridFigure } from '../../crossing/layoutGrid';
import { lettersOf, SIZE, type Crossword } from '../../crossing/puzzle';
import { layoutField } from '../../crossing/schema';
import { verifyCrossword } from '../../crossing/verify';
import { figureAlone, figureWithList } from '../../page/figure';
import type { Style } from '../../page/style';
import { alphabetical } from '../../words/alphabet';
import { gridSpelling } from '../../words/spelling';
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
import { countFillings } from './countFillings';
import { startersFor, type Starter } from './starters';

interface FillIn extends Crossword {
  /** The squares whose letters are written in. */
  starters: Starter[];
}

export interface FillInPayload extends WordPayload<FillIn>, WordsAndClues, FillIn {}

export const FILL_IN_LIST = { longest: SIZE.most, least: 3, most: 50 };

/** Of a crossword's search. With no clues beside it the grid has room, and need not be the very smallest. */
const EFFORT = 0.025;
const BLANK = { layout: null, starters: [], unplaced: [], otherVersions: [] };
const HEADING = { en: 'Fill-Ins', es: 'Cruzadas', fr: 'Mots casés', de: 'Gitterrätsel' };
const LETTERS = { en: 'letters', es: 'letras', fr: 'lettres', de: 'Buchstaben' };
const INSTRUCTIONS = {
  en: 'Fit every word of the list into the grid, across or down. There is only one way.',
  es: 'Coloca todas las palabras en la cuadrícula, en horizontal o en vertical. Solo hay una manera.',
  fr: 'Place tous les mots dans la grille, horizontalement ou verticalement. Il n’y a qu’une solution.',
  de: 'Trage alle Wörter waagerecht oder senkrecht in das Gitter ein. Es gibt nur eine Lösung.',
};

const instructionsOf = ({ language }: FillInPayload) => INSTRUCTIONS[language];

function layOut(payload: FillInPayload, style: Style): Worksheet {
  const { layout, starters, starterLetters, language } = payload;
  const words = alphabetical(
    entriesInPuzzle(payload, SIZE.most).map(({ word }) => gridSpelling(word, payload)),
    language,
  );
  const sections = [...new Set(words.map(({ length }) => length))]
    .sort((one, other) => one - other)
    .map((length) => ({
      heading: `${length} ${LETTERS[language]}`,
      entries: words.filter((word) => word.length === length).map((text) => ({ text })),
    }));
  const given = starterLetters ? [...starters, ...(layout ?? [])] : starters;
  const grid = layout ? gridFigure(layout, { given, numbered: false }, style) : emptyGrid(null, style);
  return {
    puzzle: figureWithList(grid, { kind: 'words', sections }, style),
    answer: figureAlone(layout ? gridFigure(layout, { given: 'all', numbered: false }, style) : grid),
    sought: [],
  };
}

// A puzzle is checked before each layout, and solving it takes longer than laying it out.
const fillingFaults = remembered((starters: Starter[], { layout }: FillIn): string[] => {
  const grid = lettersOf(layout ?? []);
  if (!starters.every(({ row, col }) => grid[row]?.[col]))
    return ['A starter letter lies outside the squares.'];
  return countFillings(layout ?? [], starters) === 1 ? [] : ['The words fit the grid in more than one way.'];
});

const whole = number().integer().required();

export const fillInTool: WordTool<FillInPayload> = {
  id: 'fillin',
  name: 'Fill-In',
  keyword: 'fillin',
  defaults: { ...WORD_DEFAULTS, words: [], clues: [], ...BLANK },
  example: {
    title: 'In the Garden',
    ...exampleList(
      'Rake,Seed,Rose,Soil,Hose,Tulip,Daisy,Spade,Hedge,Petal,Trowel,Shears,Garden,Beetle,Trellis,Compost,Lettuce,Blossom',
    ),
  },
  blank: BLANK,
  schema: wordSchema(LIST_FIELDS, {
    layout: layoutField,
    starters: array(object({ row: whole, col: whole }).required())
      .max(SIZE.most ** 2)
      .required(),
  }).test(rule<FillInPayload>((payload) => listProblems(payload, FILL_IN_LIST))),
  options: [
    ...wordOptions<FillInPayload>(),
    ...classOptions<FillInPayload>().filter(({ key }) => key !== 'wordBank'),
  ],
  inBooks: {
    heading: ({ language }) => HEADING[language],
    howToPlay: instructionsOf,
    singles: singleVersions,
  },
  recipe: (payload) => [spelled(payload), payload.versions],
  isGenerated: ({ layout }) => layout !== null,
  *generate(payload) {
    const versions = yield* makeVersions<FillIn>(payload, function* (seed, earlier) {
      const crossword = yield* generateCrossword(
        { words: spelled(payload), size: 'auto', effort: EFFORT },
        seed,
        earlier,
      );
      return { ...crossword, starters: yield* startersFor(crossword.layout ?? [], createRandom(seed)) };
    });
    return { ...payload, ...versions };
  },
  verify: (payload) =>
    verifyVersions(payload, (version) => {
      const faults = verifyCrossword(spelled(payload), SIZE.most, version);
      return faults.length > 0 ? faults : fillingFaults(version.starters, version);
    }),
  report: (payload) =>
    reportOn(payload, entriesOf(payload), {
      showsClues: false,
      signatureOf,
      remedies: [],
      hopeless: hopelessIn(spelled(payload), payload),
    }),
  layout: (payload, style) => ({
    sheets: worksheets(payload, style, instructionsOf(payload), (version) => layOut(version, style)),
    puzzlesPerPage: 1,
    answersPerPage: 4,
    remedy: 'use fewer words',
  }),
  entriesOf,
  withEntries,
  roomFor: () => ({}),
  appetite: ({ largePrint }) => ({ words: largePrint ? 12 : 20, longest: 10 }),
  showsClues: () => false,
  hidesWords: () => false,
  standardInstructions: instructionsOf,
};
