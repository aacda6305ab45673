// A competitor's figures, as people type and copy them.
import { shapeFault } from '../tools/validation';
import { tidyText } from '../words/entries';
import { COMPETITOR_FIELDS, type Competitor } from './note';

export const FIELDS = Object.keys(COMPETITOR_FIELDS) as (keyof Competitor)[];

export type Typed = Record<keyof Competitor, string>;

const NOTHING = /^(|-+|[–—]|n\/?a|none)$/i;
/** One figure, with a currency or a word on either side. A spreadsheet's “#DIV/0!” or “Err:502” is none. */
const FIGURE = /^(?!#|Err:)[^\d.,\-−]*([.,]?\d(?:[\d.,'’ ]*\d)?)([^\d]*)$/;
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])\d{3}(?:\1\d{3})*$/;

function wholeFrom(digits: string): number {
  return /^\d*$/.test(digits)
    ? Number(digits)
    : GROUPED.test(digits)
      ? Number(digits.replace(/\D/g, ''))
      : NaN;
}

/** One or two digits after the last point or comma are decimals. */
function numberFrom(figure: string): number {
  const [, whole = figure, decimals = '0'] = /^(.*)[.,](\d{1,2})$/.exec(figure) ?? [];
  return Number(`${wholeFrom(whole)}.${decimals}`);
}

function countFrom(text: string): number {
  const [, figure = 'x', unit = ''] = FIGURE.exec(text) ?? [];
  return /^ ?k\b/i.test(unit)
    ? Math.round(numberFrom(figure) * 1000)
    : /^ ?m\b/i.test(unit)
      ? NaN
      : numberFrom(figure);
}

function priceFrom(text: string): number {
  const [, figure = 'x'] = FIGURE.exec(text) ?? [];
  // No book costs 7.999, whether that is eight or eight thousand.
  return /^free$/i.test(text) ? 0 : /^\d+[.,]\d{3}$/.test(figure) ? NaN : numberFrom(figure);
}

const READERS: Record<keyof Competitor, (text: string) => string | number | null> = {
  title: (text) => text,
  price: priceFrom,
  reviews: (text) => (NOTHING.test(text) ? 0 : countFrom(text)),
  rating: (text) =>
    NOTHING.test(text) ? 0 : priceFrom(text.replace(/ ?(\/|out of|von|de|sur) ?5\b.*$/i, '')),
  pages: (text) => (NOTHING.test(text) ? null : countFrom(text)),
};

export function competitorFrom(typed: Typed): { competitor: Competitor | null; faults: Partial<Typed> } {
  const values = FIELDS.map((field) => [field, READERS[field](tidyText(typed[field]))] as const);
  const faults = values.flatMap(([field, value]) => {
    const fault = shapeFault(COMPETITOR_FIELDS[field], value);
    return fault ? [[field, fault]] : [];
  });
  return {
    competitor: faults.length > 0 ? null : (Object.fromEntries(values) as unknown as Competitor),
    faults: Object.fromEntries(faults),
  };
}

export const asTyped = ({ title, price, reviews, rating, pages }: Competitor): Typed => ({
  title,
  price: price.toFixed(2),
  reviews: String(reviews),
  rating: rating > 0 ? String(rating) : '',
  pages: String(pages ?? ''),
});
