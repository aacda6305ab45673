// Photos as pixels. Their files are small and stay in memory. Only the photo last used is kept decoded.
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { UserError } from '../core/errors';
import { framedSize, inWholePixels, scaledBy, UNFRAMED, type FramedPhoto } from '../page/framing';
import type { PictureItem, Size } from '../page/model';
import { MISSING_PHOTO } from '../page/pictures';
import { checkPhotoFile } from './photoFile';
import { sharpened } from './sharpen';
import {
  drawStretched,
  framedImage,
  lend,
  openImage,
  RGBA_8888,
  sizeOf,
  UNPREMULTIPLIED,
  type SkiaApi,
} from './skia';

export interface Darkroom {
  /** Makes a photo's file known until the function returned is called. Throws if the file is not whole. */
  hold: (uri: string, bytes: Uint8Array) => () => void;
  has: (uri: string) => boolean;
  /** Four bytes a pixel. */
  pixelsOf: (photo: FramedPhoto, size: Size) => Uint8Array;
  /** At the canvas's origin, with this many pixels to the point. */
  draw: (canvas: SkCanvas, item: PictureItem, resolution: number) => void;
}

/** A photo framed at one size. The sliders only tone these two and fade between them, which is quick. */
interface Print {
  key: string;
  plain: SkImage;
  sharp?: SkImage;
}

/** Larger prints are exports, and are not asked for again. */
const LARGEST_PRINT_KEPT = 3e6;

export function createDarkroom(skia: SkiaApi): Darkroom {
  const files = new Map<string, { bytes: Uint8Array; holders: number }>();
  let decoded: { uri: string; image: SkImage } | undefined;
  let print: Print | undefined;

  function dropPrint() {
    print?.plain.dispose();
    print?.sharp?.dispose();
    print = undefined;
  }

  function dropDecoded() {
    dropPrint();
    decoded?.image.dispose();
    decoded = undefined;
  }

  function framed(photo: FramedPhoto, size: Size): SkImage {
    const uri = photo.sourceUri;
    if (decoded?.uri !== uri) {
      dropDecoded();
      const file = files.get(uri);
      const opened = file && openImage(skia, file.bytes);
      if (!opened) throw new UserError(MISSING_PHOTO);
      decoded = { uri, image: lend(opened, () => framedImage(skia, opened, UNFRAMED, sizeOf(opened))) };
    }
    return framedImage(skia, decoded.image, photo, size);
  }

  function printOf(photo: FramedPhoto, size: Size): Print {
    const key = JSON.stringify([photo.sourceUri, photo.crop, photo.rotation, photo.flipH, size]);
    if (print?.key === key) return print;
    dropPrint();
    return (print = { key, plain: framed(photo, size) });
  }

  return {
    hold(uri, bytes) {
      checkPhotoFile(bytes);
      const file = files.get(uri) ?? { bytes, holders: 0 };
      files.set(uri, file);
      file.holders++;
      return () => {
        if (--file.holders > 0) return;
        files.delete(uri);
        if (decoded?.uri === uri) dropDecoded();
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
      const { photo, tone, sharpen } = item;
      const size = inWholePixels(scaledBy(item, resolution));
      const made = printOf(photo, size);
      lend(skia.Paint(), (paint) => {
        if (tone) lend(skia.ColorFilter.MakeMatrix(tone), (filter) => paint.setColorFilter(filter));
        drawStretched(canvas, made.plain, item, paint);
        if (sharpen === 0) return;
        paint.setAlphaf(sharpen / 100);
        drawStretched(
          canvas,
          (made.sharp ??= sharpened(skia, made.plain, size.width / framedSize(photo).width)),
          item,
          paint,
        );
      });
      if (size.width * size.height > LARGEST_PRINT_KEPT) dropPrint();
    },
  };
}
