import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draggedCrop, largestCrop, placedCrop, placeOfCrop } from './crop';
import { framingMatrix, mapPoints, ROTATIONS, turned, WHOLE } from './framing';

const near = (rect) =>
  Object.fromEntries(Object.entries(rect).map(([name, value]) => [name, expect.closeTo(value)]));
const MIDDLE = { x: 0.2, y: 0.2, w: 0.4, h: 0.4 };

test('a corner moves alone, and the middle moves the whole crop as far as the edge', () => {
  expect(draggedCrop(MIDDLE, [-1, 1], [-0.1, 0.2], null)).toEqual(near({ x: 0.1, y: 0.2, w: 0.5, h: 0.6 }));
  expect(draggedCrop(MIDDLE, [0, 0], [0.9, -0.1], null)).toEqual(near({ ...MIDDLE, x: 0.6, y: 0.1 }));
});

test('whatever the drags, a crop stays in the picture and keeps its shape', () => {
  const side = fc.constantFrom(-1, 0, 1);
  const move = fc.double({ min: -2, max: 2, noNaN: true });
  const drags = fc.array(fc.tuple(fc.tuple(side, side), fc.tuple(move, move)));
  fc.assert(
    fc.property(fc.constantFrom(null, 0.4, 1, 2.5), drags, (shape, all) => {
      const { x, y, w, h } = all.reduce(
        (rect, [handle, moved]) => draggedCrop(rect, handle, moved, shape),
        largestCrop(shape ?? 1, WHOLE),
      );
      expect(Math.min(x, y, 1 - x - w, 1 - y - h)).toBeGreaterThan(-1e-9);
      expect(Math.min(w, h)).toBeGreaterThan(0.01);
      if (shape) expect(w / h).toBeCloseTo(shape);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('Rotate turns what is shown clockwise, mirrored or not', () => {
  for (const flipH of [false, true]) {
    for (const rotation of ROTATIONS) {
      const framing = { crop: MIDDLE, rotation, flipH };
      const [x, y] = mapPoints(framingMatrix(framing), [0.3, 0.25]);
      const after = mapPoints(framingMatrix({ ...framing, rotation: turned(framing) }), [0.3, 0.25]);
      expect(after).toEqual([expect.closeTo(1 - y), expect.closeTo(x)]);
    }
  }
});

test('a crop placed by numbers keeps its shape, and stays inside the picture', () => {
  const wide = { x: 0, y: 0.25, w: 1, h: 0.5 };
  expect(placeOfCrop(wide)).toEqual({ size: 1, across: 0.5, down: 0.5 });
  expect(placedCrop(wide, { size: 0.5 })).toEqual(near({ x: 0.25, y: 0.375, w: 0.5, h: 0.25 }));
  expect(placedCrop(wide, { down: 1 })).toEqual(near({ ...wide, y: 0.5 }));
  expect(placedCrop(wide, { size: 0 })).toEqual(near({ x: 0.45, y: 0.475, w: 0.1, h: 0.05 }));
});
