// What the tools that start from a photo have in common.
import { boolean, number, object, string } from 'yup';
import type { Printout } from '../page/block';
import {
  fitted,
  framedSize,
  ROTATIONS,
  UNFRAMED,
  WHOLE,
  type FramedPhoto,
  type Framing,
} from '../page/framing';
import { heading } from '../page/heading';
import { group, type Item, type Size } from '../page/model';
import type { Style } from '../page/style';
import { tidyText } from '../words/entries';
import { among, option, SWITCH, type Option } from './options';
import type { BasePayload, Kind, Tool } from './tool';
import { BASE_DEFAULTS, BASE_FIELDS, rule, titleRule } from './validation';

export interface PicturePayload extends BasePayload, Framing {
  /** In the library, a path. In a project file, the photo itself as a data: URI. */
  sourceUri: string | null;
  sourceSize: Size;
}

export interface PictureTool<Payload extends PicturePayload = PicturePayload> extends Tool<Payload> {
  /** The settings that mark places on one photo, as they are for a new one. */
  placedOnPhoto: Partial<Payload>;
}

export const isPictureTool = (tool: Kind): tool is PictureTool => 'placedOnPhoto' in tool;

export const PICTURE_DEFAULTS: PicturePayload = {
  ...BASE_DEFAULTS,
  sourceUri: null,
  sourceSize: { width: 4, height: 3 },
  ...UNFRAMED,
};

export const between = (least: number, most: number) => number().min(least).max(most).required();

const ROUNDING = 1e-6;
const SMALLEST_SHARE = 0.001;

export const pictureSchema = object({
  ...BASE_FIELDS,
  sourceUri: string().nullable().defined(),
  sourceSize: object({ width: between(1, 1e5), height: between(1, 1e5) }).required(),
  crop: object({
    x: between(-ROUNDING, 1),
    y: between(-ROUNDING, 1),
    w: between(SMALLEST_SHARE, 1 + ROUNDING),
    h: between(SMALLEST_SHARE, 1 + ROUNDING),
  })
    .nullable()
    .defined(),
  rotation: number().oneOf(ROTATIONS).required(),
  flipH: boolean().required(),
})
  .test(titleRule)
  .test(
    rule<PicturePayload>(({ sourceUri, crop }) => {
      const { x, y, w, h } = crop ?? WHOLE;
      if (!sourceUri) return [{ path: 'sourceUri', unfinished: true, message: 'Choose a photo' }];
      return Math.max(x + w, y + h) > 1 + ROUNDING
        ? [{ path: 'crop', message: 'The crop must lie inside the photo' }]
        : [];
    }),
  );

export const photoOf = ({
  sourceUri,
  sourceSize,
  crop,
  rotation,
  flipH,
}: PicturePayload): FramedPhoto | null =>
  sourceUri === null ? null : { sourceUri, sourceSize, crop, rotation, flipH };

export const framingOptions = <Payload extends PicturePayload>(): Option<Payload>[] => [
  option('rotate', 'Rotate', among(ROTATIONS), {
    scope: 'rare',
    hint: 'Degrees clockwise',
    get: ({ rotation }) => rotation,
    set: (rotation) => ({ rotation }) as Partial<Payload>,
  }),
  option('flip', 'Mirror left to right', SWITCH, {
    scope: 'rare',
    get: ({ flipH }) => flipH,
    set: (flipH) => ({ flipH }) as Partial<Payload>,
  }),
];

export const photosOf = ({ sourceUri }: PicturePayload): string[] => (sourceUri ? [sourceUri] : []);

/** One page: the picture as large as it goes, in the middle, under its caption. `rim` is kept clear round it. */
export function picturePage(
  payload: PicturePayload,
  style: Style,
  rim: number,
  draw: (plate: Size) => Item[],
): Printout {
  const puzzle = (area: Size) => {
    const caption = heading(
      { eyebrow: '', title: tidyText(payload.title), instructions: '', nameLine: false },
      area,
      style,
    );
    const room = { width: area.width - 2 * rim, height: area.height - caption.height - 2 * rim };
    if (room.height <= 0) return null;
    const plate = fitted(framedSize(payload), room);
    const top = (room.height - plate.height) / 2;
    const picture = () => ({
      ...group((area.width - plate.width) / 2, top + caption.height + rim, draw(plate)),
      plate,
    });
    return [{ ...area, draw: () => [group(0, top, caption.draw()), picture()] }];
  };
  return {
    sheets: [{ title: '', label: '', note: '', instructions: '', puzzle, answer: null }],
    puzzlesPerPage: 1,
    answersPerPage: 1,
    remedy: 'shorten the caption',
  };
}
