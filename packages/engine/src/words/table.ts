// From text to rows of cells.
import Papa from 'papaparse';
import { UserError } from '../core/errors';

export interface TableRow {
  /** Counted from 1. */
  line: number;
  cells: string[];
}

export interface Table {
  rows: TableRow[];
  /** What the cells were split at, if it may also stand inside a clue. '' for real columns. */
  looseDelimiter: string;
  /** The lines are “word – clue”. */
  pairs?: boolean;
}

const MOST_CHARACTERS = 2_000_000;
const LIST_MARKER = /^[ \u00a0]*(?:\(?\d{1,4}[.)]\s*(?=\D)|[•◦▪●·‣\uf0b7]\s*|[*\-–—]\s+)/;
/** Code fences and bold marks, which come along when a list is copied from a chat. */
const MARKDOWN = /^```\w*$|\*\*/g;
const WORD_CLUE_SEPARATOR = /\s-{1,2}\s|[–—:=]/;
const QUOTED = /"[^"]*"/g;

const count = (lines: string[], test: (line: string) => boolean) => lines.filter(test).length;

function isPair(line: string): boolean {
  const at = line.search(WORD_CLUE_SEPARATOR);
  return at > 0 && !/[,;"\t]/.test(line.slice(0, at).trim());
}

function splitPair(line: string): string[] {
  const separator = WORD_CLUE_SEPARATOR.exec(line);
  return separator
    ? [line.slice(0, separator.index), line.slice(separator.index + separator[0].length)]
    : [line];
}

/** The delimiter that most lines have, or `null` where most are "word – clue". */
function chooseDelimiter(lines: string[]): string | null {
  const pairs = count(lines, isPair);
  const bare = lines.filter((line) => !isPair(line)).map((line) => line.replace(QUOTED, 'x'));
  const tabs = count(bare, (line) => line.trim().includes('\t'));
  const [semicolons, commas] = [';', ','].map((delimiter) => count(bare, (line) => line.includes(delimiter)));
  if (pairs > 0 && pairs >= Math.max(tabs, semicolons, commas)) return null;
  if (tabs > 0 && 2 * tabs >= Math.max(semicolons, commas)) return '\t';
  return semicolons > 0 && semicolons >= commas ? ';' : ',';
}

function splitDelimited(lines: string[], delimiter: string): TableRow[] {
  const parse = (quoteChar: string) =>
    Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n', quoteChar });
  const strict = parse('"');
  const unclosed = lines.findIndex((line) => line.split('"').length % 2 === 0);
  if (strict.errors.length > 0 && unclosed >= 0) {
    throw new UserError(`The quotation mark on line ${unclosed + 1} is never closed. Close it or remove it.`);
  }
  // Quotes that pair up but are not CSV's, as in `"Red" planet`, are part of the text.
  const { data } = strict.errors.length > 0 ? parse('\u0000') : strict;
  return numbered(data);
}

/** A quoted cell may hold line breaks, so a row's line is not its index. */
export function numbered(rows: string[][]): TableRow[] {
  let next = 1;
  return rows.map((cells) => {
    const line = next;
    next += cells.join('').split('\n').length;
    return { line, cells };
  });
}

export function linesOf(text: string): string[] {
  if (text.length > MOST_CHARACTERS)
    throw new UserError(`A list may have up to ${MOST_CHARACTERS} characters. Split it.`);
  return text
    .replace(/^\ufeff/, '')
    .split(/\r\n|[\n\r\u000b\u2028\u2029]/)
    .map((line) => line.replace(MARKDOWN, '').replace(LIST_MARKER, ''));
}

export function readTable(text: string): Table {
  const lines = linesOf(text);
  const declared = /^"?sep=(.)"?\s*$/i.exec(lines[0])?.[1];
  if (declared) lines[0] = '';
  const delimiter = declared ?? chooseDelimiter(lines);
  if (delimiter !== null) {
    return { rows: splitDelimited(lines, delimiter), looseDelimiter: delimiter === '\t' ? '' : delimiter };
  }
  const split = (line: string) => (isPair(line) ? splitPair(line) : line.split('\t'));
  return {
    rows: lines.map((line, at) => ({ line: at + 1, cells: split(line) })),
    looseDelimiter: '',
    pairs: true,
  };
}
