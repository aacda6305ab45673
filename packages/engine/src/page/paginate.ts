import { chunks } from '../core/chunks';
import { UserError } from '../core/errors';
import { millimeters } from '../core/units';
import type { Printout, Sheet } from './block';
import { group, type Page } from './model';
import { MARGIN_MM, PAGE_SIZE_IDS, PAGE_SIZES, paperSize, type PageSetup } from './setup';
import { all, OVERHANG, setAnswers, setSheets, type Content } from './sheets';
import type { Style } from './style';

export interface Pagination {
  pages: Page[];
  /** The answers, when they go in a file of their own. Otherwise empty. */
  answerPages: Page[];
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
    contents.map((content): Page => ({ ...paper, draw: () => [group(margin, margin, content.draw())] }));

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
