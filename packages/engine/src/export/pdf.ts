import { strToU8 } from 'fflate';
import { PDFDocument } from 'pdfkit';
import { step, wait, type Job } from '../core/job';
import type { Face } from '../page/fonts';
import type { ImageItem, Page } from '../page/model';
import { encodeImage, type Painter } from './painter';
import { pdfContent, type PdfFont } from './pdfContent';
import { concatenated, type Sink } from '../core/sink';

/** pdfkit emits a chunk for each line, and a phone pays for each write. */
const CHUNKS_PER_WRITE = 500;
const STREAM_LENGTH = 2 ** 16;

function embed(document: PDFDocument, face: Face): PdfFont & { reference: unknown } {
  const font = document.font(face.font)._font;
  const codes: string[] = [];
  return {
    name: font.id,
    reference: font.ref(),
    code({ id, advance, text }) {
      if (codes[id]) return codes[id];
      const inSubset = font.subset.includeGlyph(id);
      font.widths[inSubset] = advance * 1000;
      font.unicode[inSubset] = [text.charCodeAt(0)];
      return (codes[id] = `<${inSubset.toString(16).padStart(4, '0')}>`);
    },
  };
}

function* embedImage(document: PDFDocument, item: ImageItem, painter?: Painter): Job<unknown> {
  if (item.kind === 'picture') {
    const jpeg = document.openImage(yield* encodeImage(item, painter));
    jpeg.embed(document);
    return jpeg.obj;
  }
  const { width, height, bits } = item.bitmap;
  const stencil = document.ref({
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ImageMask: true,
    Decode: [1, 0],
  });
  stencil.end(bits);
  return stencil;
}

/** A stream is compressed in one step, which for all of a cover takes seconds on a phone. So a page may have several. */
function* writeContent(document: PDFDocument, content: string): Job<void> {
  const { page } = document;
  for (let from = 0, to; from < content.length; from = to) {
    to = content.indexOf('\n', from + STREAM_LENGTH) + 1 || content.length;
    const bytes = strToU8(content.slice(from, to));
    if (from === 0) {
      page.write(bytes);
      continue;
    }
    yield from / content.length;
    const stream = document.ref({});
    stream.end(bytes);
    page.dictionary.data.Contents = [page.dictionary.data.Contents, stream].flat();
  }
}

export function* writePdf(pages: readonly Page[], sink: Sink, painter?: Painter): Job<void> {
  const document = new PDFDocument({ autoFirstPage: false, font: null });
  // No author, dates or program name: the file says nothing of the user, and KDP wants no metadata.
  // pdfkit reads the date as it ends, but writes only the properties that it can enumerate.
  document.info = Object.defineProperty({}, 'CreationDate', { value: document.info.CreationDate });
  const chunks: Uint8Array[] = [];
  document.on('data', (chunk) => chunks.push(chunk));
  const ended = new Promise<void>((resolve) => document.on('end', resolve));
  const fonts = new Map<Face, ReturnType<typeof embed>>();

  function fontOf(face: Face): PdfFont {
    let font = fonts.get(face);
    if (!font) fonts.set(face, (font = embed(document, face)));
    document.page.fonts[font.name] = font.reference;
    return font;
  }

  for (const [index, page] of pages.entries()) {
    document.addPage({ size: [page.width, page.height], margin: 0 });
    const images: ImageItem[] = [];
    const content = pdfContent(page.draw(), fontOf, (image) => `I${images.push(image) - 1}`);
    yield* step(writeContent(document, content), index, pages.length + 1);
    for (const [at, image] of images.entries())
      document.page.xobjects[`I${at}`] = yield* embedImage(document, image, painter);
    if (chunks.length >= CHUNKS_PER_WRITE) yield* wait(sink(concatenated(chunks.splice(0))));
    yield (index + 1) / (pages.length + 1);
  }
  document.end();
  yield* wait(ended);
  yield* wait(sink(concatenated(chunks)));
}
