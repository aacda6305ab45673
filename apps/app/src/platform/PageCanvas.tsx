import type { Painter } from '@puzzle-book/engine/export/painter';
import type { Page } from '@puzzle-book/engine/page/model';
import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';

export interface PageCanvasProps {
  page: Page;
  painter: Painter;
  width: number;
  height: number;
}

export function PageCanvas({ page, painter, width, height }: PageCanvasProps) {
  const picture = useMemo(
    () =>
      createPicture((canvas) => painter.paint(canvas, page, width, height, PixelRatio.get()), {
        width,
        height,
      }),
    [page, painter, width, height],
  );
  return (
    <Canvas style={{ width, height, pointerEvents: 'none' }}>
      <Picture picture={picture} />
    </Canvas>
  );
}
