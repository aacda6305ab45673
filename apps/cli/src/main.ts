#!/usr/bin/env node
import { UserError } from '@puzzle-book/engine/core/errors';
import { TOOLS } from '@puzzle-book/engine/tools/registry';
import { isWordTool } from '@puzzle-book/engine/tools/wordTool';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { bookCommand } from './commands/book';
import { coloringCommand } from './commands/coloring';
import { exportCommand } from './commands/export';
import { packsCommand } from './commands/packs';
import { photoEditCommand } from './commands/photo';
import { serveCommand } from './commands/serve';
import { sudokuCommand } from './commands/sudoku';
import { listCommand } from './list';

const program = new Command('puzzle-book')
  .description(
    'Make print-ready puzzles and coloring pages. With no command, it serves the app in a browser.',
  )
  .version(version)
  .addCommand(serveCommand, { isDefault: true })
  .addCommand(bookCommand)
  .addCommand(sudokuCommand)
  .addCommand(coloringCommand)
  .addCommand(photoEditCommand)
  .addCommand(packsCommand)
  .addCommand(exportCommand);

for (const tool of TOOLS.filter(isWordTool)) program.addCommand(listCommand(tool));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof UserError)) throw error;
  program.error(`error: ${error.message}`);
}
