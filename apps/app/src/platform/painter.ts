import type { KeptPhoto } from '@puzzle-book/engine/export/importPhoto';
import type { Painter } from '@puzzle-book/engine/export/painter';
import { createSkiaPainter } from '@puzzle-book/engine/export/skiaPainter';
import { Skia } from '@shopify/react-native-skia';
import { scheduler } from './window';

const graphics = { skia: Skia, isNative: true };

const skiaPainter = createSkiaPainter(graphics);

export const painter: Painter = skiaPainter;

export const { paint } = skiaPainter;

export const startPainter = async (): Promise<void> => undefined;

export async function copyOfPhoto(file: Uint8Array): Promise<KeptPhoto> {
  // Decoding a large photo holds this thread, so the screen first shows that it is busy.
  await scheduler.rest();
  const { importPhoto } = await import('@puzzle-book/engine/export/importPhoto');
  return importPhoto(file, () => graphics);
}
