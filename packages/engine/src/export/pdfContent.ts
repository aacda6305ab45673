// A page's items as one PDF content stream. pdfkit's own drawing calls take eight times as long.
import type { Face, Glyph } from '../page/fonts';
import {
  BLACK,
  COORDINATES_OF_VERB,
  walk,
  type Color,
  type ImageItem,
  type Item,
  type PathItem,
  type TextItem,
} from '../page/model';

export interface PdfFont {
  name: string;
  /** The glyph's code in the embedded subset, as a PDF string. */
  code: (glyph: Glyph) => string;
}

const OPERATOR_OF_VERB: Record<string, string> = { M: 'm ', L: 'l ', C: 'c ', Z: 'h ' };

const rounded = (value: number) => Math.round(value * 100) / 100;

/** Grays are written as grays, so that a press prints them in black ink alone. */
function colorOperator(color: Color, gray: string, rgb: string): string {
  const [red, green, blue] = [1, 3, 5].map(
    (at) => Math.round(parseInt(color.slice(at, at + 2), 16) / 0.255) / 1000,
  );
  return red === green && green === blue ? `${red} ${gray} ` : `${red} ${green} ${blue} ${rgb} `;
}

function glyphArray({ glyphs, offsets }: TextItem, font: PdfFont): string {
  let array = '';
  // In thousandths of an em. Each move is rounded from the true position, so errors do not add up.
  let pen = 0;
  for (let at = 0; at < glyphs.length; at++) {
    const glyph = glyphs[at];
    const back = Math.round(pen - offsets[at] * 1000);
    array += back === 0 ? font.code(glyph) : back + font.code(glyph);
    pen += glyph.advance * 1000 - back;
  }
  return array;
}

/** For a page whose y axis already points down, as pdfkit's does. */
export function pdfContent(
  items: readonly Item[],
  fontOf: (face: Face) => PdfFont,
  nameOf: (image: ImageItem) => string,
): string {
  const out: string[] = [];
  const state = { fill: '', strokeColor: '', strokeStyle: '', font: '' };

  function setFill(color: Color) {
    if (state.fill !== color) out.push(colorOperator((state.fill = color), 'g', 'rg'));
  }

  function addText(item: TextItem, x: number, y: number) {
    const font = fontOf(item.face);
    const choice = `/${font.name} ${rounded(item.size)} Tf `;
    setFill(item.color);
    if (state.font !== choice) out.push((state.font = choice));
    out.push(
      `BT 1 0 0 -1 ${rounded(x + item.x)} ${rounded(y + item.y)} Tm[${glyphArray(item, font)}]TJ ET\n`,
    );
  }

  function addPath({ path: { verbs, points }, fill, stroke }: PathItem, x: number, y: number) {
    if (fill) setFill(fill);
    if (stroke) {
      const style = `${rounded(stroke.width)} w ${stroke.round ? '1 J 1 j' : '0 J 0 j'} `;
      if (state.strokeStyle !== style) out.push((state.strokeStyle = style));
      if (state.strokeColor !== stroke.color)
        out.push(colorOperator((state.strokeColor = stroke.color), 'G', 'RG'));
    }
    let outline = '';
    for (let verb = 0, at = 0; verb < verbs.length; verb++) {
      for (const end = at + COORDINATES_OF_VERB[verbs[verb]]; at < end; at += 2) {
        outline += `${rounded(x + points[at])} ${rounded(y + points[at + 1])} `;
      }
      outline += OPERATOR_OF_VERB[verbs[verb]];
    }
    out.push(outline, fill ? (stroke ? 'B\n' : 'f\n') : 'S\n');
  }

  function addImage(item: ImageItem, x: number, y: number) {
    // A bitmap is a stencil, through which the fill color is painted.
    if (item.kind === 'bitmap') setFill(BLACK);
    const place = [item.width, 0, 0, -item.height, x, y + item.height].map(rounded).join(' ');
    out.push(`q ${place} cm /${nameOf(item)} Do Q\n`);
  }

  walk(items, (item, x, y) => {
    if (item.kind === 'text') addText(item, x, y);
    else if (item.kind === 'path') addPath(item, x, y);
    else addImage(item, x, y);
  });
  return out.join('');
}
