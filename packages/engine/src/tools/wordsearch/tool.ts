import { cellsOfShape } from '../../core/silhouettes';
import { fillAlphabet } from '../../words/alphabet';
import { blockedWords } from '../../words/blocked';
import { lettersIn } from '../../words/sentences';
import { entriesOf, exampleList, spelled, withEntries } from '../wordsAndClues';
import { reportOn } from '../wordReport';
import { makeVersions, verifyVersions } from '../versions';
import type { Warning } from '../tool';
import { among, capitalized, option, SWITCH, TEXT } from '../options';
import { classOptions, wordOptions, type WordTool } from '../wordTool';
import { IN_BOOKS } from './inBooks';
import { generateWordSearch } from './generate';
import { instructionsOf } from './instructions';
import { layoutWordSearch } from './layout';
import { DIRECTIONS, type WordSearchRules } from './puzzle';
import { BLANK, DEFAULTS, GRID_SIZES, schema, SHAPES, type WordSearchPayload } from './settings';
import { verifyWordSearch } from './verify';

/** Up to this share of a grid's cells, a list goes in whole. */
const ROOMY_SHARE = 0.7;
const NO_WORDS: readonly string[] = [];

const cellsOf = ({ shape, gridSize }: WordSearchPayload) =>
  shape === 'square' ? undefined : cellsOfShape(shape, gridSize);

function rulesOf(payload: WordSearchPayload, blocked: readonly string[]): WordSearchRules {
  return {
    words: spelled(payload),
    size: payload.gridSize,
    directions: DIRECTIONS.filter((direction) => payload.directions.includes(direction)),
    blocked,
    cells: cellsOf(payload),
    message: lettersIn(payload.message, payload),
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

const EXAMPLE = exampleList(
  'Flour,Sugar,Butter,Yeast,Oven,Whisk,Dough,Pastry,Muffin,Vanilla,Cinnamon,Frosting,Knead,Recipe,Rolling pin,Sprinkles',
);

export const wordSearchTool: WordTool<WordSearchPayload> = {
  id: 'wordsearch',
  name: 'Word Search',
  keyword: 'wordsearch',
  options: [
    option(
      'size',
      'Grid size',
      among(GRID_SIZES, (size) => `${size}×${size}`),
      {
        get: ({ gridSize }) => gridSize,
        set: (gridSize: number) => ({ gridSize }),
      },
    ),
    option('shape', 'Shape', among(SHAPES)),
    option('message', 'Hidden message', TEXT, { scope: 'rare', hint: 'The first unused letters spell it' }),
    option('directions', 'Directions', among(DIRECTIONS, capitalized, 'several')),
    option('lowerCase', 'Lower case', SWITCH, {
      get: ({ upperCase }) => !upperCase,
      set: (lowerCase) => ({ upperCase: !lowerCase }),
    }),
    option('listClues', 'Clues in place of words', SWITCH),
    ...wordOptions<WordSearchPayload>(),
    ...classOptions<WordSearchPayload>(),
  ],
  inBooks: IN_BOOKS,
  defaults: DEFAULTS,
  example: { title: 'Baking Day', ...EXAMPLE, gridSize: 15 },
  blank: BLANK,
  schema,
  recipe: (payload) => [rulesOf(payload, NO_WORDS), payload.language, payload.keepAccents, payload.versions],
  isGenerated: ({ grid }) => grid !== null,
  *generate(payload) {
    const rules = rulesOf(payload, blockedWords(payload));
    const alphabet = fillAlphabet([...rules.words, rules.message ?? ''], payload);
    return {
      ...payload,
      ...(yield* makeVersions(payload, (seed) => generateWordSearch(rules, alphabet, seed))),
    };
  },
  verify(payload, age) {
    // A later release may draw a shape a little differently.
    const asStored = payload.shape !== 'square' && { cells: payload.grid?.flat().map(Boolean) };
    const rules =
      age === 'new'
        ? rulesOf(payload, blockedWords(payload))
        : { ...rulesOf(payload, NO_WORDS), ...asStored };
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
  withEntries,
  roomFor(lengths) {
    const longest = Math.max(DEFAULTS.gridSize, ...lengths);
    const letters = lengths.reduce((sum, length) => sum + length, 0);
    const roomy = GRID_SIZES.find((size) => size >= longest && letters <= ROOMY_SHARE * size * size);
    return { gridSize: roomy ?? Math.max(...GRID_SIZES) };
  },
  appetite(payload) {
    const { gridSize } = payload;
    const words = Math.min(36, Math.round(gridSize ** 2 / 25) + gridSize - 6);
    const share = (cellsOf(payload)?.filter(Boolean).length ?? gridSize ** 2) / gridSize ** 2;
    return { words: Math.round(words * share), longest: share < 1 ? Math.round(gridSize * 0.6) : gridSize };
  },
  hidesWords: ({ listClues }) => listClues,
  showsClues: ({ listClues }) => listClues,
  standardInstructions: instructionsOf,
};
