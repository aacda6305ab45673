import type { Figure } from '../../page/figure';
import { mapPoints, type Matrix } from '../../page/framing';
import type { Item, Path } from '../../page/model';
import { filled, HAIRLINE, joined, polygon, stroked } from '../../page/shapes';
import type { Style } from '../../page/style';
import { planOf, type Plan, type Spot } from './plan';
import type { Maze } from './puzzle';
import { solve } from './verify';

/** The sides of a cell, in points. */
const CELL = { answer: 3.6, puzzle: 5, largePrint: 11, most: 60 };
/** Room round the maze for its arrows, in cells. */
const rimOf = ({ width }: Plan) => Math.max(1.1, width / 20);
/** A chord this long, in cells, does not show on a ring. */
const CHORD = 0.22;
const ROUTE_GRAY = '#8c8c8c';
const EMPTY_GRAY = '#bfbfbf';

/** A straight line on a grid. In a round maze, it follows the rings. */
function between({ isRound, width }: Plan, [a, b]: Spot, [c, d]: Spot): number[] {
  if (!isRound) return [a, b, c, d];
  const turn = b === 0 || d === 0 ? 0 : c - a - Math.round(c - a);
  const steps = Math.max(1, Math.ceil((Math.abs(turn) * 2 * Math.PI * b) / CHORD));
  return Array.from({ length: steps + 1 }, (_, at) => {
    const angle = 2 * Math.PI * ((b === 0 ? c : a) + (turn * at) / steps);
    const radius = b + ((d - b) * at) / steps;
    return [width / 2 + radius * Math.sin(angle), width / 2 - radius * Math.cos(angle)];
  }).flat();
}

/** Lines that continue each other become one. */
function pathOf(lines: number[][], placing: Matrix): Path {
  const runs: number[][] = [];
  for (const points of lines) {
    const last = runs.at(-1);
    if (last && last.at(-2) === points[0] && last.at(-1) === points[1]) last.push(...points.slice(2));
    else runs.push([...points]);
  }
  return joined(
    runs.map((run) => ({ verbs: `M${'L'.repeat(run.length / 2 - 1)}`, points: mapPoints(placing, run) })),
  );
}

/** A maze without walls is its empty form. */
export function mazeFigure(maze: Maze, side: 'puzzle' | 'answer', style: Style): Figure {
  const plan = planOf(maze.outline);
  const rim = rimOf(plan);
  const [across, down] = [plan.width + (plan.isRound ? 2 * rim : 0.4), plan.height + 2 * rim];

  function draw(width: number): Item[] {
    const cell = width / across;
    const placing: Matrix = [cell, 0, 0, cell, (width - cell * plan.width) / 2, rim * cell];
    const weight = Math.max(
      HAIRLINE,
      Math.min(style.theme.ruling.thick * 1.3, (cell * style.theme.ruling.thick) / 13),
    );
    const walls = plan.walls.filter(({ cells }, at) => (maze.walls ? maze.walls[at] === '1' : cells[1] < 0));
    const standing = pathOf(
      walls.map(({ ends }) => between(plan, ...ends)),
      placing,
    );
    const solution = maze.walls ? solve(maze) : null;
    if (!solution || 'fault' in solution)
      return [stroked(standing, weight, { color: EMPTY_GRAY, round: true })];

    const { route, doors } = solution;
    /** The middle of a door, moved this many cells outward. */
    const outside = (door: number, by: number): Spot => {
      const [[from, level], [to]] = plan.walls[door].ends;
      return [(from + to) / 2, level + (level === 0 ? -by : by)];
    };
    const arrows = doors.map((door, at) => {
      const [tail, tip] = at === 0 ? [0.9, 0.2] : [0.2, 0.9];
      const [x, y, tipX, tipY] = between(plan, outside(door, tail * rim), outside(door, tip * rim));
      const [sideX, sideY] = [(tipY - y) / 2, (x - tipX) / 2];
      return polygon(...mapPoints(placing, [x + sideX, y + sideY, tipX, tipY, x - sideX, y - sideY]));
    });
    const target = polygon(
      ...mapPoints(
        placing,
        [-1, 0, 0, -1, 1, 0, 0, 1].map((reach) => plan.width / 2 + reach * 0.5),
      ),
    );
    const spots = [
      outside(doors[0], 0),
      ...route.map((each) => plan.middles[each]),
      ...doors.slice(1).map((door) => outside(door, 0)),
    ];
    const trail = () =>
      pathOf(
        spots.slice(1).map((spot, at) => between(plan, spots[at], spot)),
        placing,
      );
    return [
      ...(side === 'answer'
        ? [stroked(trail(), Math.max(HAIRLINE, cell * 0.36), { color: ROUTE_GRAY, round: true })]
        : []),
      stroked(standing, weight, { round: true }),
      filled(joined(plan.isRound ? [...arrows, target] : arrows)),
    ];
  }

  const least = CELL[side === 'puzzle' && style.largePrint ? 'largePrint' : side];
  return { aspect: across / down, minWidth: least * across, maxWidth: CELL.most * across, draw };
}
