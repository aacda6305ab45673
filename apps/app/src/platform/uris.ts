import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { fileAt } from './libraryFolder';

export interface LentUri {
  uri: string;
  release: () => void;
}

/** Android reads through its Java heap, which is too small for a whole backup. */
const BYTES_A_READ = 4 * 2 ** 20;

export async function readUri(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    const bytes = new Uint8Array(file.size);
    for (let at = 0; at < bytes.length; at += BYTES_A_READ)
      bytes.set(await handle.readBytes(BYTES_A_READ), at);
    return bytes;
  } finally {
    handle.close();
  }
}

/** The pickers copy what is picked to the cache, where a photo would outlive its project. */
export async function removePickedCopies(): Promise<void> {
  for (const name of ['DocumentPicker', 'ImagePicker']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** An address for a file of the library, or `null` if the file is gone. */
export async function lendUri(path: string): Promise<LentUri | null> {
  const file = fileAt(path);
  return file.exists ? { uri: file.uri, release: () => undefined } : null;
}
