// Letters and digits, optically centered in the cells of a grid.
import type { Face } from './fonts';
import type { Color, Path, TextItem } from './model';
import { line } from './shapes';
import { glyphOf } from './text';

export interface CellLetters {
  face: Face;
  size: number;
  color: Color;
  /** The side of a cell. The grid starts at the origin. */
  cell: number;
  /** The height, in ems, that is centered in the cell: the face's capitals or its small letters. */
  body: number;
}

/** One run a row. An empty string is an empty cell. */
export function drawCells(rows: readonly (readonly string[])[], letters: CellLetters): TextItem[] {
  const { face, size, color, cell, body } = letters;
  const pitch = cell / size;
  const runs: TextItem[] = [];
  for (let row = 0; row < rows.length; row++) {
    const cells = rows[row];
    const y = (row + 0.5) * cell + (body * size) / 2;
    const run: TextItem = { kind: 'text', face, size, color, x: 0, y, glyphs: [], offsets: [] };
    for (let col = 0; col < cells.length; col++) {
      if (cells[col] === '') continue;
      const glyph = glyphOf(face, cells[col]);
      run.glyphs.push(glyph);
      run.offsets.push((col + 0.5) * pitch - (glyph.left + glyph.right) / 2);
    }
    if (run.glyphs.length > 0) runs.push(run);
  }
  return runs;
}

/** The largest type, as a share of the cell, at which no two of these letters can touch. */
export function tightestFit(face: Face, letters: string): number {
  const glyphs = Array.from(letters, (letter) => glyphOf(face, letter));
  const width = Math.max(...glyphs.map(({ left, right }) => right - left));
  const height = Math.max(...glyphs.map(({ top }) => top)) - Math.min(...glyphs.map(({ bottom }) => bottom));
  return Math.min(0.8, 0.92 / width, 0.96 / height);
}

/** The straight runs of cell edges that have this many squares beside them. Each ends `reach` past its corner. */
export function cellEdges(grid: string[][], squares: 1 | 2, cell: number, reach: number): Path[] {
  const has = (row: number, col: number) => (grid[row]?.[col] ? 1 : 0);
  const side = Math.max(grid.length, grid[0].length);
  const paths: Path[] = [];
  for (const level of [true, false]) {
    for (let across = 0; across <= side; across++) {
      let from = -1;
      for (let along = 0; along <= side; along++) {
        const beside = level
          ? has(across - 1, along) + has(across, along)
          : has(along, across - 1) + has(along, across);
        if (beside === squares && from < 0) from = along;
        if (beside === squares || from < 0) continue;
        const [at, start, end] = [across * cell, from * cell - reach, along * cell + reach];
        paths.push(level ? line(start, at, end, at) : line(at, start, at, end));
        from = -1;
      }
    }
  }
  return paths;
}
