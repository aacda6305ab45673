import fc from 'fast-check';
import { expect, test } from 'vitest';
import { finish } from '../../core/job';
import { blockedWords } from '../../words/blocked';
import { makePuzzle, withSettings } from '../make';
import { problemsOf } from '../validation';
import { DIRECTIONS, stepsOf } from './puzzle';
import { wordSearchTool as tool } from './tool';
import { verifyWordSearch } from './verify';

const settingsFor = (words, more) => ({
  ...tool.defaults,
  words: words.split(','),
  directions: [...DIRECTIONS],
  ...more,
});
const make = (words, more) => finish(makePuzzle(tool, settingsFor(words, more)));
const seeds = (count) => Array.from({ length: count }, (_, seed) => seed);
const cellsOf = ({ word, row, col, dr, dc }) => [...word].map((_, at) => `${row + at * dr},${col + at * dc}`);

/** By brute force, as a third opinion: readings of these words that lie within no placed word. */
function strays({ grid, placements }, words) {
  const owned = placements.map(cellsOf);
  const sought = new Set(words);
  const longest = Math.max(...words.map((word) => word.length));
  const steps = stepsOf(DIRECTIONS);
  const found = [];
  grid.forEach((letters, row) =>
    letters.forEach((_, col) => {
      for (const [dr, dc] of steps) {
        for (let at = 0, word = ''; at < longest && grid[row + at * dr]?.[col + at * dc]; at++) {
          word += grid[row + at * dr][col + at * dc];
          if (!sought.has(word)) continue;
          const cells = cellsOf({ word, row, col, dr, dc });
          if (!owned.some((own) => cells.every((cell) => own.includes(cell)))) found.push(word);
        }
      }
    }),
  );
  return found;
}

test('1,000 grids have no word twice and no blocked word, and use every quarter and direction', () => {
  const words = 'CAT,DOG,PIG,HEN,COW,FOX,OWL,TIGER,RABBIT,BADGER,GIRAFFE,PENGUIN,KANGAROO,SQUIRREL,ELEPHANT';
  const sought = [...words.split(','), ...blockedWords(tool.defaults)];
  const uses = new Map();
  for (const seed of seeds(1000)) {
    const puzzle = make(words, { seed, gridSize: seed % 4 ? 15 : 25 });
    expect([...puzzle.unplaced, ...strays(puzzle, sought)]).toEqual([]);
    const halves = (cell) =>
      cell
        .split(',')
        .map((index) => index < puzzle.gridSize / 2)
        .join();
    expect(new Set(puzzle.placements.flatMap(cellsOf).map(halves)).size).toBe(4);
    for (const { dr, dc } of puzzle.placements) uses.set(`${dr} ${dc}`, (uses.get(`${dr} ${dc}`) ?? 0) + 1);
  }
  expect(uses.size).toBe(8);
  expect(Math.min(...uses.values())).toBeGreaterThan(15_000 / 8 / 2);
});

test('any list, however alike its words, gives a correct puzzle in the chosen directions', () => {
  const lists = fc.uniqueArray(fc.stringMatching(/^[ABEST]{2,7}$/), {
    minLength: 3,
    maxLength: 40,
    size: 'max',
  });
  const directions = fc.subarray([...DIRECTIONS]).filter((some) => some.some((each) => each !== 'backwards'));
  fc.assert(
    fc.property(lists, directions, fc.constantFrom(10, 15), fc.nat(), (words, chosen, gridSize, seed) => {
      const puzzle = make(words.join(), { directions: chosen, gridSize, seed });
      expect(strays(puzzle, words)).toEqual([]);
      expect(puzzle.placements.length + puzzle.unplaced.length).toBe(words.length);
      if (!chosen.includes('backwards'))
        expect(puzzle.placements.filter(({ dr, dc }) => dc < 0 || (dc === 0 && dr < 0))).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test.each([
  ['OX,CAT,BAT', 25],
  ['LEVEL,KAYAK,NOON', 10],
  ['SNOWBALL,BALL,SNOW,STAR,RATS', 10],
  ['CLASS,GRAPE,PEACOCK', 10],
  ['CONSTRUCTOR,PROTOTYPE,TOSTRING', 12],
  ['AA,AAA,AAAA', 10],
])('%s are all placed, once each, on cells of their own', (words, gridSize) => {
  for (const seed of seeds(30)) {
    const puzzle = make(words, { seed, gridSize });
    expect([...puzzle.unplaced, ...strays(puzzle, words.split(','))]).toEqual([]);
    const spans = puzzle.placements.map(cellsOf);
    expect(spans.filter((a) => spans.some((b) => a !== b && a.every((cell) => b.includes(cell))))).toEqual(
      [],
    );
  }
});

test('Ñ is in the fill of a Spanish puzzle, so it gives nothing away', () => {
  for (const seed of seeds(30)) {
    const { grid } = make('NIÑO,AÑO,SUEÑO', { seed, language: 'es', keepAccents: false });
    expect(grid.flat().filter((letter) => letter === 'Ñ').length).toBeGreaterThan(3);
  }
});

test('a Cyrillic list gets a Cyrillic fill', () => {
  expect(make('кошка,собака,ёж').grid.flat().join('')).toMatch(/^\p{Script=Cyrillic}+$/u);
});

test('a list with more letters than the grid has cells still fits', () => {
  const words =
    'SEED,SOIL,COMPOST,TROWEL,SHOVEL,RAKE,MULCH,PRUNE,WEED,BLOOM,TULIP,ROSE,DAISY,TOMATO,CARROT,LETTUCE,GREENHOUSE,HARVEST,SPROUT,ROOT';
  for (const seed of seeds(10)) expect(make(words, { seed, gridSize: 10 }).unplaced).toEqual([]);
});

test('words that do not fit are named, with the next size', () => {
  const words =
    'apartments background calculator dictionary everything friendship generation helicopter importance journalist kingfisher'.split(
      ' ',
    );
  const puzzle = make(words.join(), { gridSize: 10, directions: ['horizontal'] });
  const [{ message, remedies }] = tool.report(puzzle).warnings;
  expect(message).toBe(`1 word did not fit: ${puzzle.unplaced[0].toLowerCase()}`);
  expect(remedies[0]).toEqual({ label: 'Use 12×12', flag: '--size 12', change: { gridSize: 12 } });
});

test.each([
  ['cat,dog,HELLO1', {}, 'words[2]', 'Letters only'],
  ['cat,dog,${path}', {}, 'words[2]', 'Letters only'],
  ['cat,dog,EXTRAORDINARY', { gridSize: 10 }, 'words[2]', 'Longer than the grid'],
  ['cat,dog,Größenwahn', { gridSize: 10, language: 'de', keepAccents: false }, 'words[2]', '12 letters'],
  ['côte,dog,côté', { language: 'fr', keepAccents: false }, 'words[2]', 'the same as “côte”'],
  ['cat,dog', {}, 'words', 'at least 3'],
  ['cat,dog,owl', { directions: ['backwards'] }, 'directions', 'Choose horizontal'],
])('%s with %o is refused', (words, more, path, message) => {
  expect(problemsOf(tool, settingsFor(words, more))).toMatchObject([
    { path, message: expect.stringContaining(message) },
  ]);
  expect(() => make(words, more)).toThrow(message);
});

test('only a change to what is in the grid clears the puzzle', () => {
  const puzzle = make('icecream,dog,owl');
  expect(withSettings(tool, puzzle, { words: ['Ice cream', 'dog', 'owl'], upperCase: false }).grid).toBe(
    puzzle.grid,
  );
  for (const change of [
    { words: ['cat', 'dog', 'owl'] },
    { gridSize: 12 },
    { directions: ['vertical'] },
    { language: 'fr' },
  ]) {
    expect(withSettings(tool, puzzle, change).grid).toBeNull();
  }
});

const at = (word, row, col, dc = 1) => ({ word, row, col, dr: 0, dc });

test.each([
  [['CATS', 'XXXX', 'XXXX', 'XXXX'], [at('CATS', 0, 0)], ['CAT'], undefined],
  [['CATS', 'XXXX', 'XXXX'], [at('CATS', 0, 0)], ['CAT'], 'not 4×4'],
  [['CATS', 'XXXX', 'XXXX', 'XXXX'], [at('CATS', 9, 0)], ['CAT'], 'not at its place'],
  [['STAC', 'XXXX', 'XXXX', 'XXXX'], [at('CATS', 0, 3, -1)], ['CAT'], 'direction'],
  [['CATS', 'XXXX', 'XXXX', 'XXXX'], [at('CATS', 0, 0)], [], 'not the words of the list'],
  [['CATS', 'XXXX', 'XXXX', 'XXXX'], [at('CATS', 0, 0), at('CAT', 0, 0)], [], 'wholly on another'],
  [['CATS', 'XAXX', 'CXXX', 'XXXX'], [at('CATS', 0, 0)], ['CAT'], 'CAT can be read'],
  [['CATS', 'XXXD', 'XXXA', 'XXXB'], [at('CATS', 0, 0)], ['CAT'], 'blocked'],
])('the check judges grid %# rightly', (rows, placements, unplaced, fault) => {
  const rules = { words: ['CATS', 'CAT'], size: 4, directions: ['horizontal'], blocked: ['BAD', 'ATS'] };
  const faults = verifyWordSearch(rules, { grid: rows.map((row) => [...row]), placements, unplaced });
  expect(faults).toEqual(fault ? [expect.stringContaining(fault)] : []);
});
