// Whether a file is a photo that we can open, told without decoding it.
import { strFromU8 } from 'fflate';
import { imageSize } from 'image-size';
import { UserError } from '../core/errors';

const MOST_MEGAPIXELS = 120;

const DECODED = ['jpg', 'png', 'webp', 'gif', 'bmp'];
const NAMES: Record<string, string> = {
  heif: 'HEIC',
  mif1: 'HEIC',
  msf1: 'HEIC',
  heix: 'HEIC',
  hevc: 'HEIC',
  hevx: 'HEIC',
};
const JPEG = { marker: 0xff, scan: 0xda, end: 0xd9, exif: 0xe1, profile: 0xe2, comment: 0xfe };
const PNG_END = 0x49454e44;

/** Where each segment before the picture starts, and last where the picture does. */
function jpegSegments(bytes: Uint8Array): number[] {
  const starts: number[] = [];
  for (let at = 2; at + 3 < bytes.length;) {
    const isSegment = bytes[at] === JPEG.marker && bytes[at + 1] !== JPEG.marker;
    if (isSegment) starts.push(at);
    if (isSegment && bytes[at + 1] === JPEG.scan) break;
    at += isSegment ? 2 + bytes[at + 2] * 256 + bytes[at + 3] : 1;
  }
  return starts;
}

/** The end is sought after the segments, since one may hold a thumbnail with an end of its own. */
function jpegEnds(bytes: Uint8Array): boolean {
  let at = jpegSegments(bytes).at(-1) ?? 0;
  if (bytes[at + 1] !== JPEG.scan) return false;
  while ((at = bytes.indexOf(JPEG.marker, at + 1)) >= 0) if (bytes[at + 1] === JPEG.end) return true;
  return false;
}

/** A copy in which a decoder finds no EXIF, and so leaves the pixels as they lie. */
export function withExifHidden(jpeg: Uint8Array): Uint8Array {
  const copy = new Uint8Array(jpeg);
  for (const at of jpegSegments(copy)) if (copy[at + 1] === JPEG.exif) copy[at + 1] = JPEG.comment;
  return copy;
}

/** By the red of its color profile, whose X is 0.515 whatever the maker has named it. */
export const isDisplayP3 = (jpeg: Uint8Array): boolean =>
  jpegSegments(jpeg).some(
    (at, index, starts) =>
      jpeg[at + 1] === JPEG.profile &&
      strFromU8(jpeg.subarray(at, starts[index + 1]), true).includes('XYZ \0\0\0\0\0\0\x83'),
  );

/** Skia draws what there is of a cut-off file, and reports nothing. */
function isWhole(bytes: Uint8Array, type: string): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (type === 'jpg') return jpegEnds(bytes);
  if (type === 'webp') return view.getUint32(4, true) + 8 <= bytes.length;
  if (type === 'bmp') return view.getUint32(2, true) <= bytes.length;
  if (type === 'gif') return bytes[bytes.length - 1] === 0x3b;
  for (let at = 8; at + 8 <= bytes.length; at += 12 + view.getUint32(at))
    if (view.getUint32(at + 4) === PNG_END) return true;
  return false;
}

export const DAMAGED_PHOTO = 'This picture is damaged or cut off. Copy or download it again.';

function headerOf(bytes: Uint8Array) {
  try {
    return imageSize(bytes);
  } catch {
    const isJpeg = bytes[0] === JPEG.marker && bytes[1] === 0xd8;
    throw new UserError(isJpeg ? DAMAGED_PHOTO : 'This file is not a picture. Choose a JPEG, PNG or WebP.');
  }
}

/** Returns the file's type, such as "png", and a JPEG's EXIF orientation, from 1 to 8. */
export function checkPhotoFile(bytes: Uint8Array): { type: string; orientation: number } {
  const { type = '', width, height, orientation = 1 } = headerOf(bytes);
  if (!DECODED.includes(type)) {
    throw new UserError(
      `${NAMES[type] ?? type.toUpperCase()} pictures cannot be opened here. Save it as a JPEG or PNG, and choose that.`,
    );
  }
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    throw new UserError(
      `This picture has ${width}×${height} pixels, which is over ${MOST_MEGAPIXELS} million. Make it smaller first.`,
    );
  }
  if (!isWhole(bytes, type)) throw new UserError(DAMAGED_PHOTO);
  return { type, orientation };
}
