import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { COFFEE, test, TOOL_NAMES } from './app.js';

test.describe.configure({ timeout: 240_000 });

async function expectAccessible(page, name) {
  // Past a button's pressed look.
  await page.waitForTimeout(200);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
      name,
    )
    .toEqual([]);
}

async function checkTabs(page, name) {
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    await expectAccessible(page, `${name}, ${await tab.textContent()}`);
  }
}

// The phone's size is checked in the dark theme, and the desktop's in the light.
test.beforeEach(({ page }, { project }) =>
  page.emulateMedia({ colorScheme: project.name === 'phone' ? 'dark' : 'light' }),
);

test('axe finds nothing serious in any tool', async ({ app, page }) => {
  for (const tool of TOOL_NAMES) {
    await app.tryExample(tool);
    await checkTabs(page, tool);
  }
});

test('axe finds nothing serious in the sheets, on Home and in the Tool Picker', async ({ app, page }) => {
  await app.make('Sky');
  for (const name of [
    'Page setup',
    'Done',
    'Save',
    'Export',
    'Close',
    'Back',
    'New project',
    /^More puzzles/,
  ]) {
    await app.tap(name);
    await expectAccessible(page, String(name));
  }
});

test('axe finds nothing serious in books, research and settings', async ({ app, page }) => {
  const after = async (...taps) => {
    for (const name of taps) await app.tap(name);
    await expectAccessible(page, String(taps));
  };
  await page.goto('/');
  await after('Settings');
  await after(/^Licenses/);
  await after('Close', 'Back', /^Market Research/);
  for (const keyword of ['one', 'two']) {
    await app.tap('Add note');
    await app.type('Niche keyword', keyword);
    await after('Add', 'Add competitor');
    await after('Cancel', 'Paste rows');
    await app.type('Rows from a spreadsheet', 'A\t5\t100\t4\t90');
    await after('Add 1 competitor');
    await after('Back');
  }
  await after('Back', /^Make a book/);
  await app.tap(/^Mixed activity/);
  await expect(app.control('Export')).toBeVisible();
  await after('Add section');
  await after('Cancel', /^Word Searches/);
  await after('Pick themes');
  await after('Cancel', /^Open page \d*[13579]$/);
  await page.keyboard.press('Escape');
  await checkTabs(page, 'Book');
  await after('Export');
});

/** Tabs forward until the control has the focus, as a user with no mouse does. */
function keysOf({ page, control }) {
  async function reach(name, role) {
    const target = control(name, role).first();
    await expect(target).toBeVisible();
    await target.evaluate((element) => (window.sought = element));
    for (let presses = 0; !(await page.evaluate(() => document.activeElement === window.sought)); presses++) {
      expect(presses, `${name} cannot be reached`).toBeLessThan(150);
      await page.keyboard.press('Tab');
    }
  }
  return {
    press: (name, role, key = role ? 'Space' : 'Enter') =>
      reach(name, role).then(() => page.keyboard.press(key)),
    type: (name, text) => reach(name, 'textbox').then(() => page.keyboard.insertText(text)),
  };
}

async function downloadsBy(page, keys, button, count) {
  const names = [];
  page.on('download', (download) => names.push(download.suggestedFilename()));
  await keys.press('Export');
  await keys.press(button);
  await expect.poll(() => names.length, { timeout: 60_000 }).toBe(count);
  return names;
}

test.describe('by keyboard alone', () => {
  test.beforeEach(({ page }) => page.goto('/'));

  test('a publisher makes a mixed book with its cover', async ({ app, page }) => {
    const keys = keysOf(app);
    await keys.press(/^Make a book/);
    await keys.type('Author', 'A. Writer');
    await keys.press(/^Mixed activity/);
    await keys.press('Cover', 'tab');
    await keys.press('Band', 'radio');
    expect(await downloadsBy(page, keys, 'Export book', 2)).toEqual([
      'Rainy Day Puzzles.pdf',
      'Rainy Day Puzzles-cover.pdf',
    ]);
    expect((await app.records('projects'))[0].payload.cover.layout).toBe('band');
  });

  test('a teacher makes a Spanish crossword in three versions, with a separate key', async ({
    app,
    page,
  }) => {
    const keys = keysOf(app);
    await keys.press(/^Crossword: /);
    await keys.type(
      'Paste lines of WORD – clue',
      'Niño – Persona pequeña\nAño – Doce meses\nMontaña – Es muy alta\nCamión – Lleva carga\n',
    );
    await keys.press('Grid', 'tab');
    await keys.press('Español', 'radio');
    await keys.press('Class', 'tab');
    await keys.press('More versions');
    await page.keyboard.press('Enter');
    await keys.press('Key in a separate file', 'switch');
    await keys.press('Generate');
    await app.see('4 of 4 words placed in 3 versions');
    expect(await downloadsBy(page, keys, 'Export PDF', 2)).toEqual([
      'Crossword.pdf',
      'Crossword-answers.pdf',
    ]);
  });

  test('a fan makes 12 Expert sudoku', async ({ app, page }) => {
    const keys = keysOf(app);
    await keys.press(/^Number Puzzle: /);
    await keys.press('Expert', 'radio');
    await keys.type('Number of puzzles', '12');
    await keys.press('Generate');
    await app.see('· 12 puzzles');
    expect(await downloadsBy(page, keys, 'Export PDF', 1)).toEqual(['Sudoku.pdf']);
  });

  test('an artist crops a photo and turns it into a coloring page', async ({ app, page }) => {
    const keys = keysOf(app);
    await keys.press(/^Photo Editor: /);
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), keys.press('Choose a photo')]);
    await chooser.setFiles(COFFEE);
    await keys.press('Crop', 'tab');
    await keys.press('1:1', 'radio');
    await keys.press('Crop size', 'slider', 'ArrowLeft');
    await keys.press('Across', 'slider', 'Home');
    await keys.press('Adjust', 'tab');
    await keys.press('Make a coloring page from this');
    await keys.press('Convert');
    await expect(app.control('Export')).toBeEnabled();
    expect(await downloadsBy(page, keys, 'Export PDF', 1)).toEqual(['Coloring Page.pdf']);
    const [{ crop }] = (await app.records('projects')).map(({ payload }) => payload);
    expect([crop.x, crop.h]).toEqual([0, expect.closeTo(0.99)]);
  });
});
