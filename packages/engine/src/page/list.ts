// Word lists and clues, in columns, with hanging markers.
import type { Part } from './block';
import { balanceColumns, countOf, fillColumns, heightOf, type Row } from './columns';
import type { Item, Path } from './model';
import { HAIRLINE, joined, line, rectangle, stroked } from './shapes';
import type { Style } from './style';
import { drawText, measure, wrap } from './text';

export interface ListEntry {
  text: string;
  /** Hangs before the text. An entry without a number gets a box to tick. */
  number?: string;
}

export interface ListSection {
  /** May be empty in a list of one section. */
  heading: string;
  entries: ListEntry[];
}

export interface List {
  sections: ListSection[];
  /** Sentences wrap to make more columns. Words wrap only when the page is too narrow for one. */
  kind: 'words' | 'sentences';
}

interface ListRow extends Row {
  lines: string[];
  /** `null` for a heading. One without lines carries on the rule of the column before. */
  entry: ListEntry | null;
}

/** A list measured at one type size and width. */
export interface SetList {
  /** All of it, in balanced columns. */
  whole: Part;
  /** The width is too small for some word. */
  breaksWords: boolean;
  /** As much as fits in `firstHeight`, and the rest in areas of `overflowHeight`; `null` if a row never fits. */
  flow: (firstHeight: number, overflowHeight: number) => Part[] | null;
}

// In ems.
const LEADING = 1.28;
const ENTRY_GAP = 0.3;
const COLUMN_GAP = 1.4;
const SENTENCE_COLUMN = 15;
const TICK_BOX = 0.68;
const HEIGHT_FOR_SECTIONS = 5;

const MOST_COLUMNS = 5;
const FEWEST_ROWS = 4;
/** Among many sections, the rest of one at the top of a column would seem to have no heading. */
const LONGEST_KEPT_TOGETHER = 8;

/** A section in columns of its own, all under its heading. */
function underHeading([heading, ...rows]: ListRow[], count: number): ListRow[][] {
  return balanceColumns(rows, count).map((column, at) => [
    at === 0 ? heading : { ...heading, lines: [] },
    ...column,
  ]);
}

/** Two sections keep to their own columns where that costs little height. */
function arrange(sections: ListRow[][], count: number, size: number): ListRow[][] {
  const tallest = (columns: ListRow[][]) => Math.max(0, ...columns.map(heightOf));
  let best = balanceColumns(sections.flat(), count);
  let limit = tallest(best) + HEIGHT_FOR_SECTIONS * size;
  for (let first = 1; first < count && sections.length === 2; first++) {
    const apart = [...underHeading(sections[0], first), ...underHeading(sections[1], count - first)];
    if (tallest(apart) < limit) [best, limit] = [apart, tallest(apart)];
  }
  return best;
}

export function setList(list: List, size: number, width: number, style: Style): SetList {
  const regular = { face: style.regular, size };
  const bold = { face: style.bold, size };
  const entries = list.sections.flatMap((section) => section.entries);
  const widest = (widthOf: (entry: ListEntry) => number) => Math.max(0, ...entries.map(widthOf));
  const markerWidth = widest(({ number }) => (number ? measure(number, bold) : TICK_BOX * size));
  const indent = markerWidth + size / 2;
  const gap = COLUMN_GAP * size;
  const longest = indent + widest(({ text }) => measure(text, regular));
  const wanted = list.kind === 'words' ? longest : Math.min(longest, SENTENCE_COLUMN * size);
  const room = Math.floor((width + gap) / (wanted + gap));
  const count = Math.max(1, Math.min(room, MOST_COLUMNS, Math.ceil(entries.length / FEWEST_ROWS)));
  const pitch = (width + gap) / count;
  // Short words sit in the middle of their share, so that the list is centered under the grid.
  const centered = list.kind === 'words' && style.theme.heading.align === 'center';
  const inset = centered ? Math.max(0, pitch - gap - longest) / 2 : 0;

  const sections = list.sections
    .filter((section) => section.entries.length > 0)
    .map((section): ListRow[] => {
      const rows = section.entries.map((entry, at, { length }): ListRow => {
        const lines = wrap(entry.text, regular, pitch - gap - indent);
        return {
          entry,
          lines,
          height: (lines.length * LEADING + ENTRY_GAP) * size,
          keepWithNext: list.sections.length > 2 && length <= LONGEST_KEPT_TOGETHER && at < length - 1,
        };
      });
      if (!section.heading) return rows;
      return [{ entry: null, lines: [section.heading], height: 2.4 * size, keepWithNext: true }, ...rows];
    });

  function draw(columns: ListRow[][]): Item[] {
    const items: Item[] = [];
    const boxes: Path[] = [];
    columns.forEach((rows, column) => {
      const x = inset + column * pitch;
      let top = 0;
      for (const { entry, lines, height } of rows) {
        const baseline = top + size * 1.02;
        if (!entry) {
          const y = baseline + size * 0.55;
          const end = x + pitch - gap - 2 * inset;
          const rule = line(lines.length > 0 ? x : end - pitch, y + size * 0.45, end, y + size * 0.45);
          items.push(...lines.flatMap((text) => drawText(text, { ...bold, size: size * 1.1 }, x, y)));
          items.push(stroked(rule, HAIRLINE));
        } else {
          const side = TICK_BOX * size - HAIRLINE;
          const boxTop = baseline - (style.regular.capHeight * size + side) / 2;
          if (entry.number) items.push(...drawText(entry.number, bold, x + markerWidth, baseline, 'right'));
          else boxes.push(rectangle(x + HAIRLINE / 2, boxTop, side, side, side * style.theme.rounding));
          lines.forEach((text, at) =>
            items.push(...drawText(text, regular, x + indent, baseline + at * LEADING * size)),
          );
        }
        top += height;
      }
    });
    return boxes.length > 0 ? [...items, stroked(joined(boxes), HAIRLINE)] : items;
  }

  const partOf = (columns: ListRow[][]): Part => ({
    width,
    height: Math.max(0, ...columns.map(heightOf)),
    draw: () => draw(columns),
  });

  function flow(firstHeight: number, overflowHeight: number): Part[] | null {
    const parts: Part[] = [];
    for (let rows = sections.flat(); rows.length > 0;) {
      const columns = fillColumns(rows, count, parts.length === 0 ? firstHeight : overflowHeight);
      const taken = countOf(columns);
      if (taken === 0 && parts.length > 0) return null;
      parts.push(partOf(taken === rows.length ? balanceColumns(rows, count) : columns));
      rows = rows.slice(taken);
      // A new page says again which section it is in.
      const heading = sections.find((section) => section.indexOf(rows[0]) > 0)?.[0];
      if (heading && !heading.entry) rows = [heading, ...rows];
    }
    return parts;
  }

  return { whole: partOf(arrange(sections, count, size)), breaksWords: wanted > width, flow };
}
