import { expect, test } from 'vitest';
import { finish } from '../../core/job';
import { LEVELS } from '../levels';
import { generateMaze } from './generate';
import { planOf } from './plan';
import { FORMS } from './puzzle';
import { mazeFault, solve } from './verify';

const make = (form, level, seed) => finish(generateMaze(form, level, seed));
const withWall = (maze, at, mark) => ({
  ...maze,
  walls: maze.walls.slice(0, at) + mark + maze.walls.slice(at + 1),
});

test('500 seeds, over every form and level, pass the check and are trees', () => {
  for (let seed = 0; seed < 520; seed++) {
    const maze = make(FORMS[seed % FORMS.length], LEVELS[seed % 4], seed);
    const { walls, middles } = planOf(maze.outline);
    expect(mazeFault(maze, 'new')).toBeUndefined();
    expect(walls.filter(({ cells }, at) => cells[1] >= 0 && maze.walls[at] === '0')).toHaveLength(
      middles.length - 1,
    );
  }
});

test.each(FORMS)('each level of %s has more cells, a longer route and more forks than the last', (form) => {
  const means = LEVELS.map((level) => {
    const mazes = [1, 2, 3, 4, 5, 6].map((seed) => make(form, level, seed));
    const sum = (of) => mazes.reduce((total, maze) => total + of(maze), 0);
    return [
      sum(({ walls }) => walls.length),
      sum((maze) => solve(maze).route.length),
      sum((maze) => solve(maze).forks),
    ];
  });
  for (const [at, figures] of means.slice(1).entries())
    figures.forEach((figure, kind) => expect(figure).toBeGreaterThan(means[at][kind]));
});

test.each(['square', 'round', 'heart'])(
  'in a %s maze, the check catches any one wall more or less',
  (form) => {
    const maze = make(form, 'easy', 1);
    for (const [at, mark] of [...maze.walls].entries()) {
      expect(mazeFault(withWall(maze, at, mark === '0' ? '1' : '0'), 'stored'), `wall ${at}`).toBeDefined();
    }
    expect(mazeFault({ ...maze, difficulty: 'expert' }, 'new')).toBe('is too easy for its level');
  },
);
