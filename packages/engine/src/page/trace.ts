// Text and paths turned and scaled, as on a cover.
import { inTurn, mapPoints, type Matrix } from './framing';
import { walk, type Item, type Path, type PathItem, type TracedText } from './model';
import { HAIRLINE } from './shapes';

export const moving = (x: number, y: number): Matrix => [1, 0, 0, 1, x, y];

/** Clockwise, about the origin. */
export function turning(degrees: number): Matrix {
  const [cos, sin] = [Math.cos, Math.sin].map((wave) => wave((degrees * Math.PI) / 180));
  return [cos, sin, -sin, cos, 0, 0];
}

const mapped = (matrix: Matrix, { verbs, points }: Path): Path => ({
  verbs,
  points: mapPoints(matrix, points),
});

/** Pictures cannot be turned, and are left out. */
export function traced(items: readonly Item[], matrix: Matrix): (PathItem | TracedText)[] {
  const scale = Math.hypot(matrix[0], matrix[1]);
  const paths: (PathItem | TracedText)[] = [];
  walk(items, (item, x, y) => {
    const placing = inTurn(moving(x, y), matrix);
    if (item.kind === 'text') {
      if (item.glyphs.some(({ text }) => text !== ' ')) paths.push({ kind: 'traced', text: item, placing });
    } else if (item.kind === 'path') {
      const stroke = item.stroke && { ...item.stroke, width: Math.max(HAIRLINE, item.stroke.width * scale) };
      paths.push({ ...item, path: mapped(placing, item.path), stroke });
    }
  });
  return paths;
}
