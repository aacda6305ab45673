import { array, boolean, mixed, object, string } from 'yup';
import { DETAILS, type Detail, type VectorArt } from '../../lineart/art';
import type { BitmapArt } from '../../lineart/bitmap';
import { CLASSIC_LONGEST_SIDE } from '../../lineart/classic';
import type { Polyline } from '../../lineart/polyline';
import { between, PICTURE_DEFAULTS, pictureSchema, type PicturePayload } from '../pictureTool';

/** The threshold means something else in each, so each has its own to start from. */
export const STYLES = {
  clean: { name: 'Clean', threshold: 128 },
  classic: { name: 'Classic', threshold: 40 },
  drawing: { name: 'Drawing', threshold: 24 },
};

export type StyleId = keyof typeof STYLES;

export const STYLE_IDS = Object.keys(STYLES) as StyleId[];
export const LINE_WIDTH = { least: 1, most: 8 } as const;
export const THRESHOLD = { least: 0, most: 255 } as const;
export const MOST_TOUCHES = 2000;

/** Places are fractions of the source, so that a touch stays on its subject through a crop or a turn. */
export interface Touch {
  kind: 'rub' | 'draw';
  points: Polyline;
  /** Of a rub, as a fraction of the source's width. */
  radius: number;
}

export interface ColoringPayload extends PicturePayload {
  style: StyleId;
  detail: Detail;
  threshold: number;
  /** In pixels at 96 to the inch. */
  lineWidth: number;
  /** Off, the lines lie over a pale copy of the photo. */
  removeFill: boolean;
  frame: boolean;
  touches: Touch[];
  /** Whatever lies outside it is dropped. */
  loop: Polyline | null;
  art: VectorArt | BitmapArt | null;
}

export const BLANK = { art: null };

export const DEFAULTS: ColoringPayload = {
  ...PICTURE_DEFAULTS,
  style: 'clean',
  detail: 'medium',
  threshold: STYLES.clean.threshold,
  lineWidth: 3,
  removeFill: true,
  frame: false,
  touches: [],
  loop: null,
  ...BLANK,
};

// One test for many points: a schema for each would take longer than converting the photo.
const isLine = (value: unknown, reach: number): value is Polyline =>
  Array.isArray(value) &&
  value.length >= 4 &&
  value.length % 2 === 0 &&
  value.every((each) => typeof each === 'number' && each > -reach && each < 2 * reach);

const LONGEST_VECTOR_SIDE = 1e6;

function isArt(value: unknown): value is VectorArt | BitmapArt {
  const { width, height, packed, strokes, solids } = Object(value) as Record<string, unknown>;
  const longest = typeof packed === 'string' ? CLASSIC_LONGEST_SIDE : LONGEST_VECTOR_SIDE;
  const isSide = (side: unknown) => Number.isInteger(side) && Number(side) > 0 && Number(side) <= longest;
  const reach = Math.max(Number(width), Number(height));
  const areLines = (lines: unknown) => Array.isArray(lines) && lines.every((line) => isLine(line, reach));
  return (
    isSide(width) && isSide(height) && (typeof packed === 'string' || (areLines(strokes) && areLines(solids)))
  );
}

const places = mixed((value): value is Polyline => isLine(value, 1));

export const schema = pictureSchema.shape({
  style: string().oneOf(STYLE_IDS).required(),
  detail: string().oneOf(DETAILS).required(),
  threshold: between(THRESHOLD.least, THRESHOLD.most),
  lineWidth: between(LINE_WIDTH.least, LINE_WIDTH.most),
  removeFill: boolean().required(),
  frame: boolean().required(),
  touches: array(
    object({
      kind: string().oneOf(['rub', 'draw']).required(),
      points: places.required(),
      radius: between(0, 1e3),
    }).required(),
  )
    .max(MOST_TOUCHES)
    .required(),
  loop: places.nullable().defined(),
  art: mixed(isArt).nullable().defined(),
});
