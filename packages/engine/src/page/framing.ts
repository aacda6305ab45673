// Which part of a photo is shown, and which way up. Places in a picture are fractions of its width and height.
import type { Size } from './model';

export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}

export const ROTATIONS = [0, 90, 180, 270] as const;

/** The source is cropped, then turned clockwise, then mirrored. */
export interface Framing {
  crop: Rect | null;
  rotation: (typeof ROTATIONS)[number];
  flipH: boolean;
}

/** A stored photo, with its size in pixels. */
export interface FramedPhoto extends Framing {
  sourceUri: string;
  sourceSize: Size;
}

/** x becomes ax + cy + e, and y becomes bx + dy + f. */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export const UNFRAMED: Framing = { crop: null, rotation: 0, flipH: false };
export const WHOLE: Rect = { x: 0, y: 0, w: 1, h: 1 };

export const scaling = (x: number, y: number): Matrix => [x, 0, 0, y, 0, 0];

/** The matrices applied in turn. */
export const inTurn = (...matrices: Matrix[]): Matrix =>
  matrices.reduce(([a, b, c, d, e, f], [A, B, C, D, E, F]) => [
    A * a + C * b,
    B * a + D * b,
    A * c + C * d,
    B * c + D * d,
    A * e + C * f + E,
    B * e + D * f + F,
  ]);

export function inverse([a, b, c, d, e, f]: Matrix): Matrix {
  const area = a * d - b * c;
  return [d / area, -b / area, -c / area, a / area, (c * f - d * e) / area, (b * e - a * f) / area];
}

/** `points` are x, y pairs. */
export const mapPoints = ([a, b, c, d, e, f]: Matrix, points: readonly number[]): number[] =>
  points.map((value, at) =>
    at % 2 === 0 ? a * value + c * points[at + 1] + e : b * points[at - 1] + d * value + f,
  );

export function mapRect(matrix: Matrix, { x, y, w, h }: Rect): Rect {
  const [x1, y1, x2, y2] = mapPoints(matrix, [x, y, x + w, y + h]);
  return { x: Math.min(x1, x2), y: Math.min(y1, y2), w: Math.abs(x2 - x1), h: Math.abs(y2 - y1) };
}

const QUARTER_TURN: Matrix = [0, 1, -1, 0, 1, 0];
const MIRROR: Matrix = [-1, 0, 0, 1, 1, 0];

/** From places in the source to places in what is shown. */
export function framingMatrix({ crop, rotation, flipH }: Framing): Matrix {
  const { x, y, w, h } = crop ?? WHOLE;
  return inTurn(
    [1 / w, 0, 0, 1 / h, -x / w, -y / h],
    ...Array<Matrix>(rotation / 90).fill(QUARTER_TURN),
    ...(flipH ? [MIRROR] : []),
  );
}

/** In pixels of the source. */
export function framedSize({ sourceSize, crop, rotation }: Framing & { sourceSize: Size }): Size {
  const [width, height] = [sourceSize.width * (crop?.w ?? 1), sourceSize.height * (crop?.h ?? 1)];
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** A quarter turn clockwise of what is shown, which for a mirrored photo is the other way. */
export const turned = ({ rotation, flipH }: Framing): Framing['rotation'] =>
  ROTATIONS[(rotation / 90 + (flipH ? 3 : 1)) % 4];

export const scaledBy = ({ width, height }: Size, factor: number): Size => ({
  width: width * factor,
  height: height * factor,
});

/** The largest size of this shape in the room. */
export const fitted = (shape: Size, room: Size): Size =>
  scaledBy(shape, Math.min(room.width / shape.width, room.height / shape.height));

export const inWholePixels = ({ width, height }: Size, least = 1): Size => ({
  width: Math.max(least, Math.round(width)),
  height: Math.max(least, Math.round(height)),
});
