// Photos as pixels. Their files are small and stay in memory. Only the photo last used is kept decoded.
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { UserError } from '../core/errors';
import {
  framedSize,
  framingMatrix,
  inTurn,
  inWholePixels,
  scaledBy,
  scaling,
  type FramedPhoto,
} from '../page/framing';
import type { PictureItem, Size } from '../page/model';
import { MISSING_PHOTO } from '../page/pictures';
import { sharpened } from './sharpen';
import {
  drawStretched,
  lend,
  openImage,
  paintImage,
  resized,
  RGBA_8888,
  sizeOf,
  UNPREMULTIPLIED,
  type SkiaApi,
} from './skia';

export interface Darkroom {
  /** Makes a photo's file known until the function returned is called. One that cannot be read is not. */
  hold: (uri: string, bytes: Uint8Array) => () => void;
  has: (uri: string) => boolean;
  /** Four bytes a pixel. */
  pixelsOf: (photo: FramedPhoto, size: Size) => Uint8Array;
  /** At the canvas's origin, with this many pixels to the point. */
  draw: (canvas: SkCanvas, item: PictureItem, resolution: number) => void;
}

/** Larger prints are exports, and are not asked for again. */
const LARGEST_PRINT_KEPT = 3e6;

export function createDarkroom(skia: SkiaApi): Darkroom {
  const files = new Map<string, { bytes: Uint8Array; holders: number }>();
  /** The photo whole, then at half its size, and so on, as far as has been needed. */
  let decoded: { uri: string; halvings: SkImage[] } | undefined;
  /** While a slider moves only the tone changes, and that is laid over this. */
  let lastPrint: { key: string; image: SkImage } | undefined;

  function forget() {
    for (const image of [...(decoded?.halvings ?? []), lastPrint?.image]) image?.dispose();
    decoded = lastPrint = undefined;
  }

  function sourceAt(uri: string, scale: number): SkImage {
    if (decoded?.uri !== uri) {
      const file = files.get(uri);
      const encoded = file && openImage(skia, file.bytes);
      if (!encoded) throw new UserError(MISSING_PHOTO);
      forget();
      decoded = { uri, halvings: [lend(encoded, () => resized(skia, encoded, sizeOf(encoded)))] };
    }
    const { halvings } = decoded;
    let level = 0;
    for (; scale * 2 ** level <= 0.5; level++) {
      halvings[level + 1] ??= resized(
        skia,
        halvings[level],
        inWholePixels(scaledBy(sizeOf(halvings[level]), 0.5)),
      );
    }
    return halvings[level];
  }

  function framed(photo: FramedPhoto, size: Size): SkImage {
    const source = sourceAt(photo.sourceUri, size.width / framedSize(photo).width);
    const [a, b, c, d, e, f] = inTurn(framingMatrix(photo), scaling(size.width, size.height));
    return paintImage(skia, size, (canvas) => {
      canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
      drawStretched(canvas, source, { width: 1, height: 1 });
    });
  }

  function printOf({ photo, sharpen }: PictureItem, size: Size): SkImage {
    const plain = framed(photo, size);
    return sharpen > 0 ? lend(plain, () => sharpened(skia, plain, sharpen)) : plain;
  }

  return {
    hold(uri, bytes) {
      const encoded = openImage(skia, bytes);
      if (!encoded) return () => undefined;
      encoded.dispose();
      const file = files.get(uri) ?? { bytes, holders: 0 };
      files.set(uri, file);
      file.holders++;
      return () => {
        if (--file.holders > 0) return;
        files.delete(uri);
        if (decoded?.uri === uri) forget();
      };
    },
    has: (uri) => files.has(uri),
    pixelsOf: (photo, size) =>
      lend(framed(photo, size), (image) => {
        const pixels = image.readPixels(0, 0, { ...size, colorType: RGBA_8888, alphaType: UNPREMULTIPLIED });
        if (!pixels) throw new Error('There is not enough memory to read this photo.');
        return pixels as Uint8Array;
      }),
    draw(canvas, item, resolution) {
      const size = inWholePixels(scaledBy(item, resolution));
      const { sourceUri, crop, rotation, flipH } = item.photo;
      const key = JSON.stringify([sourceUri, crop, rotation, flipH, item.sharpen, size]);
      const image = lastPrint?.key === key ? lastPrint.image : printOf(item, size);
      lend(skia.Paint(), (paint) => {
        if (item.tone) lend(skia.ColorFilter.MakeMatrix(item.tone), (filter) => paint.setColorFilter(filter));
        drawStretched(canvas, image, { width: item.width, height: item.height }, paint);
      });
      if (image === lastPrint?.image) return;
      if (size.width * size.height > LARGEST_PRINT_KEPT) return image.dispose();
      lastPrint?.image.dispose();
      lastPrint = { key, image };
    },
  };
}
