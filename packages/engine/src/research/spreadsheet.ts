// Competitors to and from the rows of a spreadsheet.
import Papa from 'papaparse';
import { UserError } from '../core/errors';
import { numbered, type TableRow } from '../words/table';
import { MOST_COMPETITORS, type Competitor } from './note';
import { asTyped, competitorFrom, FIELDS, type Typed } from './typed';

export interface Rows {
  competitors: Competitor[];
  /** A sentence for each row that was passed over. */
  notes: string[];
}

/** In this order, since “Number of ratings” is a count of reviews. */
const HEADINGS: [keyof Competitor, RegExp][] = [
  ['price', /price|cost|preis|prix|precio/i],
  ['pages', /pages|page count|length/i],
  ['rating', /^(avg\.?|average|star)? ?(rating|stars?)\b/i],
  ['reviews', /review|ratings/i],
  ['title', /title|name|^(book|competitor|product)s?$/i],
];
const SUMMARY = /^((grand |sub)?totals?|sum|average|mean|median):?$/i;
const MOST_TITLE_ROWS = 5;
/** A spreadsheet would take these for a formula, and reads them as text after an apostrophe. */
const FORMULA = /^'*[=+\-@\t\r]/;

function columnsIn({ cells }: TableRow): Partial<Record<keyof Competitor, number>> {
  const fields = cells.map((cell) =>
    /\d{2}/.test(cell) ? undefined : HEADINGS.find(([, heading]) => heading.test(cell.trim()))?.[0],
  );
  return Object.fromEntries(
    FIELDS.filter((field) => fields.includes(field)).map((field) => [field, fields.indexOf(field)]),
  );
}

/** Without a header, the columns are title, price, reviews, rating and pages. */
export function competitorsIn(table: readonly TableRow[]): Rows {
  const rows = table.filter(({ cells }) => cells.some((cell) => cell.trim()));
  if (rows.length > MOST_COMPETITORS + MOST_TITLE_ROWS)
    throw new UserError(`A note takes up to ${MOST_COMPETITORS} competitors.`);
  const header = rows.slice(0, MOST_TITLE_ROWS).findIndex((row) => Object.keys(columnsIn(row)).length > 1);
  const columns =
    header < 0 ? Object.fromEntries(FIELDS.map((field, at) => [field, at])) : columnsIn(rows[header]);
  const lacking = (['title', 'price', 'reviews'] as const).find((field) => columns[field] === undefined);
  if (lacking)
    throw new UserError(
      `Line ${rows[header].line} has no column for the ${lacking}. Head the columns Title, Price, Reviews, Rating and Pages.`,
    );
  const width = header < 0 ? FIELDS.length : rows[header].cells.length;

  const read: Rows = {
    competitors: [],
    notes: rows.slice(0, Math.max(0, header)).map(({ line }) => `Line ${line} is above the header.`),
  };
  for (const { line, cells } of rows.slice(header + 1)) {
    const typed = Object.fromEntries(
      FIELDS.map((field) => [field, cells[columns[field] ?? -1] ?? '']),
    ) as Typed;
    const title =
      typed.title.startsWith("'") && FORMULA.test(typed.title) ? typed.title.slice(1) : typed.title;
    const { competitor, faults } = competitorFrom({ ...typed, title });
    const faulty = FIELDS.find((field) => faults[field]);
    if (cells.slice(width).some((cell) => cell.trim()))
      read.notes.push(`Line ${line} has more than ${width} cells. Put quotes round any that holds a comma.`);
    else if (SUMMARY.test(title.trim())) read.notes.push(`Line ${line} sums up other rows.`);
    else if (competitor) read.competitors.push(competitor);
    else if (faulty) read.notes.push(`Line ${line}, “${typed[faulty].slice(0, 40)}”: ${faults[faulty]}.`);
  }
  return read;
}

/** Pasted cells have tabs between them. A CSV file has commas, or semicolons where the comma is the decimal sign. */
export function rowsOfText(text: string): TableRow[] {
  const [declaration = '', declared] = /^\ufeff?"?sep=(.)"?/i.exec(text) ?? [];
  const bare = text
    .replace(/"[^"]*"/g, '')
    .split(/[\r\n]+/)
    .filter((line) => line.trim());
  const isUsual = (delimiter: string) =>
    2 * bare.filter((line) => line.split(delimiter).length > 2).length >= bare.length;
  const delimiter = declared ?? ['\t', ';'].find(isUsual) ?? ',';
  const parse = (quoteChar: string) =>
    Papa.parse<string[]>(text.slice(declaration.length).replace(/\r\n?/g, '\n'), {
      delimiter,
      newline: '\n',
      quoteChar,
    });
  const strict = parse('"');
  // A quote that is not CSV's, as in `"Fun" puzzles`, is part of the text.
  return numbered((strict.errors.length > 0 ? parse('\u0000') : strict).data);
}

/** With the mark by which Excel knows UTF-8. */
export const csvOf = (competitors: readonly Competitor[]): string =>
  `\ufeff${Papa.unparse(
    [
      ['Title', 'Price', 'Reviews', 'Rating', 'Pages'],
      ...competitors.map(asTyped).map((typed) => FIELDS.map((field) => typed[field])),
    ],
    { escapeFormulae: FORMULA },
  )}\r\n`;
