import { toGray } from '../../lineart/color';
import { LUMA, toneMatrix } from '../../page/tone';
import { photoOf, type PicturePayload } from '../pictureTool';
import type { Lens } from '../tool';
import type { Adjustments } from './settings';

/** What brightness 100 adds, of the range from black to white. */
const MOST_LIFT = 0.4;
const SEPIA = [1.14, 0.97, 0.74];

/** `null` leaves the colors alone. */
export function toneOf({ brightness, contrast, saturation, filter }: Adjustments): number[] | null {
  if (!brightness && !contrast && !saturation && filter === 'none') return null;
  const gain = 2 ** (contrast / 100);
  const lift = (1 - gain) / 2 + (MOST_LIFT * brightness) / 100;
  const color = filter === 'none' ? 1 + saturation / 100 : 0;
  return toneMatrix((channel) => {
    const tint = filter === 'sepia' ? SEPIA[channel] : 1;
    const mix = LUMA.map((share, from) => (1 - color) * share + (from === channel ? color : 0));
    return { mix: mix.map((share) => share * gain * tint), lift: lift * tint };
  });
}

const SAMPLE = { width: 128, height: 128 };
const ENHANCED = { range: 0.96, mostContrast: 70, saturation: 15, sharpen: 20 };
/** How far the middle tone is moved toward mid gray. */
const CENTERING = 0.35;

/** Slider values that spread a photo's tones from near black to near white. */
export async function enhancement(payload: PicturePayload, lens: Lens): Promise<Partial<Adjustments>> {
  const photo = photoOf(payload);
  if (!photo) return {};
  const sample = { ...SAMPLE, rgba: await lens.pixelsOf(photo, SAMPLE) };
  const grays = toGray(sample, new Uint8ClampedArray(SAMPLE.width * SAMPLE.height)).sort();
  const [dark, middle, light] = [0.005, 0.5, 0.995].map(
    (share) => grays[Math.floor(share * grays.length)] / 255,
  );
  const contrast = Math.round(
    Math.max(0, Math.min(ENHANCED.mostContrast, 100 * Math.log2(ENHANCED.range / (light - dark)))),
  );
  const stretched = (gray: number) => 0.5 + (gray - 0.5) * 2 ** (contrast / 100);
  const wanted = 0.5 - stretched((1 - CENTERING) * ((dark + light) / 2) + CENTERING * middle);
  // Never so far that highlights burn out or shadows block up.
  const lift = Math.max(Math.min(0, -stretched(dark)), Math.min(wanted, Math.max(0, 1 - stretched(light))));
  const brightness = Math.round((100 * lift) / MOST_LIFT);
  const { saturation, sharpen } = ENHANCED;
  return { contrast, brightness: Math.max(-100, Math.min(100, brightness)), saturation, sharpen };
}
