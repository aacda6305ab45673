// Skia's drawing API for the browser, without its React views, which need WebGL.
import type { SkiaApi } from '@puzzle-book/engine/export/painter';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';

export const loadSkia = async (): Promise<SkiaApi> =>
  JsiSkApi(await CanvasKitInit({ locateFile: () => 'canvaskit.wasm' }));
