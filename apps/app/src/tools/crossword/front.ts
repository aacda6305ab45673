import { mdiGrid } from '@mdi/js';
import type { CrosswordPayload } from '@puzzle-book/engine/tools/crossword/settings';
import { crosswordTool } from '@puzzle-book/engine/tools/crossword/tool';
import { classTab } from '../shared/ClassPanel';
import { styleTab } from '../shared/StylePanel';
import type { ToolFront } from '../toolFront';
import { GridPanel } from './GridPanel';
import { WordsPanel } from './WordsPanel';

export const crosswordFront: ToolFront<CrosswordPayload> = {
  tool: crosswordTool,
  blurb: 'From your words and clues',
  icon: mdiGrid,
  colors: { ink: '#27508F', wash: '#DEE8F7' },
  tabs: [
    { name: 'Words', fields: ['entries'], Panel: WordsPanel },
    { name: 'Grid', fields: [], Panel: GridPanel },
    styleTab(),
    classTab(),
  ],
};
