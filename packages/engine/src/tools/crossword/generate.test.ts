import { describe, expect, test } from 'vitest';
import lists from '../../../../../bench/data/crossword-untuned.json';
import { finish } from '../../core/job';
import { createRandom, shuffle } from '../../core/random';
import { makePuzzle, withSettings } from '../make';
import { problemsOf } from '../validation';
import { linkable } from '../../crossing/generate';
import { lettersOf } from '../../crossing/puzzle';
import { crosswordTool as tool } from './tool';

const entries = (words) => words.map((word) => ({ word, clue: 'A hint' }));
const settingsOf = (words, settings) => ({ ...tool.defaults, entries: entries(words), ...settings });
const make = (words, settings) => finish(makePuzzle(tool, settingsOf(words, settings)));
const sized = (gridSize) => ({ autoSize: false, gridSize });
const listOf = (name) => lists.find((list) => list.name === name).words;

// `makePuzzle` throws on any puzzle that fails the check, which verify.test.ts shows to have teeth.
test.each([1, 2, 3, 4])('500 random lists pass the check (batch %i)', { timeout: 240_000 }, (batch) => {
  const random = createRandom(batch);
  const real = [...new Set(lists.flatMap(({ words }) => words))];
  const alphabets = ['AB', 'ABCDE', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ', 'ÉÑЖΩAE'];
  let made = 0;
  while (made < 500) {
    const size = 9 + random.below(13);
    const alphabet = alphabets[random.below(8)];
    const invented = () =>
      Array.from({ length: 2 + random.below(size - 1) }, () => alphabet[random.below(alphabet.length)]).join(
        '',
      );
    const count = 2 + random.below(made % 10 === 0 ? 59 : 9);
    const words = alphabet
      ? [...new Set(Array.from({ length: count }, invented))]
      : shuffle(real, random)
          .filter(({ length }) => length <= size)
          .slice(0, count);
    if (linkable(words).length < 2) continue;
    const { layout, unplaced } = make(words, { seed: made++, ...(random.below(4) > 0 && sized(size)) });
    expect([...layout.map(({ word }) => word), ...unplaced].sort()).toEqual([...words].sort());
  }
});

describe('faults that other generators have', () => {
  test('a word that shares no letter is reported, and no remedy is offered for it', () => {
    const puzzle = make(['Apple', 'Pear', 'Myth']);
    expect(puzzle.unplaced).toEqual(['MYTH']);
    expect(tool.report(puzzle).warnings).toEqual([
      { message: expect.stringMatching(/^1 word did not fit: Myth\. No word/), remedies: [] },
    ]);
  });

  test('words that cannot be linked are refused', () => {
    expect(() => make(['ABC', 'XYZ'])).toThrow('Words could not be linked; add words sharing letters.');
  });

  test('CAT and COW from one cell are both number 1', () => {
    expect(make(['CAT', 'COW']).layout).toMatchObject([
      { number: 1, dir: 'across' },
      { number: 1, dir: 'down' },
    ]);
  });

  test('German GRÖßE takes seven cells', () => {
    const { layout } = make(['GRÖßE', 'Rose'], { language: 'de', keepAccents: false });
    expect(layout.map(({ word }) => word)).toContain('GROESSE');
  });

  test('names of JavaScript’s own properties are ordinary words', () => {
    expect(make(['CONSTRUCTOR', 'PROTOTYPE', 'TOSTRING']).unplaced).toEqual([]);
  });
});

test('the larger of two groups that share no letter is used, and the longest words meet at their ends', () => {
  expect(make(['XYZ', 'ZZZY', 'ABC', 'CAB', 'BAD']).unplaced).toEqual(['XYZ', 'ZZZY']);
  for (let seed = 0; seed < 20; seed++) {
    expect(make([`${'A'.repeat(20)}X`, `${'B'.repeat(20)}X`], { seed }).gridSize).toBe(21);
  }
});

test('Auto holds every word, in a grid that a fixed size two smaller cannot match', () => {
  for (const name of ['knights-15', 'chemistry-20', 'winter-30']) {
    const { gridSize, unplaced, layout } = make(listOf(name));
    const grid = lettersOf(layout);
    expect(unplaced).toEqual([]);
    expect(Math.max(grid.length, grid[0].length)).toBe(gridSize);
    expect(make(listOf(name), sized(gridSize - 2)).unplaced).not.toEqual([]);
  }
  expect(make(['CAT', 'COW']).gridSize).toBe(9);
});

test('the remedies for words that did not fit place more of them', () => {
  const puzzle = make(listOf('winter-30'), sized(13));
  const [{ remedies }] = tool.report(puzzle).warnings;
  const [larger, longer] = remedies.map(({ change }) =>
    finish(makePuzzle(tool, withSettings(tool, puzzle, change))),
  );
  expect(remedies.map(({ label }) => label)).toEqual(['Use a larger grid', 'Search longer']);
  expect(larger.unplaced).toEqual([]);
  expect(longer.unplaced.length).toBeLessThanOrEqual(puzzle.unplaced.length);
  expect(tool.report(longer).warnings[0].remedies).toHaveLength(1);
});

test('a word or a size clears the puzzle, and a clue or a word’s case does not', () => {
  const puzzle = make(['Cat', 'Cow']);
  const keeps = (settings) => tool.isGenerated(withSettings(tool, puzzle, settings));
  expect(
    keeps({
      entries: [
        { word: 'CAT', clue: 'Purrer' },
        { word: 'cow', clue: 'Mooer' },
      ],
    }),
  ).toBe(true);
  expect(keeps({ wordBank: true, starterLetters: true, instructions: '' })).toBe(true);
  expect([{ entries: entries(['Cat', 'Cot']) }, sized(9), { versions: 2 }].map(keeps)).toEqual([
    false,
    false,
    false,
  ]);
});

test.each([
  [{ word: 'HELLO1', clue: 'Hi' }, 'entries[1].word', 'Letters only', false],
  [{ word: 'A', clue: 'Hi' }, 'entries[1].word', 'at least 2 letters', false],
  [{ word: 'Extraordinary', clue: 'Hi' }, 'entries[1].word', 'Longer than the grid', false],
  [{ word: 'c-a-t', clue: 'Hi' }, 'entries[1].word', 'the same as “Cat”', false],
  [{ word: '', clue: 'Hi' }, 'entries[1].word', 'Type the word', true],
  [{ word: 'Cow', clue: ' ' }, 'entries[1].clue', 'Add a clue', true],
  [{ word: 'Cow', clue: 'm'.repeat(121) }, 'entries[1].clue', '120 characters', false],
  [{ word: 'Cow', clue: '牛' }, 'entries[1].clue', 'cannot print', false],
])('%j is a problem at its field', (entry, path, message, unfinished) => {
  const payload = { ...settingsOf([], sized(9)), entries: [{ word: 'Cat', clue: 'Pet' }, entry] };
  expect(problemsOf(tool, payload)).toEqual([
    { path, message: expect.stringContaining(message), unfinished },
  ]);
});
