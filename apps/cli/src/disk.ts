import { randomUUID } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { UserError } from '@puzzle-book/engine/core/errors';
import type { OutputFile } from '@puzzle-book/engine/export/files';
import { run } from './run';

const LARGEST_INPUT_MB = 50;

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
  if (statSync(path).size > LARGEST_INPUT_MB * 2 ** 20)
    throw new UserError(`It is over ${LARGEST_INPUT_MB} MB.`);
  return readFileSync(path);
}

/** Only a file that the user names is ever replaced. */
export function unusedPdfName(stem: string): string {
  let free = stem;
  for (let copy = 2; existsSync(`${free}.pdf`) || existsSync(`${free}-answers.pdf`); copy++)
    free = `${stem}-${copy}`;
  return `${free}.pdf`;
}

/** No file takes its name until all are whole, so a failure leaves older files as they were. */
export async function writeFiles(folder: string, files: readonly OutputFile[]): Promise<string[]> {
  const targets = files.map((file) => ({
    file,
    path: join(folder, file.name),
    scratch: join(folder, `.${randomUUID()}.partial`),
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
