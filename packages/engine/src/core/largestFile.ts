import { UserError } from './errors';

const LARGEST_MB = 50;

/** Asked before a file is read, since a video picked by mistake would not fit in memory. */
export function refuseLargeFile(bytes: number, largestMb = LARGEST_MB): void {
  if (bytes > largestMb * 2 ** 20)
    throw new UserError(`This file is over ${largestMb} MB, too large to open.`);
}
