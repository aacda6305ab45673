// Skia takes a while to load, so only what paints or reads a photo asks for it.
import { UserError } from '@puzzle-book/engine/core/errors';
import { MISSING_PHOTO } from '@puzzle-book/engine/page/pictures';
import { createPainter, type Painter } from '@puzzle-book/engine/export/painter';
import type { SkiaApi } from '@puzzle-book/engine/export/skia';

export const loadSkia = async (): Promise<SkiaApi> => (await import('./skia')).loadSkia();

let loading: Promise<Painter> | undefined;

/** A project file holds its photos, as data: URIs, and no other address is ever read. */
export async function painterFor(photos: readonly string[]): Promise<Painter> {
  const painter = await (loading ??= loadSkia().then(createPainter));
  for (const uri of photos.filter((each) => !painter.darkroom.has(each))) {
    const header = /^data:image\/\w+;base64,/.exec(uri);
    if (!header) throw new UserError(`${MISSING_PHOTO}: the project file does not hold its photo.`);
    painter.darkroom.hold(uri, Buffer.from(uri.slice(header[0].length), 'base64'));
  }
  return painter;
}
