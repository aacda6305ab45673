import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import lists from '../../bench/data/wordsearch-lists.json';
import { runOn } from '../vm.js';

const onBoth = (path, name, ...args) =>
  Promise.all(['node', 'hermes'].map((vm) => runOn(vm, new URL(path, import.meta.url), name, ...args)));

const FOREIGN = [
  { size: 10, words: ['Größe', 'Übung', 'Straße'], language: 'de', keepAccents: false },
  { size: 10, words: ['Niño', 'Año', 'Águila'], language: 'es', keepAccents: false },
  { size: 12, words: ['Café', 'чайка', 'θάλασσα'] },
];

test.concurrent('Hermes makes the same word searches as Node from the same seeds', async () => {
  const [node, hermes] = await onBoth('../../bench/workloads/wordsearch.js', 'makeEach', [
    ...lists,
    ...FOREIGN,
  ]);
  expect(node).toHaveLength(20);
  expect(hermes).toEqual(node);
});

test.concurrent('Hermes makes the same crosswords as Node from the same seeds', async () => {
  const [node, hermes] = await onBoth('../../bench/workloads/crossword.js', 'makeEach', [
    { words: lists[0].words.slice(0, 34), size: 13 },
    { words: lists[0].words.slice(0, 10), size: 'auto', versions: 2 },
    ...FOREIGN.slice(0, 2),
  ]);
  expect(node[0].layout.length).toBeGreaterThan(15);
  expect(hermes).toEqual(node);
});

test.concurrent('Hermes makes the same sudoku as Node from the same seeds', async () => {
  const batches = ['sudoku9', 'sudoku6', 'sudoku4'].map((kind) => ({ kind, difficulty: 'mixed', count: 8 }));
  const [node, hermes] = await onBoth('../../bench/workloads/sudoku.js', 'makeEach', batches);
  expect(node.flat()).toHaveLength(24);
  expect(hermes).toEqual(node);
});

test.concurrent('Hermes finds about as many lines in a picture as Node, in each style', async () => {
  const [node, hermes] = await onBoth('../../bench/workloads/coloring.js', 'convertShapes');
  expect(Math.min(...node)).toBeGreaterThan(10);
  // Their sines and exponentials may differ in the last digit.
  node.forEach((size, at) => expect(hermes[at] / size).toBeCloseTo(1, 1));
});

test.concurrent('Hermes writes a PDF of the same pages', async () => {
  const puzzles = await runOn(
    'node',
    new URL('../../bench/workloads/wordsearch.js', import.meta.url),
    'makeEach',
    [lists[0], FOREIGN[1]],
  );
  const [node, hermes] = await onBoth('../../bench/workloads/pdf.js', 'printAll', puzzles, true);
  expect([node.pages, hermes.pages]).toEqual([4, 4]);
  // They compress with different libraries.
  expect(hermes.bytes / node.bytes).toBeCloseTo(1, 1);
});

test.concurrent('Hermes reads list files as Node does', async () => {
  const files = ['excel-windows.csv', 'excel-unicode.txt', 'bullets-colons.txt', 'list.xlsx'].map((name) => ({
    name,
    bytes: [...readFileSync(new URL(`../../packages/engine/src/words/fixtures/${name}`, import.meta.url))],
  }));
  const [node, hermes] = await onBoth('../../bench/workloads/reading.js', 'readEach', files);
  expect(node.map(({ entries }) => entries.length)).toEqual([5, 5, 5, 2]);
  expect(hermes).toEqual(node);
});

test.concurrent('Hermes makes the same mazes, scrambles, cryptograms and fill-ins as Node', async () => {
  const [node, hermes] = await onBoth('../../bench/workloads/extras.js', 'makeSome');
  expect(node.flat()).toHaveLength(12);
  expect(hermes).toEqual(node);
});
