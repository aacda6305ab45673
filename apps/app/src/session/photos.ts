import { UserError } from '@puzzle-book/engine/core/errors';
import type { Darkroom } from '@puzzle-book/engine/export/darkroom';
import { library } from '../library';
import { loadSkia } from '../platform/skia';
import { scheduler } from '../platform/window';

/** Until the function returned is called. A damaged photo is as good as a missing one, and is left out. */
export async function borrowPhotos(uris: readonly string[], darkroom: Darkroom): Promise<() => void> {
  const releases: (() => void)[] = [];
  for (const uri of uris) {
    const bytes = await library.readPhoto(uri);
    try {
      if (bytes) releases.push(darkroom.hold(uri, bytes));
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
    }
  }
  return () => releases.forEach((release) => release());
}

/** Stores the library's copy of a picked file. */
export async function keepPhoto(file: Uint8Array) {
  // Decoding a large photo holds the screen, so it first shows that it is busy.
  await scheduler.rest();
  const { importPhoto } = await import('@puzzle-book/engine/export/importPhoto');
  const { bytes, extension, size } = await importPhoto(file, loadSkia);
  return { sourceUri: await library.addPhoto(bytes, extension), sourceSize: size };
}
