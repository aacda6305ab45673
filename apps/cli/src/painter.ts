// Skia takes a while to load, so only what paints or reads a photo asks for it.
import { UserError } from '@puzzle-book/engine/core/errors';
import { MISSING_PHOTO } from '@puzzle-book/engine/page/pictures';
import type { Painter } from '@puzzle-book/engine/export/painter';
import { createSkiaPainter } from '@puzzle-book/engine/export/skiaPainter';

export const loadGraphics = async () => (await import('./skia')).loadGraphics();

let loading: Promise<Painter> | undefined;

/** A project file holds its photos, as data: URIs, and no other address is ever read. */
export async function painterFor(photos: readonly string[]): Promise<Painter> {
  const painter = await (loading ??= loadGraphics().then(createSkiaPainter));
  for (const uri of photos.filter((each) => !painter.has(each))) {
    const header = /^data:image\/\w+;base64,/.exec(uri);
    if (!header) throw new UserError(`${MISSING_PHOTO}: the project file does not hold its photo.`);
    painter.hold(uri, Buffer.from(uri.slice(header[0].length), 'base64'));
  }
  return painter;
}
