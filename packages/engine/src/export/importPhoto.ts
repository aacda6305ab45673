import type { SkPaint } from '@shopify/react-native-skia';
import { UserError } from '../core/errors';
import type { Soon } from '../core/job';
import { framedSize, inWholePixels, scaledBy, UNFRAMED, type Framing } from '../page/framing';
import type { Size } from '../page/model';
import { checkPhotoFile, DAMAGED_PHOTO, isDisplayP3, withExifHidden } from './photoFile';
import { framedImage, JPEG, lend, openImage, PNG, sizeOf, type Graphics } from './skia';

export interface KeptPhoto {
  bytes: Uint8Array;
  extension: 'jpg' | 'png';
  size: Size;
}

/** An A4 page at 300 dpi is 3,508 pixels long, and this leaves a fifth more to crop. */
const LONGEST_KEPT_SIDE = 4200;
/** Up to this size a PNG, which may be a drawing with hard edges, stays one. */
const LARGEST_KEPT_PNG = 4e6;
const QUALITY = 93;
/** By EXIF orientation. */
const UPRIGHTING: Record<number, Partial<Framing> | undefined> = {
  2: { flipH: true },
  3: { rotation: 180 },
  4: { rotation: 180, flipH: true },
  5: { rotation: 90, flipH: true },
  6: { rotation: 90 },
  7: { rotation: 270, flipH: true },
  8: { rotation: 270 },
};

// prettier-ignore
const P3_TO_SRGB = [
   1.2249, -0.2249, 0,      0, 0,
  -0.0421,  1.0421, 0,      0, 0,
  -0.0196, -0.0786, 1.0983, 0, 0,
   0,       0,      0,      1, 0,
];

function fromDisplayP3({ skia }: Graphics): SkPaint {
  const filters = skia.ColorFilter;
  const inLinearLight = filters.MakeCompose(filters.MakeMatrix(P3_TO_SRGB), filters.MakeSRGBToLinearGamma());
  const paint = skia.Paint();
  paint.setColorFilter(filters.MakeCompose(filters.MakeLinearToSRGBGamma(), inLinearLight));
  return paint;
}

/**
 * The copy of a photo that a project keeps: upright, flattened on white, scaled down, and encoded anew, so
 * that it has none of the camera's data. CanvasKit never gives memory back, so `loadGraphics` should make an
 * instance for this alone.
 */
export async function importPhoto(bytes: Uint8Array, loadGraphics: () => Soon<Graphics>): Promise<KeptPhoto> {
  const { type, orientation } = checkPhotoFile(bytes);
  // Skia would turn the whole photo before it is scaled down, in twice the time and memory.
  const turn = type === 'jpg' ? UPRIGHTING[orientation] : undefined;
  const framing = { ...UNFRAMED, ...turn };
  const graphics = await loadGraphics();
  const original = openImage(graphics, turn ? withExifHidden(bytes) : bytes);
  if (!original || original.width() === 0) throw new UserError(DAMAGED_PHOTO);
  const whole = framedSize({ ...framing, sourceSize: sizeOf(original) });
  const size = inWholePixels(
    scaledBy(whole, Math.min(1, LONGEST_KEPT_SIDE / Math.max(whole.width, whole.height))),
  );
  const extension = type === 'png' && size.width * size.height <= LARGEST_KEPT_PNG ? 'png' : 'jpg';
  // CanvasKit converts colors by itself. A phone's Skia does not, and an iPhone's photos are in Display P3.
  const paint =
    graphics.isNative && type === 'jpg' && isDisplayP3(bytes) ? fromDisplayP3(graphics) : undefined;
  const copy = lend(original, () => framedImage(graphics, original, framing, size, paint));
  return {
    bytes: lend(copy, () => copy.encodeToBytes(extension === 'png' ? PNG : JPEG, QUALITY)),
    extension,
    size,
  };
}
