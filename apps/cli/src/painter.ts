import { createPainter, type Painter } from '@puzzle-book/engine/export/painter';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import { assetPath } from './assets';

export async function loadPainter(): Promise<Painter> {
  return createPainter(JsiSkApi(await CanvasKitInit({ locateFile: () => assetPath('web/canvaskit.wasm') })));
}
