// The photo of a command, and the flags that go with one.
import { parse } from 'node:path';
import { importPhoto } from '@puzzle-book/engine/export/importPhoto';
import { ROTATIONS, type Framing, type Rect } from '@puzzle-book/engine/page/framing';
import type { PicturePayload } from '@puzzle-book/engine/tools/pictureTool';
import { InvalidArgumentError, type Command } from 'commander';
import { concerning, readInput } from './disk';
import { choice, given, numberFrom, pageCommand, type PrintFlags } from './flags';
import { loadSkia } from './painter';

export interface PhotoFlags extends PrintFlags {
  crop?: Rect;
  rotate?: Framing['rotation'];
  flip?: boolean;
}

/** Reads numbers from 0 to 100 between commas, as fractions. */
export const percentages =
  (count: number) =>
  (typed: string): number[] => {
    const parts = typed.split(',');
    if (parts.length !== count)
      throw new InvalidArgumentError(`Give ${count} percentages, with commas between.`);
    return parts.map((part) => numberFrom(0, 100, 'number')(part.trim().replace(/%$/, '')) / 100);
  };

function cropFrom(typed: string): Rect {
  const [x, y, w, h] = percentages(4)(typed);
  if (Math.min(w, h) < 0.01) throw new InvalidArgumentError('The width and height must be 1 or more.');
  return { x, y, w, h };
}

export const photoCommand = (name: string): Command =>
  pageCommand(name)
    .argument('<photo>', 'a JPEG, PNG or WebP file')
    .option('--crop <left,top,width,height>', 'in percent of the upright photo', cropFrom)
    .addOption(choice('--rotate <degrees>', 'clockwise', ROTATIONS))
    .option('--flip', 'mirror it left to right');

export async function loadPhoto(path: string, { crop, rotate, flip }: PhotoFlags) {
  const { bytes, extension, size } = await concerning(path, () => importPhoto(readInput(path), loadSkia));
  const sourceUri = `data:image/${extension === 'jpg' ? 'jpeg' : 'png'};base64,${Buffer.from(bytes).toString('base64')}`;
  const settings = given<Partial<PicturePayload>>({
    sourceUri,
    sourceSize: size,
    crop,
    rotation: rotate,
    flipH: flip,
  });
  return { settings, stem: parse(path).name };
}
