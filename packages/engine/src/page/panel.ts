// A puzzle that is made of lines of text, in the theme's frame.
import type { Block, Part } from './block';
import { heightOf } from './columns';
import { group, type Size } from './model';
import { column, flowed, space, type Line } from './prose';
import type { Style } from './style';
import { frameDepth } from './themes';

export interface Panel {
  /** Type sizes, in points. */
  least: number;
  most: number;
  /** How far the lines may move apart to fill the area, in ems. */
  spread?: number;
  /** `null` if the width is too small for this size. */
  linesAt: (size: number, width: number) => Line[] | null;
}

/** The largest type in which the lines fit the area. Where none does, they run on in the least. */
export function panelBlock({ least, most, spread = 0, linesAt }: Panel, style: Style): Block {
  return (area, overflow) => {
    const pad = frameDepth(area.width) + Math.min(14, area.width / 36);
    const inner = ({ width, height }: Size) => ({ width: width - 2 * pad, height: height - 2 * pad });
    const framed = ({ height, draw }: Part): Part => ({
      width: area.width,
      height: height + 2 * pad,
      draw: () => [...style.theme.frame(area.width, height + 2 * pad), group(pad, pad, draw())],
    });
    const room = inner(area);
    for (let size = Math.max(least, most); size >= least; size--) {
      const lines = linesAt(size, room.width);
      if (!lines || heightOf(lines) > room.height) continue;
      const gap = space(Math.min(spread * size, (room.height - heightOf(lines)) / lines.length) / 2);
      return [framed(column(spread ? lines.flatMap((line) => [gap, line, gap]) : lines, room.width))];
    }
    const lines = linesAt(least, room.width);
    if (!overflow || !lines) return null;
    const each = inner({ ...area, height: Math.min(area.height, overflow.height) });
    return lines.every(({ height }) => height <= each.height) ? flowed(lines, each).map(framed) : null;
  };
}
