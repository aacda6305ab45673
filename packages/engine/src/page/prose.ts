// Paragraphs and display lines.
import type { Part } from './block';
import { fillColumns, heightOf, type Row } from './columns';
import { group, type Item, type Size } from './model';
import { SMALLEST_TYPE } from './style';
import { ALIGN_SHARE, drawText, measure, wrap, wrapEvenly, type Align, type TextStyle } from './text';

export interface Line extends Row {
  draw: () => Item[];
}

export const space = (height: number): Line => ({ height, keepWithNext: true, draw: () => [] });

export const lineOf = ({ height, draw }: Part, keepWithNext = false): Line => ({
  height,
  draw,
  keepWithNext,
});

export function paragraph(
  text: string,
  type: TextStyle,
  width: number,
  align: Align = 'left',
  leading = 1.45,
): Line[] {
  const height = leading * type.size;
  const baseline = (height + type.face.capHeight * type.size) / 2;
  return (text === '' ? [] : (align === 'center' ? wrapEvenly : wrap)(text, type, width)).map((words) => ({
    height,
    keepWithNext: false,
    draw: () => drawText(words, type, width * ALIGN_SHARE[align], baseline, align),
  }));
}

export function column(lines: readonly Line[], width: number): Part {
  return {
    width,
    height: heightOf(lines),
    draw() {
      let top = 0;
      return lines.map(({ height, draw }) => group(0, (top += height) - height, draw()));
    },
  };
}

/** On as many pages as they take. */
export const flowed = (lines: readonly Line[], { width, height }: Size): Part[] =>
  fillColumns(lines, Infinity, height).map((some) => column(some, width));

/** The largest type, up to `type.size`, in which the paragraphs fit the room with no word broken. */
export function fittedText(
  texts: readonly string[],
  type: TextStyle,
  room: Size,
  align: Align,
  leading = 1.45,
): Part {
  const words = texts.flatMap((text) => text.split(' '));
  const widest = Math.max(1e-3, ...words.map((word) => measure(word, { ...type, size: 1 })));
  for (let size = Math.min(type.size, room.width / widest); ; size *= 0.96) {
    const sized = { ...type, size: Math.max(SMALLEST_TYPE, size) };
    const lines = texts.flatMap((text, at) => [
      ...(at > 0 ? [space(sized.size * 0.6)] : []),
      ...paragraph(text, sized, room.width, align, leading),
    ]);
    if (size <= SMALLEST_TYPE || heightOf(lines) <= room.height) return column(lines, room.width);
  }
}
