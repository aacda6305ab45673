import { mdiTextSearch } from '@mdi/js';
import { WORD_COUNT, type WordSearchPayload } from '@puzzle-book/engine/tools/wordsearch/settings';
import { wordSearchTool } from '@puzzle-book/engine/tools/wordsearch/tool';
import { classTab } from '../shared/ClassPanel';
import { styleTab } from '../shared/StylePanel';
import { wordsTab } from '../shared/WordsPanel';
import type { ToolFront } from '../toolFront';
import { GridPanel } from './GridPanel';
import { ListClues } from './ListClues';

export const wordSearchFront: ToolFront<WordSearchPayload> = {
  tool: wordSearchTool,
  blurb: 'Hide any list of words',
  icon: mdiTextSearch,
  colors: { ink: '#1E6B3C', wash: '#DDF0E3' },
  tabs: [
    wordsTab(WORD_COUNT),
    { name: 'Grid', fields: ['directions', 'message'], Panel: GridPanel },
    styleTab(),
    classTab(ListClues),
  ],
};
