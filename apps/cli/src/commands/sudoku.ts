import { UserError } from '@puzzle-book/engine/core/errors';
import { ANSWER_DENSITIES } from '@puzzle-book/engine/page/block';
import { hasLevels, KIND_IDS, KINDS } from '@puzzle-book/engine/tools/sudoku/puzzle';
import {
  COUNT,
  DEFAULTS,
  DIFFICULTIES,
  PER_PAGE,
  type SudokuPayload,
} from '@puzzle-book/engine/tools/sudoku/settings';
import { sudokuTool } from '@puzzle-book/engine/tools/sudoku/tool';
import { makeAndDeliver } from '../deliver';
import { choice, makeCommand, numberFrom, type MakeFlags } from '../flags';

type Flags = MakeFlags &
  Pick<SudokuPayload, 'kind' | 'count' | 'answersPerPage'> &
  Partial<Pick<SudokuPayload, 'difficulty' | 'perPage'>>;

export const sudokuCommand = makeCommand('sudoku')
  .description('make a batch of sudoku, each with one solution and true to its level')
  .addOption(choice('--kind <name>', 'the grid', KIND_IDS).default(DEFAULTS.kind))
  .addOption(choice('--difficulty <level>', `${DEFAULTS.difficulty} unless one of`, DIFFICULTIES))
  .option(
    '--count <n>',
    `from ${COUNT.least} to ${COUNT.most}`,
    numberFrom(COUNT.least, COUNT.most),
    DEFAULTS.count,
  )
  .addOption(
    choice('--per-page <n>', `as many as there are, up to ${DEFAULTS.perPage}, unless one of`, PER_PAGE),
  )
  .addOption(choice('--answers-per-page <n>', 'at most', ANSWER_DENSITIES).default(DEFAULTS.answersPerPage))
  .action((flags: Flags) => {
    const { kind, difficulty, count, answersPerPage } = flags;
    if (!hasLevels(kind) && difficulty && difficulty !== 'easy') {
      throw new UserError(`--difficulty: ${KINDS[kind].name} has one level. Leave the flag out.`);
    }
    const perPage = flags.perPage ?? (count < 3 ? count : DEFAULTS.perPage);
    return makeAndDeliver(sudokuTool, { kind, difficulty, count, perPage, answersPerPage }, flags, {
      stem: 'sudoku',
    });
  });
