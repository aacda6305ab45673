// Many lists from one table, for a book.
import { HEADINGS, isShort, listOfRows, trimmed, filled, type ListEntry } from './readList';
import type { Table, TableRow } from './table';

export interface NamedList {
  title: string;
  entries: ListEntry[];
}

export interface NamedLists {
  lists: NamedList[];
  notes: string[];
}

const THEME = /^(themes?|category|topic|title|puzzle|list)( (name|title))?$/i;
const NUMBERED_WORD = /^word ?\d+$/i;
const MOST_TITLE_ROWS = 4;
/** A title and three words. */
const SHORTEST_GROUP = 4;

const itemsOf = (cell: string) => cell.split(/[,;]/).map((item) => item.trim());

/** Each row names its list. A row that leaves the name out, as under a merged cell, belongs to the one above. */
function readLong(
  header: TableRow,
  body: TableRow[],
  theme: number,
  table: Table,
  title: string,
): NamedLists {
  const without = ({ line, cells }: TableRow) => ({ line, cells: cells.filter((_, at) => at !== theme) });
  const groups = new Map<string, { title: string; rows: TableRow[] }>();
  for (const row of body) {
    title = row.cells[theme] || title;
    const group = groups.get(title.toLowerCase()) ?? { title, rows: [] };
    groups.set(title.toLowerCase(), group);
    if (filled(without(row)).length > 0) group.rows.push(without(row));
  }
  const isWordsAcross = header.cells.some((cell) => NUMBERED_WORD.test(cell));
  const notes = new Set<string>();
  const lists = [...groups.values()].map(({ title: name, rows }) => {
    if (isWordsAcross || rows.length === 0)
      return { title: name, entries: rows.flatMap((row) => asEntries(row, filled(row))) };
    const list = listOfRows([without(header), ...rows], table);
    for (const note of list.notes) notes.add(note);
    return { title: name, entries: list.entries };
  });
  return { lists, notes: [...notes] };
}

const asEntries = ({ line }: TableRow, words: string[]): ListEntry[] =>
  words.filter(Boolean).map((word) => ({ word, clue: '', line }));

/** Each column is a list, under its name. A column headed “Clue” belongs to the list on its left. */
function readWide([header, ...body]: TableRow[]): NamedList[] {
  const isClues = (column: number) => column > 0 && HEADINGS.clue.test(header.cells[column] ?? '');
  const width = Math.max(...[header, ...body].map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, column) => column)
    .filter((column) => !isClues(column))
    .map((column) => ({
      title: header.cells[column] ?? '',
      entries: body
        .filter(({ cells }) => cells[column])
        .map(({ line, cells }) => ({
          word: cells[column],
          clue: (isClues(column + 1) && cells[column + 1]) || '',
          line,
        })),
    }));
}

function isWide([header, ...body]: TableRow[]): boolean {
  const names = filled(header).filter((cell) => !HEADINGS.clue.test(cell));
  if (body.length === 0 || names.length < 2 || names.some((cell) => HEADINGS.word.test(cell))) return false;
  const cells = body.flatMap((row) =>
    row.cells.filter((_, at) => !HEADINGS.clue.test(header.cells[at] ?? '')),
  );
  // Two columns of which the second holds sentences are words and their clues.
  return cells.filter(isShort).length >= 0.95 * cells.length;
}

/** Groups with a blank line between them, each under a line of its own that names it. */
function titledGroups(rows: TableRow[]): TableRow[][] | null {
  const starts = rows.flatMap((row, at) => (at === 0 || row.line > rows[at - 1].line + 1 ? [at] : []));
  const groups = starts.map((start, at) => rows.slice(start, starts[at + 1]));
  const isTitled = (group: TableRow[]) =>
    filled(group[0]).length === 1 && group.flatMap(filled).flatMap(itemsOf).length >= SHORTEST_GROUP;
  return groups.length > 1 && groups.every(isTitled) ? groups : null;
}

/** A table that holds only one list goes by `title`. */
export function listsOfTable(table: Table, title: string): NamedLists {
  const rows = trimmed(table);
  const first = Math.max(
    0,
    rows.slice(0, MOST_TITLE_ROWS + 1).findIndex((row) => filled(row).length > 1),
  );
  const [header, ...body] = rows.slice(first);
  const skipped = rows.slice(0, first).map((row) => `Passed over the title “${filled(row)[0]}”.`);
  const theme = header?.cells.findIndex((cell) => THEME.test(cell)) ?? -1;
  if (theme >= 0 && header.cells.some((cell) => HEADINGS.word.test(cell) || NUMBERED_WORD.test(cell))) {
    const { lists, notes } = readLong(header, body, theme, table, title);
    return {
      lists,
      notes: [...skipped, ...notes.filter((note) => !/^Passed over the header “[^”]*”\.$/.test(note))],
    };
  }
  const groups = titledGroups(rows);
  if (groups) {
    const read = groups.map(([name, ...rest]) => ({
      title: filled(name)[0].replace(/^#+ */, ''),
      ...listOfRows(rest, table),
    }));
    return {
      lists: read.map(({ title: name, entries }) => ({ title: name, entries })),
      notes: ['The first line of each group was read as its title.', ...read.flatMap(({ notes }) => notes)],
    };
  }
  const isTitledRow = ({ cells }: TableRow) =>
    cells.length === 2 && itemsOf(cells[1]).length >= SHORTEST_GROUP - 1 && itemsOf(cells[1]).every(isShort);
  if (rows.length > 0 && rows.every(isTitledRow)) {
    const lists = rows.map((row) => ({
      title: row.cells[0],
      entries: asEntries(row, itemsOf(row.cells[1])),
    }));
    return { lists, notes: ['Each line was read as a title and its words.'] };
  }
  if (header && !table.pairs && isWide([header, ...body])) {
    return {
      lists: readWide([header, ...body]),
      notes: [...skipped, 'Each column was read as a list, under its first cell.'],
    };
  }
  const { entries, notes } = listOfRows(rows, table);
  return { lists: entries.length > 0 ? [{ title, entries }] : [], notes };
}
