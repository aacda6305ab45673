// Which files a document becomes, and what they are called.
import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { step, wait, type Job } from '../core/job';
import { pixelsAt } from '../core/units';
import type { Page } from '../page/model';
import type { Pagination } from '../page/paginate';
import type { Painter } from './painter';
import { concatenated, type Sink } from '../core/sink';
import { pageToSvg } from './svg';

export const RESOLUTIONS = [150, 300] as const;

/** A PDF or an SVG needs a painter only for pages with images. */
export type Output =
  { format: 'pdf' | 'svg'; painter?: Painter } | { format: 'png'; dpi: number; painter: Painter };

export interface OutputFile {
  name: string;
  /** A generous guess, for checking free space beforehand. */
  bytesAtMost: number;
  write: (sink: Sink) => Job<void>;
}

const VECTOR_PAGE_BYTES = 30_000;
const FONT_BYTES = 200_000;
const PNG_BYTES_PER_PIXEL = 0.25;

function* writePdf(pages: Page[], sink: Sink, painter?: Painter): Job<void> {
  // Loaded on first use, since it is a third of the app's code.
  const pdf = yield* wait(import('./pdf'));
  yield* pdf.writePdf(pages, sink, painter);
}

function filesOf(pages: Page[], stem: string, output: Output): OutputFile[] {
  if (output.format === 'pdf') {
    const bytesAtMost = FONT_BYTES + pages.length * VECTOR_PAGE_BYTES;
    return pages.length > 0
      ? [{ name: `${stem}.pdf`, bytesAtMost, write: (sink) => writePdf(pages, sink, output.painter) }]
      : [];
  }
  const digits = String(pages.length).length;
  return pages.map((page, at) => ({
    name: `${stem}${pages.length > 1 ? `-${String(at + 1).padStart(digits, '0')}` : ''}.${output.format}`,
    bytesAtMost:
      output.format === 'png'
        ? pixelsAt(output.dpi, page.width) * pixelsAt(output.dpi, page.height) * PNG_BYTES_PER_PIXEL
        : FONT_BYTES,
    *write(sink) {
      yield 0;
      const bytes =
        output.format === 'png'
          ? yield* wait(output.painter.pngOf(page, output.dpi))
          : strToU8(yield* pageToSvg(page, output.painter));
      // A cancel during the painting takes effect here.
      yield 1;
      yield* wait(sink(bytes));
    },
  }));
}

export function outputFiles({ pages, answerPages }: Pagination, stem: string, output: Output): OutputFile[] {
  return [...filesOf(pages, stem, output), ...filesOf(answerPages, `${stem}-answers`, output)];
}

/** Several files as one, for a share sheet. PNGs are compressed already, so the ZIP only stores them. */
export function zipped(files: readonly OutputFile[], stem: string): OutputFile {
  return {
    name: `${stem}.zip`,
    bytesAtMost: files.reduce((sum, file) => sum + file.bytesAtMost, 0),
    *write(sink) {
      const chunks: Uint8Array[] = [];
      const zip = new Zip((error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
      });
      for (const [at, file] of files.entries()) {
        const entry = new ZipPassThrough(file.name);
        zip.add(entry);
        yield* step(
          file.write((bytes) => entry.push(bytes)),
          at,
          files.length,
        );
        entry.push(new Uint8Array(0), true);
        if (at === files.length - 1) zip.end();
        yield* wait(sink(concatenated(chunks.splice(0))));
      }
    },
  };
}
