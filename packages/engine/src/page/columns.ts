// Deals rows of known height into columns, in order.

export interface Row {
  height: number;
  /** A heading, which may not end a column. */
  keepWithNext: boolean;
}

export const heightOf = (rows: readonly Row[]): number => rows.reduce((sum, row) => sum + row.height, 0);

/** Fills up to `count` columns of `height`. Rows that find no room are left out. */
export function fillColumns<R extends Row>(rows: readonly R[], count: number, height: number): R[][] {
  const columns: R[][] = [];
  let next = 0;
  while (columns.length < count && next < rows.length) {
    let end = next;
    for (let used = 0; end < rows.length && (used += rows[end].height) <= height + 1e-6;) end++;
    while (end > next && end < rows.length && rows[end - 1].keepWithNext) end--;
    if (end === next) break;
    columns.push(rows.slice(next, end));
    next = end;
  }
  return columns;
}

export const countOf = (columns: readonly Row[][]): number =>
  columns.reduce((sum, column) => sum + column.length, 0);

/** The shortest columns that hold every row. 17 rows in four make 5, 4, 4, 4, not 5, 5, 5, 2. */
export function balanceColumns<R extends Row>(rows: readonly R[], count: number): R[][] {
  if (rows.length === 0) return [];
  let enough = heightOf(rows);
  let tooShort = enough / count - 1;
  while (enough - tooShort > 0.5) {
    const middle = (enough + tooShort) / 2;
    if (countOf(fillColumns(rows, count, middle)) === rows.length) enough = middle;
    else tooShort = middle;
  }
  const [first] = fillColumns(rows, 1, enough);
  return [first, ...balanceColumns(rows.slice(first.length), count - 1)];
}
