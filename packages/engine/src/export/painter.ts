import { wait, type Job, type Soon } from '../core/job';
import type { FramedPhoto } from '../page/framing';
import type { ImageItem, Page, Size } from '../page/model';
import type { Negatives } from './negatives';

/** Whatever needs pixels. It is Skia, which a browser keeps in a worker. */
export interface Painter extends Negatives {
  /** Four bytes a pixel. */
  pixelsOf: (photo: FramedPhoto, size: Size) => Soon<Uint8Array>;
  /** As a file for a PDF or an SVG to hold: a photo as a JPEG, and a bitmap as a PNG. */
  encode: (item: ImageItem) => Soon<Uint8Array>;
  pngOf: (page: Page, dpi: number) => Soon<Uint8Array>;
}

/** Only pages with images need a painter for a PDF or an SVG. */
export function encodeImage(item: ImageItem, painter: Painter | undefined): Job<Uint8Array> {
  if (!painter) throw new Error('A page with an image needs a painter.');
  return wait(painter.encode(item));
}
