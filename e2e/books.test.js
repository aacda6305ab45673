import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { inkShare, marginsOf, readPdf, typeSizesIn } from '../packages/engine/src/export/testing/readPdf';
import { COFFEE, test } from './app.js';

test.describe.configure({ timeout: 240_000 });

const inFolder = (folder) => {
  const path = fileURLToPath(new URL(`../${folder}/`, import.meta.url));
  return readdirSync(path).map((name) => path + name);
};
const PACKS = inFolder('packages/engine/src/words/packs/data').flatMap((path) =>
  JSON.parse(readFileSync(path, 'utf8')),
);

const csvOf = (packs) => ({
  name: 'themes.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    `Theme,Word\n${packs
      .flatMap(({ name, words }) =>
        Object.keys(words)
          .slice(0, 16)
          .map((word) => `${name},${word}`),
      )
      .join('\n')}`,
  ),
});

/** What KDP would measure: sizes, fonts, and the margins of a few odd and even pages. */
function expectPrintable([interiorPath, coverPath], { width, height, gutter }) {
  const [interior, cover] = [readPdf(interiorPath), readPdf(coverPath)];
  const count = interior.sizes.length;
  expect(new Set(interior.sizes.map(String))).toEqual(new Set([`${width * 72},${height * 72}`]));
  expect([count % 2, cover.sizes.length]).toEqual([0, 1]);
  expect(cover.sizes[0][0] / 72).toBeCloseTo(2 * width + count * 0.002252 + 0.25, 3);
  expect(cover.sizes[0][1] / 72).toBe(height + 0.25);
  for (const font of [...interior.fonts, ...cover.fonts]) expect(font).toMatch(/ yes +yes /);
  expect(inkShare(cover.image(1, 20))).toBeGreaterThan(0.02);
  expect(Math.min(...typeSizesIn(interiorPath, 1, count).map(({ size }) => size))).toBeGreaterThanOrEqual(7);
  for (const number of [1, 2, 7, 8, count - 3, count - 2]) {
    const { left, right, top, bottom } = marginsOf(interior.image(number, 100), 100) ?? {
      left: 9,
      right: 9,
      top: 9,
      bottom: 9,
    };
    expect(number % 2 ? left : right).toBeGreaterThanOrEqual(gutter);
    expect(Math.min(left, right, top, bottom)).toBeGreaterThanOrEqual(0.25);
  }
  return interior;
}

async function expectReady(app) {
  await app.openCheck();
  await expect(app.page.getByText('Ready for KDP')).toBeVisible({ timeout: 120_000 });
}

async function addSection(app, tool) {
  await app.tap('Add section');
  await app.tap(new RegExp(`^${tool}: `));
}

const piecesIn = ({ payload }) =>
  payload.sections.flatMap(({ pieces }) => pieces.map((piece) => piece.payload));

test('from an empty Home to 100 large-print puzzles and their cover, in four taps', async ({ app, page }) => {
  await page.addInitScript(() =>
    addEventListener('pointerup', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await app.startBook('Large-print word search');
  const files = await app.exportBook();
  expect(await page.evaluate(() => window.taps)).toBe(4);
  expect(expectPrintable(files, { width: 8.5, height: 11, gutter: 0.375 }).text(104)).toMatch(
    /P ?U ?Z ?Z ?L ?E +1 ?0 ?0/,
  );
  await app.tap('Close');
  await expectReady(app);
});

test('the pages follow a setting that is changed just after the cover', async ({ app }) => {
  await app.startBook('Mixed activity book');
  await expectReady(app);
  await app.choose('Cover', 'Band', 'Plum');
  await app.choose('Setup', '8×10 in');
  await app.choose('Cover', 'Tiles');
  expectPrintable(await app.exportBook(), { width: 8, height: 10, gutter: 0.375 });
});

test('92 large-print word searches from one CSV make 120 pages', async ({ app }) => {
  await app.startBook('Empty book');
  await addSection(app, 'Word Search');
  await app.pick(csvOf(PACKS.slice(0, 92)), 'Import lists');
  await app.tap('Add 92 lists');
  await app.tap('All contents');
  await app.tap(/^Front pages/);
  await app.tap('This book belongs to', 'switch');
  await app.tap('Setup', 'tab');
  await app.tap('Large print', 'switch');
  await expectReady(app);
  await app.see('17.5202 × 11.25 in');
  await app.see('$2.95');
  const files = await app.exportBook();
  const interior = expectPrintable(files, { width: 8.5, height: 11, gutter: 0.375 });
  expect(interior.sizes).toHaveLength(120);
  expect(interior.text(96)).toContain('Answer on page 119');
  expect(interior.text(119)).toMatch(/Puzzle 92 +page 96/);
  const small = typeSizesIn(files[0], 5, 96).filter(({ size }) => size < 16);
  // Only the puzzle's number, the page's and the way to the answer are smaller.
  const isMark = ({ text }) => /^(Answeronpage|PUZZLE)?\d*$/.test(text.replaceAll(' ', ''));
  expect(small.filter((run) => run.size < 9 || !isMark(run))).toEqual([]);
});

test('300 graded sudoku on 6×9 pass the gutter step, and go on after the app is killed', async ({
  app,
  page,
}) => {
  await app.startBook('Graded sudoku');
  const madeSoFar = async () =>
    (await app.records('drafts'))
      .flatMap(({ project }) => piecesIn(project))
      .filter(({ puzzles }) => puzzles.length > 0);
  await app.tap('Cancel');
  await expect(app.control(/^Continue: \d+ to make/)).toBeVisible();
  await expect.poll(async () => (await madeSoFar()).length).toBeGreaterThan(0);
  const before = await madeSoFar();
  await page.reload();
  const interior = expectPrintable(await app.exportBook(), { width: 6, height: 9, gutter: 0.5 });
  expect(interior.sizes.length).toBeGreaterThan(150);
  const pieces = piecesIn((await app.records('projects'))[0]);
  expect(pieces.slice(0, before.length)).toEqual(before);
  expect(pieces.map(({ puzzles }) => puzzles[0].difficulty)).toEqual(
    ['easy', 'medium', 'hard', 'expert'].flatMap((level) => Array(75).fill(level)),
  );
});

test('a coloring book takes many photos at once, and names a file that is none', async ({ app }) => {
  await app.startBook('Coloring book');
  await app.tap('Drawing', 'radio');
  await app.pick(
    [
      ...inFolder('examples/books/patterns'),
      fileURLToPath(new URL('../examples/baking.txt', import.meta.url)),
    ],
    'Add photos',
  );
  await expect(app.page.getByText(/^baking.txt: This file is not a picture/)).toBeVisible({
    timeout: 120_000,
  });
  await app.tap('Cover', 'tab');
  await app.pick(COFFEE, 'Use my own picture');
  await expect(app.control('Show puzzles in place of the picture')).toBeVisible();
  await app.openCheck();
  await app.control('Remove the picture').click({ timeout: 120_000 });
  await expectReady(app);
  const interior = expectPrintable(await app.exportBook(), { width: 8.5, height: 11, gutter: 0.375 });
  expect([5, 6, 25, 26].map((number) => inkShare(interior.image(number, 30)) > 0.01)).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

test('a bad list is named by its page and mended in its editor, and the other puzzles stay', async ({
  app,
}) => {
  await app.startBook('Empty book');
  await addSection(app, 'Word Search');
  await app.type(
    'Or paste lists',
    'Fruit\tSpace\tTools\nApple\tMoon\tSaw\nPear\tApollo 11\tDrill\nPlum\tStar\tHammer',
  );
  await app.tap('Add these');
  await app.tap('Export');
  await app.see('Page 5: “Apollo 11”: Letters only.');
  await app.see(/The book has \d+ pages, and KDP needs 24/);
  await app.save();
  const before = piecesIn((await app.records('projects'))[0]);
  await app.tap('Edit');
  await app.type('Fix word 2', 'Apollo');
  await app.tap('Done');
  await app.tap('Print at home instead');
  await app.see('Ready to print');
  await app.tap('Contents', 'tab');
  await app.tap('Regenerate Puzzle 3');
  await app.tap('Export');
  await app.download('Export book');
  const after = piecesIn((await app.records('projects'))[0]);
  expect([after[0], after[1].words, after[1].grid.length]).toEqual([
    before[0],
    ['Moon', 'Apollo', 'Star'],
    15,
  ]);
  expect(after[2].grid).not.toEqual(before[2].grid);
});

test('sections are copied from saved projects, reordered and removed, and Undo brings one back', async ({
  app,
  page,
}) => {
  await app.make('Planets');
  await app.save();
  await page.goto('/');
  await app.tap('New project');
  await app.tap(/^Make a book: /);
  await app.tap(/^Empty book: /);
  await addSection(app, 'Maze');
  await app.type('Number of puzzles', '3');
  await app.tap('All contents');
  await addSection(app, 'Saved projects');
  await app.tap('Planets', 'switch');
  await app.tap('Add 1 copy');
  await app.tap('Move Word Searches up');
  await app.tap(/^Mazes: Medium: 3 puzzles/);
  await app.tap('Remove section');
  await app.tap('Undo');
  await expect(app.control('Export')).toBeVisible();
  await app.save();
  const [book, original] = (await app.records('projects')).sort((one) => (one.tool === 'book' ? -1 : 1));
  expect(piecesIn(book).map(({ grid, puzzles }) => grid ?? puzzles.length)).toEqual([
    original.payload.grid,
    1,
    1,
    1,
  ]);
});

test('only the pages in view are drawn', async ({ app, page }) => {
  await app.startBook('Large-print word search');
  await app.see('Page 1 of 130');
  await page.getByLabel('Pages', { exact: true }).evaluate((list) => (list.scrollTop = list.scrollHeight));
  await app.see('Page 130 of 130');
  await app.tap('Previous page');
  await expect(app.control('Open page 128')).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(2);
});

test('a section opens at its first puzzle, its pages turn up close, and a children’s book gets children’s themes', async ({
  app,
}) => {
  await app.startBook('Mixed activity book');
  await expect(app.control('Export')).toBeVisible({ timeout: 120_000 });
  await app.tap(/^Word Searches/);
  await app.tap('Open page 8');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Next page' }).click();
  await app.see(/^Page 9 of \d+$/);
  await app.page.keyboard.press('Escape');
  await app.tap('Pick themes');
  await app.type('How many', '20');
  await app.tap('Add 20 themes');
  await expect(app.control('Export')).toBeVisible({ timeout: 120_000 });
  await app.save();
  const [{ pieces }] = (await app.records('projects'))[0].payload.sections;
  const audienceOf = ({ payload }) => PACKS.find(({ name }) => name === payload.title).audience;
  expect(pieces.map(audienceOf)).toEqual(Array(36).fill('children'));
});
