// Where the ink of a page lies.
import { walk, type GroupItem, type Item, type TextItem } from './model';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Mark extends Box {
  item: Exclude<Item, GroupItem>;
}

export const overlaps = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const TOLERANCE = 0.01;

export const liesIn = (inner: Box, outer: Box): boolean =>
  Math.min(
    inner.left - outer.left,
    inner.top - outer.top,
    outer.right - inner.right,
    outer.bottom - inner.bottom,
  ) > -TOLERANCE;

function textBox({ glyphs, offsets, size, x, y }: TextItem): Box {
  let [rise, drop] = [0, 0];
  for (let at = 0; at < glyphs.length; at++) {
    if (glyphs[at].top > rise) rise = glyphs[at].top;
    if (glyphs[at].bottom < drop) drop = glyphs[at].bottom;
  }
  const last = glyphs.length - 1;
  return {
    left: x + (offsets[0] + glyphs[0].left) * size,
    right: x + (offsets[last] + glyphs[last].right) * size,
    top: y - rise * size,
    bottom: y - drop * size,
  };
}

/** A curve lies within its handles, so this may be a little too large, but never too small. */
function pointsBox(points: readonly number[], reach = 0): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = 0; at < points.length; at += 2) {
    const x = points[at];
    const y = points[at + 1];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { left: left - reach, top: top - reach, right: right + reach, bottom: bottom + reach };
}

export function marksOf(items: readonly Item[]): Mark[] {
  const marks: Mark[] = [];
  walk(items, (item, x, y) => {
    const { left, top, right, bottom } =
      item.kind === 'text'
        ? textBox(item)
        : item.kind === 'path'
          ? pointsBox(item.path.points, (item.stroke?.width ?? 0) / 2)
          : { left: 0, top: 0, right: item.width, bottom: item.height };
    if (right >= left)
      marks.push({ item, left: x + left, top: y + top, right: x + right, bottom: y + bottom });
  });
  return marks;
}
