// Text and paths as plain outlines, so that they can be turned and scaled, as on a cover.
import { remembered } from '../core/remembered';
import type { Face, Glyph } from './fonts';
import { inTurn, mapPoints, type Matrix } from './framing';
import { walk, type Item, type Path, type PathItem, type TextItem } from './model';
import { HAIRLINE, joined } from './shapes';

export const moving = (x: number, y: number): Matrix => [1, 0, 0, 1, x, y];

/** Clockwise, about the origin. */
export function turning(degrees: number): Matrix {
  const [cos, sin] = [Math.cos, Math.sin].map((wave) => wave((degrees * Math.PI) / 180));
  return [cos, sin, -sin, cos, 0, 0];
}

export const mapped = (matrix: Matrix, { verbs, points }: Path): Path => ({
  verbs,
  points: mapPoints(matrix, points),
});

const VERBS: Record<string, string> = { moveTo: 'M', lineTo: 'L', closePath: 'Z' };

/** In the font's units, with y upward. */
const outlineOf = remembered(({ id }: Glyph, face: Face): Path => {
  const path: Path = { verbs: '', points: [] };
  for (const { command, args } of face.font.getGlyph(id).path.commands) {
    path.verbs += VERBS[command] ?? 'C';
    if (command !== 'quadraticCurveTo') {
      path.points.push(...args);
      continue;
    }
    const [handleX, handleY, x, y] = args;
    const [fromX, fromY] = path.points.slice(-2);
    const toward = (end: number, handle: number) => (end + 2 * handle) / 3;
    path.points.push(
      toward(fromX, handleX),
      toward(fromY, handleY),
      toward(x, handleX),
      toward(y, handleY),
      x,
      y,
    );
  }
  return path;
});

function outlines({ face, size, x, y, glyphs, offsets }: TextItem): Path {
  const scale = size / face.font.unitsPerEm;
  return joined(
    glyphs.map((glyph, at) =>
      mapped([scale, 0, 0, -scale, x + offsets[at] * size, y], outlineOf(glyph, face)),
    ),
  );
}

/** Pictures cannot be turned, and are left out. */
export function traced(items: readonly Item[], matrix: Matrix): PathItem[] {
  const scale = Math.hypot(matrix[0], matrix[1]);
  const paths: PathItem[] = [];
  walk(items, (item, x, y) => {
    const placing = inTurn(moving(x, y), matrix);
    if (item.kind === 'text') {
      const path = mapped(placing, outlines(item));
      if (path.verbs) paths.push({ kind: 'path', path, fill: item.color });
    } else if (item.kind === 'path') {
      const stroke = item.stroke && { ...item.stroke, width: Math.max(HAIRLINE, item.stroke.width * scale) };
      paths.push({ ...item, path: mapped(placing, item.path), stroke });
    }
  });
  return paths;
}
