// Puzzles and answers under their headings, alone on a page or sharing one.
import { chunks } from '../core/chunks';
import { ANSWER_DENSITIES, type Block, type Part, type Sheet } from './block';
import { heading, type HeadingText } from './heading';
import { group, type Item, type Size } from './model';
import type { Style } from './style';
import { ALIGN_SHARE } from './text';
import { tile } from './tiles';

/** What one page shows inside its margins. */
export interface Content {
  sheets: Sheet[];
  draw: () => Item[];
}

/** Room inside the margins for the letters that overhang their own width. */
export const OVERHANG = 1;

const dotted = (...texts: string[]): string => texts.filter(Boolean).join(' · ');

/** All of the lists joined, or `null` if any is. */
export const all = <Value>(lists: (Value[] | null)[]): Value[] | null =>
  lists.every((list) => list !== null) ? lists.flat() : null;

/** The pages of these sheets: one page that they share, or for a lone sheet as many as it needs. */
export function setSheets(
  sheets: Sheet[],
  side: 'puzzle' | 'answer',
  perPage: number,
  area: Size,
  style: Style,
): Content[] | null {
  const [{ title, label, note, instructions }] = sheets;
  const isPuzzle = side === 'puzzle';
  const eyebrow = dotted(isPuzzle ? '' : style.labels.answers, ...(perPage === 1 ? [label, note] : []));
  const text: HeadingText = {
    ...(title || isPuzzle || perPage === 1 ? { eyebrow, title } : { eyebrow: '', title: eyebrow }),
    instructions: isPuzzle ? instructions : '',
    nameLine: isPuzzle && style.nameLine,
  };
  const top = heading(text, area, style);
  const blockOf = (sheet: Sheet): Block => sheet[side] ?? (() => []);
  const below = (above: Part): Size => ({ width: area.width, height: area.height - above.height });
  const under = (above: Part, part: Part): Content => ({
    sheets,
    draw() {
      const x = (area.width - part.width) * ALIGN_SHARE[style.theme.heading.align];
      return [...above.draw(), group(x, above.height, part.draw())];
    },
  });

  if (perPage > 1) {
    const tiles = tile(
      sheets.map((sheet) => ({ ...sheet, block: blockOf(sheet) })),
      perPage,
      below(top),
      style,
    );
    return tiles && [under(top, tiles)];
  }
  const continued = dotted(title, eyebrow, style.labels.continued);
  const later = heading({ eyebrow: continued, title: '', instructions: '', nameLine: false }, area, style);
  return (
    blockOf(sheets[0])(below(top), below(later))?.map((part, at) => under(at === 0 ? top : later, part)) ??
    null
  );
}

/** As many to a page as fit, up to `most`. */
export function setAnswers(sheets: Sheet[], most: number, area: Size, style: Style): Content[] | null {
  if (sheets.length === 0) return [];
  // A few answers need not be as small as a full page of them.
  const densities = ANSWER_DENSITIES.filter(
    (perPage, at) => perPage <= most && (ANSWER_DENSITIES[at + 1] ?? 0) < sheets.length,
  );
  for (const perPage of densities) {
    const contents = all(
      chunks(sheets, perPage).map((some) => setSheets(some, 'answer', perPage, area, style)),
    );
    if (contents) return contents;
  }
  return null;
}
