import { chunks } from '../../core/chunks';
import { cellsOfShape } from '../../core/silhouettes';
import { cellEdges, drawCells, tightestFit } from '../../page/cells';
import type { Figure } from '../../page/figure';
import { BLACK, group, type Item, type Path } from '../../page/model';
import { capsule, HAIRLINE, joined, rectangle, stroked } from '../../page/shapes';
import { SMALLEST_TYPE, type Style } from '../../page/style';
import { frameDepth, scaled } from '../../page/themes';
import { lowerCaseLetter } from '../../words/spelling';
import type { Placement } from './puzzle';
import type { WordSearchPayload } from './settings';

const FILL_GRAY = '#8c8c8c';
const EMPTY_CELL = '·';
/** The height of a capital, as a share of its cell, where there is room to choose. */
const EASY_CAPITAL = 0.43;
/** Space between the frame and the outer cells, in cells. */
const PADDING = 0.18;
const LARGEST_CELL = 54;
/** In cells. Diagonals lie closer together than rows, and neighbors' outlines should not cross. */
const CAPSULE_RADIUS = { straight: 0.41, diagonal: 0.345 };
const RING_RADIUS = 0.46;

function emptyGrid({ shape, gridSize }: WordSearchPayload): string[][] {
  const cells = shape === 'square' ? Array<boolean>(gridSize ** 2).fill(true) : cellsOfShape(shape, gridSize);
  return chunks(
    cells.map((isCell) => (isCell ? EMPTY_CELL : '')),
    gridSize,
  );
}

export function gridFigure(payload: WordSearchPayload, side: 'puzzle' | 'answer', style: Style): Figure {
  const { grid, gridSize, shape, placements, upperCase, starterLetters } = payload;
  const capitals = grid ?? emptyGrid(payload);
  const rows = upperCase ? capitals : capitals.map((row) => row.map(lowerCaseLetter));
  // With the widest and deepest usual letters, so that whether a size fits does not hang on the seed.
  const letters = [...new Set((upperCase ? 'WQ' : 'mjl') + rows.map((row) => row.join('')).join(''))].join(
    '',
  );
  // One face for all: a letter in another font would give its word away.
  const face = style[side === 'answer' ? 'regular' : style.theme.gridWeight].covering(letters);
  const foundFace = side === 'answer' ? style.bold.covering(letters) : face;
  const tightest = tightestFit(foundFace, letters);
  const smallest = side === 'answer' ? SMALLEST_TYPE : style.smallestType;
  const cellsAcross = gridSize + 2 * PADDING;
  const leastInner = (smallest / tightest) * cellsAcross;

  function draw(width: number): Item[] {
    const cell = (width - 2 * frameDepth(width)) / cellsAcross;
    const inset = (width - cell * gridSize) / 2;
    const easy = Math.min(tightest, (EASY_CAPITAL / face.capHeight) * (upperCase ? 1 : 1.1));
    const size = Math.max(smallest, cell * easy);
    const body = upperCase ? face.capHeight : face.xHeight * 1.1;
    const type = { face, size, cell, body, color: grid ? BLACK : FILL_GRAY };
    const framed = (items: Item[]) =>
      shape === 'square'
        ? [...style.theme.frame(width, width), group(inset, inset, items)]
        : [
            group(inset, inset, [
              stroked(joined(cellEdges(rows, 1, cell, 0)), scaled(style.theme.ruling.thick, width), {
                round: true,
              }),
              ...items,
            ]),
          ];
    const outlines = (paths: Path[]) =>
      paths.length > 0 ? [{ ...stroked(joined(paths), Math.max(HAIRLINE, cell / 30)), highlight: true }] : [];
    const center = (index: number) => (index + 0.5) * cell;
    if (side === 'puzzle') {
      const radius = cell * RING_RADIUS;
      const ring = ({ row, col }: Placement) =>
        rectangle(center(col) - radius, center(row) - radius, 2 * radius, 2 * radius, radius);
      return framed([...drawCells(rows, type), ...outlines(starterLetters ? placements.map(ring) : [])]);
    }

    const fill = rows.map((row) => [...row]);
    const found = rows.map((row) => row.map(() => ''));
    const capsules = placements.map(({ word, row, col, dr, dc }) => {
      for (let at = 0; at < word.length; at++) {
        found[row + at * dr][col + at * dc] = rows[row + at * dr][col + at * dc];
        fill[row + at * dr][col + at * dc] = '';
      }
      const last = word.length - 1;
      return capsule(
        center(col),
        center(row),
        center(col + last * dc),
        center(row + last * dr),
        cell * CAPSULE_RADIUS[dr !== 0 && dc !== 0 ? 'diagonal' : 'straight'],
      );
    });
    return framed([
      ...drawCells(fill, { ...type, color: FILL_GRAY }),
      ...drawCells(found, { ...type, face: foundFace }),
      ...outlines(capsules),
    ]);
  }

  return {
    aspect: 1,
    minWidth: leastInner + 2 * frameDepth(leastInner * 1.1),
    maxWidth: LARGEST_CELL * cellsAcross,
    draw,
  };
}
