import { parse } from 'node:path';
import { UserError } from '@puzzle-book/engine/core/errors';
import type { Tool } from '@puzzle-book/engine/tools/tool';
import { shapeFault } from '@puzzle-book/engine/tools/validation';
import { readLines } from '@puzzle-book/engine/words/readLines';
import type { Command } from 'commander';
import { makeAndDeliver } from '../deliver';
import { concerning, readText } from '../disk';
import { makeCommand, withToolFlags, type MakeFlags } from '../flags';

export const sentencesCommand = (tool: Tool): Command =>
  withToolFlags(makeCommand(tool.keyword), tool)
    .description(`make a ${tool.name.toLowerCase()} of each line of a text file`)
    .argument('<file>', 'one sentence a line')
    .option('--encoding <name>', 'of the file, such as windows-1250, when accents come out wrong')
    .action(async (path: string, flags: MakeFlags & { encoding?: string }) => {
      const lines = await concerning(path, async () => readLines(await readText(path, flags.encoding)));
      const settings = tool.withLines?.(lines.map(({ text }) => text)) ?? {};
      if (shapeFault(tool.schema, { ...tool.defaults, ...settings })) {
        throw new UserError(`${path}: ${lines.length} lines are too many. Split the file, or make a book.`);
      }
      await makeAndDeliver(tool, settings, flags, {
        stem: parse(path).name,
        locate(problem) {
          const [, field, index] = /^(\w+)(?:\[(\d+)\])?/.exec(problem.path) ?? [];
          return field in settings
            ? index
              ? `${path}, line ${lines[Number(index)].line}`
              : path
            : undefined;
        },
      });
    });
