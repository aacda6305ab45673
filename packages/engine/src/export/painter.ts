// Paints pages through the Skia API that the host hands in: native on a phone, CanvasKit elsewhere.
import type { SkCanvas, Skia, SkImage, SkTypeface } from '@shopify/react-native-skia';
import type { Face } from '../page/fonts';
import { walk, type Page, type PathItem, type TextItem } from '../page/model';
import { svgPath } from './svgPath';

export type SkiaApi = typeof Skia;

export interface Painter {
  /** Paints the page, paper and all, at this many pixels across and down. */
  paint: (canvas: SkCanvas, page: Page, width: number, height: number) => void;
  /** Lends `use` a picture of the page, made on the CPU. */
  withImage: <Result>(page: Page, width: number, height: number, use: (image: SkImage) => Result) => Result;
}

// The values of Skia's enums, which the engine may not import.
const FILL = 0;
const STROKE = 1;
const SHARP = 0;
const ROUND = 1;
const NO_HINTING = 0;

export function createPainter(skia: SkiaApi): Painter {
  const typefaces = new Map<Face, SkTypeface>();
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
    const outline = skia.Path.MakeFromSVGString(svgPath(path));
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

  const paint: Painter['paint'] = (canvas, page, width, height) => {
    canvas.drawColor(skia.Color('#ffffff'));
    walk(page.draw(), (item, x, y) => {
      canvas.save();
      canvas.scale(width / page.width, height / page.height);
      canvas.translate(x, y);
      if (item.kind === 'text') paintText(canvas, item);
      else paintPath(canvas, item);
      canvas.restore();
    });
  };

  return {
    paint,
    withImage(page, width, height, use) {
      const surface = skia.Surface.Make(width, height);
      if (!surface) throw new Error('There is not enough memory to draw this page.');
      let image: SkImage | undefined;
      try {
        paint(surface.getCanvas(), page, width, height);
        surface.flush();
        image = surface.makeImageSnapshot();
        return use(image);
      } finally {
        image?.dispose();
        surface.dispose();
      }
    },
  };
}
