// From rows of cells to words and clues. A faulty word is returned as typed, for the user to mend.
import { UserError } from '../core/errors';
import { tidyText, type Entry } from './entries';
import { readTable, type Table, type TableRow } from './table';

export interface ListEntry extends Entry {
  line: number;
}

export interface WordList {
  entries: ListEntry[];
  /** Sentences on what was passed over, in case it was a word. */
  notes: string[];
}

const MOST_ROWS = 20_000;
const MOST_COLUMNS = 1_000;

export const HEADINGS = {
  word: /^(words?|answers?|terms?|vocabulary)$/i,
  clue: /^(clues?|definitions?|hints?|meanings?|questions?)$/i,
  theme: /^(themes?|category|topic)$/i,
};
const MOST_TITLE_ROWS = 4;
const MOST_WORDS_IN_A_TERM = 3;

export const filled = ({ cells }: TableRow) => cells.filter(Boolean);
export const isShort = (cell: string) => cell.split(' ').length <= MOST_WORDS_IN_A_TERM;
const unquoted = (cell: string) => cell.replace(/^["“]([^"“”]*)["”]$/, '$1');

/** Without empty rows, empty columns and a column of row numbers. */
export function trimmed(table: Table): TableRow[] {
  const rows = table.rows
    .map(({ line, cells }) => ({ line, cells: cells.map((cell) => unquoted(tidyText(cell))) }))
    .filter((row) => row.cells.some(Boolean));
  if (rows.length > MOST_ROWS || rows.some(({ cells }) => cells.length > MOST_COLUMNS)) {
    throw new UserError(
      `A list may have up to ${MOST_ROWS} lines, and ${MOST_COLUMNS} words on a line. Split it.`,
    );
  }
  const used = new Set(rows.flatMap(({ cells }) => cells.flatMap((cell, at) => (cell ? [at] : []))));
  const first = Math.min(...used);
  if (rows.length > 1 && used.size > 1 && rows.every(({ cells }) => /^\d+\.?$/.test(cells[first])))
    used.delete(first);
  return rows.map(({ line, cells }) => ({ line, cells: cells.filter((_, at) => used.has(at)) }));
}

function findHeader(rows: TableRow[]): number {
  for (const [at, row] of rows.slice(0, Math.min(MOST_TITLE_ROWS + 1, rows.length - 1)).entries()) {
    const cells = filled(row);
    const known = cells.filter((cell) => Object.values(HEADINGS).some((heading) => heading.test(cell)));
    const hasWords = cells.some((cell) => HEADINGS.word.test(cell));
    // In a single column, "Word" further down is more likely a word than a heading.
    if (hasWords && (known.length > 1 || (cells.length === 1 && at <= 1))) return at;
    if (cells.length > 1) break;
  }
  return -1;
}

const wordsOf = ({ line, cells }: TableRow): ListEntry[] =>
  cells
    .flatMap((cell) => cell.split(/[,;]/))
    .map((word) => ({ word: word.trim(), clue: '', line }))
    .filter(({ word }) => word);

/** Typed by hand, a clue's commas have no quotes round them, so its pieces come as cells. */
function pairsOf(
  rows: TableRow[],
  columns: { word: number; clue: number; last: number },
  table: Table,
): WordList {
  const list: WordList = { entries: [], notes: [] };
  for (const row of rows) {
    const { line, cells } = row;
    const rejoin = table.looseDelimiter && columns.clue === columns.last;
    const clue = rejoin
      ? cells.slice(columns.clue).filter(Boolean).join(`${table.looseDelimiter} `)
      : (cells[columns.clue] ?? '');
    const word = cells[columns.word];
    if (!word) list.notes.push(`Line ${line} has no word, so “${filled(row).join(', ')}” was passed over.`);
    else list.entries.push(...(clue ? [{ word, clue, line }] : wordsOf({ line, cells: [word] })));
  }
  return list;
}

function readUnderHeader(rows: TableRow[], at: number, table: Table): WordList {
  const { cells } = rows[at];
  const body = rows.slice(at + 1);
  const [word, clue, theme] = Object.values(HEADINGS).map((heading) =>
    cells.findIndex((cell) => heading.test(cell)),
  );
  const themes = new Set(body.map((row) => row.cells[theme]).filter(Boolean));
  if (themes.size > 1) {
    throw new UserError(
      `The “${cells[theme]}” column names ${themes.size} lists, and a puzzle takes one. Keep the rows of one, or make a book.`,
    );
  }
  const skipped = [
    ...rows.slice(0, at).map((row) => `the title “${filled(row)[0]}”`),
    `the header “${filled(rows[at]).join(', ')}”`,
    ...cells
      .filter((cell, column) => cell && column !== word && column !== clue)
      .map((cell) => `the column “${cell}”`),
  ];
  const { entries, notes } =
    filled(rows[at]).length === 1
      ? readBare(body, table)
      : pairsOf(body, { word, clue, last: cells.length - 1 }, table);
  return { entries, notes: [`Passed over ${skipped.join(' and ')}.`, ...notes] };
}

function readBare(rows: TableRow[], table: Table): WordList {
  const counts = rows.map((row) => filled(row).length);
  const allShort = rows.every(({ cells }) => cells.every(isShort));
  const wide = counts.some((cells) => cells > 2);
  const loose = table.looseDelimiter !== '' && (rows.length === 1 || counts.includes(1));
  if (!counts.some((cells) => cells > 1) || (wide && rows.length === 1) || (allShort && (wide || loose))) {
    return { entries: rows.flatMap(wordsOf), notes: [] };
  }
  const shortIn = (column: number) =>
    rows.filter(({ cells }) => cells[column] && isShort(cells[column])).length;
  const clueFirst = shortIn(1) === rows.length && shortIn(0) < rows.length;
  const list = pairsOf(
    rows,
    clueFirst ? { word: 1, clue: 0, last: 1 } : { word: 0, clue: 1, last: 1 },
    table,
  );
  if (allShort) list.notes.push('The second word of each line was read as its clue.');
  if (wide && !table.looseDelimiter) list.notes.push('Passed over the columns after the second.');
  return list;
}

/** With no header, a title is told by standing alone, with a blank line under it, above rows that are all pairs. */
function countTitles(rows: TableRow[]): number {
  const first = rows.findIndex((row) => filled(row).length > 1);
  const apart = first > 0 && first <= MOST_TITLE_ROWS && rows[first].line > rows[first - 1].line + 1;
  return apart && rows.length > first + 1 && rows.slice(first).every((row) => filled(row).length === 2)
    ? first
    : 0;
}

export function listOfRows(rows: TableRow[], table: Table): WordList {
  const header = findHeader(rows);
  if (header >= 0) return readUnderHeader(rows, header, table);
  const titles = rows.slice(0, countTitles(rows));
  const { entries, notes } = readBare(rows.slice(titles.length), table);
  return { entries, notes: [...titles.map((row) => `Passed over the title “${filled(row)[0]}”.`), ...notes] };
}

export const listOfTable = (table: Table): WordList => listOfRows(trimmed(table), table);

export const readList = (text: string): WordList => listOfTable(readTable(text));
