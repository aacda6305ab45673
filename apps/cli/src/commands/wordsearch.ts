import { DIRECTIONS, type Direction } from '@puzzle-book/engine/tools/wordsearch/puzzle';
import { DEFAULTS, GRID_SIZES } from '@puzzle-book/engine/tools/wordsearch/settings';
import { wordSearchTool } from '@puzzle-book/engine/tools/wordsearch/tool';
import { Option } from 'commander';
import { makeAndDeliver } from '../deliver';
import { choice, oneOf } from '../flags';
import { listCommand, loadList, type ListFlags } from '../list';

interface Flags extends ListFlags {
  size: number;
  directions: Direction[];
  lowerCase?: boolean;
}

export const wordSearchCommand = listCommand('wordsearch')
  .description('hide a list of 3 to 40 words in a grid')
  .addOption(choice('--size <n>', 'the side of the grid', GRID_SIZES).default(DEFAULTS.gridSize))
  .addOption(
    new Option('--directions <list>', `any of ${DIRECTIONS.join(',')}`)
      .argParser((typed) => [...new Set(typed.split(',').map(oneOf(DIRECTIONS)))])
      .default(DEFAULTS.directions, DEFAULTS.directions.join(',')),
  )
  .option('--lower-case', 'small letters in the grid')
  .action(async (path: string, flags: Flags) => {
    const { entries, keepAccents, source } = await loadList(path, flags);
    const settings = {
      words: entries.map(({ word }) => word),
      clues: entries.map(({ clue }) => clue),
      gridSize: flags.size,
      directions: flags.directions,
      upperCase: !flags.lowerCase,
      keepAccents,
    };
    await makeAndDeliver(wordSearchTool, settings, flags, source);
  });
