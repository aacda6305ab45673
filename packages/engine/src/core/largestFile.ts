import { UserError } from './errors';

const LARGEST_MB = 50;

/** Asked before a file is read, since a video picked by mistake would not fit in memory. */
export function refuseLargeFile(bytes: number): void {
  if (bytes > LARGEST_MB * 2 ** 20)
    throw new UserError(`This file is over ${LARGEST_MB} MB, too large to open.`);
}
