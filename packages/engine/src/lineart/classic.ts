// The Classic style: gray, Gaussian blur, and Sobel's edges above a threshold. The fourth step, dilation,
// depends on the size at which the page prints, so it is left to the layout.
import { emptyBitmap, rowBytes, type Bitmap } from '../core/bitmap';
import type { Job } from '../core/job';
import type { Detail } from './art';
import { pack, type BitmapArt } from './bitmap';
import { toGray } from './color';
import type { Raster } from './plane';

export const CLASSIC_LONGEST_SIDE = 3000;

/** Gaussians of radius 3, 2 and 1. */
const KERNELS: Record<Detail, number[]> = {
  low: [1, 6, 15, 20, 15, 6, 1],
  medium: [1, 4, 6, 4, 1],
  high: [1, 2, 1],
};
const PIXELS_A_STEP = 60_000;

export function* classicArt(raster: Raster, detail: Detail, threshold: number): Job<BitmapArt> {
  const { width, height } = raster;
  const kernel = KERNELS[detail];
  const radius = kernel.length >> 1;
  const total = kernel.reduce((sum, weight) => sum + weight) ** 2;
  const gray = new Uint8ClampedArray(width * height);
  const work = new Uint16Array(width * height);
  const rowAt = (y: number) => Math.max(0, Math.min(height - 1, y)) * width;
  const edges: Bitmap = emptyBitmap(width, height);
  let strongest = 0;

  function blurAlong(y: number) {
    const row = y * width;
    toGray(raster, gray, row, row + width);
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let tap = 0, from = x - radius; tap <= 2 * radius; tap++, from++) {
        sum += kernel[tap] * gray[row + (from < 0 ? 0 : from < width ? from : width - 1)];
      }
      work[row + x] = sum;
    }
  }

  function blurDown(y: number) {
    const rows = kernel.map((_, tap) => rowAt(y + tap - radius));
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let tap = 0; tap <= 2 * radius; tap++) sum += kernel[tap] * work[rows[tap] + x];
      gray[y * width + x] = sum / total;
    }
  }

  function sobel(y: number) {
    const [above, row, below] = [rowAt(y - 1), rowAt(y), rowAt(y + 1)];
    const { sqrt } = Math;
    for (let x = 0; x < width; x++) {
      const left = x > 0 ? x - 1 : x;
      const right = x < width - 1 ? x + 1 : x;
      const falling = gray[below + right] - gray[above + left];
      const rising = gray[above + right] - gray[below + left];
      const across = falling + rising + 2 * (gray[row + right] - gray[row + left]);
      const down = falling - rising + 2 * (gray[below + x] - gray[above + x]);
      const magnitude = (work[row + x] = (sqrt(across * across + down * down) + 0.5) | 0);
      if (magnitude > strongest) strongest = magnitude;
    }
  }

  // The threshold is on a scale where the picture's strongest edge is 255.
  function keepEdges(y: number) {
    const least = (threshold * strongest) / 255;
    const start = y * rowBytes(width);
    for (let x = 0; x < width; x++)
      if (work[y * width + x] > least) edges.bits[start + (x >> 3)] |= 128 >> (x & 7);
  }

  const passes = [blurAlong, blurDown, sobel, keepEdges];
  const rowsAStep = Math.ceil(PIXELS_A_STEP / width);
  for (const [done, pass] of passes.entries()) {
    for (let y = 0; y < height; y++) {
      if (y % rowsAStep === 0) yield (done + y / height) / passes.length;
      pass(y);
    }
  }
  return pack(edges);
}
