// Skia in a browser. It paints on the CPU, so it has a thread of its own.
import { importPhoto } from '@puzzle-book/engine/export/importPhoto';
import { lend, pixelsIn } from '@puzzle-book/engine/export/skia';
import { createSkiaPainter, type FontFile } from '@puzzle-book/engine/export/skiaPainter';
import type { FaceName } from '@puzzle-book/engine/page/families';
import type { FramedPhoto } from '@puzzle-book/engine/page/framing';
import { withFaces, type ImageItem, type Item, type Size } from '@puzzle-book/engine/page/model';
// The drawing API without the package's React views, which need WebGL.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import { expose, proxy, transfer } from 'comlink';

/** A page as plain data, which a message can carry. */
export interface PostedPage extends Size {
  items: Item<FaceName>[];
}

const moved = (bytes: Uint8Array) => transfer(bytes, [bytes.buffer as ArrayBuffer]);

async function start(wasmAddress: string) {
  const graphics = {
    skia: JsiSkApi(await CanvasKitInit({ locateFile: () => wasmAddress })),
    isNative: false,
  };
  const painter = createSkiaPainter(graphics);
  const faces = {} as Record<FaceName, FontFile>;
  const releases = new Map<string, () => void>();
  const pageOf = ({ items, ...size }: PostedPage) => ({
    ...size,
    draw: () => withFaces(items, (name) => faces[name]),
  });

  return proxy({
    addFace: (face: FontFile) => void (faces[face.name] = face),
    addPhoto: (uri: string, bytes: Uint8Array) => void releases.set(uri, painter.hold(uri, bytes)),
    dropPhoto(uri: string) {
      releases.get(uri)?.();
      releases.delete(uri);
    },
    importPhoto: (file: Uint8Array) => importPhoto(file, () => graphics),
    pixelsOf: (photo: FramedPhoto, size: Size) => moved(painter.pixelsOf(photo, size)),
    encode: (item: ImageItem) => painter.encode(item),
    pngOf: (page: PostedPage, dpi: number) => moved(painter.pngOf(pageOf(page), dpi)),
    pixelsOfPage: (page: PostedPage, size: Size) =>
      moved(lend(painter.imageOf(pageOf(page), size), pixelsIn)),
  });
}

export type StartSkia = typeof start;

expose(start);
