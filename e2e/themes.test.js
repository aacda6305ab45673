import { expect } from '@playwright/test';
import { test } from './app.js';

test('a theme is found by a word in it, and fills a shaped word search with a hidden message', async ({
  app,
}) => {
  await app.start();
  await app.choose('Grid', 'Heart');
  await app.type('Hidden message', 'Stay warm');
  await app.tap('Words', 'tab');
  await app.tap('Pick a theme');
  await app.see('model-written');
  await app.type('Search themes', 'narwhal');
  await app.tap('Polar Lands');
  await app.tap('Generate');
  await app.see(/(\d+) of \1 words placed/);
  await app.save();
  const [{ name, payload }] = await app.records('projects');
  expect([name, payload.grid[14][0], payload.message]).toEqual(['Polar Lands', '', 'Stay warm']);
});

test('clues are offered, and filled in only when one is tapped', async ({ app }) => {
  await app.start('Crossword');
  await app.type('Word 1', 'Walrus');
  await app.tap('Suggest a clue for Walrus');
  await expect(app.control(/^Use: /)).toHaveText(['A sea animal with two long tusks', /marine mammals/]);
  await expect(app.control('Clue 1', 'textbox')).toHaveValue('');
  await app.tap('Use: A sea animal with two long tusks');
  await expect(app.control('Clue 1', 'textbox')).toHaveValue('A sea animal with two long tusks');
});

test('pasted sentences become a cryptogram each', async ({ app }) => {
  await app.start('Cryptogram');
  await app.type('Sentence 1', '1. Many hands make light work.\n\n2. Hi!\n3. Look before you leap.');
  await app.tap('Generate');
  await app.see('A sentence needs at least 8 letters');
  await app.tap('Remove sentence 2');
  await app.tap('Generate');
  await app.see('2 puzzles');
});

test('a fault far down a long list of sentences is shown without the rest', async ({ app }) => {
  await app.start('Cryptogram');
  const sentences = Array.from({ length: 100 }, (_, at) => (at === 69 ? 'Hi!' : 'Look before you leap.'));
  await app.type('Sentence 1', sentences.join('\n'));
  await app.tap('Generate');
  await expect(app.control('Sentence 70', 'textbox')).toHaveValue('Hi!');
  await app.type('Sentence 70', 'Haste makes');
  await app.page.keyboard.type(' waste.');
  await expect(app.control('Sentence 70', 'textbox')).toHaveValue('Haste makes waste.');
  await expect(app.control('Sentence 60', 'textbox')).toHaveCount(0);
  await app.tap('Show more');
  await expect(app.control('Sentence 60', 'textbox')).toHaveCount(1);
});

test('Home loads neither the packs nor the dictionary', async ({ app, page }) => {
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));
  await page.goto('/');
  await app.see('No projects yet');
  const code = (await Promise.all(scripts)).join('');
  expect(['No projects yet', 'two long tusks', 'marine mammals'].map((text) => code.includes(text))).toEqual([
    true,
    false,
    false,
  ]);
});
