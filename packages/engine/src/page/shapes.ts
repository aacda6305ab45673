import { BLACK, type Color, type Path, type PathItem, type Stroke } from './model';

/** The thinnest line that a print-on-demand press holds. */
export const HAIRLINE = 0.75;

/** How far a cubic curve's handles reach to draw a quarter circle of radius 1. */
const ARC = 0.5523;

export const stroked = (path: Path, width: number, more?: Partial<Stroke>): PathItem => ({
  kind: 'path',
  path,
  stroke: { color: BLACK, width, ...more },
});

export const filled = (path: Path, fill: Color = BLACK): PathItem => ({ kind: 'path', path, fill });

export const line = (x1: number, y1: number, x2: number, y2: number): Path => ({
  verbs: 'ML',
  points: [x1, y1, x2, y2],
});

export const polygon = (...points: number[]): Path => ({
  verbs: `M${'L'.repeat(points.length / 2 - 1)}Z`,
  points,
});

export function joined(paths: readonly Path[]): Path {
  const whole: Path = { verbs: '', points: [] };
  for (const { verbs, points } of paths) {
    whole.verbs += verbs;
    for (const value of points) whole.points.push(value);
  }
  return whole;
}

export function rectangle(left: number, top: number, width: number, height: number, radius = 0): Path {
  const right = left + width;
  const bottom = top + height;
  if (radius === 0) return polygon(left, top, right, top, right, bottom, left, bottom);
  const handle = radius * (1 - ARC);
  return {
    verbs: 'MLCLCLCLCZ',
    // prettier-ignore
    points: [
      left + radius, top,
      right - radius, top, right - handle, top, right, top + handle, right, top + radius,
      right, bottom - radius, right, bottom - handle, right - handle, bottom, right - radius, bottom,
      left + radius, bottom, left + handle, bottom, left, bottom - handle, left, bottom - radius,
      left, top + radius, left, top + handle, left + handle, top, left + radius, top,
    ],
  };
}

/** The outline of a round-ended bar between two points. */
export function capsule(x1: number, y1: number, x2: number, y2: number, radius: number): Path {
  const length = Math.sqrt((x2 - x1) * (x2 - x1) + (y2 - y1) * (y2 - y1));
  const cos = (x2 - x1) / length;
  const sin = (y2 - y1) / length;
  const { verbs, points } = rectangle(-radius, -radius, length + 2 * radius, 2 * radius, radius);
  for (let at = 0; at < points.length; at += 2) {
    const along = points[at];
    const across = points[at + 1];
    points[at] = x1 + along * cos - across * sin;
    points[at + 1] = y1 + along * sin + across * cos;
  }
  return { verbs, points };
}
