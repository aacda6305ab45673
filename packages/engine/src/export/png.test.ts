import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import { filled, rectangle } from '../page/shapes';
import { createSkiaPainter } from './skiaPainter';
import { graphics } from './testing/skia';

test.each([
  ['#808080', false],
  ['#808081', true],
])(
  'a page with %s in its last corner has the pixels that Skia encodes, and color only if it needs it',
  (fill, color) => {
    const page = {
      width: 70,
      height: 100,
      draw: () => [filled(rectangle(5, 5, 30, 60, 9)), filled(rectangle(69, 99, 1, 1), fill)],
    };
    const [ours, bySkia] = [false, true].map((isNative) =>
      PNG.sync.read(Buffer.from(createSkiaPainter({ ...graphics, isNative }).pngOf(page, 300))),
    );
    expect(ours).toMatchObject({ width: 292, height: 417, color });
    expect(ours.data.equals(bySkia.data)).toBe(true);
  },
);
