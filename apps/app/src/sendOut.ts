import { UserError } from '@puzzle-book/engine/core/errors';
import { fileNameOf } from './platform/mediaTypes';
import { handOver } from './platform/outlet';
import { lendUri, type LentUri } from './platform/uris';

export async function lendFile(path: string): Promise<LentUri> {
  const lent = await lendUri(path);
  if (!lent) throw new UserError('This file is no longer on the device. Export it again.');
  return lent;
}

/** Shares or downloads files of the library, and says what became of them. */
export async function sendOut(...paths: string[]): Promise<string> {
  const saved: (string | null)[] = [];
  for (const path of paths) saved.push(await handOver(await lendFile(path), fileNameOf(path)));
  return saved[0] ? `Saved to ${saved[0]}` : `Exported ${paths.map(fileNameOf).join(' and ')}.`;
}
