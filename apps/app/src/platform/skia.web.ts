import type { SkiaApi } from '@puzzle-book/engine/export/skia';

/** Each call makes a new instance, with memory of its own. */
export const loadSkia = async (): Promise<SkiaApi> => (await import('./canvasKit')).loadCanvasKit();
