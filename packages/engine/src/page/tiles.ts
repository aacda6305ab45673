// Several puzzles or answers on one page, each under its caption.
import type { Block, Part } from './block';
import { group, type Size } from './model';
import type { Style } from './style';
import { drawText, measure } from './text';

export interface Tile {
  label: string;
  note: string;
  wide?: boolean;
  block: Block;
}

/** The columns and rows that give `perPage` squares the most room. */
function bestGrid(perPage: number, area: Size, gap: number, captionHeight: number, wide = false) {
  const grids = Array.from({ length: perPage }, (_, at) => at + 1)
    .filter((columns) => perPage % columns === 0 && (columns === 1 || !wide))
    .map((columns) => ({
      columns,
      width: (area.width + gap) / columns - gap,
      height: (area.height + gap) / (perPage / columns) - gap - captionHeight,
    }));
  const side = ({ width, height }: Size) => Math.min(width, height);
  return grids.reduce((best, grid) => (side(grid) > side(best) ? grid : best));
}

export function tile(tiles: readonly Tile[], perPage: number, area: Size, style: Style): Part | null {
  const size = perPage > 6 ? 8 : style.largePrint ? 12 : 10;
  const label = { face: style.bold, size, minor: true };
  const note = { face: style.regular, size, minor: true };
  const captionHeight = size * 1.7;
  const gap = Math.max(10, Math.min(area.width, area.height) / (perPage > 6 ? 36 : 22));
  const cell = bestGrid(perPage, area, gap, captionHeight, tiles[0].wide);

  const parts: Part[] = [];
  for (const each of tiles) {
    const [part] = each.block(cell, null) ?? [];
    if (!part || measure(each.label, label) + size + measure(each.note, note) > cell.width) return null;
    parts.push(part);
  }
  // Rows close up where the page is taller than they need, but keep some air.
  const tallest = Math.max(...parts.map((part) => part.height));
  const rowPitch = captionHeight + Math.min(cell.height, tallest + gap) + gap;
  const draw = () =>
    parts.map((part, at) => {
      const span = Math.max(
        part.width,
        measure(tiles[at].label, label) + size + measure(tiles[at].note, note),
      );
      const x = (at % cell.columns) * (cell.width + gap) + (cell.width - span) / 2;
      return group(x, Math.floor(at / cell.columns) * rowPitch, [
        ...drawText(tiles[at].label, label, 0, size * 1.05),
        ...drawText(tiles[at].note, note, span, size * 1.05, 'right'),
        group((span - part.width) / 2, captionHeight, part.draw()),
      ]);
    });
  return { ...area, draw };
}
