import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { detect } from 'jschardet';
import readSheets, { type Sheet } from 'read-excel-file/universal';
import { UserError } from '../core/errors';
import { titleFrom } from './entries';
import { listOfTable, type WordList } from './readList';
import { listsOfTable, type NamedLists } from './readLists';
import { readTable, type Table, type TableRow } from './table';

const LARGEST_FILE_MB = 4;
const LARGEST_UNPACKED_MB = 40;

const NOT_A_LIST = 'This file is not a list. Use a .txt, .csv, .tsv or .xlsx file, or paste its text.';

const MOST_CELLS = 2_000_000;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]{0,99}?\br=["']([A-Z]{1,3})(\d+)["'][^<>/]{0,99}>/g;

/** The reader builds every cell up to the farthest one, so a single stray cell could take gigabytes. */
function refuseSprawl(parts: Record<string, Uint8Array>): void {
  let cells = 0;
  for (const part of Object.values(parts)) {
    let [rows, columns] = [0, 0];
    for (const [, letters, row] of strFromU8(part).matchAll(FILLED_CELL)) {
      rows = Math.max(rows, Number(row));
      columns = Math.max(
        columns,
        [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0),
      );
      if (cells + rows * columns > MOST_CELLS) {
        throw new UserError(
          `This workbook reaches as far as cell ${letters}${row}. Copy the list into a new one.`,
        );
      }
    }
    cells += rows * columns;
  }
}

async function readWorkbook(bytes: Uint8Array): Promise<{ name: string; table: Table }[]> {
  let unpacked = 0;
  let sheets: Sheet[];
  try {
    const parts = unzipSync(bytes, {
      filter({ originalSize }) {
        if ((unpacked += originalSize) <= LARGEST_UNPACKED_MB * 2 ** 20) return true;
        throw new UserError(
          `This workbook unpacks to over ${LARGEST_UNPACKED_MB} MB. Copy the list into a new one.`,
        );
      },
    });
    refuseSprawl(parts);
    // Stored, not compressed: to unpack a large sheet itself, the reader wants a Worker, which a phone lacks.
    sheets = await readSheets(new Uint8Array(zipSync(parts, { level: 0 })).buffer);
  } catch (error) {
    throw error instanceof UserError
      ? error
      : new UserError('This workbook cannot be read. Save it again as .xlsx or .csv.');
  }
  return sheets
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => {
      const rows = data.map((row, at) => ({ line: at + 1, cells: row.map((cell) => String(cell ?? '')) }));
      return { name: sheet, table: { rows, looseDelimiter: '' } };
    });
}

export interface FileOptions {
  name: string;
  encoding?: string;
}

/** The encoding that was used, and `null` for a workbook. */
export type Decoded<Content> = Content & { encoding: string | null };

function refuseOthers(bytes: Uint8Array, name: string): void {
  if (bytes.length > LARGEST_FILE_MB * 2 ** 20)
    throw new UserError(`A list may be up to ${LARGEST_FILE_MB} MB.`);
  if (/\.(pdf|rtf|docx?|xls|ods|odt|pages|numbers|json|html?)$/i.test(name)) throw new UserError(NOT_A_LIST);
}

export function readTextFile(bytes: Uint8Array, options: FileOptions): Decoded<{ text: string }> {
  refuseOthers(bytes, options.name);
  const label =
    options.encoding ?? detect(bytes, { detectEncodings: ['UTF-8', 'windows-1252'] }).encoding ?? 'utf-8';
  let text: string;
  try {
    text = legacyHookDecode(bytes, label);
  } catch {
    throw new UserError(`The encoding “${label}” is not supported. Use one such as utf-8 or windows-1250.`);
  }
  if (text.includes('\u0000')) throw new UserError(NOT_A_LIST);
  return { text, encoding: normalizeEncoding(label) };
}

async function readTables(bytes: Uint8Array, options: FileOptions, tableOf = readTable) {
  if (!/\.xlsx$/i.test(options.name)) {
    const { text, encoding } = readTextFile(bytes, options);
    return { sheets: [{ name: '', table: tableOf(text) }], encoding };
  }
  refuseOthers(bytes, options.name);
  return { sheets: await readWorkbook(bytes), encoding: null };
}

export async function readListFile(bytes: Uint8Array, options: FileOptions): Promise<Decoded<WordList>> {
  const { sheets, encoding } = await readTables(bytes, options);
  const [first, ...others] = sheets;
  const { entries, notes } = listOfTable(first?.table ?? readTable(''));
  return {
    entries,
    notes: [...notes, ...others.map(({ name }) => `Passed over the sheet “${name}”.`)],
    encoding,
  };
}

/** Every list of every sheet. One that has no name of its own takes its sheet's, or else the file's. */
export async function readListsFile(bytes: Uint8Array, options: FileOptions): Promise<Decoded<NamedLists>> {
  const { sheets, encoding } = await readTables(bytes, options);
  const read = sheets.map(({ name, table }) =>
    listsOfTable(table, sheets.length > 1 ? name : titleFrom(options.name)),
  );
  return {
    lists: read.flatMap(({ lists }) => lists),
    notes: [...new Set(read.flatMap(({ notes }) => notes))],
    encoding,
  };
}

/** The first sheet's cells. A text file is split by `split`. */
export async function readRowsFile(
  bytes: Uint8Array,
  options: FileOptions,
  split: (text: string) => TableRow[],
): Promise<Decoded<{ rows: TableRow[] }>> {
  const { sheets, encoding } = await readTables(bytes, options, (text) => ({
    rows: split(text),
    looseDelimiter: '',
  }));
  return { rows: sheets.at(0)?.table.rows ?? [], encoding };
}
