// Cutting lines with an eraser or a loop.
import { simplified, squaredDistance, type Polyline } from './polyline';

export type Area = (x: number, y: number) => boolean;

export function boundsOf(line: Polyline, margin = 0) {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let at = 0; at < line.length; at += 2) {
    box.left = Math.min(box.left, line[at] - margin);
    box.right = Math.max(box.right, line[at] + margin);
    box.top = Math.min(box.top, line[at + 1] - margin);
    box.bottom = Math.max(box.bottom, line[at + 1] + margin);
  }
  return box;
}

export const boundsMeet = (one: ReturnType<typeof boundsOf>, other: ReturnType<typeof boundsOf>): boolean =>
  one.left <= other.right && other.left <= one.right && one.top <= other.bottom && other.top <= one.bottom;

export function near(line: Polyline, radius: number): Area {
  const { left, top, right, bottom } = boundsOf(line, radius);
  return (x, y) => {
    if (x < left || x > right || y < top || y > bottom) return false;
    for (let at = 2; at < line.length; at += 2)
      if (squaredDistance(x, y, line, at - 2, at) < radius * radius) return true;
    return false;
  };
}

export const outside =
  (loop: Polyline): Area =>
  (x, y) => {
    let inside = false;
    for (let at = 0, before = loop.length - 2; at < loop.length; before = at, at += 2) {
      if (loop[at + 1] > y === loop[before + 1] > y) continue;
      const share = (y - loop[at + 1]) / (loop[before + 1] - loop[at + 1]);
      if (x < loop[at] + share * (loop[before] - loop[at])) inside = !inside;
    }
    return !inside;
  };

/** Points about `spacing` apart along cubic curves, given as a start and then three points for each. */
export function pointsAlong(curves: readonly number[], spacing: number): Polyline {
  const points = curves.slice(0, 2);
  for (let at = 0; at + 6 < curves.length; at += 6) {
    const steps =
      Math.ceil(Math.hypot(curves[at + 6] - curves[at], curves[at + 7] - curves[at + 1]) / spacing) || 1;
    for (let step = 1; step <= steps; step++) {
      const t = step / steps;
      const u = 1 - t;
      for (let axis = at; axis < at + 2; axis++) {
        points.push(
          u * u * (u * curves[axis] + 3 * t * curves[axis + 2]) +
            t * t * (3 * u * curves[axis + 4] + t * curves[axis + 6]),
        );
      }
    }
  }
  return points;
}

/** The runs of closely spaced points that lie clear of an area, or `null` if all do. Shorter runs are dropped. */
export function clearOf(
  points: Polyline,
  area: Area,
  fewestPoints: number,
  tolerance: number,
): Polyline[] | null {
  const runs: Polyline[] = [[]];
  for (let at = 0; at < points.length; at += 2) {
    if (!area(points[at], points[at + 1])) runs[runs.length - 1].push(points[at], points[at + 1]);
    else if (runs.length === 1 || runs[runs.length - 1].length > 0) runs.push([]);
  }
  return runs.length === 1
    ? null
    : runs.filter((run) => run.length >= 2 * fewestPoints).map((run) => simplified(run, tolerance));
}
