// The photo of a command, and the flags that go with one.
import { parse } from 'node:path';
import { importPhoto } from '@puzzle-book/engine/export/importPhoto';
import type { Rect } from '@puzzle-book/engine/page/framing';
import type { PicturePayload, PictureTool } from '@puzzle-book/engine/tools/pictureTool';
import { InvalidArgumentError, type Command } from 'commander';
import { concerning, readInput } from './disk';
import { numberFrom, pageCommand, withToolFlags, type PrintFlags } from './flags';
import { loadGraphics } from './painter';

export interface PhotoFlags extends PrintFlags {
  crop?: Rect;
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

export const photoCommand = <Payload extends PicturePayload>(tool: PictureTool<Payload>): Command =>
  withToolFlags(pageCommand(tool.keyword), tool)
    .argument('<photo>', 'a JPEG, PNG or WebP file')
    .option('--crop <left,top,width,height>', 'in percent of the upright photo', cropFrom);

export async function readPhoto(path: string) {
  const { bytes, extension, size } = await importPhoto(readInput(path), loadGraphics);
  const sourceUri = `data:image/${extension === 'jpg' ? 'jpeg' : 'png'};base64,${Buffer.from(bytes).toString('base64')}`;
  return { sourceUri, sourceSize: size };
}

export async function loadPhoto(path: string, { crop }: PhotoFlags) {
  const source = await concerning(path, () => readPhoto(path));
  return { settings: { ...source, crop: crop ?? null }, stem: parse(path).name };
}
