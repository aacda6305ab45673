import type { FamilyId, Weight } from './families';
import { BLACK, type Color, type Item, type Path } from './model';
import { filled, HAIRLINE, joined, line, polygon, rectangle, stroked } from './shapes';
import type { Align } from './text';

export interface Theme {
  name: string;
  family: FamilyId;
  heading: {
    align: Align;
    weight: Weight;
    capitals: boolean;
    /** The mark under a title, centered on the origin or starting at it. It is `unit` tall at most. */
    ornament: (unit: number) => Item[];
  };
  /** The weight of the letters and digits in a grid. */
  gridWeight: Weight;
  /** The border of a grid, inside a box of this size. */
  frame: (width: number, height: number) => Item[];
  /** How far in from the edge of that box a grid's own lines meet the frame. */
  frameInside: (width: number) => number;
  /** The share of its side by which a small box, such as a tick box, is rounded. */
  rounding: number;
  /** A grid that is written in: its lines between cells and round groups of them, and its dead squares. */
  ruling: { thin: number; thick: number; tint: Color; block: Color };
}

/** Borders thin down with the grid, so that a quarter-page answer is not all frame. */
export const scaled = (points: number, width: number): number =>
  Math.max(HAIRLINE, points * Math.min(1, 0.25 + width / 600));

/** The room that every theme's frame stays within. */
export const frameDepth = (width: number): number => scaled(6, width);

function border(width: number, height: number, inset: number, weight: number, radius = 0): Item {
  const edge = inset + weight / 2;
  return stroked(rectangle(edge, edge, width - 2 * edge, height - 2 * edge, radius), weight);
}

const dot = (x: number, radius: number): Path =>
  rectangle(x - radius, -radius, 2 * radius, 2 * radius, radius);

export const THEMES = {
  classic: {
    name: 'Classic',
    family: 'libre-baskerville',
    heading: {
      align: 'center',
      weight: 'bold',
      capitals: false,
      ornament: (unit) => [
        stroked(joined([line(-9 * unit, 0, -1.3 * unit, 0), line(1.3 * unit, 0, 9 * unit, 0)]), HAIRLINE),
        filled(polygon(-unit / 2, 0, 0, -unit / 2, unit / 2, 0, 0, unit / 2)),
      ],
    },
    gridWeight: 'regular',
    frame: (width, height) => [
      border(width, height, 0, scaled(1.8, width)),
      border(width, height, scaled(4.4, width), HAIRLINE),
    ],
    frameInside: (width) => scaled(4.4, width) + HAIRLINE / 2,
    rounding: 0,
    ruling: { thin: HAIRLINE, thick: 2, tint: BLACK, block: '#8c8c8c' },
  },
  bold: {
    name: 'Bold',
    family: 'lexend',
    heading: {
      align: 'center',
      weight: 'bold',
      capitals: true,
      ornament: (unit) => [filled(rectangle(-5 * unit, -0.4 * unit, 10 * unit, 0.8 * unit))],
    },
    gridWeight: 'bold',
    frame: (width, height) => [border(width, height, 0, scaled(5, width))],
    frameInside: (width) => scaled(5, width) - HAIRLINE / 2,
    rounding: 0,
    ruling: { thin: 1.3, thick: 3.4, tint: BLACK, block: BLACK },
  },
  rounded: {
    name: 'Rounded',
    family: 'fredoka',
    heading: {
      align: 'center',
      weight: 'bold',
      capitals: false,
      ornament: (unit) => [
        filled(
          joined([-2, -1, 0, 1, 2].map((at) => dot(at * 1.9 * unit, unit * (0.5 - 0.11 * Math.abs(at))))),
        ),
      ],
    },
    gridWeight: 'regular',
    frame: (width, height) => [border(width, height, 0, scaled(2.4, width), width / 28)],
    frameInside: (width) => scaled(2.4, width) / 2,
    rounding: 0.5,
    ruling: { thin: 1, thick: 2.2, tint: '#595959', block: '#b3b3b3' },
  },
  minimal: {
    name: 'Minimal',
    family: 'atkinson-hyperlegible-next',
    heading: { align: 'left', weight: 'regular', capitals: false, ornament: () => [] },
    gridWeight: 'regular',
    frame: (width, height) => [
      stroked(joined([HAIRLINE / 2, height - HAIRLINE / 2].map((y) => line(0, y, width, y))), HAIRLINE),
    ],
    frameInside: () => HAIRLINE / 2,
    rounding: 0.2,
    ruling: { thin: HAIRLINE, thick: 1.1, tint: '#8c8c8c', block: '#d9d9d9' },
  },
} satisfies Record<string, Theme>;

export type ThemeId = keyof typeof THEMES;

export const THEME_IDS = Object.keys(THEMES) as ThemeId[];
