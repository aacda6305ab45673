// Neither package has types at the paths by which Node and the browser load Skia.
declare module '@shopify/react-native-skia/lib/module/skia/web' {
  import type { SkiaApi } from '@puzzle-book/engine/export/painter';

  export function JsiSkApi(canvasKit: unknown): SkiaApi;
}

declare module 'canvaskit-wasm/bin/full/canvaskit' {
  export default function CanvasKitInit(options: { locateFile: () => string }): Promise<unknown>;
}
