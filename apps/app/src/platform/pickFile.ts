import { UserError } from '@puzzle-book/engine/core/errors';
import { getDocumentAsync } from 'expo-document-picker';
import { readUri } from './uris';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

const LARGEST_MB = 50;

/** Checked before reading, since a video picked by mistake would not fit in memory. */
export async function readPicked(
  name: string,
  size: number,
  read: () => Promise<Uint8Array>,
): Promise<PickedFile> {
  if (size > LARGEST_MB * 2 ** 20)
    throw new UserError(`${name} is over ${LARGEST_MB} MB, too large to open.`);
  return { name, bytes: await read() };
}

/** A list may be of any type, because phones disagree on the type of a .csv file. */
export async function pickFile(type = '*/*'): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  return asset ? readPicked(asset.name, asset.size ?? 0, () => readUri(asset.uri)) : null;
}
