import { UserError } from '@puzzle-book/engine/core/errors';
import { library } from '../library';
import { copyOfPhoto, painter } from '../platform/painter';

/** Until the function returned is called. A damaged photo is as good as a missing one, and is left out. */
export async function borrowPhotos(uris: readonly string[]): Promise<() => void> {
  const releases: (() => void)[] = [];
  for (const uri of uris) {
    const bytes = await library.readPhoto(uri);
    try {
      if (bytes) releases.push(painter.hold(uri, bytes));
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
    }
  }
  return () => releases.forEach((release) => release());
}

/** Stores the library's copy of a picked file. */
export async function keepPhoto(file: Uint8Array) {
  const { bytes, extension, size } = await copyOfPhoto(file);
  return { sourceUri: await library.addPhoto(bytes, extension), sourceSize: size };
}
