// What the browser tests do, in a user's words.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test as base } from '@playwright/test';

export const TEN_WORDS = 'Mercury Venus Earth Mars Jupiter Saturn Uranus Neptune Comet Orbit'.split(' ');

export const CLUE_LINES = readFileSync(new URL('../examples/solar-system.txt', import.meta.url), 'utf8')
  .trim()
  .split('\n');

export const COFFEE = fileURLToPath(new URL('../examples/coffee.jpg', import.meta.url));

export const TOOL_NAMES = [
  'Photo Editor',
  'Crossword',
  'Word Search',
  'Number Puzzle',
  'Coloring Page',
  'Maze',
  'Word Scramble',
  'Cryptogram',
  'Fill-In',
];

export function drive(page) {
  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const app = {
    page,
    control,
    tap: (name, role) => control(name, role).click(),
    see: (text) => expect(page.getByText(text).locator('visible=true').first()).toBeVisible(),
    box: control('Type or paste words', 'textbox'),
    clueBox: control('Paste lines of WORD – clue', 'textbox'),
    rows: page.getByRole('button', { name: /^Open / }),
    async choose(tab, ...options) {
      await app.tap(tab, 'tab');
      for (const option of options) await app.tap(option, 'radio');
    },
    async setTitle(title) {
      await app.tap('Style', 'tab');
      await control('Title', 'textbox').fill(title);
    },
    async start(tool = 'Word Search') {
      await page.goto('/');
      await app.tap('New project');
      await app.tap(/^More puzzles/);
      await app.tap(new RegExp(`^${tool}: `));
      await expect(control(/^(Generate|Choose a photo)$/)).toBeVisible();
    },
    async tryExample(tool) {
      await app.start(tool);
      if (!/Number|Maze/.test(tool)) await app.tap('Try an example');
      if (!/Photo/.test(tool)) await app.tap(/^(Generate|Convert)$/);
      await expect(control('Export')).toBeEnabled({ timeout: 30_000 });
    },
    async startBook(starter, title = 'Test Book') {
      await page.goto('/');
      await app.tap(/^Make a book: /);
      await app.type('Title', title);
      await app.type('Author', 'A. Writer');
      await app.tap(new RegExp(`^${starter}: `));
    },
    type: (field, text) => control(field, 'textbox').fill(text),
    /** A wide window always shows the check. */
    async openCheck() {
      if (page.viewportSize().width < 1200) await app.tap(/^Check/, 'tab');
    },
    async exportBook() {
      const downloads = [];
      page.on('download', (download) => downloads.push(download));
      await control('Export').click({ timeout: 120_000 });
      await app.tap('Export book');
      await expect.poll(() => downloads.length, { timeout: 60_000 }).toBe(2);
      return Promise.all(downloads.map((download) => download.path()));
    },
    async pick(file, button = 'Choose a photo') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(button)]);
      await chooser.setFiles(file);
    },
    /** Places are fractions of the surface. */
    async drag(surface, ...places) {
      const { x, y, width, height } = await surface.boundingBox();
      for (const [at, [across, down]] of places.entries()) {
        await page.mouse.move(x + across * width, y + down * height, { steps: 4 });
        if (at === 0) await page.mouse.down();
      }
      await page.mouse.up();
    },
    async make(title) {
      await app.start();
      await app.box.fill(TEN_WORDS.join('\n'));
      await app.setTitle(title);
      await app.tap('Generate');
      await app.see('10 of 10 words placed');
    },
    async save() {
      await app.tap('Save');
      await app.see(/^Saved$/);
    },
    async download(button) {
      const [download] = await Promise.all([page.waitForEvent('download'), app.tap(button)]);
      return { name: download.suggestedFilename(), path: await download.path() };
    },
    /** The browser's storage: each file's path with its text. */
    stored: () =>
      page.evaluate(async () => {
        const done = (request) =>
          new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const store = (await done(indexedDB.open('puzzle-book-creator')))
          .transaction('pieces')
          .objectStore('pieces');
        const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
        return keys.map(([path], at) => ({
          path,
          text: path.endsWith('.json') ? new TextDecoder().decode(values[at]) : '',
        }));
      }),
    records: async (folder) =>
      (await app.stored())
        .filter(({ path }) => path.startsWith(`${folder}/`))
        .map(({ text }) => JSON.parse(text)),
  };
  return app;
}

/** Every test also fails on an uncaught error, or on a request to any other address. */
export const test = base.extend({
  app: async ({ page, baseURL }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'request',
      (request) =>
        request.url().includes(baseURL) || /^(data|chrome)/.test(request.url()) || faults.push(request.url()),
    );
    await use(drive(page));
    expect(faults).toEqual([]);
  },
});
