// Fonts and Skia. They are large, so they load when a page is first wanted, and Home never waits for them.
import type { Painter } from '@puzzle-book/engine/export/painter';
import type { FaceName } from '@puzzle-book/engine/page/families';
import type { Fonts } from '@puzzle-book/engine/page/fonts';
import { Platform } from 'react-native';
import { readAsset } from './platform/assets';
import { FACE_ASSETS } from './platform/faceAssets';
import { loadSkia } from './platform/skia';

export interface PrintShop {
  fonts: Fonts;
  painter: Painter;
}

async function load(): Promise<PrintShop> {
  const names = Object.keys(FACE_ASSETS) as FaceName[];
  const [{ createFonts }, { createPainter }, skia, files] = await Promise.all([
    import('@puzzle-book/engine/page/fonts'),
    import('@puzzle-book/engine/export/painter'),
    loadSkia(),
    Promise.all(names.map((name) => readAsset(FACE_ASSETS[name]))),
  ]);
  return {
    fonts: createFonts((name) => files[names.indexOf(name)]),
    painter: createPainter(skia, Platform.OS !== 'web'),
  };
}

let loading: Promise<PrintShop> | undefined;

export function loadPrintShop(): Promise<PrintShop> {
  return (loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));
}
