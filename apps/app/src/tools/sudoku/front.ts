import { mdiNumeric } from '@mdi/js';
import type { SudokuPayload } from '@puzzle-book/engine/tools/sudoku/settings';
import { sudokuTool } from '@puzzle-book/engine/tools/sudoku/tool';
import { styleTab } from '../shared/StylePanel';
import type { ToolFront } from '../toolFront';
import { LayoutPanel } from './LayoutPanel';
import { PuzzlesPanel } from './PuzzlesPanel';

export const sudokuFront: ToolFront<SudokuPayload> = {
  tool: sudokuTool,
  blurb: 'Sudoku in four levels',
  icon: mdiNumeric,
  colors: { ink: '#7A4E00', wash: '#FBEBCB' },
  tabs: [
    { name: 'Puzzles', fields: [], Panel: PuzzlesPanel },
    { name: 'Layout', fields: [], Panel: LayoutPanel },
    styleTab(),
  ],
};
