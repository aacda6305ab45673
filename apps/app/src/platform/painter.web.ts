import { createPainter, type Painter } from '@puzzle-book/engine/export/painter';

export async function loadPainter(): Promise<Painter> {
  const { loadSkia } = await import('./canvasKit');
  return createPainter(await loadSkia());
}
