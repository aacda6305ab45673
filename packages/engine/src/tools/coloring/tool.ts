import { UserError } from '../../core/errors';
import { wait } from '../../core/job';
import { remembered } from '../../core/remembered';
import { DETAILS } from '../../lineart/art';
import { unpack } from '../../lineart/bitmap';
import { CLASSIC_LONGEST_SIDE, classicArt } from '../../lineart/classic';
import { CLEAN_PIXELS, cleanArt } from '../../lineart/clean';
import { DRAWING_PIXELS, drawingArt } from '../../lineart/drawing';
import { framedSize, inWholePixels, scaledBy, UNFRAMED } from '../../page/framing';
import type { Size } from '../../page/model';
import { among, option, ranging, SWITCH } from '../options';
import { framingOptions, photoOf, photosOf, type PictureTool } from '../pictureTool';
import { IN_BOOKS } from './inBooks';
import { layoutColoring } from './layout';
import {
  BLANK,
  DEFAULTS,
  LINE_WIDTH,
  schema,
  STYLE_IDS,
  STYLES,
  THRESHOLD,
  type ColoringPayload,
  type StyleId,
} from './settings';

const toArea =
  (pixels: number) =>
  ({ width, height }: Size) =>
    Math.sqrt(pixels / (width * height));

/** Each style's conversion, and the scale at which it looks at a photo of some size. */
const CONVERTERS = {
  clean: { convert: cleanArt, scaleFor: toArea(CLEAN_PIXELS) },
  classic: {
    convert: classicArt,
    scaleFor: ({ width, height }: Size) => Math.min(1, CLASSIC_LONGEST_SIDE / Math.max(width, height)),
  },
  drawing: { convert: drawingArt, scaleFor: toArea(DRAWING_PIXELS) },
};
const LEAST_SIDE = 8;
const NO_LINES = 'No lines were found. Lower the threshold, raise the detail, or try another photo';

/** Throws on a bitmap that cannot be unpacked. */
const hasInk = remembered((art: NonNullable<ColoringPayload['art']>): boolean =>
  'packed' in art ? unpack(art).bits.some(Boolean) : art.strokes.length + art.solids.length > 0,
);

export const coloringTool: PictureTool<ColoringPayload> = {
  id: 'coloring',
  name: 'Coloring Page',
  keyword: 'coloring',
  options: [
    option('style', 'Style', among(STYLE_IDS), {
      set: (style: StyleId) => ({ style, threshold: STYLES[style].threshold }),
    }),
    option('detail', 'Detail', among(DETAILS)),
    option('lineWidth', 'Line thickness', ranging(LINE_WIDTH), { hint: '0.75 pt each' }),
    option('threshold', 'Threshold', ranging(THRESHOLD), { scope: 'rare', hint: 'Higher keeps fewer lines' }),
    option('removeFill', 'Remove background fill', SWITCH, { scope: 'rare' }),
    option('frame', 'Frame', SWITCH),
    ...framingOptions<ColoringPayload>(),
  ],
  inBooks: IN_BOOKS,
  defaults: DEFAULTS,
  example: {},
  blank: BLANK,
  schema,
  recipe: (payload) => [photoOf(payload), payload.style, payload.detail, payload.threshold],
  photos: (payload, printed) => (printed && payload.art && payload.removeFill ? [] : photosOf(payload)),
  placedOnPhoto: { ...UNFRAMED, touches: [], loop: null },
  isGenerated: ({ art }) => art !== null,
  *generate(payload, lens) {
    const photo = photoOf(payload);
    if (!photo || !lens) throw new Error('There is no photo to convert.');
    const { convert, scaleFor } = CONVERTERS[payload.style];
    const whole = framedSize(photo);
    const size = inWholePixels(scaledBy(whole, scaleFor(whole)), LEAST_SIDE);
    yield 0;
    const art = yield* convert(
      { ...size, rgba: yield* wait(lens.pixelsOf(photo, size)) },
      payload.detail,
      payload.threshold,
    );
    if (!hasInk(art)) throw new UserError(NO_LINES);
    return { ...payload, art };
  },
  verify({ art }) {
    try {
      return art && hasInk(art) ? [] : ['It has no lines.'];
    } catch {
      return ['Its lines are damaged.'];
    }
  },
  report: ({ style, detail }) => ({ summary: `${STYLES[style].name}, ${detail} detail`, warnings: [] }),
  layout: layoutColoring,
};
