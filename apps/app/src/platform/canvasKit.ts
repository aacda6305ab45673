// Skia's drawing API for the browser, without its React views, which need WebGL.
import type { SkiaApi } from '@puzzle-book/engine/export/skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';

export const loadCanvasKit = async (): Promise<SkiaApi> =>
  JsiSkApi(await CanvasKitInit({ locateFile: () => 'canvaskit.wasm' }));
