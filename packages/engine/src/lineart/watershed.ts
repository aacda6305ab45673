import type { Extent, Plane } from './plane';

const SEED_SPACING = 4;
const LEVELS = 256;

export interface Basins {
  /** By pixel, from 1. */
  labels: Int32Array;
  count: number;
}

/** Floods from the lowest pixel of each small square. Basins meet on the ridges, so on the picture's edges. */
export function watershed(heights: Plane, { width, height }: Extent): Basins {
  const labels = new Int32Array(heights.length);
  // A queue for each level, threaded through `next`.
  const heads = new Int32Array(LEVELS).fill(-1);
  const tails = new Int32Array(LEVELS);
  const next = new Int32Array(heights.length).fill(-1);
  let level = 0;
  let count = 0;

  function reach(pixel: number, label: number) {
    const own = heights[pixel];
    let queue = ((LEVELS * own) / (own + 0.5)) | 0;
    if (queue < level) queue = level;
    labels[pixel] = label;
    if (heads[queue] < 0) heads[queue] = pixel;
    else next[tails[queue]] = pixel;
    tails[queue] = pixel;
  }

  for (let top = 1; top < height - 1; top += SEED_SPACING) {
    for (let left = 1; left < width - 1; left += SEED_SPACING) {
      let lowest = top * width + left;
      let least = Infinity;
      const [bottom, right] = [
        Math.min(height - 1, top + SEED_SPACING),
        Math.min(width - 1, left + SEED_SPACING),
      ];
      for (let y = top; y < bottom; y++) {
        for (let at = y * width + left; at < y * width + right; at++)
          if (heights[at] < least) least = heights[(lowest = at)];
      }
      // A seed on a slope would start a basin that straddles an edge.
      const around = [
        heights[lowest - 1],
        heights[lowest + 1],
        heights[lowest - width],
        heights[lowest + width],
      ];
      if (count === 0 || least <= Math.min(...around)) reach(lowest, ++count);
    }
  }
  // The outermost pixels, which have no gradient, are never flooded.
  labels.fill(-1, 0, width).fill(-1, -width);
  for (let y = 1; y < height; y++) labels[y * width] = labels[y * width - 1] = -1;
  for (; level < LEVELS; level++) {
    for (let pixel = heads[level]; pixel >= 0; pixel = next[pixel]) {
      const label = labels[pixel];
      if (labels[pixel - 1] === 0) reach(pixel - 1, label);
      if (labels[pixel + 1] === 0) reach(pixel + 1, label);
      if (labels[pixel - width] === 0) reach(pixel - width, label);
      if (labels[pixel + width] === 0) reach(pixel + width, label);
    }
  }
  return { labels, count };
}
