import { GRID_SIZES } from '@puzzle-book/engine/tools/crossword/settings';
import { crosswordTool } from '@puzzle-book/engine/tools/crossword/tool';
import { choice } from '../flags';
import { listCommand, makeFromList, type ListFlags } from '../list';

interface Flags extends ListFlags {
  size: number | 'auto';
  longSearch?: boolean;
}

export const crosswordCommand = listCommand('crossword')
  .description('make a crossword from 2 to 60 words with their clues')
  .addOption(choice('--size <n>', 'the side of the grid', ['auto', ...GRID_SIZES]).default('auto'))
  .option('--long-search', 'search ten times as long, to fit more words')
  .action((path: string, flags: Flags) => {
    const { size, longSearch } = flags;
    const grid = size === 'auto' ? { autoSize: true } : { autoSize: false, gridSize: size };
    return makeFromList(crosswordTool, path, flags, { ...grid, longSearch });
  });
