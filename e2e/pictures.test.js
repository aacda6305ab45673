import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { readPdf } from '../packages/engine/src/export/testing/readPdf';
import { COFFEE, test } from './app.js';

const shown = (app) =>
  app.page
    .locator('canvas')
    .locator('visible=true')
    .last()
    .and(app.page.locator(':not([aria-busy])'))
    .evaluate((canvas) => canvas.toDataURL());

async function saved(app) {
  await app.save();
  return (await app.records('projects'))[0].payload;
}

async function openCoffee(app, tool) {
  await app.start(tool);
  await app.tap('Try an example');
  await expect(app.control('Crop', 'tab')).toBeVisible();
}

test('the preview follows a slider, one drag is one step of Undo, and holding shows the original', async ({
  app,
  page,
}) => {
  await openCoffee(app, 'Photo Editor');
  await app.see('prints at 82 dpi');
  const slider = app.control('Brightness', 'slider');
  const original = await shown(app);
  await app.drag(slider, [0.5, 0.5], [0.6, 0.5], [0.7, 0.5]);
  const first = await slider.inputValue();
  await app.drag(slider, [0.7, 0.5], [0.95, 0.5]);
  await expect.poll(() => shown(app)).not.toBe(original);
  await app.control('Hold to compare').hover();
  await page.mouse.down();
  await expect.poll(() => shown(app)).toBe(original);
  await page.mouse.up();
  await app.tap('Undo');
  await expect(slider).toHaveValue(first);
  await app.tap('Undo');
  await expect(slider).toHaveValue('0');
  expect(
    (await new AxeBuilder({ page }).analyze()).violations.filter(({ impact }) =>
      /serious|critical/.test(impact),
    ),
  ).toEqual([]);
});

test('a crop and a text are dragged into place, and the text is text in the PDF', async ({ app }) => {
  await openCoffee(app, 'Photo Editor');
  await app.choose('Crop', '1:1');
  await app.drag(app.control('The photo with its crop', 'img'), [0.5, 0.5], [0.1, 0.5]);
  await app.tap('Text', 'tab');
  await app.control('Text', 'textbox').fill('Good morning');
  await app.drag(app.control('The photo with its text', 'img'), [0.5, 0.85], [0.5, 0.25]);
  const { crop, texts } = await saved(app);
  expect(crop).toEqual({ x: 0, y: 0, w: expect.closeTo(2 / 3), h: 1 });
  expect(texts).toMatchObject([{ text: 'Good morning', y: expect.closeTo(0.25, 1) }]);
  await app.tap('Export');
  expect(readPdf((await app.download('Export PDF')).path).text(1)).toContain('Good morning');
});

test('an edited photo becomes a coloring page, which is touched up, undone, and kept through a reload', async ({
  app,
  page,
}) => {
  await openCoffee(app, 'Photo Editor');
  await app.tap('Crop', 'tab');
  await app.tap('Rotate');
  await app.tap('Adjust', 'tab');
  await app.tap('Make a coloring page from this');
  await app.tap('Convert');
  await app.see(/^Line art$/);
  await app.tap('Touch up', 'tab');
  const art = app.control('The line art', 'img');
  await expect(art).toBeVisible();
  const converted = await shown(app);
  await app.drag(art, [0.1, 0.5], [0.9, 0.5]);
  await expect.poll(() => shown(app)).not.toBe(converted);
  await app.tap('Undo');
  await expect.poll(() => shown(app)).toBe(converted);
  await app.tap('Loop the subject', 'radio');
  await app.drag(art, [0.1, 0.1], [0.9, 0.1], [0.9, 0.9], [0.1, 0.9]);
  expect(await saved(app)).toMatchObject({ rotation: 90, touches: [], loop: expect.any(Array) });
  const looped = await shown(app);
  await page.reload();
  await app.tap('Touch up', 'tab');
  await expect.poll(() => shown(app)).toBe(looped);
});

test('a line drawn up close, after the view was moved, lands where it was drawn', async ({ app }) => {
  await app.tryExample('Coloring Page');
  await app.choose('Touch up', 'Draw');
  const art = app.control('The line art', 'img');
  const whole = await art.boundingBox();
  await app.tap('Zoom in');
  await app.tap('Zoom in');
  await app.tap('Drag to move the view', 'switch');
  for (let drags = 0; drags < 3; drags++) await app.drag(art, [0.9, 0.9], [0.1, 0.1]);
  await app.tap('Draw', 'radio');
  await app.drag(art, [0.5, 0.5], [0.8, 0.8]);
  const close = await art.boundingBox();
  const { touches } = await saved(app);
  expect(touches.map(({ points }) => points.slice(0, 2))).toEqual([
    ['width', 'height'].map((side) => expect.closeTo(1 - close[side] / (8 * whole[side]))),
  ]);
});

test('a file that is no picture is refused, and changes nothing', async ({ app }) => {
  await app.start('Coloring Page');
  await app.pick({ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Dear Sam,') });
  await app.see('This file is not a picture');
  expect(await app.stored()).toEqual([]);
});

test('a missing photo is asked for again, with the edits kept, and deleting the project removes it', async ({
  app,
  page,
}) => {
  await openCoffee(app, 'Photo Editor');
  await app.tap('Sepia', 'radio');
  await app.choose('Crop', '1:1');
  const before = await saved(app);
  await page.evaluate(async (path) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('puzzle-book-creator'));
    await done(database.transaction('pieces', 'readwrite').objectStore('pieces').delete([path, 0]));
  }, before.sourceUri);
  await page.reload();
  await app.see('Source image missing — pick again');
  await app.pick(COFFEE, 'Pick again');
  await app.see('Hold to compare');
  expect(await saved(app)).toMatchObject({ filter: 'sepia', crop: before.crop });
  await app.tap('Back');
  await app.tap('More for Photo Editor');
  await app.tap('Delete');
  await app.tap('Delete');
  await app.see('No projects yet');
  expect(await app.stored()).toEqual([]);
});
