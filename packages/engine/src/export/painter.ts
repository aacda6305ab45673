import type { SkCanvas, SkImage, SkTypeface } from '@shopify/react-native-skia';
import { POINTS_PER_INCH, PRINT_DPI } from '../core/units';
import type { Face } from '../page/fonts';
import { inWholePixels, scaledBy } from '../page/framing';
import {
  COORDINATES_OF_VERB,
  walk,
  type ImageItem,
  type Page,
  type Path,
  type PathItem,
  type TextItem,
} from '../page/model';
import { createDarkroom, type Darkroom } from './darkroom';
import { JPEG, lend, paintImage, PNG, type SkiaApi } from './skia';
import { createStencil } from './stencil';

export interface Painter {
  darkroom: Darkroom;
  /** Paints the page, paper and all, at this many units across and down. A unit is `density` pixels. */
  paint: (canvas: SkCanvas, page: Page, width: number, height: number, density?: number) => void;
  /** As a file for a PDF or an SVG to hold: a photo as a JPEG, and a bitmap as a PNG. */
  encode: (item: ImageItem) => Uint8Array;
  /** A picture of the page, made on the CPU, for the caller to dispose of. */
  imageOf: (page: Page, width: number, height: number) => SkImage;
  /** A phone's Skia encodes quickly, and its JavaScript does not. */
  isNative: boolean;
}

// The values of Skia's enums, which the engine may not import.
const FILL = 0;
const STROKE = 1;
const SHARP = 0;
const ROUND = 1;
const NO_HINTING = 0;
const VERBS: Record<string, number> = { M: 0, L: 1, C: 4, Z: 5 };

const PRINT_QUALITY = 92;

/** Skia reads numbers several times faster than it reads SVG's text. */
function commandsOf({ verbs, points }: Path): number[][] {
  let at = 0;
  return Array.from(verbs, (verb) => [VERBS[verb], ...points.slice(at, (at += COORDINATES_OF_VERB[verb]))]);
}

export function createPainter(skia: SkiaApi, isNative = false): Painter {
  const typefaces = new Map<Face, SkTypeface>();
  const darkroom = createDarkroom(skia);
  const stencil = createStencil(skia);
  const pen = skia.Paint();
  pen.setAntiAlias(true);

  function typefaceOf(face: Face): SkTypeface {
    const typeface =
      typefaces.get(face) ?? skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(face.bytes));
    if (!typeface) throw new Error(`Skia cannot read the font ${face.name}.`);
    typefaces.set(face, typeface);
    return typeface;
  }

  function paintText(canvas: SkCanvas, { face, size, color, glyphs, offsets, x, y }: TextItem) {
    const font = skia.Font(typefaceOf(face), size);
    font.setSubpixel(true);
    font.setHinting(NO_HINTING);
    pen.setStyle(FILL);
    pen.setColor(skia.Color(color));
    const positions = offsets.map((offset) => ({ x: offset * size, y: 0 }));
    canvas.drawGlyphs(
      glyphs.map(({ id }) => id),
      positions,
      x,
      y,
      font,
      pen,
    );
    font.dispose();
  }

  function paintPath(canvas: SkCanvas, { path, fill, stroke }: PathItem) {
    const outline = skia.Path.MakeFromCmds(commandsOf(path));
    if (!outline) throw new Error('Skia cannot read a path of this page.');
    if (fill) {
      pen.setStyle(FILL);
      pen.setColor(skia.Color(fill));
      canvas.drawPath(outline, pen);
    }
    if (stroke) {
      pen.setStyle(STROKE);
      pen.setColor(skia.Color(stroke.color));
      pen.setStrokeWidth(stroke.width);
      pen.setStrokeCap(stroke.round ? ROUND : SHARP);
      pen.setStrokeJoin(stroke.round ? ROUND : SHARP);
      canvas.drawPath(outline, pen);
    }
    outline.dispose();
  }

  function paintImageItem(canvas: SkCanvas, item: ImageItem, resolution: number) {
    if (item.kind === 'picture') darkroom.draw(canvas, item, resolution);
    else stencil(canvas, item);
  }

  const paint: Painter['paint'] = (canvas, page, width, height, density = 1) => {
    canvas.drawColor(skia.Color('#ffffff'));
    walk(page.draw(), (item, x, y) => {
      canvas.save();
      canvas.scale(width / page.width, height / page.height);
      canvas.translate(x, y);
      if (item.kind === 'text') paintText(canvas, item);
      else if (item.kind === 'path') paintPath(canvas, item);
      else paintImageItem(canvas, item, (density * width) / page.width);
      canvas.restore();
    });
  };

  return {
    darkroom,
    paint,
    isNative,
    imageOf: (page, width, height) =>
      paintImage(skia, { width, height }, (canvas) => paint(canvas, page, width, height)),
    encode(item) {
      const resolution = PRINT_DPI / POINTS_PER_INCH;
      const size = inWholePixels(scaledBy(item, resolution));
      const image = paintImage(skia, size, (canvas) => {
        canvas.scale(size.width / item.width, size.height / item.height);
        paintImageItem(canvas, item, resolution);
      });
      return lend(image, () => image.encodeToBytes(item.kind === 'picture' ? JPEG : PNG, PRINT_QUALITY));
    },
  };
}

/** Only pages with images need a painter for a PDF or an SVG. */
export function encodeImage(item: ImageItem, painter: Painter | undefined): Uint8Array {
  if (!painter) throw new Error('A page with an image needs a painter.');
  return painter.encode(item);
}
