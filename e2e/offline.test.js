import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { expect, test } from '@playwright/test';
import sirv from 'sirv';
import { drive } from './app.js';

test.use({ serviceWorkers: 'allow' });

test('from a folder of a static host, the app installs, and works after one visit with the host gone', async ({
  page,
  context,
}) => {
  const files = sirv(fileURLToPath(new URL('../dist', import.meta.url)));
  const server = createServer(files).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const app = drive(page);
  await page.goto(`http://localhost:${server.address().port}/web/`);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
  server.close().closeAllConnections();

  await page.reload();
  await app.tap(/^Make a book: /);
  await app.tap(/^Classroom pack: /);
  await app.tap(/^Word Searches/);
  await app.pick(
    { name: 'Trees.txt', mimeType: 'text/plain', buffer: Buffer.from('Oak\nElm\nBirch') },
    'Import lists',
  );
  await app.tap('Add 1 list');
  await app.tap('Export');
  expect((await app.download('Export book')).name).toBe('Puzzle Pack.pdf');
  await page.reload();
  await app.see(/^Saved$/);
});
