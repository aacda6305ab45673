// What the layouts of a cover are put together from.
import type { Part } from '../../page/block';
import { largestCrop } from '../../page/crop';
import type { Face } from '../../page/fonts';
import { inTurn, scaling, UNFRAMED, WHOLE } from '../../page/framing';
import type { Box } from '../../page/marks';
import { BLACK, group, WHITE, type Color, type Item, type Path } from '../../page/model';
import { fittedText } from '../../page/prose';
import { filled, polygon, rectangle } from '../../page/shapes';
import { measure, type Align } from '../../page/text';
import { moving, traced, turning } from '../../page/trace';
import type { CoverDesign, Palette } from './design';
import { shrunk, sizeOf } from './wrap';

export const boxPath = (box: Box, radius = 0): Path =>
  rectangle(box.left, box.top, box.right - box.left, box.bottom - box.top, radius);

export const disc = (x: number, y: number, radius: number): Path =>
  rectangle(x - radius, y - radius, 2 * radius, 2 * radius, radius);

export const star = (x: number, y: number, outer: number, inner: number, points: number): Path =>
  polygon(
    ...Array.from({ length: 2 * points }, (_, at) => {
      const [angle, radius] = [(at * Math.PI) / points, at % 2 ? inner : outer];
      return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
    }).flat(),
  );

/** `share` of the way from one color to the other. */
export const blend = (from: Color, to: Color, share: number): Color =>
  `#${[1, 3, 5]
    .map((at) => [from, to].map((color) => parseInt(color.slice(at, at + 2), 16)))
    .map(([one, other]) =>
      Math.round(one + (other - one) * share)
        .toString(16)
        .padStart(2, '0'),
    )
    .join('')}`;

export interface Lettering {
  face: Face;
  /** At most. */
  size: number;
  color: Color;
  tracking?: number;
  align?: Align;
  leading?: number;
}

/** As large as fits, in the middle of the box's height. */
export function lettered(
  text: string,
  box: Box,
  { align = 'center', leading = 1.14, ...type }: Lettering,
): Item {
  const room = sizeOf(box);
  const part = fittedText([text], type, room, align, leading);
  return group(box.left, box.top + (room.height - part.height) / 2, part.draw());
}

/** A label on a bar that is just wide enough for it. */
export function pill(text: string, box: Box, face: Face, fill: Color, color: Color): Item[] {
  if (!text) return [];
  const { width, height } = sizeOf(box);
  const type = { face, size: height * 0.56, color, tracking: 0.08 };
  const bar = shrunk(box, Math.max(0, (width - measure(text, type) - height * 1.4) / 2), 0);
  return [filled(boxPath(bar, height / 2), fill), lettered(text, shrunk(bar, height / 2, 0), type)];
}

/** A seal that says how many puzzles there are. */
export function seal(
  [count, noun]: string[],
  x: number,
  y: number,
  radius: number,
  face: Face,
  palette: Palette,
): Item[] {
  if (!count) return [];
  const row = (top: number, bottom: number, reach: number): Box => ({
    left: x - reach * radius,
    right: x + reach * radius,
    top: y + top * radius,
    bottom: y + bottom * radius,
  });
  const type = { face, color: palette.onAccent, leading: 1 };
  return [
    filled(star(x, y, radius, radius * 0.92, 26), palette.accent),
    lettered(count, row(-0.58, 0.16, 0.68), { ...type, size: radius * 0.74 }),
    lettered(noun, row(0.16, 0.5, 0.62), { ...type, size: radius * 0.27, tracking: 0.03 }),
  ];
}

export function pictureIn(box: Box, picture: NonNullable<CoverDesign['picture']>): Item {
  const size = sizeOf(box);
  const { width, height } = picture.sourceSize;
  const crop = largestCrop(size.width / size.height / (width / height), WHOLE);
  return group(box.left, box.top, [
    { kind: 'picture', ...size, photo: { ...UNFRAMED, ...picture, crop }, tone: null, sharpen: 0 },
  ]);
}

/** The side of the square that a sample is laid out in, before it is scaled. */
export const SAMPLE_SIDE = 380;

/** A puzzle on a square card, with its answers marked in the accent. */
export function card(
  sample: Part,
  x: number,
  y: number,
  side: number,
  tilt: number,
  palette: Palette,
): Item[] {
  const placing = inTurn(turning(tilt), moving(x, y));
  const scale = (side * 0.9) / Math.max(sample.width, sample.height);
  const art = traced(
    sample.draw(),
    inTurn(moving(-sample.width / 2, -sample.height / 2), scaling(scale, scale), placing),
  );
  const inked = (color: Color) => (color === BLACK ? palette.ink : color);
  const paper = (shift: number, color: Color) =>
    traced([filled(rectangle(shift - side / 2, shift - side / 2, side, side, side / 40), color)], placing);
  const wash = blend(palette.accent, WHITE, palette.onAccent === WHITE ? 0.65 : 0.2);
  return [
    ...paper(side / 60, blend(palette.ground, BLACK, 0.35)),
    ...paper(0, WHITE),
    ...art.flatMap((item) => (item.kind === 'path' && item.highlight ? filled(item.path, wash) : [])),
    ...art.map((item) =>
      item.kind === 'traced'
        ? { ...item, text: { ...item.text, color: inked(item.text.color) } }
        : {
            ...item,
            fill: item.fill && inked(item.fill),
            stroke: item.stroke && { ...item.stroke, color: inked(item.stroke.color) },
          },
    ),
  ];
}
