import { mdiKeyVariant } from '@mdi/js';
import { cryptogramTool, type CryptogramPayload } from '@puzzle-book/engine/tools/cryptogram/tool';
import { optionsTab } from '../shared/optionsTab';
import { styleTab } from '../shared/StylePanel';
import type { ToolFront } from '../toolFront';
import { SentencesPanel } from './SentencesPanel';

export const cryptogramFront: ToolFront<CryptogramPayload> = {
  tool: cryptogramTool,
  isExtra: true,
  blurb: 'Your sentences, in code',
  icon: mdiKeyVariant,
  colors: { ink: '#463C9E', wash: '#E5E3F8' },
  tabs: [
    { name: 'Sentences', fields: ['sentences'], Panel: SentencesPanel },
    optionsTab('Puzzle', cryptogramTool),
    styleTab(),
  ],
};
