import { mdiViewGridPlusOutline } from '@mdi/js';
import { FILL_IN_LIST, fillInTool, type FillInPayload } from '@puzzle-book/engine/tools/fillin/tool';
import { classTab } from '../shared/ClassPanel';
import { optionsTab } from '../shared/optionsTab';
import { styleTab } from '../shared/StylePanel';
import { wordsTab } from '../shared/WordsPanel';
import type { ToolFront } from '../toolFront';

export const fillInFront: ToolFront<FillInPayload> = {
  tool: fillInTool,
  isExtra: true,
  blurb: 'A crossword without clues',
  icon: mdiViewGridPlusOutline,
  colors: { ink: '#0F5A80', wash: '#D8EDF8' },
  tabs: [wordsTab(FILL_IN_LIST), optionsTab('Puzzle', fillInTool), styleTab(), classTab()],
};
