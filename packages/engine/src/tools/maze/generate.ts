// Digs on from the newest cell, and now and then from an older one, until every cell is reached. Each cell
// is dug into once, so there is one way between any two. The ends go where the route is longest.
import type { Job } from '../../core/job';
import { createRandom, type Random } from '../../core/random';
import type { Level } from '../levels';
import { beyond, innerWallsOf, planOf, type Plan } from './plan';
import { outlineOf, STANDARDS, type Form, type Maze } from './puzzle';

/** Far more than any form and level takes. */
const MOST_TRIES = 5000;

function dig(plan: Plan, start: number, branching: number, random: Random) {
  const around = innerWallsOf(plan);
  const open = new Uint8Array(plan.walls.length);
  const parents = new Int32Array(around.length).fill(-1);
  const depths = new Int32Array(around.length);
  const children = new Uint8Array(around.length);
  const active = [start];
  depths[start] = 1;
  while (active.length > 0) {
    const at = random.fraction() < branching ? random.below(active.length) : active.length - 1;
    const cell = active[at];
    let [wall, choices] = [-1, 0];
    for (const each of around[cell])
      if (depths[beyond(plan, each, cell)] === 0 && random.below(++choices) === 0) wall = each;
    if (wall < 0) {
      active.splice(at, 1);
      continue;
    }
    const next = beyond(plan, wall, cell);
    open[wall] = 1;
    parents[next] = cell;
    depths[next] = depths[cell] + 1;
    children[cell]++;
    active.push(next);
  }
  return { open, parents, depths, children };
}

export function* generateMaze(form: Form, difficulty: Level, seed: number): Job<Maze> {
  const { route, forks, branching } = STANDARDS[difficulty];
  const outline = outlineOf(form, difficulty);
  const plan = planOf(outline);
  const random = createRandom(seed);
  const cellBehind = (door: number) => plan.walls[door].cells[0];
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    // It is dug from the goal, so a cell's depth is the length of the route from it. Less branching makes it longer.
    const exit = plan.exits[random.below(plan.exits.length)] as number | undefined;
    const { open, parents, depths, children } = dig(
      plan,
      exit === undefined ? 0 : cellBehind(exit),
      branching / (1 + tries),
      random,
    );
    const entrance = plan.entrances.reduce((best, door) =>
      depths[cellBehind(door)] > depths[cellBehind(best)] ? door : best,
    );
    const first = cellBehind(entrance);
    let wrongTurns = 0;
    for (let cell = first; cell >= 0; cell = parents[cell])
      if (children[cell] > (cell === first ? 0 : 1)) wrongTurns++;
    if (depths[first] >= route && wrongTurns >= forks) {
      const isOpen = (wall: number) => open[wall] === 1 || wall === entrance || wall === exit;
      return { outline, walls: plan.walls.map((_, wall) => (isOpen(wall) ? 0 : 1)).join(''), difficulty };
    }
    yield 0;
  }
  throw new Error('No maze of this level was found.');
}
