import { expect } from '@playwright/test';
import { drive, TEN_WORDS, test } from './app.js';

test('a saved puzzle reopens with the same grid, and Backwards still off', async ({ app, page }) => {
  await app.make('Sky');
  await page.keyboard.press('Control+s');
  await app.see(/^Saved$/);
  const picture = () => page.locator('canvas').evaluate((canvas) => canvas.toDataURL());
  const before = await picture();
  await expect.poll(() => app.records('drafts')).toEqual([]);
  await page.reload();
  await app.choose('Grid');
  await expect(app.control('Backwards', 'checkbox')).not.toBeChecked();
  await expect.poll(picture).toBe(before);
});

test('unsaved work survives a reload and a kill, down to a half-typed word', async ({
  app,
  page,
  context,
}) => {
  await app.make('Sky');
  await app.tap('Words', 'tab');
  await app.box.fill('Plu');
  await expect.poll(() => app.records('drafts')).toMatchObject([{ typed: 'Plu' }]);
  await page.reload();
  await expect(app.box).toHaveValue('Plu');
  await page.close();
  const again = drive(await context.newPage());
  await again.page.goto('/');
  await again.see(/^SkyUnsaved · /);
  await again.tap('Continue');
  await again.see('10 of 10 words placed');
});

test('leaving with changes asks, also by the browser’s Back button', async ({ app, page }) => {
  await app.make('Sky');
  await page.goBack();
  await app.tap('Stay');
  await expect(page).toHaveURL(/project=/);
  await app.tap('Back');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await app.rows.click();
  await app.setTitle('Mistake');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.rows).toHaveText([/^Sky/]);
  expect(await app.records('drafts')).toEqual([]);
});

test('two tabs never overwrite each other in silence', async ({ app, page, context }) => {
  await app.make('Sky');
  await app.save();
  await expect.poll(() => app.records('drafts')).toEqual([]);
  const other = drive(await context.newPage());
  await other.page.goto(page.url());
  await other.setTitle('Theirs');
  await other.save();
  await page.bringToFront();
  await app.setTitle('Mine');
  await app.tap('Save');
  await app.see('There is a newer save');
  await app.tap('Keep both');
  await app.see(/^Saved$/);
  await app.tap('Back');
  await expect(app.rows).toHaveText([/^Mine copy/, /^Theirs/]);
});

test('a full disk gives a message and keeps the work, and Retry works once there is room', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await app.make('Sky');
  await app.see('Your changes are only in memory');
  await app.tap('Save');
  await app.see(/^There is not enough free space/);
  await app.tap('Export');
  await app.tap('Export PDF');
  await expect(app.control('Retry')).toBeVisible();
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  expect((await app.download('Retry')).name).toBe('Sky.pdf');
  expect(await app.records('projects')).toMatchObject([{ name: 'Sky' }]);
});

test('a cancelled export leaves nothing behind', async ({ app, page }) => {
  await app.make('Sky');
  await app.tap('Export');
  await app.tap('PNG', 'radio');
  // Pressed the moment that it shows, which a slow machine could otherwise miss.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => document.querySelector('[aria-label="Cancel"]')?.click());
    observer.observe(document.body, { childList: true, subtree: true });
  });
  await app.tap('Export PNG');
  await expect.poll(() => app.records('projects')).toHaveLength(1);
  await app.tap('PDF', 'radio');
  await page.evaluate(() => navigator.locks.request('puzzle-book-creator', () => {}));
  await expect(app.control('Export PDF')).toBeVisible();
  expect((await app.stored()).filter(({ path }) => path.startsWith('export'))).toEqual([]);
});

test('an address of a project that is not here says so', async ({ app, page }) => {
  await page.goto('/?project=gone');
  await app.see('It is not on this device');
  await app.tap('Back');
  await app.see('No projects yet');
});

test('a reload in the middle of a save or an export loses nothing', async ({ app, page }) => {
  const reloadOnPress = (name) =>
    Promise.all([
      page.waitForEvent('load'),
      app.control(name).evaluate((button) => {
        button.click();
        setTimeout(() => location.reload(), 5);
      }),
    ]);
  await app.make('Sky');
  await expect.poll(async () => (await app.records('drafts'))[0]?.project.payload.grid).toBeTruthy();
  const [{ project }] = await app.records('drafts');
  await reloadOnPress('Save');
  await app.tap('Export');
  await app.tap('PNG', 'radio');
  await reloadOnPress('Export PNG');
  await app.tap('Export');
  expect((await app.download('Export PDF')).name).toBe('Sky.pdf');
  expect(await app.records('projects')).toMatchObject([{ payload: project.payload }]);
});

test('a damaged record is named and kept, and the others open', async ({ app, page }) => {
  await app.make('Sky');
  await app.save();
  await page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await done(indexedDB.open('puzzle-book-creator')))
      .transaction('pieces', 'readwrite')
      .objectStore('pieces');
    for (const folder of ['projects', 'drafts'])
      await done(
        store.put(new TextEncoder().encode('{"formatVersion":2,"id":'), [`${folder}/torn.1.json`, 0]),
      );
  });
  await page.goto('/');
  await app.see(/^A project cannot be opened.*damaged/);
  await app.see(/^Some unsaved work cannot be opened/);
  await app.tap(/^Open Sky/);
  await app.see('10 of 10 words placed');
  expect((await app.stored()).map(({ path }) => path)).toContain('projects/torn.1.json');
});

test('a double tap on Generate, Save or Delete acts once', async ({ app }) => {
  for (const title of ['One', 'Two']) {
    await app.start();
    await app.box.fill(TEN_WORDS.join('\n'));
    await app.setTitle(title);
    await app.control('Generate').dblclick();
    await app.see('10 of 10 words placed');
    await app.control('Save').dblclick();
    await app.see(/^Saved$/);
  }
  await app.tap('Back');
  await expect(app.rows).toHaveCount(2);
  await app.tap(/^More.*Two/);
  await app.tap('Delete');
  await app.see(/^Delete “Two”/);
  await app.control('Delete').dblclick();
  await expect(app.rows).toHaveText([/^One/]);
  expect(await app.records('projects')).toMatchObject([{ name: 'One' }]);
});

test('Back in the middle of a job keeps what is made, and the job goes on from there', async ({
  app,
  page,
}) => {
  await app.startBook('Graded sudoku');
  await expect(app.control('Cancel')).toBeVisible();
  await app.tap('Back');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await app.tap(/^Open Test Book/);
  await expect(app.control('Export')).toBeVisible({ timeout: 60_000 });
  await app.see('Page 1 of 190');
});
