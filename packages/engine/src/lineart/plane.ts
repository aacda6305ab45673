// Pictures as planes of numbers, row after row.

export interface Extent {
  width: number;
  height: number;
}

/** Four bytes a pixel, opaque. */
export interface Raster extends Extent {
  rgba: Uint8Array;
}

export type Plane = Float32Array;

/** 1 for ink. Its outermost pixels stay 0, so that every ink pixel has eight neighbors. */
export type Mask = Uint8Array;

/** The steps to a pixel's neighbors, clockwise from the one above. Those at even places share a side with it. */
export const ringOf = (width: number): number[] => [
  -width,
  1 - width,
  1,
  width + 1,
  width,
  width - 1,
  -1,
  -width - 1,
];

/** Averages along rows and writes columns, so that two calls blur both ways. */
function boxRows(from: Plane, to: Plane, width: number, height: number, radius: number): void {
  const share = 1 / (2 * radius + 1);
  for (let y = 0; y < height; y++) {
    const first = y * width;
    const last = first + width - 1;
    let sum = from[first] * radius;
    for (let at = first; at <= first + radius; at++) sum += from[at < last ? at : last];
    for (
      let out = y, lead = first + radius + 1, trail = first - radius;
      trail + radius <= last;
      out += height
    ) {
      to[out] = sum * share;
      sum += from[lead < last ? lead : last] - from[trail > first ? trail : first];
      lead++;
      trail++;
    }
  }
}

/** One box filter for each radius. Two of radius r are near a Gaussian of σ = 0.8 r + 0.4. */
export function blurred(plane: Plane, { width, height }: Extent, ...radii: number[]): Plane {
  const turned = new Float32Array(plane.length);
  const result = new Float32Array(plane.length);
  radii.forEach((radius, pass) => {
    boxRows(pass === 0 ? plane : result, turned, width, height, radius);
    boxRows(turned, result, height, width, radius);
  });
  return result;
}

/** The value that this share of the plane lies under, from a sample of it. */
export function percentile(plane: Plane, share: number): number {
  const stride = 37;
  const sample = Float32Array.from(
    { length: Math.ceil(plane.length / stride) },
    (_, at) => plane[at * stride],
  );
  return sample.sort()[Math.floor(share * (sample.length - 1))];
}

export function clearBorder(mask: Mask, { width, height }: Extent): Mask {
  mask.fill(0, 0, width).fill(0, -width);
  for (let y = 1; y < height; y++) mask[y * width] = mask[y * width - 1] = 0;
  return mask;
}

export function maskAbove(plane: Plane, level: number, extent: Extent): Mask {
  const mask = new Uint8Array(plane.length);
  for (let at = 0; at < plane.length; at++) if (plane[at] > level) mask[at] = 1;
  return clearBorder(mask, extent);
}

export function maskBelow(plane: Plane, level: number, extent: Extent): Mask {
  const mask = new Uint8Array(plane.length);
  for (let at = 0; at < plane.length; at++) if (plane[at] < level) mask[at] = 1;
  return clearBorder(mask, extent);
}

export function pixelsOf(mask: Mask): number[] {
  const pixels: number[] = [];
  for (let at = mask.indexOf(1); at >= 0; at = mask.indexOf(1, at + 1)) pixels.push(at);
  return pixels;
}

/** The pieces of a mask, each as its pixels. Pixels that meet at a corner are joined. */
export function piecesOf(mask: Mask, width: number): number[][] {
  const ring = ringOf(width);
  const left = mask.slice();
  const pieces: number[][] = [];
  for (let start = left.indexOf(1); start >= 0; start = left.indexOf(1, start)) {
    const piece = [start];
    left[start] = 0;
    for (let next = 0; next < piece.length; next++) {
      for (let side = 0; side < 8; side++) {
        const pixel = piece[next] + ring[side];
        if (left[pixel] === 0) continue;
        left[pixel] = 0;
        piece.push(pixel);
      }
    }
    pieces.push(piece);
  }
  return pieces;
}

export function meanOver(plane: Plane, pixels: readonly number[]): number {
  let sum = 0;
  for (let at = 0; at < pixels.length; at++) sum += plane[pixels[at]];
  return sum / pixels.length;
}

export function paint(mask: Mask, pixels: readonly number[], value: 0 | 1): void {
  for (let at = 0; at < pixels.length; at++) mask[pixels[at]] = value;
}

/** The longer side of the box round some pixels. */
export function spanOf(pixels: readonly number[], width: number): number {
  let [left, right, first, last] = [width, 0, Infinity, 0];
  for (const pixel of pixels) {
    left = Math.min(left, pixel % width);
    right = Math.max(right, pixel % width);
    first = Math.min(first, pixel);
    last = Math.max(last, pixel);
  }
  return 1 + Math.max(right - left, Math.floor(last / width) - Math.floor(first / width));
}

/** Each pixel's distance from the nearest one whose value is `from`, or from the picture's edge. */
export function distancesFrom(mask: Mask, from: 0 | 1, { width, height }: Extent): Plane {
  const distances = new Float32Array(mask.length);
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at++)
      if (mask[at] !== from) distances[at] = 1e6;
  }
  for (let step = 1; step >= -1; step -= 2) {
    const end = step > 0 ? mask.length : -1;
    for (let at = step > 0 ? 0 : mask.length - 1; at !== end; at += step) {
      let best = distances[at];
      if (best === 0) continue;
      const row = at - step * width;
      let other = distances[at - step] + 1;
      if (other < best) best = other;
      if ((other = distances[row] + 1) < best) best = other;
      if ((other = distances[row - 1] + 1.4) < best) best = other;
      if ((other = distances[row + 1] + 1.4) < best) best = other;
      distances[at] = best;
    }
  }
  return distances;
}
