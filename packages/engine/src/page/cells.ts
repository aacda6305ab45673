// Letters and digits, optically centered in the cells of a grid.
import type { Face } from './fonts';
import type { Color, TextItem } from './model';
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
