import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { readPdf } from '../packages/engine/src/export/testing/readPdf';
import { CLUE_LINES, test } from './app.js';

async function pasteAndGenerate(app) {
  await app.start('Crossword');
  await app.clueBox.fill(CLUE_LINES.join('\n'));
  await app.tap('Generate');
  await app.see('15 of 15 words placed');
}

test('a crossword is typed with the keyboard alone, row after row', async ({ app, page }) => {
  await app.start('Crossword');
  await app.control('Word 1', 'textbox').click();
  for (const text of ['Ice cream', 'A cold treat', 'Cake', 'It has candles', 'Myth', 'An old tale']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
  await app.tap('Generate');
  await app.see('3 of 3 words placed');
  await app.save();
  expect((await app.records('projects'))[0].payload.entries).toEqual([
    { word: 'Ice cream', clue: 'A cold treat' },
    { word: 'Cake', clue: 'It has candles' },
    { word: 'Myth', clue: 'An old tale' },
  ]);
  expect(
    (await new AxeBuilder({ page }).analyze()).violations.filter(({ impact }) =>
      /serious|critical/.test(impact),
    ),
  ).toEqual([]);
});

test('rewording a clue keeps the puzzle, and changing a word clears it until Undo', async ({ app }) => {
  await pasteAndGenerate(app);
  await app.tap(/^Edit Mars/);
  await app.control('Clue 4', 'textbox').fill('猫');
  await app.see('The fonts cannot print');
  await app.control('Clue 4', 'textbox').fill('Mars is red');
  await app.see('This clue contains its own answer');
  await app.see('15 of 15 words placed');
  await app.control('Word 4', 'textbox').fill('Pluto');
  await app.see('Generate fills in the puzzle');
  await app.tap('Undo');
  await app.see('15 of 15 words placed');
  await expect(app.control('Word 4', 'textbox')).toHaveValue('Mars');
});

test('Generate takes the cursor to a clue that is missing', async ({ app }) => {
  await app.start('Crossword');
  await app.clueBox.fill([...CLUE_LINES, 'Pluto'].join('\n'));
  await app.tap('Generate');
  await app.see('Add a clue');
  await expect(app.control('Clue 16', 'textbox')).toBeFocused();
  await expect(app.control('Clue 16', 'textbox')).toBeInViewport();
});

test('words that do not fit are named, and one tap finds a grid for all', async ({ app }) => {
  await pasteAndGenerate(app);
  await app.choose('Grid', '9×9');
  await app.tap('Generate');
  await app.see(/\d+ words did not fit: /);
  await app.tap('Use a larger grid');
  await app.see('15 of 15 words placed');
});

test('a teacher prints three Spanish versions, with their keys apart', async ({ app, page }) => {
  await pasteAndGenerate(app);
  await app.choose('Grid', 'Español');
  await app.tap('Class', 'tab');
  for (const setting of ['Name and date line', 'Instructions', 'Word bank', 'Key in a separate file']) {
    await app.tap(setting, 'switch');
  }
  await app.control('Versions', 'textbox').fill('3');
  await app.tap('Generate');
  await app.see('in 3 versions');
  await app.tap('Export');
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.tap('Export PDF');
  await app.see(/^Exported/);
  await expect.poll(() => downloads.length).toBe(2);
  const [sheets, keys] = await Promise.all(downloads.map(async (download) => readPdf(await download.path())));
  expect(sheets.sizes).toHaveLength(3);
  expect(sheets.text(2)).toMatch(/Nombre[^]*Resuelve[^]*Verticales[^]*Banco de palabras/);
  expect(keys.text(1)).toContain('Versión C');
});

test('a crossword’s words become a word search with clues, and Back returns to the crossword', async ({
  app,
  page,
}) => {
  await pasteAndGenerate(app);
  await app.tap('Make a word search from these words');
  await expect(app.box).toBeVisible();
  await app.tap('Class', 'tab');
  await app.tap('Clues in place of words', 'switch');
  await app.tap('Generate');
  await app.tap('Export');
  expect(readPdf((await app.download('Export PDF')).path).text(1)).toContain('The red planet');
  await app.tap('Close');
  await app.tap('Back');
  await app.see(/15 of 15 words placed · \d/);
  await app.tap('Make a word search from these words');
  await expect(app.box).toBeVisible();
  await page.reload();
  await expect(app.control('Remove Milky Way')).toBeVisible();
  await expect(app.box).toBeVisible();
});
