import CRC32 from 'crc-32';
import { strToU8 } from 'fflate';
import { pixelsAt } from '../core/units';
import type { Page } from '../page/model';
import type { Painter } from './painter';
import { concatenated } from '../core/sink';

/** The signature and the IHDR chunk, which always come first. */
const HEADER_LENGTH = 33;
const INCHES_PER_METER = 1 / 0.0254;

/** Skia writes no pHYs chunk, and without one a page prints at the wrong size. */
function resolutionChunk(dpi: number): Uint8Array {
  const chunk = new Uint8Array(21);
  const view = new DataView(chunk.buffer);
  const perMeter = Math.round(dpi * INCHES_PER_METER);
  view.setUint32(0, 9);
  chunk.set(strToU8('pHYs'), 4);
  view.setUint32(8, perMeter);
  view.setUint32(12, perMeter);
  view.setUint8(16, 1);
  view.setInt32(17, CRC32.buf(chunk.subarray(4, 17)));
  return chunk;
}

export function pageToPng(page: Page, dpi: number, painter: Painter): Uint8Array {
  const png = painter.withImage(page, pixelsAt(dpi, page.width), pixelsAt(dpi, page.height), (image) =>
    image.encodeToBytes(),
  );
  return concatenated([png.subarray(0, HEADER_LENGTH), resolutionChunk(dpi), png.subarray(HEADER_LENGTH)]);
}
