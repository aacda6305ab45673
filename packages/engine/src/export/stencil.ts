// Paints bitmaps through Skia.
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { rowBytes, type Bitmap } from '../core/bitmap';
import { scaling } from '../page/framing';
import type { Size } from '../page/model';
import { ALPHA_8, drawPlaced, lend, PREMULTIPLIED, type Graphics } from './skia';

function imageOf({ skia }: Graphics, { width, height, bits }: Bitmap): SkImage {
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
export function createStencil(graphics: Graphics) {
  // A preview shows the same bitmap again and again.
  let last: { bitmap: Bitmap; image: SkImage } | undefined;
  return (canvas: SkCanvas, bitmap: Bitmap, { width, height }: Size): void => {
    if (last?.bitmap !== bitmap) {
      const image = imageOf(graphics, bitmap);
      last?.image.dispose();
      last = { bitmap, image };
    }
    drawPlaced(canvas, last.image, scaling(width, height));
  };
}
