import { UserError } from '../core/errors';
import { inWholePixels, scaledBy } from '../page/framing';
import type { Size } from '../page/model';
import { checkPhotoFile, DAMAGED_PHOTO } from './photoFile';
import { JPEG, lend, openImage, PNG, resized, sizeOf, type SkiaApi } from './skia';

export interface KeptPhoto {
  bytes: Uint8Array;
  extension: 'jpg' | 'png';
  size: Size;
}

/** An A4 page at 300 dpi is 3,508 pixels long, and this leaves a fifth more to crop. */
export const LONGEST_KEPT_SIDE = 4200;
/** Up to this size a PNG, which may be a drawing with hard edges, stays one. */
const LARGEST_KEPT_PNG = 4e6;
const QUALITY = 93;

/**
 * The copy of a photo that a project keeps: upright, flattened on white, scaled down, and encoded anew, so
 * that it has none of the camera's data. CanvasKit never gives memory back, so `loadSkia` should make an
 * instance for this alone.
 */
export async function importPhoto(bytes: Uint8Array, loadSkia: () => Promise<SkiaApi>): Promise<KeptPhoto> {
  const type = checkPhotoFile(bytes);
  const skia = await loadSkia();
  const original = openImage(skia, bytes);
  if (!original || original.width() === 0) throw new UserError(DAMAGED_PHOTO);
  const whole = sizeOf(original);
  const size = inWholePixels(
    scaledBy(whole, Math.min(1, LONGEST_KEPT_SIDE / Math.max(whole.width, whole.height))),
  );
  const extension = type === 'png' && size.width * size.height <= LARGEST_KEPT_PNG ? 'png' : 'jpg';
  const copy = lend(original, () => resized(skia, original, size, '#ffffff'));
  return {
    bytes: lend(copy, () => copy.encodeToBytes(extension === 'png' ? PNG : JPEG, QUALITY)),
    extension,
    size,
  };
}
