import { UserError } from '@puzzle-book/engine/core/errors';
import { hasLevels, KINDS } from '@puzzle-book/engine/tools/sudoku/puzzle';
import { DEFAULTS } from '@puzzle-book/engine/tools/sudoku/settings';
import { sudokuTool } from '@puzzle-book/engine/tools/sudoku/tool';
import { makeAndDeliver } from '../deliver';
import { makeCommand, toolSettings, withToolFlags, type MakeFlags } from '../flags';

export const sudokuCommand = withToolFlags(makeCommand(sudokuTool.keyword), sudokuTool)
  .description('make a batch of sudoku, each with one solution and true to its level')
  .action((flags: MakeFlags) => {
    const {
      kind = DEFAULTS.kind,
      count = DEFAULTS.count,
      difficulty,
    } = toolSettings(sudokuTool, flags, DEFAULTS);
    if (!hasLevels(kind) && difficulty && difficulty !== 'easy') {
      throw new UserError(`--difficulty: ${KINDS[kind].name} has one level. Leave the flag out.`);
    }
    return makeAndDeliver(sudokuTool, { perPage: count < 3 ? count : DEFAULTS.perPage }, flags, {
      stem: 'sudoku',
    });
  });
