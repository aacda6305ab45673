import { mdiPaletteOutline } from '@mdi/js';
import type { ColoringPayload } from '@puzzle-book/engine/tools/coloring/settings';
import { coloringTool } from '@puzzle-book/engine/tools/coloring/tool';
import { cropTab } from '../pictures/cropTab';
import type { ToolFront } from '../toolFront';
import { linesTab } from './linesTab';
import { PagePanel } from './PagePanel';
import { touchUpTab } from './touchUpTab';

export const coloringFront: ToolFront<ColoringPayload> = {
  tool: coloringTool,
  blurb: 'Turn a photo into lines',
  icon: mdiPaletteOutline,
  colors: { ink: '#A8341A', wash: '#FBE1DA' },
  photoAdvice: 'One clear subject on a plain background works best, and so does a sketch.',
  making: { action: 'Convert', progress: 'Converting…' },
  tabs: [linesTab, cropTab(), touchUpTab, { name: 'Page', fields: ['title'], Panel: PagePanel }],
};
