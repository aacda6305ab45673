// From a project to the files that `-o` names.
import { randomInt, randomUUID } from 'node:crypto';
import { parse } from 'node:path';
import { UserError } from '@puzzle-book/engine/core/errors';
import { wait } from '@puzzle-book/engine/core/job';
import { MAX_SEED } from '@puzzle-book/engine/core/random';
import { outputFiles, type OutputFile } from '@puzzle-book/engine/export/files';
import { encodeRecord } from '@puzzle-book/engine/library/format';
import { newProject, type Project } from '@puzzle-book/engine/library/project';
import { makePuzzle, pagesOf } from '@puzzle-book/engine/tools/make';
import { toolOf } from '@puzzle-book/engine/tools/registry';
import type { BasePayload, Tool } from '@puzzle-book/engine/tools/tool';
import { problemsOf, type Problem } from '@puzzle-book/engine/tools/validation';
import { fonts } from './assets';
import { unusedPdfName, writeFiles } from './disk';
import { given, pageSettings, styleSettings, type MakeFlags, type PrintFlags } from './flags';
import { run } from './run';

/** Says where the user can find the field of a problem: a flag, or a line of a file. */
export type Locate = (problem: Problem) => string | undefined;

export function refuseProblems(tool: Tool, payload: BasePayload, locate?: Locate): void {
  const faults = problemsOf(tool, payload).map(
    (problem) => `${locate?.(problem) ?? `--${problem.path}`}: ${problem.message}`,
  );
  if (faults.length > 0) throw new UserError(faults.join('\n'));
}

async function filesOf(project: Project, path: string, dpi: number): Promise<OutputFile[]> {
  const { name, base, ext } = parse(path);
  const format = ext.slice(1).toLowerCase();
  if (format === 'json') {
    const bytes = encodeRecord(project);
    return [{ name: base, bytesAtMost: bytes.length, write: (sink) => wait(sink(bytes)) }];
  }
  if (format !== 'pdf' && format !== 'png' && format !== 'svg') {
    throw new UserError(`${path}: the name must end in .pdf, .png, .svg or .json.`);
  }
  const pages = pagesOf(toolOf(project), project.payload, project.pageSetup, fonts);
  const files =
    format === 'png'
      ? outputFiles(pages, name, { format, dpi, painter: await (await import('./painter')).loadPainter() })
      : outputFiles(pages, name, { format });
  // The ending keeps the case that the user typed.
  return files.map((file) => ({ ...file, name: file.name.slice(0, -ext.length) + ext }));
}

export async function deliver(project: Project, flags: PrintFlags, defaultStem: string): Promise<void> {
  const path = flags.output ?? unusedPdfName(defaultStem);
  const pageSetup = { ...project.pageSetup, ...pageSettings(flags) };
  const written = await writeFiles(
    parse(path).dir,
    await filesOf({ ...project, pageSetup }, path, flags.dpi),
  );
  const { summary, warnings } = toolOf(project).report(project.payload);
  for (const { message, remedies } of warnings) {
    const advice = remedies.map(({ label, flag }) => `${label} (${flag})`);
    console.error(`warning: ${[message, ...advice].join('. ')}.`);
  }
  console.error(`Wrote ${written.join(', ')} (${summary}, seed ${project.payload.seed}).`);
}

/** Makes a puzzle from a tool's own settings and the shared flags, and writes it. */
export async function makeAndDeliver<Payload extends BasePayload>(
  tool: Tool<Payload>,
  settings: Partial<Payload>,
  flags: MakeFlags,
  source: { stem: string; locate?: Locate },
): Promise<void> {
  const shared = given({ seed: flags.seed ?? randomInt(MAX_SEED), language: flags.language });
  const payload = { ...tool.defaults, ...given(settings), ...styleSettings(flags), ...shared };
  refuseProblems(tool, payload, source.locate);
  const made = await run(makePuzzle(tool, payload));
  await deliver(newProject(tool, randomUUID(), new Date().toISOString(), made), flags, source.stem);
}
