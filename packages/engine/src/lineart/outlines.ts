import { pixelsOf, type Mask } from './plane';
import { smoothed, type Polyline } from './polyline';

const SMOOTHING = 1.6;

/** The outlines of solid ink. A hole runs the other way round, so that a fill leaves it open. */
export function outlinesOf(mask: Mask, width: number): Polyline[] {
  // A walk keeps ink on its right. Side 0 is a pixel's top, walked to the right, and so on clockwise.
  const ahead = [1, width, -1, -width];
  const middles = [
    [0.5, 0],
    [1, 0.5],
    [0.5, 1],
    [0, 0.5],
  ];
  const topWalked = new Uint8Array(mask.length);
  return pixelsOf(mask).flatMap((start) => {
    if (mask[start - width] || topWalked[start]) return [];
    const line: Polyline = [];
    let pixel = start;
    let side = 0;
    do {
      if (side === 0) topWalked[pixel] = 1;
      line.push((pixel % width) + middles[side][0], Math.floor(pixel / width) + middles[side][1]);
      const outward = ahead[(side + 3) & 3];
      if (mask[pixel + ahead[side] + outward]) {
        pixel += ahead[side] + outward;
        side = (side + 3) & 3;
      } else if (mask[pixel + ahead[side]]) pixel += ahead[side];
      else side = (side + 1) & 3;
    } while (pixel !== start || side !== 0);
    return [smoothed([...line, line[0], line[1]], SMOOTHING)];
  });
}
