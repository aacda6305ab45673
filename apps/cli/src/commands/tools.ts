// A command for each tool, by what the tool starts from.
import { intakeOf } from '@puzzle-book/engine/book/sections';
import { TOOLS } from '@puzzle-book/engine/tools/registry';
import type { Tool } from '@puzzle-book/engine/tools/tool';
import { isWordTool } from '@puzzle-book/engine/tools/wordTool';
import type { Command } from 'commander';
import { makeAndDeliver } from '../deliver';
import { makeCommand, withToolFlags, type MakeFlags } from '../flags';
import { listCommand } from '../list';
import { coloringCommand } from './coloring';
import { photoEditCommand } from './photo';
import { sentencesCommand } from './sentences';
import { sudokuCommand } from './sudoku';

/** These have flags or rules beyond their tool's options. */
const OWN = [sudokuCommand, coloringCommand, photoEditCommand];

const batchCommand = (tool: Tool): Command =>
  withToolFlags(makeCommand(tool.keyword), tool)
    .description(`make one ${tool.name.toLowerCase()}, or a batch`)
    .action((flags: MakeFlags) => makeAndDeliver(tool, {}, flags, { stem: tool.keyword }));

export const TOOL_COMMANDS = TOOLS.map(
  (tool) =>
    OWN.find((command) => command.name() === tool.keyword) ??
    (isWordTool(tool)
      ? listCommand(tool)
      : intakeOf(tool) === 'lines'
        ? sentencesCommand(tool)
        : batchCommand(tool)),
);
