import type { Extent, Plane, Raster } from './plane';

/** Lightness from 0 to 100, and two axes of color. Equal distances look about equally different. */
export type Lab = [lightness: Plane, greenRed: Plane, blueYellow: Plane];

const CHROMA_WEIGHT = 1.6;
const STEPS = 4095;

const tableOf = (length: number, valueAt: (at: number) => number) =>
  Float32Array.from({ length }, (_, at) => valueAt(at));

export function toLab({ rgba }: Raster): Lab {
  const linear = tableOf(
    256,
    (byte) => STEPS * (byte <= 10 ? byte / 3294.6 : ((byte / 255 + 0.055) / 1.055) ** 2.4),
  );
  const root = tableOf(STEPS + 2, (step) =>
    step > 36 ? Math.cbrt(step / STEPS) : (7.787 * step) / STEPS + 16 / 116,
  );
  const count = rgba.length / 4;
  const [lightness, greenRed, blueYellow] = [0, 1, 2].map(() => new Float32Array(count));
  for (let at = 0; at < count; at++) {
    const red = linear[rgba[4 * at]];
    const green = linear[rgba[4 * at + 1]];
    const blue = linear[rgba[4 * at + 2]];
    const y = root[(0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.5) | 0];
    lightness[at] = 116 * y - 16;
    greenRed[at] =
      500 * CHROMA_WEIGHT * (root[(0.4339 * red + 0.3762 * green + 0.1899 * blue + 0.5) | 0] - y);
    blueYellow[at] =
      200 * CHROMA_WEIGHT * (y - root[(0.0178 * red + 0.1095 * green + 0.8727 * blue + 0.5) | 0]);
  }
  return [lightness, greenRed, blueYellow];
}

/** From 0 to 255. */
export function toGray<Gray extends Plane | Uint8ClampedArray>(
  { rgba }: Raster,
  gray: Gray,
  from = 0,
  to = gray.length,
): Gray {
  for (let at = from; at < to; at++)
    gray[at] = 0.299 * rgba[4 * at] + 0.587 * rgba[4 * at + 1] + 0.114 * rgba[4 * at + 2];
  return gray;
}

/** How fast the color changes at each pixel, for each pixel moved. */
export function gradientOf([lightness, greenRed, blueYellow]: Lab, { width }: Extent): Plane {
  const gradient = new Float32Array(lightness.length);
  const { sqrt } = Math;
  for (let row = width; row < lightness.length - width; row += width) {
    for (let at = row + 1; at < row + width - 1; at++) {
      const lx = lightness[at + 1] - lightness[at - 1];
      const ly = lightness[at + width] - lightness[at - width];
      const ax = greenRed[at + 1] - greenRed[at - 1];
      const ay = greenRed[at + width] - greenRed[at - width];
      const bx = blueYellow[at + 1] - blueYellow[at - 1];
      const by = blueYellow[at + width] - blueYellow[at - width];
      gradient[at] = sqrt(lx * lx + ly * ly + ax * ax + ay * ay + bx * bx + by * by) / 2;
    }
  }
  return gradient;
}
