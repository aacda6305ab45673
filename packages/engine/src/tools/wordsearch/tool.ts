import { fillAlphabet } from '../../words/alphabet';
import { blockedWords } from '../../words/blocked';
import { gridSpelling } from '../../words/spelling';
import type { Tool, Warning } from '../tool';
import { generateWordSearch } from './generate';
import { layoutWordSearch } from './layout';
import { DIRECTIONS, type WordSearchRules } from './puzzle';
import { BLANK, DEFAULTS, GRID_SIZES, schema, type WordSearchPayload } from './settings';
import { verifyWordSearch } from './verify';

const NO_WORDS: readonly string[] = [];

function rulesOf(payload: WordSearchPayload, blocked: readonly string[]): WordSearchRules {
  return {
    words: payload.words.map((word) => gridSpelling(word, payload)),
    size: payload.gridSize,
    directions: DIRECTIONS.filter((direction) => payload.directions.includes(direction)),
    blocked,
  };
}

function warningsOf(payload: WordSearchPayload): Warning<WordSearchPayload>[] {
  const { words, unplaced, gridSize, directions } = payload;
  const left = words.filter((word) => unplaced.includes(gridSpelling(word, payload)));
  if (left.length === 0) return [];
  const larger = GRID_SIZES.find((size) => size > gridSize);
  const moreDirections = { label: 'Allow all directions', change: { directions: [...DIRECTIONS] } };
  return [
    {
      message: `${left.length === 1 ? '1 word did' : `${left.length} words did`} not fit: ${left.join(', ')}`,
      remedies: [
        ...(larger ? [{ label: `Use ${larger}×${larger}`, change: { gridSize: larger } }] : []),
        ...(directions.length < DIRECTIONS.length ? [moreDirections] : []),
      ],
    },
  ];
}

const EXAMPLE_WORDS =
  'Flour,Sugar,Butter,Yeast,Oven,Whisk,Dough,Pastry,Muffin,Vanilla,Cinnamon,Frosting,Knead,Recipe,Rolling pin,Sprinkles'.split(
    ',',
  );

export const wordSearchTool: Tool<WordSearchPayload> = {
  id: 'wordsearch',
  name: 'Word Search',
  defaults: DEFAULTS,
  example: { title: 'Baking Day', words: EXAMPLE_WORDS, clues: EXAMPLE_WORDS.map(() => ''), gridSize: 15 },
  blank: BLANK,
  schema,
  recipe: (payload) => [rulesOf(payload, NO_WORDS), payload.language, payload.keepAccents],
  isGenerated: ({ grid }) => grid !== null,
  *generate(payload) {
    const rules = rulesOf(payload, blockedWords(payload));
    return {
      ...payload,
      ...(yield* generateWordSearch(rules, fillAlphabet(rules.words, payload), payload.seed)),
    };
  },
  verify(payload, age) {
    const rules = rulesOf(payload, age === 'new' ? blockedWords(payload) : NO_WORDS);
    return verifyWordSearch(rules, { ...payload, grid: payload.grid ?? [] });
  },
  report: (payload) => ({
    summary: `${payload.placements.length} of ${payload.words.length} words placed`,
    warnings: warningsOf(payload),
  }),
  layout: layoutWordSearch,
};
