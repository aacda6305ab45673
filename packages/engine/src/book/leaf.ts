// The paper of a book's page, and where on it the content goes.
import { inches, millimeters } from '../core/units';
import type { Size } from '../page/model';
import { PAGE_SIZES } from '../page/setup';
import { OVERHANG } from '../page/sheets';
import type { Book } from './book';
import { gutterFor, KDP, trimInches } from './kdp';

export interface Leaf {
  /** With its bleed. */
  paper: Size;
  /** What the margins and the footer leave. */
  area: Size;
  top: number;
  /** For an even, left-hand page, and for an odd one. */
  left: [number, number];
  footerSize: number;
  /** Below the top of the area. */
  footerBaseline: number;
}

/** Beyond KDP's least gutter, so that a pencil can reach a grid's inner edge. */
const WRITING_ROOM = 0.125;

export const bleedOf = ({ printer, bleed }: Book): number =>
  printer === 'kdp' && bleed ? inches(KDP.bleed) : 0;

export function trimOf({ trim, printer }: Book): Size {
  if (printer === 'home' && trim === '8.27x11.69') return PAGE_SIZES.A4;
  const { width, height } = trimInches(trim);
  return { width: inches(width), height: inches(height) };
}

export function leafOf(book: Book, pageCount: number): Leaf {
  const { width, height } = trimOf(book);
  const bleed = bleedOf(book);
  const margin = millimeters(book.marginMm) + OVERHANG;
  const inside =
    book.printer === 'kdp' ? Math.max(margin, inches(gutterFor(pageCount) + WRITING_ROOM)) : margin;
  const footerSize = book.largePrint ? 11 : 9;
  const footer = book.pageNumbers ? footerSize * 2.4 : 0;
  return {
    paper: { width: width + bleed, height: height + 2 * bleed },
    area: { width: width - inside - margin, height: height - 2 * margin - footer },
    top: bleed + margin,
    left: [bleed + margin, inside],
    footerSize,
    footerBaseline: height - 2 * margin - footerSize * 0.3,
  };
}
