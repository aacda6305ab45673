import { array, object, string } from 'yup';
import { FAMILY_IDS, type FamilyId } from '../../page/families';
import type { Color } from '../../page/model';
import { between, PICTURE_DEFAULTS, pictureSchema, type PicturePayload } from '../pictureTool';
import { rule, textProblems } from '../validation';

export const FILTERS = ['none', 'grayscale', 'sepia'] as const;
export const RANGES = {
  brightness: { least: -100, most: 100 },
  contrast: { least: -100, most: 100 },
  saturation: { least: -100, most: 100 },
  sharpen: { least: 0, most: 100 },
} as const;
export const TEXT_SIZE = { least: 2, most: 30 } as const;
export const MOST_TEXTS = 20;
const LONGEST_TEXT = 200;

export interface Adjustments extends Record<keyof typeof RANGES, number> {
  filter: (typeof FILTERS)[number];
}

export interface PhotoText {
  text: string;
  /** Its middle, as fractions of the picture as it is shown. */
  x: number;
  y: number;
  /** In hundredths of the picture's shorter side. */
  size: number;
  color: Color;
  font: FamilyId;
}

export interface PhotoPayload extends PicturePayload, Adjustments {
  texts: PhotoText[];
}

export const UNADJUSTED: Adjustments = {
  brightness: 0,
  contrast: 0,
  saturation: 0,
  sharpen: 0,
  filter: 'none',
};

export const NEW_TEXT: PhotoText = { text: '', x: 0.5, y: 0.85, size: 10, color: '#ffffff', font: 'lexend' };

export const DEFAULTS: PhotoPayload = { ...PICTURE_DEFAULTS, ...UNADJUSTED, texts: [] };

export const schema = pictureSchema
  .shape({
    ...Object.fromEntries(
      Object.entries(RANGES).map(([name, { least, most }]) => [name, between(least, most)]),
    ),
    filter: string().oneOf(FILTERS).required(),
    texts: array(
      object({
        text: string().defined(),
        x: between(0, 1),
        y: between(0, 1),
        size: between(TEXT_SIZE.least, TEXT_SIZE.most),
        color: string()
          .matches(/^#[\da-f]{6}$/i)
          .required(),
        font: string().oneOf(FAMILY_IDS).required(),
      }).required(),
    )
      .max(MOST_TEXTS)
      .required(),
  })
  .test(
    rule<PhotoPayload>(({ texts }) =>
      texts.flatMap(({ text }, at) => textProblems(`texts[${at}].text`, text, LONGEST_TEXT)),
    ),
  );
