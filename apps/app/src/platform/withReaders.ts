import type { Readers } from './readers';
import { scheduler } from './window';

export async function withReaders<Result>(read: (readers: Readers) => Promise<Result>): Promise<Result> {
  // The encoding detector is over a megabyte, and takes seconds to unpack, so the screen first says that it is busy.
  await scheduler.rest();
  return read((await import('./readers')).READERS);
}
