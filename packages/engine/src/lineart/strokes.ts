// From a net of pixels to the long, smooth strokes of a pen.
import type { Job } from '../core/job';
import type { Mask } from './plane';
import { isClosed, swept, type Polyline } from './polyline';
import { branchesOf } from './skeleton';

/** Directions are taken over this many pixels. */
const AIM = 8;
/** Cosines of the turn: at most this much goes straight on at a junction, and more than that is a corner. */
const STRAIGHT_ON = 0.72;
const CORNER = 0.2;
/** The corners of a stroke that is smoothed more than this are taken for noise. */
const CORNERS_UNDER = 4.6;
/** An end that moves takes this many points with it. */
const PULL = 8;

function headingOf(from: number, to: number, width: number): [number, number] {
  const [x, y] = [(to % width) - (from % width), Math.floor(to / width) - Math.floor(from / width)];
  const length = Math.sqrt(x * x + y * y) || 1;
  return [x / length, y / length];
}

/** Joins the branches that run straight on through a junction. An end is `2 × branch`, or that plus 1. */
function joinBranches(branches: number[][], width: number): number[][] {
  const from = (end: number) => (end & 1 ? [...branches[end >> 1]].reverse() : branches[end >> 1]);
  const endsAt = new Map<number, { end: number; x: number; y: number }[]>();
  for (let end = 0; end < 2 * branches.length; end++) {
    const pixels = from(end);
    const [x, y] = headingOf(pixels[0], pixels[Math.min(AIM, pixels.length - 1)], width);
    endsAt.set(pixels[0], [...(endsAt.get(pixels[0]) ?? []), { end, x, y }]);
  }
  const partners = new Int32Array(2 * branches.length).fill(-1);
  for (const ends of endsAt.values()) {
    const pairs = ends.flatMap((one, at) =>
      ends
        .slice(0, at)
        .map((other) => ({ one: one.end, other: other.end, cosine: -one.x * other.x - one.y * other.y })),
    );
    for (const { one, other, cosine } of pairs.sort((a, b) => b.cosine - a.cosine)) {
      if (cosine > STRAIGHT_ON && partners[one] < 0 && partners[other] < 0)
        [partners[one], partners[other]] = [other, one];
    }
  }
  const used = new Uint8Array(branches.length);
  const ends = Array.from(partners, (_, end) => end);
  // Open paths from their ends first. What is left then is loops.
  return [...ends.filter((end) => partners[end] < 0), ...ends].flatMap((start) => {
    let path: number[] = [];
    for (let end = start; end >= 0 && !used[end >> 1]; end = partners[end ^ 1]) {
      used[end >> 1] = 1;
      path = path.slice(0, -1).concat(from(end));
    }
    return path.length > 0 ? [path] : [];
  });
}

function splitAtCorners(path: number[], width: number): number[][] {
  const cosines = path.map((pixel, at) => {
    if (at < AIM || at + AIM >= path.length) return 1;
    const [inX, inY] = headingOf(path[at - AIM], pixel, width);
    const [outX, outY] = headingOf(pixel, path[at + AIM], width);
    return inX * outX + inY * outY;
  });
  const parts: number[][] = [];
  let start = 0;
  cosines.forEach((cosine, at) => {
    if (cosine > CORNER || at < start + AIM || cosine > Math.min(...cosines.slice(at - AIM, at + AIM)))
      return;
    parts.push(path.slice(start, at + 1));
    start = at;
  });
  return [...parts, path.slice(start)];
}

/** `sigmaOf` says how much to smooth the stroke through some pixels. Strokes that met still meet. */
export function* strokesOf(
  mask: Mask,
  width: number,
  sigmaOf: (pixels: number[]) => number,
): Job<Polyline[]> {
  const branches = branchesOf(mask, width).map(({ pixels }) => pixels);
  yield 0.1;
  const paths = joinBranches(branches, width).flatMap((path) =>
    sigmaOf(path) < CORNERS_UNDER ? splitAtCorners(path, width) : [path],
  );
  const lines: Polyline[] = [];
  for (const path of paths) {
    yield 0.2 + (0.7 * lines.length) / paths.length;
    const points = path.flatMap((pixel) => [(pixel % width) + 0.5, Math.floor(pixel / width) + 0.5]);
    lines.push(swept(points, sigmaOf(path)));
  }
  const carriers = new Map<number, { line: Polyline; at: number }>();
  const isEnd = new Set(paths.flatMap((path) => [path[0], path[path.length - 1]]));
  paths.forEach((path, index) =>
    path.forEach((pixel, at) => {
      const passes = isClosed(lines[index]) || (at > 0 && at < path.length - 1);
      if (passes && isEnd.has(pixel)) carriers.set(pixel, { line: lines[index], at: 2 * at });
    }),
  );
  // Twice, since moving one stroke's end moves the junctions near it.
  for (const [index, line] of [...lines.entries(), ...lines.entries()]) {
    const last = paths[index].length - 1;
    for (const end of isClosed(line) ? [] : [0, last]) {
      const carrier = carriers.get(paths[index][end]);
      if (!carrier) continue;
      const shift = [0, 1].map((axis) => carrier.line[carrier.at + axis] - line[2 * end + axis]);
      const pull = Math.min(PULL, last);
      for (let off = 0; off < pull; off++) {
        const at = 2 * Math.abs(end - off);
        line[at] += shift[0] * (1 - off / pull);
        line[at + 1] += shift[1] * (1 - off / pull);
      }
    }
  }
  yield 1;
  return lines;
}
