// The fonts are large, so they load when a page is first wanted, and Home never waits for them.
import type { FaceName } from '@puzzle-book/engine/page/families';
import { onceItWorks } from '../onceItWorks';
import { readAsset } from '../platform/assets';
import { FACE_ASSETS } from '../platform/faceAssets';

export const loadFonts = onceItWorks(async () => {
  const names = Object.keys(FACE_ASSETS) as FaceName[];
  const [{ createFonts }, files] = await Promise.all([
    import('@puzzle-book/engine/page/fonts'),
    Promise.all(names.map((name) => readAsset(FACE_ASSETS[name]))),
  ]);
  return createFonts((name) => files[names.indexOf(name)]);
});
