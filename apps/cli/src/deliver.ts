// From a project to the files that `-o` names.
import { randomInt, randomUUID } from 'node:crypto';
import { parse } from 'node:path';
import { UserError } from '@puzzle-book/engine/core/errors';
import { wait } from '@puzzle-book/engine/core/job';
import { MAX_SEED } from '@puzzle-book/engine/core/random';
import { outputFiles, type Output, type OutputFile } from '@puzzle-book/engine/export/files';
import { encodeRecord } from '@puzzle-book/engine/library/format';
import { newProject, photosIn, type Project } from '@puzzle-book/engine/library/project';
import { makePuzzle, pagesOf } from '@puzzle-book/engine/tools/make';
import { isPictureTool } from '@puzzle-book/engine/tools/pictureTool';
import { toolOf } from '@puzzle-book/engine/tools/registry';
import type { BasePayload, Tool } from '@puzzle-book/engine/tools/tool';
import { problemsOf, type Problem } from '@puzzle-book/engine/tools/validation';
import { fonts } from './assets';
import { unusedPdfName, writeFiles } from './disk';
import { given, pageSettings, styleSettings, type MakeFlags, type PrintFlags } from './flags';
import { painterFor } from './painter';
import { run } from './run';

/** Says where the user can find the field of a problem: a flag, or a line of a file. */
export type Locate = (problem: Problem) => string | undefined;

export function refuseProblems(tool: Tool, payload: BasePayload, locate?: Locate): void {
  const faults = problemsOf(tool, payload).map(
    (problem) => `${locate?.(problem) ?? `--${problem.path}`}: ${problem.message}`,
  );
  if (faults.length > 0) throw new UserError(faults.join('\n'));
}

const FORMATS = ['pdf', 'png', 'svg', 'json'] as const;

function formatOf(path: string) {
  const format = FORMATS.find((each) => parse(path).ext.toLowerCase() === `.${each}`);
  if (!format) throw new UserError(`${path}: the name must end in .pdf, .png, .svg or .json.`);
  return format;
}

/** The files, and what their pages warn of. */
async function filesOf(project: Project, path: string, dpi: number): Promise<[OutputFile[], string[]]> {
  const { name, base, ext } = parse(path);
  const format = formatOf(path);
  if (format === 'json') {
    const bytes = encodeRecord(project);
    return [[{ name: base, bytesAtMost: bytes.length, write: (sink) => wait(sink(bytes)) }], []];
  }
  const tool = toolOf(project);
  const photos = photosIn(project);
  const pages = pagesOf(tool, project.payload, project.pageSetup, fonts);
  const output: Output =
    format === 'png' || photos.length > 0 ? { format, dpi, painter: await painterFor(photos) } : { format };
  // The ending keeps the case that the user typed.
  const files = outputFiles(pages, name, output).map((file) => ({
    ...file,
    name: file.name.slice(0, -ext.length) + ext,
  }));
  return [files, tool.printWarnings?.(pages.pages) ?? []];
}

export async function deliver(project: Project, flags: PrintFlags, defaultStem: string): Promise<void> {
  const path = flags.output ?? unusedPdfName(defaultStem);
  const tool = toolOf(project);
  const pageSetup = { ...project.pageSetup, ...pageSettings(flags) };
  const [files, printWarnings] = await filesOf({ ...project, pageSetup }, path, flags.dpi);
  const written = await writeFiles(parse(path).dir, files);
  const { summary, warnings } = tool.report(project.payload);
  const advised = warnings.map(({ message, remedies }) =>
    [message, ...remedies.map(({ label, flag }) => `${label} (${flag})`)].join('. '),
  );
  for (const warning of [...advised, ...printWarnings]) console.error(`warning: ${warning}.`);
  console.error(
    `Wrote ${written.join(', ')} (${summary}${isPictureTool(tool) ? '' : `, seed ${project.payload.seed}`}).`,
  );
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
  const photos = tool.photos?.(payload) ?? [];
  const lens = photos.length > 0 ? (await painterFor(photos)).darkroom : undefined;
  const made = await run(makePuzzle(tool, payload, lens));
  await deliver(newProject(tool, randomUUID(), new Date().toISOString(), made), flags, source.stem);
}
