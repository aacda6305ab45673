import type { Level } from '../levels';
import { boxedGeometry, type Geometry } from './geometry';
import type { TechniqueId } from './grade';

/** An empty cell is 0. */
export interface Sudoku {
  givens: number[][];
  solution: number[][];
  difficulty: Level;
  /** The hardest that it needs. */
  technique: TechniqueId;
}

/** What makes a puzzle one of its level. */
export interface Standard {
  clues: [least: number, most: number];
  /** The range in which its hardest technique lies. */
  techniques: [easiest: TechniqueId, hardest: TechniqueId];
  /** The clues look the same after a half turn. */
  symmetric?: boolean;
}

interface Kind {
  name: string;
  box: [rows: number, cols: number];
  /** A kind has all four levels, or only Easy. */
  standards: { easy: Standard } & Partial<Record<Level, Standard>>;
}

export const KINDS = {
  sudoku9: {
    name: '9×9',
    box: [3, 3],
    standards: {
      easy: { clues: [36, 40], techniques: ['lastCell', 'boxSingle'], symmetric: true },
      medium: { clues: [30, 35], techniques: ['lineSingle', 'nakedSingle'], symmetric: true },
      hard: { clues: [26, 29], techniques: ['lockedCandidates', 'hiddenTriple'], symmetric: true },
      expert: { clues: [22, 25], techniques: ['xWing', 'chain'] },
    },
  },
  sudoku6: {
    name: '6×6',
    box: [2, 3],
    standards: {
      easy: { clues: [18, 20], techniques: ['lastCell', 'boxSingle'] },
      medium: { clues: [14, 17], techniques: ['lastCell', 'nakedSingle'] },
      hard: { clues: [12, 13], techniques: ['lineSingle', 'nakedSingle'] },
      expert: { clues: [10, 11], techniques: ['lockedCandidates', 'chain'] },
    },
  },
  sudoku4: {
    name: '4×4',
    box: [2, 2],
    standards: { easy: { clues: [6, 8], techniques: ['lastCell', 'boxSingle'] } },
  },
} satisfies Record<string, Kind>;

export type KindId = keyof typeof KINDS;

export const KIND_IDS = Object.keys(KINDS) as KindId[];

export const hasLevels = (kind: KindId): boolean => 'expert' in KINDS[kind].standards;

export function standardOf(kind: KindId, level: Level): Standard {
  const { standards }: Kind = KINDS[kind];
  return standards[level] ?? standards.easy;
}

const geometries: Partial<Record<KindId, Geometry>> = {};

export const geometryOf = (kind: KindId): Geometry =>
  (geometries[kind] ??= boxedGeometry(...KINDS[kind].box));
