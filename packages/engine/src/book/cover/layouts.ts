// The designs for a front cover. Each works in hundredths of the trimmed front, so it suits any trim.
import { chunks } from '../../core/chunks';
import { createRandom } from '../../core/random';
import type { Part } from '../../page/block';
import type { Face } from '../../page/fonts';
import type { Box } from '../../page/marks';
import { BLACK, group, WHITE, type Color, type Item } from '../../page/model';
import { filled, joined, line, polygon, rectangle, stroked } from '../../page/shapes';
import { drawCells } from '../../page/cells';
import type { CoverDesign, Palette } from './design';
import { blend, boxPath, card, disc, lettered, pictureIn, pill, seal, star } from './parts';
import { shrunk, sizeOf } from './wrap';

export interface Front {
  trim: Box;
  /** The trim with its bleed. */
  sheet: Box;
  palette: Palette;
  bold: Face;
  regular: Face;
  title: string;
  subtitle: string;
  author: string;
  /** Such as “LARGE PRINT”. May be empty. */
  flag: string;
  /** A count and its noun, or nothing. */
  badge: string[];
  picture: CoverDesign['picture'];
  samples: Part[];
}

function toolsFor({ trim, palette, bold, regular, picture, samples, badge, subtitle, author }: Front) {
  const { width, height } = sizeOf(trim);
  const unit = Math.min(width, height * 0.85) / 100;
  const x = (share: number) => trim.left + (width * share) / 100;
  const y = (share: number) => trim.top + (height * share) / 100;
  const row = (top: number, bottom: number, side = 8): Box => ({
    left: x(side),
    right: x(100 - side),
    top: y(top),
    bottom: y(bottom),
  });
  return {
    unit,
    x,
    y,
    row,
    subtitleIn: (box: Box, color: Color) =>
      lettered(subtitle, box, { face: regular, size: 4.2 * unit, color, leading: 1.25 }),
    authorIn: (box: Box, color: Color) =>
      lettered(author.toUpperCase(), box, { face: bold, size: 4 * unit, color, tracking: 0.1 }),
    sealAt: (across: number, down: number) =>
      seal(badge, Math.min(x(across), x(100) - 17 * unit), y(down), 12 * unit, bold, palette),
    /** The user's picture, or else samples: one in front, and others fanned out behind it. */
    art(box: Box, tilt: number): Item[] {
      if (picture) return [filled(boxPath(box, unit), WHITE), pictureIn(shrunk(box, 1.2 * unit), picture)];
      const room = sizeOf(box);
      const side = Math.min(room.width * (tilt ? 0.8 : 1), room.height * (tilt ? 0.93 : 1));
      const [middleX, middleY] = [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
      const reach = Math.min(side * 0.5, (room.width - side * 0.8) / 2);
      const behind = (tilt ? samples.slice(1) : []).flatMap((sample, at) =>
        card(
          sample,
          middleX + (at ? -reach : reach),
          middleY + side * 0.02,
          side * 0.76,
          at ? -9 : 9,
          palette,
        ),
      );
      return [
        ...behind,
        ...samples.slice(0, 1).flatMap((sample) => card(sample, middleX, middleY, side, tilt, palette)),
      ];
    },
  };
}

function showcase(front: Front): Item[] {
  const { sheet, palette, bold, title, flag } = front;
  const { unit, y, row, art, sealAt, subtitleIn, authorIn } = toolsFor(front);
  return [
    filled(boxPath(sheet), palette.ground),
    filled(
      polygon(sheet.left, y(66), sheet.right, y(52), sheet.right, sheet.bottom, sheet.left, sheet.bottom),
      palette.shade,
    ),
    ...pill(flag, row(4.5, 9.5), bold, palette.accent, palette.onAccent),
    lettered(title, row(flag ? 10.5 : 6, 33), { face: bold, size: 16 * unit, color: palette.onGround }),
    subtitleIn(row(33, 40), palette.onGround),
    ...art(row(42, 87), -3),
    ...sealAt(83, 78),
    authorIn(row(89.5, 95), palette.onGround),
  ];
}

const MOST_TILES_ACROSS = 14;

/** The rows in which the title's tiles come out largest. */
function tileRows(title: string, box: Box): { rows: string[][]; side: number } {
  const words = title
    .toUpperCase()
    .split(' ')
    .flatMap((word) => chunks([...word], MOST_TILES_ACROSS));
  const { width, height } = sizeOf(box);
  const arrangements = Array.from({ length: 2 * MOST_TILES_ACROSS }, (_, most) => {
    const rows: string[][] = [];
    for (const word of words) {
      const last = rows.at(-1);
      if (last && last.length + 1 + word.length <= most) last.push('', ...word);
      else rows.push([...word]);
    }
    return {
      rows,
      side: Math.min(width / Math.max(5, ...rows.map(({ length }) => length)), height / rows.length),
    };
  });
  return arrangements.reduce((best, each) => (each.side > best.side ? each : best));
}

function tiles(front: Front): Item[] {
  const { sheet, palette, bold, title, flag } = front;
  const { unit, x, y, row, art, sealAt, subtitleIn, authorIn } = toolsFor(front);
  const box = row(6, 38, 7);
  const { rows, side } = tileRows(title, box);
  const pitch = 7 * unit;
  const steps = (from: number, to: number) =>
    Array.from({ length: Math.floor((to - from) / pitch) }, (_, at) => from + (at + 0.7) * pitch);
  const ruling = [
    ...steps(sheet.left, sheet.right).map((at) => line(at, sheet.top, at, sheet.bottom)),
    ...steps(sheet.top, sheet.bottom).map((at) => line(sheet.left, at, sheet.right, at)),
  ];
  const face = bold.covering(rows.flat().join(''));
  const letters = rows.map((cells, at) => {
    const [fill, color] = at % 2 ? [palette.accent, palette.onAccent] : [WHITE, palette.ink];
    const squares = (drop: number) =>
      joined(
        cells.flatMap((cell, col) =>
          cell
            ? [rectangle((col + 0.04) * side, (0.04 + drop) * side, side * 0.92, side * 0.9, side * 0.1)]
            : [],
        ),
      );
    return group(
      x(50) - (cells.length * side) / 2,
      (box.top + box.bottom) / 2 + (at - rows.length / 2) * side,
      [
        filled(squares(0.045), blend(palette.ground, BLACK, 0.4)),
        filled(squares(0), fill),
        ...drawCells([cells], { face, size: side * 0.7, color, cell: side, body: face.capHeight }),
      ],
    );
  });
  return [
    filled(boxPath(sheet), palette.ground),
    stroked(joined(ruling), 0.35 * unit, { color: palette.shade }),
    ...letters,
    subtitleIn(row(39, 45.5), palette.onGround),
    ...art(row(47, 84), 3),
    ...sealAt(17, 76),
    ...pill(flag, row(82, 87), bold, palette.accent, palette.onAccent),
    filled(boxPath({ ...sheet, top: y(88.5) }), palette.paper),
    authorIn(row(90, 95), palette.ink),
  ];
}

function burst(front: Front): Item[] {
  const { sheet, palette, bold, title, subtitle, flag } = front;
  const { unit, x, y, row, art, sealAt, subtitleIn, authorIn } = toolsFor(front);
  const far = Math.max(...Object.values(sizeOf(sheet)));
  const rays = Array.from({ length: 14 }, (_, at) =>
    polygon(
      x(50),
      y(62),
      ...[at, at + 0.5].flatMap((turn) => [
        x(50) + far * Math.cos((turn * Math.PI) / 7),
        y(62) + far * Math.sin((turn * Math.PI) / 7),
      ]),
    ),
  );
  const random = createRandom(5);
  const confetti = Array.from({ length: 22 }, (_, at) => {
    const [across, down, size] = [
      at % 2 ? 3 + random.below(9) : 97 - random.below(9),
      41 + at * 2.3,
      (1.2 + random.fraction() * 1.8) * unit,
    ];
    return filled(
      at % 3 ? star(x(across), y(down), size * 1.3, size * 0.6, 5) : disc(x(across), y(down), size * 0.6),
      at % 4 < 2 ? palette.accent : WHITE,
    );
  });
  const panel = row(6, 38, 7);
  return [
    filled(boxPath(sheet), palette.ground),
    filled(joined(rays), palette.shade),
    ...confetti,
    filled(boxPath(shrunk(panel, -1.1 * unit), 7 * unit), palette.accent),
    filled(boxPath(panel, 6 * unit), palette.paper),
    lettered(title, row(8.5, subtitle ? 29 : 35, 11), { face: bold, size: 16 * unit, color: palette.ink }),
    subtitleIn(row(29, 35.5, 12), palette.ink),
    ...art(row(43, 86, 12), -4),
    ...pill(flag, row(36.5, 41.5), bold, palette.accent, palette.onAccent),
    ...sealAt(82, 77),
    filled(boxPath(row(88.6, 95, 16), 2.5 * unit), palette.paper),
    authorIn(row(89.3, 94.3, 19), palette.ink),
  ];
}

function frame(front: Front): Item[] {
  const { trim, sheet, palette, bold, title, flag, badge } = front;
  const { unit, x, y, row, art, subtitleIn, authorIn } = toolsFor(front);
  const panel = shrunk(trim, 6.5 * unit);
  const rule = [line(x(30), y(31), x(46), y(31)), line(x(54), y(31), x(70), y(31))];
  return [
    filled(boxPath(sheet), palette.ground),
    stroked(boxPath(shrunk(panel, -1.1 * unit)), 0.45 * unit, { color: palette.accent }),
    filled(boxPath(panel), palette.paper),
    lettered(title, row(9, 29, 12), { face: bold, size: 13 * unit, color: palette.ink, leading: 1.2 }),
    stroked(joined(rule), 0.3 * unit, { color: palette.ink }),
    filled(star(x(50), y(31), 2 * unit, 0.8 * unit, 4), palette.ink),
    subtitleIn(row(33, 39.5, 13), palette.ink),
    ...art(row(41, 78, 15), 0),
    ...pill(
      [badge.join(' '), flag].filter(Boolean).join(' · '),
      row(80.5, 85.5, 12),
      bold,
      palette.ground,
      palette.onGround,
    ),
    authorIn(row(86.5, 91, 13), palette.ink),
  ];
}

function band(front: Front): Item[] {
  const { sheet, palette, bold, regular, title, subtitle, author, flag, picture } = front;
  const { unit, y, row, art, sealAt } = toolsFor(front);
  const above = { ...sheet, bottom: y(56) };
  const type = { color: palette.onGround, align: 'left' } as const;
  return [
    ...(picture
      ? [pictureIn(above, picture)]
      : [filled(boxPath(above), palette.accent), ...art(row(5, 57, 3), -4)]),
    filled(boxPath({ ...sheet, top: y(55) }), palette.ground),
    filled(boxPath({ ...sheet, top: y(54), bottom: y(55.2) }), palette.paper),
    lettered(
      flag,
      { ...row(58, 62), right: row(0, 0, 32).right },
      { ...type, face: bold, size: 3.8 * unit, tracking: 0.14 },
    ),
    lettered(title, row(63.5, 82), { ...type, face: bold, size: 14 * unit }),
    lettered(subtitle, row(82, 88.5), { ...type, face: regular, size: 4 * unit, leading: 1.25 }),
    lettered(author.toUpperCase(), row(90, 95), { ...type, face: bold, size: 3.6 * unit, tracking: 0.1 }),
    ...(front.badge.length > 0
      ? [
          filled(
            disc(Math.min(row(0, 0, 17).right, front.trim.right - 17 * unit), y(52), 13.2 * unit),
            palette.paper,
          ),
        ]
      : []),
    ...sealAt(83, 52),
  ];
}

export const LAYOUTS: Record<CoverDesign['layout'], (front: Front) => Item[]> = {
  showcase,
  tiles,
  burst,
  frame,
  band,
};
