import { wait } from '../../core/job';
import { PRINT_DPI } from '../../core/units';
import { framedSize, inWholePixels, UNFRAMED } from '../../page/framing';
import { dpiOf, picturesOn } from '../../page/pictures';
import { among, capitalized, option, ranging } from '../options';
import { framingOptions, photosOf, type PictureTool } from '../pictureTool';
import { layoutPhoto } from './layout';
import { DEFAULTS, FILTERS, RANGES, schema, type PhotoPayload } from './settings';

const HEADING = { en: 'Pictures', es: 'Imágenes', fr: 'Images', de: 'Bilder' };

/** Its edits are settings, laid over the source each time that it is drawn, so there is nothing to generate. */
export const photoTool: PictureTool<PhotoPayload> = {
  id: 'photo',
  name: 'Photo Editor',
  keyword: 'photo',
  options: [
    ...Object.entries(RANGES).map(([key, range]) =>
      option<PhotoPayload>(key, capitalized(key), ranging(range), { scope: 'rare' }),
    ),
    option('filter', 'Filter', among(FILTERS)),
    ...framingOptions<PhotoPayload>(),
  ],
  inBooks: { heading: ({ language }) => HEADING[language], howToPlay: () => '' },
  defaults: DEFAULTS,
  example: {},
  blank: {},
  schema,
  recipe: () => null,
  photos: photosOf,
  placedOnPhoto: UNFRAMED,
  isGenerated: ({ sourceUri }) => sourceUri !== null,
  generate: wait,
  verify: () => [],
  report(payload) {
    const { width, height } = inWholePixels(framedSize(payload));
    return { summary: `${width}×${height} pixels`, warnings: [] };
  },
  printWarnings: (pages) =>
    pages
      .flatMap(picturesOn)
      .map((picture) => Math.round(dpiOf(picture)))
      .filter((dpi) => dpi < PRINT_DPI)
      .map(
        (dpi) =>
          `This photo prints at ${dpi} dpi. Under ${PRINT_DPI} it may look soft: crop less, or use a smaller page`,
      ),
  layout: layoutPhoto,
};
