// Shares a page between a grid and its list.
import type { Block, Part } from './block';
import { setList, type List } from './list';
import type { Item, Size } from './model';
import { sideBySide, stacked } from './parts';
import type { Style } from './style';

/** A drawing that scales, such as a grid. */
export interface Figure {
  /** Width over height. */
  aspect: number;
  /** Any narrower, and its type would be too small. */
  minWidth: number;
  /** For a figure that is written in: rather than shrink under this, it sends its list to another page. */
  easyWidth?: number;
  maxWidth: number;
  draw: (width: number) => Item[];
}

/** The figure keeps this share of its largest size before the list's type starts to shrink. */
const GENEROUS = 0.88;
/** The share that stands in for `easyWidth`. */
const CRAMPED = 0.6;
const SMALLEST_EASY_LIST_TYPE = 8;
const USUAL_LIST_TYPE = { words: 14, sentences: 12 };
/** Type grows until the page is only this many ems across. */
const EMS_ACROSS = { words: 30, sentences: 38 };
const LIST_SHARES_BESIDE = [0.25, 0.34, 0.44, 0.54];

const widthWithin = (figure: Figure, { width, height }: Size) =>
  Math.min(figure.maxWidth, width, height * figure.aspect);

const figurePart = (figure: Figure, width: number): Part => ({
  width,
  height: width / figure.aspect,
  draw: () => figure.draw(width),
});

export function figureAlone(figure: Figure): Block {
  return (area) => {
    const width = widthWithin(figure, area);
    return width >= figure.minWidth ? [figurePart(figure, width)] : null;
  };
}

interface Arrangement {
  figureWidth: number;
  part: Part;
}

function arrangements(figure: Figure, list: List, size: number, area: Size, style: Style): Arrangement[] {
  const gap = size * 1.4;
  const below = setList(list, size, area.width, style).whole;
  const spare = area.height - below.height - gap;
  const above = figurePart(figure, widthWithin(figure, { width: area.width, height: spare }));
  const found = [
    {
      figureWidth: above.width,
      part: stacked(above, below, gap + Math.min(gap, (spare - above.height) / 3)),
    },
  ];
  if (area.width < area.height * figure.aspect * 1.1) return found;
  for (const share of LIST_SHARES_BESIDE) {
    const left = figurePart(figure, widthWithin(figure, { ...area, width: area.width * (1 - share) - gap }));
    const beside = setList(list, size, area.width - left.width - gap, style);
    if (beside.whole.height > area.height || beside.breaksWords) continue;
    return [{ figureWidth: left.width, part: sideBySide(left, beside.whole, gap) }, ...found];
  }
  return found;
}

function typeSizes(list: List, area: Size, style: Style): number[] {
  const least = Math.max(style.smallestType, SMALLEST_EASY_LIST_TYPE);
  const usual = Math.min(USUAL_LIST_TYPE[list.kind], Math.max(10, Math.round(area.width / 32)));
  const most = style.largePrint ? least + 2 : usual;
  return Array.from({ length: most - least + 1 }, (_, smaller) => most - smaller);
}

/** The figure as large as the page allows, with its list beneath, beside, or running on to more pages. */
export function figureWithList(figure: Figure, list: List, style: Style): Block {
  return (area, overflow) => {
    const largest = widthWithin(figure, area);
    if (largest < figure.minWidth) return null;
    const sizes = typeSizes(list, area, style);

    // A page with room to spare under the whole figure uses it for larger type.
    function enlarged(fitting: Arrangement, size: number): Part {
      const most = Math.max(
        USUAL_LIST_TYPE[list.kind],
        Math.min(area.width, area.height) / EMS_ACROSS[list.kind],
      );
      const larger =
        size + 1 <= most &&
        arrangements(figure, list, size + 1, area, style).find(({ figureWidth }) => figureWidth === largest);
      return larger ? enlarged(larger, size + 1) : fitting.part;
    }

    const cramped = Math.min(largest, figure.easyWidth ?? largest * CRAMPED);
    const generous = Math.max(cramped, largest * GENEROUS);
    let best: Arrangement | undefined;
    for (const [shrunk, size] of sizes.entries()) {
      for (const arrangement of arrangements(figure, list, size, area, style)) {
        if (!best || arrangement.figureWidth > best.figureWidth + 0.01) best = arrangement;
      }
      if (shrunk === 0 && best?.figureWidth === largest) return [enlarged(best, size)];
      // The smaller the type gets, the more the figure gives way too.
      const wanted = generous - ((generous - cramped) * shrunk) / (sizes.length - 1);
      if (best && best.figureWidth >= Math.max(figure.minWidth, wanted - 0.01)) return [best.part];
    }
    if (!overflow) return null;
    const size = sizes[Math.floor(sizes.length / 2)];
    const gap = size * 1.4;
    const whole = figurePart(figure, largest);
    const rest = setList(list, size, area.width, style);
    // A list that one page holds is easier to use in one piece.
    const room = rest.whole.height <= overflow.height ? 0 : area.height - whole.height - gap;
    const parts = rest.flow(room, overflow.height);
    return parts && [parts.length > 0 ? stacked(whole, parts[0], gap) : whole, ...parts.slice(1)];
  };
}

/** For an answer: a page of its own has room for the list, but the list is not worth a second page. */
export const figureWithListIfRoom =
  (figure: Figure, list: List, style: Style): Block =>
  (area, overflow) =>
    (overflow && figureWithList(figure, list, style)(area, null)) ?? figureAlone(figure)(area, null);
