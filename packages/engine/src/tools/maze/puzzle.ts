import { chunks } from '../../core/chunks';
import { cellsOfShape, SHAPE_IDS, type ShapeId } from '../../core/silhouettes';
import type { Level } from '../levels';
import type { Outline } from './plan';

export type Form = 'square' | 'round' | Exclude<ShapeId, 'circle'>;

export const FORMS = ['square', 'round', ...SHAPE_IDS.filter((shape) => shape !== 'circle')] as Form[];

export interface Maze {
  outline: Outline;
  /** For each wall of its plan, 1 if it stands and 0 if it is open. */
  walls: string;
  difficulty: Level;
}

interface Standard {
  /** Cells across a square maze and across a shaped one, and rings of a round one. */
  sizes: { square: number; shaped: number; round: number };
  /** The route passes at least this many cells, and at least this many of them offer a wrong turn. */
  route: number;
  forks: number;
  /** How often digging goes back to an earlier cell, which makes side passages. */
  branching: number;
}

export const STANDARDS: Record<Level, Standard> = {
  easy: { sizes: { square: 10, shaped: 15, round: 5 }, route: 20, forks: 3, branching: 0.02 },
  medium: { sizes: { square: 16, shaped: 21, round: 8 }, route: 50, forks: 8, branching: 0.03 },
  hard: { sizes: { square: 24, shaped: 31, round: 12 }, route: 100, forks: 18, branching: 0.04 },
  expert: { sizes: { square: 34, shaped: 43, round: 18 }, route: 170, forks: 32, branching: 0.04 },
};

export function outlineOf(form: Form, level: Level): Outline {
  const { square, shaped, round } = STANDARDS[level].sizes;
  if (form === 'round') return round;
  if (form === 'square') return Array<string>(square).fill('#'.repeat(square));
  return chunks(cellsOfShape(form, shaped), shaped)
    .map((cells) => cells.map((isCell) => (isCell ? '#' : '.')).join(''))
    .filter((row) => row.includes('#'));
}
