#!/usr/bin/env node
import { UserError } from '@puzzle-book/engine/core/errors';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { crosswordCommand } from './commands/crossword';
import { exportCommand } from './commands/export';
import { serveCommand } from './commands/serve';
import { sudokuCommand } from './commands/sudoku';
import { wordSearchCommand } from './commands/wordsearch';

const program = new Command('puzzle-book')
  .description('Make print-ready puzzles. With no command, it serves the app in a browser.')
  .version(version)
  .addCommand(serveCommand, { isDefault: true })
  .addCommand(crosswordCommand)
  .addCommand(wordSearchCommand)
  .addCommand(sudokuCommand)
  .addCommand(exportCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof UserError)) throw error;
  program.error(`error: ${error.message}`);
}
