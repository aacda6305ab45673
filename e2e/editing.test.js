import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { PNG } from 'pngjs';
import { inkShare, readPdf } from '../packages/engine/src/export/testing/readPdf';
import { test } from './app.js';

const fixture = (name) => `packages/engine/src/words/fixtures/${name}`;

test('a bad line is named and mended in place, and the good ones are kept', async ({ app }) => {
  await app.start();
  await app.box.fill(readFileSync(fixture('one-bad-line.txt'), 'utf8'));
  await app.see('Line 2: Letters only');
  await app.control('Fix word 2', 'textbox').fill('Apollo');
  await app.tap('Generate');
  await app.see('3 of 3 words placed');
});

test('a file is shown before it is added, and its encoding can be changed', async ({ app, page }) => {
  await app.start();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Import a file')]);
  await chooser.setFiles(fixture('excel-windows.csv'));
  await app.see('Planet, Ice giant, Comet, X-ray, Café');
  await app.see('Week 3 vocabulary');
  await app.tap('Letters look wrong?');
  await app.tap('Cyrillic', 'radio');
  await app.see('Cafй');
  await app.tap('Western', 'radio');
  await app.see('X-ray, Café');
  await app.tap('Add 5 words');
  await expect(app.control('Remove Café')).toBeVisible();
});

test('a dropped workbook is read, and a picture is refused', async ({ app, page }) => {
  await app.start();
  const drop = (name, bytes) =>
    page.evaluate(
      ([fileName, content]) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.items.add(new File([Uint8Array.from(content)], fileName));
        document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
      },
      [name, [...bytes]],
    );
  await drop('photo.png', [137, 80, 78, 71, 0, 0, 0, 13]);
  await app.see('not a list');
  await app.tap('Close');
  await drop('list.xlsx', readFileSync(fixture('list.xlsx')));
  await app.see('Café, Tea');
});

test('a new style keeps the puzzle, a new size clears it, and Undo brings it back', async ({ app, page }) => {
  await app.make('Sky');
  const picture = () => page.locator('canvas').evaluate((canvas) => canvas.toDataURL());
  const classic = await picture();
  await app.choose('Style', 'Bold');
  await expect.poll(picture).not.toBe(classic);
  await app.see('10 of 10 words placed');
  await app.choose('Grid', '20×20');
  await app.see('Generate fills in the puzzle');
  await page.keyboard.press('Control+z');
  await app.tap('Undo');
  await expect.poll(picture).toBe(classic);
  expect(inkShare(PNG.sync.read(Buffer.from(classic.split(',')[1], 'base64')))).toBeGreaterThan(0.02);
  await app.tap('Redo');
  await app.choose('Style');
  await expect(app.control('Bold', 'radio')).toBeChecked();
});

test('words that do not fit are named, and one tap takes the next size', async ({ app }) => {
  await app.start();
  await app.box.fill(
    'Apartments Background Calculator Dictionary Everything Friendship Generation Helicopter Importance Journalist Kingfisher Lighthouse'.replaceAll(
      ' ',
      '\n',
    ),
  );
  await app.choose('Grid', '10×10');
  await app.tap('Diagonal', 'checkbox');
  await app.tap('Generate');
  await app.see(/2 words did not fit: \w{10}, \w{10}/);
  await app.tap('Use 12×12');
  await app.see('12 of 12 words placed');
});

test('large print offers only the sizes that fit, and a page that is too small says what to change', async ({
  app,
}) => {
  await app.make('Sky');
  await app.tap('Large print', 'switch');
  await app.tap('Page setup');
  await app.tap('6×9 in', 'radio');
  const margins = app.control('Margins in mm', 'textbox');
  await margins.fill('31');
  await app.see('Margins must be from 5 to 30 mm');
  await margins.fill('30');
  await app.see(/reduce the margins to \d+ mm/);
  await margins.fill('10');
  await app.tap('Done');
  await app.choose('Grid');
  await expect(app.control('15×15', 'radio')).toBeChecked();
  await expect(app.control('25×25', 'radio')).toHaveCount(0);
});

test('PNG pages come as one ZIP, and an earlier export downloads again', async ({ app }) => {
  await app.make('Sky');
  await app.tap('Export');
  await app.tap('PNG', 'radio');
  await app.control('File name', 'textbox').fill('../a:b');
  const { name, path } = await app.download('Export PNG');
  const files = unzipSync(readFileSync(path));
  expect([name, ...Object.keys(files)]).toEqual(['a b.zip', 'a b-1.png', 'a b-2.png']);
  const image = PNG.sync.read(Buffer.from(files['a b-1.png']));
  expect([image.width, image.height]).toEqual([2550, 3300]);
  expect(inkShare(image)).toBeGreaterThan(0.03);
  expect(readFileSync((await app.download('Download a b.zip')).path).equals(readFileSync(path))).toBe(true);
});

test('answers can go in a file of their own, and Print hands the PDF to the browser', async ({
  app,
  page,
}) => {
  await app.make('Sky');
  await app.tap('Page setup');
  await app.tap('In a separate file', 'radio');
  await page.keyboard.press('Escape');
  await app.tap('Export');
  await app.tap('Export PDF');
  await app.see('Exported Sky.pdf and Sky-answers.pdf.');
  const answers = readPdf((await app.download('Download Sky-answers.pdf')).path);
  expect(answers.sizes).toHaveLength(1);
  expect(answers.text(1).replaceAll(' ', '')).toContain('ANSWERS');
  await app.tap('Print Sky.pdf');
  await expect(page.locator('iframe[title="Page to print"]')).toHaveAttribute('src', /^blob:/);
});

test('Home searches, and a duplicate outlives its original', async ({ app }) => {
  await app.make('Café');
  await app.save();
  await app.tap('Back');
  await app.tap('More for Café');
  await app.tap('Duplicate');
  await app.tap('Search');
  await app.control('Search projects', 'textbox').fill('cafe c');
  await expect(app.rows).toHaveText([/^Café copy/]);
  await app.tap('Close search');
  await app.tap('More for Café');
  await app.tap('Delete');
  await app.tap('Delete');
  await expect(app.rows).toHaveCount(1);
  await expect(app.rows.locator('img')).toHaveAttribute('src', /^blob:/);
  await app.rows.click();
  await app.see('10 of 10 words placed');
});
