// Paints bitmaps through Skia.
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { rowBytes, type Bitmap } from '../core/bitmap';
import type { BitmapItem } from '../page/model';
import { ALPHA_8, drawStretched, lend, PREMULTIPLIED, type SkiaApi } from './skia';

function imageOf(skia: SkiaApi, { width, height, bits }: Bitmap): SkImage {
  const stride = rowBytes(width);
  const alphas = new Uint8Array(8 * bits.length);
  for (let at = 0; at < bits.length; at++) {
    for (let byte = bits[at], pixel = 8 * at + 7; byte !== 0; byte >>= 1, pixel--)
      alphas[pixel] = 255 * (byte & 1);
  }
  const info = { width, height, colorType: ALPHA_8, alphaType: PREMULTIPLIED };
  const image = lend(skia.Data.fromBytes(alphas), (data) => skia.Image.MakeImage(info, data, 8 * stride));
  if (!image) throw new Error('There is not enough memory to draw this page.');
  return image;
}

/** Draws at the canvas's origin. */
export function createStencil(skia: SkiaApi) {
  // A preview shows the same bitmap again and again.
  let last: { bitmap: Bitmap; image: SkImage } | undefined;
  return (canvas: SkCanvas, { bitmap, width, height }: BitmapItem): void => {
    if (last?.bitmap !== bitmap) {
      const image = imageOf(skia, bitmap);
      last?.image.dispose();
      last = { bitmap, image };
    }
    drawStretched(canvas, last.image, { width, height });
  };
}
