import { refuseLargeFile } from '@puzzle-book/engine/core/largestFile';
import { getDocumentAsync } from 'expo-document-picker';
import { readUri } from './uris';

/** A file is read only when it is wanted, since a hundred photos would not fit in memory. */
export interface Picked {
  name: string;
  read: (largestMb?: number) => Promise<Uint8Array>;
}

export const picked = (name: string, size: number, read: Picked['read']): Picked => ({
  name,
  async read(largestMb) {
    refuseLargeFile(size, largestMb);
    return read();
  },
});

/** A list may be of any type, because phones disagree on the type of a .csv file. Empty if the user cancels. */
export async function pickFiles(type = '*/*', multiple = false): Promise<Picked[]> {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ name, size = 0, uri }) => picked(name, size, () => readUri(uri)));
}
