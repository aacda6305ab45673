import { createQueue, StorageFull, type FileStore, type Host } from '@puzzle-book/engine/library/host';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { FileMode, Paths, type File } from 'expo-file-system';
import { fileAt, folderAt } from './libraryFolder';

/** Neither system gives a full disk an error code of its own here, so it is told by the space left. */
const FULL_WITHIN_BYTES = 10 * 2 ** 20;

async function writing(file: File, bytes: number, write: () => Promise<void>): Promise<void> {
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await write();
  } catch (error) {
    throw Paths.availableDiskSpace < bytes + FULL_WITHIN_BYTES ? new StorageFull() : error;
  }
}

const files: FileStore = {
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },
  append(path, bytes) {
    const file = fileAt(path);
    return writing(file, bytes.length, async () => {
      if (!file.exists) file.create();
      // Not `file.write`: on a full disk it writes a part in silence on Android, and stops the app on iOS.
      const handle = file.open(FileMode.Append);
      await handle.writeBytes(bytes).finally(() => handle.close());
    });
  },
  move: (from, to) => writing(fileAt(to), 0, () => fileAt(from).move(fileAt(to))),
  async remove(path) {
    const entry = [folderAt(path), fileAt(path)].find(({ exists }) => exists);
    entry?.delete();
  },
  usedBytes: async () => Paths.document.size ?? 0,
  freeBytes: async () => Paths.availableDiskSpace,
};

export const host: Host = {
  files,
  keys: AsyncStorage,
  exclusive: createQueue(),
  now: () => new Date().toISOString(),
  newId: randomUUID,
};
