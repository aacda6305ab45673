// Photos as pixels. Only the photo last used is kept decoded.
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { UserError } from '../core/errors';
import { framedSize, scaling, UNFRAMED, type FramedPhoto } from '../page/framing';
import type { PictureItem, Size } from '../page/model';
import { MISSING_PHOTO } from '../page/pictures';
import type { Negatives } from './negatives';
import { sharpened } from './sharpen';
import { drawPlaced, framedImage, lend, openImage, pixelsIn, sizeOf, type Graphics } from './skia';

interface Darkroom {
  pixelsOf: (photo: FramedPhoto, size: Size) => Uint8Array;
  /** At the canvas's origin. It is made with `size` pixels, and stretched if it is `shownAt` another size. */
  draw: (canvas: SkCanvas, item: PictureItem, size: Size, shownAt: Size) => void;
  forget: (uri: string) => void;
}

/** A photo framed at one size. The sliders only tone these two and fade between them, which is quick. */
interface Print {
  key: string;
  plain: SkImage;
  sharp?: SkImage;
}

/** Larger prints are exports, and are not asked for again. */
const LARGEST_PRINT_KEPT = 3e6;

export function createDarkroom(graphics: Graphics, fileOf: Negatives['fileOf']): Darkroom {
  const { skia } = graphics;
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
      const file = fileOf(uri);
      const opened = file && openImage(graphics, file);
      if (!opened) throw new UserError(MISSING_PHOTO);
      decoded = { uri, image: lend(opened, () => framedImage(graphics, opened, UNFRAMED, sizeOf(opened))) };
    }
    return framedImage(graphics, decoded.image, photo, size);
  }

  function printOf(photo: FramedPhoto, size: Size): Print {
    const key = JSON.stringify([photo.sourceUri, photo.crop, photo.rotation, photo.flipH, size]);
    if (print?.key === key) return print;
    dropPrint();
    return (print = { key, plain: framed(photo, size) });
  }

  return {
    forget(uri) {
      if (decoded?.uri === uri) dropDecoded();
    },
    pixelsOf: (photo, size) => lend(framed(photo, size), pixelsIn),
    draw(canvas, { photo, tone, sharpen }, size, shownAt) {
      const made = printOf(photo, size);
      const placing = scaling(shownAt.width, shownAt.height);
      lend(skia.Paint(), (paint) => {
        if (tone) lend(skia.ColorFilter.MakeMatrix(tone), (filter) => paint.setColorFilter(filter));
        drawPlaced(canvas, made.plain, placing, paint);
        if (sharpen === 0) return;
        paint.setAlphaf(sharpen / 100);
        made.sharp ??= sharpened(graphics, made.plain, size.width / framedSize(photo).width);
        drawPlaced(canvas, made.sharp, placing, paint);
      });
      if (size.width * size.height > LARGEST_PRINT_KEPT) dropPrint();
    },
  };
}
