import { toBase64 } from '@exodus/bytes/base64.js';
import type { Job } from '../core/job';
import { POINTS_PER_INCH } from '../core/units';
import { walk, type ImageItem, type Page, type PathItem, type TextItem } from '../page/model';
import { encodeImage, type Painter } from './painter';
import { svgNumber, svgPath } from './svgPath';

const escaped = (text: string) => text.replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);

function pathElement({ path, fill, stroke }: PathItem, x: number, y: number): string {
  const ends = stroke?.round ? ' stroke-linecap="round" stroke-linejoin="round"' : '';
  const pen = stroke ? ` stroke="${stroke.color}" stroke-width="${svgNumber(stroke.width)}"${ends}` : '';
  const move = `translate(${svgNumber(x)} ${svgNumber(y)})`;
  return `<path transform="${move}" d="${svgPath(path)}" fill="${fill ?? 'none'}"${pen}/>`;
}

function* imageElement(item: ImageItem, x: number, y: number, painter?: Painter): Job<string> {
  const file = yield* encodeImage(item, painter);
  const data = `data:image/${item.kind === 'picture' ? 'jpeg' : 'png'};base64,${toBase64(file)}`;
  const [left, top, width, height] = [x, y, item.width, item.height].map(svgNumber);
  return `<image x="${left}" y="${top}" width="${width}" height="${height}" preserveAspectRatio="none" xlink:href="${data}"/>`;
}

/** Text is drawn as outlines, so that the page looks the same where our fonts are not installed. */
export function* pageToSvg(page: Page, painter?: Painter): Job<string> {
  const outlines = new Map<string, string>();
  const elements: string[] = [];

  function textElement(
    { face, size, color, glyphs, offsets, ...at }: TextItem,
    x: number,
    y: number,
  ): string {
    const em = face.font.unitsPerEm;
    const uses = glyphs.map(({ id }, index) => {
      const name = `${face.name}-${id}`;
      if (!outlines.has(name)) outlines.set(name, face.font.getGlyph(id).path.toSVG());
      return `<use xlink:href="#${name}" x="${Math.round(offsets[index] * em)}"/>`;
    });
    const scale = Math.round((size / em) * 1e7) / 1e7;
    const matrix = `matrix(${scale} 0 0 ${-scale} ${svgNumber(x + at.x)} ${svgNumber(y + at.y)})`;
    const label = escaped(glyphs.map(({ text }) => text).join(''));
    return `<g role="img" aria-label="${label}" fill="${color}" transform="${matrix}">${uses.join('')}</g>`;
  }

  const placed: [PathItem | TextItem | ImageItem, number, number][] = [];
  walk(page.draw(), (...each) => placed.push(each));
  for (const [item, x, y] of placed) {
    if (item.kind === 'text') elements.push(textElement(item, x, y));
    else
      elements.push(
        item.kind === 'path' ? pathElement(item, x, y) : yield* imageElement(item, x, y, painter),
      );
  }
  const [width, height] = [page.width, page.height].map(svgNumber);
  const [inchesWide, inchesHigh] = [width, height].map((points) => svgNumber(points / POINTS_PER_INCH));
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${inchesWide}in" height="${inchesHigh}in" viewBox="0 0 ${width} ${height}">`,
    `<defs>${Array.from(outlines, ([name, path]) => `<path id="${name}" d="${path}"/>`).join('')}</defs>`,
    `<rect width="${width}" height="${height}" fill="#ffffff"/>`,
    ...elements,
    '</svg>\n',
  ].join('\n');
}
