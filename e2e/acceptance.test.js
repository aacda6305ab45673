import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { gridIn, inkShare, readPdf } from '../packages/engine/src/export/testing/readPdf';
import { solveByTrial } from '../packages/engine/src/tools/sudoku/testing/byHand';
import { CLUE_LINES, COFFEE, drive, TEN_WORDS, test } from './app.js';

test('check 1: a fresh install shows “No projects yet” and the tool buttons', async ({ app, page }) => {
  await page.goto('/');
  await app.see('No projects yet');
  await app.tap(/^Word Search: /);
  await expect(app.box).toBeVisible();
});

test('check 2: eight pairs in 15×15 give numbered Across and Down clues, and every word crosses another', async ({
  app,
}) => {
  await app.start('Crossword');
  await app.clueBox.fill(CLUE_LINES.slice(0, 8).join('\n'));
  await app.choose('Grid', '15×15');
  await app.tap('Generate');
  await app.see('8 of 8 words placed · 15×15');
  await expect(app.control('Zoom in on page 1 of 2').locator('canvas')).toBeVisible();
  await app.tap('Export');
  const text = readPdf((await app.download('Export PDF')).path).text(1);
  const [{ payload }] = await app.records('projects');
  const cellsOf = ({ word, row, col, dir }) =>
    [...word].map((_, at) => (dir === 'down' ? `${row + at},${col}` : `${row},${col + at}`));
  const all = payload.layout.flatMap(cellsOf);
  expect(text).toMatch(/Across +Down/);
  expect(payload.layout).toHaveLength(8);
  for (const placement of payload.layout) {
    const { clue } = payload.entries.find(({ word }) => word.toUpperCase() === placement.word);
    expect(text).toMatch(new RegExp(`\\b${placement.number} +${clue.slice(0, 14)}`));
    expect(cellsOf(placement).some((cell) => all.indexOf(cell) !== all.lastIndexOf(cell))).toBe(true);
  }
});

test('check 3: HELLO1 gets “Letters only”, and blocks Save and Generate', async ({ app }) => {
  await app.start('Crossword');
  await app.control('Word 1', 'textbox').fill('HELLO1');
  await app.see('Letters only');
  for (const action of ['Generate', 'Save']) {
    await app.tap(action);
    await app.see('Fix the fault marked in red first.');
    await app.tap('Dismiss');
  }
  expect(await app.records('projects')).toEqual([]);
});

test('check 4: ten words in 12×12 in all directions are each at their stored placement', async ({ app }) => {
  await app.start();
  await app.box.fill(TEN_WORDS.join(', '));
  await app.choose('Grid', '12×12');
  await app.tap('Backwards', 'checkbox');
  await app.tap('Generate');
  await app.see('10 of 10 words placed');
  await app.save();
  const [{ payload }] = await app.records('projects');
  expect(payload.directions).toHaveLength(4);
  expect(payload.grid.map((row) => row.length)).toEqual(Array(12).fill(12));
  const read = ({ word, row, col, dr, dc }) =>
    [...word].map((_, at) => payload.grid[row + at * dr][col + at * dc]).join('');
  expect(payload.placements.map(read)).toEqual(TEN_WORDS.map((word) => word.toUpperCase()));
});

test('check 5: EXTRAORDINARY is rejected as longer than a 10×10 grid', async ({ app }) => {
  await app.start();
  await app.choose('Grid', '10×10');
  await app.tap('Words', 'tab');
  await app.box.fill('cat, dog, owl, EXTRAORDINARY');
  await app.box.press('Enter');
  await app.see('Longer than the grid');
  for (const action of ['Generate', 'Save']) {
    await app.tap(action);
    await app.see('Fix the fault marked in red first.');
    await app.tap('Dismiss');
  }
  expect(await app.records('projects')).toEqual([]);
});

test('check 6: four Hard 9×9 puzzles have 26 to 29 givens and one solution each', async ({ app }) => {
  await app.start('Number Puzzle');
  await app.choose('Puzzles', '9×9', 'Hard');
  await app.control('Number of puzzles', 'textbox').fill('4');
  await app.tap('Generate');
  await app.see('Page 1 of 2 · 4 puzzles');
  await app.save();
  const [{ payload }] = await app.records('projects');
  expect(payload.puzzles).toHaveLength(4);
  for (const { givens, solution } of payload.puzzles) {
    expect([26, 27, 28, 29]).toContain(givens.flat().filter(Boolean).length);
    expect(solveByTrial(givens)).toEqual([solution]);
  }
});

test('check 7: an A4 PDF has the puzzle page, then an answer page with the words marked', async ({ app }) => {
  await app.make('The Planets');
  await app.tap('Page setup');
  await app.tap('A4', 'radio');
  await expect(app.control('Include solutions', 'switch')).toBeChecked();
  await app.tap('At the end', 'radio');
  await app.tap('Done');
  await app.tap('Export');
  const { name, path } = await app.download('Export PDF');
  const pdf = readPdf(path);
  const [{ payload }] = await app.records('projects');
  expect(name).toBe('The Planets.pdf');
  expect(pdf.sizes).toEqual([
    [595.276, 841.89],
    [595.276, 841.89],
  ]);
  expect(gridIn(pdf.text(1), 15)).toEqual(payload.grid.map((row) => row.join('')));
  for (const word of ['The Planets', ...TEN_WORDS]) expect(pdf.text(1)).toContain(word);
  expect(pdf.text(2).replaceAll(' ', '')).toContain('ANSWERS');
  expect(inkShare(pdf.image(1, 72))).toBeGreaterThan(0.03);

  // On the answer page, a cell has black ink at its middle just where a word lies. The rest are gray.
  const { width, data } = pdf.image(2, 200);
  const isBlack = (x, y) => data[4 * (Math.round(y) * width + Math.round(x))] < 60;
  const across = (y) => Array.from({ length: width }, (_, x) => x).filter((x) => isBlack(x, y));
  const top = Array.from({ length: 600 }, (_, y) => y).find((y) => across(y).length > width * 0.6);
  const [left, right] = [across(top)[0], across(top).at(-1)];
  const cell = ((right - left) * 0.952) / 15;
  const middle = (edge, index) => edge + (right - left) / 2 + (index - 7) * cell;
  const offsets = Array.from({ length: 21 }, (_, at) => ((at - 10) / 10) * cell * 0.16);
  const marked = payload.grid.flatMap((letters, row) =>
    letters.flatMap((_, col) =>
      offsets.some((dx) => offsets.some((dy) => isBlack(middle(left, col) + dx * 1.2, middle(top, row) + dy)))
        ? [`${row},${col}`]
        : [],
    ),
  );
  const hidden = new Set(
    payload.placements.flatMap(({ word, row, col, dr, dc }) =>
      [...word].map((_, at) => `${row + at * dr},${col + at * dc}`),
    ),
  );
  expect([...hidden].filter((each) => !marked.includes(each))).toEqual([]);
  expect(marked.length).toBeLessThan(225 * 0.6);
});

test('check 8: a photo converted at high detail is black on white, and 2550×3300 on US Letter at 300 dpi', async ({
  app,
}) => {
  await app.start('Coloring Page');
  await app.pick(COFFEE);
  await app.tap('High', 'radio');
  await app.tap('Convert');
  await app.see(/^Line art$/);
  await app.see(/^Original$/);
  await app.tap('Export');
  await app.tap('PNG', 'radio');
  await app.tap('300 dpi', 'radio');
  const { width, height, data } = PNG.sync.read(readFileSync((await app.download('Export PNG')).path));
  const shares = { black: 0, white: 0, colored: 0 };
  for (let at = 0; at < data.length; at += 4) {
    if (data[at] === 0) shares.black += 4 / data.length;
    if (data[at] === 255) shares.white += 4 / data.length;
    if (data[at] !== data[at + 2]) shares.colored++;
  }
  expect([width, height, shares.colored]).toEqual([2550, 3300, 0]);
  expect(shares.black).toBeGreaterThan(0.02);
  expect(shares.black + shares.white).toBeGreaterThan(0.98);
});

test('check 11: a renamed project is first, with its new name, after a restart', async ({
  app,
  page,
  context,
}) => {
  for (const title of ['Older', 'Newer']) {
    await app.make(title);
    await app.save();
  }
  await app.tap('Back');
  await app.rows.last().click({ delay: 800 });
  await app.tap('Rename');
  await app.control('Name', 'textbox').fill('Renamed');
  await page.keyboard.press('Enter');
  await expect(app.rows.first()).toContainText('Renamed');
  await page.close();
  const again = drive(await context.newPage());
  await again.page.goto('/');
  await expect(again.rows).toHaveText([/^Renamed/, /^Newer/]);
});

test('check 12: deleting a project removes it and its export records', async ({ app }) => {
  await app.make('Doomed');
  await app.tap('Export');
  await app.download('Export PDF');
  await app.tap('Close');
  await app.tap('Back');
  expect(await app.records('exports')).toHaveLength(1);
  await app.tap('More for Doomed');
  await app.tap('Delete');
  await app.see('Delete “Doomed”?');
  await app.tap('Delete');
  await app.see('No projects yet');
  expect(await app.stored()).toEqual([]);
});
