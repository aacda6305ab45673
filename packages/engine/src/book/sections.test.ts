import { expect, test } from 'vitest';
import { Cancelled } from '../core/errors';
import { finish } from '../core/job';
import { encodeRecord } from '../library/format';
import { decodeProject, newProject } from '../library/project';
import { makePuzzle } from '../tools/make';
import { TOOLS } from '../tools/registry';
import { sudokuTool } from '../tools/sudoku/tool';
import { wordSearchTool } from '../tools/wordsearch/tool';
import { PACKS } from '../words/packs/all';
import { BOOK_DEFAULTS, bookKind } from './book';
import { fillBook, waitingCount, withMade } from './pieces';
import {
  intakeOf,
  withCopies,
  withCount,
  withPieceRedone,
  withSection,
  withSectionSettings,
} from './sections';
import { HEAD, made, proved, read, sudokuBook } from './testing/books';

const payloadsOf = ({ sections }) => sections.flatMap(({ pieces }) => pieces.map(({ payload }) => payload));
const changedIn = (before, after) =>
  payloadsOf(after).flatMap((payload, at) => (payload === payloadsOf(before)[at] ? [] : [at]));
const stored = (book) =>
  decodeProject(encodeRecord(newProject(bookKind, 'id', '2027-01-01T00:00:00.000Z', book))).payload;

test('regenerating one puzzle leaves the others as they are', async () => {
  const { book } = await sudokuBook(5);
  const redone = finish(fillBook(withPieceRedone(book, { section: 0, at: 2 })));
  expect(changedIn(book, redone)).toEqual([2]);
  expect(payloadsOf(redone)[2].puzzles).not.toEqual(payloadsOf(book)[2].puzzles);
});

test('a larger count adds puzzles, and a layout setting makes none again', async () => {
  const { book } = await sudokuBook(5);
  expect(changedIn(book, withSection(book, withCount(book.sections[0], 7)))).toEqual([5, 6]);
  expect(waitingCount(withSection(book, withSectionSettings(book.sections[0], { perPage: 4 })))).toBe(0);
  expect(waitingCount(withSection(book, withSectionSettings(book.sections[0], { difficulty: 'hard' })))).toBe(
    5,
  );
});

test('a mixed section rises through the levels in equal shares', async () => {
  const book = await read(`${HEAD}sections:\n  - { tool: sudoku, difficulty: mixed, count: 8 }`);
  expect(
    payloadsOf(book)
      .map(({ difficulty }) => difficulty[1])
      .join(''),
  ).toBe('aaeeaaxx');
});

test('a smaller grid draws from each pack the words that fit it', async () => {
  const { book } = await made(
    `${HEAD}printer: home\nsections:\n  - { tool: wordsearch, packs: [Dinosaurs, herbs] }`,
  );
  const smaller = proved(withSection(book, withSectionSettings(book.sections[0], { gridSize: 10 }, PACKS)));
  expect(payloadsOf(smaller.book).map(({ words, grid }) => [words.length, grid.length])).toEqual([
    [8, 10],
    [8, 10],
  ]);
  expect(smaller.findings).toEqual([]);
});

test('no puzzle repeats, even where two sections share a seed', async () => {
  const section = '  - { tool: sudoku, kind: sudoku4, count: 30, seed: 5 }\n';
  const { book } = await made(`${HEAD}sections:\n${section}${section}`);
  expect(new Set(payloadsOf(book).map(({ puzzles }) => String(puzzles[0].givens))).size).toBe(60);
});

test('a book that is stopped, stored and taken up again ends the same as an unbroken run', async () => {
  const recipe = `${HEAD}sections:\n  - { tool: sudoku, count: 9 }`;
  const started = await read(recipe);
  let count = 0;
  const stopAtFour = () => {
    if (++count === 4) throw new Cancelled();
  };
  expect(() => finish(fillBook(started, {}, stopAtFour))).toThrow(Cancelled);
  const reopened = stored(withMade(started));
  expect(waitingCount(reopened)).toBe(5);
  expect(finish(fillBook(reopened))).toEqual((await made(recipe)).book);
});

test('a list that cannot be made costs only its own page', async () => {
  const lists = 'Theme,Word,Clue\nA,cat,pet\nA,tar,goo\nB,cat,pet\nB,dog,hound\nC,owl,bird\nC,low,deep';
  const { pieces } = await made(`${HEAD}sections:\n  - { tool: crossword, lists: a }`, { a: lists });
  expect(pieces.map(({ state }) => state.fault)).toEqual([
    undefined,
    expect.stringMatching(/could not be linked/),
    undefined,
  ]);
});

test('copies of projects keep their puzzles, one piece for each', () => {
  const sudoku = finish(makePuzzle(sudokuTool, { ...sudokuTool.defaults, count: 3, perPage: 2 }));
  const versions = finish(
    makePuzzle(wordSearchTool, { ...wordSearchTool.defaults, ...wordSearchTool.example, versions: 2 }),
  );
  const book = withCopies(BOOK_DEFAULTS, [
    { tool: 'number', payload: sudoku },
    { tool: 'wordsearch', payload: versions },
  ]);
  expect(waitingCount(book)).toBe(0);
  expect(book.sections[0].template.perPage).toBe(2);
  expect(payloadsOf(book).map((payload) => payload.puzzles?.[0] ?? payload.grid)).toEqual([
    ...sudoku.puzzles,
    versions.grid,
    versions.otherVersions[0].grid,
  ]);
});

test.each(TOOLS.filter((tool) => intakeOf(tool) !== 'photos'))('$name has a place in books', async (tool) => {
  const input = {
    lists: 'packs: [baking, herbs]',
    count: 'count: 2',
    lines: 'sentences: [A stitch in time saves nine., Many hands make light work.]',
  };
  const { findings, pieces, book } = await made(
    `${HEAD}printer: home\nsections:\n  - { tool: ${tool.keyword}, ${input[intakeOf(tool)]} }`,
  );
  expect(findings.filter(({ severity }) => severity === 'error')).toEqual([]);
  expect(pieces.map(({ page, answerPage }) => answerPage > page)).toEqual([true, true]);
  expect(stored(book)).toEqual(book);
});

test('a book with a section of a newer release’s tool is kept as too new', async () => {
  const { book } = await sudokuBook(1);
  expect(() => stored({ ...book, sections: [{ ...book.sections[0], tool: 'kakuro' }] })).toThrow(
    'newer version',
  );
});
