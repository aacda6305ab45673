import { Cancelled, messageOf } from '@puzzle-book/engine/core/errors';
import { runJob, type Job } from '@puzzle-book/engine/core/job';
import { useEffect, useRef, useState } from 'react';
import { scheduler } from '../platform/window';

export type RunJob = <Result>(job: Job<Result>) => Promise<Result>;

export type Task = ReturnType<typeof useTask>;

export type Work = (run: RunJob) => Promise<unknown>;

/** Each report of progress draws the screen anew. */
const SHOW_EVERY_MS = 120;

/** One piece of work at a time, so that a double tap does it once. Leaving the screen cancels its jobs. */
export function useTask() {
  const running = useRef<AbortController | null>(null);
  const next = useRef<Work>(null);
  const [done, setDone] = useState<number | null>(null);
  const [fault, setFault] = useState<string>();
  useEffect(() => () => running.current?.abort(), []);

  async function start(work: Work): Promise<void> {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setFault(undefined);
    setDone(0);
    let shownAt = -Infinity;
    function onProgress(share: number) {
      if (share === 0 || scheduler.now() - shownAt < SHOW_EVERY_MS) return;
      shownAt = scheduler.now();
      setDone(share);
    }
    try {
      await work((job) => runJob(job, { scheduler, signal, onProgress }));
    } catch (error) {
      if (!(error instanceof Cancelled)) setFault(messageOf(error));
    } finally {
      running.current = null;
      setDone(null);
    }
    const waiting = next.current;
    next.current = null;
    if (waiting) await start(waiting);
  }

  return {
    start: (work: Work) => void start(work),
    /** For what must not be dropped, such as Save: if other work is running, this follows it. */
    startNext: (work: Work) => void (running.current ? (next.current = work) : start(work)),
    cancel: () => running.current?.abort(),
    /** From 0 to 1, or `null` when idle. */
    done,
    fault,
    dismiss: () => setFault(undefined),
  };
}
