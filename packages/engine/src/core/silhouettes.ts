// Plump, simple shapes for a grid to take. Each is drawn in a square from -100 to 100, with y downward.

type Inside = (x: number, y: number) => boolean;

const oval =
  (middleX: number, middleY: number, wide: number, tall = wide): Inside =>
  (x, y) =>
    ((x - middleX) * (x - middleX)) / (wide * wide) + ((y - middleY) * (y - middleY)) / (tall * tall) <= 1;

const polygon =
  (...corners: number[]): Inside =>
  (x, y) => {
    let inside = false;
    for (let at = 0, before = corners.length - 2; at < corners.length; before = at, at += 2) {
      const [x1, y1, x2, y2] = [corners[before], corners[before + 1], corners[at], corners[at + 1]];
      if (y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)) inside = !inside;
    }
    return inside;
  };

const union =
  (...parts: Inside[]): Inside =>
  (x, y) =>
    parts.some((part) => part(x, y));

/** Only the right half is given. */
const mirrored =
  (...parts: Inside[]): Inside =>
  (x, y) =>
    union(...parts)(Math.abs(x) + 0.01, y);

const SILHOUETTES = {
  heart: mirrored(oval(49, -45, 52, 52), polygon(0, -45, 96, -22, 70, 28, 0, 104)),
  star: mirrored(polygon(0, -112, 34, -42, 112, -34, 56, 24, 74, 104, 0, 64)),
  circle: oval(0, 0, 101),
  tree: mirrored(polygon(0, -110, 56, -44, 32, -44, 82, 12, 54, 12, 110, 72, 22, 72, 22, 101, 0, 101)),
  diamond: mirrored(polygon(0, -106, 106, 0, 0, 106)),
  house: mirrored(polygon(0, -106, 110, -8, 78, -8, 78, 101, 0, 101)),
  hexagon: mirrored(polygon(0, -90, 52, -90, 104, 0, 52, 90, 0, 90)),
  egg: (x, y) => oval(0, 18, 80, y < 18 ? 120 : 83)(x, y),
  apple: union(
    mirrored(oval(32, 22, 66, 79)),
    polygon(-10, -50, -8, -101, 44, -101, 30, -78, 10, -72, 10, -50),
  ),
  cat: mirrored(oval(0, 22, 101, 79), polygon(16, -46, 90, -108, 96, 10)),
  fish: union(oval(-26, 0, 76, 62), polygon(24, 0, 101, -70, 101, 70)),
  bell: mirrored(oval(0, -34, 62, 67), polygon(0, -34, 62, -34, 72, 32, 106, 74, 0, 74), oval(0, 74, 24, 27)),
} satisfies Record<string, Inside>;

export type ShapeId = keyof typeof SILHOUETTES;

export const SHAPE_IDS = Object.keys(SILHOUETTES) as ShapeId[];

/** Which cells of a square grid the shape has, row after row. They are joined by their sides. */
export function cellsOfShape(shape: ShapeId, size: number): boolean[] {
  const middleOf = (index: number) => ((2 * index + 1) * 100) / size - 100;
  const cells = Array<boolean>(size * size).fill(false);
  const reached = [[size >> 1, size >> 1]];
  for (let at = 0; at < reached.length; at++) {
    const [row, col] = reached[at];
    if (Math.min(row, col) < 0 || Math.max(row, col) >= size || cells[row * size + col]) continue;
    if (!SILHOUETTES[shape](middleOf(col), middleOf(row))) continue;
    cells[row * size + col] = true;
    reached.push([row - 1, col], [row + 1, col], [row, col - 1], [row, col + 1]);
  }
  return cells;
}
