import { describe, expect, test } from 'vitest';
import { emptyBitmap, rowBytes } from '../core/bitmap';
import { finish } from '../core/job';
import { createRandom } from '../core/random';
import { dilated, enlarged, unpack } from './bitmap';
import { classicArt } from './classic';
import { cleanArt } from './clean';
import { boundsOf } from './cut';
import { drawingArt } from './drawing';
import { isClosed } from './polyline';
import { face, rasterOf } from './testing/shapes';

const radiiOf = (line, { width }) =>
  line.flatMap((x, at) => (at % 2 ? [] : [Math.hypot(x / width - 0.5, line[at + 1] / width - 0.5)]));
const liesOn = (radius, art) => (line) => radiiOf(line, art).every((each) => Math.abs(each - radius) < 0.006);
const bitAt = ({ width, height, bits }, x, y) =>
  x >= 0 &&
  y >= 0 &&
  x < width &&
  y < height &&
  (bits[y * rowBytes(width) + (x >> 3)] & (128 >> (x & 7))) !== 0;
const cellsOf = ({ width, height }, valueAt) =>
  Array.from({ length: width * height }, (_, at) => valueAt(at % width, Math.floor(at / width)));

describe('Clean', () => {
  test('a face gets one closed outline, a single line for its mouth, and solid eyes, and its noise nothing', () => {
    const art = finish(cleanArt(face(520), 'medium', 128));
    expect(art.strokes.filter(liesOn(0.35, art)).map(isClosed)).toEqual([true]);
    expect(art.strokes.filter(liesOn(0.2, art)).map(isClosed)).toEqual([false]);
    expect(art.solids.map((line) => Math.round((10 * boundsOf(line).top) / art.height))).toEqual([4, 4]);
    expect(art.strokes.length).toBeLessThanOrEqual(4);
  });

  test.each([
    [8, 8],
    [8, 900],
    [900, 8],
    [61, 47],
  ])('noise of %i×%i gives lines that lie in the picture', (width, height) => {
    const { below } = createRandom(width);
    const blotches = Array.from({ length: 97 }, () => [below(256), below(256), below(256)]);
    const raster = rasterOf(
      width,
      height,
      (x, y) => blotches[(((x * width) >> 3) + 13 * ((y * width) >> 3)) % 97],
    );
    for (const convert of [cleanArt, drawingArt]) {
      const art = finish(convert(raster, 'high', 0));
      const points = [...art.strokes, ...art.solids].flat();
      expect(
        points.filter((value) => !(value >= -10 && value <= 10 + Math.max(art.width, art.height))),
      ).toEqual([]);
    }
  });
});

test('Drawing follows the middle of a line, and passes over a shadow, specks and the paper’s grain', () => {
  const { below } = createRandom(2);
  const sketch = rasterOf(800, 800, (x, y) => {
    const paper = (x + 0.6 * y < 0.55 ? 130 : 230) - 50 * y;
    const isSpeck = Math.hypot((x % 0.3) - 0.05, y - 0.05) < 0.002;
    const isLine = Math.abs(Math.hypot(x - 0.5, y - 0.5) - 0.3) < 0.005;
    const isSolid = Math.hypot(x - 0.5, y - 0.5) < 0.06;
    return (isSolid ? 0.1 : isLine || isSpeck ? 0.4 : 1) * paper + below(10);
  });
  const art = finish(drawingArt(sketch, 'medium', 24));
  expect(art.strokes.map(liesOn(0.3, art))).toEqual([true]);
  expect(isClosed(art.strokes[0])).toBe(true);
  expect(art.solids.map(liesOn(0.06, art))).toEqual([true]);
});

describe('Classic', () => {
  test.each([
    ['high', [1, 2, 1]],
    ['medium', [1, 4, 6, 4, 1]],
    ['low', [1, 6, 15, 20, 15, 6, 1]],
  ])('at %s detail it is gray, blur and Sobel, as a plain version of them has it', (detail, weights) => {
    const raster = face(75);
    const clamp = (value) => Math.max(0, Math.min(74, value));
    const convolved = (plane, across, down) => (x, y) =>
      down
        .flatMap((v, j) =>
          across.map(
            (h, i) =>
              v * h * plane[clamp(y + j - (down.length >> 1)) * 75 + clamp(x + i - (across.length >> 1))],
          ),
        )
        .reduce((a, b) => a + b);
    const bytes = (values) => Uint8ClampedArray.from(values);
    const gray = bytes(
      cellsOf(raster, (x, y) =>
        [0.299, 0.587, 0.114].reduce(
          (sum, share, channel) => sum + share * raster.rgba[4 * (y * 75 + x) + channel],
          0,
        ),
      ),
    );
    const total = weights.reduce((a, b) => a + b) ** 2;
    const blurred = bytes(cellsOf(raster, convolved(gray, weights, weights)).map((sum) => sum / total));
    const [across, down] = [
      convolved(blurred, [-1, 0, 1], [1, 2, 1]),
      convolved(blurred, [1, 2, 1], [-1, 0, 1]),
    ];
    const magnitudes = cellsOf(raster, (x, y) => Math.round(Math.hypot(across(x, y), down(x, y))));
    const expected = magnitudes.map((magnitude) => (magnitude * 255) / Math.max(...magnitudes) > 60);
    const edges = unpack(finish(classicArt(raster, detail, 60)));
    expect(expected).toContain(true);
    expect(cellsOf(edges, (x, y) => bitAt(edges, x, y))).toEqual(expected);
  });

  test.each([1, 2, 3, 8, 21, 36])('dilation makes a lone pixel a square of %i', (side) => {
    const dot = emptyBitmap(61, 50);
    dot.bits[25 * rowBytes(61) + 3] = 4;
    const near = (value, middle) => value >= middle - ((side - 1) >> 1) && value <= middle + (side >> 1);
    const grown = dilated(dot, side);
    expect(cellsOf(grown, (x, y) => bitAt(grown, x, y))).toEqual(
      cellsOf(grown, (x, y) => near(x, 29) && near(y, 25)),
    );
  });

  test('enlarging repeats each pixel', () => {
    const small = unpack(finish(classicArt(face(30), 'high', 60)));
    const large = enlarged(small, 3);
    expect(cellsOf(large, (x, y) => bitAt(large, x, y))).toEqual(
      cellsOf(large, (x, y) => bitAt(small, Math.floor(x / 3), Math.floor(y / 3))),
    );
  });
});
