import { lend, RGBA_8888, UNPREMULTIPLIED } from '@puzzle-book/engine/export/skia';
import { useEffect, useRef } from 'react';
import type { PageCanvasProps } from './PageCanvas';

const MOST_PIXELS_PER_POINT = 2;

/** A plain canvas of pixels painted on the CPU: a tab may hold only 16 WebGL canvases, or none. */
export function PageCanvas({ page, painter, width, height }: PageCanvasProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const scale = Math.min(MOST_PIXELS_PER_POINT, window.devicePixelRatio);
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    const pixels = lend(painter.imageOf(page, size.width, size.height), (image) =>
      image.readPixels(0, 0, { ...size, colorType: RGBA_8888, alphaType: UNPREMULTIPLIED }),
    );
    if (!canvas.current || !pixels) return;
    const image = new ImageData(new Uint8ClampedArray(pixels.buffer as ArrayBuffer), size.width, size.height);
    Object.assign(canvas.current, size).getContext('2d')?.putImageData(image, 0, 0);
  }, [page, painter, width, height]);
  return <canvas ref={canvas} style={{ width, height }} />;
}
