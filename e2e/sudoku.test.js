import { expect } from '@playwright/test';
import { test } from './app.js';

async function askForFifty(app) {
  await app.start('Number Puzzle');
  await app.choose('Puzzles', 'Expert');
  await app.control('Number of puzzles', 'textbox').fill('50');
}

/** Each reading of the page's clock moves it on by `ms`, as on a very slow device. */
const slowClock = (page, ms) =>
  page.evaluate((step) => {
    const clock = (window.clock ??= { real: performance.now.bind(performance), ahead: 0 });
    performance.now = () => clock.real() + (clock.ahead += step);
  }, ms);

test('at 20 s the batch keeps its puzzles and reports the count, and Continue finishes it', async ({
  app,
  page,
}) => {
  await askForFifty(app);
  await slowClock(page, 200);
  await app.tap('Generate');
  await app.see(/^Stopped at \d+ of 50 puzzles/);
  await slowClock(page, 0);
  await app.save();
  const [{ payload: first }] = await app.records('projects');
  await page.reload();
  await app.tap('Continue');
  await app.see(/· 50 puzzles/);
  await expect(page.getByRole('listitem')).toHaveCount(50);
  await expect(page.getByRole('listitem').last()).toHaveText(
    /No\. 50 · Expert · 2\d clues(Chain|Swordfish|X.*wing)/,
  );
  await app.save();
  const [{ payload: whole }] = await app.records('projects');
  expect(whole.puzzles.slice(0, first.puzzles.length)).toEqual(first.puzzles);
});

test('puzzles appear as they are made, and Cancel keeps those', async ({ app, page }) => {
  await askForFifty(app);
  // Each pause between slices of work lasts a while, so that the batch can be watched.
  await page.evaluate(() => {
    const post = MessagePort.prototype.postMessage;
    MessagePort.prototype.postMessage = function (message) {
      setTimeout(() => post.call(this, message), 250);
    };
  });
  await slowClock(page, 10);
  await app.tap('Generate');
  await app.see(/· \d+ of 50 puzzles/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.tap('Cancel');
  await app.see(/^Stopped at \d+ of 50 puzzles/);
  await app.tap('Undo');
  await app.see('Generate fills in the puzzle');
});
