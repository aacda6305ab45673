import { createQueue } from '@puzzle-book/engine/library/host';
import { inWholePixels, scaledBy } from '@puzzle-book/engine/page/framing';
import { useLayoutEffect, useRef, useState } from 'react';
import type { PageCanvasProps } from './PageCanvas';
import { pixelsOfPage } from './painter.web';

const MOST_PIXELS_PER_POINT = 2;

/** A plain canvas of pixels painted on the CPU: a tab may hold only 16 WebGL canvases, or none. */
export function PageCanvas({ page, width, height }: PageCanvasProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [inTurn] = useState(createQueue);
  const [fault, setFault] = useState<Error>();
  // One painting at a time, and of those that wait only the last, so that a dragged slider builds no backlog.
  useLayoutEffect(() => {
    let wanted = true;
    canvas.current?.setAttribute('aria-busy', 'true');
    const size = inWholePixels(
      scaledBy({ width, height }, Math.min(MOST_PIXELS_PER_POINT, devicePixelRatio)),
    );
    inTurn(async () => {
      if (!wanted) return;
      const { buffer } = await pixelsOfPage(page, size);
      const image = new ImageData(new Uint8ClampedArray(buffer as ArrayBuffer), size.width, size.height);
      if (canvas.current) Object.assign(canvas.current, size).getContext('2d')?.putImageData(image, 0, 0);
      if (wanted) canvas.current?.removeAttribute('aria-busy');
    }).catch((error: Error) => wanted && setFault(error));
    return () => void (wanted = false);
  }, [inTurn, page, width, height]);
  if (fault) throw fault;
  return <canvas ref={canvas} style={{ width, height }} />;
}
