#!/usr/bin/env node
import { UserError } from '@puzzle-book/engine/core/errors';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { bookCommand } from './commands/book';
import { exportCommand } from './commands/export';
import { packsCommand } from './commands/packs';
import { serveCommand } from './commands/serve';
import { TOOL_COMMANDS } from './commands/tools';

const program = new Command('puzzle-book')
  .description(
    'Make print-ready puzzles, coloring pages and whole books. With no command, it serves the app in a browser.',
  )
  .version(version)
  .addCommand(serveCommand, { isDefault: true })
  .addCommand(bookCommand)
  .addCommand(packsCommand)
  .addCommand(exportCommand);

for (const command of TOOL_COMMANDS) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof UserError)) throw error;
  program.error(`error: ${error.message}`);
}
