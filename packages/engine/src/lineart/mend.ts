// Makes a net of thin lines fit to color: gaps closed, and no cell too small for a crayon.
import type { Job } from '../core/job';
import { distancesFrom, meanOver, ringOf, type Extent, type Mask, type Plane } from './plane';
import { branchesOf, erase, thin, type Branch } from './skeleton';

/** A loose end's direction is taken over this many pixels. */
const AIM = 7;
/** A rung's ends lie on the lines that it joins, and are as strong. */
const RUNG_ENDS = 2;
/** Turns from straight ahead at which a line is looked for, in radians. */
const TURNS = [0, 0.25, -0.25, 0.5, -0.5, 0.8, -0.8];

/** Carries each loose end on to a line that lies ahead of it, within `reach`, or to the picture's edge. */
export function bridgeGaps(mask: Mask, { width, height }: Extent, reach: number): Mask {
  function extend(pixels: number[]) {
    const [end, back] = [pixels[0], pixels[Math.min(AIM, pixels.length - 1)]];
    const [x, y] = [end % width, Math.floor(end / width)];
    const heading = Math.atan2(y - Math.floor(back / width), x - (back % width));
    const own = pixels.slice(0, AIM);
    let best: number[] = [];
    // A short stroke says little of where it is going.
    let bestCost = Math.min(reach, 3 + pixels.length / 2);
    for (const turn of TURNS) {
      const [dx, dy] = [Math.cos(heading + turn), Math.sin(heading + turn)];
      const penalty = 1 + 1.5 * Math.abs(turn);
      const ray: number[] = [];
      for (let length = 1; length * penalty < bestCost; length++) {
        const [col, row] = [Math.round(x + dx * length), Math.round(y + dy * length)];
        const pixel = row * width + col;
        const atEdge = col < 1 || row < 1 || col > width - 2 || row > height - 2;
        if (!atEdge) ray.push(pixel);
        const touches = (step: number) => mask[pixel + step] === 1 && !own.includes(pixel + step);
        if (atEdge || [0, 1, -1, width, -width].some(touches)) [best, bestCost] = [ray, length * penalty];
      }
    }
    for (const pixel of best) mask[pixel] = 1;
  }

  for (const { pixels, loose } of branchesOf(mask, width)) {
    if (pixels.length < 4) continue;
    if (loose[0]) extend(pixels);
    if (loose[1]) extend([...pixels].reverse());
  }
  return thin(mask, width);
}

/** For each white pixel of a cell with no room for a circle of `radius`, that cell’s number, from 1. */
function crampedCells(mask: Mask, extent: Extent, radius: number): Int32Array {
  const { width } = extent;
  const distances = distancesFrom(mask, 1, extent);
  const ROOMY = -1;
  const cells = new Int32Array(mask.length);
  const ring = ringOf(width);
  let count = 0;
  for (let start = width; start < mask.length - width; start++) {
    if (distances[start] !== 1 || cells[start] !== 0) continue;
    // The search for room stops as soon as it finds some, so large cells cost little.
    const found = [start];
    let roomy = false;
    cells[start] = ++count;
    for (let next = 0; next < found.length && !roomy; next++) {
      for (let side = 0; side < 8; side += 2) {
        const pixel = found[next] + ring[side];
        if (distances[pixel] === 0 || cells[pixel] === count) continue;
        if (cells[pixel] === ROOMY || distances[pixel] >= radius) roomy = true;
        cells[pixel] = count;
        found.push(pixel);
      }
    }
    if (roomy) for (let at = 0; at < found.length; at++) cells[found[at]] = ROOMY;
  }
  return cells;
}

/** Opens each cramped cell into a neighbor, by taking away the faintest of its longer sides. */
export function* openCrampedCells(mask: Mask, extent: Extent, radius: number, strengths: Plane): Job<Mask> {
  const { width } = extent;
  const cells = crampedCells(mask, extent, radius);
  yield 0.5;
  const sidesOf = new Map<number, Branch[]>();
  for (const branch of branchesOf(mask, width)) {
    const middle = branch.pixels[branch.pixels.length >> 1];
    if (branch.pixels.length < 3 || branch.loose.includes(true)) continue;
    for (const cell of new Set([1, -1, width, -width].map((step) => cells[middle + step]))) {
      if (cell > 0) sidesOf.set(cell, [...(sidesOf.get(cell) ?? []), branch]);
    }
  }
  const erased = new Set<Branch>();
  for (const sides of sidesOf.values()) {
    if (sides.some((side) => erased.has(side))) continue;
    const worth = ({ pixels }: Branch) => meanOver(strengths, pixels) / pixels.length ** 0.3;
    const faintest = sides.reduce((least, side) => (worth(side) < worth(least) ? side : least));
    erase(mask, faintest);
    erased.add(faintest);
  }
  yield 0.8;
  return thin(mask, width);
}

/** Removes short, faint lines between two others, such as the rungs that a thin band gets. */
export function dropRungs(
  mask: Mask,
  width: number,
  longest: number,
  strengths: Plane,
  faintest: number,
): Mask {
  for (const branch of branchesOf(mask, width)) {
    const { pixels, loose } = branch;
    if (loose.includes(true) || pixels.length < RUNG_ENDS * 2 + 1 || pixels.length > longest) continue;
    if (meanOver(strengths, pixels.slice(RUNG_ENDS, -RUNG_ENDS)) < faintest) erase(mask, branch);
  }
  return thin(mask, width);
}

/** Removes short side branches that end within `near` of another line: what is left of a cell that was opened. */
export function dropHooks(mask: Mask, width: number, longest: number, near: number): Mask {
  for (const branch of branchesOf(mask, width)) {
    const { pixels, loose } = branch;
    if (loose[0] === loose[1] || pixels.length > longest) continue;
    const tip = pixels[loose[0] ? 0 : pixels.length - 1];
    let crowded = false;
    for (let down = -near; down <= near; down++) {
      for (let pixel = tip + down * width - near; pixel <= tip + down * width + near; pixel++) {
        crowded ||= mask[pixel] === 1 && !pixels.includes(pixel);
      }
    }
    if (crowded) erase(mask, branch);
  }
  return thin(mask, width);
}
