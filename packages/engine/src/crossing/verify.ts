// Checks a finished crossword by reading its grid, as a solver would. It shares no code with the search.
import { lettersOf, type Crossword, type Placement } from './puzzle';

/** Every run of two or more letters, numbered in reading order. */
function readRuns(grid: string[][]): Placement[] {
  const runs: Placement[] = [];
  let number = 0;
  grid.forEach((cells, row) =>
    cells.forEach((letter, col) => {
      if (!letter) return;
      let across = '';
      let down = '';
      if (!cells[col - 1]) for (let at = col; cells[at]; at++) across += cells[at];
      if (!grid[row - 1]?.[col]) for (let at = row; grid[at]?.[col]; at++) down += grid[at][col];
      if (across.length > 1 || down.length > 1) number++;
      if (across.length > 1) runs.push({ word: across, row, col, dir: 'across', number });
      if (down.length > 1) runs.push({ word: down, row, col, dir: 'down', number });
    }),
  );
  return runs;
}

function isOnePiece(grid: string[][], { row, col }: Placement): boolean {
  const left = grid.map((cells) => [...cells]);
  const erase = (y: number, x: number): void => {
    if (!left[y]?.[x]) return;
    left[y][x] = '';
    erase(y - 1, x);
    erase(y + 1, x);
    erase(y, x - 1);
    erase(y, x + 1);
  };
  erase(row, col);
  return left.every((cells) => cells.join('') === '');
}

const describe = ({ number, dir, word, row, col }: Placement) => `${number} ${dir}, ${word} at ${row},${col}`;

/** `words` are in grid spelling. */
export function verifyCrossword(words: readonly string[], size: number, puzzle: Crossword): string[] {
  const layout = puzzle.layout ?? [];
  if (layout.length < 2) return ['There are fewer than two words in the grid.'];
  if ([...layout.map(({ word }) => word), ...puzzle.unplaced].sort().join() !== [...words].sort().join()) {
    return ['The placed and unplaced words are not the words of the list.'];
  }
  const outside = layout.filter(
    ({ word, row, col, dir }) =>
      Math.min(row, col) < 0 || Math.max(row, col, (dir === 'across' ? col : row) + word.length - 1) >= size,
  );
  if (outside.length > 0) return outside.map(({ word }) => `${word} lies outside the grid.`);

  const grid = lettersOf(layout);
  const runs = new Set(readRuns(grid).map(describe));
  const entries = new Set(layout.map(describe));
  return [
    ...[...entries].filter((entry) => !runs.has(entry)).map((entry) => `The grid does not have ${entry}.`),
    ...[...runs].filter((run) => !entries.has(run)).map((run) => `No entry is ${run}.`),
    ...(isOnePiece(grid, layout[0]) ? [] : ['The grid is in more than one piece.']),
  ];
}
