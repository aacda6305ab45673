import { host } from './host';
import { mediaTypeOf } from './mediaTypes';
import type { LentUri } from './uris';
import { PART_NOT_LOADED } from './workers';

export async function readUri(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(PART_NOT_LOADED);
  return new Uint8Array(await response.arrayBuffer());
}

export const removePickedCopies = async (): Promise<void> => undefined;

export async function lendUri(path: string): Promise<LentUri | null> {
  const bytes = await host.files.read(path);
  if (!bytes) return null;
  const uri = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mediaTypeOf(path).mimeType }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
