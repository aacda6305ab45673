// What painting needs of Skia, which the engine may not import: its API is handed in, native on a phone and
// CanvasKit elsewhere. CanvasKit frees nothing by itself, so whatever is made here must be disposed of.
import type { SkCanvas, Skia, SkImage, SkPaint } from '@shopify/react-native-skia';
import { inWholePixels, scaledBy } from '../page/framing';
import type { Size } from '../page/model';

export type SkiaApi = typeof Skia;

// The values of Skia's enums.
export const LINEAR = 1;
export const NO_MIPMAPS = 0;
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

export function drawStretched(canvas: SkCanvas, image: SkImage, size: Size, paint?: SkPaint): void {
  canvas.drawImageRectOptions(
    image,
    { x: 0, y: 0, ...sizeOf(image) },
    { x: 0, y: 0, ...size },
    LINEAR,
    NO_MIPMAPS,
    paint,
  );
}

/** A new image of this size. It is halved on the way, since one long step would skip pixels and leave jags. */
export function resized(skia: SkiaApi, image: SkImage, size: Size, ground?: string): SkImage {
  const isFar = image.width() > 2 * size.width;
  const next = isFar ? inWholePixels(scaledBy(sizeOf(image), 0.5)) : size;
  const step = paintImage(skia, next, (canvas) => {
    if (ground) canvas.drawColor(skia.Color(ground));
    drawStretched(canvas, image, next);
  });
  return isFar ? lend(step, () => resized(skia, step, size)) : step;
}

/** `null` if Skia does not know the format. The pixels are decoded each time that it is drawn. */
export const openImage = (skia: SkiaApi, bytes: Uint8Array): SkImage | null =>
  lend(skia.Data.fromBytes(bytes), (data) => skia.Image.MakeImageFromEncoded(data));
