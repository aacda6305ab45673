import { drawCells, tightestFit } from '../page/cells';
import type { Figure } from '../page/figure';
import { BLACK, group, type Item } from '../page/model';
import { HAIRLINE, joined, line, stroked } from '../page/shapes';
import { SMALLEST_TYPE, type Style } from '../page/style';
import { drawText } from '../page/text';
import { lettersOf, SIZE, type Placement } from './puzzle';
import { drawSquares, outlineWeight } from './squares';

/** The sides of a square, in points. `easy` is 7 mm, about the least that is pleasant to write in. */
const CELL = {
  usual: { least: 12, withStarter: 15.5, easy: 20, most: 46 },
  largePrint: { least: 22, withStarter: 27, easy: 26, most: 54 },
};
const SMALLEST_NUMBER = { usual: SMALLEST_TYPE, largePrint: 9 };
/** A key with smaller squares than this has no room for numbers beside its letters. */
const LEAST_CELL_FOR_BOTH = 19;
/** The height of a capital, as a share of its square. */
const CAPITAL = { alone: 0.52, underNumber: 0.42 };
const EMPTY_GRAY = '#bfbfbf';

/** Room for the outer half of the thickest outline. */
const rimOf = ({ theme }: Style) => theme.ruling.thick / 2 + HAIRLINE;

function figureOf(
  cols: number,
  rows: number,
  least: number,
  style: Style,
  draw: (cell: number) => Item[],
): Figure {
  const { easy, most } = CELL[style.largePrint ? 'largePrint' : 'usual'];
  // The rim is a share of the figure, so that its shape holds at any size. The least size sets it.
  const rim = rimOf(style) / least;
  const across = cols + 2 * rim;
  return {
    aspect: across / (rows + 2 * rim),
    minWidth: least * cols + 2 * outlineWeight(style.theme, least),
    easyWidth: easy * across,
    maxWidth: most * across,
    draw(width) {
      const inset = Math.min(rimOf(style), (rim * width) / across);
      const cell = Math.min(
        (width - 2 * inset) / cols,
        ((width * (rows + 2 * rim)) / across - 2 * inset) / rows,
      );
      return [group((width - cell * cols) / 2, inset, draw(cell))];
    },
  };
}

interface Shown {
  /** The squares whose letters are filled in. With `all`, it is the key. */
  given: readonly { row: number; col: number }[] | 'all';
  numbered: boolean;
}

export function gridFigure(layout: Placement[], { given, ...shown }: Shown, style: Style): Figure {
  const grid = lettersOf(layout);
  const isKey = given === 'all';
  const scale = style.largePrint && !isKey ? 'largePrint' : 'usual';
  const starts = new Map(layout.map((placement) => [placement.number, placement]));
  const letters = isKey ? grid : grid.map((cells) => cells.map(() => ''));
  if (!isKey) for (const { row, col } of given) letters[row][col] = grid[row][col];
  const alphabet = [...new Set(`W${letters.map((cells) => cells.join('')).join('')}`)].join('');
  const face = style[style.theme.gridWeight].covering(alphabet);
  const tightest = 0.88 * tightestFit(face, alphabet);
  const smallest = isKey ? SMALLEST_TYPE : style.smallestType;
  const least = isKey
    ? smallest / tightest
    : CELL[scale][given.length > 0 && shown.numbered ? 'withStarter' : 'least'];

  return figureOf(grid[0].length, grid.length, least, style, (cell) => {
    const numbered = shown.numbered && (!isKey || cell >= LEAST_CELL_FOR_BOTH);
    const number = {
      face: style.regular,
      size: Math.max(SMALLEST_NUMBER[scale], Math.min(10, cell * 0.27)),
      minor: true,
    };
    const pad = outlineWeight(style.theme, cell) / 2 + cell * (0.04 + style.theme.rounding * 0.1);
    const numberBottom = pad + style.regular.capHeight * number.size * 1.04;
    const size = Math.max(
      smallest,
      cell * Math.min(tightest, CAPITAL[numbered ? 'underNumber' : 'alone'] / face.capHeight),
    );
    // Letters drop just enough to clear the numbers.
    const drop = numbered ? Math.max(0, numberBottom + 1 - (cell - face.capHeight * size) / 2) : 0;
    return [
      ...drawSquares(grid, cell, style.theme),
      ...(numbered ? [...starts] : []).flatMap(([label, { row, col }]) =>
        drawText(String(label), number, col * cell + pad, row * cell + numberBottom),
      ),
      group(0, drop, drawCells(letters, { face, size, cell, body: face.capHeight, color: BLACK })),
    ];
  });
}

/** Squared paper, in place of a grid that is not made yet. A size that is not chosen must fit any page. */
export function emptyGrid(size: number | null, style: Style): Figure {
  const side = size ?? SIZE.least + 4;
  const least = size ? CELL[style.largePrint ? 'largePrint' : 'usual'].least : SMALLEST_TYPE;
  return figureOf(side, side, least, style, (cell) => {
    const rules = Array.from({ length: side + 1 }, (_, at) => [
      line(0, at * cell, side * cell, at * cell),
      line(at * cell, 0, at * cell, side * cell),
    ]);
    return [stroked(joined(rules.flat()), HAIRLINE, { color: EMPTY_GRAY })];
  });
}
