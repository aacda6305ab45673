import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { readPdf } from '../packages/engine/src/export/testing/readPdf';
import { root } from '../scripts/lib.js';
import { drive } from './app.js';

test('installed from its package, away from the checkout, the command builds a book and serves the app', async ({
  page,
}, { parallelIndex }) => {
  const cwd = mkdtempSync(join(tmpdir(), 'puzzle-book-'));
  const run = (...line) => execFileSync(line[0], line.slice(1), { cwd, encoding: 'utf8', stdio: 'pipe' });
  const packed = run('npm', 'pack', root).trim().split('\n').at(-1);
  run('npm', 'install', '--global', '--offline', '--prefix', cwd, `./${packed}`);
  const command = join(cwd, 'bin/puzzle-book');
  run(command, 'book', join(root, 'examples/books/coloring.yaml'), '-o', 'a.pdf', '--front', 'a.png');
  expect(readPdf(join(cwd, 'a.pdf')).sizes.length).toBeGreaterThan(23);

  const port = String(4770 + parallelIndex);
  const server = spawn(command, ['serve', '--port', port], { cwd });
  try {
    await once(server.stderr, 'data');
    await page.goto(`http://localhost:${port}`);
    await drive(page).see('No projects yet');
  } finally {
    server.kill();
    rmSync(cwd, { recursive: true });
  }
});
