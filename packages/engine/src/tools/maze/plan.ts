// The cells of a maze and the walls that can stand between them. A stored maze lists its walls in this
// order, so the order must never change.
import { remembered } from '../../core/remembered';

export const OUTSIDE = -1;

/** In cells. On a grid these are x and y. In a round maze they are the share of a turn, and the radius. */
export type Spot = [number, number];

export interface Wall {
  cells: [number, number];
  ends: [Spot, Spot];
}

export interface Plan {
  isRound: boolean;
  /** In cells. */
  width: number;
  height: number;
  middles: Spot[];
  walls: Wall[];
  /** The walls that may be opened as a way in, and as a way out. A round maze ends in its middle. */
  entrances: number[];
  exits: number[];
}

/** `rows` has a # for each cell. */
function gridPlan(rows: string[]): Plan {
  const [width, height] = [rows[0].length, rows.length];
  const plan: Plan = { isRound: false, width, height, middles: [], walls: [], entrances: [], exits: [] };
  const cells = rows.map((row, y) =>
    Array.from(row, (mark, x) => (mark === '#' ? plan.middles.push([x + 0.5, y + 0.5]) - 1 : OUTSIDE)),
  );
  const cellAt = (x: number, y: number) => cells[y]?.[x] ?? OUTSIDE;
  function add(one: number, other: number, from: Spot, to: Spot, doors?: number[]) {
    if (one === OUTSIDE && other === OUTSIDE) return;
    doors?.push(plan.walls.length);
    plan.walls.push({ cells: one === OUTSIDE ? [other, one] : [one, other], ends: [from, to] });
  }
  for (let y = 0; y <= height; y++) {
    const doors = y === 0 ? plan.entrances : y === height ? plan.exits : undefined;
    for (let x = 0; x < width; x++) add(cellAt(x, y - 1), cellAt(x, y), [x, y], [x + 1, y], doors);
  }
  for (let x = 0; x <= width; x++) {
    for (let y = 0; y < height; y++) add(cellAt(x - 1, y), cellAt(x, y), [x, y], [x, y + 1]);
  }
  return plan;
}

const FIRST_RING = 6;
/** A ring has twice the cells of the last once they would be this wide. */
const WIDEST_CELL = 1.5;

function roundPlan(rings: number): Plan {
  const side = 2 * (rings + 1);
  const plan: Plan = {
    isRound: true,
    width: side,
    height: side,
    middles: [[0, 0]],
    walls: [],
    entrances: [],
    exits: [],
  };
  let inner = { first: 0, count: 1 };
  for (let ring = 1; ring <= rings; ring++) {
    const count =
      ring === 1 ? FIRST_RING : inner.count * ((2 * Math.PI * ring) / inner.count > WIDEST_CELL ? 2 : 1);
    const first = plan.middles.length;
    for (let at = 0; at < count; at++) {
      const [cell, from, to] = [first + at, at / count, (at + 1) / count];
      plan.middles.push([(from + to) / 2, ring + 0.5]);
      plan.walls.push({
        cells: [cell, inner.first + Math.floor((at * inner.count) / count)],
        ends: [
          [from, ring],
          [to, ring],
        ],
      });
      plan.walls.push({
        cells: [cell, first + ((at + 1) % count)],
        ends: [
          [to, ring],
          [to, ring + 1],
        ],
      });
      if (ring === rings)
        plan.entrances.push(
          plan.walls.push({
            cells: [cell, OUTSIDE],
            ends: [
              [from, ring + 1],
              [to, ring + 1],
            ],
          }) - 1,
        );
    }
    inner = { first, count };
  }
  return plan;
}

/** The number of rings of a round maze, or else the rows of its grid. */
export type Outline = number | string[];

const PLANS_KEPT = 16;
const plans = new Map<string, Plan>();

export function planOf(outline: Outline): Plan {
  const key = String(outline);
  if (plans.size > PLANS_KEPT) plans.clear();
  const plan = plans.get(key) ?? (typeof outline === 'number' ? roundPlan(outline) : gridPlan(outline));
  plans.set(key, plan);
  return plan;
}

/** For each cell, the walls between it and its neighbors. */
export const innerWallsOf = remembered(({ middles, walls }: Plan): number[][] => {
  const around = middles.map((): number[] => []);
  walls.forEach(
    ({ cells }, wall) => cells[1] !== OUTSIDE && cells.forEach((cell) => around[cell].push(wall)),
  );
  return around;
});

export const beyond = ({ walls }: Plan, wall: number, cell: number): number =>
  walls[wall].cells[0] + walls[wall].cells[1] - cell;
