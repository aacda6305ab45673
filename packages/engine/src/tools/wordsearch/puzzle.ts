export const DIRECTIONS = ['horizontal', 'vertical', 'diagonal', 'backwards'] as const;

export type Direction = (typeof DIRECTIONS)[number];

/** A word starts at `row`, `col`, and each next letter is `dr` rows and `dc` columns on. */
export interface Placement {
  word: string;
  row: number;
  col: number;
  dr: number;
  dc: number;
}

export interface WordSearch {
  grid: string[][];
  placements: Placement[];
  unplaced: string[];
}

/** Words are in grid spelling. */
export interface WordSearchRules {
  words: readonly string[];
  size: number;
  directions: readonly Direction[];
  blocked: readonly string[];
  /** For a shaped grid, which cells it has, row after row. The others hold ''. */
  cells?: readonly boolean[];
  /** The first letters that no word uses. */
  message?: string;
}

export type Step = readonly [dr: number, dc: number];

const AXES: Record<Direction, Step[]> = {
  horizontal: [[0, 1]],
  vertical: [[1, 0]],
  diagonal: [
    [1, 1],
    [-1, 1],
  ],
  backwards: [],
};

export function stepsOf(directions: readonly Direction[]): Step[] {
  const forward = directions.flatMap((direction) => AXES[direction]);
  // 0 - x, not -x, which would give -0.
  return directions.includes('backwards')
    ? [...forward, ...forward.map(([dr, dc]): Step => [0 - dr, 0 - dc])]
    : forward;
}
