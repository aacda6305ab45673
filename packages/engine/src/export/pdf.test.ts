import { appendFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runJob } from '../core/job';
import { filled, rectangle } from '../page/shapes';
import { writePdf } from './pdf';
import { inkShare, readPdf } from './testing/readPdf';

test('a page that takes several streams is drawn whole, in the color that the first one set', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'puzzle-book-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'a.pdf');
  const tiles = Array.from({ length: 10_000 }, (_, at) =>
    filled(rectangle(at % 100, Math.floor(at / 100), 1, 1), '#ffffff'),
  );
  const page = { width: 200, height: 100, draw: () => [filled(rectangle(0, 0, 200, 100)), ...tiles] };
  await runJob(
    writePdf([page], (bytes) => appendFileSync(path, bytes)),
    { scheduler: { now: () => 0, rest: async () => undefined } },
  );
  expect(readFileSync(path, 'latin1')).toMatch(/\/Contents \[(\d+ 0 R ?){3,}\]/);
  expect(inkShare(readPdf(path).image(1, 72))).toBeCloseTo(0.5, 1.5);
});
