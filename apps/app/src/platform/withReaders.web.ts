import { wrap } from 'comlink';
import type { Readers } from './readers';
import { answerOf } from './workers';

export function withReaders<Result>(read: (readers: Readers) => Promise<Result>): Promise<Result> {
  const worker = new Worker(new URL('./readers.worker', window.location.href));
  return answerOf(worker, read(wrap<Readers>(worker))).finally(() => worker.terminate());
}
