// A page is data: paths, text runs and pictures, already measured and placed, in points from the top left.
import type { Bitmap } from '../core/bitmap';
import type { Face, Glyph } from './fonts';
import type { FramedPhoto, Matrix } from './framing';
import { outlinesOf } from './glyphOutlines';

/** `#rrggbb`. There is no transparency, which printers refuse. */
export type Color = string;

export const BLACK: Color = '#000000';
export const WHITE: Color = '#ffffff';

export interface Size {
  width: number;
  height: number;
}

/** `verbs` holds M, L, C and Z, which take 1, 1, 3 and 0 of the x, y pairs in `points`. */
export interface Path {
  verbs: string;
  points: number[];
}

export const COORDINATES_OF_VERB: Record<string, number> = { M: 2, L: 2, C: 6, Z: 0 };

export interface Stroke {
  color: Color;
  width: number;
  /** Round ends and corners, instead of flat ends and mitered corners. */
  round?: boolean;
}

export interface PathItem {
  kind: 'path';
  path: Path;
  fill?: Color;
  stroke?: Stroke;
  /** It points out an answer, and a cover may color it. */
  highlight?: boolean;
}

/** Glyphs of one face on one baseline. Each glyph carries the text that it stands for. */
export interface TextItem<Type = Face> {
  kind: 'text';
  face: Type;
  size: number;
  color: Color;
  x: number;
  y: number;
  glyphs: Glyph[];
  /** Each glyph's distance from `x`, in ems. */
  offsets: number[];
  /** A number or a label, which large print need not enlarge. */
  minor?: boolean;
}

/** Text that is turned or scaled. It prints as outlines, since it is art and may be smaller than type may be. */
export interface TracedText<Type = Face> {
  kind: 'traced';
  text: TextItem<Type>;
  placing: Matrix;
}

/** A stored photo, from the origin of its group. */
export interface PictureItem extends Size {
  kind: 'picture';
  photo: FramedPhoto;
  /** See `toneMatrix`. */
  tone: number[] | null;
  /** From 0 to 100. */
  sharpen: number;
}

/** Black where its bits are set, from the origin of its group. The rest shows what lies beneath. */
export interface BitmapItem extends Size {
  kind: 'bitmap';
  bitmap: Bitmap;
}

export type ImageItem = PictureItem | BitmapItem;

export interface GroupItem<Type = Face> {
  kind: 'group';
  x: number;
  y: number;
  items: Item<Type>[];
  /** Marks the group that a page's picture fills. */
  plate?: Size;
}

/** `Type` is what stands for a face. */
export type Item<Type = Face> = PathItem | TextItem<Type> | TracedText<Type> | ImageItem | GroupItem<Type>;

export interface Page<Type = Face> extends Size {
  /** Builds the items anew on each call, so that a long document never holds them all. */
  draw: () => Item<Type>[];
}

export const group = (x: number, y: number, items: Item[]): GroupItem => ({ kind: 'group', x, y, items });

/** Visits each item but the groups, in painting order, with the origin that its groups give it. */
export function walkAsDrawn<Type>(
  items: readonly Item<Type>[],
  visit: (item: PathItem | TextItem<Type> | TracedText<Type> | ImageItem, x: number, y: number) => void,
  x = 0,
  y = 0,
): void {
  for (const item of items) {
    if (item.kind === 'group') walkAsDrawn(item.items, visit, x + item.x, y + item.y);
    else visit(item, x, y);
  }
}

/** The same, with traced text as its outlines. */
export const walk = (
  items: readonly Item[],
  visit: (item: PathItem | TextItem | ImageItem, x: number, y: number) => void,
): void => walkAsDrawn(items, (item, x, y) => visit(item.kind === 'traced' ? outlinesOf(item) : item, x, y));

export const withFaces = <From, To>(items: readonly Item<From>[], swap: (face: From) => To): Item<To>[] =>
  items.map((item) => {
    if (item.kind === 'group') return { ...item, items: withFaces(item.items, swap) };
    if (item.kind === 'traced') return { ...item, text: { ...item.text, face: swap(item.text.face) } };
    return item.kind === 'text' ? { ...item, face: swap(item.face) } : item;
  });
