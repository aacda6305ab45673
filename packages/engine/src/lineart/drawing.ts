// The Drawing style, for a photo or scan of a sketch. It follows the middle of each line, where an edge
// finder would draw both its sides.
import { step, type Job } from '../core/job';
import { vectorArt, type Detail, type VectorArt } from './art';
import { toGray } from './color';
import { bridgeGaps, openCrampedCells } from './mend';
import { outlinesOf } from './outlines';
import {
  blurred,
  distancesFrom,
  maskAbove,
  maskBelow,
  paint,
  percentile,
  piecesOf,
  pixelsOf,
  spanOf,
  type Extent,
  type Mask,
  type Plane,
  type Raster,
} from './plane';
import { pruneSpurs, thinning } from './skeleton';
import { strokesOf } from './strokes';

/** All lengths here are pixels at this size. */
export const DRAWING_PIXELS = 1_000_000;

const BY_DETAIL: Record<
  Detail,
  { blurs: number[]; speck: number; spur: number; cell: number; smoothing: number }
> = {
  low: { blurs: [2, 1], speck: 26, spur: 16, cell: 4, smoothing: 4 },
  medium: { blurs: [1], speck: 12, spur: 8, cell: 2.2, smoothing: 2.6 },
  high: { blurs: [1], speck: 6, spur: 4, cell: 1.5, smoothing: 1.6 },
};
/** Lines up to about twice this wide are told from shadows. */
const PAPER_REACH = 14;
/** A shadow leaves at least this share of the paper's light. Anything darker is ink, however wide. */
const DEEPEST_SHADOW = 0.26;
/** A mark must somewhere be this many times as dark as the threshold. */
const SURE = 1.5;
/** Ink is solid where it is this many times as thick as the drawing's usual line, and this far from paper. */
const SOLID_THICKNESS = 2.2;
const LEAST_SOLID_DEPTH = 5;
/** A dot, such as an eye, is no speck: it is this wide, this dark, and fills this much of its square. */
const LEAST_DOT = 8;
const DOT_DARKNESS = 0.6;
const DOT_SHARE = 0.55;
/** The grain of paper is about this dark. */
const FAINTEST = 0.04;
const SHADOW_TIP = 5 * PAPER_REACH;
const BRIDGE = 7;

/** Along rows, written as columns: the lightest (`sign` 1) or darkest (-1) value within `PAPER_REACH`. */
function extremeRows(plane: Plane, width: number, height: number, sign: number): Plane {
  const result = new Float32Array(plane.length);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    for (let x = 0, best = -Infinity, bestAt = -Infinity; x < width; x++) {
      const last = x + PAPER_REACH < width ? x + PAPER_REACH : width - 1;
      const stale = bestAt < x - PAPER_REACH;
      if (stale) best = -Infinity;
      for (let at = !stale ? last : x > PAPER_REACH ? x - PAPER_REACH : 0; at <= last; at++) {
        if (sign * plane[row + at] >= best) best = sign * plane[row + (bestAt = at)];
      }
      result[x * height + y] = sign * best;
    }
  }
  return result;
}

/**
 * How much of the paper's light each pixel lacks, from 0 to 1. The paper is the picture with its lines
 * closed over: spreading the light and then the dark again keeps a shadow's edge where it was.
 */
function* darknessOf(gray: Plane, { width, height }: Extent): Job<Plane> {
  let paper = gray;
  for (const [pass, sign] of [1, 1, -1, -1].entries()) {
    yield pass / 4;
    paper =
      pass % 2 === 0 ? extremeRows(paper, width, height, sign) : extremeRows(paper, height, width, sign);
  }
  yield 1;
  const white = Math.max(1, percentile(gray, 0.98));
  return paper.map((light, at) => 1 - gray[at] / (light > DEEPEST_SHADOW * white ? light : white));
}

/** Lines that lie close are kept apart by asking each pixel to be about as dark as its neighborhood. */
function inkOf(darkness: Plane, extent: Extent, level: number): Mask {
  const around = blurred(darkness, extent, 3);
  const ink = maskAbove(darkness, level, extent);
  paint(
    ink,
    pixelsOf(ink).filter((pixel) => darkness[pixel] < 0.7 * around[pixel]),
    0,
  );
  return ink;
}

/** Takes the wide areas and the dots out of the lines. */
function* partSolids(lines: Mask, ink: Mask, extent: Extent): Job<Mask> {
  const depths = distancesFrom(ink, 0, extent);
  const usual = Float32Array.from(pixelsOf(lines), (pixel) => depths[pixel]).sort();
  const depth = Math.max(LEAST_SOLID_DEPTH, SOLID_THICKNESS * (usual[usual.length >> 1] ?? 0));
  yield 0.5;
  const cores = maskAbove(depths, depth, extent);
  const solid = cores.includes(1) ? maskBelow(distancesFrom(cores, 1, extent), depth + 1.5, extent) : cores;
  yield 0.7;
  paint(
    solid,
    pixelsOf(solid).filter((pixel) => !ink[pixel]),
    0,
  );
  yield 0.8;
  for (const mark of piecesOf(ink, extent.width)) {
    const span = spanOf(mark, extent.width);
    if (span <= 3 * depth && mark.length > DOT_SHARE * span * span) paint(solid, mark, 1);
  }
  paint(lines, pixelsOf(solid), 0);
  return solid;
}

/** `threshold` is the share of the paper's light, out of 255, that a pixel must lack to be ink. */
export function* drawingArt(raster: Raster, detail: Detail, threshold: number): Job<VectorArt> {
  const { width, height } = raster;
  const { blurs, speck, spur, cell, smoothing } = BY_DETAIL[detail];
  const level = Math.max(FAINTEST, threshold / 255);
  const sharp = toGray(raster, new Float32Array(width * height));
  yield 0.1;
  const gray = blurred(sharp, raster, ...blurs);
  const darkness = yield* step(darknessOf(gray, raster), 1, 3);
  yield 0.68;
  const ink = inkOf(darkness, raster, level);
  const isAtEdge = (pixel: number) =>
    (pixel + 2) % width < 4 || pixel < 2 * width || pixel >= (height - 2) * width;
  yield 0.7;
  for (const mark of piecesOf(ink, width)) {
    const span = spanOf(mark, width);
    const darkest = mark.reduce((most, pixel) => Math.max(most, darkness[pixel]), 0);
    const isDot = span >= LEAST_DOT && mark.length > DOT_SHARE * span * span && darkest > DOT_DARKNESS;
    // Where a shadow meets the picture's edge at a slant, its tip is as thin as a line.
    const isShadowTip = span < SHADOW_TIP && darkest < DOT_DARKNESS && mark.some(isAtEdge);
    if (isShadowTip || darkest < Math.min(SURE * level, (1 + level) / 2) || (span < speck && !isDot))
      paint(ink, mark, 0);
  }
  yield 0.75;
  const lines = yield* step(thinning(ink.slice(), width), 30, 40);
  yield 0.78;
  yield* step(openCrampedCells(lines, raster, cell, darkness), 78, 100);
  yield 0.79;
  pruneSpurs(lines, width, spur);
  yield 0.795;
  bridgeGaps(lines, raster, BRIDGE);
  yield 0.8;
  const solid = yield* step(partSolids(lines, ink, raster), 8, 10);
  yield 0.9;
  return vectorArt(
    raster,
    yield* step(
      strokesOf(lines, width, () => smoothing),
      9,
      10,
    ),
    outlinesOf(solid, width),
  );
}
