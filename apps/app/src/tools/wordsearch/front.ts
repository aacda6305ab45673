import { mdiTextSearch } from '@mdi/js';
import type { WordSearchPayload } from '@puzzle-book/engine/tools/wordsearch/settings';
import { wordSearchTool } from '@puzzle-book/engine/tools/wordsearch/tool';
import { classTab } from '../shared/ClassPanel';
import { styleTab } from '../shared/StylePanel';
import type { ToolFront } from '../toolFront';
import { GridPanel } from './GridPanel';
import { ListClues } from './ListClues';
import { WordsPanel } from './WordsPanel';

export const wordSearchFront: ToolFront<WordSearchPayload> = {
  tool: wordSearchTool,
  blurb: 'Hide any list of words',
  icon: mdiTextSearch,
  colors: { ink: '#1E6B3C', wash: '#DDF0E3' },
  tabs: [
    { name: 'Words', fields: ['words', 'clues'], Panel: WordsPanel },
    { name: 'Grid', fields: ['directions'], Panel: GridPanel },
    styleTab(),
    classTab(ListClues),
  ],
};
