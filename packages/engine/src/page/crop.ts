// Dragging a crop. `shape` is a width over a height, both as fractions of the picture's.
import { clamp } from '../core/clamp';
import type { Rect } from './framing';

/** Which side is held on each axis: -1, 1, or 0 for neither. With neither on both, the crop is moved. */
export type Handle = [x: number, y: number];

const SMALLEST_CROP = 0.05;

/** The largest crop of a shape, as near the middle of `around` as it can be. */
export function largestCrop(shape: number, around: Rect): Rect {
  const [w, h] = shape > 1 ? [1, 1 / shape] : [shape, 1];
  return {
    x: clamp(0, around.x + (around.w - w) / 2, 1 - w),
    y: clamp(0, around.y + (around.h - h) / 2, 1 - h),
    w,
    h,
  };
}

/** The side opposite the handle stays put. With a shape, the other axis follows. */
export function draggedCrop(
  from: Rect,
  handle: Handle,
  moved: [x: number, y: number],
  shape: number | null,
): Rect {
  const axes = [
    [from.x, from.w],
    [from.y, from.h],
  ].map(([start, length], axis) => {
    const side = handle[axis];
    // The share of any growth that goes before the start.
    const before = (1 - side) / 2;
    const anchor = start + before * length;
    const most = side === 0 ? 2 * Math.min(anchor, 1 - anchor) : side > 0 ? 1 - anchor : anchor;
    return { before, anchor, most, length: clamp(SMALLEST_CROP, length + side * moved[axis], most) };
  });
  const [across, down] = axes;
  if (handle.every((side) => side === 0)) {
    return {
      ...from,
      x: clamp(0, from.x + moved[0], 1 - from.w),
      y: clamp(0, from.y + moved[1], 1 - from.h),
    };
  }
  if (shape) {
    const wanted = Math.max(handle[0] ? across.length : 0, handle[1] ? down.length * shape : 0);
    across.length = Math.min(wanted, across.most, down.most * shape);
    down.length = across.length / shape;
  }
  const [x, y] = axes.map(({ anchor, before, length }) => Math.max(0, anchor - before * length));
  return { x, y, w: across.length, h: down.length };
}

/** A crop as three fractions, for those who cannot drag: of its largest size, and of the room beside and above it. */
export interface CropPlace {
  size: number;
  across: number;
  down: number;
}

export function placeOfCrop({ x, y, w, h }: Rect): CropPlace {
  const share = (start: number, length: number) => (length > 0.999 ? 0.5 : start / (1 - length));
  return { size: Math.max(w, h), across: share(x, w), down: share(y, h) };
}

export function placedCrop(from: Rect, change: Partial<CropPlace>): Rect {
  const { size, across, down } = { ...placeOfCrop(from), ...change };
  const scale = Math.max(size / Math.max(from.w, from.h), SMALLEST_CROP / Math.min(from.w, from.h));
  const [w, h] = [from.w, from.h].map((length) => Math.min(1, length * scale));
  return { x: across * (1 - w), y: down * (1 - h), w, h };
}
