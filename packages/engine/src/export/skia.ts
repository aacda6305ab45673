// What painting needs of Skia, which the engine may not import: its API is handed in, native on a phone and
// CanvasKit elsewhere. CanvasKit frees nothing by itself, so whatever is made here must be disposed of.
import type { SkCanvas, Skia, SkImage, SkPaint } from '@shopify/react-native-skia';
import { framingMatrix, inTurn, scaling, type Framing } from '../page/framing';
import type { Size } from '../page/model';

export type SkiaApi = typeof Skia;

// The values of Skia's enums.
const LINEAR = 1;
const NEAREST_MIPMAP = 1;
export const JPEG = 3;
export const PNG = 4;
export const ALPHA_8 = 1;
export const RGBA_8888 = 4;
export const PREMULTIPLIED = 2;
export const UNPREMULTIPLIED = 3;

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
  skia: SkiaApi,
  { width, height }: Size,
  paint: (canvas: SkCanvas) => void,
): SkImage {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is not enough memory to draw this page.');
  return lend(surface, () => {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('#00000000'));
    paint(canvas);
    surface.flush();
    return surface.makeImageSnapshot();
  });
}

/** Not through `drawImageRect`, which ignores mipmaps, and so would leave a small copy jagged. */
export function drawStretched(canvas: SkCanvas, image: SkImage, size: Size, paint?: SkPaint): void {
  canvas.save();
  canvas.scale(size.width / image.width(), size.height / image.height());
  // The native binding takes `null` for no paint, but not `undefined`.
  canvas.drawImageOptions(image, 0, 0, LINEAR, NEAREST_MIPMAP, paint ?? null);
  canvas.restore();
}

/** A new image of this size, on white. */
export function framedImage(skia: SkiaApi, image: SkImage, framing: Framing, size: Size): SkImage {
  const [a, b, c, d, e, f] = inTurn(framingMatrix(framing), scaling(size.width, size.height));
  return paintImage(skia, size, (canvas) => {
    canvas.drawColor(skia.Color('#ffffff'));
    canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
    drawStretched(canvas, image, { width: 1, height: 1 });
  });
}

/** `null` if Skia does not know the format. CanvasKit decodes at once, and native Skia each time it draws. */
export const openImage = (skia: SkiaApi, bytes: Uint8Array): SkImage | null =>
  lend(skia.Data.fromBytes(bytes), (data) => skia.Image.MakeImageFromEncoded(data));
