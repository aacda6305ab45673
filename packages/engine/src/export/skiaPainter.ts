import type { SkCanvas, SkImage, SkTypeface } from '@shopify/react-native-skia';
import { pixelsAt, POINTS_PER_INCH, PRINT_DPI } from '../core/units';
import type { Face } from '../page/fonts';
import { fitted, inWholePixels, scaledBy } from '../page/framing';
import {
  COORDINATES_OF_VERB,
  walkAsDrawn,
  type ImageItem,
  type Page,
  type Path,
  type PathItem,
  type Size,
  type TextItem,
} from '../page/model';
import { createDarkroom } from './darkroom';
import { createNegatives } from './negatives';
import type { Painter } from './painter';
import { encodePng, withResolution } from './png';
import { JPEG, lend, paintImage, PNG, transform, type Graphics } from './skia';
import { createStencil } from './stencil';

export type FontFile = Pick<Face, 'name' | 'bytes'>;

// The values of Skia's enums, which the engine may not import.
const FILL = 0;
const STROKE = 1;
const SHARP = 0;
const ROUND = 1;
const NO_HINTING = 0;
const VERBS: Record<string, number> = { M: 0, L: 1, C: 4, Z: 5 };

const PRINT_QUALITY = 92;
/** Times the canvas's side. A picture that only bleeds off a cover stays under it. */
const CLOSE_UP_FROM = 1.1;

/** Skia reads numbers several times faster than it reads SVG's text. */
function commandsOf({ verbs, points }: Path): number[][] {
  let at = 0;
  return Array.from(verbs, (verb) => [VERBS[verb], ...points.slice(at, (at += COORDINATES_OF_VERB[verb]))]);
}

export function createSkiaPainter(graphics: Graphics) {
  const { skia, isNative } = graphics;
  const typefaces = new Map<FontFile, SkTypeface>();
  const negatives = createNegatives((uri) => darkroom.forget(uri));
  const darkroom = createDarkroom(graphics, negatives.fileOf);
  const stencil = createStencil(graphics);
  const pen = skia.Paint();
  pen.setAntiAlias(true);

  function typefaceOf(face: FontFile): SkTypeface {
    const typeface =
      typefaces.get(face) ?? skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(face.bytes));
    if (!typeface) throw new Error(`Skia cannot read the font ${face.name}.`);
    typefaces.set(face, typeface);
    return typeface;
  }

  function paintText(canvas: SkCanvas, { face, size, color, glyphs, offsets, x, y }: TextItem<FontFile>) {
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

  function paintImageItem(canvas: SkCanvas, item: ImageItem, pixels: Size, photoPixels = pixels) {
    if (item.kind === 'picture') darkroom.draw(canvas, item, photoPixels, pixels);
    else stencil(canvas, item.bitmap, pixels);
  }

  /** Paints the page, paper and all, at this size in pixels. */
  function paint(canvas: SkCanvas, page: Page<FontFile>, { width, height }: Size): void {
    const [across, down] = [width / page.width, height / page.height];
    canvas.drawColor(skia.Color('#ffffff'));
    walkAsDrawn(page.draw(), (item, x, y) => {
      canvas.save();
      if (item.kind !== 'picture' && item.kind !== 'bitmap') {
        canvas.scale(across, down);
        canvas.translate(x, y);
        if (item.kind === 'traced') transform(canvas, item.placing);
        if (item.kind === 'path') paintPath(canvas, item);
        else paintText(canvas, item.kind === 'text' ? item : item.text);
      } else {
        // On whole pixels, so that it is not blended a second time.
        canvas.translate(Math.round(x * across), Math.round(y * down));
        const span = (from: number, length: number, scale: number) =>
          Math.round((from + length) * scale) - Math.round(from * scale);
        const pixels = inWholePixels({
          width: span(x, item.width, across),
          height: span(y, item.height, down),
        });
        const overflow = Math.max(pixels.width / width, pixels.height / height);
        // Seen up close, most of a photo is out of view, and all of it at that size would not fit in memory.
        const photoPixels =
          overflow > CLOSE_UP_FROM ? inWholePixels(fitted(item, { width, height })) : pixels;
        paintImageItem(canvas, item, pixels, photoPixels);
      }
      canvas.restore();
    });
  }

  /** For the caller to dispose of. */
  const imageOf = (page: Page<FontFile>, size: Size): SkImage =>
    paintImage(graphics, size, (canvas) => paint(canvas, page, size));

  const painter = {
    ...negatives,
    pixelsOf: darkroom.pixelsOf,
    encode(item: ImageItem) {
      const size = inWholePixels(scaledBy(item, PRINT_DPI / POINTS_PER_INCH));
      const image = paintImage(graphics, size, (canvas) => paintImageItem(canvas, item, size));
      return lend(image, () => image.encodeToBytes(item.kind === 'picture' ? JPEG : PNG, PRINT_QUALITY));
    },
    pngOf(page: Page<FontFile>, dpi: number) {
      const image = imageOf(page, { width: pixelsAt(dpi, page.width), height: pixelsAt(dpi, page.height) });
      // A phone's Skia encodes quickly, and its JavaScript does not. With CanvasKit it is the other way round.
      return withResolution(
        lend(image, () => (isNative ? image.encodeToBytes() : encodePng(image))),
        dpi,
      );
    },
  } satisfies Painter;
  return { ...painter, paint, imageOf };
}
