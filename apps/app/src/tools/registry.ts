import { coloringFront } from './coloring/front';
import { crosswordFront } from './crossword/front';
import { cryptogramFront } from './cryptogram/front';
import { fillInFront } from './fillin/front';
import { mazeFront } from './maze/front';
import { photoFront } from './photo/front';
import { scrambleFront } from './scramble/front';
import { sudokuFront } from './sudoku/front';
import type { ToolFront } from './toolFront';
import { wordSearchFront } from './wordsearch/front';

// A front is only ever handed sessions of its own tool, which the types cannot say.
export const FRONTS = [
  photoFront,
  crosswordFront,
  wordSearchFront,
  sudokuFront,
  coloringFront,
  mazeFront,
  scrambleFront,
  cryptogramFront,
  fillInFront,
] as unknown as readonly ToolFront[];

export function frontOf(toolId: string): ToolFront {
  const front = FRONTS.find(({ tool }) => tool.id === toolId);
  if (!front) throw new Error(`The app has no editor for “${toolId}”.`);
  return front;
}
