// Checks a finished puzzle by reading it as text. It shares no search code with the generator.
import { stepsOf, type Placement, type Step, type WordSearch, type WordSearchRules } from './puzzle';

const BETWEEN_LINES = -1;
const readingOrders = new Map<number, number[]>();

/** The cells of every row, column and diagonal, forwards and then backwards. */
function readingOrder(size: number): number[] {
  const known = readingOrders.get(size);
  if (known) return known;
  const lines = new Map<string, number[]>();
  for (let row = 0; row < size; row++) {
    for (let col = 0; col < size; col++) {
      for (const line of [`-${row}`, `|${col}`, `\\${row - col}`, `/${row + col}`]) {
        lines.set(line, [...(lines.get(line) ?? [BETWEEN_LINES]), row * size + col]);
      }
    }
  }
  const forwards = [...lines.values()].flat();
  const order = [...forwards, BETWEEN_LINES, ...[...forwards].reverse()];
  readingOrders.set(size, order);
  return order;
}

function placementFault({ word, row, col, dr, dc }: Placement, grid: string[][], allowed: Step[]) {
  if (!allowed.some((step) => step[0] === dr && step[1] === dc)) {
    return `${word} runs in a direction that is not allowed.`;
  }
  for (let at = 0; at < word.length; at++) {
    if (grid[row + at * dr]?.[col + at * dc] !== word[at]) return `${word} is not at its place.`;
  }
  return undefined;
}

export function verifyWordSearch(
  rules: WordSearchRules,
  { grid, placements, unplaced }: WordSearch,
): string[] {
  const { size, words } = rules;
  const lengthAt = (cell: number) => (rules.cells?.[cell] === false ? 0 : 1);
  if (
    grid.length !== size ||
    grid.some(
      (cells, row) =>
        cells.length !== size || cells.some(({ length }, col) => length !== lengthAt(row * size + col)),
    )
  ) {
    return [`The grid is not ${size}×${size} letters.`];
  }
  const allowed = stepsOf(rules.directions);
  const faults = placements.flatMap((placement) => placementFault(placement, grid, allowed) ?? []);
  if ([...placements.map(({ word }) => word), ...unplaced].sort().join() !== [...words].sort().join()) {
    faults.push('The placed and unplaced words are not the words of the list.');
  }
  if (faults.length > 0) return faults;

  const spans = placements.map(({ word, row, col, dr, dc }) => {
    const cells = [];
    for (let at = 0; at < word.length; at++) cells.push((row + at * dr) * size + col + at * dc);
    return cells;
  });
  // Cells lie in a straight line, so a word that holds both ends of a run holds all of it.
  const holders = (first: number, last: number) =>
    spans.filter((cells) => cells.includes(first) && cells.includes(last)).length;
  spans.forEach((cells, at) => {
    if (holders(cells[0], cells[cells.length - 1]) > 1)
      faults.push(`${placements[at].word} lies wholly on another word.`);
  });

  const order = readingOrder(size);
  const letters = grid.map((row) => row.map((cell) => cell || ' ').join('')).join('');
  if (rules.message) {
    const used = new Set(spans.flat());
    const unused = grid.flat().filter((_, cell) => !used.has(cell));
    if (!unused.join('').startsWith(rules.message))
      faults.push('The unused letters do not spell the message.');
  }
  const text = String.fromCharCode(
    ...order.map((cell) => (cell === BETWEEN_LINES ? 0 : letters.charCodeAt(cell))),
  );
  const isStray = (word: string) => {
    for (let at = text.indexOf(word); at >= 0; at = text.indexOf(word, at + 1)) {
      if (holders(order[at], order[at + word.length - 1]) === 0) return true;
    }
    return false;
  };
  faults.push(...words.filter(isStray).map((word) => `${word} can be read where it was not placed.`));
  if (rules.blocked.some(isStray)) faults.push('A blocked word can be read in the grid.');
  return faults;
}
