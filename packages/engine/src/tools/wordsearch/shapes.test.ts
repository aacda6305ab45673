import { expect, test } from 'vitest';
import { finish } from '../../core/job';
import { cellsOfShape, SHAPE_IDS } from '../../core/silhouettes';
import { DEFAULT_PAGE_SETUP } from '../../page/setup';
import { fonts } from '../../page/testing/fonts';
import { printFaults, textOf } from '../../page/testing/inspect';
import { PACKS } from '../../words/packs/all';
import { wordsFrom } from '../../words/packs/pack';
import { makePuzzle, pagesOf } from '../make';
import { exampleList } from '../wordsAndClues';
import { GRID_SIZES } from './settings';
import { wordSearchTool as tool } from './tool';

const make = (settings) => finish(makePuzzle(tool, { ...tool.defaults, ...tool.example, ...settings }));

function unusedLetters({ grid, placements }) {
  const left = grid.map((row) => [...row]);
  for (const { word, row, col, dr, dc } of placements)
    for (let at = 0; at < word.length; at++) left[row + at * dr][col + at * dc] = '';
  return left.flat().join('');
}

test.each(SHAPE_IDS)('a %s of any size has letters in its cells only, and holds a theme', (shape) => {
  for (const [at, gridSize] of GRID_SIZES.entries()) {
    const settings = { ...tool.defaults, shape, gridSize };
    const made = make({
      shape,
      gridSize,
      ...tool.withEntries(wordsFrom(PACKS[at * 7], tool.appetite(settings), 1)),
    });
    expect(made.grid.flat().map(Boolean)).toEqual(cellsOfShape(shape, gridSize));
    expect(made.unplaced).toEqual([]);
    expect(
      pagesOf(tool, made, DEFAULT_PAGE_SETUP, fonts).pages.flatMap((page) => printFaults(page, 15)),
    ).toEqual([]);
  }
});

test('the unused letters begin with the message, even one that holds a listed word', () => {
  for (let seed = 0; seed < 60; seed++) {
    const made = make({
      seed,
      shape: seed % 2 ? 'circle' : 'square',
      message: 'Bake me a cake, in the oven!',
    });
    expect(unusedLetters(made)).toMatch(/^BAKEMEACAKEINTHEOVEN/);
  }
});

test('the message is a blank on the puzzle, is told in the answer, and is checked', () => {
  const made = make({ message: 'Well done' });
  const [puzzle, answer] = pagesOf(tool, made, DEFAULT_PAGE_SETUP, fonts).pages.map(textOf);
  expect([puzzle.includes('Well done'), answer.includes('Well done')]).toEqual([false, true]);
  expect(tool.verify({ ...made, message: 'Well gone' }, 'stored')).toEqual([
    'The unused letters do not spell the message.',
  ]);
});

test('a message with too little room is refused with the counts', () => {
  expect(() =>
    make({
      ...exampleList('Garden,Trowel,Flower'),
      gridSize: 10,
      shape: 'star',
      message: 'Long message '.repeat(7),
    }),
  ).toThrow(/leave \d+ cells, and the message has 77 letters/);
});
