import { UserError } from '../core/errors';
import { printingFault } from '../core/printable';
import type { Face, Glyph } from './fonts';
import { BLACK, type Color, type TextItem } from './model';

export interface TextStyle {
  face: Face;
  size: number;
  color?: Color;
  /** Extra space between letters, in ems. */
  tracking?: number;
  minor?: boolean;
}

export type Align = 'left' | 'center' | 'right';

export const ALIGN_SHARE: Record<Align, number> = { left: 0, center: 0.5, right: 1 };

/** A word in one face, in ems. `rises` lifts the accents that sit on the glyph before them. */
interface Word {
  face: Face;
  glyphs: Glyph[];
  offsets: number[];
  rises: number[];
  width: number;
}

const WORDS_KEPT_PER_FACE = 20_000;
const shapedWords = new WeakMap<Face, Map<string, Word>>();

export function glyphOf(face: Face, character: string): Glyph {
  const glyph = face.glyph(character);
  if (!glyph) throw new UserError(printingFault(character));
  return glyph;
}

function shapeAnew(text: string, face: Face): Word {
  const word: Word = { face, glyphs: [], offsets: [], rises: [], width: 0 };
  let previous: Glyph | undefined;
  for (const character of text) {
    const glyph = glyphOf(face, character);
    const shift = previous && face.shift(previous, glyph);
    word.width += shift?.kern ?? 0;
    word.glyphs.push(glyph);
    word.offsets.push(word.width + (shift?.markX ?? 0));
    word.rises.push(shift?.markY ?? 0);
    word.width += glyph.advance;
    previous = glyph;
  }
  return word;
}

function shape(text: string, face: Face): Word {
  let words = shapedWords.get(face);
  if (!words || words.size > WORDS_KEPT_PER_FACE) shapedWords.set(face, (words = new Map()));
  let word = words.get(text);
  if (!word) words.set(text, (word = shapeAnew(text, face.covering(text))));
  return word;
}

export function measure(text: string, { face, size, tracking = 0 }: TextStyle): number {
  if (tracking === 0 && !text.includes(' ')) return shape(text, face).width * size;
  const words = text.split(' ');
  let width = (words.length - 1) * shape(' ', face).width + Math.max(0, text.length - 1) * tracking;
  for (const word of words) width += shape(word, face).width;
  return width * size;
}

/** One line of text, with its baseline at `y`. */
export function drawText(
  text: string,
  style: TextStyle,
  x: number,
  y: number,
  align: Align = 'left',
): TextItem[] {
  const { size, color = BLACK, tracking = 0, minor } = style;
  const left = align === 'left' ? x : x - measure(text, style) * ALIGN_SHARE[align];
  const runs: TextItem[] = [];
  let run: TextItem | undefined;
  let pen = 0;
  for (const piece of text.split(/( )/)) {
    const { face, glyphs, offsets, rises, width } = shape(piece, style.face);
    for (let at = 0; at < glyphs.length; at++) {
      const baseline = y - rises[at] * size;
      if (run?.face !== face || run.y !== baseline) {
        runs.push(
          (run = { kind: 'text', face, size, color, x: left, y: baseline, glyphs: [], offsets: [], minor }),
        );
      }
      run.glyphs.push(glyphs[at]);
      run.offsets.push(pen + offsets[at] + at * tracking);
    }
    pen += width + glyphs.length * tracking;
  }
  return runs;
}

/** Breaks at spaces, and inside a word only when the word alone is too wide. */
export function wrap(text: string, style: TextStyle, width: number): string[] {
  const room = width + 1e-6;
  if (measure(text, style) <= room) return [text];
  const gap = measure(' ', style) + 2 * (style.tracking ?? 0) * style.size;
  const lines: string[] = [];
  let used = Infinity;
  for (let word of text.split(' ')) {
    let wordWidth = measure(word, style);
    if (used + gap + wordWidth <= room) {
      lines[lines.length - 1] += ` ${word}`;
      used += gap + wordWidth;
      continue;
    }
    while (wordWidth > room && word.length > 1) {
      let cut = 1;
      while (measure(word.slice(0, cut + 1), style) <= room) cut++;
      lines.push(word.slice(0, cut));
      word = word.slice(cut);
      wordWidth = measure(word, style);
    }
    lines.push(word);
    used = wordWidth;
  }
  return lines;
}

/** As `wrap`, with lines of like length, so that a heading does not end on a stray word. */
export function wrapEvenly(text: string, style: TextStyle, width: number): string[] {
  let lines = wrap(text, style, width);
  if (lines.length === 1) return lines;
  const widestWord = Math.max(...text.split(' ').map((word) => measure(word, style)));
  for (let narrower = width * 0.95; narrower >= widestWord; narrower *= 0.95) {
    const tighter = wrap(text, style, narrower);
    if (tighter.length > lines.length) break;
    lines = tighter;
  }
  return lines;
}
