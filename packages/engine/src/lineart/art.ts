// Line art as it is stored: points to draw curves through, with no line width yet.
import type { Extent } from './plane';
import { simplified, type Polyline } from './polyline';

export const DETAILS = ['low', 'medium', 'high'] as const;

export type Detail = (typeof DETAILS)[number];

/** Points are whole numbers, in a picture of this `width` and `height`. */
export interface VectorArt extends Extent {
  strokes: Polyline[];
  /** The outlines of solid ink. */
  solids: Polyline[];
}

const UNITS_A_PIXEL = 10;
/** In pixels. */
const TOLERANCE = 0.3;

export function vectorArt({ width, height }: Extent, strokes: Polyline[], solids: Polyline[]): VectorArt {
  const stored = (line: Polyline) =>
    simplified(line, TOLERANCE).map((value) => Math.round(value * UNITS_A_PIXEL));
  return {
    width: width * UNITS_A_PIXEL,
    height: height * UNITS_A_PIXEL,
    strokes: strokes.map(stored),
    solids: solids.map(stored),
  };
}
