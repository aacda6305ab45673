// Black and white pictures at one bit a pixel.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { deflateSync, inflateSync } from 'fflate';
import { emptyBitmap, rowBytes, type Bitmap } from '../core/bitmap';
import type { Extent } from './plane';

/** As it is stored. */
export interface BitmapArt extends Extent {
  /** The bits, deflated, in base64. */
  packed: string;
}

export const pack = ({ width, height, bits }: Bitmap): BitmapArt => ({
  width,
  height,
  packed: toBase64(deflateSync(bits, { level: 3 })),
});

export function unpack({ width, height, packed }: BitmapArt): Bitmap {
  const bitmap = emptyBitmap(width, height);
  inflateSync(fromBase64(packed), { out: bitmap.bits });
  return bitmap;
}

/** Each pixel becomes a square of `factor` pixels a side. */
export function enlarged(bitmap: Bitmap, factor: number): Bitmap {
  if (factor === 1) return bitmap;
  const { width, height, bits } = bitmap;
  const large = emptyBitmap(width * factor, height * factor);
  const [from, to] = [rowBytes(width), rowBytes(large.width)];
  for (let y = 0; y < height; y++) {
    const row = y * factor * to;
    for (let x = 0; x < width; x++) {
      if ((bits[y * from + (x >> 3)] & (128 >> (x & 7))) === 0) continue;
      for (let at = x * factor; at < (x + 1) * factor; at++) large.bits[row + (at >> 3)] |= 128 >> (at & 7);
    }
    for (let copy = 1; copy < factor; copy++) large.bits.copyWithin(row + copy * to, row, row + to);
  }
  return large;
}

/** Adds to `bits` a copy of them moved right by fewer than 8 pixels, or left if `by` is negative. */
function smearAlong(bits: Uint8Array, stride: number, by: number): void {
  const step = by > 0 ? 1 : -1;
  for (let row = 0; row < bits.length; row += stride) {
    for (let at = by > 0 ? row : row + stride - 1, left = stride, carried = 0; left > 0; left--, at += step) {
      const byte = bits[at];
      bits[at] = byte | carried | (by > 0 ? byte >> by : byte << -by);
      carried = by > 0 ? byte << (8 - by) : byte >> (8 + by);
    }
  }
}

function smearDown(bits: Uint8Array, offset: number): void {
  if (offset > 0) for (let at = bits.length - 1; at >= offset; at--) bits[at] |= bits[at - offset];
  else for (let at = 0; at < bits.length + offset; at++) bits[at] |= bits[at - offset];
}

/** Each black pixel grows to a square of this side. */
export function dilated(bitmap: Bitmap, side: number): Bitmap {
  const bits = bitmap.bits.slice();
  const stride = rowBytes(bitmap.width);
  for (const [sign, reach] of [
    [1, side >> 1],
    [-1, (side - 1) >> 1],
  ]) {
    // Each step can double what has been covered.
    for (let covered = 0; covered < reach;) {
      const by = Math.min(covered + 1, reach - covered, 7);
      smearAlong(bits, stride, sign * by);
      smearDown(bits, sign * by * stride);
      covered += by;
    }
  }
  return { ...bitmap, bits };
}
