// A box of words to choose from, under a puzzle.
import { chunks } from '../core/chunks';
import type { Block, Part } from './block';
import { stacked } from './parts';
import { HAIRLINE, rectangle, stroked } from './shapes';
import type { Style } from './style';
import { drawText, measure, wrap, type TextStyle } from './text';

// In ems.
const LEADING = 1.45;
const PADDING = 0.8;
const WORD_GAP = 1.5;
const GAP_ABOVE = 1;

function linesOf(words: readonly string[], text: TextStyle, width: number): string[][] {
  const gap = WORD_GAP * text.size;
  const lines: string[][] = [];
  let used = Infinity;
  for (const word of words.flatMap((each) => wrap(each, text, width))) {
    const wordWidth = measure(word, text);
    if (used + gap + wordWidth <= width) {
      lines[lines.length - 1].push(word);
      used += gap + wordWidth;
    } else {
      lines.push([word]);
      used = wordWidth;
    }
  }
  return lines;
}

/** As few lines as the width allows, of like length, so that the last does not hold one stray word. */
function evenLines(words: readonly string[], text: TextStyle, width: number): string[][] {
  let lines = linesOf(words, text, width);
  const widest = Math.max(...words.map((word) => measure(word, text)));
  for (let narrower = width * 0.95; lines.length > 1 && narrower > widest; narrower *= 0.95) {
    const tighter = linesOf(words, text, narrower);
    if (tighter.length > lines.length) break;
    lines = tighter;
  }
  return lines;
}

function box(lines: string[][], text: TextStyle, width: number, style: Style): Part {
  const { size } = text;
  const height = ((lines.length + 1) * LEADING + PADDING) * size;
  const baseline = (line: number) => (PADDING / 2 + 1.08 + line * LEADING) * size;
  const drawLine = (words: string[], line: number) => {
    const steps = words.map((word) => measure(word, text) + WORD_GAP * size);
    let x = (width + WORD_GAP * size - steps.reduce((sum, step) => sum + step)) / 2;
    return words.flatMap((word, at) =>
      drawText(word, text, (x += steps[at]) - steps[at], baseline(line + 1)),
    );
  };
  const edge = HAIRLINE / 2;
  return {
    width,
    height,
    draw: () => [
      stroked(
        rectangle(edge, edge, width - HAIRLINE, height - HAIRLINE, style.theme.rounding * 2 * size),
        HAIRLINE,
      ),
      ...drawText(style.labels.wordBank, { face: style.bold, size }, width / 2, baseline(0), 'center'),
      ...lines.flatMap(drawLine),
    ],
  };
}

/** The bank goes on the puzzle's page if the two can share it, and otherwise after its last part. */
export function withWordBank(block: Block, words: readonly string[], style: Style): Block {
  if (words.length === 0) return block;
  return (area, overflow) => {
    const text = { face: style.regular, size: Math.max(style.smallestType, area.width < 400 ? 9.5 : 11) };
    const gap = GAP_ABOVE * text.size;
    const lines = evenLines(words, text, area.width - 2 * PADDING * text.size);
    const bank = box(lines, text, area.width, style);
    const [above] = block({ ...area, height: area.height - bank.height - gap }, null) ?? [];
    if (above) return [stacked(above, bank, gap)];

    const parts = overflow && block(area, overflow);
    if (!overflow || !parts) return null;
    const last = parts[parts.length - 1];
    if (last.height + gap + bank.height <= (parts.length > 1 ? overflow : area).height) {
      return [...parts.slice(0, -1), stacked(last, bank, gap)];
    }
    const linesAPage = Math.floor((overflow.height / text.size - PADDING) / LEADING) - 1;
    return [...parts, ...chunks(lines, linesAPage).map((some) => box(some, text, area.width, style))];
  };
}
