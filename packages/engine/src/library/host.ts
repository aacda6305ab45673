// What the library needs of the device. Paths are relative, because iOS moves an app's folder on update.
import { UserError } from '../core/errors';

export interface FileStore {
  /** The names in a folder. A missing folder is empty. */
  list: (folder: string) => Promise<string[]>;
  read: (path: string) => Promise<Uint8Array | null>;
  /** Creates the file and its folders if need be. It may fail with part of the bytes written. */
  append: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Renames a file to a path that does not exist yet, wholly or not at all. */
  move: (from: string, to: string) => Promise<void>;
  /** Removes a file or a folder, if it is there. */
  remove: (path: string) => Promise<void>;
  freeBytes: () => Promise<number>;
  usedBytes: () => Promise<number>;
}

export interface KeyStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface Host {
  files: FileStore;
  keys: KeyStore;
  /** Runs `work` while nothing else, in any tab, is using the library. */
  exclusive: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** The time, in ISO form. */
  now: () => string;
  /** A new UUID. */
  newId: () => string;
}

export class StorageFull extends UserError {
  constructor() {
    super('There is not enough free space on this device. Free some space, then try again.');
  }
}

/** An `exclusive` for a host that has one copy of the app running. */
export function createQueue(): Host['exclusive'] {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

/** For cleaning up after the real work is done: what a failure leaves is swept at the next start. */
export const bestEffort = (work: Promise<unknown>): Promise<unknown> => work.catch(() => undefined);
