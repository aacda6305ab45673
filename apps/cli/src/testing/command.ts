// Runs the built command, in a new folder for each test.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach } from 'vitest';

export const ROOT = join(import.meta.dirname, '../../../..');
const COMMAND = join(ROOT, 'dist/puzzle-book.js');
let folder;
export const at = (name = '') => join(folder, name);
export const run = (line, ...more) =>
  spawnSync(process.execPath, [COMMAND, ...line.split(' '), ...more], { cwd: folder, encoding: 'utf8' });

beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'puzzle-book-'))));
afterEach(() => rmSync(folder, { recursive: true }));
