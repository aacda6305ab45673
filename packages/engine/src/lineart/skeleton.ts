// Ink as lines one pixel wide, and those as paths.
import { finish, type Job } from '../core/job';
import { paint, pixelsOf, ringOf, type Mask } from './plane';

/** By the eight neighbors, as bits: whether a pixel can go without cutting a line or shortening one. */
const REMOVABLE = Uint8Array.from({ length: 256 }, (_, ring) => {
  const has = (side: number) => (ring >> (side & 7)) & 1;
  const sides = [0, 1, 2, 3, 4, 5, 6, 7];
  const runs = sides.filter((side) => side % 2 === 0 && !has(side) && (has(side + 1) || has(side + 2)));
  return Number(runs.length === 1 && sides.filter(has).length > 1);
});

/** Peels one side at a time, so that what is left lies in the middle. */
export function* thinning(mask: Mask, width: number): Job<Mask> {
  const ring = ringOf(width);
  const removable = (pixel: number) => {
    let around = 0;
    for (let side = 0; side < 8; side++) around |= mask[pixel + ring[side]] << side;
    return REMOVABLE[around] === 1;
  };
  // A round looks only at the pixels beside those that have just gone, so a wide area costs its pixels once.
  let rim = pixelsOf(mask).filter(
    (pixel) => !(mask[pixel - width] & mask[pixel + width] & mask[pixel - 1] & mask[pixel + 1]),
  );
  const listedFor = new Uint16Array(mask.length);
  for (const pixel of rim) listedFor[pixel] = 1;
  for (let round = 1; rim.length > 0; round++) {
    yield 1 - 1 / round;
    const next: number[] = [];
    for (const outward of [-width, width, -1, 1]) {
      // Judged all at once, or a line two pixels thick would be eaten from its end.
      const going = rim.filter(
        (pixel) => mask[pixel + outward] === 0 && mask[pixel] === 1 && removable(pixel),
      );
      paint(mask, going, 0);
      for (let at = 0; at < going.length; at++) {
        for (let side = 0; side < 8; side++) {
          const bared = going[at] + ring[side];
          if (mask[bared] === 0 || listedFor[bared] > round) continue;
          if (listedFor[bared] < round) rim.push(bared);
          listedFor[bared] = round + 1;
          next.push(bared);
        }
      }
    }
    rim = next;
  }
  return mask;
}

export const thin = (mask: Mask, width: number): Mask => finish(thinning(mask, width));

/** A run of pixels between two ends or junctions. A loop ends on the pixel where it starts. */
export interface Branch {
  pixels: number[];
  /** Whether its first and its last pixel touch nothing more. */
  loose: [boolean, boolean];
}

export function branchesOf(mask: Mask, width: number): Branch[] {
  const ring = ringOf(width);
  const pixels = pixelsOf(mask);
  // For each pixel, the sides on which a link is still to be walked. A corner that can be gone round is no link.
  const links = new Uint8Array(mask.length);
  const degrees = new Uint8Array(mask.length);
  for (const pixel of pixels) {
    for (let side = 0; side < 8; side++) {
      if (!mask[pixel + ring[side]]) continue;
      if (side & 1 && (mask[pixel + ring[side - 1]] || mask[pixel + ring[(side + 1) & 7]])) continue;
      links[pixel] |= 1 << side;
      degrees[pixel]++;
    }
  }
  const branches: Branch[] = [];
  function walkFrom(start: number) {
    while (links[start] !== 0) {
      const walked = [start];
      let pixel = start;
      do {
        const side = 31 - Math.clz32(links[pixel]);
        links[pixel] ^= 1 << side;
        walked.push((pixel += ring[side]));
        links[pixel] ^= 1 << (side ^ 4);
      } while (degrees[pixel] === 2 && pixel !== start);
      branches.push({ pixels: walked, loose: [degrees[start] === 1, degrees[pixel] === 1] });
    }
  }
  pixels.filter((pixel) => degrees[pixel] !== 2).forEach(walkFrom);
  pixels.forEach(walkFrom);
  return branches;
}

/** Leaves the junctions at its ends to the other branches. */
export function erase(mask: Mask, { pixels, loose }: Branch): void {
  paint(mask, pixels.slice(loose[0] ? 0 : 1, loose[1] ? undefined : -1), 0);
}

/** Removes side branches shorter than `length` that lead nowhere. */
export function pruneSpurs(mask: Mask, width: number, length: number): Mask {
  for (const branch of branchesOf(mask, width)) {
    if (branch.loose[0] !== branch.loose[1] && branch.pixels.length < length) erase(mask, branch);
  }
  return thin(mask, width);
}
