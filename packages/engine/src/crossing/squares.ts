// The lines of a crossword's squares, in each theme.
import { cellEdges } from '../page/cells';
import type { Item } from '../page/model';
import { filled, joined, rectangle, stroked } from '../page/shapes';
import { scaled, type Theme } from '../page/themes';

/** A gap this small, with squares all round it, could be taken for squares to write in. */
const LARGEST_BLOCK = 3;
/** Themes this round draw each square as a tile of its own. */
const TILED_FROM = 0.5;
/** In cells. */
const TILE_INSET = 0.04;

type Cell = [row: number, col: number];

/** The cells of small gaps that the squares enclose. */
function blocksOf(grid: string[][]): Cell[] {
  const seen = grid.map((cells) => cells.map(Boolean));
  const blocks: Cell[] = [];
  seen.forEach((cells, firstRow) =>
    cells.forEach((_, firstCol) => {
      if (cells[firstCol]) return;
      cells[firstCol] = true;
      const gap: Cell[] = [[firstRow, firstCol]];
      let enclosed = true;
      for (let at = 0; at < gap.length; at++) {
        const [y, x] = gap[at];
        for (const [row, col] of [
          [y - 1, x],
          [y + 1, x],
          [y, x - 1],
          [y, x + 1],
        ]) {
          if (seen[row]?.[col] === undefined) enclosed = false;
          else if (!seen[row][col]) {
            seen[row][col] = true;
            gap.push([row, col]);
          }
        }
      }
      if (enclosed && gap.length <= LARGEST_BLOCK) blocks.push(...gap);
    }),
  );
  return blocks;
}

/** The weight of the line round the squares, half of which lies outside them. */
export const outlineWeight = (theme: Theme, cell: number): number => scaled(theme.ruling.thick, 15 * cell);

/** The grid starts at the origin. A cell that holds '' is no square. */
export function drawSquares(grid: string[][], cell: number, theme: Theme): Item[] {
  const { tint, block } = theme.ruling;
  const thin = scaled(theme.ruling.thin, 15 * cell);
  const blocks = blocksOf(grid);
  const shapes = (cells: Cell[], inset: number, radius: number) =>
    joined(
      cells.map(([row, col]) =>
        rectangle(
          (col + inset) * cell,
          (row + inset) * cell,
          (1 - 2 * inset) * cell,
          (1 - 2 * inset) * cell,
          radius * cell,
        ),
      ),
    );
  const tiled = theme.rounding >= TILED_FROM;
  const shading =
    blocks.length > 0 ? [filled(tiled ? shapes(blocks, 0.3, 0.2) : shapes(blocks, 0, 0), block)] : [];
  if (tiled) {
    const squares = grid.flatMap((cells, row) =>
      cells.flatMap((letter, col): Cell[] => (letter ? [[row, col]] : [])),
    );
    return [...shading, stroked(shapes(squares, TILE_INSET, 0.17), thin)];
  }
  const thick = outlineWeight(theme, cell);
  return [
    ...shading,
    stroked(joined(cellEdges(grid, 2, cell, 0)), thin, { color: tint }),
    stroked(joined(cellEdges(grid, 1, cell, thick / 2)), thick),
  ];
}
