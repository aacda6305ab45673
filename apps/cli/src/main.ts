#!/usr/bin/env node
import { UserError } from '@puzzle-book/engine/core/errors';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { coloringCommand } from './commands/coloring';
import { crosswordCommand } from './commands/crossword';
import { exportCommand } from './commands/export';
import { photoEditCommand } from './commands/photo';
import { serveCommand } from './commands/serve';
import { sudokuCommand } from './commands/sudoku';
import { wordSearchCommand } from './commands/wordsearch';

const program = new Command('puzzle-book')
  .description(
    'Make print-ready puzzles and coloring pages. With no command, it serves the app in a browser.',
  )
  .version(version)
  .addCommand(serveCommand, { isDefault: true })
  .addCommand(crosswordCommand)
  .addCommand(wordSearchCommand)
  .addCommand(sudokuCommand)
  .addCommand(coloringCommand)
  .addCommand(photoEditCommand)
  .addCommand(exportCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof UserError)) throw error;
  program.error(`error: ${error.message}`);
}
