import { parse } from 'node:path';
import { UserError } from '@puzzle-book/engine/core/errors';
import { decodeProject } from '@puzzle-book/engine/library/project';
import { toolOf } from '@puzzle-book/engine/tools/registry';
import { deliver, refuseProblems } from '../deliver';
import { concerning, readInput } from '../disk';
import { printCommand, styleSettings, type PrintFlags } from '../flags';

export const exportCommand = printCommand('export')
  .description('print a project’s .json file again; flags restyle it, and the puzzle stays')
  .argument('<project>', 'a .json file written with -o')
  .action(async (path: string, flags: PrintFlags) => {
    const project = await concerning(path, () => decodeProject(readInput(path)));
    const tool = toolOf(project);
    const payload = { ...project.payload, ...styleSettings(flags) };
    refuseProblems(tool, payload, (problem) =>
      problem.path in flags ? undefined : `${path}, ${problem.path}`,
    );
    if (!tool.isGenerated(payload)) throw new UserError(`${path}: this project has nothing to print yet.`);
    await deliver({ ...project, payload }, flags, parse(path).name);
  });
