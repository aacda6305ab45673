// A page is data: paths and text runs, already measured and placed, in points from the top left.
import type { Face, Glyph } from './fonts';

/** `#rrggbb`. There is no transparency, which printers refuse. */
export type Color = string;

export const BLACK: Color = '#000000';

export interface Size {
  width: number;
  height: number;
}

/** `verbs` holds M, L, C and Z, which take 1, 1, 3 and 0 of the x, y pairs in `points`. */
export interface Path {
  verbs: string;
  points: number[];
}

export const COORDINATES_OF_VERB: Record<string, number> = { M: 2, L: 2, C: 6, Z: 0 };

export interface Stroke {
  color: Color;
  width: number;
  /** Round ends and corners, instead of flat ends and mitered corners. */
  round?: boolean;
}

export interface PathItem {
  kind: 'path';
  path: Path;
  fill?: Color;
  stroke?: Stroke;
}

/** Glyphs of one face on one baseline. Each glyph carries the text that it stands for. */
export interface TextItem {
  kind: 'text';
  face: Face;
  size: number;
  color: Color;
  x: number;
  y: number;
  glyphs: Glyph[];
  /** Each glyph's distance from `x`, in ems. */
  offsets: number[];
}

export interface GroupItem {
  kind: 'group';
  x: number;
  y: number;
  items: Item[];
}

export type Item = PathItem | TextItem | GroupItem;

export interface Page extends Size {
  /** Builds the items anew on each call, so that a long document never holds them all. */
  draw: () => Item[];
}

export const group = (x: number, y: number, items: Item[]): GroupItem => ({ kind: 'group', x, y, items });

/** Visits each path and text run in painting order, with the origin that its groups give it. */
export function walk(
  items: readonly Item[],
  visit: (item: PathItem | TextItem, x: number, y: number) => void,
  x = 0,
  y = 0,
): void {
  for (const item of items) {
    if (item.kind === 'group') walk(item.items, visit, x + item.x, y + item.y);
    else visit(item, x, y);
  }
}
