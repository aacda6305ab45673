// The part of pdfkit 0.22.0 that pdf.ts uses. `_font`, `page` and `openImage` are internal, which is why it is pinned.
declare module 'pdfkit' {
  import type { Font } from 'fontkit';

  export interface EmbeddedFont {
    id: string;
    subset: { includeGlyph: (id: number) => number };
    widths: number[];
    unicode: number[][];
    ref: () => unknown;
  }

  export class PDFDocument {
    constructor(options: { autoFirstPage: false; font: null });
    info: Record<string, unknown>;
    _font: EmbeddedFont;
    page: {
      fonts: Record<string, unknown>;
      xobjects: Record<string, unknown>;
      dictionary: { data: { Contents: unknown } };
      write: (content: Uint8Array) => void;
    };
    font(font: Font): this;
    openImage(jpeg: Uint8Array): { obj: unknown; embed: (document: PDFDocument) => void };
    ref(dictionary: object): { end: (stream: Uint8Array) => void };
    addPage(options: { size: [number, number]; margin: number }): this;
    on(event: 'data', listener: (chunk: Uint8Array) => void): this;
    on(event: 'end', listener: () => void): this;
    end(): void;
  }
}
