import type { Printout } from '../../page/block';
import type { Item, Size } from '../../page/model';
import { SMALLEST_TYPE, type Style } from '../../page/style';
import { drawText, measure, wrapEvenly } from '../../page/text';
import { tidyText } from '../../words/entries';
import { photoOf, picturePage } from '../pictureTool';
import type { PhotoPayload, PhotoText } from './settings';
import { toneOf } from './tone';

// In ems.
const LEADING = 1.35;
const BASELINE = 1.02;
const EDGE = 0.15;

/** A text wraps, shrinks and shifts as it must to stay on the picture. */
function drawOnPhoto(
  { text, x, y, size, color, font }: PhotoText,
  { width, height }: Size,
  style: Style,
): Item[] {
  const words = tidyText(text);
  const type = {
    face: style.fonts(font, 'bold'),
    color,
    size: Math.max(SMALLEST_TYPE, (size / 100) * Math.min(width, height)),
  };
  const room = () => width - 2 * EDGE * type.size;
  const overflows = () =>
    wrapEvenly(words, type, room()).length * LEADING * type.size > height ||
    words.split(' ').some((word) => measure(word, type) > room());
  while (type.size > SMALLEST_TYPE && overflows()) type.size = Math.max(SMALLEST_TYPE, type.size * 0.93);
  const lines = wrapEvenly(words, type, room());
  const halfWidth = Math.max(...lines.map((line) => measure(line, type))) / 2 + EDGE * type.size;
  const tall = lines.length * LEADING * type.size;
  const middle = Math.max(halfWidth, Math.min(width - halfWidth, x * width));
  const top = Math.max(0, Math.min(height - tall, y * height - tall / 2));
  return lines.flatMap((line, at) =>
    drawText(line, type, middle, top + (at * LEADING + BASELINE) * type.size, 'center'),
  );
}

export function layoutPhoto(payload: PhotoPayload, style: Style): Printout {
  const photo = photoOf(payload);
  return picturePage(payload, style, 0, (plate) =>
    photo
      ? [
          { kind: 'picture', ...plate, photo, tone: toneOf(payload), sharpen: payload.sharpen },
          ...payload.texts.flatMap((text) => drawOnPhoto(text, plate, style)),
        ]
      : [],
  );
}
