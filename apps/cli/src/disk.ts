import { randomUUID } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { UserError } from '@puzzle-book/engine/core/errors';
import { refuseLargeFile } from '@puzzle-book/engine/core/largestFile';
import type { OutputFile } from '@puzzle-book/engine/export/files';
import { run } from './run';

/** Puts the file's name to whatever went wrong with it, in plain words. */
export async function concerning<Result>(
  path: string,
  work: () => Promise<Result> | Result,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const [, systemFault] = getSystemErrorMap().get((error as NodeJS.ErrnoException).errno ?? 0) ?? [];
    const fault = error instanceof UserError ? error.message : systemFault;
    throw fault ? new UserError(`${path}: ${fault}`) : error;
  }
}

export function readInput(path: string): Uint8Array {
  refuseLargeFile(statSync(path).size);
  return readFileSync(path);
}

/** `name` says what kind of file it is, when its own ending does not. */
export async function readText(path: string, encoding?: string, name = path): Promise<string> {
  const { readTextFile } = await import('@puzzle-book/engine/words/readListFile');
  return readTextFile(readInput(path), { name, encoding }).text;
}

/** Only a file that the user names is ever replaced. */
export function unusedPdfName(stem: string): string {
  let free = stem;
  for (let copy = 2; existsSync(`${free}.pdf`) || existsSync(`${free}-answers.pdf`); copy++)
    free = `${stem}-${copy}`;
  return `${free}.pdf`;
}

/** No file takes its name until all are whole, so a failure leaves older files as they were. */
export async function writeFiles(files: readonly OutputFile[]): Promise<string[]> {
  const targets = files.map((file) => ({
    file,
    path: file.name,
    scratch: join(dirname(file.name), `.${randomUUID()}.partial`),
  }));
  const cleanUp = () => targets.forEach(({ scratch }) => rmSync(scratch, { force: true }));
  const interrupted = () => process.exit(130);
  process.once('exit', cleanUp).once('SIGINT', interrupted);
  for (const { file, path, scratch } of targets) {
    await concerning(path, () => {
      if (statSync(path, { throwIfNoEntry: false })?.isDirectory()) throw new UserError('That is a folder.');
      return run(file.write((bytes) => appendFileSync(scratch, bytes)));
    });
  }
  for (const { path, scratch } of targets) await concerning(path, () => renameSync(scratch, path));
  return targets.map(({ path }) => path);
}
