// The user's touches, laid over the converted lines. Lines are really cut, so that a cutter or a laser that
// reads the SVG does not draw what was rubbed out.
import { boundsMeet, boundsOf, clearOf, near, outside, pointsAlong, type Area } from '../../lineart/cut';
import { simplified, smoothed, type Polyline } from '../../lineart/polyline';
import { curveThrough } from '../../page/curves';
import { framedSize, framingMatrix, inTurn, inverse, mapPoints, scaling } from '../../page/framing';
import type { ColoringPayload, Touch } from './settings';

type Art = NonNullable<ColoringPayload['art']>;

/** In the art's own units. */
export interface Ink {
  strokes: Polyline[];
  solids: Polyline[];
  /** Rubs that went over a part of something which cannot be cut. They are painted white. */
  rubs: { line: Polyline; radius: number }[];
  /** Something that cannot be cut reaches outside the user's loop. */
  coversOutside: boolean;
}

/** Lines are cut at points this far apart, as a share of the picture's longer side. */
const FINENESS = 1 / 500;
/** In such points. What a loop leaves of a background line is a stub up to about this long. */
const CRUMB = 4;
const STUB = 22;
/** A hand's shake, in such points. */
const SHAKE = 3;

const spacingOf = ({ width, height }: Art) => FINENESS * Math.max(width, height);
const pointsOf = (line: Polyline, spacing: number) => pointsAlong(curveThrough(line).points, spacing);

/** Returns the ink that is left, and whether a solid is left partly in the area. */
function cutBy(
  ink: Ink,
  area: Area,
  mayReach: (line: Polyline) => boolean,
  shortest: number,
  spacing: number,
) {
  const rest = (line: Polyline) =>
    mayReach(line) ? clearOf(pointsOf(line, spacing), area, shortest, spacing / 4) : null;
  const solids = ink.solids
    .map((line) => ({ line, rest: rest(line) }))
    .filter((solid) => solid.rest?.length !== 0);
  const strokes = ink.strokes.flatMap((line) => rest(line) ?? [line]);
  return {
    left: { ...ink, strokes, solids: solids.map(({ line }) => line) },
    halfDone: solids.some((solid) => solid.rest),
  };
}

function withTouch(ink: Ink, kind: Touch['kind'], line: Polyline, radius: number, art: Art): Ink {
  const spacing = spacingOf(art);
  if (kind === 'draw') {
    const frame = [0, 0, art.width, 0, art.width, art.height, 0, art.height];
    const points = smoothed(pointsOf(line, spacing), SHAKE);
    // A crop made since may have taken part of it.
    const drawn = clearOf(points, outside(frame), 2, spacing / 4) ?? [simplified(points, spacing / 4)];
    return { ...ink, strokes: [...ink.strokes, ...drawn] };
  }
  const reach = boundsOf(line, radius);
  const mayReach = (other: Polyline) => boundsMeet(reach, boundsOf(other, CRUMB * spacing));
  const { left } = cutBy(ink, near(line, radius), mayReach, CRUMB, spacing);
  return 'packed' in art || left.solids.some(mayReach)
    ? { ...left, rubs: [...left.rubs, { line, radius }] }
    : left;
}

// Each step is remembered, so that a new touch, or another line width, costs one step at most.
const steps = new WeakMap<object, { before: object; after: Ink }>();

function remembered(key: object, before: object, make: () => Ink): Ink {
  const known = steps.get(key);
  const after = known?.before === before ? known.after : make();
  steps.set(key, { before, after });
  return after;
}

export function inkOf(payload: ColoringPayload, art: Art): Ink {
  const toArt = inTurn(framingMatrix(payload), scaling(art.width, art.height));
  const sourceWidth = (payload.sourceSize.width * art.width) / framedSize(payload).width;
  const converted = remembered(art, art, () => ({
    strokes: [],
    solids: [],
    ...art,
    rubs: [],
    coversOutside: false,
  }));
  const { loop, touches } = payload;
  const looped = !loop
    ? converted
    : remembered(loop, converted, () => {
        const line = mapPoints(toArt, loop);
        const { left, halfDone } = cutBy(converted, outside(line), () => true, STUB, spacingOf(art));
        return { ...left, coversOutside: halfDone || 'packed' in art };
      });
  return touches.reduce(
    (ink, touch) =>
      remembered(touch, ink, () =>
        withTouch(ink, touch.kind, mapPoints(toArt, touch.points), touch.radius * sourceWidth, art),
      ),
    looped,
  );
}

const PLACES = 1e4;

/** A gesture's points as they are stored, from fractions of the picture as it is shown. */
export function inSource(payload: ColoringPayload, gesture: Polyline): Polyline {
  const points = simplified(gesture.length > 2 ? gesture : [...gesture, ...gesture], FINENESS / 2);
  return mapPoints(inverse(framingMatrix(payload)), points).map(
    (value) => Math.round(value * PLACES) / PLACES,
  );
}

/** `radius` is a fraction of the width of the picture as it is shown. */
export const touchOf = (
  payload: ColoringPayload,
  kind: Touch['kind'],
  gesture: Polyline,
  radius: number,
): Touch => ({
  kind,
  points: inSource(payload, gesture),
  radius: (radius * framedSize(payload).width) / payload.sourceSize.width,
});
