import { mdiShuffleVariant } from '@mdi/js';
import { SCRAMBLE_LIST, scrambleTool, type ScramblePayload } from '@puzzle-book/engine/tools/scramble/tool';
import { classTab } from '../shared/ClassPanel';
import { optionsTab } from '../shared/optionsTab';
import { styleTab } from '../shared/StylePanel';
import { wordsTab } from '../shared/WordsPanel';
import type { ToolFront } from '../toolFront';

export const scrambleFront: ToolFront<ScramblePayload> = {
  tool: scrambleTool,
  isExtra: true,
  blurb: 'Mix up the letters',
  icon: mdiShuffleVariant,
  colors: { ink: '#9A2255', wash: '#FADFEA' },
  tabs: [wordsTab(SCRAMBLE_LIST), optionsTab('Puzzle', scrambleTool), styleTab(), classTab()],
};
