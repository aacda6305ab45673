import { parse } from 'node:path';
import { UserError } from '@puzzle-book/engine/core/errors';
import { kindOf } from '@puzzle-book/engine/library/kinds';
import { decodeProject, isBook } from '@puzzle-book/engine/library/project';
import { toolOf } from '@puzzle-book/engine/tools/registry';
import { deliverBook, withBookFlags, type BookFlags } from '../book';
import { deliver, refuseProblems } from '../deliver';
import { concerning, readInput } from '../disk';
import { pageSettings, printCommand, styleSettings, type PrintFlags } from '../flags';

export const exportCommand = withBookFlags(printCommand('export'))
  .description('print a project’s .json file again; flags restyle it, and the puzzle stays')
  .argument('<project>', 'a .json file written with -o')
  .action(async (path: string, flags: PrintFlags & BookFlags) => {
    const project = await concerning(path, () => decodeProject(readInput(path)));
    const payload = { ...project.payload, ...styleSettings(flags) };
    const restyled = { ...project, payload };
    refuseProblems(kindOf(project), payload, (problem) =>
      problem.path in flags ? undefined : `${path}, ${problem.path}`,
    );
    if (isBook(restyled)) {
      if (Object.keys(pageSettings(flags)).length > 0)
        throw new UserError(`${path}: a book’s pages are set in its recipe.`);
      return deliverBook(restyled, flags, parse(path).name);
    }
    if (!toolOf(project).isGenerated(payload))
      throw new UserError(`${path}: this project has nothing to print yet.`);
    await deliver(restyled, flags, parse(path).name);
  });
