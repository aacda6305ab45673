import { writeFileSync } from 'node:fs';
import { readPdf } from '@puzzle-book/engine/export/testing/readPdf';
import { expect, test } from 'vitest';
import { at, run } from './testing/command';

test('packs are found by a word, and one prints as a list that the word puzzles read', () => {
  expect(run('packs giraffe').stdout).toMatch(/^safari +animals +children$/m);
  expect(run('packs zzzz')).toMatchObject({ status: 1, stderr: expect.stringContaining('No pack matches') });
  writeFileSync(at('list.txt'), run('packs safari').stdout);
  for (const tool of ['scramble', 'fillin', 'crossword']) {
    expect(run(`${tool} list.txt --seed 1 -o a.pdf`).status).toBe(0);
    const pdf = readPdf(at('a.pdf'));
    expect(pdf.sizes.map((_, page) => pdf.text(page + 1)).join()).toMatch(/giraffe|tallest animal/i);
  }
});

test('a batch of round mazes has its answers after it', () => {
  expect(run('maze --shape round --difficulty hard --count 3 -o a.pdf').status).toBe(0);
  expect(readPdf(at('a.pdf')).text(4)).toMatch(/A ?n ?s ?w ?e ?r/i);
});

test('a cryptogram shows its sentence only in the answer', () => {
  writeFileSync(at('sayings.txt'), 'Many hands make light work.\r\n');
  expect(run('cryptogram sayings.txt -o a.pdf').status).toBe(0);
  const pdf = readPdf(at('a.pdf'));
  expect([1, 2].map((page) => /hands/i.test(pdf.text(page).replaceAll(' ', '')))).toEqual([false, true]);
});

test('a shaped word search prints its hidden message in the answer', () => {
  writeFileSync(at('list.txt'), 'Rose\nHeart\nCupid\nArrow');
  expect(run('wordsearch list.txt --shape heart -o a.pdf --message', 'Be mine').status).toBe(0);
  expect(readPdf(at('a.pdf')).text(2)).toMatch(/Be mine/i);
});
