import { array, mixed, number, object, string } from 'yup';
import { childSeed } from '../../core/random';
import { figureAlone } from '../../page/figure';
import { tidyText } from '../../words/entries';
import {
  BATCH_LABELS,
  COUNT,
  GRADED_FIELDS,
  gradedOptions,
  headingWithLevel,
  levelAt,
  LEVELS,
  reportOnBatch,
  singlesOf,
  type Graded,
} from '../levels';
import { among, option } from '../options';
import type { Tool } from '../tool';
import { BASE_DEFAULTS, BASE_FIELDS, titleRule } from '../validation';
import { generateMaze } from './generate';
import { mazeFigure } from './layout';
import type { Outline } from './plan';
import { FORMS, outlineOf, type Form, type Maze } from './puzzle';
import { mazeFault } from './verify';

export interface MazePayload extends Graded {
  shape: Form;
  perPage: number;
  /** Fewer than `count` while the batch is unfinished. */
  puzzles: Maze[];
}

const PER_PAGE = [1, 2, 4];
const LARGEST_SIDE = 100;
const HEADING = { en: 'Mazes', es: 'Laberintos', fr: 'Labyrinthes', de: 'Labyrinthe' };
const HOW_TO_PLAY = {
  en: 'Go in at the arrow, and draw a line to the way out, or to the middle of a round maze. You may not cross a wall. There is exactly one route.',
  es: 'Entra por la flecha y traza una línea hasta la salida, o hasta el centro si el laberinto es redondo. No puedes cruzar paredes. Solo hay un camino.',
  fr: 'Entre par la flèche et trace un chemin jusqu’à la sortie, ou jusqu’au centre d’un labyrinthe rond, sans traverser de mur. Il n’y a qu’un seul chemin.',
  de: 'Beginne am Pfeil und zeichne den Weg zum Ausgang oder, im runden Labyrinth, zur Mitte. Wände darfst du nicht kreuzen. Es gibt genau einen Weg.',
};

const isSide = (side: unknown) => Number.isInteger(side) && Number(side) > 0 && Number(side) <= LARGEST_SIDE;
const isOutline = (value: unknown): value is Outline =>
  Array.isArray(value)
    ? isSide(value.length) && value.every((row) => typeof row === 'string' && isSide(row.length))
    : isSide(value);

const schema = object({
  ...BASE_FIELDS,
  ...GRADED_FIELDS,
  shape: string().oneOf(FORMS).required(),
  perPage: number().oneOf(PER_PAGE).required(),
  puzzles: array(
    object({
      outline: mixed(isOutline).required(),
      walls: string().required(),
      difficulty: string().oneOf(LEVELS).required(),
    }).required(),
  )
    .max(COUNT.most)
    .required(),
}).test(titleRule);

const levelsOf = (payload: MazePayload) =>
  Array.from({ length: payload.count }, (_, at) => levelAt(payload, at));

export const mazeTool: Tool<MazePayload> = {
  id: 'maze',
  name: 'Maze',
  keyword: 'maze',
  defaults: {
    ...BASE_DEFAULTS,
    title: 'Maze',
    shape: 'square',
    difficulty: 'medium',
    count: 1,
    perPage: 1,
    puzzles: [],
  },
  example: { shape: 'round' },
  blank: { puzzles: [] },
  schema,
  options: [
    option('shape', 'Shape', among(FORMS)),
    ...gradedOptions<MazePayload>(),
    option('perPage', 'Puzzles per page', among(PER_PAGE)),
  ],
  inBooks: {
    heading: (payload) => headingWithLevel(HEADING[payload.language], payload),
    howToPlay: ({ language }) => HOW_TO_PLAY[language],
    nth: (payload, at, count) => ({ count: 1, difficulty: levelAt({ ...payload, count }, at) }),
    singles: (payload) => singlesOf(payload, levelsOf(payload)),
  },
  recipe: (payload) => [payload.shape, levelsOf(payload)],
  isGenerated: ({ puzzles }) => puzzles.length > 0,
  batch: ({ puzzles, count }) => ({ made: puzzles.length, wanted: count }),
  *generate(payload) {
    const { shape, seed, puzzles } = payload;
    const maze = yield* generateMaze(
      shape,
      levelAt(payload, puzzles.length),
      childSeed(seed, puzzles.length),
    );
    return { ...payload, puzzles: [...puzzles, maze] };
  },
  verify: ({ puzzles }, age) =>
    puzzles.flatMap((maze, at) => {
      const fault = mazeFault(maze, age);
      return fault ? [`Maze ${at + 1} ${fault}.`] : [];
    }),
  report: reportOnBatch,
  layout(payload, style) {
    const { shape, puzzles, perPage, count } = payload;
    const labels = BATCH_LABELS[payload.language];
    const emptyPage = () =>
      levelsOf(payload)
        .slice(0, perPage)
        .map((difficulty) => ({ outline: outlineOf(shape, difficulty), walls: '', difficulty }));
    return {
      sheets: (puzzles.length > 0 ? puzzles : emptyPage()).map((maze, at) => ({
        title: tidyText(payload.title),
        label: count > 1 ? `${labels.number} ${at + 1}` : '',
        note: labels[maze.difficulty],
        instructions: '',
        puzzle: figureAlone(mazeFigure(maze, 'puzzle', style)),
        answer: figureAlone(mazeFigure(maze, 'answer', style)),
      })),
      puzzlesPerPage: perPage,
      answersPerPage: 6,
      remedy: perPage > 1 ? 'put fewer mazes on a page' : 'choose an easier level',
    };
  },
};
