// The Clean style. The borders of regions close the shapes, but alone they turn a face into a map. Dark
// lines and spots keep the likeness, but alone they close nothing. This joins them.
import { step, type Job } from '../core/job';
import { vectorArt, type Detail, type VectorArt } from './art';
import { gatherEvidence, type Evidence } from './evidence';
import { bridgeGaps, dropHooks, dropRungs, openCrampedCells } from './mend';
import { outlinesOf } from './outlines';
import {
  distancesFrom,
  maskAbove,
  meanOver,
  paint,
  piecesOf,
  pixelsOf,
  spanOf,
  type Mask,
  type Raster,
} from './plane';
import { heightsOf, regionBorders } from './regions';
import { pruneSpurs, thin } from './skeleton';
import { darkSpots } from './spots';
import { strokesOf } from './strokes';

/** The size at which a photo is looked at, whatever its own. All lengths here are pixels at this size. */
export const CLEAN_PIXELS = 280_000;

const STRICTNESS: Record<Detail, number> = { low: 1.4, medium: 1, high: 0.72 };
const BORDER_COST = 0.3;
/** A line is traced where it is this dark, and kept if its darkness over the mean adds up to the sum. */
const LINE_FROM = 0.45;
const LINE_MEAN = 0.66;
const LINE_SUM = 4.5;
/** A line this near a border is the same line. */
const NEAR = 3.5;
const BRIDGE = 18;
const SPUR = 7;
const RUNG = 16;
const FAINT_RUNG = 0.5;
const HOOK = 22;
const HOOK_NEAR = 4;
/** The radius of the least cell that is kept. */
const CRAYON = 3.5;
const SMALLEST_MARK = 9;
const SMOOTH_FAINT = 6;
const SMOOTH_CLEAR = 2.4;

function* addDetailLines(ink: Mask, evidence: Evidence, strictness: number): Job<void> {
  const { width, lines } = evidence;
  const detail = thin(maskAbove(lines, LINE_FROM * strictness, evidence), width);
  yield 0.3;
  pruneSpurs(detail, width, 5);
  yield 0.6;
  const distances = distancesFrom(ink, 1, evidence);
  paint(
    detail,
    pixelsOf(detail).filter((pixel) => distances[pixel] < NEAR),
    0,
  );
  for (const piece of piecesOf(detail, width)) {
    const mean = meanOver(lines, piece) / strictness;
    if ((mean - LINE_MEAN) * piece.length > LINE_SUM) paint(ink, piece, 1);
  }
}

/** `threshold` runs from 0 to 255, and 128 is neutral. */
export function* cleanArt(raster: Raster, detail: Detail, threshold: number): Job<VectorArt> {
  const { width } = raster;
  const strictness = STRICTNESS[detail] * 2 ** ((threshold - 128) / 128);
  const evidence = yield* step(gatherEvidence(raster), 0, 2);
  const heights = heightsOf(evidence);
  const ink = thin(yield* step(regionBorders(evidence, heights, BORDER_COST * strictness), 2, 4), width);
  yield 0.75;
  yield* step(addDetailLines(ink, evidence, strictness), 15, 20);
  yield 0.8;
  bridgeGaps(ink, raster, BRIDGE);
  for (const part of [27, 28]) {
    yield part / 33;
    pruneSpurs(yield* step(openCrampedCells(ink, raster, CRAYON, heights), part, 33), width, SPUR);
  }
  yield 0.88;
  dropHooks(dropRungs(ink, width, RUNG, heights, FAINT_RUNG * strictness), width, HOOK, HOOK_NEAR);
  yield 0.9;
  const solid = yield* step(darkSpots(evidence), 18, 20);
  const marks = ink.slice();
  paint(marks, pixelsOf(solid), 1);
  for (const mark of piecesOf(marks, width)) {
    if (spanOf(mark, width) < SMALLEST_MARK) for (const mask of [ink, solid]) paint(mask, mark, 0);
  }
  yield 0.95;
  // A faint edge wanders, so it is trusted less.
  const sigmaOf = (pixels: number[]) =>
    Math.max(SMOOTH_CLEAR, SMOOTH_FAINT / (0.4 + meanOver(heights, pixels)));
  return vectorArt(raster, yield* step(strokesOf(ink, width, sigmaOf), 19, 20), outlinesOf(solid, width));
}
