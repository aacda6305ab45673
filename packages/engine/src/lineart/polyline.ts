// Lines as flat lists of x, y pairs.

export type Polyline = number[];

const RESTORED = 0.7;
/** A sweep is this much smoother than a line, and stands in for it where they are within this many pixels. */
const SWEEP = 3;
const SWEEP_WITHIN = 1.4;

export const isClosed = (line: Polyline): boolean =>
  line.length > 4 && line[0] === line[line.length - 2] && line[1] === line[line.length - 1];

/** The square of the distance from a point to the segment between the points at `from` and `to` of a line. */
export function squaredDistance(x: number, y: number, line: Polyline, from: number, to: number): number {
  const dx = line[to] - line[from];
  const dy = line[to + 1] - line[from + 1];
  const offX = x - line[from];
  const offY = y - line[from + 1];
  const along = (offX * dx + offY * dy) / (dx * dx + dy * dy || 1);
  const share = along < 0 ? 0 : along > 1 ? 1 : along;
  return (offX - share * dx) * (offX - share * dx) + (offY - share * dy) * (offY - share * dy);
}

/** Keeps the points needed to stay within `tolerance` of the line (Ramer, Douglas and Peucker). */
export function simplified(line: Polyline, tolerance: number): Polyline {
  const kept = line.slice(0, 2);
  const ends = [line.length - 2];
  for (let start = 0; ends.length > 0;) {
    const end = ends[ends.length - 1];
    let farthest = -1;
    let most = tolerance * tolerance;
    for (let at = start + 2; at < end; at += 2) {
      const distance = squaredDistance(line[at], line[at + 1], line, start, end);
      if (distance > most) {
        farthest = at;
        most = distance;
      }
    }
    if (farthest >= 0) ends.push(farthest);
    else {
      kept.push(line[end], line[end + 1]);
      start = end;
      ends.pop();
    }
  }
  return kept;
}

/** A Gaussian along a line of evenly spaced points. Its ends stay put, unless it is a loop. */
function averaged(line: Polyline, sigma: number, loop: boolean): Polyline {
  const last = line.length / 2 - 1;
  const radius = Math.min(last, Math.ceil(2 * sigma));
  const weights = Array.from({ length: radius + 1 }, (_, at) => Math.exp(-(at * at) / (2 * sigma * sigma)));
  const total = 2 * weights.reduce((sum, weight) => sum + weight) - 1;
  const result = line.slice();
  for (let axis = 0; axis < 2; axis++) {
    // Past an end, a line goes on as its own reflection through that end.
    const values = Array.from({ length: last + 1 + 2 * radius }, (_, padded) => {
      const at = padded - radius;
      if (at >= 0 && at <= last) return line[2 * at + axis];
      if (loop) return line[2 * ((at + last) % last) + axis];
      const end = at < 0 ? 0 : last;
      return 2 * line[2 * end + axis] - line[2 * (2 * end - at) + axis];
    });
    for (let at = 0; at <= last; at++) {
      let sum = values[at + radius];
      for (let off = 1; off <= radius; off++)
        sum += weights[off] * (values[at + radius - off] + values[at + radius + off]);
      result[2 * at + axis] = sum / total;
    }
  }
  return result;
}

/** Averaging alone would shrink every bend, so what a second averaging takes is given back. */
export function smoothed(line: Polyline, sigma: number): Polyline {
  const loop = isClosed(line);
  const reach = Math.min(sigma, line.length / 2 / (loop ? 10 : 4));
  const once = averaged(line, reach, loop);
  const twice = averaged(once, reach, loop);
  const result = once.map((value, at) => value + RESTORED * (value - twice[at]));
  return loop ? [...result.slice(0, -2), result[0], result[1]] : result;
}

/** Smooths as a hand would: into long sweeps where the line allows, and only a little where it really bends. */
export function swept(line: Polyline, sigma: number): Polyline {
  const near = smoothed(line, sigma);
  const far = smoothed(line, sigma * SWEEP);
  const gaps = averaged(
    near.map((value, at) => (value - far[at]) ** 2),
    sigma * 2,
    isClosed(line),
  );
  return near.map((value, at) => {
    const squaredGap = gaps[at] + gaps[at ^ 1];
    return value + (far[at] - value) * Math.exp(-Math.max(0, squaredGap) / SWEEP_WITHIN ** 2);
  });
}
