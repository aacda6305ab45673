import { BLANK_PITCH, blankRows, WORD_GAP } from '../../page/blanks';
import type { Block } from '../../page/block';
import { heightOf } from '../../page/columns';
import { setList } from '../../page/list';
import { group } from '../../page/model';
import { panelBlock } from '../../page/panel';
import { column, lineOf, paragraph, type Line } from '../../page/prose';
import { SMALLEST_TYPE, type Style } from '../../page/style';
import { drawText, measure } from '../../page/text';

export interface Row {
  letters: string;
  /** The answer's parts, in grid spelling: two for “ice cream”. */
  parts: string[];
  clue: string;
}

const SIZES = { least: 10, most: 20 };
const TRACKING = 0.14;

/** The blanks stand beside the letters where the longest word leaves room, and otherwise under them. */
function linesOf(rows: Row[], size: number, width: number, givesFirst: boolean, style: Style): Line[] | null {
  const number = { face: style.regular, size };
  const type = {
    face: style.bold.covering(rows.map(({ letters }) => letters).join('')),
    size,
    tracking: TRACKING,
  };
  const clueType = { face: style.regular, size: Math.max(style.smallestType, size * 0.72) };
  const indent = measure(`${rows.length}0.`, number);
  const widest = Math.max(0, ...rows.map(({ letters }) => measure(letters, type)));
  const blanksWidth = Math.max(
    0,
    ...rows.map(
      ({ letters, parts }) => (letters.length * BLANK_PITCH + (parts.length - 1) * WORD_GAP) * size,
    ),
  );
  const isBeside = indent + widest + 1.5 * size + blanksWidth <= width;
  if (indent + widest > width) return null;
  const left = isBeside
    ? Math.min(width - blanksWidth, Math.max(indent + widest + 1.5 * size, width * 0.55))
    : indent;

  return rows.map(({ letters, parts, clue }, at) => {
    const words = parts.map((part, index) =>
      Array.from(part, (letter, place) => (givesFirst && index + place === 0 ? { given: letter } : {})),
    );
    const blanks = blankRows(words, size, width - left + 0.01, style);
    const top = isBeside ? 0 : size * 1.5;
    const clueTop = top + heightOf(blanks);
    const clueLines = paragraph(clue, clueType, width - indent, 'left', 1.3);
    return {
      height: clueTop + heightOf(clueLines) + size * 0.15,
      keepWithNext: false,
      draw: () => [
        ...drawText(`${at + 1}.`, number, indent - size * 0.55, size * 1.3, 'right'),
        ...drawText(letters, type, indent, size * 1.3),
        group(left, top, column(blanks, width).draw()),
        group(indent, clueTop, column(clueLines, width).draw()),
      ],
    };
  });
}

export const scrambleBlock = (rows: Row[], givesFirst: boolean, style: Style): Block =>
  panelBlock(
    {
      ...SIZES,
      least: Math.max(SIZES.least, style.smallestType),
      spread: 1.1,
      linesAt: (size, width) => linesOf(rows, size, width, givesFirst, style),
    },
    style,
  );

export function answerBlock(words: string[], style: Style): Block {
  const entries = words.map((text, at) => ({ text, number: String(at + 1) }));
  function linesAt(size: number, width: number) {
    const { whole, breaksWords } = setList(
      { kind: 'words', sections: [{ heading: '', entries }] },
      size,
      width,
      style,
    );
    return breaksWords ? null : [lineOf(whole)];
  }
  return panelBlock({ least: SMALLEST_TYPE, most: 16, linesAt }, style);
}
