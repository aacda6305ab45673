import { remembered } from '../core/remembered';
import type { Face, Glyph } from './fonts';
import { inTurn, mapPoints } from './framing';
import type { Path, PathItem, TracedText } from './model';

const VERBS: Record<string, string> = { moveTo: 'M', lineTo: 'L', closePath: 'Z' };

/** In the font's units, with y upward. */
const outlineOf = remembered(({ id }: Glyph, face: Face): Path => {
  const path: Path = { verbs: '', points: [] };
  for (const { command, args } of face.font.getGlyph(id).path.commands) {
    path.verbs += VERBS[command] ?? 'C';
    if (command !== 'quadraticCurveTo') {
      path.points.push(...args);
      continue;
    }
    const [handleX, handleY, x, y] = args;
    const [fromX, fromY] = path.points.slice(-2);
    const toward = (end: number, handle: number) => (end + 2 * handle) / 3;
    path.points.push(
      toward(fromX, handleX),
      toward(fromY, handleY),
      toward(x, handleX),
      toward(y, handleY),
      x,
      y,
    );
  }
  return path;
});

export function outlinesOf({ text, placing }: TracedText): PathItem {
  const { face, size, color, x, y, glyphs, offsets } = text;
  const scale = size / face.font.unitsPerEm;
  const path: Path = { verbs: '', points: [] };
  glyphs.forEach((glyph, at) => {
    const { verbs, points } = outlineOf(glyph, face);
    path.verbs += verbs;
    path.points.push(...mapPoints(inTurn([scale, 0, 0, -scale, x + offsets[at] * size, y], placing), points));
  });
  return { kind: 'path', path, fill: color };
}
