import { createRandom } from '../../core/random';

/** `colorAt` takes fractions of the width, and gives a gray, or red, green, blue and perhaps alpha. */
export function rasterOf(width, height, colorAt) {
  const rgba = new Uint8Array(4 * width * height).fill(255);
  for (let at = 0; at < width * height; at++) {
    const color = colorAt((at % width) / width, Math.floor(at / width) / width);
    rgba.set(typeof color === 'number' ? [color, color, color] : color, 4 * at);
  }
  return { width, height, rgba };
}

/** A round face with two eyes and a mouth, in a noisy light. */
export function face(side) {
  const { below } = createRandom(1);
  return rasterOf(side, side, (x, y) => {
    const fromMiddle = Math.hypot(x - 0.5, y - 0.5);
    const isEye = Math.hypot(Math.abs(x - 0.5) - 0.12, y - 0.4) < 0.02;
    const isMouth = y > 0.6 && Math.abs(fromMiddle - 0.2) < 0.004;
    const color =
      isEye || isMouth ? [30, 20, 20] : fromMiddle < 0.35 ? [225, 180, 150] : [90, 140 + 40 * y, 200];
    return color.map((channel) => channel + below(14));
  });
}
