import type { SkiaApi } from '@puzzle-book/engine/export/skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import { assetPath } from './assets';

export const loadSkia = async (): Promise<SkiaApi> =>
  JsiSkApi(await CanvasKitInit({ locateFile: () => assetPath('web/canvaskit.wasm') }));
