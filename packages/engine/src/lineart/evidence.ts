// What a photo says of where lines belong.
import type { Job } from '../core/job';
import { gradientOf, toLab, type Lab } from './color';
import { carryOf, flattened } from './flatten';
import { flowOf, followLines, tensorOf } from './flow';
import { blurred, percentile, type Extent, type Plane, type Raster } from './plane';
import { subjectOf } from './subject';

export interface Evidence extends Extent {
  /** The colors, without their texture. */
  flat: Lab;
  /** Barely blurred, and more so. */
  lightness: Plane;
  softLightness: Plane;
  /** How sharply one area ends and another begins. A clear edge is about 1. */
  edges: Plane;
  /** How dark a line runs through each pixel, as a pen would follow it. A clear line is about 1. */
  lines: Plane;
  /** How much fine detail there is for some way around. */
  grain: Plane;
  subject: Plane;
}

/** Edges count for less in disorder, such as foliage, and lines also in grain, such as fur. */
const EDGE = { floor: 2, disorderPower: 0.7, onSubject: 0.3 };
const LINE = { floor: 2, disorder: 0.3, grain: 1.7, onSubject: 1 };
/** In pixels. */
const DISORDER_REACH = 9;
const GRAIN_REACH = 24;
/** Edges are judged against a photo's strongest, but a soft one must not have its noise raised to edges. */
const FAINTEST_CLEAR_EDGE = 5.5;
/** A dull or dim photo is stretched toward this range of lightness. */
const FULL_RANGE = 85;
const MOST_STRETCH = 2.5;
const ROWS_A_STEP = 40;

function scale(plane: Plane, factor: number): void {
  for (let at = 0; at < plane.length; at++) plane[at] *= factor;
}

/** How much darker each pixel is than its surroundings, and how far from them either way. */
function detailOf(lightness: Plane, soft: Plane): [Plane, Plane] {
  const [darkness, detail] = [0, 1].map(() => new Float32Array(soft.length));
  for (let at = 0; at < soft.length; at++) {
    const difference = (darkness[at] = soft[at] - lightness[at]);
    detail[at] = difference < 0 ? -difference : difference;
  }
  return [darkness, detail];
}

/** An edge must show both in the flattened photo and in the blurred one. Writes over `sharp`. */
function weighEdges(sharp: Plane, soft: Plane, disorder: Plane, subject: Plane): Plane {
  const damping = Float32Array.from(
    { length: 1024 },
    (_, at) => (EDGE.floor + at / 16) ** -EDGE.disorderPower,
  );
  const { sqrt } = Math;
  const { onSubject } = EDGE;
  for (let at = 0; at < sharp.length; at++) {
    sharp[at] =
      sqrt(sharp[at] * soft[at]) * damping[(disorder[at] * 16) & 1023] * (1 + onSubject * subject[at]);
  }
  scale(sharp, 1 / Math.max(FAINTEST_CLEAR_EDGE, percentile(sharp, 0.97)));
  return sharp;
}

function weighLines(lines: Plane, disorder: Plane, grain: Plane, subject: Plane): void {
  for (let at = 0; at < lines.length; at++) {
    if (lines[at] === 0) continue;
    lines[at] *=
      (1 + LINE.onSubject * subject[at]) /
      (LINE.floor + LINE.disorder * disorder[at] + LINE.grain * grain[at]);
  }
}

function* eachOf(planes: readonly Plane[], done: number, change: (plane: Plane) => Plane): Job<Lab> {
  const changed: Plane[] = [];
  for (const plane of planes) {
    yield done;
    changed.push(change(plane));
  }
  return changed as Lab;
}

export function* gatherEvidence(raster: Raster): Job<Evidence> {
  const { width, height } = raster;
  const extent = { width, height };
  const lab = toLab(raster);
  const stretch = Math.min(
    MOST_STRETCH,
    FULL_RANGE / (percentile(lab[0], 0.995) - percentile(lab[0], 0.005)),
  );
  if (stretch > 1) lab.forEach((plane) => scale(plane, stretch));
  const soft = yield* eachOf(lab, 0.1, (plane) => blurred(plane, extent, 2, 2));
  yield 0.2;
  const [along, down] = [1, width].map((step) => carryOf(soft, step));
  const flat = yield* eachOf(lab, 0.3, (plane) => flattened(plane, extent, along, down));
  const lightness = blurred(lab[0], extent, 1);
  const flow = flowOf(yield* eachOf(tensorOf(lightness, extent), 0.5, (plane) => blurred(plane, extent, 3)));
  yield 0.6;
  const [darkness, detail] = detailOf(lightness, soft[0]);
  const lines = new Float32Array(width * height);
  for (let row = 0; row < height; row += ROWS_A_STEP) {
    yield 0.6 + (0.15 * row) / height;
    followLines(darkness, flow, extent, lines, row, Math.min(height, row + ROWS_A_STEP));
  }
  const disorder = blurred(flow.disorder, extent, DISORDER_REACH);
  const grain = blurred(detail, extent, GRAIN_REACH);
  yield 0.8;
  const subject = subjectOf(soft, extent);
  weighLines(lines, disorder, grain, subject);
  yield 0.85;
  const sharp = gradientOf(flat, extent);
  yield 0.9;
  const edges = weighEdges(sharp, gradientOf(soft, extent), disorder, subject);
  return { ...extent, flat, lightness, softLightness: soft[0], edges, lines, grain, subject };
}
