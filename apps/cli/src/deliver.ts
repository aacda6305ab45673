// From a project to the files that `-o` names.
import { randomInt, randomUUID } from 'node:crypto';
import { join, parse } from 'node:path';
import { UserError } from '@puzzle-book/engine/core/errors';
import { wait } from '@puzzle-book/engine/core/job';
import { MAX_SEED } from '@puzzle-book/engine/core/random';
import { outputFiles, type Output, type OutputFile } from '@puzzle-book/engine/export/files';
import { encodeRecord } from '@puzzle-book/engine/library/format';
import { newProject, photosIn, type Project } from '@puzzle-book/engine/library/project';
import type { Pagination } from '@puzzle-book/engine/page/paginate';
import { makePuzzle, pagesOf } from '@puzzle-book/engine/tools/make';
import { changesFrom, LANGUAGE_OPTION } from '@puzzle-book/engine/tools/options';
import { isPictureTool } from '@puzzle-book/engine/tools/pictureTool';
import { toolOf } from '@puzzle-book/engine/tools/registry';
import type { BasePayload, Kind, Tool } from '@puzzle-book/engine/tools/tool';
import { problemsOf, type Problem } from '@puzzle-book/engine/tools/validation';
import { fonts } from './assets';
import { unusedPdfName, writeFiles } from './disk';
import { given, pageSettings, styleSettings, toolSettings, type MakeFlags, type PrintFlags } from './flags';
import { painterFor } from './painter';
import { run } from './run';

/** Says where the user can find the field of a problem: a flag, or a line of a file. */
export type Locate = (problem: Problem) => string | undefined;

export function refuseProblems(tool: Kind, payload: BasePayload, locate?: Locate): void {
  const faults = problemsOf(tool, payload).map(
    (problem) => `${locate?.(problem) ?? `--${problem.path}`}: ${problem.message}`,
  );
  if (faults.length > 0) throw new UserError(faults.join('\n'));
}

const FORMATS = ['pdf', 'png', 'svg', 'json'] as const;

export function formatOf(path: string) {
  const format = FORMATS.find((each) => parse(path).ext.toLowerCase() === `.${each}`);
  if (!format) throw new UserError(`${path}: the name must end in .pdf, .png, .svg or .json.`);
  return format;
}

/** Here a file's name is its whole path. */
export function projectFile(project: Project, path: string): OutputFile {
  const bytes = encodeRecord(project);
  return { name: path, bytesAtMost: bytes.length, write: (sink) => wait(sink(bytes)) };
}

export async function pageFiles(
  pages: Pagination,
  path: string,
  dpi: number,
  photos: string[],
): Promise<OutputFile[]> {
  const { dir, name, ext } = parse(path);
  const format = formatOf(path) as Output['format'];
  const hasImages = format === 'png' || photos.length > 0;
  const output = { format, dpi, painter: hasImages ? await painterFor(photos) : undefined } as Output;
  // The ending keeps the case that the user typed.
  return outputFiles(pages, name, output).map((file) => ({
    ...file,
    name: join(dir, file.name.slice(0, -ext.length) + ext),
  }));
}

export async function deliver(stored: Project, flags: PrintFlags, defaultStem: string): Promise<void> {
  const path = flags.output ?? unusedPdfName(defaultStem);
  const tool = toolOf(stored);
  const project = { ...stored, pageSetup: { ...stored.pageSetup, ...pageSettings(flags) } };
  const pages = formatOf(path) === 'json' ? null : pagesOf(tool, project.payload, project.pageSetup, fonts);
  const written = await writeFiles(
    pages ? await pageFiles(pages, path, flags.dpi, photosIn(project)) : [projectFile(project, path)],
  );
  const printWarnings = (pages && tool.printWarnings?.(pages.pages)) ?? [];
  const { summary, warnings } = tool.report(project.payload);
  const advised = warnings.map(({ message, remedies }) =>
    [message, ...remedies.map(({ label, flag }) => `${label} (${flag})`)].join('. '),
  );
  for (const warning of [...advised, ...printWarnings]) console.error(`warning: ${warning}.`);
  console.error(
    `Wrote ${written.join(', ')} (${summary}${isPictureTool(tool) ? '' : `, seed ${project.payload.seed}`}).`,
  );
}

/** Makes a puzzle from the settings that its input brings and from the flags, and writes it. */
export async function makeAndDeliver<Payload extends BasePayload>(
  tool: Tool<Payload>,
  settings: Partial<Payload>,
  flags: MakeFlags,
  source: { stem: string; locate?: Locate },
): Promise<void> {
  const seeded = {
    ...tool.defaults,
    ...given(settings),
    ...styleSettings(flags),
    seed: flags.seed ?? randomInt(MAX_SEED),
  };
  const inLanguage = { ...seeded, ...changesFrom([LANGUAGE_OPTION], { language: flags.language }, seeded) };
  const payload = { ...inLanguage, ...toolSettings(tool, flags, inLanguage) };
  refuseProblems(tool, payload, source.locate);
  const photos = tool.photos?.(payload) ?? [];
  const lens = photos.length > 0 ? await painterFor(photos) : undefined;
  const made = await run(makePuzzle(tool, payload, lens));
  await deliver(newProject(tool, randomUUID(), new Date().toISOString(), made), flags, source.stem);
}
