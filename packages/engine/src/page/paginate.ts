import { chunks } from '../core/chunks';
import { UserError } from '../core/errors';
import { millimeters } from '../core/units';
import { ANSWER_DENSITIES, type Block, type Part, type Printout, type Sheet } from './block';
import { heading, type HeadingText } from './heading';
import { group, type Item, type Page, type Size } from './model';
import { MARGIN_MM, PAGE_SIZE_IDS, PAGE_SIZES, paperSize, type PageSetup } from './setup';
import type { Style } from './style';
import { ALIGN_SHARE } from './text';
import { tile } from './tiles';

export interface Pagination {
  pages: Page[];
  /** The answers, when they go in a file of their own. Otherwise empty. */
  answerPages: Page[];
}

type Side = 'puzzle' | 'answer';

/** What one page shows inside its margins. */
type Content = () => Item[];

/** Room inside the margins for the letters that overhang their own width. */
const OVERHANG = 1;

const dotted = (...texts: string[]) => texts.filter(Boolean).join(' · ');

/** All of the lists joined, or `null` if any is. */
const all = <Value>(lists: (Value[] | null)[]): Value[] | null =>
  lists.every((list) => list !== null) ? lists.flat() : null;

/** The pages of these sheets: one page that they share, or for a lone sheet as many as it needs. */
function setSheets(sheets: Sheet[], side: Side, perPage: number, area: Size, style: Style): Content[] | null {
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
  const under =
    (above: Part, part: Part): Content =>
    () => {
      const x = (area.width - part.width) * ALIGN_SHARE[style.theme.heading.align];
      return [...above.draw(), group(x, above.height, part.draw())];
    };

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

function setAnswers(sheets: Sheet[], most: number, area: Size, style: Style): Content[] | null {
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

function tryPaginate(printout: Printout, setup: PageSetup, style: Style): Pagination | null {
  const { sheets, puzzlesPerPage, answersPerPage } = printout;
  const paper = paperSize(setup);
  const margin = millimeters(setup.marginMm) + OVERHANG;
  const area = { width: paper.width - 2 * margin, height: paper.height - 2 * margin };
  const placement = setup.includeSolutions ? setup.solutionPlacement : 'none';
  const answersOf = (some: Sheet[], where: typeof placement) =>
    placement === where
      ? setAnswers(
          some.filter(({ answer }) => answer),
          answersPerPage,
          area,
          style,
        )
      : [];
  const pagesOf = (contents: Content[]) =>
    contents.map((content): Page => ({ ...paper, draw: () => [group(margin, margin, content())] }));

  const main = all([
    ...chunks(sheets, puzzlesPerPage).flatMap((some) => [
      setSheets(some, 'puzzle', puzzlesPerPage, area, style),
      answersOf(some, 'afterEach'),
    ]),
    answersOf(sheets, 'end'),
  ]);
  const apart = answersOf(sheets, 'separate');
  return main && apart && { pages: pagesOf(main), answerPages: pagesOf(apart) };
}

export const fitsPage = (printout: Printout, setup: PageSetup, style: Style): boolean =>
  tryPaginate(printout, setup, style) !== null;

/** Names only those changes to the page that are enough by themselves. */
function refusal(printout: Printout, setup: PageSetup, style: Style): string {
  const works = (change: Partial<PageSetup>) => fitsPage(printout, { ...setup, ...change }, style);
  const margins = Array.from(
    { length: Math.ceil(setup.marginMm) - MARGIN_MM.least },
    (_, at) => MARGIN_MM.least + at,
  );
  const marginMm = margins.reverse().find((narrower) => works({ marginMm: narrower }));
  const orientation = setup.orientation === 'portrait' ? 'landscape' : 'portrait';
  const size = PAGE_SIZE_IDS.find((other) => works({ size: other }));
  const remedies = [
    marginMm && `reduce the margins to ${marginMm} mm`,
    works({ orientation }) && `change the orientation to ${orientation}`,
    size && `change the page size to ${PAGE_SIZES[size].name}`,
    style.largePrint && 'turn off large print',
    printout.remedy,
  ].filter(Boolean);
  const last = remedies.pop();
  const choices = remedies.length > 0 ? `${remedies.join(', ')}, or ${last}` : last;
  return `This page is too small for the puzzle in type of ${style.smallestType} pt or more. To fit it, ${choices}.`;
}

export function paginate(printout: Printout, setup: PageSetup, style: Style): Pagination {
  const pagination = tryPaginate(printout, setup, style);
  if (!pagination) throw new UserError(refusal(printout, setup, style));
  return pagination;
}
