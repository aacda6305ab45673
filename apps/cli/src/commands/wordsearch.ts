import { DIRECTIONS, type Direction } from '@puzzle-book/engine/tools/wordsearch/puzzle';
import { DEFAULTS, GRID_SIZES } from '@puzzle-book/engine/tools/wordsearch/settings';
import { wordSearchTool } from '@puzzle-book/engine/tools/wordsearch/tool';
import { Option } from 'commander';
import { choice, oneOf } from '../flags';
import { listCommand, makeFromList, type ListFlags } from '../list';

interface Flags extends ListFlags {
  size?: number;
  directions: Direction[];
  lowerCase?: boolean;
  listClues?: boolean;
}

export const wordSearchCommand = listCommand('wordsearch')
  .description('hide a list of 3 to 40 words in a grid')
  .addOption(choice('--size <n>', `the side of the grid (default: ${DEFAULTS.gridSize})`, GRID_SIZES))
  .addOption(
    new Option('--directions <list>', `any of ${DIRECTIONS.join(',')}`)
      .argParser((typed) => [...new Set(typed.split(',').map(oneOf(DIRECTIONS)))])
      .default(DEFAULTS.directions, DEFAULTS.directions.join(',')),
  )
  .option('--lower-case', 'small letters in the grid')
  .option('--list-clues', 'print the clues in place of the words')
  .action((path: string, flags: Flags) => {
    const { size: gridSize, directions, lowerCase, listClues } = flags;
    return makeFromList(wordSearchTool, path, flags, {
      gridSize,
      directions,
      upperCase: !lowerCase,
      listClues,
    });
  });
