import { coloringTool } from './coloring/tool';
import { crosswordTool } from './crossword/tool';
import { cryptogramTool } from './cryptogram/tool';
import { fillInTool } from './fillin/tool';
import { mazeTool } from './maze/tool';
import { photoTool } from './photo/tool';
import { scrambleTool } from './scramble/tool';
import { sudokuTool } from './sudoku/tool';
import type { Tool } from './tool';
import { wordSearchTool } from './wordsearch/tool';

export const TOOLS: readonly Tool[] = [
  photoTool,
  crosswordTool,
  wordSearchTool,
  sudokuTool,
  coloringTool,
  mazeTool,
  scrambleTool,
  cryptogramTool,
  fillInTool,
];

export const findTool = (id: unknown): Tool | undefined => TOOLS.find((tool) => tool.id === id);

export function toolOf(project: { tool: string }): Tool {
  const tool = findTool(project.tool);
  if (!tool) throw new Error(`There is no tool “${project.tool}”.`);
  return tool;
}
