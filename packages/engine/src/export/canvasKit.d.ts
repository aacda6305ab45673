// Neither package has types at the paths by which Node and the browser load Skia.
declare module '@shopify/react-native-skia/lib/module/skia/web' {
  import type { Skia } from '@shopify/react-native-skia';

  export function JsiSkApi(canvasKit: unknown): typeof Skia;
}

declare module 'canvaskit-wasm/bin/full/canvaskit' {
  export default function CanvasKitInit(options: { locateFile: () => string }): Promise<unknown>;
}
