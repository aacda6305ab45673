// Eyes, nostrils and buttons: small, dark, and lighter on every side. They are drawn solid.
import type { Job } from '../core/job';
import type { Evidence } from './evidence';
import { maskBelow, meanOver, paint, piecesOf, spanOf, type Mask } from './plane';

/** Large spots are sought in a blurred picture, where a pupil comes apart from the lid that it touches. */
const SEARCHES = [
  { plane: 'softLightness', under: 5, areas: [60, 1400] },
  { plane: 'softLightness', under: 9, areas: [60, 1400] },
  { plane: 'softLightness', under: 16, areas: [60, 400] },
  { plane: 'lightness', under: 20, areas: [5, 120] },
  { plane: 'lightness', under: 33, areas: [5, 80] },
  { plane: 'lightness', under: 48, areas: [5, 60] },
] as const;

/** Of the square on its longer side. */
const LEAST_SHARE = 0.22;
/** How much lighter its surroundings must be: always, in the background, and for each unit of grain. */
const CONTRAST = { least: 19, background: 14, grain: 15 };
const CALM_GRAIN = 2.2;
/** Its surroundings are sampled this many pixels beyond it, all round. */
const BEYOND = 5;
const DIRECTIONS = 12;
/** An eye has a brow or a lid on one side, which is as dark. */
const DARK_SIDES = 3;

function standsOut(pixels: number[], { width, height, lightness, grain, subject }: Evidence): boolean {
  const area = pixels.length;
  const span = spanOf(pixels, width);
  const x = pixels.reduce((sum, pixel) => sum + (pixel % width), 0) / area;
  const y = pixels.reduce((sum, pixel) => sum + Math.floor(pixel / width), 0) / area;
  if (area < LEAST_SHARE * span * span) return false;
  const around: number[] = [];
  for (let at = 0; at < DIRECTIONS; at++) {
    const [dx, dy] = [Math.cos, Math.sin].map((wave) => wave((2 * Math.PI * at) / DIRECTIONS));
    const edge = pixels.reduce(
      (most, pixel) => Math.max(most, ((pixel % width) - x) * dx + (Math.floor(pixel / width) - y) * dy),
      0,
    );
    const [col, row] = [Math.round(x + (edge + BEYOND) * dx), Math.round(y + (edge + BEYOND) * dy)];
    if (col < 0 || row < 0 || col >= width || row >= height) return false;
    around.push(row * width + col);
  }
  const surroundings = around.map((pixel) => lightness[pixel]).sort((a, b) => a - b)[DARK_SIDES];
  const needed =
    CONTRAST.least +
    CONTRAST.background * (1 - meanOver(subject, pixels)) +
    CONTRAST.grain * Math.max(0, meanOver(grain, around) - CALM_GRAIN);
  return surroundings - meanOver(lightness, pixels) > needed;
}

export function* darkSpots(evidence: Evidence): Job<Mask> {
  const solid = new Uint8Array(evidence.lightness.length);
  for (const [index, { plane, under, areas }] of SEARCHES.entries()) {
    yield index / SEARCHES.length;
    for (const piece of piecesOf(maskBelow(evidence[plane], under, evidence), evidence.width)) {
      if (piece.length >= areas[0] && piece.length <= areas[1] && standsOut(piece, evidence))
        paint(solid, piece, 1);
    }
  }
  return solid;
}
