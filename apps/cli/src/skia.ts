import type { Graphics } from '@puzzle-book/engine/export/skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import { assetPath } from './assets';

export const loadGraphics = async (): Promise<Graphics> => ({
  skia: JsiSkApi(await CanvasKitInit({ locateFile: () => assetPath('web/canvaskit.wasm') })),
  isNative: false,
});
