import { gridSpelling } from '../../words/spelling';
import type { Warning } from '../tool';
import { makeVersions, verifyVersions, versionsOf } from '../versions';
import { reportOn } from '../wordReport';
import { among, option, SWITCH } from '../options';
import { classOptions, wordOptions, type WordTool } from '../wordTool';
import { IN_BOOKS } from './inBooks';
import { EXAMPLE } from './example';
import { generateCrossword, hopelessIn, signatureOf, type CrosswordRules } from '../../crossing/generate';
import { instructionsOf, layoutCrossword } from './layout';
import { extentOf, SIZE, type Crossword } from '../../crossing/puzzle';
import { BLANK, DEFAULTS, GRID_SIZES, largestSize, schema, type CrosswordPayload } from './settings';
import { verifyCrossword } from '../../crossing/verify';

const LONG_SEARCH = 10;

const rulesOf = (payload: CrosswordPayload): CrosswordRules => ({
  words: payload.entries.map(({ word }) => gridSpelling(word, payload)),
  size: payload.autoSize ? 'auto' : payload.gridSize,
  effort: payload.longSearch ? LONG_SEARCH : 1,
});

function remediesOf(payload: CrosswordPayload): Warning<CrosswordPayload>['remedies'] {
  const larger = { label: 'Use a larger grid', flag: '--size auto', change: { autoSize: true } };
  const longer = { label: 'Search longer', flag: '--long-search', change: { longSearch: true } };
  return [...(largestSize(payload) < SIZE.most ? [larger] : []), ...(payload.longSearch ? [] : [longer])];
}

export const crosswordTool: WordTool<CrosswordPayload> = {
  id: 'crossword',
  name: 'Crossword',
  keyword: 'crossword',
  options: [
    option(
      'size',
      'Grid size',
      among([null, ...GRID_SIZES], (size) => (size ? `${size}×${size}` : 'Auto')),
      {
        get: ({ autoSize, gridSize }) => (autoSize ? null : gridSize),
        set: (gridSize: number | null) => (gridSize ? { autoSize: false, gridSize } : { autoSize: true }),
      },
    ),
    option('longSearch', 'Longer search', SWITCH, {
      scope: 'rare',
      hint: 'Ten times the work, to fit more words',
    }),
    ...wordOptions<CrosswordPayload>(),
    ...classOptions<CrosswordPayload>(),
  ],
  inBooks: IN_BOOKS,
  defaults: DEFAULTS,
  example: EXAMPLE,
  blank: BLANK,
  schema,
  recipe: (payload) => [rulesOf(payload), payload.versions],
  isGenerated: ({ layout }) => layout !== null,
  *generate(payload) {
    const rules = rulesOf(payload);
    const made = {
      ...payload,
      ...(yield* makeVersions<Crossword>(payload, (seed, earlier) =>
        generateCrossword(rules, seed, earlier),
      )),
    };
    const sides = versionsOf(made).flatMap(({ layout }) => Object.values(extentOf(layout ?? [])));
    return payload.autoSize ? { ...made, gridSize: Math.max(SIZE.least, ...sides) } : made;
  },
  verify(payload) {
    const { words } = rulesOf(payload);
    return verifyVersions(payload, (version) => verifyCrossword(words, payload.gridSize, version));
  },
  report(payload) {
    const { words } = rulesOf(payload);
    const { summary, warnings } = reportOn(payload, payload.entries, {
      showsClues: true,
      signatureOf,
      remedies: remediesOf(payload),
      hopeless: hopelessIn(words, payload),
    });
    return { summary: `${summary} · ${payload.gridSize}×${payload.gridSize}`, warnings };
  },
  layout: layoutCrossword,
  entriesOf: ({ entries }) => entries,
  withEntries: (entries) => ({ entries: entries.map(({ word, clue }) => ({ word, clue })) }),
  roomFor: () => ({ autoSize: true }),
  appetite({ autoSize, gridSize, largePrint }) {
    // Few enough that the grid and its clues share a page.
    const longest = autoSize ? (largePrint ? 10 : 13) : gridSize;
    return {
      words: Math.min(largePrint ? 12 : 20, autoSize ? Infinity : Math.round(gridSize * 1.4) - 5),
      longest,
    };
  },
  showsClues: () => true,
  hidesWords: () => true,
  standardInstructions: instructionsOf,
};
