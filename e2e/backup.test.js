import { expect } from '@playwright/test';
import { readPdf } from '../packages/engine/src/export/testing/readPdf';
import { drive, test, TOOL_NAMES } from './app.js';

async function exported(app) {
  await app.tap('Export');
  const pdf = readPdf((await app.download(/^Export (PDF|book)$/)).path);
  return pdf.sizes.map((_, at) => pdf.image(at + 1, 25).data.toString('base64'));
}

// The fixture also sees that nothing is asked of any other address.
test('every tool is used, and its backup exports the same pages in another browser', async ({
  app,
  page,
  browser,
}, { project }) => {
  test.skip(project.name === 'phone', 'The window’s size makes no difference.');
  test.setTimeout(300_000);
  const pages = [];
  await app.startBook('Classroom pack');
  pages.unshift(await exported(app));
  for (const tool of TOOL_NAMES) {
    await app.tryExample(tool);
    pages.unshift(await exported(app));
  }
  await page.goto('/');
  await app.tap('Settings');
  const { path } = await app.download('Back up everything');

  const other = drive(await (await browser.newContext()).newPage());
  await other.page.goto('/');
  await other.tap('Settings');
  await other.pick(path, 'Restore a backup');
  await other.see('Restored 10 items.');
  for (const [at, expected] of pages.entries()) {
    await other.page.goto('/');
    await other.rows.nth(at).click();
    expect(await exported(other), `row ${at}`).toEqual(expected);
  }
});

test('after a week Home asks for a backup, until one is made', async ({ app, page }) => {
  await app.make('Planets');
  await app.save();
  await app.tap('Back');
  await expect(app.rows).toHaveCount(1);
  await expect(app.control('Back up now')).toHaveCount(0);
  await page.clock.setFixedTime(Date.now() + 8 * 24 * 3600 * 1000);
  await page.reload();
  expect((await app.download('Back up now')).name).toMatch(/backup [\d-]+\.zip$/);
  await expect(app.control('Back up now')).toHaveCount(0);
});

test('one project is backed up from its menu, and a file that is no backup is refused', async ({ app }) => {
  await app.make('Planets');
  await app.save();
  await app.tap('Back');
  await app.tap('More for Planets');
  const { path } = await app.download('Back up');
  await app.page.goto('/?screen=Settings');
  await app.pick(
    { name: 'a.zip', mimeType: 'application/zip', buffer: Buffer.from('not a zip') },
    'Restore a backup',
  );
  await app.see('not a whole ZIP file');
  await app.pick(path, 'Restore a backup');
  await app.see('1 item is the same or newer here');
});
