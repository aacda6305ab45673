import { UserError } from '../../core/errors';
import { finish } from '../../core/job';
import { fonts } from '../../page/testing/fonts';
import { readLines } from '../../words/readLines';
import { listsOfTable } from '../../words/readLists';
import { readTable } from '../../words/table';
import { fillBook } from '../pieces';
import { preflight, proofOf } from '../proof';
import { readRecipe } from '../recipe';

export const HEAD = 'title: Test Book\nauthor: A. Writer\npage: 8.5x11\n';

/** `files` holds each text file by its name. */
export function read(recipe, files = {}) {
  const textOf = (path) => {
    if (path in files) return files[path];
    throw new UserError(`${path}: no such file`);
  };
  const pantry = {
    lists: async (path) => listsOfTable(readTable(textOf(path)), path),
    lines: async (path) => readLines(textOf(path)),
    photos: async (path) => [{ sourceUri: path, sourceSize: textOf(path) }],
    project: async (path) => textOf(path),
    onNote: () => undefined,
  };
  return readRecipe(recipe, pantry, { seed: 1, year: 2027 });
}

export function proved(unmade) {
  const book = finish(fillBook(unmade));
  const proof = finish(proofOf(book, fonts));
  return { book, proof, ...proof, findings: finish(preflight(book, proof)) };
}

export const made = async (recipe, files) => proved(await read(recipe, files));

export const sudokuBook = (count, more = '', section = '') =>
  made(
    `${HEAD}${more}\nsections:\n  - { tool: sudoku, difficulty: easy, count: ${count}, perPage: 1${section} }`,
  );
