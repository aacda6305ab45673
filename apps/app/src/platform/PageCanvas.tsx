import { scaledBy } from '@puzzle-book/engine/page/framing';
import type { Page, Size } from '@puzzle-book/engine/page/model';
import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { paint } from './painter';

export interface PageCanvasProps extends Size {
  page: Page;
}

export function PageCanvas({ page, width, height }: PageCanvasProps) {
  const picture = useMemo(() => {
    const [size, density] = [{ width, height }, PixelRatio.get()];
    return createPicture((canvas) => {
      canvas.scale(1 / density, 1 / density);
      paint(canvas, page, scaledBy(size, density));
    }, size);
  }, [page, width, height]);
  return (
    <Canvas style={{ width, height, pointerEvents: 'none' }}>
      <Picture picture={picture} />
    </Canvas>
  );
}
