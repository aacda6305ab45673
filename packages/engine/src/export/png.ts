import CRC32 from 'crc-32';
import { strToU8, Zlib } from 'fflate';
import type { Job } from '../core/job';
import { concatenated } from '../core/sink';
import { pixelsAt } from '../core/units';
import type { Page, Size } from '../page/model';
import type { Painter } from './painter';
import { lend, RGBA_8888, sizeOf, UNPREMULTIPLIED } from './skia';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** The signature and the IHDR chunk, which always come first. */
const HEADER_LENGTH = 33;
const INCHES_PER_METER = 1 / 0.0254;
const RGB_IN_8_BITS = [8, 2, 0, 0, 0];
const LESS_THE_LEFT_PIXEL = 1;
const ROWS_AT_ONCE = 32;

const bytesOf = (word: number) => [word >>> 24, word >>> 16, word >>> 8, word];

function chunk(type: string, data: ArrayLike<number>): Uint8Array {
  const bytes = new Uint8Array(data.length + 12);
  bytes.set([...bytesOf(data.length), ...strToU8(type)]);
  bytes.set(data, 8);
  bytes.set(bytesOf(CRC32.buf(bytes.subarray(4, -4))), data.length + 8);
  return bytes;
}

/** Skia writes none, and without one a page prints at the wrong size. */
function resolutionChunk(dpi: number): Uint8Array {
  const perMeter = bytesOf(Math.round(dpi * INCHES_PER_METER));
  return chunk('pHYs', [...perMeter, ...perMeter, 1]);
}

const imageOf = (page: Page, dpi: number, painter: Painter) =>
  painter.imageOf(page, pixelsAt(dpi, page.width), pixelsAt(dpi, page.height));

/** In one step, by Skia. */
export function pageToPng(page: Page, dpi: number, painter: Painter): Uint8Array {
  const png = lend(imageOf(page, dpi, painter), (image) => image.encodeToBytes());
  return concatenated([png.subarray(0, HEADER_LENGTH), resolutionChunk(dpi), png.subarray(HEADER_LENGTH)]);
}

function scanlines(rgba: Uint8Array, { width, height }: Size): Uint8Array {
  const lines = new Uint8Array(height * (1 + 3 * width));
  for (let row = 0, from = 0, to = 0; row < height; row++) {
    lines[to++] = LESS_THE_LEFT_PIXEL;
    for (let col = 0; col < width; col++, from += 4) {
      for (let part = from; part < from + 3; part++)
        lines[to++] = rgba[part] - (col > 0 ? rgba[part - 4] : 0);
    }
  }
  return lines;
}

/** CanvasKit takes over half a second to encode a page, in which the screen would stand still. */
export function* pageToPngInSlices(page: Page, dpi: number, painter: Painter): Job<Uint8Array> {
  const image = imageOf(page, dpi, painter);
  try {
    const { width, height } = sizeOf(image);
    const header = chunk('IHDR', [...bytesOf(width), ...bytesOf(height), ...RGB_IN_8_BITS]);
    const parts = [SIGNATURE, header, resolutionChunk(dpi)];
    const zlib = new Zlib({ level: 2 }, (data) => void parts.push(chunk('IDAT', data)));
    for (let top = 0; top < height; top += ROWS_AT_ONCE) {
      yield top / height;
      const size = { width, height: Math.min(ROWS_AT_ONCE, height - top) };
      const rgba = image.readPixels(0, top, { ...size, colorType: RGBA_8888, alphaType: UNPREMULTIPLIED });
      if (!rgba) throw new Error('There is not enough memory to draw this page.');
      zlib.push(scanlines(rgba as Uint8Array, size), top + size.height === height);
    }
    return concatenated([...parts, chunk('IEND', [])]);
  } finally {
    image.dispose();
  }
}
