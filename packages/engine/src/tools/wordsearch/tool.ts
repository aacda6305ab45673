import { fillAlphabet } from '../../words/alphabet';
import { blockedWords } from '../../words/blocked';
import { gridSpelling } from '../../words/spelling';
import { reportOn } from '../wordReport';
import { makeVersions, verifyVersions } from '../versions';
import type { Warning } from '../tool';
import type { WordTool } from '../wordTool';
import { generateWordSearch } from './generate';
import { instructionsOf } from './instructions';
import { layoutWordSearch } from './layout';
import { DIRECTIONS, type WordSearchRules } from './puzzle';
import { BLANK, DEFAULTS, entriesOf, GRID_SIZES, schema, type WordSearchPayload } from './settings';
import { verifyWordSearch } from './verify';

/** Up to this share of a grid's cells, a list goes in whole. */
const ROOMY_SHARE = 0.7;
const NO_WORDS: readonly string[] = [];

function rulesOf(payload: WordSearchPayload, blocked: readonly string[]): WordSearchRules {
  return {
    words: payload.words.map((word) => gridSpelling(word, payload)),
    size: payload.gridSize,
    directions: DIRECTIONS.filter((direction) => payload.directions.includes(direction)),
    blocked,
  };
}

function remediesOf({ gridSize, directions }: WordSearchPayload): Warning<WordSearchPayload>['remedies'] {
  const larger = GRID_SIZES.find((size) => size > gridSize);
  const allDirections = {
    label: 'Allow all directions',
    flag: `--directions ${DIRECTIONS.join(',')}`,
    change: { directions: [...DIRECTIONS] },
  };
  return [
    ...(larger
      ? [{ label: `Use ${larger}×${larger}`, flag: `--size ${larger}`, change: { gridSize: larger } }]
      : []),
    ...(directions.length < DIRECTIONS.length ? [allDirections] : []),
  ];
}

const EXAMPLE_WORDS =
  'Flour,Sugar,Butter,Yeast,Oven,Whisk,Dough,Pastry,Muffin,Vanilla,Cinnamon,Frosting,Knead,Recipe,Rolling pin,Sprinkles'.split(
    ',',
  );

export const wordSearchTool: WordTool<WordSearchPayload> = {
  id: 'wordsearch',
  name: 'Word Search',
  defaults: DEFAULTS,
  example: { title: 'Baking Day', words: EXAMPLE_WORDS, clues: EXAMPLE_WORDS.map(() => ''), gridSize: 15 },
  blank: BLANK,
  schema,
  recipe: (payload) => [rulesOf(payload, NO_WORDS), payload.language, payload.keepAccents, payload.versions],
  isGenerated: ({ grid }) => grid !== null,
  *generate(payload) {
    const rules = rulesOf(payload, blockedWords(payload));
    const alphabet = fillAlphabet(rules.words, payload);
    return {
      ...payload,
      ...(yield* makeVersions(payload, (seed) => generateWordSearch(rules, alphabet, seed))),
    };
  },
  verify(payload, age) {
    const rules = rulesOf(payload, age === 'new' ? blockedWords(payload) : NO_WORDS);
    return verifyVersions(payload, (version) =>
      verifyWordSearch(rules, { ...version, grid: version.grid ?? [] }),
    );
  },
  report: (payload) =>
    reportOn(payload, entriesOf(payload), {
      showsClues: payload.listClues,
      signatureOf: ({ grid }) => String(grid),
      remedies: remediesOf(payload),
    }),
  layout: layoutWordSearch,
  entriesOf,
  withEntries: (entries) => ({
    words: entries.map(({ word }) => word),
    clues: entries.map(({ clue }) => clue),
  }),
  roomFor(lengths) {
    const longest = Math.max(DEFAULTS.gridSize, ...lengths);
    const letters = lengths.reduce((sum, length) => sum + length, 0);
    const roomy = GRID_SIZES.find((size) => size >= longest && letters <= ROOMY_SHARE * size * size);
    return { gridSize: roomy ?? Math.max(...GRID_SIZES) };
  },
  showsClues: ({ listClues }) => listClues,
  standardInstructions: instructionsOf,
};
