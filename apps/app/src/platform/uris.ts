import { File } from 'expo-file-system';
import { fileAt } from './libraryFolder';

export interface LentUri {
  uri: string;
  release: () => void;
}

export const readUri = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

/** An address for a file of the library, or `null` if the file is gone. */
export async function lendUri(path: string): Promise<LentUri | null> {
  const file = fileAt(path);
  return file.exists ? { uri: file.uri, release: () => undefined } : null;
}
