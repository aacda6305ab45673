export const DIRS = ['across', 'down'] as const;

export type Dir = (typeof DIRS)[number];

/** `word` is in grid spelling, and starts at `row`, `col`. */
export interface Placement {
  word: string;
  row: number;
  col: number;
  dir: Dir;
  number: number;
}

export interface Crossword {
  /** In the order of its numbers, and moved up to the top left corner. */
  layout: Placement[] | null;
  unplaced: string[];
}

export const SIZE = { least: 9, most: 21 } as const;
export const ENTRY_COUNT = { least: 2, most: 60 } as const;

/** The rows and columns that the words span. */
export function extentOf(layout: readonly Placement[]): { rows: number; cols: number } {
  return {
    rows: Math.max(...layout.map(({ word, row, dir }) => row + (dir === 'down' ? word.length : 1))),
    cols: Math.max(...layout.map(({ word, col, dir }) => col + (dir === 'across' ? word.length : 1))),
  };
}

/** The layout as rows of letters. A cell outside every word is ''. */
export function lettersOf(layout: readonly Placement[]): string[][] {
  const { rows, cols } = extentOf(layout);
  const grid = Array.from({ length: rows }, () => Array<string>(cols).fill(''));
  for (const { word, row, col, dir } of layout) {
    for (let at = 0; at < word.length; at++) {
      grid[dir === 'down' ? row + at : row][dir === 'across' ? col + at : col] = word[at];
    }
  }
  return grid;
}
