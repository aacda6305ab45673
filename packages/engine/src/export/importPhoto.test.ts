import { expect, test } from 'vitest';
import { rasterOf } from '../lineart/testing/shapes';
import { importPhoto } from './importPhoto';
import { JPEG, openImage, PNG } from './skia';
import { graphics, pngOf } from './testing/skia';

const WEBP = 6;
const SECRET = 'GPS 51.5007 N';
const bring = (bytes) => importPhoto(bytes, async () => graphics);
const encoded = (raster, format) => Buffer.from(openImage(graphics, pngOf(raster)).encodeToBytes(format, 95));
/** Four grays in the corners, which read 0, 1, 2, 3 from the top left. */
const CORNERS = rasterOf(64, 32, (x, y) => 80 * ((x < 0.5 ? 0 : 1) + (y < 0.25 ? 0 : 2)));

function cornersOf({ bytes, size: { width, height } }) {
  const pixels = openImage(graphics, bytes).readPixels();
  return [0.25, 0.75]
    .flatMap((y) => [0.25, 0.75].map((x) => Math.round(pixels[4 * (y * height * width + x * width)] / 80)))
    .join('');
}

function withExif(jpeg, orientation, more = Buffer.from(SECRET)) {
  const tiff = Buffer.from(
    `4d4d002a00000008000101120003000000010${orientation.toString(16).padStart(3, '0')}000000000000`,
    'hex',
  );
  const body = Buffer.concat([Buffer.from('Exif\0\0'), tiff, more]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, body.length + 2]),
    body,
    jpeg.subarray(2),
  ]);
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'EXIF orientation %i is applied as Skia’s own decoder does, and no EXIF is kept',
  async (orientation) => {
    const file = withExif(encoded(CORNERS, JPEG), orientation);
    const bySkia = openImage(graphics, file);
    const kept = await bring(file);
    expect(kept.size).toEqual(orientation > 4 ? { width: 32, height: 64 } : { width: 64, height: 32 });
    expect(cornersOf(kept)).toBe(cornersOf({ bytes: bySkia.encodeToBytes(), size: kept.size }));
    expect(Buffer.from(kept.bytes).toString('latin1')).not.toMatch(/Exif|GPS/);
  },
);

test.each([PNG, JPEG, WEBP])('a picture in format %i opens, and is refused when cut off', async (format) => {
  const file = encoded(CORNERS, format);
  expect(cornersOf(await bring(file))).toBe('0123');
  for (const share of [0.6, 0.95])
    await expect(bring(file.subarray(0, file.length * share))).rejects.toThrow('cut off');
});

test('a thumbnail’s end does not hide a cut, and a video after the picture does no harm', async () => {
  const jpeg = withExif(encoded(CORNERS, JPEG), 1, Buffer.from([0xff, 0xd8, 0xff, 0xda, 0xff, 0xd9]));
  await expect(bring(jpeg.subarray(0, -20))).rejects.toThrow('cut off');
  expect(cornersOf(await bring(Buffer.concat([jpeg, Buffer.from('ftypmp42')])))).toBe('0123');
});

test('what is transparent becomes white', async () => {
  const kept = await bring(pngOf(rasterOf(8, 8, (x) => [0, 0, 0, x < 0.5 ? 0 : 255])));
  const pixels = openImage(graphics, kept.bytes).readPixels();
  expect([...pixels.subarray(0, 4), ...pixels.subarray(-4)]).toEqual([255, 255, 255, 255, 0, 0, 0, 255]);
});

test('on a phone, whose Skia leaves colors as they are, a Display P3 photo is converted', async () => {
  const jpeg = encoded(
    rasterOf(8, 8, () => [200, 70, 60, 255]),
    JPEG,
  );
  // Only the red of a profile, so that CanvasKit cannot use it either.
  const profile = Buffer.from('\xff\xe2\0\x0eXYZ \0\0\0\0\0\0\x83\xdf', 'latin1');
  for (const [file, color] of [
    [jpeg, [200, 70, 60]],
    [Buffer.concat([jpeg.subarray(0, 2), profile, jpeg.subarray(2)]), [217, 56, 51]],
  ]) {
    const { bytes } = await importPhoto(file, () => ({ ...graphics, isNative: true }));
    const pixels = openImage(graphics, bytes).readPixels();
    expect(Math.max(...color.map((part, at) => Math.abs(part - pixels[at])))).toBeLessThan(4);
  }
});

test('a large picture is scaled down to 4,200 pixels', async () => {
  expect((await bring(pngOf(rasterOf(8400, 20, () => 0)))).size).toEqual({ width: 4200, height: 10 });
});

function box(name, ...parts) {
  const body = Buffer.concat([Buffer.from(name), ...parts.map((part) => Buffer.from(part))]);
  return Buffer.concat([Buffer.from([0, 0, 0, body.length + 4]), body]);
}
const HEIC = Buffer.concat([
  box('ftyp', 'heic', [0, 0, 0, 0], 'mif1heic'),
  box('meta', [0, 0, 0, 0], box('iprp', box('ipco', box('ispe', [0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 1, 0])))),
]);
const HUGE = pngOf(CORNERS).fill(1, 17, 18).fill(1, 21, 22);

test.each([
  ['HEIC pictures cannot be opened here', HEIC],
  ['over 120 million', HUGE],
  ['not a picture', Buffer.from('Dear Sam,')],
  ['not a picture', Buffer.alloc(0)],
])('a file is refused before Skia is loaded with “%s”', async (message, file) => {
  await expect(importPhoto(file, () => expect.unreachable())).rejects.toThrow(message);
});
