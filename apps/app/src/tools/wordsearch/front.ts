import { mdiTextSearch } from '@mdi/js';
import type { WordSearchPayload } from '@puzzle-book/engine/tools/wordsearch/settings';
import { wordSearchTool } from '@puzzle-book/engine/tools/wordsearch/tool';
import { styleTab } from '../shared/StylePanel';
import type { ToolFront } from '../toolFront';
import { GridPanel } from './GridPanel';
import { addList } from './words';
import { WordsPanel } from './WordsPanel';

export const wordSearchFront: ToolFront<WordSearchPayload> = {
  tool: wordSearchTool,
  blurb: 'Hide any list of words',
  icon: mdiTextSearch,
  colors: { ink: '#1E6B3C', wash: '#DDF0E3' },
  tabs: [
    { name: 'Words', fields: ['words'], Panel: WordsPanel },
    { name: 'Grid', fields: ['directions'], Panel: GridPanel },
    styleTab(),
  ],
  addList,
};
