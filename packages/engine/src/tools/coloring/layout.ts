import type { Bitmap } from '../../core/bitmap';
import { dilated, enlarged, unpack, type BitmapArt } from '../../lineart/bitmap';
import type { Polyline } from '../../lineart/polyline';
import type { Printout } from '../../page/block';
import { curveThrough } from '../../page/curves';
import { framingMatrix, inTurn, mapPoints, scaling } from '../../page/framing';
import { WHITE, type Item, type Size } from '../../page/model';
import { filled, joined, polygon, rectangle, stroked } from '../../page/shapes';
import type { Style } from '../../page/style';
import { LUMA, toneMatrix } from '../../page/tone';
import { photoOf, picturePage } from '../pictureTool';
import { LINE_WIDTH, type ColoringPayload } from './settings';
import { inkOf } from './touchUp';

const POINTS_A_PIXEL = 0.75;
/** How dark the blacks of the shading guide are. */
const GUIDE_DEPTH = 0.3;
const GUIDE = toneMatrix(() => ({ mix: LUMA.map((share) => share * GUIDE_DEPTH), lift: 1 - GUIDE_DEPTH }));
/** A smaller bitmap is enlarged before it is dilated, so that every line width differs from the next. */
const LEAST_BITMAP_SIDE = 1500;

const lastDilation = new WeakMap<BitmapArt, { side: number; edges: Bitmap; bitmap: Bitmap }>();

function bitmapOf(art: BitmapArt, plate: Size, lineWidth: number): Bitmap {
  const known = lastDilation.get(art);
  const edges =
    known?.edges ?? enlarged(unpack(art), Math.ceil(LEAST_BITMAP_SIDE / Math.max(art.width, art.height)));
  const side = Math.max(1, Math.round((lineWidth * edges.width) / plate.width));
  const bitmap = known?.side === side ? known.bitmap : dilated(edges, side);
  lastDilation.set(art, { side, edges, bitmap });
  return bitmap;
}

/** Everything of the plate but the loop. A fill leaves open what runs the other way round. */
function coverOutside(loop: Polyline, { width, height }: Size): Item {
  const points = loop.map((value, at) => Math.max(0, Math.min(at % 2 ? height : width, value)));
  let turn = 0;
  for (let at = 0, before = points.length - 2; at < points.length; before = at, at += 2) {
    turn += points[before] * points[at + 1] - points[at] * points[before + 1];
  }
  const outer = turn > 0 ? polygon(0, 0, 0, height, width, height, width, 0) : rectangle(0, 0, width, height);
  return filled(joined([outer, polygon(...points)]), WHITE);
}

function drawPlate(payload: ColoringPayload, plate: Size): Item[] {
  const { art, loop, removeFill } = payload;
  const lineWidth = payload.lineWidth * POINTS_A_PIXEL;
  const photo = photoOf(payload);
  const guide: Item[] =
    photo && !(art && removeFill) ? [{ kind: 'picture', ...plate, photo, tone: GUIDE, sharpen: 0 }] : [];
  const frame = payload.frame ? [stroked(rectangle(0, 0, plate.width, plate.height), lineWidth)] : [];
  if (!art) return [...guide, ...frame];

  const ink = inkOf(payload, art);
  const toPlate = scaling(plate.width / art.width, plate.height / art.height);
  const curves = (lines: Polyline[]) => joined(lines.map((line) => curveThrough(mapPoints(toPlate, line))));
  const covered = loop && (ink.coversOutside || guide.length > 0);
  return [
    ...guide,
    ...('packed' in art
      ? [{ kind: 'bitmap' as const, ...plate, bitmap: bitmapOf(art, plate, lineWidth) }]
      : []),
    ...(ink.solids.length > 0 ? [filled(curves(ink.solids))] : []),
    ...ink.rubs.map(({ line, radius }) =>
      stroked(curves([line]), 2 * radius * toPlate[0], { color: WHITE, round: true }),
    ),
    ...(covered
      ? [
          coverOutside(
            mapPoints(inTurn(framingMatrix(payload), scaling(plate.width, plate.height)), loop),
            plate,
          ),
        ]
      : []),
    ...(ink.strokes.length > 0 ? [stroked(curves(ink.strokes), lineWidth, { round: true })] : []),
    ...frame,
  ];
}

// The rim is that of the widest line, so that the picture keeps its size as the width changes.
export const layoutColoring = (payload: ColoringPayload, style: Style): Printout =>
  picturePage(payload, style, (LINE_WIDTH.most * POINTS_A_PIXEL) / 2, (plate) => drawPlate(payload, plate));
