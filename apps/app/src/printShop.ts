// Fonts and Skia. They are large, so they load when a page is first wanted, and Home never waits for them.
import type { Painter } from '@puzzle-book/engine/export/painter';
import type { FaceName } from '@puzzle-book/engine/page/families';
import type { Fonts } from '@puzzle-book/engine/page/fonts';
import { readFace, FACE_ASSETS } from './platform/faceAssets';
import { loadPainter } from './platform/painter';

export interface PrintShop {
  fonts: Fonts;
  painter: Painter;
}

async function load(): Promise<PrintShop> {
  const names = Object.keys(FACE_ASSETS) as FaceName[];
  const [{ createFonts }, painter, files] = await Promise.all([
    import('@puzzle-book/engine/page/fonts'),
    loadPainter(),
    Promise.all(names.map(readFace)),
  ]);
  return { fonts: createFonts((name) => files[names.indexOf(name)]), painter };
}

let loading: Promise<PrintShop> | undefined;

export function loadPrintShop(): Promise<PrintShop> {
  return (loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));
}
