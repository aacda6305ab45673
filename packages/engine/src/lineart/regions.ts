// Divides a photo into closed areas: small basins first, then merged across their weakest borders.
import type { Job } from '../core/job';
import type { Evidence } from './evidence';
import { blurred, clearBorder, type Mask, type Plane } from './plane';
import { watershed, type Basins } from './watershed';

/** How much a dark line counts beside an edge: for keeping a border, and for where that runs. */
const LINE_WEIGHT = 0.3;
const LINE_PULL = 0.3;
/** One strong stretch must not save a border that is weak elsewhere. */
const STRONGEST = 1.1;
/** A border is worth more between unlike colors, and less round a region under the full area. */
const COLOR_POWER = 0.7;
/** Lightness counts for less than color, since shading changes it within one thing. */
const SHADING = 0.6;
const FULL_AREA = 2500;
const AREA_POWER = 0.28;
/** No room for a crayon: in pixels, and in pixels across. */
const SMALLEST_AREA = 70;
const THINNEST = 3.5;
/** The limit on a merge's cost rises round by round, so that the weakest borders go first. */
const FIRST_SHARE = 0.15;
const RISE = 1.25;

interface Region {
  area: number;
  /** Sums over its pixels. */
  l: number;
  a: number;
  b: number;
  perimeter: number;
  mergedInto: Region | null;
  id: number;
  changedIn: number;
}

interface Border {
  one: Region;
  other: Region;
  length: number;
  /** The square root, summed along it, so that a border must be clear all the way to be worth much. */
  strength: number;
  cost: number;
}

function rootOf(region: Region): Region {
  let root = region;
  while (root.mergedInto) root = root.mergedInto;
  if (root !== region) region.mergedInto = root;
  return root;
}

function regionsOf({ labels, count }: Basins, [lightness, greenRed, blueYellow]: Evidence['flat']): Region[] {
  const regions = Array.from({ length: count + 1 }, (_, id): Region => ({
    area: 0,
    l: 0,
    a: 0,
    b: 0,
    perimeter: 0,
    mergedInto: null,
    id,
    changedIn: -1,
  }));
  for (let at = 0; at < labels.length; at++) {
    if (labels[at] < 0) continue;
    const region = regions[labels[at]];
    region.area++;
    region.l += lightness[at];
    region.a += greenRed[at];
    region.b += blueYellow[at];
  }
  return regions;
}

/** Gathers pieces of border into one for each pair of regions. */
function borderList() {
  const borders: Border[] = [];
  const byRegion: (Border[] | undefined)[] = [];
  function add(first: Region, second: Region, length: number, strength: number) {
    const one =
      first.area < second.area || (first.area === second.area && first.id < second.id) ? first : second;
    const other = one === first ? second : first;
    const known = (byRegion[one.id] ??= []);
    for (let at = 0; at < known.length; at++) {
      if (known[at].other !== other) continue;
      known[at].length += length;
      known[at].strength += strength;
      return;
    }
    known.push((borders[borders.length] = { one, other, length, strength, cost: 0 }));
  }
  return { borders, add };
}

function firstBorders(labels: Int32Array, regions: Region[], heights: Plane, width: number): Border[] {
  const { borders, add } = borderList();
  for (let at = width; at < labels.length - width; at++) {
    const label = labels[at];
    for (let step = 1; label > 0 && step <= width; step += width - 1) {
      const other = labels[at + step];
      if (other === label || other < 0) continue;
      const strength = heights[at] > heights[at + step] ? heights[at] : heights[at + step];
      add(regions[label], regions[other], 1, Math.sqrt(strength < STRONGEST ? strength : STRONGEST));
    }
  }
  return borders;
}

/** `one` is the smaller region of each border. Each merges once a round at most, so that costs stay true. */
function mergeRound(borders: Border[], limit: number, round: number, dissolve: boolean): Border[] {
  for (const { one, other } of borders) one.perimeter = other.perimeter = 0;
  for (const { one, other, length } of borders) {
    one.perimeter += length;
    other.perimeter += length;
  }
  const cheap = borders.filter((border) => {
    const { one, other, length, strength } = border;
    const l = SHADING * (one.l / one.area - other.l / other.area);
    const a = one.a / one.area - other.a / other.area;
    const b = one.b / one.area - other.b / other.area;
    const contrast = (Math.sqrt(l * l + a * a + b * b) + 3) / 30;
    const cramped = dissolve && (one.area < SMALLEST_AREA || 2 * one.area < THINNEST * one.perimeter);
    border.cost =
      (strength / length) ** 2 * contrast ** COLOR_POWER * Math.min(1, one.area / FULL_AREA) ** AREA_POWER;
    return border.cost < limit || cramped;
  });
  for (const { one, other } of cheap.sort((first, second) => first.cost - second.cost)) {
    if (one.changedIn === round || other.mergedInto) continue;
    one.mergedInto = other;
    one.changedIn = other.changedIn = round;
    other.area += one.area;
    other.l += one.l;
    other.a += one.a;
    other.b += one.b;
  }
  const next = borderList();
  for (const { one, other, length, strength } of borders) {
    const [first, second] = [rootOf(one), rootOf(other)];
    if (first !== second) next.add(first, second, length, strength);
  }
  return next.borders;
}

function outlines(labels: Int32Array, regions: Region[], width: number): Mask {
  const roots = Int32Array.from(regions, (region) => rootOf(region).id);
  const mask = new Uint8Array(labels.length);
  for (let at = width; at < labels.length - width; at++) {
    const label = labels[at];
    if (label < 0) continue;
    const right = labels[at + 1];
    const below = labels[at + width];
    if (right === label && below === label) continue;
    if ((right > 0 && roots[right] !== roots[label]) || (below > 0 && roots[below] !== roots[label]))
      mask[at] = 1;
  }
  return mask;
}

export function heightsOf({ edges, lines }: Evidence, weight = LINE_WEIGHT): Plane {
  const heights = new Float32Array(edges.length);
  for (let at = 0; at < edges.length; at++) heights[at] = edges[at] + weight * lines[at];
  return heights;
}

/** The borders that cost more than `limit` to give up. */
export function* regionBorders(evidence: Evidence, heights: Plane, limit: number): Job<Mask> {
  // The blur joins an edge and the dark line beside it into one ridge, so a border does not hop between them.
  const ridges = blurred(heightsOf(evidence, LINE_PULL), evidence, 1);
  yield 0.1;
  const basins = watershed(ridges, evidence);
  yield 0.3;
  const regions = regionsOf(basins, evidence.flat);
  yield 0.4;
  let borders = firstBorders(basins.labels, regions, heights, evidence.width);
  for (
    let round = 0, share = FIRST_SHARE, settled = false;
    !settled;
    round++, share = Math.min(1, share * RISE)
  ) {
    yield 0.5 + share / 2;
    const before = borders.length;
    borders = mergeRound(borders, limit * share, round, share > 0.7);
    settled = share === 1 && borders.length === before;
  }
  return clearBorder(outlines(basins.labels, regions, evidence.width), evidence);
}
