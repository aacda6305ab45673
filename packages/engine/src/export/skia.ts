// What painting needs of Skia, which the engine may not import: its API is handed in, native on a phone and
// CanvasKit elsewhere. CanvasKit frees nothing by itself, so whatever is made here must be disposed of.
import type { SkCanvas, Skia, SkImage, SkPaint } from '@shopify/react-native-skia';
import { framingMatrix, inTurn, scaling, type Framing, type Matrix } from '../page/framing';
import type { Size } from '../page/model';

export interface Graphics {
  skia: typeof Skia;
  isNative: boolean;
}

// The values of Skia's enums.
const NEAREST = 0;
const LINEAR = 1;
const NO_MIPMAP = 0;
const NEAREST_MIPMAP = 1;
export const JPEG = 3;
export const PNG = 4;
export const ALPHA_8 = 1;
const RGBA_8888 = 4;
export const PREMULTIPLIED = 2;
const UNPREMULTIPLIED = 3;

export const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

export function lend<Thing extends { dispose: () => void }, Result>(
  thing: Thing,
  use: (thing: Thing) => Result,
): Result {
  try {
    return use(thing);
  } finally {
    thing.dispose();
  }
}

/** A new image, painted on the CPU. */
export function paintImage(
  { skia, isNative }: Graphics,
  { width, height }: Size,
  paint: (canvas: SkCanvas) => void,
): SkImage {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is not enough memory to draw this page.');
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('#00000000'));
    paint(canvas);
    surface.flush();
    return surface.makeImageSnapshot();
  } finally {
    // A native canvas keeps the pixels until it is collected, and only a live surface tells the collector their size.
    if (!isNative) surface.dispose();
  }
}

/** Four bytes a pixel, of these rows or else of all. */
export function pixelsIn(image: SkImage, top = 0, height = image.height()): Uint8Array {
  const info = { width: image.width(), height, colorType: RGBA_8888, alphaType: UNPREMULTIPLIED };
  const pixels = image.readPixels(0, top, info);
  if (!pixels) throw new Error('There is not enough memory to read this picture.');
  return pixels as Uint8Array;
}

export const transform = (canvas: SkCanvas, [a, b, c, d, e, f]: Matrix): void =>
  canvas.concat([a, c, e, b, d, f, 0, 0, 1]);

/**
 * `placing` leads from fractions of the image to the canvas. Not through `drawImageRect`, which ignores
 * mipmaps, and so would leave a small copy jagged.
 */
export function drawPlaced(canvas: SkCanvas, image: SkImage, placing: Matrix, paint?: SkPaint): void {
  const [a, b, c, d, e, f] = inTurn(scaling(1 / image.width(), 1 / image.height()), placing).map(Math.fround);
  // Pixels that only move are copied, up to a hundred times faster than they are blended.
  const onlyMoves = Math.abs(a + b) === 1 && Math.abs(c + d) === 1;
  const [filter, mipmap] = onlyMoves ? [NEAREST, NO_MIPMAP] : [LINEAR, NEAREST_MIPMAP];
  canvas.save();
  transform(canvas, [a, b, c, d, e, f]);
  // The native binding takes `null` for no paint, but not `undefined`.
  canvas.drawImageOptions(image, 0, 0, filter, mipmap, paint ?? null);
  canvas.restore();
}

/** A new image of this size, on white. */
export const framedImage = (
  graphics: Graphics,
  image: SkImage,
  framing: Framing,
  size: Size,
  paint?: SkPaint,
): SkImage =>
  paintImage(graphics, size, (canvas) => {
    canvas.drawColor(graphics.skia.Color('#ffffff'));
    drawPlaced(canvas, image, inTurn(framingMatrix(framing), scaling(size.width, size.height)), paint);
  });

/** `null` if Skia does not know the format. CanvasKit decodes at once, and native Skia each time it draws. */
export const openImage = ({ skia }: Graphics, bytes: Uint8Array): SkImage | null =>
  lend(skia.Data.fromBytes(bytes), (data) => skia.Image.MakeImageFromEncoded(data));
