// A sudoku's shape, as data. The solver and the grader know only houses: groups of cells that hold each
// digit once. A diagonal or jigsaw grid is another list of houses.

/** Two houses that share several cells. */
export interface Overlap {
  shared: number[];
  /** The other cells of each. */
  rests: [number[], number[]];
}

export interface Geometry {
  /** The side of the grid, which is also the number of digits and the size of a house. At most 16. */
  size: number;
  cellCount: number;
  boxes: number[][];
  rows: number[][];
  columns: number[][];
  /** The boxes, the rows, the columns, and any more. */
  houses: number[][];
  /** By cell: the other cells of its houses. */
  peers: number[][];
  /** 1 at `cell * cellCount + other` where the two are peers. */
  sees: Uint8Array;
  overlaps: Overlap[];
}

const upTo = (count: number) => Array.from({ length: count }, (_, at) => at);

/** `boxOf` numbers the boxes from 0. Cells count along the rows. */
export function createGeometry(
  size: number,
  boxOf: (row: number, col: number) => number,
  moreHouses: number[][] = [],
): Geometry {
  const cellCount = size * size;
  const cells = upTo(cellCount);
  const groupBy = (groupOf: typeof boxOf) =>
    upTo(size).map((group) =>
      cells.filter((cell) => groupOf(Math.floor(cell / size), cell % size) === group),
    );
  const [boxes, rows, columns] = [boxOf, (row: number) => row, (_: number, col: number) => col].map(groupBy);
  const houses = [...boxes, ...rows, ...columns, ...moreHouses];
  const sees = new Uint8Array(cellCount * cellCount);
  for (const house of houses) {
    for (const cell of house)
      for (const other of house) if (other !== cell) sees[cell * cellCount + other] = 1;
  }
  const overlaps = houses.flatMap((one, at) =>
    houses.slice(0, at).flatMap((other): Overlap[] => {
      const shared = one.filter((cell) => other.includes(cell));
      const rest = (house: number[]) => house.filter((cell) => !shared.includes(cell));
      return shared.length > 1 ? [{ shared, rests: [rest(one), rest(other)] }] : [];
    }),
  );
  const peers = cells.map((cell) => cells.filter((other) => sees[cell * cellCount + other]));
  return { size, cellCount, boxes, rows, columns, houses, peers, sees, overlaps };
}

export const boxedGeometry = (boxRows: number, boxCols: number): Geometry =>
  createGeometry(
    boxRows * boxCols,
    (row, col) => Math.floor(row / boxRows) * boxRows + Math.floor(col / boxCols),
  );
