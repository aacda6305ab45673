import type { SkImage } from '@shopify/react-native-skia';
import { paintImage, sizeOf, type Graphics } from './skia';

const OVERLAY = 15;
const CLAMP = 0;
const INTERSECT = 1;
/** The size of the detail that is raised, as a share of the picture, so that a preview looks like the print. */
const RADIUS = 1 / 450;
const GAIN = 5;
/** Layers are made a band at a time, since three of a whole page would be 100 MB. */
const BAND = 400;

const toneOf = (gain: number, lift: number, alpha: number) =>
  // prettier-ignore
  [
    gain, 0, 0, 0, lift,
    0, gain, 0, 0, lift,
    0, 0, gain, 0, lift,
    0, 0, 0, alpha, 0,
  ];

/** Overlays a picture with its own fine detail: itself, half mixed with its blurred negative. */
export function sharpened(graphics: Graphics, image: SkImage, enlargement: number): SkImage {
  const { skia } = graphics;
  const size = sizeOf(image);
  // An enlarged photo has no detail finer than its own pixels.
  const sigma = Math.max(0.7, 1.2 * enlargement, RADIUS * Math.max(size.width, size.height));
  const [detail, negative] = [skia.Paint(), skia.Paint()];
  const raise = skia.ColorFilter.MakeMatrix(toneOf(GAIN, (1 - GAIN) / 2, 1));
  const invert = skia.ColorFilter.MakeMatrix(toneOf(-1, 1, 0.5));
  const blur = skia.ImageFilter.MakeBlur(sigma, sigma, CLAMP, null);
  detail.setBlendMode(OVERLAY);
  detail.setColorFilter(raise);
  negative.setColorFilter(invert);
  negative.setImageFilter(blur);
  try {
    return paintImage(graphics, size, (canvas) => {
      canvas.drawImage(image, 0, 0);
      for (let y = 0; y < size.height; y += BAND) {
        canvas.save();
        canvas.clipRect({ x: 0, y, width: size.width, height: BAND }, INTERSECT, false);
        canvas.saveLayer(detail);
        canvas.drawImage(image, 0, 0);
        canvas.drawImage(image, 0, 0, negative);
        canvas.restore();
        canvas.restore();
      }
    });
  } finally {
    for (const made of [detail, negative, raise, invert, blur]) made.dispose();
  }
}
