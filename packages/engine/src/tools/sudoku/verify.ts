import { countSolutions } from './countSolutions';
import { grade, rankOf } from './grade';
import { geometryOf, standardOf, type KindId, type Sudoku } from './puzzle';

function ruleFault(kind: KindId, puzzle: Sudoku): string | undefined {
  const geometry = geometryOf(kind);
  const { size, houses } = geometry;
  const isSquare = (rows: number[][]) => rows.length === size && rows.every(({ length }) => length === size);
  if (!isSquare(puzzle.givens) || !isSquare(puzzle.solution)) return `is not ${size}×${size}`;
  const [givens, solution] = [puzzle.givens.flat(), puzzle.solution.flat()];
  const isWhole = (house: number[]) => new Set(house.map((cell) => solution[cell])).size === size;
  if (solution.some((digit) => digit < 1 || digit > size) || !houses.every(isWhole)) {
    return 'has a solution that breaks the rules';
  }
  if (givens.some((digit, cell) => digit !== 0 && digit !== solution[cell])) {
    return 'has a given that is not in its solution';
  }
  return countSolutions(geometry, givens) === 1 ? undefined : 'has more than one solution';
}

function levelFault(kind: KindId, { difficulty, technique, ...puzzle }: Sudoku): string | undefined {
  const { clues, techniques, symmetric } = standardOf(kind, difficulty);
  const givens = puzzle.givens.flat();
  const { length } = givens.filter(Boolean);
  if (length < clues[0] || length > clues[1]) return `has ${length} clues`;
  if (symmetric && givens.some((digit, cell) => !digit !== !givens[givens.length - 1 - cell])) {
    return 'is not symmetric';
  }
  const [easiest, hardest] = techniques.map(rankOf);
  const inLevel = rankOf(technique) >= easiest && rankOf(technique) <= hardest;
  return inLevel && grade(geometryOf(kind), givens) === technique ? undefined : 'is not of its level';
}

// A batch is checked after each new puzzle and before each layout, so what has passed is remembered.
const passed = { new: new WeakMap<Sudoku, KindId>(), stored: new WeakMap<Sudoku, KindId>() };

export function sudokuFault(kind: KindId, puzzle: Sudoku, age: 'new' | 'stored'): string | undefined {
  if (passed.new.get(puzzle) === kind || passed[age].get(puzzle) === kind) return undefined;
  const fault = ruleFault(kind, puzzle) ?? (age === 'new' ? levelFault(kind, puzzle) : undefined);
  if (!fault) passed[age].set(puzzle, kind);
  return fault;
}
