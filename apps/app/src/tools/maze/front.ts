import { mdiSignDirection } from '@mdi/js';
import { mazeTool, type MazePayload } from '@puzzle-book/engine/tools/maze/tool';
import { optionsTab } from '../shared/optionsTab';
import { styleTab } from '../shared/StylePanel';
import type { ToolFront } from '../toolFront';

export const mazeFront: ToolFront<MazePayload> = {
  tool: mazeTool,
  isExtra: true,
  blurb: 'Square, round or shaped',
  icon: mdiSignDirection,
  colors: { ink: '#4D6212', wash: '#E9F0D0' },
  tabs: [optionsTab('Mazes', mazeTool), styleTab()],
};
