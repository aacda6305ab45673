// Solves a maze by filling in its dead ends. It shares no code with the digging.
import { remembered } from '../../core/remembered';
import { OUTSIDE, planOf } from './plan';
import { STANDARDS, type Maze } from './puzzle';

type Solution = { route: number[]; forks: number; doors: number[] } | { fault: string };

export const solve = remembered(({ outline, walls }: Maze): Solution => {
  const plan = planOf(outline);
  if (walls.length !== plan.walls.length) return { fault: 'has walls that are not those of its outline' };
  const links = plan.middles.map((): number[] => []);
  const doors: number[] = [];
  plan.walls.forEach(({ cells: [one, other] }, wall) => {
    if (walls[wall] !== '0') return;
    if (other === OUTSIDE) return void doors.push(wall);
    links[one].push(other);
    links[other].push(one);
  });
  if (doors.length !== (plan.isRound ? 1 : 2)) return { fault: 'has the wrong number of openings' };
  const [start, goal = 0] = doors.map((wall) => plan.walls[wall].cells[0]);

  const ways = links.map(({ length }) => length);
  const isDeadEnd = (cell: number) => ways[cell] === 1 && cell !== start && cell !== goal;
  if (ways.includes(0)) return { fault: 'has a cell that cannot be reached' };
  for (const deadEnds = [...ways.keys()].filter(isDeadEnd); deadEnds.length > 0;) {
    const cell = deadEnds.pop() as number;
    if (ways[cell] === 0) return { fault: 'has a part that cannot be reached' };
    ways[cell] = 0;
    for (const next of links[cell])
      if (ways[next] > 0 && --ways[next] === 1 && isDeadEnd(next)) deadEnds.push(next);
  }

  const route = [start];
  for (let cell = start; cell !== goal;) {
    const onward = links[cell].filter((next) => ways[next] > 0 && next !== route.at(-2));
    if (onward.length !== 1) return { fault: onward.length > 1 ? 'has more than one route' : 'has no route' };
    route.push((cell = onward[0]));
  }
  if (ways.filter(Boolean).length !== route.length) return { fault: 'has a loop' };
  return { route, doors, forks: route.filter((cell) => links[cell].length > ways[cell]).length };
});

export function mazeFault(maze: Maze, age: 'new' | 'stored'): string | undefined {
  const solution = solve(maze);
  if ('fault' in solution) return solution.fault;
  const { route, forks } = STANDARDS[maze.difficulty];
  return age === 'new' && (solution.route.length < route || solution.forks < forks)
    ? 'is too easy for its level'
    : undefined;
}
