import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readPdf } from '@puzzle-book/engine/export/testing/readPdf';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import { at, ROOT, run } from './testing/command';

const recipe = (...lines) =>
  writeFileSync(at('book.yaml'), ['title: T', 'author: A', 'page: 6x9', ...lines].join('\n'));

test.each([
  ['word-search', 8.5, 11, 120],
  ['sudoku', 6, 9, 190],
  ['coloring', 8.5, 8.5, 28],
])('the %s example passes preflight, and its cover fits its pages', (name, width, height, count) => {
  const { status, stderr } = run('book -o a.pdf --cover b.pdf', join(ROOT, `examples/books/${name}.yaml`));
  expect([status, stderr.match(/^(error|warning).*/gm)]).toEqual([0, null]);
  expect(readPdf(at('a.pdf')).sizes).toEqual(Array(count).fill([width * 72, height * 72]));
  const [[across, down]] = readPdf(at('b.pdf')).sizes;
  expect([across / 72, down / 72]).toEqual([
    expect.closeTo(2 * width + 0.25 + count * 0.002252, 3),
    height + 0.25,
  ]);
});

test('a book’s project prints the same pages again, and its front cover is a PNG at 300 dpi', () => {
  recipe('seed: 3', 'sections: [{ tool: maze, count: 30 }]');
  expect(
    ['book book.yaml -o a.pdf', 'book book.yaml -o a.json', 'export a.json -o b.pdf --front f.png'].map(
      (line) => run(line).status,
    ),
  ).toEqual([0, 0, 0]);
  expect(readPdf(at('b.pdf')).image(9, 40).data).toEqual(readPdf(at('a.pdf')).image(9, 40).data);
  expect(PNG.sync.read(readFileSync(at('f.png')))).toMatchObject({ width: 1800, height: 2700 });
});

test.each([
  ['too few pages', 'sections: [{ tool: maze, count: 2 }]', /KDP needs 24/],
  ['too many pages', 'sections: [{ tool: maze, count: 900, difficulty: easy }]', /828/],
  ['an unknown key', 'sectons: []', /line 4.*sectons.*sections/i],
  ['a missing file', 'sections: [{ tool: wordsearch, lists: gone.csv }]', /line 4.*gone\.csv/i],
  [
    'one bad list among 100',
    'sections: [{ tool: wordsearch, lists: lists.csv }]',
    /lists\.csv, line 151, list “T50”.*Letters only/,
  ],
])('a book with %s names the place, and leaves an older file whole', (_, line, message) => {
  const rows = Array.from({ length: 100 }, (_, at) =>
    ['Sun', 'Moon', at === 49 ? 'R2D2' : 'Star'].map((word) => `T${at + 1},${word}`),
  );
  writeFileSync(at('lists.csv'), ['Theme,Word', ...rows.flat()].join('\n'));
  writeFileSync(at('a.pdf'), 'older');
  recipe(line);
  expect(run('book book.yaml -o a.pdf --cover b.pdf')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(message),
  });
  expect([readFileSync(at('a.pdf'), 'utf8'), readdirSync(at()).length]).toEqual(['older', 3]);
});
