// Smooths within areas but not across their edges, by the domain transform (Gastal and Oliveira, 2011).
// The edges are taken from a blurred guide, in which fur and grass have already gone.
import type { Lab } from './color';
import type { Extent, Plane } from './plane';

/** In pixels, and the change of color that counts as that far. */
const REACH = 8;
const COLOR_RANGE = 2.5;
const STEPS_A_UNIT = 8;
const TABLE_LENGTH = 512;

/** How much of the pixel `step` before it each pixel takes on. */
export function carryOf([lightness, greenRed, blueYellow]: Lab, step: number): Plane {
  const table = Float32Array.from({ length: TABLE_LENGTH }, (_, at) =>
    Math.exp((-Math.SQRT2 / REACH) * (1 + (REACH * at) / STEPS_A_UNIT / COLOR_RANGE)),
  );
  const carry = new Float32Array(lightness.length);
  for (let at = step; at < carry.length; at++) {
    const l = lightness[at] - lightness[at - step];
    const a = greenRed[at] - greenRed[at - step];
    const b = blueYellow[at] - blueYellow[at - step];
    const index = (((l < 0 ? -l : l) + (a < 0 ? -a : a) + (b < 0 ? -b : b)) * STEPS_A_UNIT) | 0;
    if (index < TABLE_LENGTH) carry[at] = table[index];
  }
  return carry;
}

export function flattened(plane: Plane, { width }: Extent, along: Plane, down: Plane): Plane {
  const flat = plane.slice();
  const count = flat.length;
  for (let row = 0; row < count; row += width) {
    let value = flat[row];
    for (let at = row + 1; at < row + width; at++) {
      const own = flat[at];
      flat[at] = value = own + along[at] * (value - own);
    }
    for (let at = row + width - 2; at >= row; at--) {
      const own = flat[at];
      flat[at] = value = own + along[at + 1] * (value - own);
    }
  }
  for (let at = width; at < count; at++) {
    const own = flat[at];
    flat[at] = own + down[at] * (flat[at - width] - own);
  }
  for (let at = count - width - 1; at >= 0; at--) {
    const own = flat[at];
    flat[at] = own + down[at + width] * (flat[at + width] - own);
  }
  return flat;
}
