import { clamp } from '../core/clamp';
import type { Part } from './block';
import { group, type Item, type Size } from './model';
import { HAIRLINE, line, stroked } from './shapes';
import { LARGE_PRINT_TYPE, type Style } from './style';
import { ALIGN_SHARE, drawText, measure, wrap, wrapEvenly, type TextStyle } from './text';

export interface HeadingText {
  /** A small line of capitals above the title. */
  eyebrow: string;
  title: string;
  instructions: string;
  nameLine: boolean;
}

const LEADING = 1.3;
/** Where the baseline sits in a line, leaving room for accents on capitals. */
const BASELINE = 1.02;

function drawNameLine(style: Style, text: TextStyle, width: number, baseline: number): Item[] {
  const blank = (label: string, from: number, to: number) => [
    ...drawText(label, text, from, baseline),
    stroked(line(from + measure(label, text) + text.size / 2, baseline + 1, to, baseline + 1), HAIRLINE),
  ];
  return [...blank(style.labels.name, 0, width * 0.56), ...blank(style.labels.date, width * 0.62, width)];
}

/** A title shrinks a little to stay on one line, and further to stay on two. */
function titleStyle(title: string, full: TextStyle, least: number, width: number): TextStyle {
  const oneLine = (full.size * width) / measure(title, full);
  if (oneLine >= Math.max(least, full.size * 0.75)) return { ...full, size: Math.min(full.size, oneLine) };
  const style = { ...full, size: Math.max(least, full.size * 0.8) };
  const tooWide = (word: string) => measure(word, style) > width;
  while (style.size > least && (wrap(title, style, width).length > 2 || title.split(' ').some(tooWide))) {
    style.size = Math.max(least, style.size - 1);
  }
  return style;
}

/** Everything above a puzzle. Its height includes the gap beneath it. */
export function heading(text: HeadingText, area: Size, style: Style): Part {
  const { align, weight, capitals, ornament } = style.theme.heading;
  const { width } = area;
  const unit = clamp(4, Math.min(width, area.height * 0.8) / 80, 6.5);
  const bodySize = style.largePrint ? LARGE_PRINT_TYPE : clamp(9, unit * 1.8, 11);
  const body: TextStyle = { face: style.regular, size: bodySize };
  const x = width * ALIGN_SHARE[align];
  // Some letters overhang their own width.
  const room = width - unit;
  const steps: (() => Item[])[] = [];
  let height = 0;

  const addLines = (words: string, textStyle: TextStyle) => {
    for (const lineText of wrapEvenly(words, textStyle, room)) {
      const baseline = height + textStyle.size * BASELINE;
      steps.push(() => drawText(lineText, textStyle, x, baseline, align));
      height += textStyle.size * LEADING;
    }
  };

  if (text.nameLine) {
    steps.push(() => drawNameLine(style, body, width, bodySize * 1.3));
    height += bodySize * 1.6 + unit * 2;
  }
  if (text.eyebrow) {
    addLines(text.eyebrow.toUpperCase(), {
      ...body,
      size: Math.min(12, bodySize),
      tracking: 0.14,
      minor: true,
    });
  }
  if (text.title) {
    const title = capitals ? text.title.toUpperCase() : text.title;
    const full = {
      face: style[weight],
      size: Math.max(unit * 4.4, bodySize * 1.4),
      tracking: capitals ? 0.03 : 0,
    };
    addLines(title, titleStyle(title, full, Math.max(12, bodySize), room));
    const mark = ornament(unit);
    const markY = height + unit * 0.8;
    steps.push(() => [group(x, markY, mark)]);
    if (mark.length > 0) height += unit * 1.6;
  }
  if (text.instructions) {
    height += unit * 0.8;
    addLines(text.instructions, body);
  }
  if (height > 0) height += unit * 2.2;
  return { width, height, draw: () => steps.flatMap((draw) => draw()) };
}
