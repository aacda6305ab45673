import type { SkImage } from '@shopify/react-native-skia';
import CRC32 from 'crc-32';
import { strToU8, Zlib } from 'fflate';
import { concatenated } from '../core/sink';
import { pixelsIn, sizeOf } from './skia';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** The signature and the IHDR chunk, which always come first. */
const HEADER_LENGTH = 33;
const INCHES_PER_METER = 1 / 0.0254;
const GRAY = { channels: 1, format: [8, 0, 0, 0, 0] };
const COLOR = { channels: 3, format: [8, 2, 0, 0, 0] };
const LESS_THE_LEFT_PIXEL = 1;
const ROWS_AT_ONCE = 128;

const bytesOf = (word: number) => [word >>> 24, word >>> 16, word >>> 8, word];

function chunk(type: string, data: ArrayLike<number>): Uint8Array {
  const bytes = new Uint8Array(data.length + 12);
  bytes.set([...bytesOf(data.length), ...strToU8(type)]);
  bytes.set(data, 8);
  bytes.set(bytesOf(CRC32.buf(bytes.subarray(4, -4))), data.length + 8);
  return bytes;
}

/** Without it, a page prints at the wrong size. */
export function withResolution(png: Uint8Array, dpi: number): Uint8Array {
  const perMeter = bytesOf(Math.round(dpi * INCHES_PER_METER));
  const resolution = chunk('pHYs', [...perMeter, ...perMeter, 1]);
  return concatenated([png.subarray(0, HEADER_LENGTH), resolution, png.subarray(HEADER_LENGTH)]);
}

function isGray(rgba: Uint8Array): boolean {
  for (let at = 0; at < rgba.length; at += 4)
    if (rgba[at] !== rgba[at + 1] || rgba[at] !== rgba[at + 2]) return false;
  return true;
}

function scanlines(rgba: Uint8Array, width: number, channels: number): Uint8Array {
  const [height, stride] = [rgba.length / 4 / width, 1 + channels * width];
  const lines = new Uint8Array(height * stride);
  for (let row = 0; row < height; row++) {
    lines[row * stride] = LESS_THE_LEFT_PIXEL;
    for (let channel = 0; channel < channels; channel++) {
      const end = 4 * (row + 1) * width;
      let [to, left] = [row * stride + 1 + channel, 0];
      for (let from = 4 * row * width + channel; from < end; from += 4, to += channels) {
        lines[to] = rgba[from] - left;
        left = rgba[from];
      }
    }
  }
  return lines;
}

/** An opaque image. One without color is stored as gray, which is a third of the work and prints in black ink alone. */
export function encodePng(image: SkImage): Uint8Array {
  const { width, height } = sizeOf(image);
  const tops = Array.from({ length: Math.ceil(height / ROWS_AT_ONCE) }, (_, at) => at * ROWS_AT_ONCE);
  const bandAt = (top: number) => pixelsIn(image, top, Math.min(ROWS_AT_ONCE, height - top));
  const { channels, format } = tops.every((top) => isGray(bandAt(top))) ? GRAY : COLOR;
  const parts = [SIGNATURE, chunk('IHDR', [...bytesOf(width), ...bytesOf(height), ...format])];
  const zlib = new Zlib({ level: 2 }, (data) => void parts.push(chunk('IDAT', data)));
  for (const top of tops) zlib.push(scanlines(bandAt(top), width, channels), top === tops.at(-1));
  return concatenated([...parts, chunk('IEND', [])]);
}
