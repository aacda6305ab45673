// Hands the painting to skia.worker.ts, with each font and photo that it needs.
import type { KeptPhoto } from '@puzzle-book/engine/export/importPhoto';
import { createNegatives } from '@puzzle-book/engine/export/negatives';
import type { Painter } from '@puzzle-book/engine/export/painter';
import type { FramedPhoto } from '@puzzle-book/engine/page/framing';
import { withFaces, type Page, type Size } from '@puzzle-book/engine/page/model';
import { picturesOn } from '@puzzle-book/engine/page/pictures';
import { wrap } from 'comlink';
import { onceItWorks } from '../onceItWorks';
import type { PostedPage, StartSkia } from './skia.worker';
import { answerOf, PART_NOT_LOADED, rethrow } from './workers';

async function startWorker() {
  const worker = new Worker(new URL('./skia.worker', window.location.href));
  try {
    const skia = await answerOf(
      worker,
      wrap<StartSkia>(worker)(new URL('canvaskit.wasm', document.baseURI).href),
    );
    return { skia, worker };
  } catch {
    worker.terminate();
    throw new Error(PART_NOT_LOADED);
  }
}

type RemoteSkia = Awaited<ReturnType<typeof startWorker>>['skia'];

const started = onceItWorks(startWorker);

const ask = <Result>(work: (skia: RemoteSkia) => Promise<Result>) =>
  started()
    .then(({ skia }) => work(skia))
    .catch(rethrow);

/** The names of the faces and photos that the worker has. It takes its messages in order. */
const sent = new Set<string>();

const negatives = createNegatives((uri) => sent.delete(uri) && void ask((skia) => skia.dropPhoto(uri)));

function sendOnce(name: string, send: () => Promise<void>) {
  if (!sent.has(name)) void send();
  sent.add(name);
}

function sendPhoto(skia: RemoteSkia, { sourceUri }: FramedPhoto) {
  const file = negatives.fileOf(sourceUri);
  if (file) sendOnce(sourceUri, () => skia.addPhoto(sourceUri, file));
}

function posted(skia: RemoteSkia, { width, height, draw }: Page): PostedPage {
  const items = withFaces(draw(), ({ name, bytes }) => {
    sendOnce(name, () => skia.addFace({ name, bytes }));
    return name;
  });
  for (const { photo } of picturesOn({ draw: () => items })) sendPhoto(skia, photo);
  return { width, height, items };
}

export const painter: Painter = {
  ...negatives,
  pixelsOf: (photo, size) =>
    ask((skia) => {
      sendPhoto(skia, photo);
      return skia.pixelsOf(photo, size);
    }),
  encode: (item) =>
    ask((skia) => {
      if (item.kind === 'picture') sendPhoto(skia, item.photo);
      return skia.encode(item);
    }),
  pngOf: (page, dpi) => ask((skia) => skia.pngOf(posted(skia, page), dpi)),
};

export const pixelsOfPage = (page: Page, size: Size) =>
  ask((skia) => skia.pixelsOfPage(posted(skia, page), size));

export const startPainter = async (): Promise<void> => void (await started());

/** In a worker of its own, because CanvasKit never gives memory back. */
export async function copyOfPhoto(file: Uint8Array): Promise<KeptPhoto> {
  const { skia, worker } = await startWorker();
  return skia
    .importPhoto(file)
    .catch(rethrow)
    .finally(() => worker.terminate());
}
